import type { Grid } from '@/src/storage/records/sequence';

import { SAMPLE_RATE_HZ } from './stereoAudio';

export const BEATS_PER_BAR = 4;

/** The tempo used where neither a sequence nor its pack has one. */
export const FALLBACK_BPM = 140;

export const GRID_STEPS_PER_BEAT: Record<Grid, number> = {
  '1/4': 1,
  '1/8': 2,
  '1/8T': 3,
  '1/16': 4,
  '1/16T': 6,
  '1/32': 8,
};

export function convertMsToFrames(milliseconds: number): number {
  return Math.round((milliseconds * SAMPLE_RATE_HZ) / 1000);
}

export function convertFramesToMs(frameCount: number): number {
  return Math.round((frameCount * 1000) / SAMPLE_RATE_HZ);
}

/** Rounds once, so pass a position measured from the origin rather than summing the results. */
export function convertBeatsToFrames(beatCount: number, bpm: number): number {
  return Math.round((beatCount * 60 * SAMPLE_RATE_HZ) / bpm);
}

/** Returns fractional beats. */
export function convertFramesToBeats(frameCount: number, bpm: number): number {
  return (frameCount * bpm) / (60 * SAMPLE_RATE_HZ);
}

export function convertBarsToFrames(barCount: number, bpm: number): number {
  return convertBeatsToFrames(barCount * BEATS_PER_BAR, bpm);
}

export function convertBarsToMs(barCount: number, bpm: number): number {
  return convertFramesToMs(convertBarsToFrames(barCount, bpm));
}
