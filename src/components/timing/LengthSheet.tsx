import type { ReactElement } from 'react';

import { PanelSheet } from '@/src/components/frames/PanelSheet';
import { PillGroup } from '@/src/components/primitives/PillGroup';
import { useSetting } from '@/src/hooks/useSetting';
import { TAKE_BAR_COUNTS } from '@/src/settings/settingsSchema';
import { formatCount } from '@/src/utils/formatters';

const LENGTH_OPTIONS = [
  { value: null, label: 'Free' },
  ...TAKE_BAR_COUNTS.map((barCount) => ({
    value: barCount,
    label: String(barCount),
    accessibilityLabel: formatCount(barCount, 'bar'),
  })),
];

type Props = { onClosed(): void };

export function LengthSheet({ onClosed }: Props): ReactElement {
  const [takeBarCount, setTakeBarCount] = useSetting('takeBarCount');

  return (
    <PanelSheet
      title="Length in bars"
      message="The first take of a sequence ends on the bar line and plays on. With Free, it ends when you press Stop."
      onClosed={onClosed}>
      <PillGroup
        label="Length"
        options={LENGTH_OPTIONS}
        value={takeBarCount}
        onChange={setTakeBarCount}
      />
    </PanelSheet>
  );
}
