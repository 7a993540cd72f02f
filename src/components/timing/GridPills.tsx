import type { ReactElement } from 'react';

import { PillGroup } from '@/src/components/primitives/PillGroup';
import type { Grid } from '@/src/storage/records/sequence';

type Props<Value> = {
  label: string;
  /** Null is shown as "Off". */
  grids: readonly Value[];
  value: Value;
  onChange(grid: Value): void;
};

export function GridPills<Value extends Grid | null>({
  grids,
  ...groupProps
}: Props<Value>): ReactElement {
  const options = grids.map((grid) => ({
    value: grid,
    label: grid ?? 'Off',
    accessibilityLabel: grid?.replace('T', ' triplets'),
  }));
  return <PillGroup options={options} {...groupProps} />;
}
