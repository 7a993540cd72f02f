import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/src/theme/tokens';

import { AppText } from '../primitives/AppText';

type Props = {
  name: string;
  summary: string;
  /** Replaces `summary`. */
  problem?: string;
  /** Shown at the end of the row. */
  children?: ReactNode;
};

export function SoundHeading({ name, summary, problem, children }: Props): ReactElement {
  return (
    <View style={styles.row}>
      <View style={styles.text}>
        <AppText variant="headline" numberOfLines={1}>
          {name}
        </AppText>
        {problem ? (
          <AppText accessibilityRole="alert" variant="subtitle" color="dangerText">
            {problem}
          </AppText>
        ) : (
          <AppText variant="subtitle" color="secondaryText" numberOfLines={2}>
            {summary}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.xl,
    paddingBottom: SPACING.sm,
  },
  text: { flex: 1, gap: 2 },
});
