import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/src/components/primitives/AppText';
import { useApp } from '@/src/hooks/useApp';
import { createStylesHook } from '@/src/theme/createStylesHook';
import { RADIUS } from '@/src/theme/tokens';

/** Shows the beat of the count-in over the grid. The pads under it stay playable. */
export function CountInOverlay(): ReactElement | null {
  const styles = useStyles();
  const beat = useStore(useApp().transport, (state) => state.countInBeat);

  if (beat === null) {
    return null;
  }
  return (
    <View style={[StyleSheet.absoluteFill, styles.overlay]}>
      <View testID="count-in" style={styles.disc}>
        <AppText variant="clock" color="onFill" style={styles.beat}>
          {beat}
        </AppText>
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  overlay: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  disc: {
    width: 128,
    height: 128,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
    backgroundColor: colors.dangerFill,
    boxShadow: '0 4px 24px rgba(0, 0, 0, 0.35)',
  },
  beat: { fontSize: 72, fontWeight: '600' },
}));
