import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/src/components/primitives/AppText';
import { IconButton } from '@/src/components/primitives/IconButton';
import { createStylesHook } from '@/src/theme/createStylesHook';
import { RADIUS, SPACING } from '@/src/theme/tokens';

/** Cancel appears where Free was, so the second touch of a double tap can land on it. */
const DOUBLE_TAP_MS = 400;

type Props = { percent: number; onCancel(): void };

export function DownloadProgress({ percent, onCancel }: Props): ReactElement {
  const styles = useStyles();
  const [isCancelEnabled, setIsCancelEnabled] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setIsCancelEnabled(true), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <View style={styles.pill}>
      <View style={[styles.fill, { width: `${percent}%` }]} />
      <AppText variant="pill" style={styles.label}>
        Downloading {percent}%
      </AppText>
      <IconButton
        label="Cancel download"
        icon="close"
        variant="plain"
        disabled={!isCancelEnabled}
        onPress={onCancel}
      />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS.group,
    backgroundColor: colors.control,
    overflow: 'hidden',
  },
  fill: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 0,
    backgroundColor: colors.accent,
    opacity: 0.3,
  },
  label: { flex: 1, paddingLeft: SPACING.md, fontVariant: ['tabular-nums'] },
}));
