import { capitalize } from 'es-toolkit';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/src/components/primitives/AppText';
import { Touchable } from '@/src/components/primitives/Touchable';
import { EFFECT_NAMES, type EffectName, type ShapeRecipe } from '@/src/storage/records/shapeRecipe';
import { createStylesHook } from '@/src/theme/createStylesHook';

type Props = {
  effects: ShapeRecipe['effects'];
  value: EffectName;
  onChange(name: EffectName): void;
};

/** The effect chain in processing order, with each effect's preset under its name. */
export function EffectTabs({ effects, value, onChange }: Props): ReactElement {
  const styles = useStyles();

  return (
    <View accessibilityRole="tablist" style={styles.row}>
      {EFFECT_NAMES.map((name) => {
        const presetLabel = capitalize(effects[name]?.preset ?? 'off');
        return (
          <Touchable
            key={name}
            accessibilityRole="tab"
            accessibilityLabel={`${capitalize(name)}, ${presetLabel}`}
            aria-selected={name === value}
            style={[styles.tab, name === value && styles.selected]}
            onPress={() => onChange(name)}>
            <AppText variant="pill" numberOfLines={1}>
              {capitalize(name)}
            </AppText>
            <AppText
              variant="caption"
              color={effects[name] ? 'accentText' : 'secondaryText'}
              numberOfLines={1}>
              {presetLabel}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { flexDirection: 'row' },
  tab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderBottomWidth: 2,
    borderColor: colors.control,
  },
  selected: { borderColor: colors.accent },
}));
