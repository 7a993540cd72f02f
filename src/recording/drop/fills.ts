import { maxBy } from 'es-toolkit';

import type { Grid } from '@/src/storage/records/sequence';
import { BEATS_PER_BAR, GRID_STEPS_PER_BEAT } from '@/src/synth/musicalTime';

import { createVoiceCue } from './composeBuild';
import type { Composition } from './composition';
import {
  createHit,
  createRise,
  createRun,
  omitRoles,
  rampHits,
  releaseHit,
  scaleHits,
  selectRoles,
  sliceHits,
  startsInRange,
  type Hit,
} from './hits';
import { pickItem } from './pickItem';
import { ROLES, type Role } from './soundRoles';
import type { BeatRange } from './trackForm';

const FILL_GRIDS: Grid[] = ['1/8T', '1/16'];
const RHYTHM_ROLES: Role[] = ['Kick', 'Snare', 'Hats', 'Percussion', 'Drum loop', 'Bass'];
const INSTRUMENT_ROLES = ROLES.filter((role) => role !== 'Voice');

/** The share of each step for which a stuttered note sounds. */
const STUTTER_GATE = 0.6;

/** A wobble starts with its filter closed, so a stutter of its start would be dull. */
const WOBBLE_OFFSET_BEATS = 0.25;

const GAINS = { runStart: 0.55, snare: 0.85, riser: 0.4, impact: 0.8 };

/** Returns `phrase` with a variation in `fillRange`, which is the end of its fourth bar. */
export type Fill = (phrase: Hit[], fillRange: BeatRange, composition: Composition) => Hit[];

/** The drums and the bass give way to a kick and a run of snares. */
export const addSnareFill: Fill = (phrase, fillRange, { kit, getRandom }) => {
  const run = createRun(
    { ...kit.snare, role: 'Fills' },
    fillRange,
    pickItem(FILL_GRIDS, getRandom),
  );
  const chokedRun = run.map((hit): Hit => ({ ...hit, choke: 'self' }));
  return [
    ...stopRoles(phrase, RHYTHM_ROLES, fillRange.startBeat),
    createHit({ ...kit.kick, role: 'Fills' }, fillRange.startBeat),
    ...scaleHits(rampHits(chokedRun, fillRange, GAINS.runStart), GAINS.snare),
  ];
};

/** The last bass note, or the kick if there is none, is retriggered in short bursts. */
export const addStutter: Fill = (phrase, fillRange, { kit, getRandom }) => {
  const grid = pickItem(FILL_GRIDS, getRandom);
  const keptHits = stopRoles(phrase, ['Kick', 'Bass', 'Music'], fillRange.startBeat);
  const sound = maxBy(selectRoles(keptHits, ['Bass']), (hit) => hit.startBeat) ?? kit.kick;
  const offsetBeats = sound.sample.family === 'wobbles' ? WOBBLE_OFFSET_BEATS : 0;
  const bursts = createRun({ ...sound, role: 'Fills' }, fillRange, grid).map((hit) =>
    releaseHit({ ...hit, offsetBeats }, hit.startBeat + STUTTER_GATE / GRID_STEPS_PER_BEAT[grid]),
  );
  return [...keptHits, ...bursts];
};

/** Three kicks and then three snares, in triplets. */
export const addTripletFill: Fill = (phrase, { startBeat, endBeat }, { kit }) => {
  const middleBeat = (startBeat + endBeat) / 2;
  const run = [
    ...createRun(kit.kick, { startBeat, endBeat: middleBeat }, '1/8T'),
    ...scaleHits(createRun(kit.snare, { startBeat: middleBeat, endBeat }, '1/8T'), GAINS.snare),
  ];
  return [
    ...stopRoles(phrase, RHYTHM_ROLES, startBeat),
    ...run.map((hit): Hit => ({ ...hit, role: 'Fills', choke: 'self' })),
  ];
};

/** Everything stops on a snare, and a voice leads back in over the end of the riser. */
export const addBreak: Fill = (phrase, fillRange, { kit }) => {
  const { startBeat, endBeat } = fillRange;
  const lastBar = { startBeat: endBeat - BEATS_PER_BAR, endBeat };
  const hasVoice = selectRoles(phrase, ['Voice']).some((hit) => startsInRange(hit, lastBar));
  return [
    ...stopRoles(phrase, INSTRUMENT_ROLES, startBeat),
    ...scaleHits([createHit({ ...kit.snare, role: 'Fills' }, startBeat)], GAINS.snare),
    ...scaleHits(createRise(kit.riser, fillRange), GAINS.riser),
    ...(hasVoice ? [] : [createVoiceCue(kit.voice, endBeat)]),
  ];
};

/** Everything stops on an impact, which rings out. */
export const addEnding: Fill = (phrase, { startBeat }, { kit }) => [
  ...stopRoles(phrase, INSTRUMENT_ROLES, startBeat),
  ...scaleHits([createHit({ ...kit.snare, role: 'Fills' }, startBeat)], GAINS.snare),
  ...scaleHits([createHit(kit.impact, startBeat)], GAINS.impact),
];

function stopRoles(hits: Hit[], roles: Role[], endBeat: number): Hit[] {
  return [
    ...omitRoles(hits, roles),
    ...sliceHits(selectRoles(hits, roles), { startBeat: 0, endBeat }),
  ];
}
