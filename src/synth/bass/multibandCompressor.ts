import { convertDbToGain } from '../blocks/decibels';
import type { ChannelProcessor } from '../blocks/processor';
import { convertCutoffToCoefficient, convertTimeToCoefficient } from '../blocks/smoothing';

const LOW_CROSSOVER = convertCutoffToCoefficient(350);
const HIGH_CROSSOVER = convertCutoffToCoefficient(2400);
const DETECTOR_SMOOTHING = convertTimeToCoefficient(14);
const FRAMES_PER_GAIN_UPDATE = 16;
const LOW_TARGET_RMS = 0.24;
const MIDDLE_TARGET_RMS = 0.3;
const RATIO = 5;
const MAX_GAIN = convertDbToGain(20);

/** Compresses three bands upward and downward, so that each stays near its target level. */
export function createMultibandCompressor(trebleDb: number): ChannelProcessor {
  const highTargetRms = MIDDLE_TARGET_RMS * convertDbToGain(trebleDb);
  const filterState = new Float64Array(3);
  const powers = Float64Array.of(LOW_TARGET_RMS ** 2, MIDDLE_TARGET_RMS ** 2, highTargetRms ** 2);

  return (values, startFrame, endFrame) => {
    let [low, firstPole, secondPole] = filterState;
    let [lowPower, middlePower, highPower] = powers;
    let frame = startFrame;
    while (frame < endFrame) {
      const lowGain = calculateBandGain(lowPower, LOW_TARGET_RMS);
      const middleGain = calculateBandGain(middlePower, MIDDLE_TARGET_RMS);
      const highGain = calculateBandGain(highPower, highTargetRms);
      const segmentEndFrame = Math.min(endFrame, frame + FRAMES_PER_GAIN_UPDATE);
      for (; frame < segmentEndFrame; frame += 1) {
        const input = values[frame];
        firstPole += HIGH_CROSSOVER * (input - firstPole);
        secondPole += HIGH_CROSSOVER * (input - firstPole - secondPole);
        const high = input - firstPole - secondPole;
        low += LOW_CROSSOVER * (input - high - low);
        const middle = input - high - low;

        lowPower += DETECTOR_SMOOTHING * (low * low - lowPower);
        middlePower += DETECTOR_SMOOTHING * (middle * middle - middlePower);
        highPower += DETECTOR_SMOOTHING * (high * high - highPower);
        values[frame] = lowGain * low + middleGain * middle + highGain * high;
      }
    }
    filterState.set([low, firstPole, secondPole]);
    powers.set([lowPower, middlePower, highPower]);
  };
}

function calculateBandGain(power: number, targetRms: number): number {
  return Math.min(MAX_GAIN, (targetRms / Math.sqrt(power)) ** (1 - 1 / RATIO));
}
