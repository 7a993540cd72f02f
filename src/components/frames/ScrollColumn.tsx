import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, type ScrollViewProps } from 'react-native';

import { CONTENT_COLUMN, SPACING } from '@/src/theme/tokens';

/** A scrolling, centred column with gutters, for forms and cell groups. */
export function ScrollColumn({
  contentContainerStyle,
  ...scrollProps
}: ScrollViewProps): ReactElement {
  return (
    <ScrollView
      contentContainerStyle={[styles.column, contentContainerStyle]}
      keyboardShouldPersistTaps="handled"
      {...scrollProps}
    />
  );
}

const styles = StyleSheet.create({
  column: {
    ...CONTENT_COLUMN,
    gap: SPACING.xl,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.xl,
  },
});
