import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/src/components/primitives/AppText';
import { Stepper } from '@/src/components/primitives/Stepper';
import { formatBeatCount } from '@/src/components/sound/formatBeatCount';
import { MAX_BPM, MIN_BPM } from '@/src/storage/records/fields';
import { listFitBeatCounts } from '@/src/synth/shape/recipeRules';

import type { ShapePanelProps } from './panelProps';
import { RecipePills } from './RecipePills';

export function FitPanel({ recipe, onChange }: ShapePanelProps): ReactElement {
  const presets = [null, ...listFitBeatCounts(recipe)].map((fitBeatCount) => ({
    value: { fitBeatCount },
    label: fitBeatCount === null ? 'Off' : formatBeatCount(fitBeatCount),
  }));

  return (
    <>
      <RecipePills label="Fit to" presets={presets} recipe={recipe} onChange={onChange} />
      <View style={styles.tempo}>
        <AppText>Beats per minute</AppText>
        <Stepper
          allowsFraction
          label="Beats per minute"
          value={recipe.bpm}
          min={MIN_BPM}
          max={MAX_BPM}
          onChange={(bpm) => onChange({ bpm })}
        />
      </View>
      <AppText variant="subtitle" color="secondaryText">
        Choose how long the loop should last. It stretches to fit and keeps its pitch.
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  tempo: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
