import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getTrimBounds } from '@/src/synth/shape/trimBounds';
import { SPACING } from '@/src/theme/tokens';

import { FrameField } from './FrameField';
import type { ShapePanelProps } from './panelProps';
import { RecipePills } from './RecipePills';

type Props = ShapePanelProps & { frameCount: number };

export function TrimPanel({ recipe, frameCount, onChange }: Props): ReactElement {
  const bounds = getTrimBounds(recipe, frameCount);
  const presets = [
    { label: 'All', value: { startFrame: 0, endFrame: frameCount } },
    { label: 'First half', value: { startFrame: 0, endFrame: Math.ceil(frameCount / 2) } },
    {
      label: 'Second half',
      value: { startFrame: Math.floor(frameCount / 2), endFrame: frameCount },
    },
  ];

  return (
    <>
      <RecipePills label="Part to keep" presets={presets} recipe={recipe} onChange={onChange} />
      <View style={styles.fields}>
        <FrameField
          {...bounds.startFrame}
          label="Start (seconds)"
          frame={recipe.startFrame}
          onChange={(startFrame) => onChange({ startFrame })}
        />
        <FrameField
          {...bounds.endFrame}
          label="End (seconds)"
          frame={recipe.endFrame}
          onChange={(endFrame) => onChange({ endFrame })}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({ fields: { flexDirection: 'row', gap: SPACING.md } });
