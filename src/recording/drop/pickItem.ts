import type { RandomSource } from '@/src/synth/blocks/random';

/** `items` must not be empty. */
export function pickItem<Item>(items: readonly Item[], getRandom: RandomSource): Item {
  return items[Math.floor(getRandom() * items.length)];
}
