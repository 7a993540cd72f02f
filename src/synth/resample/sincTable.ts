import type { Job } from '@/src/utils/job';

/** The Kaiser design target, with a margin over the required 70 dB of alias rejection. */
const ATTENUATION_DB = 76;
const KAISER_BETA = 0.1102 * (ATTENUATION_DB - 8.7);

/** The part of a Kaiser transition band over which the response is down by more than 0.4 dB. */
const ROLL_OFF_FRACTION = 0.81;

/** Rounding a position to one of this many phases adds an error below -72 dB. */
const MAX_PHASE_COUNT = 4096;

/** The number of consecutive output frames that the convolution computes in one pass. */
export const FRAMES_PER_PASS = 4;

export type ResampleSpec = {
  /** `inputFrames` of input become `outputFrames` of output. Both are positive integers. */
  inputFrames: number;
  outputFrames: number;
  /** The band that stays flat within 0.5 dB, as a fraction of the lower Nyquist frequency. */
  passbandFraction: number;
};

/** A polyphase low-pass filter: one row of windowed-sinc taps for each fractional position. */
export type SincTable = ResampleSpec & {
  phaseCount: number;
  tapCount: number;
  /** Zeros on each side of a row, so that the frames of one pass can share an input range. */
  paddingCount: number;
  coefficients: Float32Array;
};

export function* buildSincTable(spec: ResampleSpec): Job<SincTable> {
  const { inputFrames, outputFrames, passbandFraction } = spec;
  const bandwidth = Math.min(1, outputFrames / inputFrames);

  // These frequencies are in cycles per input frame.
  const stopbandEdge = bandwidth / 2;
  const transitionWidth = (stopbandEdge * (1 - passbandFraction)) / ROLL_OFF_FRACTION;
  const cutoff = stopbandEdge - transitionWidth / 2;

  const halfWidth = Math.ceil(estimateKaiserLength(transitionWidth) / 2);
  const tapCount = 2 * halfWidth;
  const exactPhaseCount = outputFrames / findGreatestCommonDivisor(inputFrames, outputFrames);
  const phaseCount = Math.min(exactPhaseCount, Math.ceil(MAX_PHASE_COUNT * bandwidth));
  const paddingCount = Math.ceil((FRAMES_PER_PASS * inputFrames) / outputFrames);
  const coefficients = new Float32Array(phaseCount * (paddingCount + tapCount) + paddingCount);

  for (let phase = 0; phase < phaseCount; phase += 1) {
    const taps = computeTaps(cutoff, halfWidth, phase / phaseCount);
    coefficients.set(taps, phase * (paddingCount + tapCount) + paddingCount);
    yield (phase + 1) / phaseCount;
  }
  return { ...spec, phaseCount, tapCount, paddingCount, coefficients };
}

/** Returns unity-gain taps for a position `fraction` of a frame after tap `halfWidth - 1`. */
function computeTaps(cutoff: number, halfWidth: number, fraction: number): number[] {
  const taps: number[] = [];
  let total = 0;
  for (let offset = 1 - halfWidth; offset <= halfWidth; offset += 1) {
    const distance = offset - fraction;
    const angle = 2 * Math.PI * cutoff * distance;
    const sinc = angle === 0 ? 1 : Math.sin(angle) / angle;
    const tap = sinc * computeBesselI0(KAISER_BETA * Math.sqrt(1 - (distance / halfWidth) ** 2));
    taps.push(tap);
    total += tap;
  }
  return taps.map((tap) => tap / total);
}

function estimateKaiserLength(transitionWidth: number): number {
  return (ATTENUATION_DB - 7.95) / (14.36 * transitionWidth);
}

/** Sums the power series of the modified Bessel function of the first kind, order 0. */
function computeBesselI0(value: number): number {
  let sum = 1;
  let term = 1;
  for (let index = 1; term > 1e-7 * sum; index += 1) {
    term *= (value * value) / (4 * index * index);
    sum += term;
  }
  return sum;
}

function findGreatestCommonDivisor(first: number, second: number): number {
  return second === 0 ? first : findGreatestCommonDivisor(second, first % second);
}
