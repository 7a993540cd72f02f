import type { ReactElement } from 'react';

import { setQuantise } from '@/src/actions/setQuantise';
import { PanelSheet } from '@/src/components/frames/PanelSheet';
import { useApp } from '@/src/hooks/useApp';
import { useCurrentSequence } from '@/src/hooks/useLibrary';
import { useSetting } from '@/src/hooks/useSetting';

import { QuantiseControls } from './QuantiseControls';

type Props = { onClosed(): void };

export function QuantiseSheet({ onClosed }: Props): ReactElement {
  const app = useApp();
  const hasTake = Boolean(useCurrentSequence()?.layers.length);
  const [grid] = useSetting('recordGrid');
  const [swing] = useSetting('recordSwing');
  const scope = hasTake ? 'your last take and every new one' : 'each new take';

  return (
    <PanelSheet
      title="Quantise"
      message={`Pulls the hits of ${scope} onto the grid. Off plays them as you did, and T means triplets.`}
      onClosed={onClosed}>
      <QuantiseControls
        grid={grid}
        swing={swing}
        onGridChange={(nextGrid) => setQuantise(app, nextGrid, swing)}
        onSwingChange={(nextSwing) => setQuantise(app, grid, nextSwing)}
      />
    </PanelSheet>
  );
}
