import { isEqual, isUndefined, omitBy } from 'es-toolkit';

import { DEFAULT_PACK } from '@/src/storage/builtInLibrary';
import type { Pack, PadAssignment, PadLayout } from '@/src/storage/records/pack';
import type { Sample } from '@/src/storage/records/sample';
import { UserFacingError } from '@/src/utils/errors';

import type { AppStores } from './appStores';
import type { CollectionState } from './collectionStore';

export const PAD_LAYOUT_ID = 'current';

const DEFAULT_LAYOUT = createPadLayout(DEFAULT_PACK);

function createPadLayout(pack: Pack): PadLayout {
  return { id: PAD_LAYOUT_ID, packId: pack.id, pads: pack.pads };
}

export function selectPadLayout({ records }: CollectionState<PadLayout>): PadLayout {
  return records.get(PAD_LAYOUT_ID) ?? DEFAULT_LAYOUT;
}

export function getPads(app: AppStores): PadAssignment[] {
  return selectPadLayout(app.padLayouts.getState()).pads;
}

/** Throws `UserFacingError` if the pad is empty. */
export function requirePadSample(app: AppStores, { sampleId }: PadAssignment): Sample {
  const sample = app.samples.getRecord(sampleId);
  if (!sample) {
    throw new UserFacingError('This pad is empty', { detail: 'Choose a sound for it first.' });
  }
  return sample;
}

/** Undefined after the pack that the pads came from has been deleted. */
export function getCurrentPack(app: AppStores): Pack | undefined {
  return app.packs.getRecord(selectPadLayout(app.padLayouts.getState()).packId);
}

/** Puts each of `changedPads` at its `padIndex`. */
export function updatePads(app: AppStores, changedPads: readonly PadAssignment[]): void {
  if (changedPads.length === 0) {
    return;
  }
  const layout = selectPadLayout(app.padLayouts.getState());
  const pads = layout.pads.map(
    (pad) => changedPads.find(({ padIndex }) => padIndex === pad.padIndex) ?? pad,
  );
  app.padLayouts.updateRecord({ ...layout, pads });
}

export function updatePad(app: AppStores, padIndex: number, changes: Partial<PadAssignment>): void {
  updatePads(app, [{ ...getPads(app)[padIndex], ...changes }]);
}

/** Replaces all pads with those of `pack`, without asking. */
export function setCurrentPack(app: AppStores, pack: Pack): void {
  app.padLayouts.updateRecord(createPadLayout(pack));
  app.settings.updateSettings({ currentPackId: pack.id });
}

/** Like `setCurrentPack`, and saves `pack` too. On failure it changes nothing and rejects. */
export async function saveAsCurrentPack(app: AppStores, pack: Pack): Promise<void> {
  await app.writer.saveTogether([
    app.packs.prepareSave([pack]),
    app.padLayouts.prepareSave([createPadLayout(pack)]),
  ]);
  app.settings.updateSettings({ currentPackId: pack.id });
}

export function hasUnsavedPadEdits(
  pads: readonly PadAssignment[],
  pack: Pack | undefined,
): boolean {
  return !pack || pads.some((pad) => !isSamePad(pad, pack.pads[pad.padIndex]));
}

/** Treats an undefined property like an absent one, as JSON does. */
export function isSamePad(first: PadAssignment, second: PadAssignment): boolean {
  return isEqual(omitBy(first, isUndefined), omitBy(second, isUndefined));
}
