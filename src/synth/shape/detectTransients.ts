import { scaleProgress, type Job } from '@/src/utils/job';

import { convertCutoffToCoefficient } from '../blocks/smoothing';
import { copyRange, forEachBlock } from '../frameRange';
import type { StereoAudio } from '../stereoAudio';

const HOP_FRAMES = 128;
const HOPS_PER_STEP = 96;

/** About 12 ms, half a period of the lowest sub bass, so its waveform barely ripples the level. */
const WINDOW_HOPS = 4;

/** A rise is measured against the highest level in this many earlier windows. */
const HISTORY_HOPS = 6;

/** About 50 ms: rises that are closer together count as one hit. */
const MIN_GAP_HOPS = 17;

const LOW_CROSSOVER_HZ = 160;
const HIGH_CROSSOVER_HZ = 2500;

/** A band counts only where its level grows by at least this factor. */
const MIN_RISE_RATIO = 1.3;
const MIN_STRENGTH_FRACTION = 0.012;

/** The resolution and the window length of the search for the exact frame of an attack. */
const ATTACK_STEP_FRAMES = 4;
const ATTACK_WINDOW_FRAMES = 64;

export type Transient = {
  frame: number;
  /** The rise in RMS level, summed over three bands, so kicks and snares outrank hats. */
  strength: number;
};

/** Returns the attacks in `audio`, in time order. */
export function* detectTransients(audio: StereoAudio): Job<Transient[]> {
  const hopCount = Math.floor(audio.left.length / HOP_FRAMES);
  const bands = yield* scaleProgress(measureBandLevels(audio, hopCount), 0, 0.8);

  const strengths = new Float32Array(hopCount);
  let maxStrength = 0;
  const strengthJob = forEachBlock(hopCount, HOPS_PER_STEP, (hops) => {
    for (let hop = hops.startFrame; hop < hops.endFrame; hop += 1) {
      strengths[hop] = bands.reduce((sum, levels) => sum + measureRise(levels, hop), 0);
      maxStrength = Math.max(maxStrength, strengths[hop]);
    }
  });
  yield* scaleProgress(strengthJob, 0.8, 0.9);

  const transients: Transient[] = [];
  for (let hop = 0; hop < hopCount; hop += 1) {
    if (strengths[hop] > MIN_STRENGTH_FRACTION * maxStrength && isLocalMaximum(strengths, hop)) {
      transients.push({ frame: locateAttack(audio, hop), strength: strengths[hop] });
      yield 0.9 + (0.1 * hop) / hopCount;
    }
  }
  return transients;
}

/** Returns, for a low, a middle and a high band, the mean square of the window at each hop. */
function* measureBandLevels(audio: StereoAudio, hopCount: number): Job<Float32Array[]> {
  const bands = Array.from({ length: 3 }, () => new Float32Array(hopCount));
  const filterState = new Float64Array(3);
  yield* forEachBlock(hopCount, HOPS_PER_STEP, (hops) => {
    for (let hop = hops.startFrame; hop < hops.endFrame; hop += 1) {
      measureHopEnergies(audio, hop, filterState).forEach((energy, bandIndex) => {
        for (let index = Math.max(0, hop + 1 - WINDOW_HOPS); index <= hop; index += 1) {
          bands[bandIndex][index] += energy / (WINDOW_HOPS * HOP_FRAMES);
        }
      });
    }
  });
  return bands;
}

function measureHopEnergies(audio: StereoAudio, hop: number, filterState: Float64Array): number[] {
  const { left, right } = audio;
  const lowCoefficient = convertCutoffToCoefficient(LOW_CROSSOVER_HZ);
  const highCoefficient = convertCutoffToCoefficient(HIGH_CROSSOVER_HZ);
  let belowHigh = filterState[0];
  let belowLow = filterState[1];
  let low = filterState[2];
  let lowEnergy = 0;
  let middleEnergy = 0;
  let highEnergy = 0;
  for (let frame = hop * HOP_FRAMES, endFrame = frame + HOP_FRAMES; frame < endFrame; frame += 1) {
    const value = left[frame] + right[frame];
    belowHigh += highCoefficient * (value - belowHigh);
    belowLow += lowCoefficient * (belowHigh - belowLow);
    low += lowCoefficient * (belowLow - low);
    const middle = belowHigh - belowLow;
    const high = value - belowHigh;
    lowEnergy += low * low;
    middleEnergy += middle * middle;
    highEnergy += high * high;
  }
  filterState.set([belowHigh, belowLow, low]);
  return [lowEnergy, middleEnergy, highEnergy];
}

function measureRise(meanSquares: Float32Array, hop: number): number {
  const lastIndex = hop - WINDOW_HOPS;
  let previousMeanSquare = 0;
  for (let index = Math.max(0, lastIndex - HISTORY_HOPS); index <= lastIndex; index += 1) {
    previousMeanSquare = Math.max(previousMeanSquare, meanSquares[index]);
  }
  const level = Math.sqrt(meanSquares[hop]);
  const previousLevel = Math.sqrt(previousMeanSquare);
  return level > MIN_RISE_RATIO * previousLevel ? level - previousLevel : 0;
}

/** Of equal neighbours, the first is the maximum. */
function isLocalMaximum(strengths: Float32Array, hop: number): boolean {
  const earlier = strengths.subarray(Math.max(0, hop - MIN_GAP_HOPS), hop);
  const later = strengths.subarray(hop + 1, hop + 1 + MIN_GAP_HOPS);
  return (
    earlier.every((strength) => strength < strengths[hop]) &&
    later.every((strength) => strength <= strengths[hop])
  );
}

/** Returns the frame near `hop` at which the waveform's slope grows by the largest factor. */
function locateAttack(audio: StereoAudio, hop: number): number {
  const startFrame = Math.max(0, hop - WINDOW_HOPS) * HOP_FRAMES - ATTACK_WINDOW_FRAMES;
  const endFrame = (hop + 2) * HOP_FRAMES + ATTACK_WINDOW_FRAMES;
  const totals = accumulateSlope(copyRange(audio, { startFrame, endFrame }));
  // The floor stops a step from silence to faint noise from outscoring the hit itself.
  const floor = totals[totals.length - 1] / 100;

  let bestIndex = ATTACK_WINDOW_FRAMES;
  let bestRatio = 0;
  const endIndex = totals.length - ATTACK_WINDOW_FRAMES;
  for (let index = ATTACK_WINDOW_FRAMES; index < endIndex; index += ATTACK_STEP_FRAMES) {
    const slopeBefore = totals[index] - totals[index - ATTACK_WINDOW_FRAMES];
    const slopeAfter = totals[index + ATTACK_WINDOW_FRAMES] - totals[index];
    const ratio = slopeAfter / (slopeBefore + floor);
    if (ratio > bestRatio) {
      bestIndex = index;
      bestRatio = ratio;
    }
  }
  return startFrame + bestIndex;
}

/** Element `n` is the sum of the absolute slopes of the first `n` frames. */
function accumulateSlope({ left, right }: StereoAudio): Float64Array {
  const totals = new Float64Array(left.length + 1);
  for (let frame = 1; frame < left.length; frame += 1) {
    const slope = left[frame] + right[frame] - left[frame - 1] - right[frame - 1];
    totals[frame + 1] = totals[frame] + Math.abs(slope);
  }
  return totals;
}
