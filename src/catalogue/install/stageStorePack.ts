import { probeAudio } from '@/src/audio/probeAudio';
import type { Pack } from '@/src/storage/records/pack';
import type { Sample } from '@/src/storage/records/sample';
import { createCheckpoint, type TaskOptions } from '@/src/utils/job';

import { createDamagedArchiveError } from '../archive/archiveFormat';
import type { ExtractedArchive } from '../archive/extractArchive';
import { remapPack } from '../archive/remapSampleIds';
import type { CatalogueEntry } from '../catalogueEntry';
import {
  getPackAudioEntryPath,
  STORE_PACK_FORMAT,
  type ManifestSample,
  type PackManifest,
} from '../packManifest';
import type { LibraryRecords } from './libraryRecords';
import type { StagedInstall } from './stagedInstall';
import { getStoreAudioPath, getStorePackId, getStoreSampleId } from './storePackFiles';

/** Validates an extracted pack against its manifest and works out what it adds to `library`. */
export async function stageStorePack(
  archive: ExtractedArchive<PackManifest>,
  entry: CatalogueEntry,
  library: LibraryRecords,
  options?: TaskOptions,
): Promise<StagedInstall> {
  const { manifest } = archive;
  if (manifest.id !== entry.id || manifest.version !== entry.version) {
    const detail = 'It isn’t the version that the store lists. Refresh and try again.';
    throw createDamagedArchiveError(STORE_PACK_FORMAT, detail);
  }

  const installedSamples = new Map(library.samples.map((sample) => [sample.id, sample]));
  const passCheckpoint = createCheckpoint(options);
  const sampleIdMap = new Map<string, string>();
  const samples: Sample[] = [];
  for (const manifestSample of manifest.samples) {
    await passCheckpoint(samples.length / manifest.samples.length);
    const sample = await readStoreSample(archive, manifestSample);
    sampleIdMap.set(manifestSample.id, sample.id);
    // An unchanged sample keeps its record too, since its family affects how a sequence ducks.
    samples.push(installedSamples.get(sample.id) ?? sample);
  }

  const pack = remapPack(createStorePack(manifest), sampleIdMap);
  const installedPack = library.packs.find(({ id }) => id === pack.id);
  return {
    audioMoves: samples.map(({ contentHash, filePath }) => ({
      extractedPath: archive.getExtractedPath(getPackAudioEntryPath(contentHash)),
      filePath,
    })),
    newRecords: {
      samples: samples.filter(({ id }) => !installedSamples.has(id)),
      // The user may have renamed the pack.
      packs: [{ ...pack, name: installedPack?.name ?? pack.name }],
      sequences: [],
    },
  };
}

async function readStoreSample(
  { manifest, readVerifiedEntry }: ExtractedArchive<PackManifest>,
  manifestSample: ManifestSample,
): Promise<Sample> {
  const { name, contentHash } = manifestSample;
  const bytes = await readVerifiedEntry(getPackAudioEntryPath(contentHash), contentHash, name);
  const packId = getStorePackId(manifest.id);
  const id = getStoreSampleId(packId, contentHash);
  return {
    ...manifestSample,
    ...probeAudio(bytes),
    id,
    source: 'store',
    packId,
    filePath: getStoreAudioPath(manifest.id, manifest.version, id),
    createdAt: new Date().toISOString(),
  };
}

/** The result still refers to samples by the manifest's own ids. */
function createStorePack(manifest: PackManifest): Pack {
  return {
    id: getStorePackId(manifest.id),
    name: manifest.title,
    origin: 'store',
    storeId: manifest.id,
    storeVersion: manifest.version,
    storeSampleIds: manifest.samples.map((sample) => sample.id),
    pads: manifest.pads,
    key: manifest.key,
    bpm: manifest.bpm,
    demo: manifest.demo,
    credit: manifest.collaborator,
    licence: manifest.licence,
    updatedAt: new Date().toISOString(),
  };
}
