import { createBiquadFilter, type BiquadOptions } from '../blocks/biquadFilter';
import { convertDbToGain } from '../blocks/decibels';
import type { ChannelProcessor } from '../blocks/processor';
import { convertTimeToCoefficient } from '../blocks/smoothing';

const DETECTOR_SMOOTHING = convertTimeToCoefficient(16);
const FRAMES_PER_GAIN_UPDATE = 32;
const REFERENCE_RMS = 0.3;
const INITIAL_RMS = 0.15;
const LOW_BAND_GAIN = 0.6;
const RATIO = 6;
const MAX_GAIN = convertDbToGain(22);

const LOW_BAND_FILTERS: BiquadOptions[] = [
  { type: 'highpass', frequencyHz: 110 },
  { type: 'lowpass', frequencyHz: 280 },
];
const MIDDLE_BAND_FILTERS: BiquadOptions[] = [
  { type: 'highpass', frequencyHz: 280 },
  { type: 'lowpass', frequencyHz: 2600 },
];
/** The shelf keeps a formant just above the crossover from filling the whole band. */
const HIGH_BAND_FILTERS: BiquadOptions[] = [
  { type: 'highpass', frequencyHz: 2600 },
  { type: 'highshelf', frequencyHz: 4800, gainDb: 10 },
];

/** Compresses three bands upward and downward, so that their balance holds through a sweep. */
export function createMultibandCompressor(trebleDb: number): ChannelProcessor {
  const bands = [
    createBand(LOW_BAND_FILTERS, LOW_BAND_GAIN),
    // Adjacent second-order bands are out of phase at their crossover, so the middle is inverted.
    createBand(MIDDLE_BAND_FILTERS, -1),
    createBand(HIGH_BAND_FILTERS, convertDbToGain(trebleDb)),
  ];

  return (values, startFrame, endFrame) => {
    const input = values.subarray(startFrame, endFrame);
    const output = new Float32Array(input.length);
    bands.forEach((addBand) => addBand(input, output));
    values.set(output, startFrame);
  };
}

/** The result filters `input`, moves its RMS towards `REFERENCE_RMS` and adds it to `output`. */
function createBand(
  filterOptions: BiquadOptions[],
  outputGain: number,
): (input: Float32Array, output: Float32Array) => void {
  const filters = filterOptions.map(createBiquadFilter);
  const state = Float64Array.of(INITIAL_RMS ** 2, outputGain);

  return (input, output) => {
    const frameCount = input.length;
    const band = new Float32Array(input);
    filters.forEach((applyFilter) => applyFilter(band, 0, frameCount));

    const smoothing = DETECTOR_SMOOTHING;
    let [power, gain] = state;
    let frame = 0;
    while (frame < frameCount) {
      const gainStep = (outputGain * calculateGain(power) - gain) / FRAMES_PER_GAIN_UPDATE;
      const segmentEndFrame = Math.min(frameCount, frame + FRAMES_PER_GAIN_UPDATE);
      for (; frame < segmentEndFrame; frame += 1) {
        const value = band[frame];
        power += smoothing * (value * value - power);
        gain += gainStep;
        output[frame] += gain * value;
      }
    }
    state.set([power, gain]);
  };
}

function calculateGain(power: number): number {
  return Math.min(MAX_GAIN, (REFERENCE_RMS / Math.sqrt(power)) ** (1 - 1 / RATIO));
}
