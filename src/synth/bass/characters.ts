import type { BassCharacter } from '@/src/storage/records/bassRecipe';

import { HARSH_WOBBLE_PATCHES } from './patches/harshWobbles';
import type { Patch } from './patches/patch';
import { PLAIN_PATCHES } from './patches/plainBasses';
import { SMOOTH_WOBBLE_PATCHES } from './patches/smoothWobbles';

export const PATCHES: Record<BassCharacter, Patch> = {
  ...SMOOTH_WOBBLE_PATCHES,
  ...HARSH_WOBBLE_PATCHES,
  ...PLAIN_PATCHES,
};

export function isWobbleCharacter(character: BassCharacter): boolean {
  return !(character in PLAIN_PATCHES);
}
