import { isEqual, isUndefined, omitBy } from 'es-toolkit';

import { probeAudio } from '@/src/audio/probeAudio';
import type { AppStores } from '@/src/state/appStores';
import { deleteIfExists } from '@/src/storage/fileOperations';
import { getSampleAudioPath, SAMPLES_DIRECTORY } from '@/src/storage/paths';
import { MAX_NAME_LENGTH } from '@/src/storage/records/fields';
import type { Sample } from '@/src/storage/records/sample';
import { hasAudioFile } from '@/src/storage/sampleFiles';
import { createId } from '@/src/utils/createId';
import { createCheckpoint, createSubtaskOptions, type TaskOptions } from '@/src/utils/job';
import { appendSuffix, createUniqueName } from '@/src/utils/text';

/** A `name` that is too long is shortened, and one that is taken gets a number. */
export type SampleDetails = Pick<Sample, 'name' | 'family' | 'key' | 'bpm' | 'recipe'>;

type SampleDraft = SampleDetails & {
  /** Writes a recordable WAV file, and returns its thumbnail peaks. */
  writeFile(filePath: string, options: TaskOptions): Promise<Sample['peaks']>;
};

/**
 * Returns a sample for each draft: one in the library with the same recipe or content, or else a
 * new one. A failure or a cancellation adds none of them and leaves no file. Their records are saved
 * with the pads or the sequence that the action changes next.
 */
export async function addMadeSamples(
  app: AppStores,
  drafts: readonly SampleDraft[],
  options: TaskOptions = {},
): Promise<Sample[]> {
  const { files } = app.services;
  const passCheckpoint = createCheckpoint(options);
  const samples: Sample[] = [];
  const newSamples: Sample[] = [];
  const writtenIds: string[] = [];

  async function resolveDraft(draft: SampleDraft, draftOptions: TaskOptions): Promise<Sample> {
    const library = [...app.samples.listRecords(), ...newSamples];
    const sameRecipe = library.filter(({ recipe }) => recipe && isEqual(recipe, draft.recipe));
    const rendered = await findSampleWithAudio(app, sameRecipe);
    if (rendered) {
      return rendered;
    }

    const id = createId();
    const takenNames = library.map((sample) => sample.name);
    const name = createUniqueName(draft.name, takenNames, MAX_NAME_LENGTH);
    writtenIds.push(id);
    const sample = await writeSample(app, id, { ...draft, name }, draftOptions);

    const sameContent = library.filter(({ contentHash }) => contentHash === sample.contentHash);
    const duplicate = await findSampleWithAudio(app, sameContent);
    if (duplicate) {
      return duplicate;
    }
    newSamples.push(sample);
    return sample;
  }

  try {
    await files.createDirectory(SAMPLES_DIRECTORY);
    for (const [index, draft] of drafts.entries()) {
      const endFraction = (index + 1) / drafts.length;
      const draftOptions = createSubtaskOptions(options, index / drafts.length, endFraction);
      samples.push(await resolveDraft(draft, draftOptions));
      await passCheckpoint(endFraction);
    }
    app.samples.stageRecords(newSamples);
    return samples;
  } finally {
    for (const id of writtenIds.filter((writtenId) => !app.samples.getRecord(writtenId))) {
      await deleteIfExists(files, getSampleAudioPath(id, 'wav'));
    }
  }
}

export function createDerivedName(sourceName: string, suffix: string): string {
  return appendSuffix(sourceName, ` ${suffix}`, MAX_NAME_LENGTH);
}

async function writeSample(
  { services }: AppStores,
  id: string,
  { writeFile, name, family, key, bpm, recipe }: SampleDraft,
  options: TaskOptions,
): Promise<Sample> {
  const filePath = getSampleAudioPath(id, 'wav');
  const peaks = await writeFile(filePath, options);
  // The platform hashes only whole arrays. By now the larger decoded audio can be freed.
  const bytes = await services.files.readBytes(filePath);
  return {
    ...probeAudio(bytes),
    ...omitBy({ family, key, bpm, recipe }, isUndefined),
    id,
    name,
    source: 'made',
    packId: null,
    filePath,
    createdAt: new Date().toISOString(),
    contentHash: await services.hashContent(bytes),
    peaks,
  };
}

async function findSampleWithAudio(
  { services }: AppStores,
  candidates: readonly Sample[],
): Promise<Sample | undefined> {
  for (const sample of candidates) {
    if (await hasAudioFile(services.files, sample)) {
      return sample;
    }
  }
  return undefined;
}
