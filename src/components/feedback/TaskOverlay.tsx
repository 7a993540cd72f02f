import { useEffect, useState, type ReactElement } from 'react';
import { BackHandler, Platform, StyleSheet, View } from 'react-native';

import { AppText } from '@/src/components/primitives/AppText';
import { Button } from '@/src/components/primitives/Button';
import { ProgressBar } from '@/src/components/primitives/ProgressBar';
import type { RunningTask } from '@/src/state/taskStore';
import { createStylesHook } from '@/src/theme/createStylesHook';
import { RADIUS, SPACING } from '@/src/theme/tokens';

/** A task that ends sooner only blocks touches, so that the card does not flash. */
const CARD_DELAY_MS = 200;

type Props = { task: RunningTask };

export function TaskOverlay({ task: { title, percent, controller } }: Props): ReactElement {
  const styles = useStyles();
  const [isCardVisible, setIsCardVisible] = useState(false);

  useEffect(() => {
    const timeout = setTimeout(() => setIsCardVisible(true), CARD_DELAY_MS);
    return () => clearTimeout(timeout);
  }, []);

  useEffect(() => {
    if (Platform.OS !== 'android') {
      return undefined;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      controller.abort();
      return true;
    });
    return () => subscription.remove();
  }, [controller]);

  return (
    <View
      accessibilityViewIsModal
      collapsable={false}
      style={[StyleSheet.absoluteFill, styles.overlay, isCardVisible && styles.scrim]}>
      {isCardVisible && (
        <View testID="task" style={styles.card}>
          <View style={styles.heading}>
            <AppText variant="headline" style={styles.title}>
              {title}
            </AppText>
            <AppText color="secondaryText" style={styles.percent}>
              {percent}%
            </AppText>
          </View>
          <ProgressBar label={title} percent={percent} />
          <Button label="Cancel" onPress={() => controller.abort()} />
        </View>
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  overlay: { alignItems: 'center', justifyContent: 'center', padding: SPACING.xxl },
  scrim: { backgroundColor: colors.scrim },
  card: {
    width: '100%',
    maxWidth: 340,
    gap: SPACING.lg,
    padding: SPACING.xl,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
  },
  heading: { flexDirection: 'row', gap: SPACING.sm },
  title: { flex: 1 },
  percent: { fontVariant: ['tabular-nums'] },
}));
