import { range } from 'es-toolkit';

import type { Composition } from './composition';
import { createHit, scaleHits, selectRoles, shiftHits, sliceHits, type Hit } from './hits';
import { BUILD, PHRASE_BEATS } from './trackForm';

const PAD_LOOP_GAIN = 0.6;

/**
 * Returns the music of the intro and the build, which have no bass to carry them. A phrase without
 * a music loop borrows one from another phrase, and a phrase without music borrows what there is.
 */
export function composeMusicBed(composition: Composition): Hit[] {
  const music = selectRoles(composition.groove, ['Music']);
  if (music.length === 0) {
    return holdPadLoop(composition);
  }

  const phrases = range(0, BUILD.endBeat, PHRASE_BEATS).map((startBeat) =>
    shiftHits(sliceHits(music, { startBeat, endBeat: startBeat + PHRASE_BEATS }), -startBeat),
  );
  const fallbackLoops = phrases.find((hits) => hits.some(isMusicLoop))?.filter(isMusicLoop) ?? [];
  const sparePhrase = phrases.find((hits) => hits.length > 0) ?? [];

  return phrases.flatMap((phrase, index) => {
    const hits = phrase.length > 0 ? phrase : sparePhrase;
    return shiftHits(
      hits.some(isMusicLoop) ? hits : [...hits, ...fallbackLoops],
      index * PHRASE_BEATS,
    );
  });
}

function holdPadLoop({ kit: { musicLoop } }: Composition): Hit[] {
  if (!musicLoop) {
    return [];
  }
  const hit = { ...createHit(musicLoop, 0), isHeld: true, lengthBeats: BUILD.endBeat };
  return scaleHits([hit], PAD_LOOP_GAIN);
}

function isMusicLoop({ sample }: Hit): boolean {
  return sample.family === 'loops';
}
