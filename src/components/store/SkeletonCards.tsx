import { range } from 'es-toolkit';
import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';

import { createStylesHook } from '@/src/theme/createStylesHook';
import { RADIUS, TOUCH_TARGET_PT } from '@/src/theme/tokens';

import { CardFrame } from './CardFrame';

const CARD_COUNT = 6;
const LINE_WIDTHS = ['60%', '40%', '75%'] as const;
const PULSE_MS = 900;
const PULSE_OPACITY = 0.6;

export function SkeletonCards(): ReactElement {
  const styles = useStyles();
  const opacity = useSharedValue(1);

  useEffect(() => {
    opacity.set(withRepeat(withTiming(PULSE_OPACITY, { duration: PULSE_MS }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      accessibilityRole="progressbar"
      accessibilityLabel="Loading packs"
      style={[styles.grid, { opacity }]}>
      {range(CARD_COUNT).map((cardIndex) => (
        <CardFrame key={cardIndex}>
          <View>
            {LINE_WIDTHS.map((width) => (
              <View key={width} style={[styles.line, { width }]} />
            ))}
          </View>
          <View style={styles.button} />
        </CardFrame>
      ))}
    </Animated.View>
  );
}

const useStyles = createStylesHook((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  line: {
    height: 12,
    marginVertical: 3,
    borderRadius: RADIUS.round,
    backgroundColor: colors.control,
  },
  button: { height: TOUCH_TARGET_PT, borderRadius: RADIUS.group, backgroundColor: colors.control },
}));
