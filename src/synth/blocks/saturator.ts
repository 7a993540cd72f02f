import { convertDbToGain } from './decibels';
import type { ChannelProcessor } from './processor';

/** The two all-pass branches of a polyphase half-band filter. */
const FIRST_BRANCH_COEFFICIENTS = [0.07986642623635751, 0.5453536510711322] as const;
const SECOND_BRANCH_COEFFICIENTS = [0.28382934487410993, 0.8344118914807379] as const;

/** The input at which the rational approximation of tanh reaches 1. */
const SOFT_CLIP_LIMIT = 3;

export type SaturatorOptions = {
  curve: 'soft' | 'hard' | 'fold';
  /** Gain before the curve, whose output spans ±1. */
  driveDb: number;
};

const CURVES = { soft: applySoftClip, hard: applyHardClip, fold: applySineFold };

/** A waveshaper that runs at twice the sample rate to reduce aliasing. It delays by 2 frames. */
export function createSaturator({ curve, driveDb }: SaturatorOptions): ChannelProcessor {
  const drive = convertDbToGain(driveDb);
  const applyCurve = CURVES[curve];
  const interpolateEven = createAllpassBranch(FIRST_BRANCH_COEFFICIENTS);
  const interpolateOdd = createAllpassBranch(SECOND_BRANCH_COEFFICIENTS);
  const decimateEven = createAllpassBranch(SECOND_BRANCH_COEFFICIENTS);
  const decimateOdd = createAllpassBranch(FIRST_BRANCH_COEFFICIENTS);

  return (values, startFrame, endFrame) => {
    const even = values.subarray(startFrame, endFrame);
    const odd = even.slice();
    interpolateEven(even);
    interpolateOdd(odd);
    applyCurve(even, drive);
    applyCurve(odd, drive);
    decimateEven(even);
    decimateOdd(odd);
    for (let index = 0, count = even.length; index < count; index += 1) {
      even[index] = (even[index] + odd[index]) / 2;
    }
  };
}

function createAllpassBranch(
  coefficients: readonly [number, number],
): (values: Float32Array) => void {
  const state = new Float64Array(3);
  return (values) => {
    const [firstCoefficient, secondCoefficient] = coefficients;
    let [lastInput, lastMiddle, output] = state;
    for (let index = 0, count = values.length; index < count; index += 1) {
      const input = values[index];
      const middle = firstCoefficient * (input - lastMiddle) + lastInput;
      output = secondCoefficient * (middle - output) + lastMiddle;
      lastInput = input;
      lastMiddle = middle;
      values[index] = output;
    }
    state.set([lastInput, lastMiddle, output]);
  };
}

function applySoftClip(values: Float32Array, drive: number): void {
  applyHardClip(values, drive / SOFT_CLIP_LIMIT);
  for (let index = 0, count = values.length; index < count; index += 1) {
    const input = values[index] * SOFT_CLIP_LIMIT;
    const square = input * input;
    values[index] = (input * (27 + square)) / (27 + 9 * square);
  }
}

function applyHardClip(values: Float32Array, drive: number): void {
  for (let index = 0, count = values.length; index < count; index += 1) {
    const input = values[index] * drive;
    const capped = input > 1 ? 1 : input;
    values[index] = capped < -1 ? -1 : capped;
  }
}

function applySineFold(values: Float32Array, drive: number): void {
  const { sin } = Math;
  for (let index = 0, count = values.length; index < count; index += 1) {
    values[index] = sin(values[index] * drive);
  }
}
