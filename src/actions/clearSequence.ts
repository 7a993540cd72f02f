import { clearLayers } from '@/src/recording/edits/clearLayers';
import type { AppRuntime } from '@/src/state/appRuntime';
import { editSequence } from '@/src/state/sequenceHistory';
import type { Sequence } from '@/src/storage/records/sequence';

import { CANCELLED, runAction, type ActionResult } from './runAction';

export function clearSequence(app: AppRuntime, sequence: Sequence): Promise<ActionResult> {
  return runAction(app, async () => {
    const isConfirmed = await app.dialogs.askConfirmation({
      title: `Clear “${sequence.name}”?`,
      message: 'This removes all of its layers. Undo brings them back.',
      confirmLabel: 'Clear',
      isDestructive: true,
    });
    if (!isConfirmed) {
      return CANCELLED;
    }
    // Stopping first commits a running take, so that Undo restores it too.
    app.transport.stop();
    return editSequence(app, sequence.id, { label: 'Clear', apply: clearLayers });
  });
}
