import type { NoteName } from '@/src/storage/records/musicalKey';
import type { Grid } from '@/src/storage/records/sequence';
import { convertGainToDb } from '@/src/synth/blocks/decibels';
import { convertBarsToFrames } from '@/src/synth/musicalTime';

import { convertBarsToMs, parseMelody, parseRhythm } from '../notation';
import type { PatchSoundRecipe } from '../soundRecipe';
import { createDrive, createGate } from './effectPresets';
import { createChordPatch, INSTRUMENT_LOW_CUT, type Instrument } from './instrument';
import type { Effect, PatchLayer } from '../synthesis/patch';

const TAIL_MS = 1500;
const CRACKLE_CROSSFADE_MS = 10;

type LoopOptions<Track> = {
  name: string;
  bpm: number;
  bars: number;
  swing?: number;
  tracks: Track[];
  /** Adds vinyl surface noise at this level. */
  crackleDb?: number;
  effects: Effect[];
};

/** `grid` defaults to sixteenth notes. */
type DrumTrack = { sound: string; steps: string; peakDb: number; pan?: number; grid?: Grid };

type MelodyTrack = {
  instrument: Instrument;
  grid: Grid;
  notes: string;
  peakDb: number;
  effects?: Effect[];
};

export function createDrumLoop(options: LoopOptions<DrumTrack>): PatchSoundRecipe {
  const layers = options.tracks.flatMap(({ sound, steps, peakDb, pan, grid = '1/16' }) =>
    parseRhythm(steps, { ...options, grid }).map(({ startMs, velocity }): PatchLayer => ({
      source: { type: 'sound', name: sound },
      peakDb: peakDb + convertGainToDb(velocity),
      startMs,
      pan,
    })),
  );
  return createLoop(options, layers, [createDrive(1), { type: 'limit', driveDb: 2 }]);
}

export function createMusicLoop(
  options: LoopOptions<MelodyTrack> & { key: NoteName },
): PatchSoundRecipe {
  const durationMs = getRenderedMs(options);
  const layers = options.tracks.map(({ instrument, grid, notes, peakDb, effects }): PatchLayer => {
    const noteLayers = parseMelody(notes, { ...options, grid }).map((step): PatchLayer => ({
      source: { type: 'patch', patch: createChordPatch(instrument, step.chord, step.durationMs) },
      startMs: step.startMs,
    }));
    return {
      source: { type: 'patch', patch: { durationMs, layers: noteLayers } },
      effects,
      peakDb,
    };
  });
  return {
    ...createLoop(options, layers, [
      INSTRUMENT_LOW_CUT,
      { type: 'limit', driveDb: 7 },
      createDrive(-3),
    ]),
    key: options.key,
  };
}

function createLoop(
  options: LoopOptions<unknown>,
  layers: PatchLayer[],
  outputEffects: Effect[],
): PatchSoundRecipe {
  const { name, bpm, bars, crackleDb, effects } = options;
  const crackle: PatchLayer = {
    source: { type: 'crackle', clicksPerSecond: 70 },
    effects: [
      { type: 'bandpass', frequencyHz: 2600, q: 0.5 },
      createGate(CRACKLE_CROSSFADE_MS, convertBarsToMs(bars, bpm), CRACKLE_CROSSFADE_MS),
    ],
    peakDb: crackleDb,
  };
  return {
    name,
    family: 'loops',
    bpm,
    loopFrames: convertBarsToFrames(bars, bpm),
    patch: {
      durationMs: getRenderedMs(options),
      layers: crackleDb === undefined ? layers : [...layers, crackle],
      effects: [...effects, ...outputEffects],
    },
  };
}

function getRenderedMs({ bars, bpm }: LoopOptions<unknown>): number {
  return convertBarsToMs(bars, bpm) + TAIL_MS;
}
