import type { ReactElement } from 'react';

import { PanelSheet } from '@/src/components/frames/PanelSheet';
import { PillGroup } from '@/src/components/primitives/PillGroup';
import { useCurrentSequence } from '@/src/hooks/useLibrary';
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

const FIRST_TAKE_MESSAGE =
  'Recording closes the loop after this many bars and plays on. With Free, it runs until you press Stop.';
const FIXED_LENGTH_MESSAGE =
  'This sequence already has its length. Your choice applies when you record a new or cleared one.';

type Props = { onClosed(): void };

export function LengthSheet({ onClosed }: Props): ReactElement {
  const [takeBarCount, setTakeBarCount] = useSetting('takeBarCount');
  const hasLength = Boolean(useCurrentSequence()?.layers.length);

  return (
    <PanelSheet
      title="Length in bars"
      message={hasLength ? FIXED_LENGTH_MESSAGE : FIRST_TAKE_MESSAGE}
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
