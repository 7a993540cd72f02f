import { minBy } from 'es-toolkit';

import { getLastEndFrame, releaseVoice, VOICE_FADE_FRAMES, type Voice } from './voice';

/** A voice in its closing fade does not count towards the limit. */
export const MAX_VOICE_COUNT = 64;

/** The voice at `voiceIndex` in one pass. It counts towards the limit until `fadeFrame`. */
type Allocation = { voiceIndex: number; passStartFrame: number; fadeFrame: number };

/**
 * Returns the voice to release so that a new one can start at `frame`: the oldest that is not held.
 * Returns undefined below the limit, and when every voice is held.
 */
export function findVoiceToSteal(voices: readonly Voice[], frame: number): Voice | undefined {
  const activeVoices = voices.filter(
    (voice) => voice.startFrame <= frame && frame < getFadeFrame(voice),
  );
  if (activeVoices.length < MAX_VOICE_COUNT) {
    return undefined;
  }
  const tails = activeVoices.filter((voice) => !voice.isLooped);
  return minBy(tails, (voice) => voice.startFrame);
}

/**
 * Applies the rule of `findVoiceToSteal` at the start of each of the sorted `voices`, without a
 * search per voice. It continues into later passes for as long as the first pass still sounds.
 */
export function applyVoiceLimit(voices: readonly Voice[], lengthFrames: number): Voice[] {
  const limitedVoices = [...voices];
  const allocateVoice = createVoiceAllocator();

  // After MAX_VOICE_COUNT passes, any tail has been stolen by its own repeats.
  for (let passIndex = 0; passIndex <= MAX_VOICE_COUNT; passIndex += 1) {
    const passStartFrame = passIndex * lengthFrames;
    const lastEndFrame = passIndex === 0 ? Infinity : getLastEndFrame(limitedVoices);
    for (let voiceIndex = 0; voiceIndex < voices.length; voiceIndex += 1) {
      const voice = limitedVoices[voiceIndex];
      const frame = passStartFrame + voice.startFrame;
      if (frame >= lastEndFrame) {
        return limitedVoices;
      }
      const fadeFrame = passStartFrame + getFadeFrame(voice);
      const stolen = allocateVoice(
        { voiceIndex, passStartFrame, fadeFrame },
        frame,
        voice.isLooped,
      );
      if (stolen) {
        const stolenVoice = limitedVoices[stolen.voiceIndex];
        limitedVoices[stolen.voiceIndex] = releaseVoice(stolenVoice, frame - stolen.passStartFrame);
      }
    }
  }
  return limitedVoices;
}

function getFadeFrame(voice: Voice): number {
  return voice.endFrame - VOICE_FADE_FRAMES;
}

/** Returns a function that takes allocations in start order and returns the one that each steals. */
function createVoiceAllocator(): (
  allocation: Allocation,
  frame: number,
  isHeld: boolean,
) => Allocation | undefined {
  // The first `slotCount` entries are in use. Those that have ended are freed only at the limit.
  const fadeFrames: number[] = [];
  let slotCount = 0;
  const tails: Allocation[] = [];
  let oldestTailIndex = 0;

  function takeOldestTail(frame: number): Allocation | undefined {
    while (oldestTailIndex < tails.length) {
      const tail = tails[oldestTailIndex];
      oldestTailIndex += 1;
      if (tail.fadeFrame > frame) {
        return tail;
      }
    }
    return undefined;
  }

  return (allocation, frame, isHeld) => {
    if (slotCount >= MAX_VOICE_COUNT) {
      slotCount = freeEndedSlots(fadeFrames, slotCount, frame);
    }
    const stolen = slotCount >= MAX_VOICE_COUNT ? takeOldestTail(frame) : undefined;
    if (stolen) {
      fadeFrames[fadeFrames.indexOf(stolen.fadeFrame)] = allocation.fadeFrame;
    } else {
      fadeFrames[slotCount] = allocation.fadeFrame;
      slotCount += 1;
    }
    if (!isHeld) {
      tails.push(allocation);
    }
    return stolen;
  };
}

/** Moves the slots that are still in use at `frame` to the front, and returns their count. */
function freeEndedSlots(fadeFrames: number[], slotCount: number, frame: number): number {
  let usedCount = slotCount;
  for (let index = slotCount - 1; index >= 0; index -= 1) {
    if (fadeFrames[index] <= frame) {
      usedCount -= 1;
      fadeFrames[index] = fadeFrames[usedCount];
    }
  }
  return usedCount;
}
