import { MAX_NAME_LENGTH } from '@/src/storage/records/fields';
import { packSchema, type Pack } from '@/src/storage/records/pack';
import { sequenceSchema, type Sequence } from '@/src/storage/records/sequence';
import { createId } from '@/src/utils/createId';
import type { Job } from '@/src/utils/job';
import { createUniqueName } from '@/src/utils/text';

// Parsing puts the fields in the schema's order, so that equal records give equal JSON.
const padsKeySchema = packSchema.shape.pads;
const sequenceKeySchema = sequenceSchema.omit({ id: true, name: true });

/** Identifies a pack on any phone. Opening a project file may change its id and name. */
export function getPackKey({ origin, updatedAt, pads }: Pack): string {
  // A store pack is stamped when it is installed, so its `updatedAt` differs between phones.
  return JSON.stringify([origin === 'store' ? null : updatedAt, padsKeySchema.parse(pads)]);
}

/** Identifies a sequence on any phone. Opening a project file may change its id and name. */
export function getSequenceKey(sequence: Sequence): string {
  return JSON.stringify(sequenceKeySchema.parse(sequence));
}

/** Returns the records that the library lacks, with new ids and names that it does not use yet. */
export function* selectNewRecords<Item extends Pack | Sequence>(
  projectRecords: readonly Item[],
  libraryRecords: readonly Item[],
  remapRecord: (record: Item) => Item,
  getRecordKey: (record: Item) => string,
): Job<Item[]> {
  // A key is costly, so it is computed only for the library records that can match.
  const projectIds = new Set(projectRecords.map((record) => record.id));
  const projectTimestamps = new Set(projectRecords.map((record) => record.updatedAt));
  const candidates = libraryRecords.filter(
    ({ id, updatedAt }) => projectIds.has(id) || projectTimestamps.has(updatedAt),
  );
  const libraryKeys = new Set<string>();
  for (const record of candidates) {
    libraryKeys.add(getRecordKey(record));
    yield 0;
  }

  const takenNames = new Set(libraryRecords.map((record) => record.name));
  const newRecords: Item[] = [];
  for (const [recordIndex, projectRecord] of projectRecords.entries()) {
    const record = remapRecord(projectRecord);
    if (!libraryKeys.has(getRecordKey(record))) {
      const name = takenNames.has(record.name)
        ? createUniqueName(record.name, takenNames, MAX_NAME_LENGTH)
        : record.name;
      takenNames.add(name);
      newRecords.push({ ...record, id: createId(), name });
    }
    yield recordIndex / projectRecords.length;
  }
  return newRecords;
}
