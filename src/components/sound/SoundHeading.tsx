import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/src/components/primitives/AppText';
import { ProgressBar } from '@/src/components/primitives/ProgressBar';
import { SPACING } from '@/src/theme/tokens';

type Props = {
  name: string;
  summary: string;
  /** Replaces `summary`. */
  problem?: string;
  /** Shown beside the name while the sound renders. */
  progress?: { isPending: boolean; percent: number };
  /** Shown at the end of the row. */
  children?: ReactNode;
};

export function SoundHeading({ name, summary, problem, progress, children }: Props): ReactElement {
  return (
    <View style={styles.row}>
      <View style={styles.text}>
        <View style={styles.nameRow}>
          <AppText variant="headline" numberOfLines={1} style={styles.name}>
            {name}
          </AppText>
          {progress?.isPending && (
            <View style={styles.progress}>
              <ProgressBar label="Making the sound" percent={progress.percent} />
            </View>
          )}
        </View>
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
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.sm,
  },
  text: { flex: 1, gap: 2 },
  nameRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  name: { flex: 1 },
  progress: { width: 44 },
});
