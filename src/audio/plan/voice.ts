import type { Sample, SampleMap } from '@/src/storage/records/sample';
import { getChokeKey, type PadEvent } from '@/src/storage/records/sequence';
import { convertMsToFrames } from '@/src/synth/musicalTime';

import { addFadeIn, addFadeOut, getSteadyEnvelope, type Envelope } from './envelope';

/**
 * The fade after a release, a choke or a steal, and the fade into the middle of a sample. They are
 * equal, so the parts of a slide crossfade at a constant gain.
 */
export const VOICE_FADE_FRAMES = convertMsToFrames(8);

/** One sounding of a sample. Frames are at `SAMPLE_RATE_HZ`. */
export type Voice = {
  readonly id: string;
  readonly layerId: string;
  readonly padIndex: number;
  readonly sampleId: string;
  /** The frame of the sample that sounds at `startFrame`. */
  readonly offsetFrames: number;
  readonly startFrame: number;
  /** Exclusive, fade included. It may pass the loop end, and is `Infinity` for an open hold. */
  readonly endFrame: number;
  /** True for a held note, which wraps from the end of its sample to frame 0. */
  readonly isLooped: boolean;
  readonly envelope: Envelope;
  /** A voice is choked by the next one with the same key. */
  readonly chokeKey: string | null;
};

/** One pass of a sequence. Every pass sounds the same voices, `lengthFrames` later. */
export type VoicePlan = {
  readonly lengthFrames: number;
  /** Sorted by `startFrame`, which is at least 0 and below `lengthFrames`. */
  readonly voices: readonly Voice[];
  /** Absent or play-only samples that audible events refer to. Those events have no voice. */
  readonly missingSampleIds: readonly string[];
};

export type Hit = {
  id: string;
  layerId: string;
  event: Pick<PadEvent, 'padIndex' | 'velocity' | 'choke' | 'offsetFrames'>;
  /** `frameCount` must be at `SAMPLE_RATE_HZ`, so convert it for a play-only sample. */
  sample: Pick<Sample, 'id' | 'frameCount'>;
  startFrame: number;
  isHeld: boolean;
  /** The layer's volume times the sequence's. */
  volume: number;
};

/** Plans a live or recorded hit. A held one sounds until it is passed to `releaseVoice`. */
export function planHit({ id, layerId, event, sample, startFrame, isHeld, volume }: Hit): Voice {
  const { padIndex, velocity, choke, offsetFrames = 0 } = event;
  const { frameCount } = sample;
  const envelope = getSteadyEnvelope(velocity * volume);
  const firstSampleFrame = isHeld ? offsetFrames % frameCount : Math.min(offsetFrames, frameCount);
  return {
    startFrame,
    endFrame: isHeld ? Infinity : startFrame + frameCount - firstSampleFrame,
    isLooped: isHeld,
    chokeKey: getChokeKey({ choke, padIndex, sampleId: sample.id }),
    sampleId: sample.id,
    offsetFrames: firstSampleFrame,
    envelope: offsetFrames > 0 ? addFadeIn(envelope, VOICE_FADE_FRAMES) : envelope,
    id,
    layerId,
    padIndex,
  };
}

/**
 * Fades `voice` out from `frame`, for a release, a choke or a steal. Returns the same object if it
 * would end within that fade anyway.
 */
export function releaseVoice(voice: Voice, frame: number): Voice {
  const fadeStartFrame = Math.max(frame, voice.startFrame);
  return fadeOutVoice(voice, fadeStartFrame, fadeStartFrame + VOICE_FADE_FRAMES);
}

/** Returns the same object if `voice` ends by `endFrame` anyway. */
export function fadeOutVoice(voice: Voice, fadeStartFrame: number, endFrame: number): Voice {
  if (voice.endFrame <= endFrame) {
    return voice;
  }
  const { startFrame } = voice;
  // The fields are in the order of `planHit`. On Hermes, a spread would be slower to run and to read.
  return {
    startFrame,
    endFrame,
    isLooped: voice.isLooped,
    chokeKey: voice.chokeKey,
    sampleId: voice.sampleId,
    offsetFrames: voice.offsetFrames,
    envelope: addFadeOut(voice.envelope, fadeStartFrame - startFrame, endFrame - startFrame),
    id: voice.id,
    layerId: voice.layerId,
    padIndex: voice.padIndex,
  };
}

/** Moves `voice` later by `frameCount`, such as into a later pass. */
export function shiftVoice(voice: Voice, frameCount: number): Voice {
  return {
    ...voice,
    startFrame: voice.startFrame + frameCount,
    endFrame: voice.endFrame + frameCount,
  };
}

export function getVoiceSample(voice: Voice, samples: SampleMap): Sample {
  const sample = samples.get(voice.sampleId);
  if (!sample) {
    throw new Error(`Voice ${voice.id} has sampleId ${voice.sampleId}, which is not in samples`);
  }
  return sample;
}

/** Returns the frame of its sample that `voice` plays at `frame`. */
export function getSampleFrame(voice: Voice, frame: number, sampleFrameCount: number): number {
  const sampleFrame = voice.offsetFrames + frame - voice.startFrame;
  return voice.isLooped ? sampleFrame % sampleFrameCount : sampleFrame;
}

/** Returns the greatest `endFrame` of `voices`, or 0 if there are none. */
export function getLastEndFrame(voices: readonly Voice[]): number {
  let lastEndFrame = 0;
  for (let index = 0; index < voices.length; index += 1) {
    const { endFrame } = voices[index];
    lastEndFrame = endFrame > lastEndFrame ? endFrame : lastEndFrame;
  }
  return lastEndFrame;
}
