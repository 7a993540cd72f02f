import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import { useAnimationFrames } from '@/src/hooks/useAnimationFrames';
import { useLayoutSize } from '@/src/hooks/useLayoutSize';
import { createStylesHook } from '@/src/theme/createStylesHook';

const DOT_PT = 6;

type Props = {
  /** Polled on every frame. The line is hidden outside the range from 0 to 1. */
  getFraction(): number;
};

/** A line that moves across its parent without rendering. Mount it only during playback. */
export function Playhead({ getFraction }: Props): ReactElement {
  const styles = useStyles();
  const { width, onLayout } = useLayoutSize();
  const fraction = useSharedValue(-1);
  useAnimationFrames(() => fraction.set(getFraction()));
  const position = useAnimatedStyle(() => ({
    opacity: fraction.get() >= 0 && fraction.get() <= 1 ? 1 : 0,
    transform: [{ translateX: Math.max(0, Math.min(1, fraction.get())) * width }],
  }));

  return (
    <View style={[StyleSheet.absoluteFill, styles.overlay]} onLayout={onLayout}>
      <Animated.View testID="playhead" style={[styles.line, position]}>
        <View style={styles.dot} />
        <View style={styles.dot} />
      </Animated.View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  overlay: { pointerEvents: 'none' },
  line: {
    width: 2,
    height: '100%',
    marginLeft: -1,
    alignItems: 'center',
    justifyContent: 'space-between',
    backgroundColor: colors.accent,
  },
  dot: { width: DOT_PT, height: DOT_PT, borderRadius: DOT_PT / 2, backgroundColor: colors.accent },
}));
