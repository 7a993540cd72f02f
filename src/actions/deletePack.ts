import type { AppRuntime } from '@/src/state/appRuntime';
import type { Pack } from '@/src/storage/records/pack';

import { removeStorePack } from './removeStorePack';
import { CANCELLED, runAction, type ActionResult } from './runAction';

export function deletePack(app: AppRuntime, pack: Pack): Promise<ActionResult> {
  if (pack.origin === 'store') {
    return removeStorePack(app, pack.id);
  }
  return runAction(app, async () => {
    const isConfirmed = await app.dialogs.askConfirmation({
      title: `Delete “${pack.name}”?`,
      message: 'Its sounds stay in your library, and your pads and sequences don’t change.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    return isConfirmed ? app.packs.deleteRecords([pack.id]) : CANCELLED;
  });
}
