import { capitalize } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PAD_COLORS } from '@/constants/padColors';
import { Icon } from '@/src/components/primitives/Icon';
import { Touchable } from '@/src/components/primitives/Touchable';
import { useHaptics } from '@/src/hooks/useHaptics';
import { RADIUS } from '@/src/theme/tokens';

type Props = { value: string; onChange(color: string): void };

export function ColorSwatches({ value, onChange }: Props): ReactElement {
  const playHaptic = useHaptics();

  return (
    <View accessibilityRole="radiogroup" accessibilityLabel="Colour" style={styles.grid}>
      {Object.entries(PAD_COLORS).map(([name, color]) => {
        const isSelected = color === value.toUpperCase();
        return (
          <Touchable
            key={name}
            accessibilityRole="radio"
            accessibilityLabel={capitalize(name)}
            aria-checked={isSelected}
            style={styles.target}
            onPress={() => {
              playHaptic('tick');
              onChange(color);
            }}>
            <View style={[styles.swatch, { backgroundColor: color }]}>
              {isSelected && <Icon name="check" size={20} color="onBright" />}
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
  target: { width: '16%', alignItems: 'center', justifyContent: 'center' },
  swatch: {
    width: 34,
    height: 34,
    borderRadius: RADIUS.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
