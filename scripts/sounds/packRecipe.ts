import { kebabCase, round, sortBy } from 'es-toolkit';

import { FAMILY_STYLES } from '@/constants/sampleFamilies';
import type { MusicalKey } from '@/src/storage/records/musicalKey';
import { packSchema, type Pack, type PadAssignment } from '@/src/storage/records/pack';
import type { Sample, SampleFamily } from '@/src/storage/records/sample';
import type { Choke, Grid, Layer, PadEvent } from '@/src/storage/records/sequence';

import { parseRhythm, type PatternTiming } from './notation';
import { RECORD_TIMESTAMP } from './renderSounds';

/** The gains let a kick, a snare, a wobble and a loop start together without clipping. */
const DEFAULT_PAD_GAINS: Record<SampleFamily, number> = {
  kicks: 0.39,
  snares: 0.34,
  hats: 0.24,
  percussion: 0.18,
  wobbles: 0.32,
  basses: 0.32,
  voices: 0.36,
  loops: 0.24,
  fx: 0.24,
  keys: 0.24,
};

type PadRecipe = {
  sound: string;
  /** Defaults to the sound's name. */
  label?: string;
  gain?: number;
};

type DemoLayerRecipe = {
  name: string;
  grid: Grid;
  swing?: number;
  /** Rhythm patterns, keyed by pad label. */
  tracks: Record<string, string>;
};

export type PackRecipe = {
  name: string;
  key: MusicalKey;
  bpm: number;
  /** The choke of every wobble and bass. A group makes them one monophonic instrument. */
  bassChoke: Choke;
  pads: PadRecipe[];
  demo: { bars: number; layers: DemoLayerRecipe[] };
};

export function createPack(recipe: PackRecipe, samples: readonly Sample[]): Pack {
  const { name, key, bpm, bassChoke, demo } = recipe;
  const id = kebabCase(name);
  const pads = recipe.pads.map(({ sound, label = sound, gain }, padIndex): PadAssignment => {
    const sample = samples.find((candidate) => candidate.name === sound);
    if (!sample?.family) {
      throw new Error(`Pack "${name}" uses the unknown sound "${sound}"`);
    }

    return {
      padIndex,
      sampleId: sample.id,
      label,
      color: FAMILY_STYLES[sample.family].color,
      mode: isSustained(sample) ? 'hold' : 'oneshot',
      gain: gain ?? DEFAULT_PAD_GAINS[sample.family],
      choke: getChoke(sample.family, bassChoke),
    };
  });
  const layers = demo.layers.map(({ tracks, ...layer }, index): Layer => {
    const timing = { ...layer, bpm, bars: demo.bars };
    const events = Object.entries(tracks).flatMap(([label, pattern]) =>
      createEvents(pads, label, pattern, timing),
    );
    return {
      ...layer,
      id: `${id}-${kebabCase(layer.name)}`,
      index,
      events: sortBy(events, ['tMs']),
    };
  });

  return packSchema.parse({
    id,
    name,
    origin: 'builtin',
    storeId: null,
    pads,
    updatedAt: RECORD_TIMESTAMP,
    key,
    bpm,
    demo: { bpm, bars: demo.bars, layers },
    credit: 'Wubsmith',
  } satisfies Pack);
}

function isSustained({ family, recipe }: Sample): boolean {
  const isSub = recipe?.kind === 'bass' && ['sub', 'drone'].includes(recipe.character);
  return isSub || family === 'loops' || family === 'wobbles';
}

function getChoke(family: SampleFamily, bassChoke: Choke): Choke | undefined {
  if (family === 'wobbles' || family === 'basses') {
    return bassChoke;
  }
  return family === 'loops' ? 'self' : undefined;
}

function createEvents(
  pads: PadAssignment[],
  label: string,
  pattern: string,
  timing: PatternTiming,
): PadEvent[] {
  const pad = pads.find((candidate) => candidate.label === label);
  if (!pad?.sampleId) {
    throw new Error(`No pad has the label "${label}", which pattern "${pattern}" plays`);
  }
  const { padIndex, sampleId, mode, gain, choke } = pad;
  return parseRhythm(pattern, timing).map(({ startMs, durationMs, velocity }) => ({
    padIndex,
    sampleId,
    tMs: Math.round(startMs),
    releaseMs: mode === 'hold' ? Math.round(startMs + durationMs) : null,
    velocity: round(gain * velocity, 2),
    choke,
  }));
}
