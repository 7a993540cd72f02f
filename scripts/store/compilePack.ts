import { attempt } from 'es-toolkit';
import { strToU8, zipSync } from 'fflate';
import sharp from 'sharp';

import { BYTES_PER_FRAME, decodePcm } from '@/src/audio/pcm';
import { probeAudio } from '@/src/audio/probeAudio';
import { measureThumbnailPeaks } from '@/src/audio/thumbnailPeaks';
import { findContentsViolation, findZipSizeViolation } from '@/src/catalogue/archive/archiveLimits';
import {
  getPackAudioEntryPath,
  STORE_PACK_FORMAT,
  type ManifestSample,
  type PackManifest,
} from '@/src/catalogue/packManifest';
import type { StereoAudio } from '@/src/synth/stereoAudio';

import { computeSha256, getPackFile, InvalidPackError, type PackSource } from './packSource';
import { readSourceManifest, validateManifest, type SourceSample } from './sourceManifest';

const COVER_SIZE_PX = 600;
const COVER_JPEG_QUALITY = 88;

/** Zip timestamps are in local time, so this gives the same bytes in every time zone. */
const ARCHIVE_TIMESTAMP = new Date(2020, 0, 1, 12);

const { manifestPath, manifestSchema, limits } = STORE_PACK_FORMAT;

type CompiledPack = {
  manifest: PackManifest;
  archiveBytes: Uint8Array;
  coverBytes: Uint8Array;
  /** The SHA-256 of each source file, by its path in the pack. */
  fileHashes: Record<string, string>;
};

/** Validates a pack and builds its zip and cover. Rejects with `InvalidPackError`. */
export async function compilePack(source: PackSource): Promise<CompiledPack> {
  const packFiles = source.loadFiles();
  const sourceManifest = readSourceManifest(packFiles);
  const { id, cover } = sourceManifest;
  if (id !== source.storeId) {
    const cause = `id "${id}" must equal the directory name "${source.storeId}"`;
    throw new InvalidPackError(manifestPath, cause);
  }

  const sounds = sourceManifest.samples.map((sourceSample) => {
    const bytes = getPackFile(packFiles, sourceSample.file);
    return { file: sourceSample.file, bytes, sample: describeSample(sourceSample, bytes) };
  });
  const samples = sounds.map((sound) => sound.sample);
  const manifest = validateManifest(manifestSchema, { ...sourceManifest, samples });
  const coverImage = getPackFile(packFiles, cover);

  return {
    manifest,
    archiveBytes: zipWithinLimits({
      [manifestPath]: strToU8(JSON.stringify(manifest)),
      ...Object.fromEntries(
        sounds.map(({ sample, bytes }) => [getPackAudioEntryPath(sample.contentHash), bytes]),
      ),
    }),
    coverBytes: await encodeCover(cover, coverImage),
    fileHashes: {
      // The parsed form is hashed, so that reformatting the manifest needs no new version.
      [manifestPath]: computeSha256(JSON.stringify(sourceManifest)),
      [cover]: computeSha256(coverImage),
      ...Object.fromEntries(sounds.map(({ file, sample }) => [file, sample.contentHash])),
    },
  };
}

function describeSample({ file, ...fields }: SourceSample, bytes: Uint8Array): ManifestSample {
  const contentHash = computeSha256(bytes);
  if (fields.contentHash && fields.contentHash.toLowerCase() !== contentHash) {
    throw new InvalidPackError(file, `SHA-256 is ${contentHash}, expected ${fields.contentHash}`);
  }
  return { ...fields, contentHash, peaks: measureThumbnailPeaks(decodeRecordableWav(file, bytes)) };
}

function decodeRecordableWav(filePath: string, bytes: Uint8Array): StereoAudio {
  const [, properties] = attempt(() => probeAudio(bytes));
  if (!properties || properties.dataOffset === null) {
    const received = properties?.incompatReason ?? 'unreadable audio';
    const cause = `expected a 44,100 Hz 16-bit stereo WAV, received ${received}`;
    throw new InvalidPackError(filePath, cause);
  }
  const { dataOffset, frameCount } = properties;
  const data = new Uint8Array(
    bytes.subarray(dataOffset, dataOffset + frameCount * BYTES_PER_FRAME),
  );
  return decodePcm(new Int16Array(data.buffer));
}

function zipWithinLimits(entries: Record<string, Uint8Array>): Uint8Array {
  const fileByteCounts = Object.values(entries).map((bytes) => bytes.length);
  refuseIfOverLimit(findContentsViolation(fileByteCounts, limits));
  const archiveBytes = zipSync(entries, { mtime: ARCHIVE_TIMESTAMP });
  refuseIfOverLimit(findZipSizeViolation(archiveBytes.length, limits));
  return archiveBytes;
}

function refuseIfOverLimit(violation: string | null): void {
  if (violation !== null) {
    throw new InvalidPackError(manifestPath, `the app would refuse this pack. ${violation}`);
  }
}

async function encodeCover(filePath: string, image: Uint8Array): Promise<Uint8Array> {
  try {
    return await sharp(image)
      .autoOrient()
      .resize(COVER_SIZE_PX, COVER_SIZE_PX)
      .jpeg({ quality: COVER_JPEG_QUALITY, chromaSubsampling: '4:4:4', mozjpeg: true })
      .toBuffer();
  } catch (error) {
    throw new InvalidPackError(filePath, `expected a JPEG, PNG, WebP or SVG image (${error})`);
  }
}
