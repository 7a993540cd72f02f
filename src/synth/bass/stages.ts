import { createCombFilter } from './combFilter';
import type { BassVoice } from './controlSignals';
import { getPeakProgress } from './movement';
import { createMultibandCompressor } from './multibandCompressor';
import { createSweptBand } from './sweptBand';
import { createBitCrusher } from '../blocks/bitCrusher';
import type { ChannelProcessor } from '../blocks/processor';
import { createSaturator } from '../blocks/saturator';
import { createSweptFilter } from '../blocks/sweptFilter';
import type { Stage, Sweep } from './patches/patch';
import { getFormantHz } from './vowels';

/** The change in each saturator's gain from a recipe's `drive` of 0 to 1. */
const DRIVE_RANGE_DB = 20;
const SAMPLE_AND_HOLD_BIT_DEPTH = 16;
const FORMANT_SHAPES = [
  { q: 6, gain: 1 },
  { q: 10, gain: 1.5 },
  { q: 12, gain: 0.9 },
];

type FrequencyCurve = (frame: number) => number;

/** Returns the processors of one stage of a patch, to be run in order. */
export function createStageProcessors(
  stage: Stage,
  voice: BassVoice,
  movement: Float64Array,
): ChannelProcessor[] {
  switch (stage.type) {
    case 'drive': {
      const driveDb = stage.driveDb + (voice.tone.drive - 0.5) * DRIVE_RANGE_DB;
      return [createSaturator({ curve: stage.curve, driveDb })];
    }
    case 'lowpass':
    case 'highpass':
    case 'bandpass': {
      const getCutoffHz = createFrequencyCurve(stage.cutoffHz, movement);
      return [createSweptFilter({ type: stage.type, q: stage.q, getCutoffHz })];
    }
    case 'notch': {
      const getCentreHz = createFrequencyCurve(stage.centreHz, movement);
      return [createSweptBand({ getCentreHz, q: stage.q, gain: -1 })];
    }
    case 'vowel':
      return createFormantFilters(stage, voice, movement);
    case 'comb': {
      const [closedHz, openHz] = stage.ratio.map((ratio) => ratio * voice.frequencyHz);
      return [createCombFilter([closedHz, openHz], stage.feedback, movement)];
    }
    case 'sampleAndHold':
      return [createBitCrusher({ bitDepth: SAMPLE_AND_HOLD_BIT_DEPTH, holdRateHz: stage.rateHz })];
    case 'compressor':
      return [createMultibandCompressor(stage.trebleDb)];
  }
}

function createFrequencyCurve([closedHz, openHz]: Sweep, movement: Float64Array): FrequencyCurve {
  return (frame) => closedHz * (openHz / closedHz) ** movement[frame];
}

function createFormantFilters(
  { from, to, gain }: Extract<Stage, { type: 'vowel' }>,
  { patch, tone, frameCount }: BassVoice,
  movement: Float64Array,
): ChannelProcessor[] {
  const peakFrame = getPeakProgress(patch) * frameCount;
  return FORMANT_SHAPES.map((shape, formantIndex) => {
    const peakHz = getFormantHz(tone.vowel, formantIndex);
    const getOpeningHz = createFrequencyCurve([getFormantHz(from, formantIndex), peakHz], movement);
    const getClosingHz = createFrequencyCurve([getFormantHz(to, formantIndex), peakHz], movement);
    const getCentreHz: FrequencyCurve = (frame) =>
      frame < peakFrame ? getOpeningHz(frame) : getClosingHz(frame);
    return createSweptBand({ getCentreHz, q: shape.q, gain: gain * shape.gain });
  });
}
