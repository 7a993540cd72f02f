import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import { useAnimationFrames } from '@/src/hooks/useAnimationFrames';
import { useLayoutSize } from '@/src/hooks/useLayoutSize';
import { convertMsToSteps } from '@/src/recording/steps/stepGrid';
import { createStylesHook } from '@/src/theme/createStylesHook';
import { RADIUS } from '@/src/theme/tokens';

import { STEP_SIZE_PT } from './rowLayout';
import type { VisibleBar } from './stepCells';

type Props = { bar: VisibleBar; columnCount: number; getPositionMs(): number };

/** Outlines the step that is sounding, without rendering. It hides while another bar plays. */
export function StepCursor({ bar, columnCount, getPositionMs }: Props): ReactElement {
  const styles = useStyles();
  const { width, onLayout } = useLayoutSize();
  const stepWidth = width / columnCount;
  const indexInBar = useSharedValue<number | null>(null);

  useAnimationFrames(() => {
    const stepIndex = Math.floor(convertMsToSteps(getPositionMs(), bar.grid, bar.bpm));
    const isInBar = stepIndex >= bar.startIndex && stepIndex < bar.endIndex;
    indexInBar.set(isInBar ? stepIndex - bar.startIndex : null);
  });
  const position = useAnimatedStyle(() => {
    const index = indexInBar.get() ?? 0;
    return {
      opacity: indexInBar.get() === null ? 0 : 1,
      transform: [
        { translateX: (index % columnCount) * stepWidth },
        { translateY: Math.floor(index / columnCount) * STEP_SIZE_PT },
      ],
    };
  });

  return (
    <View style={[StyleSheet.absoluteFill, styles.overlay]} onLayout={onLayout}>
      <Animated.View style={[styles.cursor, { width: stepWidth }, position]} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  overlay: { pointerEvents: 'none' },
  cursor: {
    height: STEP_SIZE_PT,
    borderWidth: 2,
    borderRadius: RADIUS.group,
    borderColor: colors.accent,
  },
}));
