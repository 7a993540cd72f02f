import { range } from 'es-toolkit';

import { BEATS_PER_BAR } from '@/src/synth/musicalTime';

import { composeMusicBed } from './composeMusicBed';
import type { Composition } from './composition';
import {
  createHit,
  createRise,
  rampHits,
  scaleHits,
  selectRoles,
  sliceHits,
  startsOnMultiple,
  type Hit,
} from './hits';
import { pickItem } from './pickItem';
import { INTRO, PHRASE_BEATS } from './trackForm';

const FIRST_PHRASE = { startBeat: 0, endBeat: PHRASE_BEATS };
const SECOND_PHRASE = { startBeat: PHRASE_BEATS, endBeat: INTRO.endBeat };
/** The end of the riser leads out of each phrase. */
const SWELL_BEATS = 2;

const GAINS = {
  impact: 0.4,
  topsStart: 0.65,
  drums: 0.65,
  drumLoop: 0.5,
  accents: 0.6,
  riser: 0.2,
};

/** Four bars of music and light percussion, then four with sparse drums. It has no bass. */
export function composeIntro(composition: Composition): Hit[] {
  const { groove, kit } = composition;
  const secondPhrase = sliceHits(groove, SECOND_PHRASE);
  const tops = [
    ...composeOpeningTops(composition),
    ...selectRoles(secondPhrase, ['Hats', 'Percussion']),
  ];
  const swells = [FIRST_PHRASE, SECOND_PHRASE].flatMap(({ endBeat }) =>
    createRise(kit.riser, { startBeat: endBeat - SWELL_BEATS, endBeat }),
  );

  return [
    ...sliceHits(composeMusicBed(composition), INTRO),
    ...scaleHits(sliceHits([createHit(kit.impact, 0)], FIRST_PHRASE), GAINS.impact),
    ...rampHits(tops, INTRO, GAINS.topsStart),
    ...scaleHits(thinDrums(secondPhrase, composition), GAINS.drums),
    ...scaleHits(thinDrumLoop(selectRoles(groove, ['Drum loop'])), GAINS.drumLoop),
    ...scaleHits(selectRoles(secondPhrase, ['Voice', 'FX']), GAINS.accents),
    ...scaleHits(swells, GAINS.riser),
  ];
}

/** Either every hat and percussion hit of the first phrase, or every second one. */
function composeOpeningTops({ groove, getRandom }: Composition): Hit[] {
  const stride = pickItem([1, 2], getRandom);
  const tops = sliceHits(selectRoles(groove, ['Hats', 'Percussion']), FIRST_PHRASE);
  return tops.filter((_, index) => index % stride === 0);
}

/** Keeps the snares, and the kick that opens each bar or every second bar. */
function thinDrums(hits: Hit[], { getRandom }: Composition): Hit[] {
  const kickIntervalBeats = pickItem([1, 2], getRandom) * BEATS_PER_BAR;
  const kicks = selectRoles(hits, ['Kick']).filter((hit) =>
    startsOnMultiple(hit, kickIntervalBeats),
  );
  return [...kicks, ...selectRoles(hits, ['Snare'])];
}

/** A drum loop has no hits to leave out, so the first phrase skips the opening beat of each bar. */
function thinDrumLoop(hits: Hit[]): Hit[] {
  const openingBars = range(0, PHRASE_BEATS, BEATS_PER_BAR).flatMap((barBeat) =>
    sliceHits(hits, { startBeat: barBeat + 1, endBeat: barBeat + BEATS_PER_BAR }),
  );
  return [
    ...rampHits(openingBars, FIRST_PHRASE, GAINS.topsStart),
    ...sliceHits(hits, SECOND_PHRASE),
  ];
}
