import { drawBitRotCover } from './covers/bitRotCover';
import { drawColdCrownCover } from './covers/coldCrownCover';
import { drawCortexCover } from './covers/cortexCover';
import { drawNightBusCover } from './covers/nightBusCover';
import { drawScrapyardCover } from './covers/scrapyardCover';
import { drawTrenchCover } from './covers/trenchCover';

export type RecipePack = {
  storeId: string;
  title: string;
  /** Increase it when the pack's audio, layout or cover changes. */
  version: number;
  /** Returns an SVG document. */
  drawCover(title: string): string;
};

/** Wubsmith's own packs, in catalogue order. Their audio comes from `scripts/sounds`. */
export const RECIPE_PACKS: readonly RecipePack[] = [
  { storeId: 'scrapyard', title: 'Scrapyard', version: 1, drawCover: drawScrapyardCover },
  { storeId: 'trench', title: 'Trench', version: 1, drawCover: drawTrenchCover },
  { storeId: 'cortex', title: 'Cortex', version: 1, drawCover: drawCortexCover },
  { storeId: 'night-bus', title: 'Night Bus', version: 1, drawCover: drawNightBusCover },
  { storeId: 'cold-crown', title: 'Cold Crown', version: 1, drawCover: drawColdCrownCover },
  { storeId: 'bit-rot', title: 'Bit Rot', version: 1, drawCover: drawBitRotCover },
];
