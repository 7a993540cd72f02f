import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { createStylesHook } from '@/src/theme/createStylesHook';
import { SPACING } from '@/src/theme/tokens';

/** The inset hairline between two rows. */
export function Separator(): ReactElement {
  return <View style={useStyles().separator} />;
}

const useStyles = createStylesHook((colors) => ({
  separator: {
    height: StyleSheet.hairlineWidth,
    marginLeft: SPACING.lg,
    backgroundColor: colors.separator,
  },
}));
