import { isEqual } from 'es-toolkit';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Grid } from '@/src/storage/records/sequence';
import { SPACING } from '@/src/theme/tokens';
import { useColors } from '@/src/theme/useColors';

import { getCellColor } from './cellColors';
import type { StepCell } from './stepCells';

type Props = { cells: readonly StepCell[]; grid: Grid; color: string };

/** It compares its props by value, so an edit to one row renders no other row's cells. */
export const BarMiniature = memo(function BarMiniature({
  cells,
  grid,
  color,
}: Props): ReactElement {
  const colors = useColors();

  return (
    <View style={styles.bar}>
      {cells.map((cell, index) => (
        <View
          key={index}
          style={[styles.cell, { backgroundColor: getCellColor(cell, grid, color, colors) }]}
        />
      ))}
    </View>
  );
}, isEqual);

const styles = StyleSheet.create({
  bar: { flex: 1, flexDirection: 'row', gap: 2, paddingRight: SPACING.md },
  cell: { flex: 1, height: 18, borderRadius: 3 },
});
