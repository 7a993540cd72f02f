import { memoize } from 'es-toolkit';
import { StyleSheet } from 'react-native';

import type { ColorTokens } from '@/constants/colorTokens';

import { useColors } from './useColors';

/** Returns a hook that builds the style sheet once for each colour scheme. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: ColorTokens) => Styles,
): () => Styles {
  const getStyles = memoize((colors: ColorTokens) => StyleSheet.create(buildStyles(colors)));
  return function useStyles() {
    return getStyles(useColors());
  };
}
