import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Slider } from '@/src/components/primitives/Slider';
import { Toggle } from '@/src/components/primitives/Toggle';
import { convertFramesToMs } from '@/src/synth/musicalTime';
import { countDryFrames } from '@/src/synth/shape/shapeAudio';
import { SPACING } from '@/src/theme/tokens';
import { formatLength } from '@/src/utils/formatters';

import type { ShapePanelProps } from './panelProps';
import { RecipePills } from './RecipePills';

const FADE_PRESETS = [
  { label: 'No fade', value: { fadeInFraction: 0, fadeOutFraction: 0 } },
  { label: 'Soft', value: { fadeInFraction: 0.1, fadeOutFraction: 0.2 } },
  { label: 'Swell', value: { fadeInFraction: 0.95, fadeOutFraction: 0.01 } },
  { label: 'Die away', value: { fadeInFraction: 0, fadeOutFraction: 0.9 } },
];

export function LevelPanel({ recipe, onChange }: ShapePanelProps): ReactElement {
  const lengthMs = convertFramesToMs(countDryFrames(recipe));
  const formatFade = (fraction: number): string =>
    fraction === 0 ? 'Off' : formatLength(fraction * lengthMs);

  return (
    <>
      <RecipePills
        label="Fade presets"
        presets={FADE_PRESETS}
        recipe={recipe}
        onChange={onChange}
      />
      <View style={styles.fades}>
        <View style={styles.fade}>
          <Slider
            label="Fade in"
            value={recipe.fadeInFraction}
            formatValue={formatFade}
            onCommit={(fadeInFraction) => onChange({ fadeInFraction })}
          />
        </View>
        <View style={styles.fade}>
          <Slider
            label="Fade out"
            value={recipe.fadeOutFraction}
            formatValue={formatFade}
            onCommit={(fadeOutFraction) => onChange({ fadeOutFraction })}
          />
        </View>
      </View>
      <Toggle
        label="Normalise"
        description="As loud as it can be without distorting"
        isOn={recipe.isNormalised}
        onChange={(isNormalised) => onChange({ isNormalised })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  fades: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.xl },
  fade: { flex: 1 },
});
