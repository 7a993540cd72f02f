import { getEnvelopeValue, type Envelope } from '../blocks/envelope';

/** Positions on the scale of a recipe's `vowel`. */
export const VOWELS = { oo: 0, oh: 0.25, ah: 0.5, eh: 0.75, ee: 1 } as const;

/** One row for each formant, with its frequency for each of `VOWELS`. */
const FORMANT_TABLE_HZ = [
  [310, 480, 760, 560, 290],
  [680, 860, 1220, 1800, 2280],
  [2300, 2480, 2620, 2600, 3050],
];

const FORMANT_ENVELOPES: Envelope[] = FORMANT_TABLE_HZ.map((row) =>
  Object.values(VOWELS).map((position, index) => [position, row[index]]),
);

export function getFormantHz(vowel: number, formantIndex: number): number {
  return getEnvelopeValue(FORMANT_ENVELOPES[formantIndex], vowel);
}
