import type { Effect } from '@/src/storage/records/shapeRecipe';

import { createBiquadFilter, type BiquadOptions } from '../blocks/biquadFilter';
import { createBitCrusher } from '../blocks/bitCrusher';
import { convertGainToDb } from '../blocks/decibels';
import { createDelay } from '../blocks/delay';
import { createStereoProcessor, type StereoProcessor } from '../blocks/processor';
import { createReverb, type ReverbOptions } from '../blocks/reverb';
import { createSaturator, type SaturatorOptions } from '../blocks/saturator';
import { convertBeatsToFrames, convertMsToFrames } from '../musicalTime';

/** Echoes are rendered until they have fallen by this much. */
const LAST_ECHO_DB = -54;
const REVERB_LOW_CUT_HZ = 180;

export type EffectUnit = {
  processRange: StereoProcessor;
  /** How long the effect rings after its input ends. */
  tailFrames: number;
};

/** `amount` runs from 0 (subtle) to 1 (extreme). */
type Preset = (amount: number, bpm: number) => EffectUnit;

/** The values of a parameter at amounts 0 and 1. */
type Span = readonly [number, number];

const PRESETS: Record<Effect['preset'], Preset> = {
  muffled: (amount) =>
    createFilterUnit({
      type: 'lowpass',
      frequencyHz: interpolateSpan([6000, 150], amount),
      q: 1.1,
    }),
  thin: (amount) =>
    createFilterUnit({
      type: 'highpass',
      frequencyHz: interpolateSpan([100, 3000], amount),
      q: 0.9,
    }),
  radio: (amount) =>
    createFilterUnit({ type: 'bandpass', frequencyHz: 1400, q: interpolateSpan([0.4, 4], amount) }),
  deep: (amount) =>
    createFilterUnit({
      type: 'lowshelf',
      frequencyHz: 120,
      gainDb: interpolateSpan([3, 15], amount),
    }),
  bright: (amount) =>
    createFilterUnit({
      type: 'highshelf',
      frequencyHz: 3000,
      gainDb: interpolateSpan([3, 15], amount),
    }),

  warm: defineDrive('soft', [4, 24]),
  hard: defineDrive('hard', [6, 36]),
  mangled: defineDrive('fold', [8, 26]),

  dusty: defineCrush([12, 7], [22050, 9000]),
  arcade: defineCrush([7, 3], [14000, 5000]),
  robot: defineCrush([12, 10], [5000, 900]),

  slap: defineDelay({ beatCount: 0.25, feedback: 0.15, dampingHz: 7000 }),
  bounce: defineDelay({ beatCount: 0.5, feedback: 0.4, dampingHz: 6000 }),
  dub: defineDelay({ beatCount: 0.75, feedback: 0.58, dampingHz: 2200 }),
  canyon: defineDelay({ beatCount: 1, feedback: 0.5, dampingHz: 4000 }),

  room: defineReverb({ decayMs: 500, size: 0.3, dampingHz: 6000 }),
  plate: defineReverb({ decayMs: 1400, size: 0.55, dampingHz: 11000 }),
  hall: defineReverb({ decayMs: 2600, size: 1, dampingHz: 5500 }),
  cave: defineReverb({ decayMs: 5000, size: 1.4, dampingHz: 3000 }),
};

export function createEffectUnit({ preset, amount }: Effect, bpm: number): EffectUnit {
  return PRESETS[preset](amount, bpm);
}

function createFilterUnit(options: BiquadOptions): EffectUnit {
  return { processRange: createStereoProcessor(() => createBiquadFilter(options)), tailFrames: 0 };
}

function defineDrive(curve: SaturatorOptions['curve'], driveDbSpan: Span): Preset {
  return (amount) => {
    const options = { curve, driveDb: interpolateSpan(driveDbSpan, amount) };
    return { processRange: createStereoProcessor(() => createSaturator(options)), tailFrames: 0 };
  };
}

function defineCrush(bitDepthSpan: Span, holdRateHzSpan: Span): Preset {
  return (amount) => {
    const options = {
      bitDepth: interpolateSpan(bitDepthSpan, amount),
      holdRateHz: interpolateSpan(holdRateHzSpan, amount),
    };
    return { processRange: createStereoProcessor(() => createBitCrusher(options)), tailFrames: 0 };
  };
}

function defineDelay(options: { beatCount: number; feedback: number; dampingHz: number }): Preset {
  const { beatCount, feedback, dampingHz } = options;
  return (amount, bpm) => {
    const delayFrames = convertBeatsToFrames(beatCount, bpm);
    const wetGain = interpolateSpan([0.15, 0.9], amount);
    return {
      processRange: createDelay({ delayFrames, feedback, dampingHz, wetGain }),
      tailFrames: delayFrames * Math.ceil(LAST_ECHO_DB / convertGainToDb(feedback)),
    };
  };
}

function defineReverb(options: Pick<ReverbOptions, 'decayMs' | 'size' | 'dampingHz'>): Preset {
  return (amount) => {
    const wetGain = interpolateSpan([0.08, 0.8], amount);
    return {
      processRange: createReverb({ ...options, wetGain, lowCutHz: REVERB_LOW_CUT_HZ }),
      tailFrames: convertMsToFrames(options.decayMs),
    };
  };
}

/** Interpolates geometrically, so that equal slider steps sound equal. */
function interpolateSpan([start, end]: Span, amount: number): number {
  return start * (end / start) ** amount;
}
