import type { SampleMap } from '@/src/storage/records/sample';
import { convertMsToFrames } from '@/src/synth/musicalTime';

import {
  getGainAt,
  multiplyEnvelopes,
  sliceEnvelope,
  type Envelope,
  type GainPoint,
} from './envelope';
import { getLastEndFrame, type Voice } from './voice';

const ATTACK_FRAMES = convertMsToFrames(5);
const HOLD_FRAMES = convertMsToFrames(45);
const RECOVERY_FRAMES = convertMsToFrames(130);

type DuckingOptions = { lengthFrames: number; duckAmount: number; samples: SampleMap };

/** Lowers the basses among the sorted `voices` under each kick and snare, of later passes too. */
export function applyDucking(
  voices: readonly Voice[],
  { lengthFrames, duckAmount, samples }: DuckingOptions,
): readonly Voice[] {
  if (duckAmount === 0) {
    return voices;
  }
  const triggers: Voice[] = [];
  const bassIndexes: number[] = [];
  for (let index = 0; index < voices.length; index += 1) {
    const voice = voices[index];
    const family = samples.get(voice.sampleId)?.family;
    // A drum with an offset is the tail that a crop left, not a hit.
    if ((family === 'kicks' || family === 'snares') && voice.offsetFrames === 0) {
      triggers.push(voice);
    } else if (family === 'wobbles' || family === 'basses') {
      bassIndexes.push(index);
    }
  }

  const triggerFrames = listStartFrames(triggers, lengthFrames, getLastEndFrame(voices));
  const curve = createDuckingCurve(triggerFrames, 1 - duckAmount);
  const duckedVoices = [...voices];
  for (const index of bassIndexes) {
    duckedVoices[index] = duckVoice(voices[index], curve);
  }
  return duckedVoices;
}

/** Lists the start frames of `voices`, pass after pass, up to `endFrame`. */
function listStartFrames(voices: Voice[], lengthFrames: number, endFrame: number): number[] {
  const frames: number[] = [];
  for (let passStartFrame = 0; passStartFrame < endFrame; passStartFrame += lengthFrames) {
    for (const { startFrame } of voices) {
      if (passStartFrame + startFrame >= endFrame) {
        break;
      }
      frames.push(passStartFrame + startFrame);
    }
  }
  return frames;
}

function createDuckingCurve(triggerFrames: number[], duckedGain: number): Envelope {
  const points: GainPoint[] = [{ frame: 0, gain: 1 }];
  let holdEndFrame = -1;

  for (const frame of triggerFrames) {
    if (frame <= holdEndFrame) {
      // The hold is extended, so its end point and its recovery point are replaced.
      points.length -= 2;
    } else {
      const gain = getGainAt(points, frame);
      if (points[points.length - 1].frame >= frame) {
        points.pop();
      }
      points.push({ frame, gain }, { frame: frame + ATTACK_FRAMES, gain: duckedGain });
    }
    holdEndFrame = frame + ATTACK_FRAMES + HOLD_FRAMES;
    points.push(
      { frame: holdEndFrame, gain: duckedGain },
      { frame: holdEndFrame + RECOVERY_FRAMES, gain: 1 },
    );
  }
  return points;
}

function duckVoice(voice: Voice, curve: Envelope): Voice {
  const ducking = sliceEnvelope(curve, voice.startFrame, voice.endFrame);
  return { ...voice, envelope: multiplyEnvelopes(voice.envelope, ducking) };
}
