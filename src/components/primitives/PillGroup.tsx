import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useHaptics } from '@/src/hooks/useHaptics';

import { Button } from './Button';
import type { ButtonVariant } from './ButtonFrame';

/** The rest of a grid's width is left for the gaps. */
const GRID_PILLS_PERCENT = 88;
const MIN_DENSE_OPTION_COUNT = 6;

export type PillOption<Value> = {
  value: Value;
  label: string;
  accessibilityLabel?: string;
  /** Tints the pill while it is not the chosen one. */
  isSuggested?: boolean;
};

type Props<Value> = {
  /** The accessible name of the group. */
  label: string;
  options: readonly PillOption<Value>[];
  value: Value;
  onChange(value: Value): void;
  /** The pills in a row. By default it is as many as fit. */
  columnCount?: number;
  /** Keeps the pills at their own width, in one row that scrolls. */
  isScrollable?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function PillGroup<Value>({
  label,
  options,
  value,
  onChange,
  columnCount,
  isScrollable = false,
  style,
}: Props<Value>): ReactElement {
  const playHaptic = useHaptics();
  const isDense = !isScrollable && !columnCount && options.length >= MIN_DENSE_OPTION_COUNT;

  function getVariant(option: PillOption<Value>): ButtonVariant {
    if (option.value === value) {
      return 'primary';
    }
    return option.isSuggested ? 'tinted' : 'neutral';
  }

  const group = (
    <View
      accessibilityRole="radiogroup"
      accessibilityLabel={label}
      style={[styles.row, !isScrollable && styles.wrapping, isDense && styles.dense, style]}>
      {options.map((option) => (
        <Button
          key={option.label}
          isCompact
          label={option.label}
          variant={getVariant(option)}
          accessibilityRole="radio"
          accessibilityLabel={option.accessibilityLabel ?? option.label}
          aria-checked={option.value === value}
          style={[
            !isScrollable && styles.stretched,
            columnCount !== undefined && { minWidth: `${GRID_PILLS_PERCENT / columnCount}%` },
          ]}
          onPress={() => {
            playHaptic('tick');
            onChange(option.value);
          }}
        />
      ))}
    </View>
  );

  if (!isScrollable) {
    return group;
  }
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}>
      {group}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 6 },
  // Seven pills fit across a 360-point screen, at the largest text size too.
  dense: { gap: 2 },
  wrapping: { flexWrap: 'wrap' },
  stretched: { flexGrow: 1, paddingHorizontal: 2 },
  scroller: { flexGrow: 0, flexShrink: 0 },
});
