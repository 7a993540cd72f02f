import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useIsWideWindow } from '@/src/hooks/useIsWideWindow';
import { createStylesHook } from '@/src/theme/createStylesHook';
import { RADIUS, SPACING } from '@/src/theme/tokens';

export const CARD_MARGIN_PT = 6;
const ROW_COVER_PT = 108;
const WIDE_COLUMN_COUNT = 3;

type Props = { label?: string; cover?: ReactNode; footer?: ReactNode; children: ReactNode };

export function useCardColumnCount(): number {
  return useIsWideWindow() ? WIDE_COLUMN_COUNT : 1;
}

/** The layout that a pack's card shares with its skeleton, so nothing moves when it loads. */
export function CardFrame({ label, cover, footer, children }: Props): ReactElement {
  const styles = useStyles();
  const columnCount = useCardColumnCount();
  const isTile = columnCount > 1;
  return (
    <View style={[styles.cell, { width: `${100 / columnCount}%` }]}>
      <View role="group" aria-label={label} style={styles.card}>
        <View style={isTile ? styles.tile : styles.row}>
          <View aria-hidden style={[styles.cover, isTile ? styles.tileCover : styles.rowCover]}>
            {cover}
          </View>
          <View style={[styles.content, !isTile && styles.rowContent]}>{children}</View>
        </View>
        {footer}
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  cell: { padding: CARD_MARGIN_PT },
  card: {
    flexGrow: 1,
    gap: SPACING.md,
    padding: SPACING.md,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
  },
  cover: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.group,
    backgroundColor: colors.control,
    overflow: 'hidden',
  },
  content: { justifyContent: 'space-between', gap: SPACING.sm },
  row: { flexDirection: 'row', gap: SPACING.md },
  rowCover: { width: ROW_COVER_PT, height: ROW_COVER_PT },
  rowContent: { flex: 1 },
  tile: { gap: SPACING.md },
  tileCover: { width: '100%', aspectRatio: 1 },
}));
