import type { ReactElement } from 'react';

import { Cell, CellGroup } from '@/src/components/primitives/CellGroup';
import { PillGroup, type PillOption } from '@/src/components/primitives/PillGroup';
import { useApp } from '@/src/hooks/useApp';
import { usePads } from '@/src/hooks/useLibrary';
import { updatePad } from '@/src/state/currentPads';
import type { PadAssignment } from '@/src/storage/records/pack';
import type { Choke } from '@/src/storage/records/sequence';
import { formatPads } from '@/src/utils/formatters';

const CHOKE_OPTIONS: PillOption<Choke | undefined>[] = [
  { value: undefined, label: 'Off' },
  { value: 'self', label: 'Itself' },
  { value: 'A', label: 'A', accessibilityLabel: 'Group A' },
  { value: 'B', label: 'B', accessibilityLabel: 'Group B' },
  { value: 'C', label: 'C', accessibilityLabel: 'Group C' },
  { value: 'D', label: 'D', accessibilityLabel: 'Group D' },
];

type Props = { pad: PadAssignment };

export function ChokeGroup({ pad }: Props): ReactElement {
  const app = useApp();
  const pads = usePads();

  return (
    <CellGroup title="Choke" footer={describeChoke(pad, pads)}>
      <Cell>
        <PillGroup
          label="Choke"
          options={CHOKE_OPTIONS}
          value={pad.choke}
          onChange={(choke) => updatePad(app, pad.padIndex, { choke })}
        />
      </Cell>
    </CellGroup>
  );
}

function describeChoke({ padIndex, choke }: PadAssignment, pads: readonly PadAssignment[]): string {
  if (choke === undefined) {
    return 'Hits on this pad overlap.';
  }
  if (choke === 'self') {
    return 'Each hit cuts off the one before it.';
  }

  const otherPadIndexes = pads
    .filter((pad) => pad.choke === choke && pad.padIndex !== padIndex && pad.sampleId !== null)
    .map((pad) => pad.padIndex);
  if (otherPadIndexes.length === 0) {
    return `Put another pad in group ${choke}, and they cut each other off.`;
  }
  return `This pad and ${formatPads(otherPadIndexes)} cut each other off.`;
}
