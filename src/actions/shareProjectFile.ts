import { compact } from 'es-toolkit';

import {
  collectReferencedSampleIds,
  type LibraryRecords,
} from '@/src/catalogue/install/libraryRecords';
import { writeProjectFile } from '@/src/catalogue/project/writeProjectFile';
import type { AppRuntime } from '@/src/state/appRuntime';
import { getCurrentPack, getPads, hasUnsavedPadEdits } from '@/src/state/currentPads';
import { commitRunningTake } from '@/src/state/runningTake';
import type { Sample } from '@/src/storage/records/sample';
import { createSharedFileName } from '@/src/storage/sharedFileName';
import { createId } from '@/src/utils/createId';

import { CANCELLED, runAction, type ActionResult } from './runAction';
import { createPackFromPads } from './savePack';
import { shareTemporaryZip } from './shareTemporaryZip';

const UNSAVED_PADS_NAME = 'Unsaved pads';

export function shareSequenceFile(app: AppRuntime, sequenceId: string): Promise<ActionResult> {
  return runAction(app, async () => {
    commitRunningTake(app);
    const sequence = app.sequences.getRecord(sequenceId);
    return sequence ? shareRecords(app, sequence.name, { sequences: [sequence] }) : CANCELLED;
  });
}

export function sharePackFile(app: AppRuntime, packId: string): Promise<ActionResult> {
  return runAction(app, async () => {
    const pack = app.packs.getRecord(packId);
    return pack ? shareRecords(app, pack.name, { packs: [pack] }) : CANCELLED;
  });
}

/** Leaves out exports, Recently Deleted, and the built-in content that nothing else uses. */
export function shareLibraryBackup(app: AppRuntime): Promise<ActionResult> {
  return runAction(app, () => {
    commitRunningTake(app);
    const savedPacks = app.packs.listRecords().filter(({ origin }) => origin !== 'builtin');
    const unsavedPacks = hasUnsavedPadEdits(getPads(app), getCurrentPack(app))
      ? [createPackFromPads(app, { id: createId(), name: UNSAVED_PADS_NAME })]
      : [];
    return shareRecords(app, 'Library', {
      samples: app.samples.listRecords().filter(({ source }) => source !== 'builtin'),
      packs: [...savedPacks, ...unsavedPacks],
      sequences: app.sequences.listRecords().filter(({ deletedAt }) => !deletedAt),
    });
  });
}

async function shareRecords(
  app: AppRuntime,
  name: string,
  selection: Partial<LibraryRecords>,
): Promise<void> {
  const { services } = app;
  const records = addReferencedSamples(app, selection);
  await shareTemporaryZip(services, createSharedFileName(name, 'wubsmith.zip'), async (zipPath) => {
    const { omittedSamples } = await app.tasks.runTask('Preparing project file', (options) =>
      writeProjectFile(services, records, zipPath, options),
    );
    await reportOmittedSamples(app, omittedSamples);
  });
}

function addReferencedSamples(
  app: AppRuntime,
  { samples = [], packs = [], sequences = [] }: Partial<LibraryRecords>,
): LibraryRecords {
  const sampleIds = new Set([
    ...samples.map(({ id }) => id),
    ...collectReferencedSampleIds({ packs, sequences }),
  ]);
  return { samples: compact([...sampleIds].map(app.samples.getRecord)), packs, sequences };
}

async function reportOmittedSamples(app: AppRuntime, samples: readonly Sample[]): Promise<void> {
  if (samples.length > 0) {
    await app.dialogs.showAlert({
      title: 'Some sounds were left out',
      message: 'Their audio is missing or damaged on this phone. Everything else is in the file.',
      items: samples.map((sample) => sample.name),
    });
  }
}
