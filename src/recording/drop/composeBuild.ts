import type { Grid } from '@/src/storage/records/sequence';
import { BEATS_PER_BAR, GRID_STEPS_PER_BEAT } from '@/src/synth/musicalTime';

import { measureSpeechBeats } from './chooseKit';
import { composeMusicBed } from './composeMusicBed';
import type { Composition } from './composition';
import {
  createHit,
  createRise,
  createRun,
  rampHits,
  scaleHits,
  selectRoles,
  silenceHitsFrom,
  sliceHits,
  startsOnMultiple,
  type Hit,
  type Sound,
} from './hits';
import { pickItem } from './pickItem';
import { BUILD, PHRASE_BEATS } from './trackForm';

/** The note value of the snare roll in each of the eight bars. */
const ROLL_PATTERNS: Grid[][] = [
  ['1/4', '1/4', '1/8', '1/8', '1/16', '1/16', '1/16', '1/32'],
  ['1/4', '1/4', '1/4', '1/4', '1/8', '1/8', '1/16', '1/32'],
  ['1/4', '1/4', '1/8', '1/8', '1/8T', '1/8T', '1/16', '1/16T'],
];

/** From this beat to the drop, only the voice sounds. */
const GAP_BEAT = BUILD.endBeat - 1;
const MIDDLE_BEAT = BUILD.startBeat + PHRASE_BEATS;
const LAST_BAR_BEAT = BUILD.endBeat - BEATS_PER_BAR;
const FIRST_PHRASE = { startBeat: BUILD.startBeat, endBeat: MIDDLE_BEAT };

const GAINS = {
  crash: 0.45,
  tops: 0.9,
  drumLoop: 0.55,
  kickStart: 0.7,
  kick: 0.7,
  rollStart: 0.35,
  roll: 0.55,
  firstRiser: 0.3,
  riser: 0.6,
};

/** A quickening snare roll under a riser, then one beat of the voice alone. */
export function composeBuild(composition: Composition, seed: number): Hit[] {
  const { groove, kit, bpm } = composition;
  const firstPhrase = sliceHits(groove, FIRST_PHRASE);
  // Not random, so that consecutive seeds never give the same track.
  const rollPattern = ROLL_PATTERNS[seed % ROLL_PATTERNS.length];

  const hits = [
    ...sliceHits(composeMusicBed(composition), { ...BUILD, endBeat: LAST_BAR_BEAT }),
    ...scaleHits([createHit({ ...kit.crash, role: 'Impact' }, BUILD.startBeat)], GAINS.crash),
    ...scaleHits(selectRoles(firstPhrase, ['Hats', 'Percussion']), GAINS.tops),
    ...scaleHits(selectRoles(firstPhrase, ['Drum loop']), GAINS.drumLoop),
    ...scaleHits(rampHits(composeKickPulse(composition), BUILD, GAINS.kickStart), GAINS.kick),
    ...scaleHits(composeRoll(kit.snare, rollPattern), GAINS.roll),
    ...scaleHits(createRise(kit.riser, FIRST_PHRASE), GAINS.firstRiser),
    ...scaleHits(createRise(kit.riser, { ...BUILD, endBeat: GAP_BEAT }), GAINS.riser),
  ];
  return [...silenceHitsFrom(hits, GAP_BEAT, bpm), createVoiceCue(kit.voice, BUILD.endBeat)];
}

/** Starts `voice` at least a beat before `endBeat`, on the last sixteenth that lets it finish. */
export function createVoiceCue(voice: Sound, endBeat: number): Hit {
  const stepsPerBeat = GRID_STEPS_PER_BEAT['1/16'];
  const speechBeats = Math.ceil(measureSpeechBeats(voice) * stepsPerBeat) / stepsPerBeat;
  return createHit(voice, endBeat - Math.max(1, speechBeats));
}

/** Each hit chokes the one before, or the tails would blur the fast bars. */
function composeRoll(snare: Sound, grids: Grid[]): Hit[] {
  const hits = grids.flatMap((grid, barIndex) => {
    const startBeat = BUILD.startBeat + barIndex * BEATS_PER_BAR;
    return createRun(snare, { startBeat, endBeat: startBeat + BEATS_PER_BAR }, grid);
  });
  return rampHits(hits, BUILD, GAINS.rollStart).map((hit) => ({
    ...hit,
    role: 'Snare roll',
    choke: 'self',
  }));
}

/** The kick stops two bars early, so that the low end is empty before the drop. */
function composeKickPulse({ kit, getRandom }: Composition): Hit[] {
  const openingIntervalBeats = pickItem([1, 2], getRandom);
  return createRun(kit.kick, { ...BUILD, endBeat: LAST_BAR_BEAT - BEATS_PER_BAR }, '1/4').filter(
    (hit) => hit.startBeat >= MIDDLE_BEAT || startsOnMultiple(hit, openingIntervalBeats),
  );
}
