import type { AppRuntime } from '@/src/state/appRuntime';
import {
  getCurrentPack,
  getPads,
  hasUnsavedPadEdits,
  setCurrentPack,
} from '@/src/state/currentPads';
import type { Pack } from '@/src/storage/records/pack';
import { UserFacingError } from '@/src/utils/errors';

import { CANCELLED, runAction, type ActionResult } from './runAction';
import { savePadEdits } from './savePack';

/** Replaces all 16 pads, after offering to save any edits to the current ones. */
export function loadPack(app: AppRuntime, packId: string): Promise<ActionResult> {
  return runAction(app, async () => {
    const pack = await confirmPackLoad(app, packId);
    return pack ? setCurrentPack(app, pack) : CANCELLED;
  });
}

/** Offers to save any pad edits. Resolves with the pack to load, or null if the user cancels. */
export async function confirmPackLoad(app: AppRuntime, packId: string): Promise<Pack | null> {
  if (!(await resolveUnsavedEdits(app))) {
    return null;
  }
  // Read only now, because saving the edits may have changed this pack.
  const pack = app.packs.getRecord(packId);
  if (!pack) {
    throw new UserFacingError('That pack has been deleted');
  }
  return pack;
}

/** Resolves with whether the pads may be replaced. */
async function resolveUnsavedEdits(app: AppRuntime): Promise<boolean> {
  const currentPack = getCurrentPack(app);
  if (!hasUnsavedPadEdits(getPads(app), currentPack)) {
    return true;
  }

  const saveDescription =
    currentPack?.origin === 'user' ? `Update “${currentPack.name}”` : 'Keep them as a new pack';
  const choice = await app.dialogs.askChoice({
    title: 'Save your pad edits?',
    message: 'Loading a pack replaces all 16 pads.',
    choices: [
      { value: 'save', label: 'Save', description: saveDescription, icon: 'save' },
      { value: 'discard', label: 'Discard', icon: 'delete', isDestructive: true },
    ],
  });
  if (choice === 'save') {
    return (await savePadEdits(app)).status === 'done';
  }
  return choice === 'discard';
}
