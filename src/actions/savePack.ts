import { isUndefined, omitBy } from 'es-toolkit';

import type { AppRuntime } from '@/src/state/appRuntime';
import { getCurrentPack, getPads, saveAsCurrentPack } from '@/src/state/currentPads';
import { MAX_NAME_LENGTH } from '@/src/storage/records/fields';
import type { Pack } from '@/src/storage/records/pack';
import { createId } from '@/src/utils/createId';
import { appendSuffix, createUniqueName } from '@/src/utils/text';

import { CANCELLED, runAction, type ActionResult } from './runAction';

const DEFAULT_PACK_NAME = 'My Pack';

type PackIdentity = Pick<Pack, 'id' | 'name'>;

/** Asks for a name and saves the pads under it. `original` is a pack that cannot be overwritten. */
export function saveAsNewPack(app: AppRuntime, original?: Pack): Promise<ActionResult> {
  return runAction(app, async () => {
    const baseName = original
      ? appendSuffix(original.name, ' copy', MAX_NAME_LENGTH)
      : DEFAULT_PACK_NAME;
    const name = await app.dialogs.askName({
      title: original ? 'Save a copy' : 'Save as new pack',
      message: original && `“${original.name}” stays as it is.`,
      initialName: createPackName(app, baseName),
      confirmLabel: 'Save',
    });
    if (name === null) {
      return CANCELLED;
    }
    return writeUserPack(app, { id: createId(), name: createPackName(app, name) });
  });
}

/** Saves the pads to the pack that they came from, or to a copy of a built-in or store pack. */
export function savePadEdits(app: AppRuntime): Promise<ActionResult> {
  const pack = getCurrentPack(app);
  return pack?.origin === 'user'
    ? runAction(app, () => writeUserPack(app, pack))
    : saveAsNewPack(app, pack);
}

/** Replaces the pads of a saved pack after confirmation. */
export function overwritePack(app: AppRuntime, pack: Pack): Promise<ActionResult> {
  return runAction(app, async () => {
    if (pack.origin !== 'user') {
      throw new Error(`Pack ${pack.id} has origin ${pack.origin} and cannot be overwritten`);
    }
    const isConfirmed = await app.dialogs.askConfirmation({
      title: `Overwrite “${pack.name}”?`,
      message: 'Its 16 pads are replaced with the ones you have now.',
      confirmLabel: 'Overwrite',
      isDestructive: true,
    });
    return isConfirmed ? writeUserPack(app, pack) : CANCELLED;
  });
}

/** Numbers `baseName` if another pack has it. */
export function createPackName(app: AppRuntime, baseName: string): string {
  const takenNames = app.packs.listRecords().map((pack) => pack.name);
  return createUniqueName(baseName, takenNames, MAX_NAME_LENGTH);
}

/** Returns the current pads as a pack. The key and the tempo describe the sounds, so they follow. */
export function createPackFromPads(app: AppRuntime, { id, name }: PackIdentity): Pack {
  const sourcePack = getCurrentPack(app);
  return {
    ...omitBy({ key: sourcePack?.key, bpm: sourcePack?.bpm }, isUndefined),
    id,
    name,
    origin: 'user',
    storeId: null,
    pads: getPads(app),
    updatedAt: new Date().toISOString(),
  };
}

async function writeUserPack(app: AppRuntime, identity: PackIdentity): Promise<void> {
  const pack = createPackFromPads(app, identity);
  await saveAsCurrentPack(app, pack);
  app.toasts.showToast(`Saved “${pack.name}”`);
}
