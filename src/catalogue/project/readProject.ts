import type { z } from 'zod';

import { probeAudio } from '@/src/audio/probeAudio';
import { parseRecord, type StoredRecord } from '@/src/storage/recordFormat';
import { packSchema } from '@/src/storage/records/pack';
import { sampleSchema, type Sample } from '@/src/storage/records/sample';
import { storedSequenceSchema } from '@/src/storage/records/storedSequence';
import { createCheckpoint, type TaskOptions } from '@/src/utils/job';

import {
  getAudioEntryPath,
  getRecordEntryPath,
  PROJECT_FILE_FORMAT,
  type ProjectManifest,
  type RecordKind,
} from './projectFormat';
import { createDamagedArchiveError, createNewerVersionError } from '../archive/archiveFormat';
import type { ExtractedArchive } from '../archive/extractArchive';
import { collectReferencedSampleIds, type LibraryRecords } from '../install/libraryRecords';

/** Returns the records of an extracted project file, once every record and sound is verified. */
export async function readProject(
  archive: ExtractedArchive<ProjectManifest>,
  options: TaskOptions = {},
): Promise<LibraryRecords> {
  const { signal } = options;
  const project = {
    samples: await readRecords(archive, 'samples', sampleSchema, signal),
    packs: await readRecords(archive, 'packs', packSchema, signal),
    sequences: await readRecords(archive, 'sequences', storedSequenceSchema, signal),
  };

  const sampleIds = new Set(project.samples.map((sample) => sample.id));
  if ([...collectReferencedSampleIds(project)].some((id) => !sampleIds.has(id))) {
    throw createDamagedArchiveError(PROJECT_FILE_FORMAT, 'One of its samples is missing.');
  }

  const passCheckpoint = createCheckpoint(options);
  const samples: Sample[] = [];
  for (const sample of project.samples) {
    await passCheckpoint(samples.length / project.samples.length);
    samples.push(await verifyAudio(archive, sample));
  }
  return { ...project, samples };
}

async function readRecords<Item extends StoredRecord>(
  { manifest, readVerifiedEntry }: ExtractedArchive<ProjectManifest>,
  kind: RecordKind,
  schema: z.ZodType<Item>,
  signal: AbortSignal | undefined,
): Promise<Item[]> {
  const passCheckpoint = createCheckpoint({ signal });
  const records: Item[] = [];
  for (const { id, name, recordHash } of manifest[kind]) {
    await passCheckpoint(0);
    const bytes = await readVerifiedEntry(getRecordEntryPath(kind, id), recordHash, name);
    const parsed = await parseRecord(id, new TextDecoder().decode(bytes), schema);
    if (parsed.status === 'damaged') {
      throw parsed.damage.reason === 'newerVersion'
        ? createNewerVersionError(PROJECT_FILE_FORMAT)
        : createUnreadableError(name);
    }
    records.push(parsed.record);
  }
  return records;
}

/** The audio properties come from the bytes, so a record cannot misdescribe its file. */
async function verifyAudio(
  { readVerifiedEntry }: ExtractedArchive<ProjectManifest>,
  sample: Sample,
): Promise<Sample> {
  const bytes = await readVerifiedEntry(getAudioEntryPath(sample), sample.contentHash, sample.name);
  const properties = probeAudio(bytes);
  if (properties.format !== sample.format) {
    throw createUnreadableError(sample.name);
  }
  return { ...sample, ...properties };
}

function createUnreadableError(recordName: string): Error {
  return createDamagedArchiveError(PROJECT_FILE_FORMAT, `“${recordName}” can’t be read.`);
}
