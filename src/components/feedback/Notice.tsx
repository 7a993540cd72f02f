import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { AppText } from '@/src/components/primitives/AppText';
import { Touchable } from '@/src/components/primitives/Touchable';
import type { ToastAction } from '@/src/state/toastStore';
import { createStylesHook } from '@/src/theme/createStylesHook';
import { MAX_FONT_SCALE, RADIUS, SPACING, TOUCH_TARGET_PT } from '@/src/theme/tokens';

const TEXT_PROPS = {
  variant: 'subtitle',
  color: 'onFill',
  maxFontSizeMultiplier: MAX_FONT_SCALE.fixed,
} as const;

type Props = { message: string; actions: readonly ToastAction[]; isError?: boolean };

/** A floating message. Touches pass through everything but its buttons. */
export function Notice({ message, actions, isError = false }: Props): ReactElement {
  const styles = useStyles();

  useEffect(() => AccessibilityInfo.announceForAccessibility(message), [message]);

  return (
    <View role="status" style={[styles.notice, isError && styles.error]}>
      <View style={styles.message}>
        <AppText {...TEXT_PROPS}>{message}</AppText>
      </View>
      {actions.map(({ label, onPress }) => (
        <Touchable key={label} accessibilityLabel={label} style={styles.action} onPress={onPress}>
          <AppText {...TEXT_PROPS} style={styles.actionLabel}>
            {label}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  notice: {
    maxWidth: '100%',
    minHeight: TOUCH_TARGET_PT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.card,
    backgroundColor: colors.toast,
    boxShadow: '0 4px 16px rgba(0, 0, 0, 0.25)',
    pointerEvents: 'box-none',
  },
  error: { backgroundColor: colors.dangerFill },
  message: { flexShrink: 1, paddingVertical: SPACING.sm, pointerEvents: 'none' },
  action: { alignItems: 'center', justifyContent: 'center' },
  actionLabel: { fontWeight: '700' },
}));
