import { useWindowDimensions } from 'react-native';

import { WIDE_WINDOW_PT } from '@/src/theme/tokens';

export function useIsWideWindow(): boolean {
  return useWindowDimensions().width >= WIDE_WINDOW_PT;
}
