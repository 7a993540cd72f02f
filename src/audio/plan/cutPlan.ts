import type { SampleMap } from '@/src/storage/records/sample';
import type { FrameRange } from '@/src/synth/frameRange';
import { convertMsToFrames } from '@/src/synth/musicalTime';

import { addFadeIn, sliceEnvelope } from './envelope';
import {
  fadeOutVoice,
  getSampleFrame,
  getVoiceSample,
  shiftVoice,
  type Voice,
  type VoicePlan,
} from './voice';

export const CUT_FADE_FRAMES = convertMsToFrames(3);

/**
 * Returns the plan of one repeat of `range`. The whole sequence keeps its tails, which ring into
 * the next repeat; a part is a plain cut.
 */
export function cutPlan(plan: VoicePlan, range: FrameRange, samples: SampleMap): VoicePlan {
  const { startFrame, endFrame } = range;
  if (startFrame === 0 && endFrame === plan.lengthFrames) {
    return plan;
  }
  const voices = plan.voices
    .filter((voice) => voice.startFrame < endFrame && voice.endFrame > startFrame)
    .map((voice) => cutVoiceEnd(cutVoiceStart(voice, startFrame, samples), endFrame))
    .map((voice) => shiftVoice(voice, -startFrame));
  return { ...plan, lengthFrames: endFrame - startFrame, voices };
}

/** Makes a voice that began before `frame` and ends after it fade in there, from its middle. */
function cutVoiceStart(voice: Voice, frame: number, samples: SampleMap): Voice {
  const { startFrame, endFrame } = voice;
  if (startFrame >= frame) {
    return voice;
  }
  const envelope = sliceEnvelope(voice.envelope, frame - startFrame, endFrame - startFrame);
  return {
    ...voice,
    startFrame: frame,
    offsetFrames: getSampleFrame(voice, frame, getVoiceSample(voice, samples).frameCount),
    envelope: addFadeIn(envelope, CUT_FADE_FRAMES),
  };
}

/** Makes a voice that began before `frame` and ends after it fade out, to be silent at `frame`. */
export function cutVoiceEnd(voice: Voice, frame: number): Voice {
  return fadeOutVoice(voice, Math.max(voice.startFrame, frame - CUT_FADE_FRAMES), frame);
}
