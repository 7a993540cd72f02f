import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { useApp } from '@/src/hooks/useApp';
import { MOTION } from '@/src/theme/tokens';

import { FILL_RADIUS_PT } from './padGeometry';

/** With reduced motion the fade would be skipped, and a hit would show nothing. */
const FADE = { ...MOTION.standard, reduceMotion: ReduceMotion.Never };

type Props = { padIndex: number; color: string };

/** Fills the pad with colour when it sounds, without rendering. */
export function PadLight({ padIndex, color }: Props): ReactElement {
  const { transport } = useApp();
  const opacity = useSharedValue(0);
  const brightness = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(
    () =>
      transport.subscribeToPadLights((event) => {
        if (event.padIndex !== padIndex) {
          return;
        }
        opacity.set(1);
        if (event.kind !== 'holdStart') {
          opacity.set(withTiming(0, FADE));
        }
      }),
    [transport, padIndex, opacity],
  );

  return (
    <Animated.View
      testID={`pad-light-${padIndex + 1}`}
      style={[
        StyleSheet.absoluteFill,
        { backgroundColor: color, borderRadius: FILL_RADIUS_PT },
        brightness,
      ]}
    />
  );
}
