import { chunk, sumBy } from 'es-toolkit';

import { GRIDS } from '@/constants/grids';
import {
  hasSoundingBeat,
  MAX_BASS_BEATS,
  type BassBeat,
  type BassCharacter,
  type Syllable,
  type WobbleRate,
} from '@/src/storage/records/bassRecipe';
import { normalizeSearchText } from '@/src/utils/text';

import { GRID_STEPS_PER_BEAT } from '../musicalTime';
import { VOWELS } from './vowels';

/** The lengths that loop in time with whole bars. */
export const PATTERN_BEAT_COUNTS = [1, 2, 4, 8, MAX_BASS_BEATS];

/** A rest, or a word that may contain hyphens. Phone keyboards turn hyphens into dashes. */
const TOKEN_PATTERN = /[._]|[a-z]+(?:[-\u2010-\u2014]+[a-z]+)*/g;

/** Consonants round a run of vowels, leaving one consonant for the next syllable; or no vowel. */
const SYLLABLE_PATTERN = /[b-df-hj-np-tv-z]*[aeiou]+(?:[b-df-hj-np-tv-z](?![aeiou]))*|[a-z]+/g;

/** The first match wins. */
const CHARACTER_RULES: [RegExp, BassCharacter][] = [
  [/^bo+m/, '808'],
  [/^do+n[gk]/, 'donk'],
  [/^su+b/, 'sub'],
  [/o[iy]/, 'yoi'],
  [/^[yjm]|[ao]w/, 'talking'],
  [/^(s|ch)/, 'screech'],
  [/^(.?r|g)/, 'growl'],
  [/^[vf]/, 'reese'],
  [/^n/, 'neuro'],
  [/^[pzx]/, 'laser'],
  [/^[ktcq]/, 'metallic'],
  [/^[db]/, 'riddim'],
  [/^l/, 'chord'],
  [/^[haeiou]/, 'hollow'],
];

const VOWEL_RULES: [RegExp, number][] = [
  [/o[iy]/, VOWELS.oh],
  [/oo|u|ew/, VOWELS.oo],
  [/ee|ea/, VOWELS.ee],
  [/a|ow/, VOWELS.ah],
  [/o/, VOWELS.oh],
  [/e/, VOWELS.eh],
  [/[iy]/, VOWELS.ee],
];

type Bassline = {
  /** Padded with rests to one of `PATTERN_BEAT_COUNTS`. */
  beats: BassBeat[];
  /** Whether the text ran past `MAX_BASS_BEATS`. */
  isTruncated: boolean;
};

/** Reads each word as one beat. Returns null if no syllable falls within `MAX_BASS_BEATS`. */
export function parseBassline(text: string): Bassline | null {
  const tokens = normalizeSearchText(text).match(TOKEN_PATTERN) ?? [];
  const typedBeats = tokens.flatMap(parseToken);
  const beatCount =
    PATTERN_BEAT_COUNTS.find((count) => count >= typedBeats.length) ?? MAX_BASS_BEATS;
  const beats = Array.from(
    { length: beatCount },
    (_, index): BassBeat => typedBeats[index] ?? { rate: 'rest' },
  );
  if (!hasSoundingBeat(beats)) {
    return null;
  }
  return { beats, isTruncated: typedBeats.length > beatCount };
}

function parseToken(token: string): BassBeat[] {
  const spellings = token.match(SYLLABLE_PATTERN);
  if (!spellings) {
    return [{ rate: 'rest' }];
  }
  const soundingBeats = chunk(spellings.map(parseSyllable), GRID_STEPS_PER_BEAT['1/32']).map(
    (syllables) => ({ rate: findRate(syllables.length), syllables }),
  );
  const holdCount = countHeldBeats(spellings[spellings.length - 1]);
  return [...soundingBeats, ...Array<BassBeat>(holdCount).fill({ rate: 'hold' })];
}

function parseSyllable(spelling: string): Syllable {
  return {
    character: CHARACTER_RULES.find(([pattern]) => pattern.test(spelling))?.[1] ?? 'classic',
    vowel: VOWEL_RULES.find(([pattern]) => pattern.test(spelling))?.[1] ?? VOWELS.oh,
  };
}

function findRate(syllableCount: number): WobbleRate {
  return GRIDS.find((grid) => GRID_STEPS_PER_BEAT[grid] >= syllableCount) ?? '1/32';
}

/** Each repeat of a letter adds a beat, except in the ordinary pairs "oo", "ee", "ll" and so on. */
function countHeldBeats(spelling: string): number {
  const runs = spelling.match(/(.)\1+/g) ?? [];
  return sumBy(runs, (run) => run.length - (/[aiu]/.test(run) ? 1 : 2));
}
