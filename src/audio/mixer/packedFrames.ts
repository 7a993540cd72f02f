import { CHANNEL_COUNT, PCM_FULL_SCALE, type Pcm } from '../pcm';
import { GAIN_STEP_COUNT } from '../plan/envelope';

/**
 * A stereo frame per double: `right * RIGHT_SCALE + left`. Array reads dominate on Hermes, and this
 * halves them. With gains in whole steps, the right part of a sum stays a multiple of `LANE_SIZE`
 * and the left part stays below half of it, so rounding separates the two again.
 */
export type PackedFrames = Float64Array;

/** `gain` is at most 1, in the steps of `roundGain`. */
export type MixInput = { frames: PackedFrames; gain: number };

type MixOutput = {
  /** Receives the rounded and clipped mix. */
  pcm: Pcm;
  /** The unclipped, interleaved sum of earlier calls, to which the inputs are added. */
  sums: Float64Array;
  /**
   * A frame within this magnitude goes straight to `pcm`, and counts for neither `sums` nor the
   * peak. It must be negative for more than one call to share an output.
   */
  threshold: number;
};

/** Twelve inputs at full scale sum to less than `LANE_SIZE / 2`. */
export const MAX_INPUT_COUNT = 12;

const LANE_SIZE = 2 ** 20;
const RIGHT_SCALE = LANE_SIZE * GAIN_STEP_COUNT;

/** Adding and then subtracting this rounds a double to an integer, at a fraction of a call's cost. */
const ROUNDING_BIAS = 1.5 * 2 ** 52;

export function packFrames(pcm: Pcm): PackedFrames {
  const frameCount = pcm.length / CHANNEL_COUNT;
  const frames = new Float64Array(frameCount);
  for (let frame = 0; frame < frameCount; frame += 1) {
    frames[frame] = pcm[2 * frame + 1] * RIGHT_SCALE + pcm[2 * frame];
  }
  return frames;
}

/** Returns `frames` with any linear gain applied, ready to be an input with gain 1. */
export function applyGainRamp(
  frames: PackedFrames,
  startGain: number,
  slope: number,
): PackedFrames {
  const laneBias = ROUNDING_BIAS * LANE_SIZE;
  const frameCount = frames.length;
  const rampedFrames = new Float64Array(frameCount);
  for (let frame = 0; frame < frameCount; frame += 1) {
    const gain = startGain + slope * frame;
    const packed = frames[frame];
    const rightPart = packed + laneBias - laneBias;
    rampedFrames[frame] = rightPart * gain + laneBias - laneBias + (packed - rightPart) * gain;
  }
  return rampedFrames;
}

/**
 * Mixes 1 to `MAX_INPUT_COUNT` inputs of equal length. On Hermes a pass over the output costs as much
 * as five inputs, so the inputs are locals and one loop sums, unpacks and clips them.
 * Returns the greatest unclipped magnitude above `threshold`, or 0 if there is none.
 */
export function mixInputs(inputs: MixInput[], { pcm, sums, threshold }: MixOutput): number {
  const inputCount = inputs.length;
  // Inputs are read in pairs, so an odd count needs a silent one.
  const paddedInputs = inputs.concat({ frames: inputs[0].frames, gain: 0 });
  const [a, b, c, d, e, f, g, h, i, j, k, l] = paddedInputs.map((input) => input.frames);
  const [gainA, gainB, gainC, gainD, gainE, gainF, gainG, gainH, gainI, gainJ, gainK, gainL] =
    paddedInputs.map((input) => input.gain);

  const frameCount = a.length;
  const bias = ROUNDING_BIAS;
  const laneBias = ROUNDING_BIAS * LANE_SIZE;
  const rightFactor = 1 / RIGHT_SCALE;
  const minValue = -PCM_FULL_SCALE;
  const maxValue = PCM_FULL_SCALE - 1;
  const upperLimit = Math.min(threshold, maxValue);
  const lowerLimit = -upperLimit;
  let peak = 0;

  for (let frame = 0; frame < frameCount; frame += 1) {
    let sum = a[frame] * gainA + b[frame] * gainB;
    if (inputCount > 4) {
      sum += c[frame] * gainC + d[frame] * gainD + e[frame] * gainE + f[frame] * gainF;
    } else if (inputCount > 2) {
      sum += c[frame] * gainC + d[frame] * gainD;
    }
    if (inputCount > 6) {
      sum += g[frame] * gainG + h[frame] * gainH;
      if (inputCount > 10) {
        sum += i[frame] * gainI + j[frame] * gainJ + k[frame] * gainK + l[frame] * gainL;
      } else if (inputCount > 8) {
        sum += i[frame] * gainI + j[frame] * gainJ;
      }
    }

    const index = 2 * frame;
    const rightPart = sum + laneBias - laneBias;
    let left = sum - rightPart;
    let right = rightPart * rightFactor;
    if (left > upperLimit || left < lowerLimit || right > upperLimit || right < lowerLimit) {
      left += sums[index];
      right += sums[index + 1];
      sums[index] = left;
      sums[index + 1] = right;
      if (left > peak || -left > peak || right > peak || -right > peak) {
        peak = Math.max(left, -left, right, -right);
      }
      left = left > maxValue ? maxValue : left;
      left = left < minValue ? minValue : left;
      right = right > maxValue ? maxValue : right;
      right = right < minValue ? minValue : right;
    }
    pcm[index] = left + bias - bias;
    pcm[index + 1] = right + bias - bias;
  }
  return peak;
}
