import type { BassRecipe } from '@/src/storage/records/bassRecipe';

import type { Envelope } from '../../blocks/envelope';
import type { SaturatorOptions } from '../../blocks/saturator';
import type { SweptFilterOptions } from '../../blocks/sweptFilter';

/** The values of a parameter where the movement curve is 0 and where it is 1. */
export type Sweep = readonly [closed: number, open: number];

export type Tone = Pick<BassRecipe, 'vowel' | 'growl' | 'drive' | 'sub'>;

export type Carrier = {
  wave: 'sine' | 'saw' | 'square';
  /** Frequency as a multiple of the note's. */
  ratio: number;
  gain: number;
  /** Hard sync: the number of wave cycles within each cycle at `ratio`. */
  sync?: Sweep;
};

/** A sine that modulates the phase of every carrier. */
export type Modulator = { ratio: number; depthCycles: Sweep };

export type Stage =
  | ({ type: 'drive' } & SaturatorOptions)
  | { type: SweptFilterOptions['type']; cutoffHz: Sweep; q: number }
  | { type: 'notch'; centreHz: Sweep; q: number }
  /** Glides from the vowel `from`, through the recipe's vowel at the peak, to the vowel `to`. */
  | { type: 'vowel'; from: number; to: number; gain: number }
  /** `ratio` is the comb's frequency as a multiple of the note's, so that it rings in key. */
  | { type: 'comb'; ratio: Sweep; feedback: number }
  | { type: 'sampleAndHold'; rateHz: number }
  /** `trebleDb` is the target level of the high band against the middle band. */
  | { type: 'compressor'; trebleDb: number };

export type Patch = {
  defaultTone: Tone;
  /** From 0 to 1 over the progress of a pulse, with a single peak. It drives every `Sweep`. */
  movement: Envelope;
  /** From 0 to 1 over the progress of a pulse. Defaults to `movement`. */
  level?: Envelope;
  /** Extra cycles at the start of a note, heard as a fast fall in pitch. */
  pitchDropCycles?: number;
  carriers: readonly Carrier[];
  modulators: readonly Modulator[];
  noiseGain: number;
  /** The mid layer's effects, in order. */
  stages: readonly Stage[];
  /** Gain of the side signal against the mid layer. */
  width: number;
};
