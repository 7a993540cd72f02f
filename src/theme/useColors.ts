import { createContext, use } from 'react';

import { LIGHT_COLORS, type ColorTokens } from '@/constants/colorTokens';

export const ColorsContext = createContext<ColorTokens>(LIGHT_COLORS);

export function useColors(): ColorTokens {
  return use(ColorsContext);
}
