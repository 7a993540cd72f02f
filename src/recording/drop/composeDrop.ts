import { without } from 'es-toolkit';

import type { Composition } from './composition';
import { addBreak, addEnding, addSnareFill, addStutter, addTripletFill } from './fills';
import {
  createHit,
  scaleHits,
  silenceHitsFrom,
  sliceHits,
  startsOnMultiple,
  type Hit,
} from './hits';
import { pickItem } from './pickItem';
import { DROP, PHRASE_BEATS } from './trackForm';

const FILL_BEATS = 2;
const HALF_DROP_BEATS = 2 * PHRASE_BEATS;
const SHORT_FILLS = [addSnareFill, addStutter, addTripletFill];
const GAINS = { firstImpact: 0.75, secondImpact: 0.5, crash: 0.35 };

/** Four phrases of the whole groove. Each opens with a crash and ends in a different way. */
export function composeDrop(composition: Composition): Hit[] {
  const { kit, bpm, getRandom } = composition;
  // An impact of the loop would double the one that opens each half.
  const groove = composition.groove.filter(
    (hit) => hit.role !== 'Impact' || !startsOnMultiple(hit, HALF_DROP_BEATS),
  );
  const firstFill = pickItem(SHORT_FILLS, getRandom);
  const thirdFill = pickItem(without(SHORT_FILLS, firstFill), getRandom);

  const phrases = [firstFill, addBreak, thirdFill, addEnding].flatMap((addFill, phraseIndex) => {
    const startBeat = DROP.startBeat + phraseIndex * PHRASE_BEATS;
    const endBeat = startBeat + PHRASE_BEATS;
    const phrase = sliceHits(groove, { startBeat, endBeat });
    return [
      ...scaleHits([createHit({ ...kit.crash, role: 'Impact' }, startBeat)], GAINS.crash),
      ...addFill(phrase, { startBeat: endBeat - FILL_BEATS, endBeat }, composition),
    ];
  });
  const impacts = [
    ...scaleHits([createHit(kit.impact, DROP.startBeat)], GAINS.firstImpact),
    ...scaleHits([createHit(kit.impact, DROP.startBeat + HALF_DROP_BEATS)], GAINS.secondImpact),
  ];
  return silenceHitsFrom([...impacts, ...phrases], DROP.endBeat, bpm);
}
