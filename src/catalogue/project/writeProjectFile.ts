import { attemptAsync, sum } from 'es-toolkit';

import type { ContentHasher } from '@/src/storage/contentHasher';
import type { FileStore } from '@/src/storage/fileStore';
import { requireFreeSpace } from '@/src/storage/freeSpace';
import { serializeRecord } from '@/src/storage/recordFormat';
import type { Sample } from '@/src/storage/records/sample';
import type { SampleFiles } from '@/src/storage/sampleFiles';
import { writeZip, type ZipSource } from '@/src/storage/zipWriter';
import { createCheckpoint, type TaskOptions } from '@/src/utils/job';

import {
  getAudioEntryPath,
  getRecordEntryPath,
  PROJECT_FILE_FORMAT,
  PROJECT_FORMAT_VERSION,
  type ProjectManifest,
  type RecordKind,
} from './projectFormat';
import { throwIfOverLimit } from '../archive/archiveFormat';
import { findContentsViolation } from '../archive/archiveLimits';
import { remapPack, remapSequence } from '../archive/remapSampleIds';
import type { LibraryRecords } from '../install/libraryRecords';

const WRITE_CHUNK_BYTES = 128 * 1024;

type ProjectServices = {
  files: FileStore;
  sampleFiles: Pick<SampleFiles, 'readBytes'>;
  hashContent: ContentHasher;
};

/** Audio is read on demand, so that only one sample is in memory at a time. */
type ProjectEntry = { path: string; byteCount: number; readBytes(): Promise<Uint8Array> };

/**
 * Writes `records` and their audio to `zipPath`. A sample whose audio is missing or damaged is
 * left out with its hits and pads, so that the file still opens, and is listed in the result.
 */
export async function writeProjectFile(
  services: ProjectServices,
  records: LibraryRecords,
  zipPath: string,
  options: TaskOptions = {},
): Promise<{ omittedSamples: Sample[] }> {
  const { signal } = options;
  const audioEntries = await listIntactAudio(services, records.samples, signal);
  const samples = [...audioEntries.keys()];
  const recordEntries = await listRecordEntries(services, { ...records, samples }, signal);
  const entries = [...recordEntries, ...audioEntries.values()];

  await requireCapacity(
    services.files,
    entries.map((entry) => entry.byteCount),
  );
  await writeZip(services.files, zipPath, createZipSources(entries, options));
  return { omittedSamples: records.samples.filter((sample) => !audioEntries.has(sample)) };
}

async function requireCapacity(files: FileStore, fileByteCounts: number[]): Promise<void> {
  const violation = findContentsViolation(fileByteCounts, PROJECT_FILE_FORMAT.limits);
  throwIfOverLimit(PROJECT_FILE_FORMAT, violation);
  await requireFreeSpace(files, sum(fileByteCounts));
}

async function listIntactAudio(
  { files, sampleFiles, hashContent }: ProjectServices,
  samples: readonly Sample[],
  signal: AbortSignal | undefined,
): Promise<Map<Sample, ProjectEntry>> {
  const passCheckpoint = createCheckpoint({ signal });

  // Sizes come first, so that an oversized project is refused before its audio is read.
  const fileByteCounts: number[] = [];
  for (const { source, filePath } of samples) {
    await passCheckpoint(0);
    if (source !== 'builtin' && (await files.exists(filePath))) {
      fileByteCounts.push(await files.getByteCount(filePath));
    }
  }
  await requireCapacity(files, fileByteCounts);

  const entries = new Map<Sample, ProjectEntry>();
  for (const sample of samples) {
    await passCheckpoint(0);
    const [, bytes] = await attemptAsync(() => sampleFiles.readBytes(sample));
    if (bytes && (await hashContent(bytes)) === sample.contentHash) {
      entries.set(sample, createAudioEntry(sampleFiles, sample, bytes.length));
    }
  }
  return entries;
}

function createAudioEntry(
  sampleFiles: Pick<SampleFiles, 'readBytes'>,
  sample: Sample,
  byteCount: number,
): ProjectEntry {
  return {
    path: getAudioEntryPath(sample),
    byteCount,
    readBytes: () => sampleFiles.readBytes(sample),
  };
}

/** Returns the manifest, followed by an entry for each record. */
async function listRecordEntries(
  { hashContent }: ProjectServices,
  { samples, packs, sequences }: LibraryRecords,
  signal: AbortSignal | undefined,
): Promise<ProjectEntry[]> {
  const passCheckpoint = createCheckpoint({ signal });
  const includedIds = new Map(samples.map(({ id }) => [id, id]));
  const entries: ProjectEntry[] = [];

  async function addRecords<Item extends { id: string; name: string }>(
    kind: RecordKind,
    records: readonly Item[],
    prepareRecord: (record: Item) => Item,
  ): Promise<ProjectManifest[RecordKind]> {
    const listings: ProjectManifest[RecordKind] = [];
    for (const record of records) {
      await passCheckpoint(0);
      const bytes = new TextEncoder().encode(serializeRecord(prepareRecord(record)));
      entries.push(createBytesEntry(getRecordEntryPath(kind, record.id), bytes));
      listings.push({ id: record.id, name: record.name, recordHash: await hashContent(bytes) });
    }
    return listings;
  }

  const manifest: ProjectManifest = {
    formatVersion: PROJECT_FORMAT_VERSION,
    samples: await addRecords('samples', samples, (sample) => sample),
    packs: await addRecords('packs', packs, (pack) => remapPack(pack, includedIds)),
    sequences: await addRecords('sequences', sequences, (sequence) =>
      remapSequence(sequence, includedIds),
    ),
  };
  const manifestBytes = new TextEncoder().encode(JSON.stringify(manifest));
  return [createBytesEntry(PROJECT_FILE_FORMAT.manifestPath, manifestBytes), ...entries];
}

function createBytesEntry(path: string, bytes: Uint8Array): ProjectEntry {
  return { path, byteCount: bytes.length, readBytes: async () => bytes };
}

function createZipSources(entries: readonly ProjectEntry[], options: TaskOptions): ZipSource[] {
  const passCheckpoint = createCheckpoint(options);
  const totalByteCount = sum(entries.map((entry) => entry.byteCount));
  let writtenByteCount = 0;

  return entries.map(({ path, readBytes }) => ({
    path,
    async writeContent(output) {
      const bytes = await readBytes();
      for (let offset = 0; offset < bytes.length; offset += WRITE_CHUNK_BYTES) {
        const chunk = bytes.subarray(offset, offset + WRITE_CHUNK_BYTES);
        await output.writeBytes(chunk);
        writtenByteCount += chunk.length;
        await passCheckpoint(writtenByteCount / totalByteCount);
      }
    },
  }));
}
