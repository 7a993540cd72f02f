import type { SampleFamily } from '@/src/storage/records/sample';

import { PAD_COLORS } from './padColors';

export const FAMILY_STYLES: Record<SampleFamily, { label: string; color: string }> = {
  kicks: { label: 'Kicks', color: PAD_COLORS.red },
  snares: { label: 'Snares', color: PAD_COLORS.orange },
  hats: { label: 'Hats', color: PAD_COLORS.yellow },
  percussion: { label: 'Percussion', color: PAD_COLORS.lime },
  wobbles: { label: 'Wobbles', color: PAD_COLORS.purple },
  basses: { label: 'Basses', color: PAD_COLORS.blue },
  voices: { label: 'Voices', color: PAD_COLORS.pink },
  loops: { label: 'Loops', color: PAD_COLORS.teal },
  fx: { label: 'FX', color: PAD_COLORS.cyan },
  keys: { label: 'Keys', color: PAD_COLORS.green },
};
