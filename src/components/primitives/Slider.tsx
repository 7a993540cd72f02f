import { clamp, round } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { useLayoutSize } from '@/src/hooks/useLayoutSize';
import { createStylesHook } from '@/src/theme/createStylesHook';
import {
  DISABLED_OPACITY,
  MAX_FONT_SCALE,
  RADIUS,
  SPACING,
  TOUCH_TARGET_PT,
} from '@/src/theme/tokens';
import { formatPercent } from '@/src/utils/formatters';

import { createAdjustableProps } from './adjustableProps';
import { AppText } from './AppText';

const THUMB_PT = 28;
const DRAG_THRESHOLD_PT = 4;
const MAX_SCREEN_READER_STEP_COUNT = 50;

/** Two sliders can share a row, so a label and its value must fit in half a screen. */
const TEXT_PROPS = { variant: 'subtitle', maxFontSizeMultiplier: MAX_FONT_SCALE.fixed } as const;

type Props = {
  label: string;
  value: number;
  min?: number;
  max?: number;
  step?: number;
  formatValue?(value: number): string;
  disabled?: boolean;
  /** Called for every new value during a drag. */
  onChange?(value: number): void;
  /** Called once with the final value. Use it alone when a change is expensive. */
  onCommit?(value: number): void;
};

export function Slider({
  label,
  value,
  min = 0,
  max = 1,
  step = 0.01,
  formatValue = formatPercent,
  disabled = false,
  onChange,
  onCommit,
}: Props): ReactElement {
  const styles = useStyles();
  const { width, onLayout } = useLayoutSize();
  const [dragValue, setDragValue] = useState<number | null>(null);
  const shownValue = dragValue ?? value;
  const range = Math.max(step, max - min);
  const fraction = clamp((shownValue - min) / range, 0, 1);
  const travelPt = Math.max(1, width - THUMB_PT);

  const snapValue = (rawValue: number): number =>
    clamp(round(Math.round(rawValue / step) * step, 6), min, max);
  const getValueAt = (x: number): number =>
    snapValue(min + ((x - THUMB_PT / 2) / travelPt) * range);

  function dragTo(nextValue: number): void {
    setDragValue(nextValue);
    if (nextValue !== shownValue) {
      onChange?.(nextValue);
    }
  }

  function commitValue(nextValue: number): void {
    dragTo(nextValue);
    setDragValue(null);
    onCommit?.(nextValue);
  }

  const pan = Gesture.Pan()
    .enabled(!disabled)
    .runOnJS(true)
    .activeOffsetX([-DRAG_THRESHOLD_PT, DRAG_THRESHOLD_PT])
    .onUpdate(({ x }) => dragTo(getValueAt(x)))
    .onEnd(({ x }) => commitValue(getValueAt(x)));
  const tap = Gesture.Tap()
    .enabled(!disabled)
    .runOnJS(true)
    .maxDistance(2 * DRAG_THRESHOLD_PT)
    .onStart(({ x }) => commitValue(getValueAt(x)));

  const screenReaderStep = Math.max(step, range / MAX_SCREEN_READER_STEP_COUNT);
  const adjustableProps = createAdjustableProps({
    label,
    fraction,
    valueText: formatValue(shownValue),
    onStep: (direction) => commitValue(snapValue(value + direction * screenReaderStep)),
  });

  return (
    <View>
      <View aria-hidden style={styles.labels}>
        <AppText {...TEXT_PROPS} color={disabled ? 'secondaryText' : 'text'} style={styles.label}>
          {label}
        </AppText>
        <AppText {...TEXT_PROPS} color="secondaryText" style={styles.value}>
          {formatValue(shownValue)}
        </AppText>
      </View>
      <GestureDetector gesture={Gesture.Race(pan, tap)} touchAction="pan-y">
        <View
          {...adjustableProps}
          aria-disabled={disabled}
          style={[styles.target, disabled && styles.disabled]}
          onLayout={onLayout}>
          <View style={styles.track}>
            <View style={[styles.fill, { width: fraction * travelPt + THUMB_PT / 2 }]} />
          </View>
          <View style={[styles.thumb, { left: fraction * travelPt }]} />
        </View>
      </GestureDetector>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  disabled: { opacity: DISABLED_OPACITY },
  labels: { flexDirection: 'row', justifyContent: 'space-between', gap: SPACING.xs },
  label: { flexShrink: 1 },
  value: { fontVariant: ['tabular-nums'] },
  target: { height: TOUCH_TARGET_PT, justifyContent: 'center' },
  track: { height: 4, borderRadius: 2, backgroundColor: colors.track, overflow: 'hidden' },
  fill: { height: '100%', backgroundColor: colors.accent },
  thumb: {
    position: 'absolute',
    width: THUMB_PT,
    height: THUMB_PT,
    borderRadius: RADIUS.round,
    backgroundColor: colors.onFill,
    boxShadow: '0 1px 4px rgba(0, 0, 0, 0.35)',
  },
}));
