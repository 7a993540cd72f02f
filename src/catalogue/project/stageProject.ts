import { groupBy, omit } from 'es-toolkit';

import { getSampleAudioPath } from '@/src/storage/paths';
import type { Pack } from '@/src/storage/records/pack';
import type { Sample } from '@/src/storage/records/sample';
import { createId } from '@/src/utils/createId';
import type { Job } from '@/src/utils/job';

import { remapPack, remapSequence, type SampleIdMap } from '../archive/remapSampleIds';
import { storeIdSchema } from '../catalogueEntry';
import { getAudioEntryPath } from './projectFormat';
import { getPackKey, getSequenceKey, selectNewRecords } from './selectNewRecords';
import type { LibraryRecords } from '../install/libraryRecords';
import type { StagedInstall } from '../install/stagedInstall';
import { getStorePackId, getStoreSampleId } from '../install/storePackFiles';

/** A sample of the project file, and the library sample that will stand for it. */
type SampleMatch = { source: Sample; target: Sample; isNew: boolean };

/** Works out what `project` adds to `library`. It reuses what is there and replaces nothing. */
export function* stageProject(
  project: LibraryRecords,
  library: LibraryRecords,
  getExtractedPath: (entryPath: string) => string,
): Job<StagedInstall> {
  const storePacks = project.packs.filter((pack) => isUninstalledStorePack(pack, library));
  const storePackIds = new Set(storePacks.map((pack) => pack.id));
  const matches = matchSamples(project.samples, library.samples, storePackIds);
  const sampleIdMap = new Map(matches.map(({ source, target }) => [source.id, target.id]));
  const newSamples = matches.filter((match) => match.isNew).map((match) => match.target);

  const otherPacks = yield* selectNewRecords(
    project.packs.filter((pack) => !storePackIds.has(pack.id)),
    library.packs,
    (pack) => remapPack(pack, sampleIdMap),
    getPackKey,
  );
  const sequences = yield* selectNewRecords(
    project.sequences,
    library.sequences,
    (sequence) => remapSequence(sequence, sampleIdMap),
    getSequenceKey,
  );

  return {
    audioMoves: matches
      .filter(({ target }) => target.source !== 'builtin')
      .map(({ source, target }) => ({
        extractedPath: getExtractedPath(getAudioEntryPath(source)),
        filePath: target.filePath,
      })),
    newRecords: {
      samples: newSamples.map((sample) => remapRecipe(sample, sampleIdMap)),
      packs: [
        ...storePacks.map((pack) => remapPack(pack, sampleIdMap)),
        ...otherPacks.map(convertToUserPack),
      ],
      sequences,
    },
  };
}

/** Such a pack is restored under its store ids, so that the Store shows it as installed. */
function isUninstalledStorePack({ id, origin, storeId }: Pack, library: LibraryRecords): boolean {
  const validStoreId = storeIdSchema.safeParse(storeId).data;
  return (
    origin === 'store' &&
    validStoreId !== undefined &&
    id === getStorePackId(validStoreId) &&
    !library.packs.some((pack) => pack.id === id)
  );
}

function matchSamples(
  projectSamples: readonly Sample[],
  librarySamples: readonly Sample[],
  storePackIds: ReadonlySet<string>,
): SampleMatch[] {
  const samplesByHash: Record<string, Sample[] | undefined> = groupBy(
    librarySamples,
    (sample) => sample.contentHash,
  );
  return projectSamples.map((source) => {
    const candidates = samplesByHash[source.contentHash];
    if (!candidates) {
      return { source, target: createLibrarySample(source, storePackIds), isNew: true };
    }
    const target = candidates.find(({ id }) => id === source.id) ?? candidates[0];
    return { source, target, isNew: false };
  });
}

function createLibrarySample(sample: Sample, storePackIds: ReadonlySet<string>): Sample {
  const { packId, contentHash, format } = sample;
  if (packId !== null && storePackIds.has(packId)) {
    const id = getStoreSampleId(packId, contentHash);
    return { ...sample, id, source: 'store', filePath: getSampleAudioPath(id, format) };
  }
  const id = createId();
  const source = sample.source === 'made' ? 'made' : 'imported';
  return { ...sample, id, source, packId: null, filePath: getSampleAudioPath(id, format) };
}

function remapRecipe(sample: Sample, sampleIdMap: SampleIdMap): Sample {
  const { recipe } = sample;
  if (recipe?.kind !== 'shape') {
    return sample;
  }
  const sourceSampleId = sampleIdMap.get(recipe.sourceSampleId) ?? recipe.sourceSampleId;
  return { ...sample, recipe: { ...recipe, sourceSampleId } };
}

function convertToUserPack(pack: Pack): Pack {
  return { ...omit(pack, ['storeVersion', 'storeSampleIds']), origin: 'user', storeId: null };
}
