import type { ReactElement } from 'react';

import { setLayerSetting } from '@/src/actions/editLayer';
import { QuantiseControls } from '@/src/components/timing/QuantiseControls';
import { useApp } from '@/src/hooks/useApp';
import type { Layer } from '@/src/storage/records/sequence';

type Props = { sequenceId: string; layer: Layer };

export function QuantisePanel({ sequenceId, layer }: Props): ReactElement {
  const app = useApp();
  const address = { sequenceId, layerId: layer.id };

  return (
    <QuantiseControls
      grid={layer.grid ?? null}
      swing={layer.swing ?? 0}
      onGridChange={(grid) => setLayerSetting(app, address, 'grid', grid ?? undefined)}
      onSwingChange={(swing) => setLayerSetting(app, address, 'swing', swing)}
    />
  );
}
