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

const DEFAULT_DEMO_GRIDS = { drums: '1/16', hats: '1/16', music: '1/4' } as const;

/** Rhythm patterns, keyed by pad label. */
type LayerPatterns = Record<string, string>;

type DemoRecipe = {
  bars: number;
  /** Applies to `drums` and `hats`. */
  swing?: number;
  grids?: { drums?: Grid; hats?: Grid; music?: Grid };
  drums: LayerPatterns;
  hats: LayerPatterns;
  /** The remaining layers, keyed by name. */
  music: Record<string, LayerPatterns>;
};

export type PackRecipe = {
  name: string;
  key: MusicalKey;
  bpm: number;
  /** The choke of every wobble and bass. Defaults to group A, which makes them monophonic. */
  bassChoke?: Choke;
  pads: PadRecipe[];
  demo: DemoRecipe;
};

export function createPack(recipe: PackRecipe, samples: readonly Sample[]): Pack {
  const { name, key, bpm, bassChoke = 'A', demo } = recipe;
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

  return packSchema.parse({
    id,
    name,
    origin: 'builtin',
    storeId: null,
    pads,
    updatedAt: RECORD_TIMESTAMP,
    key,
    bpm,
    demo: { bpm, bars: demo.bars, layers: createDemoLayers(id, recipe, pads) },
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

function createDemoLayers(
  packId: string,
  { bpm, demo }: PackRecipe,
  pads: PadAssignment[],
): Layer[] {
  const { bars, swing, drums, hats, music } = demo;
  const grids = { ...DEFAULT_DEMO_GRIDS, ...demo.grids };
  const layers = [
    { name: 'Drums', grid: grids.drums, swing, patterns: drums },
    { name: 'Hats', grid: grids.hats, swing, patterns: hats },
    ...Object.entries(music).map(([name, patterns]) => ({ name, grid: grids.music, patterns })),
  ];

  return layers.map(({ patterns, ...layer }, index) => {
    const events = Object.entries(patterns).flatMap(([label, pattern]) =>
      createEvents(pads, label, pattern, { ...layer, bpm, bars }),
    );
    const id = `${packId}-${kebabCase(layer.name)}`;
    return { ...layer, id, index, events: sortBy(events, ['tMs']) };
  });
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
