import type { Pack } from '@/src/storage/records/pack';

import { createPack, type PackRecipe } from './packRecipe';
import { renderSounds, type RenderedSound } from './renderSounds';
import type { SoundRecipe } from './soundRecipe';
import { BIT_ROT_PACK } from './storePacks/bitRotPack';
import { BIT_ROT_SOUNDS } from './storePacks/bitRotSounds';
import { COLD_CROWN_PACK } from './storePacks/coldCrownPack';
import { COLD_CROWN_SOUNDS } from './storePacks/coldCrownSounds';
import { CORTEX_PACK } from './storePacks/cortexPack';
import { CORTEX_SOUNDS } from './storePacks/cortexSounds';
import { NIGHT_BUS_PACK } from './storePacks/nightBusPack';
import { NIGHT_BUS_SOUNDS } from './storePacks/nightBusSounds';
import { SCRAPYARD_PACK } from './storePacks/scrapyardPack';
import { SCRAPYARD_SOUNDS } from './storePacks/scrapyardSounds';
import { TRENCH_PACK } from './storePacks/trenchPack';
import { TRENCH_SOUNDS } from './storePacks/trenchSounds';

const RECIPES_BY_STORE_ID = new Map<string, { pack: PackRecipe; sounds: SoundRecipe[] }>([
  ['scrapyard', { pack: SCRAPYARD_PACK, sounds: SCRAPYARD_SOUNDS }],
  ['trench', { pack: TRENCH_PACK, sounds: TRENCH_SOUNDS }],
  ['cortex', { pack: CORTEX_PACK, sounds: CORTEX_SOUNDS }],
  ['night-bus', { pack: NIGHT_BUS_PACK, sounds: NIGHT_BUS_SOUNDS }],
  ['cold-crown', { pack: COLD_CROWN_PACK, sounds: COLD_CROWN_SOUNDS }],
  ['bit-rot', { pack: BIT_ROT_PACK, sounds: BIT_ROT_SOUNDS }],
]);

/** Renders a store pack in memory. The store builder replaces the ids, paths and origin. */
export function renderStorePack(storeId: string): { pack: Pack; sounds: RenderedSound[] } {
  const recipes = RECIPES_BY_STORE_ID.get(storeId);
  if (!recipes) {
    throw new Error(`No recipes exist for storeId "${storeId}"`);
  }
  const sounds = renderSounds(recipes.sounds);
  const samples = sounds.map(({ sample }) => sample);
  return { pack: createPack(recipes.pack, samples), sounds };
}
