import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ToastArea } from '@/src/components/feedback/ToastArea';
import { AppText } from '@/src/components/primitives/AppText';
import { MAX_FONT_SCALE, SPACING, TOUCH_TARGET_PT } from '@/src/theme/tokens';

type Props = { title: string; leadingButton?: ReactNode; trailingButton?: ReactNode };

/** A centred title between two round buttons. */
export function TitleBar({ title, leadingButton, trailingButton }: Props): ReactElement {
  return (
    <View style={styles.bar}>
      <View style={styles.side}>{leadingButton}</View>
      <ToastArea isCentered>
        <AppText
          adjustsFontSizeToFit
          accessibilityRole="header"
          variant="headline"
          maxFontSizeMultiplier={MAX_FONT_SCALE.fixed}
          numberOfLines={2}
          style={styles.title}>
          {title}
        </AppText>
      </ToastArea>
      <View style={styles.side}>{trailingButton}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  side: { minWidth: TOUCH_TARGET_PT, minHeight: TOUCH_TARGET_PT },
  title: { textAlign: 'center' },
});
