import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStylesHook } from '@/src/theme/createStylesHook';

type Props = { label: string; percent: number };

export function ProgressBar({ label, percent }: Props): ReactElement {
  const styles = useStyles();

  return (
    <View
      accessible
      accessibilityRole="progressbar"
      accessibilityLabel={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      style={styles.track}>
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  track: { height: 4, borderRadius: 2, backgroundColor: colors.track, overflow: 'hidden' },
  fill: { height: '100%', backgroundColor: colors.accent },
}));
