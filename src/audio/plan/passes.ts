import sortedIndex from 'es-toolkit/compat/sortedIndex';

import type { FrameRange } from '@/src/synth/frameRange';

import { CUT_FADE_FRAMES, cutVoiceEnd } from './cutPlan';
import { getLastEndFrame, type Voice, type VoicePlan } from './voice';

/** For each voice of a plan, the greatest `endFrame` up to it. It ascends, so it can be searched. */
const runningEndFramesCache = new WeakMap<VoicePlan, Float64Array>();

/**
 * Lists the voices that sound within `range` when `plan` plays `passCount` times, sorted by start.
 * Their frames count from the first pass, their ids are those of `getPassVoiceId`, and any that
 * would outlast the final pass is cut there. Pass `Infinity` for an endless loop.
 */
export function listVoicesInRange(plan: VoicePlan, range: FrameRange, passCount: number): Voice[] {
  const { lengthFrames, voices } = plan;
  const finalFrame = lengthFrames * passCount;
  if (voices.length === 0 || range.startFrame >= finalFrame) {
    return [];
  }
  const runningEndFrames = getRunningEndFrames(plan);
  const lastEndFrame = runningEndFrames[voices.length - 1];
  const firstPassIndex = Math.max(0, Math.ceil((range.startFrame - lastEndFrame) / lengthFrames));
  const endPassIndex = Math.min(passCount, Math.ceil(range.endFrame / lengthFrames));

  const foundVoices: Voice[] = [];
  for (let passIndex = firstPassIndex; passIndex < endPassIndex; passIndex += 1) {
    const startFrame = range.startFrame - passIndex * lengthFrames;
    const endFrame = range.endFrame - passIndex * lengthFrames;
    let index = sortedIndex(runningEndFrames, startFrame);
    for (; index < voices.length && voices[index].startFrame < endFrame; index += 1) {
      if (voices[index].endFrame > startFrame) {
        const voice = moveVoiceToPass(voices[index], passIndex, lengthFrames);
        foundVoices.push(cutVoiceEnd(voice, finalFrame));
      }
    }
  }
  return foundVoices;
}

/**
 * Steady passes all sound the same: they have every tail that earlier passes can leave, and they end
 * before the final fade.
 */
export function isSteadyPass(plan: VoicePlan, passIndex: number, passCount: number): boolean {
  const passEndFrame = (passIndex + 1) * plan.lengthFrames;
  const finalFadeFrame = passCount * plan.lengthFrames - CUT_FADE_FRAMES;
  return passEndFrame <= finalFadeFrame && passEndFrame >= getLastEndFrame(plan.voices);
}

export function getPassVoiceId(voiceId: string, passIndex: number): string {
  return `${voiceId}@${passIndex}`;
}

function moveVoiceToPass(voice: Voice, passIndex: number, lengthFrames: number): Voice {
  return {
    ...voice,
    id: getPassVoiceId(voice.id, passIndex),
    startFrame: voice.startFrame + passIndex * lengthFrames,
    endFrame: voice.endFrame + passIndex * lengthFrames,
  };
}

function getRunningEndFrames(plan: VoicePlan): Float64Array {
  const cachedFrames = runningEndFramesCache.get(plan);
  if (cachedFrames) {
    return cachedFrames;
  }
  const { voices } = plan;
  const frames = new Float64Array(voices.length);
  let lastEndFrame = 0;
  for (let index = 0; index < voices.length; index += 1) {
    const { endFrame } = voices[index];
    lastEndFrame = endFrame > lastEndFrame ? endFrame : lastEndFrame;
    frames[index] = lastEndFrame;
  }
  runningEndFramesCache.set(plan, frames);
  return frames;
}
