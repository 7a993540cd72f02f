import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { AppText } from '@/src/components/primitives/AppText';
import { Touchable } from '@/src/components/primitives/Touchable';
import type { ToastAction } from '@/src/state/toastStore';
import { createStylesHook } from '@/src/theme/createStylesHook';
import { RADIUS, SPACING, TOUCH_TARGET_PT } from '@/src/theme/tokens';

type Props = { variant: 'toast' | 'errorBanner'; message: string; actions: readonly ToastAction[] };

/** A message that a screen reader announces. Touches pass through everything but its buttons. */
export function Notice({ variant, message, actions }: Props): ReactElement {
  const styles = useStyles();

  useEffect(() => AccessibilityInfo.announceForAccessibility(message), [message]);

  return (
    <View role="status" style={[styles.notice, styles[variant]]}>
      <View style={styles.message}>
        <AppText variant="pill" color="onFill" style={styles.messageText}>
          {message}
        </AppText>
      </View>
      {actions.map(({ label, onPress }) => (
        <Touchable key={label} accessibilityLabel={label} style={styles.action} onPress={onPress}>
          <AppText variant="pill" color="onFill" style={styles.actionLabel}>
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
    justifyContent: 'center',
    gap: SPACING.md,
    pointerEvents: 'box-none',
  },
  toast: {
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.tool,
    backgroundColor: colors.toast,
  },
  errorBanner: { paddingHorizontal: SPACING.lg, backgroundColor: colors.dangerFill },
  message: { flexShrink: 1, paddingVertical: SPACING.xs, pointerEvents: 'none' },
  messageText: { fontWeight: '400' },
  action: { alignItems: 'center', justifyContent: 'center' },
  actionLabel: { fontWeight: '700' },
}));
