import type { AppRuntime } from '@/src/state/appRuntime';

import { pruneStoreSamples } from './pruneStoreSamples';
import { CANCELLED, runAction, type ActionResult } from './runAction';

export function removeStorePack(app: AppRuntime, packId: string): Promise<ActionResult> {
  return runAction(app, async () => {
    const pack = app.packs.getRecord(packId);
    if (!pack || !(await confirmRemoval(app, pack.name))) {
      return CANCELLED;
    }
    return app.catalogue.enqueueLibraryChange(async () => {
      await app.packs.deleteRecords([packId]);
      await pruneStoreSamples(app);
    });
  });
}

function confirmRemoval(app: AppRuntime, packName: string): Promise<boolean> {
  return app.dialogs.askConfirmation({
    title: `Delete “${packName}”?`,
    message:
      'Sounds that your sequences, packs or pads use are kept. You can get the pack again from the Store.',
    confirmLabel: 'Delete',
    isDestructive: true,
  });
}
