import { groupBy, sortBy } from 'es-toolkit';

import type { FileStore } from '@/src/storage/fileStore';
import {
  createRecordRepository,
  type RecordBatch,
  type RecordRepository,
} from '@/src/storage/recordRepository';
import type { PadEvent, Sequence } from '@/src/storage/records/sequence';
import { takeSegmentSchema, type Take, type TakeSegment } from '@/src/storage/records/take';
import { createSerialQueue } from '@/src/utils/serialQueue';

import { applyTake } from './applyTake';

const JOURNAL_DIRECTORY = 'takes';

/** Only the last segment is ever rewritten, so this bounds the cost of a save. */
export const SEGMENT_EVENT_COUNT = 100;

/** Keeps one take on disk while it is recorded. Its events may only be appended. */
type TakeJournal = {
  saveTake(take: Take, openEvents: PadEvent[]): Promise<void>;
  deleteFiles(): Promise<void>;
};

type RecoveryDependencies = {
  files: FileStore;
  getSequence(sequenceId: string): Promise<Sequence | undefined>;
  updateSequence(sequence: Sequence): void;
};

/** `records` are the sequences that changed. Call `deleteJournals` once they are on disk. */
type Recovery = RecordBatch<Sequence> & { deleteJournals(): Promise<void> };

export function createTakeJournal(files: FileStore, sequenceName: string): TakeJournal {
  const repository = createSegmentRepository(files);
  const enqueue = createSerialQueue();
  const segmentIds = new Set<string>();
  let segmentIndex = 0;
  let firstEventIndex = 0;

  async function saveSegment(take: Take, openEvents: PadEvent[]): Promise<void> {
    const id = `${take.layer.id}-${segmentIndex}`;
    const events = take.layer.events.slice(firstEventIndex);
    segmentIds.add(id);
    await repository.saveRecord({
      id,
      name: sequenceName,
      segmentIndex,
      take: { ...take, layer: { ...take.layer, events } },
      openEvents,
    });
    if (events.length >= SEGMENT_EVENT_COUNT) {
      segmentIndex += 1;
      firstEventIndex += events.length;
    }
  }

  return {
    saveTake: (take, openEvents) => enqueue(() => saveSegment(take, openEvents)),
    deleteFiles: () => enqueue(() => deleteSegments(repository, [...segmentIds])),
  };
}

/** Adds every take that a kill interrupted to its sequence. A damaged segment is reported once. */
export async function recoverTakes({
  files,
  getSequence,
  updateSequence,
}: RecoveryDependencies): Promise<Recovery> {
  const repository = createSegmentRepository(files);
  const { records, damaged } = await repository.readAllRecords();
  const journals = groupBy(sortBy(records, ['segmentIndex']), ({ take }) => take.layer.id);
  const recoveredSequences: Sequence[] = [];

  for (const segments of Object.values(journals)) {
    const take = joinSegments(segments);
    // A take whose sequence is gone gets one with its layer's id, so a second recovery finds it.
    const sequence =
      (await getSequence(take.sequenceId)) ??
      (await getSequence(take.layer.id)) ??
      createBlankSequence(take.layer.id, segments[0].name);

    if (!sequence.layers.some((layer) => layer.id === take.layer.id)) {
      const recoveredSequence = applyTake(sequence, take);
      recoveredSequences.push(recoveredSequence);
      updateSequence(recoveredSequence);
    }
  }
  for (const { id } of damaged) {
    await repository.renameDamagedFile(id);
  }
  const segmentIds = records.map(({ id }) => id);
  return {
    records: recoveredSequences,
    damaged,
    deleteJournals: () => deleteSegments(repository, segmentIds),
  };
}

function createSegmentRepository(files: FileStore): RecordRepository<TakeSegment> {
  return createRecordRepository(files, JOURNAL_DIRECTORY, takeSegmentSchema);
}

async function deleteSegments(
  repository: RecordRepository<TakeSegment>,
  ids: string[],
): Promise<void> {
  for (const id of ids) {
    await repository.deleteRecord(id);
  }
}

function joinSegments(segments: TakeSegment[]): Take {
  const { take, openEvents } = segments[segments.length - 1];
  const events = segments.flatMap((segment) => segment.take.layer.events).concat(openEvents);
  return { ...take, layer: { ...take.layer, events } };
}

function createBlankSequence(id: string, name: string): Sequence {
  const createdAt = new Date().toISOString();
  return { id, name, lengthMs: 0, layers: [], createdAt, updatedAt: createdAt };
}
