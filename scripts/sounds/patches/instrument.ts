import { getChordFrequencies, getChordRoot } from '../notation';
import type { SoundRecipe } from '../soundRecipe';
import { createGate } from './effectPresets';
import type { Effect, Patch, PatchLayer } from '../synthesis/patch';

/** Leaves the sub range to the basses. */
export const INSTRUMENT_LOW_CUT: Effect = { type: 'highpass', frequencyHz: 115 };

export type Instrument = {
  attackMs: number;
  releaseMs: number;
  createNoteLayers(frequencyHz: number): PatchLayer[];
  /** Applied to the sum of a chord's notes. */
  effects: Effect[];
};

type KeysOptions = {
  name: string;
  instrument: Instrument;
  /** Its first note is the sound's key. */
  chord: string;
  gateMs: number;
  durationMs: number;
  effects: Effect[];
};

export function createChordPatch(instrument: Instrument, chord: string, gateMs: number): Patch {
  const { attackMs, releaseMs, createNoteLayers, effects } = instrument;
  return {
    durationMs: gateMs + releaseMs,
    layers: getChordFrequencies(chord).flatMap(createNoteLayers),
    effects: [...effects, createGate(attackMs, gateMs, releaseMs)],
  };
}

export function createKeys({
  name,
  instrument,
  chord,
  gateMs,
  durationMs,
  effects,
}: KeysOptions): SoundRecipe {
  return {
    name,
    family: 'keys',
    key: getChordRoot(chord),
    patch: {
      durationMs,
      layers: [{ source: { type: 'patch', patch: createChordPatch(instrument, chord, gateMs) } }],
      effects: [...effects, INSTRUMENT_LOW_CUT, { type: 'limit', driveDb: 4 }],
    },
  };
}
