import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/src/components/primitives/AppText';
import { Touchable } from '@/src/components/primitives/Touchable';
import { useHaptics } from '@/src/hooks/useHaptics';
import { createStylesHook } from '@/src/theme/createStylesHook';
import { SPACING, TOUCH_TARGET_PT } from '@/src/theme/tokens';

type Props = {
  name: string;
  /** The visible part of the section. */
  box: { left: number; width: number };
  isSelected: boolean;
  onPress(): void;
};

/** A section on the ruler. One narrower than a touch target is only a block until zoomed in. */
export function SectionMarker({ name, box, isSelected, onPress }: Props): ReactElement | null {
  const styles = useStyles();
  const playHaptic = useHaptics();
  const chipStyle = [styles.chip, isSelected && styles.selectedChip];

  if (box.width === 0) {
    return null;
  }
  if (box.width < TOUCH_TARGET_PT) {
    return (
      <View style={[styles.marker, box]}>
        <View style={chipStyle} />
      </View>
    );
  }
  return (
    <Touchable
      accessibilityLabel={`Select section ${name}`}
      style={[styles.marker, box]}
      onPress={() => {
        playHaptic('tick');
        onPress();
      }}>
      <View style={chipStyle}>
        <AppText
          variant="caption"
          color={isSelected ? 'onBright' : 'text'}
          numberOfLines={1}
          style={styles.name}>
          {name}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  marker: { position: 'absolute', top: 0, bottom: 0 },
  chip: {
    height: 20,
    justifyContent: 'center',
    marginTop: SPACING.xs,
    marginHorizontal: 1,
    borderRadius: 5,
    backgroundColor: colors.track,
  },
  selectedChip: { backgroundColor: colors.selection },
  name: { paddingHorizontal: 6 },
}));
