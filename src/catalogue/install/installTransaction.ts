import { chunk } from 'es-toolkit';
import { z } from 'zod';

import { deleteIfExists, moveFile } from '@/src/storage/fileOperations';
import type { FileStore } from '@/src/storage/fileStore';
import { createRecordRepository, type RecordRepository } from '@/src/storage/recordRepository';
import { idSchema } from '@/src/storage/records/fields';
import { packSchema, type Pack } from '@/src/storage/records/pack';
import type { Sample } from '@/src/storage/records/sample';
import type { Sequence } from '@/src/storage/records/sequence';
import { createId } from '@/src/utils/createId';
import { createCheckpoint, type TaskOptions } from '@/src/utils/job';

import type { LibraryRecords } from './libraryRecords';

const JOURNALS_DIRECTORY = 'install-journals';

/** A phone writes a record synchronously, so a larger batch would hold up the pads. */
const RECORDS_PER_BATCH = 8;

type Collection<Item> = {
  getRecord(id: string): Item | undefined;
  loadRecords(ids: string[]): Promise<void>;
  saveRecords(records: Item[]): Promise<void>;
  deleteRecords(ids: string[]): Promise<void>;
};

/** The part of the app's stores that an install writes to. */
type InstallTarget = {
  services: { files: FileStore };
  samples: Collection<Sample>;
  packs: Collection<Pack>;
  sequences: Collection<Sequence>;
};

type AudioMove = { extractedPath: string; filePath: string };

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

/** Adds all of the staged install to the library, or none of it after a failure, cancel or kill. */
export async function commitInstall(
  target: InstallTarget,
  { audioMoves, newRecords, updatedPack }: StagedInstall,
  options?: TaskOptions,
): Promise<void> {
  const { files } = target.services;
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
    ...listSaveSteps(target.samples, samples),
    ...listSaveSteps(target.packs, packs),
    ...listSaveSteps(target.sequences, sequences),
    ...listSaveSteps(target.packs, updatedPack ? [updatedPack] : []),
  ];
  const passCheckpoint = createCheckpoint(options);

  await journals.saveRecord(journal);
  try {
    for (const [stepIndex, runStep] of steps.entries()) {
      await passCheckpoint(stepIndex / steps.length);
      await runStep();
    }
    await journals.deleteRecord(journal.id);
  } catch (error) {
    await resolveJournal(target, journal);
    throw error;
  }
}

/** Rolls back the installs that a kill interrupted. Call it before the library is loaded. */
export async function recoverInterruptedInstalls(target: InstallTarget): Promise<void> {
  const journals = createJournalRepository(target.services.files);
  const { records } = await journals.readAllRecords();
  for (const journal of records) {
    await resolveJournal(target, journal);
  }
}

function createJournalRepository(files: FileStore): RecordRepository<Journal> {
  return createRecordRepository(files, JOURNALS_DIRECTORY, journalSchema);
}

function listSaveSteps<Item>(
  collection: Collection<Item>,
  records: Item[],
): (() => Promise<void>)[] {
  return chunk(records, RECORDS_PER_BATCH).map((batch) => () => collection.saveRecords(batch));
}

async function moveAudioIfMissing(
  files: FileStore,
  { extractedPath, filePath }: AudioMove,
): Promise<void> {
  if (!(await files.exists(filePath))) {
    await moveFile(files, extractedPath, filePath);
  }
}

async function resolveJournal(target: InstallTarget, journal: Journal): Promise<void> {
  if (!(await isUpdateComplete(target, journal))) {
    await deleteAdditions(target, journal);
  }
  await createJournalRepository(target.services.files).deleteRecord(journal.id);
}

/** An update overwrites the old pack record in its last step, so that step commits it. */
async function isUpdateComplete(
  { packs }: InstallTarget,
  { updatedPack }: Journal,
): Promise<boolean> {
  if (!updatedPack) {
    return false;
  }
  await packs.loadRecords([updatedPack.id]);
  return packs.getRecord(updatedPack.id)?.storeVersion === updatedPack.storeVersion;
}

/** Deletes in the reverse order of the writes, so that no record ever lacks what it refers to. */
async function deleteAdditions(target: InstallTarget, journal: Journal): Promise<void> {
  await target.sequences.deleteRecords(journal.sequenceIds);
  await target.packs.deleteRecords(journal.packIds);
  await target.samples.deleteRecords(journal.sampleIds);
  for (const audioPath of journal.audioPaths) {
    await deleteIfExists(target.services.files, audioPath);
  }
}
