import type { AppRuntime } from '@/src/state/appRuntime';
import type { Pack } from '@/src/storage/records/pack';

import { CANCELLED, runAction, type ActionResult } from './runAction';
import { createPackName } from './savePack';

export function renamePack(app: AppRuntime, pack: Pack): Promise<ActionResult> {
  return runAction(app, async () => {
    const name = await app.dialogs.askName({
      title: 'Rename pack',
      initialName: pack.name,
      confirmLabel: 'Rename',
    });
    // An overwrite may have finished while the prompt was open.
    const latestPack = app.packs.getRecord(pack.id);
    if (!latestPack || name === null || name === latestPack.name) {
      return CANCELLED;
    }
    return app.packs.saveRecords([{ ...latestPack, name: createPackName(app, name) }]);
  });
}
