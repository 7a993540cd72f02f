import { meanBy, range } from 'es-toolkit';

import { MAX_BPM, MIN_BPM } from '@/src/storage/records/fields';

const MIN_HIT_COUNT = 6;
const MAX_HIT_COUNT = 48;
/** Closer hits are one chord, and over longer spans a player drifts. */
const MIN_INTERVAL_MS = 80;
const MAX_INTERVAL_MS = 2500;
const STEPS_PER_BEAT = [1, 2, 4];
const MIN_SCORE = 0.35;
/** Tempos within this ratio of each other count as the same. */
const SAME_TEMPO_RATIO = 1.04;
const MIN_SCORE_LEAD = 0.15;
/** A faster pulse is more likely to be the eighth notes of half that tempo. */
const HALF_TIME_ABOVE_BPM = 176;

type Candidate = { bpm: number; score: number };

/** Returns the tempo of `hitTimesMs` if it is clearly not `expectedBpm`, otherwise null. */
export function detectPlayedTempo(
  hitTimesMs: readonly number[],
  expectedBpm: number,
): number | null {
  const intervalsMs = listIntervals(hitTimesMs.slice(0, MAX_HIT_COUNT));
  if (hitTimesMs.length < MIN_HIT_COUNT || intervalsMs.length === 0) {
    return null;
  }

  const candidates = range(MIN_BPM, MAX_BPM + 1).map((bpm) => ({
    bpm,
    score: scoreTempo(intervalsMs, bpm),
  }));
  const best = selectBest(candidates);
  const bestExpected = selectBest(candidates.filter(({ bpm }) => isSameTempo(bpm, expectedBpm)));
  if (best.score < MIN_SCORE || best.score - bestExpected.score < MIN_SCORE_LEAD) {
    return null;
  }
  return best.bpm > HALF_TIME_ABOVE_BPM ? Math.round(best.bpm / 2) : best.bpm;
}

function listIntervals(timesMs: readonly number[]): number[] {
  return timesMs
    .flatMap((startMs) => timesMs.map((endMs) => endMs - startMs))
    .filter((intervalMs) => intervalMs >= MIN_INTERVAL_MS && intervalMs <= MAX_INTERVAL_MS);
}

/** Returns 1 when every interval is whole beats at `bpm`, and about 0 for unrelated intervals. */
function scoreTempo(intervalsMs: readonly number[], bpm: number): number {
  return meanBy(STEPS_PER_BEAT, (stepsPerBeat) => {
    const stepMs = 60_000 / bpm / stepsPerBeat;
    return meanBy(intervalsMs, (intervalMs) => Math.cos((2 * Math.PI * intervalMs) / stepMs));
  });
}

function selectBest(candidates: readonly Candidate[]): Candidate {
  return candidates.reduce((best, candidate) => (candidate.score > best.score ? candidate : best));
}

/** Half and double time count as the same tempo. */
function isSameTempo(bpm: number, expectedBpm: number): boolean {
  const octaves = Math.log2(bpm / expectedBpm);
  return Math.abs(octaves - Math.round(octaves)) <= Math.log2(SAME_TEMPO_RATIO);
}
