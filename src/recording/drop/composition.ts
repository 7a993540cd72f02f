import type { RandomSource } from '@/src/synth/blocks/random';

import type { Kit } from './chooseKit';
import type { Hit } from './hits';

/** What each section is composed from. */
export type Composition = {
  /** The loop, repeated from the first beat of the track to the last. */
  groove: readonly Hit[];
  kit: Kit;
  bpm: number;
  getRandom: RandomSource;
};
