import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useHaptics } from '@/src/hooks/useHaptics';

import { Button } from './Button';

export type PillOption<Value> = { value: Value; label: string; accessibilityLabel?: string };

type Props<Value> = {
  /** The accessible name of the group. */
  label: string;
  options: readonly PillOption<Value>[];
  value: Value;
  onChange(value: Value): void;
  /** `fill` stretches the pills across the row; it and `wrap` continue on further rows. */
  layout?: 'fill' | 'wrap' | 'scroll';
  style?: StyleProp<ViewStyle>;
};

export function PillGroup<Value>({
  label,
  options,
  value,
  onChange,
  layout = 'fill',
  style,
}: Props<Value>): ReactElement {
  const playHaptic = useHaptics();

  const group = (
    <View
      accessibilityRole="radiogroup"
      accessibilityLabel={label}
      style={[styles.row, layout !== 'scroll' && styles[layout], style]}>
      {options.map((option) => (
        <Button
          key={option.label}
          isCompact
          label={option.label}
          variant={option.value === value ? 'primary' : 'neutral'}
          accessibilityRole="radio"
          accessibilityLabel={option.accessibilityLabel ?? option.label}
          aria-checked={option.value === value}
          style={layout === 'fill' && styles.stretched}
          onPress={() => {
            playHaptic('tick');
            onChange(option.value);
          }}
        />
      ))}
    </View>
  );

  if (layout !== 'scroll') {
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
  fill: { flexWrap: 'wrap', gap: 2 },
  wrap: { flexWrap: 'wrap' },
  stretched: { flexGrow: 1, paddingHorizontal: 2 },
  scroller: { flexGrow: 0, flexShrink: 0 },
});
