import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ToolPanel } from '@/src/components/editor-shared/ToolPanel';
import { AppText } from '@/src/components/primitives/AppText';
import { GridPills } from '@/src/components/timing/GridPills';
import type { StepSequence } from '@/src/recording/steps/stepGrid';
import type { StepHit } from '@/src/recording/steps/stepHits';
import type { StepSound } from '@/src/recording/steps/stepSounds';
import type { Grid } from '@/src/storage/records/sequence';
import { MAX_FONT_SCALE } from '@/src/theme/tokens';

import { HitSliders } from './HitSliders';

const STEP_GRIDS: readonly Grid[] = ['1/8', '1/8T', '1/16', '1/16T', '1/32'];

type Props = {
  sequence: StepSequence;
  grid: Grid;
  sound: StepSound | undefined;
  /** The selected hit of `sound`. */
  hit: StepHit | undefined;
  onGridChange(grid: Grid): void;
};

export function StepPanel({ sequence, grid, sound, hit, onGridChange }: Props): ReactElement {
  return (
    <ToolPanel>
      <GridPills label="Step size" grids={STEP_GRIDS} value={grid} onChange={onGridChange} />
      <View style={styles.details}>
        {sound && hit ? (
          <HitSliders sequence={sequence} grid={grid} sound={sound} hit={hit} />
        ) : (
          <AppText
            variant="subtitle"
            color="secondaryText"
            maxFontSizeMultiplier={MAX_FONT_SCALE.fixed}
            style={styles.hint}>
            Tap a step to add or remove a hit.{'\n'}Hold a hit to set its level and length.
          </AppText>
        )}
      </View>
    </ToolPanel>
  );
}

const styles = StyleSheet.create({
  details: { flexGrow: 1, justifyContent: 'center' },
  hint: { textAlign: 'center' },
});
