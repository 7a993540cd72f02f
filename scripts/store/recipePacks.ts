import { createPack, type PackRecipe } from '@/scripts/sounds/packRecipe';
import { renderSounds, type RenderedSound } from '@/scripts/sounds/renderSounds';
import type { SoundRecipe } from '@/scripts/sounds/soundRecipe';
import { BIT_ROT_PACK } from '@/scripts/sounds/storePacks/bitRotPack';
import { BIT_ROT_SOUNDS } from '@/scripts/sounds/storePacks/bitRotSounds';
import { COLD_CROWN_PACK } from '@/scripts/sounds/storePacks/coldCrownPack';
import { COLD_CROWN_SOUNDS } from '@/scripts/sounds/storePacks/coldCrownSounds';
import { CORTEX_PACK } from '@/scripts/sounds/storePacks/cortexPack';
import { CORTEX_SOUNDS } from '@/scripts/sounds/storePacks/cortexSounds';
import { NIGHT_BUS_PACK } from '@/scripts/sounds/storePacks/nightBusPack';
import { NIGHT_BUS_SOUNDS } from '@/scripts/sounds/storePacks/nightBusSounds';
import { SCRAPYARD_PACK } from '@/scripts/sounds/storePacks/scrapyardPack';
import { SCRAPYARD_SOUNDS } from '@/scripts/sounds/storePacks/scrapyardSounds';
import { TRENCH_PACK } from '@/scripts/sounds/storePacks/trenchPack';
import { TRENCH_SOUNDS } from '@/scripts/sounds/storePacks/trenchSounds';
import type { Pack } from '@/src/storage/records/pack';

import { drawBitRotCover } from './covers/bitRotCover';
import { drawColdCrownCover } from './covers/coldCrownCover';
import { drawCortexCover } from './covers/cortexCover';
import { drawNightBusCover } from './covers/nightBusCover';
import { drawScrapyardCover } from './covers/scrapyardCover';
import { drawTrenchCover } from './covers/trenchCover';

export type RecipePack = {
  /** Its name is the pack's title and, in kebab case, its store id. */
  packRecipe: PackRecipe;
  soundRecipes: SoundRecipe[];
  /** Increase it when the pack's audio, layout or cover changes. */
  version: number;
  /** Returns an SVG document. */
  drawCover(title: string): string;
};

type RenderedPack = { pack: Pack; sounds: RenderedSound[] };

/** Wubsmith's own packs, in catalogue order. */
export const RECIPE_PACKS: readonly RecipePack[] = [
  {
    packRecipe: SCRAPYARD_PACK,
    soundRecipes: SCRAPYARD_SOUNDS,
    version: 1,
    drawCover: drawScrapyardCover,
  },
  {
    packRecipe: TRENCH_PACK,
    soundRecipes: TRENCH_SOUNDS,
    version: 1,
    drawCover: drawTrenchCover,
  },
  {
    packRecipe: CORTEX_PACK,
    soundRecipes: CORTEX_SOUNDS,
    version: 1,
    drawCover: drawCortexCover,
  },
  {
    packRecipe: NIGHT_BUS_PACK,
    soundRecipes: NIGHT_BUS_SOUNDS,
    version: 1,
    drawCover: drawNightBusCover,
  },
  {
    packRecipe: COLD_CROWN_PACK,
    soundRecipes: COLD_CROWN_SOUNDS,
    version: 1,
    drawCover: drawColdCrownCover,
  },
  {
    packRecipe: BIT_ROT_PACK,
    soundRecipes: BIT_ROT_SOUNDS,
    version: 1,
    drawCover: drawBitRotCover,
  },
];

export function renderRecipePack({ packRecipe, soundRecipes }: RecipePack): RenderedPack {
  const sounds = renderSounds(soundRecipes);
  const samples = sounds.map(({ sample }) => sample);
  return { pack: createPack(packRecipe, samples), sounds };
}
