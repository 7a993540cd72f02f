import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Clock } from '@/src/components/primitives/Clock';
import { createStylesHook } from '@/src/theme/createStylesHook';
import { CONTENT_COLUMN, SPACING } from '@/src/theme/tokens';

type Props = { children: ReactNode };

/** The row of playback controls at the bottom of an editing screen. */
export function PlaybackFooter({ children }: Props): ReactElement {
  const styles = useStyles();

  return (
    <View style={styles.footer}>
      <View style={styles.row}>{children}</View>
    </View>
  );
}

/** A clock that fills the width between the buttons of a `PlaybackFooter`. */
export function FooterClock(props: ComponentProps<typeof Clock>): ReactElement {
  return <Clock {...props} style={useStyles().clock} />;
}

const useStyles = createStylesHook((colors) => ({
  footer: {
    // The border overlaps that of a tool strip above it.
    marginTop: -StyleSheet.hairlineWidth,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: colors.separator,
  },
  row: {
    ...CONTENT_COLUMN,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  // Smaller than on Pads, so that it fits between the buttons at the largest text size.
  clock: { flex: 1, fontSize: 24, textAlign: 'center' },
}));
