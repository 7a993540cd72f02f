import { z } from 'zod';

import { deleteIfExists } from '@/src/storage/fileOperations';
import type { FileStore } from '@/src/storage/fileStore';
import { createRecordRepository, type RecordRepository } from '@/src/storage/recordRepository';
import { idSchema } from '@/src/storage/records/fields';
import { packSchema, type Pack } from '@/src/storage/records/pack';
import { createId } from '@/src/utils/createId';
import { createCheckpoint, type TaskOptions } from '@/src/utils/job';

import type { LibraryRecords, LibraryStorage } from './libraryStorage';
import { deleteOrphanStoreAudio } from './storePackFiles';

const JOURNALS_DIRECTORY = 'install-journals';

export type AudioMove = { extractedPath: string; filePath: string };

/** The validated contents of a store pack or a project file, still in a temporary directory. */
export type StagedInstall = {
  /** Also lists audio that the library already has, which is restored if its file is missing. */
  audioMoves: AudioMove[];
  newRecords: LibraryRecords;
  /** Replaces the installed version of a store pack. */
  updatedPack?: Pack;
};

/** Lists what an install is about to add. It exists only until the install is complete. */
const journalSchema = z.object({
  id: idSchema,
  audioPaths: z.array(z.string()),
  sampleIds: z.array(idSchema),
  packIds: z.array(idSchema),
  sequenceIds: z.array(idSchema),
  updatedPack: packSchema.optional(),
});

type Journal = z.infer<typeof journalSchema>;

/** Adds all of `install` to the stored library, or none of it after a failure, cancel or kill. */
export async function commitInstall(
  storage: LibraryStorage,
  { audioMoves, newRecords, updatedPack }: StagedInstall,
  options?: TaskOptions,
): Promise<void> {
  const { files, repositories } = storage;
  const { samples, packs, sequences } = newRecords;
  const journals = createJournalRepository(files);
  const journal: Journal = {
    id: createId(),
    audioPaths: samples.map((sample) => sample.filePath),
    sampleIds: samples.map((sample) => sample.id),
    packIds: packs.map((pack) => pack.id),
    sequenceIds: sequences.map((sequence) => sequence.id),
    updatedPack,
  };
  const steps = [
    ...audioMoves.map((move) => () => moveAudioIfMissing(files, move)),
    ...samples.map((sample) => () => repositories.samples.saveRecord(sample)),
    ...packs.map((pack) => () => repositories.packs.saveRecord(pack)),
    ...sequences.map((sequence) => () => repositories.sequences.saveRecord(sequence)),
  ];
  const passCheckpoint = createCheckpoint(options);

  await journals.saveRecord(journal);
  try {
    for (const [stepIndex, runStep] of steps.entries()) {
      await passCheckpoint(stepIndex / steps.length);
      await runStep();
    }
    if (updatedPack) {
      await repositories.packs.saveRecord(updatedPack);
    }
  } catch (error) {
    await resolveJournal(storage, journal);
    throw error;
  }
  await journals.deleteRecord(journal.id);
}

/** Rolls back the installs that a kill interrupted. Call it before any record is read. */
export async function recoverInterruptedInstalls(storage: LibraryStorage): Promise<void> {
  const journals = createJournalRepository(storage.files);
  const { records } = await journals.readRecords(await journals.listIds());
  for (const journal of records) {
    await resolveJournal(storage, journal);
  }
}

function createJournalRepository(files: FileStore): RecordRepository<Journal> {
  return createRecordRepository(files, JOURNALS_DIRECTORY, journalSchema);
}

async function moveAudioIfMissing(
  files: FileStore,
  { extractedPath, filePath }: AudioMove,
): Promise<void> {
  if (!(await files.exists(filePath))) {
    await files.createDirectory(filePath.slice(0, filePath.lastIndexOf('/')));
    await files.movePath(extractedPath, filePath);
  }
}

async function resolveJournal(storage: LibraryStorage, journal: Journal): Promise<void> {
  if (!(await isUpdateComplete(storage, journal))) {
    await deleteAdditions(storage, journal);
  }
  await createJournalRepository(storage.files).deleteRecord(journal.id);
}

/** An update overwrites the old pack record in its last step, so that step commits it. */
async function isUpdateComplete(
  { repositories }: LibraryStorage,
  { updatedPack }: Journal,
): Promise<boolean> {
  if (!updatedPack) {
    return false;
  }
  const { records } = await repositories.packs.readRecords([updatedPack.id]);
  return records.some((pack) => pack.storeVersion === updatedPack.storeVersion);
}

/** Deletes in the reverse order of the writes, so that no record ever lacks what it refers to. */
async function deleteAdditions(storage: LibraryStorage, journal: Journal): Promise<void> {
  const { files, repositories } = storage;
  await Promise.all(journal.sequenceIds.map((id) => repositories.sequences.deleteRecord(id)));
  await Promise.all(journal.packIds.map((id) => repositories.packs.deleteRecord(id)));
  await Promise.all(journal.sampleIds.map((id) => repositories.samples.deleteRecord(id)));
  await Promise.all(journal.audioPaths.map((path) => deleteIfExists(files, path)));
  await deleteOrphanStoreAudio(storage);
}
