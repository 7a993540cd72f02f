import type { ReactElement } from 'react';

import { canSpread, spreadAcrossPads } from '@/src/actions/spreadAcrossPads';
import { CellGroup } from '@/src/components/primitives/CellGroup';
import { ListRow } from '@/src/components/primitives/ListRow';
import { useApp } from '@/src/hooks/useApp';
import type { Sample } from '@/src/storage/records/sample';

export type SoundToolCallbacks = {
  onOpenWobbleLab(): void;
  onOpenShape(): void;
  onOpenChop(sampleId: string): void;
};

type Props = SoundToolCallbacks & {
  padIndex: number;
  sample: Sample | undefined;
  onSpread(): void;
};

export function SoundToolsGroup({
  padIndex,
  sample,
  onOpenWobbleLab,
  onOpenShape,
  onOpenChop,
  onSpread,
}: Props): ReactElement {
  const app = useApp();

  async function handleSpread(): Promise<void> {
    if ((await spreadAcrossPads(app, padIndex)).status === 'done') {
      onSpread();
    }
  }

  return (
    <CellGroup title="Make a sound">
      <ListRow
        hasChevron
        icon="lab"
        title="Wobble Lab"
        subtitle="Design a bass of your own"
        onPress={onOpenWobbleLab}
      />
      {sample && (
        <ListRow
          hasChevron
          icon="effects"
          title="Shape"
          subtitle="Trim, pitch and add effects"
          onPress={onOpenShape}
        />
      )}
      {sample && (
        <ListRow
          hasChevron
          icon="chop"
          title="Chop to pads"
          subtitle="Cut it into slices"
          onPress={() => onOpenChop(sample.id)}
        />
      )}
      {canSpread(sample) && (
        <ListRow
          icon="spread"
          title="Spread across pads"
          subtitle="Play it up the scale"
          onPress={handleSpread}
        />
      )}
    </CellGroup>
  );
}
