import { changeLayer } from '@/src/recording/edits/changeLayer';
import type { AppRuntime } from '@/src/state/appRuntime';
import { getCurrentSequence } from '@/src/state/currentSequence';
import { editSequence } from '@/src/state/sequenceHistory';
import type { Grid } from '@/src/storage/records/sequence';

/** Sets the grid and swing of new takes, and of the newest layer of the current sequence. */
export function setQuantise(app: AppRuntime, grid: Grid | null, swing: number): void {
  app.settings.updateSettings({ recordGrid: grid, recordSwing: swing });

  const sequence = getCurrentSequence(app);
  const newestLayer = sequence?.layers.at(-1);
  if (sequence && newestLayer) {
    editSequence(app, sequence.id, {
      label: 'Quantise',
      apply: (current) => changeLayer(current, newestLayer.id, { grid: grid ?? undefined, swing }),
    });
  }
}
