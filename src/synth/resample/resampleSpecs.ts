import { convertSemitonesToRatio } from '../blocks/pitch';
import { SAMPLE_RATE_HZ } from '../stereoAudio';
import type { ResampleSpec } from './sincTable';

const PASSBAND_HZ = 16000;

/** Applies to sources whose Nyquist frequency is near or below `PASSBAND_HZ`. */
const MAX_PASSBAND_FRACTION = 0.88;

/** A pitch ratio is rounded to the simplest fraction this close, which keeps its table small. */
const MAX_PITCH_ERROR_CENTS = 0.4;

/** Converts audio at `sourceRateHz`, an integer, to `SAMPLE_RATE_HZ`. */
export function createConversionSpec(sourceRateHz: number): ResampleSpec {
  const nyquistHz = Math.min(sourceRateHz, SAMPLE_RATE_HZ) / 2;
  return {
    inputFrames: sourceRateHz,
    outputFrames: SAMPLE_RATE_HZ,
    passbandFraction: Math.min(MAX_PASSBAND_FRACTION, PASSBAND_HZ / nyquistHz),
  };
}

/** Transposes as a sampler does, so a higher pitch gives a shorter sound. */
export function createPitchSpec(semitones: number): ResampleSpec {
  const speed = convertSemitonesToRatio(semitones);
  const measureErrorCents = (denominator: number): number =>
    Math.abs(1200 * Math.log2(Math.round(speed * denominator) / denominator / speed));

  let outputFrames = 1;
  while (measureErrorCents(outputFrames) > MAX_PITCH_ERROR_CENTS) {
    outputFrames += 1;
  }
  return {
    inputFrames: Math.round(speed * outputFrames),
    outputFrames,
    passbandFraction: PASSBAND_HZ / (SAMPLE_RATE_HZ / 2),
  };
}

export function countResampledFrames(inputFrameCount: number, spec: ResampleSpec): number {
  return Math.max(1, Math.round((inputFrameCount * spec.outputFrames) / spec.inputFrames));
}

export type SampleLength = { frameCount: number; sampleRate: number };

/** Returns the length of `sample` in frames at `SAMPLE_RATE_HZ`, whatever the rate of its file. */
export function countSampleFrames(sample: SampleLength): number {
  return countResampledFrames(sample.frameCount, createConversionSpec(sample.sampleRate));
}
