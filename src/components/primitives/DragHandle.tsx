import { clamp } from 'es-toolkit';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';

import { TOUCH_TARGET_PT } from '@/src/theme/tokens';

import { createAdjustableProps } from './adjustableProps';

const DRAG_THRESHOLD_PT = 2;

export type HandleBinding = {
  label: string;
  /** Position along the track, from 0 to 1. */
  fraction: number;
  /** What a screen reader speaks as the value. */
  valueText: string;
  onDrag(fraction: number): void;
  onDragEnd?(): void;
  /** A screen reader's increment or decrement. */
  onStep(direction: 1 | -1): void;
};

type Props = HandleBinding & {
  trackWidth: number;
  /** How far the touch target extends to the left and to the right of the position. */
  leftExtent?: number;
  rightExtent?: number;
  /** Centred on the position. */
  children: ReactNode;
};

/** A marker that is dragged along its parent's width. */
export function DragHandle({
  trackWidth,
  leftExtent = TOUCH_TARGET_PT / 2,
  rightExtent = TOUCH_TARGET_PT / 2,
  children,
  onDrag,
  onDragEnd,
  ...adjustable
}: Props): ReactElement {
  const x = adjustable.fraction * trackWidth;
  const touchOffsetX = useSharedValue(0);
  const dragTo = (absoluteX: number): void =>
    onDrag(clamp((absoluteX - touchOffsetX.get()) / trackWidth, 0, 1));
  const pan = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-DRAG_THRESHOLD_PT, DRAG_THRESHOLD_PT])
    .onBegin(({ absoluteX }) => touchOffsetX.set(absoluteX - x))
    .onUpdate(({ absoluteX }) => dragTo(absoluteX))
    .onEnd(({ absoluteX }) => {
      dragTo(absoluteX);
      onDragEnd?.();
    });

  return (
    <GestureDetector gesture={pan} touchAction="pan-y">
      <View
        {...createAdjustableProps(adjustable)}
        style={[styles.target, { left: x - leftExtent, width: leftExtent + rightExtent }]}>
        <View style={[styles.anchor, { left: leftExtent - TOUCH_TARGET_PT / 2 }]}>{children}</View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  target: { position: 'absolute', top: 0, bottom: 0 },
  anchor: { width: TOUCH_TARGET_PT, height: '100%', alignItems: 'center', pointerEvents: 'none' },
});
