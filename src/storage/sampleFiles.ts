import { UserFacingError } from '@/src/utils/errors';

import type { BundledSounds } from './bundledSounds';
import type { ByteReader, FileStore } from './fileStore';
import type { Sample } from './records/sample';

/** Reads a sample's audio file, whether it is bundled or in the document directory. */
export type SampleFiles = {
  /** Each call returns a new array. */
  readBytes(sample: Sample): Promise<Uint8Array<ArrayBuffer>>;
  openReader(sample: Sample): Promise<ByteReader>;
};

export function createSampleFiles(files: FileStore, bundledSounds: BundledSounds): SampleFiles {
  return {
    readBytes(sample) {
      const source = sample.source === 'builtin' ? bundledSounds : files;
      return nameSampleOnFailure(sample, source.readBytes(sample.filePath));
    },
    openReader(sample) {
      const reader =
        sample.source === 'builtin'
          ? bundledSounds.readBytes(sample.filePath).then(createArrayReader)
          : files.openReader(sample.filePath);
      return nameSampleOnFailure(sample, reader);
    },
  };
}

/** A built-in sample is bundled, so its audio is never missing. */
export async function hasAudioFile(files: FileStore, sample: Sample): Promise<boolean> {
  return sample.source === 'builtin' || files.exists(sample.filePath);
}

export function createMissingAudioError(sample: Sample, cause: unknown): UserFacingError {
  return new UserFacingError(`The audio for “${sample.name}” is missing or damaged`, { cause });
}

export function createArrayReader(bytes: Uint8Array): ByteReader {
  return {
    byteCount: bytes.length,
    readBytes: async (offset, length) => bytes.slice(offset, offset + length),
    close: async () => {},
  };
}

async function nameSampleOnFailure<Result>(sample: Sample, read: Promise<Result>): Promise<Result> {
  try {
    return await read;
  } catch (error) {
    throw createMissingAudioError(sample, error);
  }
}
