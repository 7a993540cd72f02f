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
    if (name === null || name === pack.name) {
      return CANCELLED;
    }
    return app.packs.saveRecords([{ ...pack, name: createPackName(app, name) }]);
  });
}
