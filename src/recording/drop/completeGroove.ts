import { range } from 'es-toolkit';

import { BEATS_PER_BAR } from '@/src/synth/musicalTime';

import type { Composition } from './composition';
import { createHit, releaseHit, scaleHits, shiftHits, type Hit, type Sound } from './hits';
import { pickItem } from './pickItem';
import type { Role } from './soundRoles';
import { DROP } from './trackForm';

/** Every pattern below lists the start beats of two bars. */
const PATTERN_BEATS = 2 * BEATS_PER_BAR;
const KICK_PATTERNS = [
  [0, 4, 5.5],
  [0, 3.5, 4],
  [0, 1.5, 4, 7.5],
];
const BASS_PATTERNS = [
  [0, 2, 4, 6, 7],
  [0, 3, 4, 6],
  [0, 1, 2, 4, 7],
];
const HALF_TIME_SNARE_PATTERN = [2, 6];
const BACKBEAT_SNARE_PATTERN = [1, 3, 5, 7];
const HAT_PATTERN = range(2 * PATTERN_BEATS).map((stepIndex) => stepIndex / 2);

const MIN_HALF_TIME_BPM = 120;
const GAINS = { snare: 0.85, hats: 0.4, bass: 0.85 };

/** Adds the kick, snare, hats and bass that the loop lacks. A drum loop counts as all three drums. */
export function completeGroove(composition: Composition): Hit[] {
  const { groove, kit, bpm, getRandom } = composition;
  const roles = new Set(groove.map(({ role }) => role));
  const isMissing = (role: Role): boolean =>
    !roles.has(role) && (role === 'Bass' || !roles.has('Drum loop'));

  const snarePattern = bpm >= MIN_HALF_TIME_BPM ? HALF_TIME_SNARE_PATTERN : BACKBEAT_SNARE_PATTERN;
  const addedHits = [
    ...createPattern(kit.kick, pickItem(KICK_PATTERNS, getRandom)),
    ...scaleHits(createPattern(kit.snare, snarePattern), GAINS.snare),
    ...scaleHits(createPattern(kit.hat, HAT_PATTERN), GAINS.hats),
    ...scaleHits(composeBassline(composition), GAINS.bass),
  ].filter(({ role }) => isMissing(role));

  return [
    ...groove,
    ...range(0, DROP.endBeat, PATTERN_BEATS).flatMap((beat) => shiftHits(addedHits, beat)),
  ];
}

function createPattern(sound: Sound, startBeats: number[]): Hit[] {
  return startBeats.map((startBeat) => createHit(sound, startBeat));
}

/** Each note is one of the kit's basses, and lasts until the next. */
function composeBassline({ kit: { basses }, getRandom }: Composition): Hit[] {
  if (basses.length === 0) {
    return [];
  }
  const startBeats = pickItem(BASS_PATTERNS, getRandom);
  return startBeats.map((startBeat, index) => {
    const hit = createHit(pickItem(basses, getRandom), startBeat);
    return releaseHit(hit, startBeats.at(index + 1) ?? PATTERN_BEATS);
  });
}
