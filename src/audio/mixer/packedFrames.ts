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

/** Fourteen inputs at full scale sum to less than `LANE_SIZE / 2`. */
export const MAX_INPUT_COUNT = 14;

const LANE_SIZE = 2 ** 20;
const RIGHT_SCALE = LANE_SIZE * GAIN_STEP_COUNT;

/** Adding and then subtracting this rounds a double to an integer, at a fraction of a call's cost. */
const ROUNDING_BIAS = 1.5 * 2 ** 52;

export function packFrames(pcm: Pcm): PackedFrames {
  const frameCount = pcm.length / CHANNEL_COUNT;
  const frames = new Float64Array(frameCount);
  const rightScale = +RIGHT_SCALE;
  for (let frame = 0; frame < frameCount; frame += 1) {
    frames[frame] = pcm[2 * frame + 1] * rightScale + pcm[2 * frame];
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
 * as three inputs, so the inputs are locals and one loop sums, unpacks and clips them.
 * Returns the greatest unclipped magnitude above `threshold`, or 0 if there is none.
 */
export function mixInputs(inputs: MixInput[], { pcm, sums, threshold }: MixOutput): number {
  // Input `a` is always read, `b` to `m` in pairs, and `last` if it is left over. A unary plus tells
  // Hermes that a local is a number, which removes the type checks from the loop.
  const inputCount = +inputs.length;
  const leftoverCount = (inputCount - 1) % 2;
  const [a, b, c, d, e, f, g, h, i, j, k, l, m] = inputs.map((input) => input.frames);
  const last = inputs[inputCount - 1].frames;
  const gains = inputs.map((input) => input.gain);
  const gainA = +gains[0];
  const gainB = +gains[1];
  const gainC = +gains[2];
  const gainD = +gains[3];
  const gainE = +gains[4];
  const gainF = +gains[5];
  const gainG = +gains[6];
  const gainH = +gains[7];
  const gainI = +gains[8];
  const gainJ = +gains[9];
  const gainK = +gains[10];
  const gainL = +gains[11];
  const gainM = +gains[12];
  const lastGain = +gains[inputCount - 1];

  const frameCount = +a.length;
  // One write stores both channels, the left in the low 16 bits.
  const output = new Int32Array(pcm.buffer, pcm.byteOffset, frameCount);
  const bias = +ROUNDING_BIAS;
  const laneBias = bias * LANE_SIZE;
  const rightFactor = 1 / RIGHT_SCALE;
  const maxValue = PCM_FULL_SCALE - 1;
  const minValue = -maxValue - 1;
  const upperLimit = +Math.min(threshold, maxValue);
  const lowerLimit = -upperLimit;
  let peak = 0;

  for (let frame = 0; frame < frameCount; frame += 1) {
    // A tree of tests takes fewer branches for each frame than a test for each pair would.
    // The order of the additions decides the last bit, so changing it changes exported bytes.
    let sum: number;
    if (inputCount > 6) {
      sum = a[frame] * gainA + (b[frame] * gainB + c[frame] * gainC);
      sum += d[frame] * gainD + e[frame] * gainE;
      sum += f[frame] * gainF + g[frame] * gainG;
      if (inputCount > 8) {
        sum += h[frame] * gainH + i[frame] * gainI;
        if (inputCount > 10) {
          sum += j[frame] * gainJ + k[frame] * gainK;
          if (inputCount > 12) {
            sum += l[frame] * gainL + m[frame] * gainM;
          }
        }
      }
    } else if (inputCount > 4) {
      sum = a[frame] * gainA + (b[frame] * gainB + c[frame] * gainC);
      sum += d[frame] * gainD + e[frame] * gainE;
    } else if (inputCount > 2) {
      sum = a[frame] * gainA + (b[frame] * gainB + c[frame] * gainC);
    } else {
      sum = a[frame] * gainA;
    }
    if (leftoverCount > 0) {
      sum += last[frame] * lastGain;
    }

    const rightPart = sum + laneBias - laneBias;
    let left = sum - rightPart;
    let right = rightPart * rightFactor;
    if (left > upperLimit || left < lowerLimit || right > upperLimit || right < lowerLimit) {
      const index = 2 * frame;
      left += +sums[index];
      right += +sums[index + 1];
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
    output[frame] = (right + bias - bias) * 0x10000 + ((left + bias - bias) & 0xffff);
  }
  return peak;
}
