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

export type MixBuffers = {
  /** Unclipped interleaved sums, in PCM units. */
  sums: Float64Array;
  /** True if `sums` holds earlier inputs, to which these are added. */
  hasEarlierSums: boolean;
  /** Receives the rounded and clipped result. If it is null, the result goes to `sums`. */
  pcm: Pcm | null;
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
 * Sums 1 to `MAX_INPUT_COUNT` inputs of equal length. On Hermes a pass over the output costs as much
 * as five inputs, so the inputs are locals and one loop sums, unpacks and clips them.
 */
export function sumInputs(inputs: MixInput[], { sums, hasEarlierSums, pcm }: MixBuffers): void {
  const frameCount = inputs[0].frames.length;
  const [a, b, c, d, e, f, g, h, i, j, k, l] = padInputs(inputs).map((input) => input.frames);
  const [gainA, gainB, gainC, gainD, gainE, gainF, gainG, gainH, gainI, gainJ, gainK, gainL] =
    padInputs(inputs).map((input) => input.gain);
  const hasC = inputs.length > 2;
  const hasE = inputs.length > 4;
  const hasG = inputs.length > 6;
  const hasI = inputs.length > 8;
  const hasK = inputs.length > 10;

  const bias = ROUNDING_BIAS;
  const laneBias = ROUNDING_BIAS * LANE_SIZE;
  const rightFactor = 1 / RIGHT_SCALE;
  const minValue = -PCM_FULL_SCALE;
  const maxValue = PCM_FULL_SCALE - 1;

  for (let frame = 0; frame < frameCount; frame += 1) {
    let sum = a[frame] * gainA + b[frame] * gainB;
    if (hasC) {
      sum += c[frame] * gainC + d[frame] * gainD;
    }
    if (hasE) {
      sum += e[frame] * gainE + f[frame] * gainF;
    }
    if (hasG) {
      sum += g[frame] * gainG + h[frame] * gainH;
    }
    if (hasI) {
      sum += i[frame] * gainI + j[frame] * gainJ;
    }
    if (hasK) {
      sum += k[frame] * gainK + l[frame] * gainL;
    }

    const index = 2 * frame;
    const rightPart = sum + laneBias - laneBias;
    let left = sum - rightPart;
    let right = rightPart * rightFactor;
    if (hasEarlierSums) {
      left += sums[index];
      right += sums[index + 1];
    }
    if (!pcm) {
      sums[index] = left;
      sums[index + 1] = right;
      continue;
    }

    if (left > maxValue) {
      left = maxValue;
    } else if (left < minValue) {
      left = minValue;
    }
    if (right > maxValue) {
      right = maxValue;
    } else if (right < minValue) {
      right = minValue;
    }
    pcm[index] = left + bias - bias;
    pcm[index + 1] = right + bias - bias;
  }
}

/** Inputs are read in pairs, so an odd count gets a silent partner. */
function padInputs(inputs: MixInput[]): MixInput[] {
  return inputs.concat({ frames: inputs[0].frames, gain: 0 });
}
