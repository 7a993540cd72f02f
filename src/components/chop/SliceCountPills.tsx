import type { ReactElement } from 'react';

import { PillGroup } from '@/src/components/primitives/PillGroup';
import { formatCount } from '@/src/utils/formatters';

import type { CutRule, Slices } from './useSlices';

type Props = { slices: Slices; sliceCounts: readonly number[] };

export function SliceCountPills({ slices: { rule, applyRule }, sliceCounts }: Props): ReactElement {
  const { method } = rule;
  const options = sliceCounts.map((sliceCount) => ({
    value: sliceCount,
    label: formatCutRule({ method, sliceCount }),
  }));

  return (
    <PillGroup
      label="Number of slices"
      options={options}
      value={rule.sliceCount}
      onChange={(sliceCount) => applyRule({ method, sliceCount })}
    />
  );
}

function formatCutRule({ method, sliceCount }: CutRule): string {
  if (sliceCount === 1) {
    return 'One pad';
  }
  return method === 'equal' ? formatCount(sliceCount, 'slice') : `Up to ${sliceCount}`;
}
