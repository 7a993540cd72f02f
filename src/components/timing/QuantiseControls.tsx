import type { ReactElement } from 'react';

import { GRIDS } from '@/constants/grids';
import { Slider } from '@/src/components/primitives/Slider';
import type { Grid } from '@/src/storage/records/sequence';
import { formatPercent } from '@/src/utils/formatters';

import { GridPills } from './GridPills';

const GRID_CHOICES = [null, ...GRIDS];

type Props = {
  grid: Grid | null;
  swing: number;
  onGridChange(grid: Grid | null): void;
  onSwingChange(swing: number): void;
};

export function QuantiseControls({
  grid,
  swing,
  onGridChange,
  onSwingChange,
}: Props): ReactElement {
  const canSwing = grid !== null && !grid.endsWith('T');
  const disabledReason = grid === null ? 'Needs a grid' : 'Not with triplets';
  return (
    <>
      <GridPills label="Quantise" grids={GRID_CHOICES} value={grid} onChange={onGridChange} />
      <Slider
        label="Swing"
        value={swing}
        disabled={!canSwing}
        formatValue={(value) => (canSwing ? formatPercent(value) : disabledReason)}
        onCommit={onSwingChange}
      />
    </>
  );
}
