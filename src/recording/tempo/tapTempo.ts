import { clamp } from 'es-toolkit';

import { MAX_BPM, MIN_BPM } from '@/src/storage/records/fields';

const RESET_AFTER_MS = 2000;
const MIN_TAP_COUNT = 3;
const MAX_TAP_COUNT = 8;

/** Returns a function that takes the time of a tap and gives the tempo, or null for the first two. */
export function createTapTempo(): (timeMs: number) => number | null {
  let tapTimesMs: number[] = [];

  return (timeMs) => {
    const isNewRun = timeMs - (tapTimesMs.at(-1) ?? -Infinity) > RESET_AFTER_MS;
    tapTimesMs = isNewRun ? [timeMs] : [...tapTimesMs, timeMs].slice(-MAX_TAP_COUNT);
    if (tapTimesMs.length < MIN_TAP_COUNT) {
      return null;
    }
    const beatMs = (timeMs - tapTimesMs[0]) / (tapTimesMs.length - 1);
    return clamp(Math.round(60_000 / beatMs), MIN_BPM, MAX_BPM);
  };
}
