import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { SPACING } from '@/src/theme/tokens';
import { useColors } from '@/src/theme/useColors';

type Props = { label: string };

export function LoadingState({ label }: Props): ReactElement {
  const colors = useColors();
  return (
    <ActivityIndicator
      accessibilityLabel={label}
      color={colors.secondaryText}
      style={styles.fill}
    />
  );
}

const styles = StyleSheet.create({ fill: { flexGrow: 1, padding: SPACING.xxl } });
