import { BYTES_PER_FRAME } from '@/src/audio/pcm';
import { createMemorySource } from '@/src/audio/source/audioSource';
import { writeSourceAsWav } from '@/src/audio/source/writeSourceAsWav';
import { measureThumbnailPeaks } from '@/src/audio/thumbnailPeaks';
import type { AppStores } from '@/src/state/appStores';
import { requireFreeSpace } from '@/src/storage/freeSpace';
import type { Sample } from '@/src/storage/records/sample';
import type { StereoAudio } from '@/src/synth/stereoAudio';
import type { TaskOptions } from '@/src/utils/job';

import { addMadeSamples, type SampleDetails } from './addMadeSamples';

export type MadeSound = SampleDetails & {
  /** Called for one sound at a time, and not at all if the library has the same `recipe`. */
  renderAudio(options: TaskOptions): Promise<StereoAudio> | StereoAudio;
};

/** Renders `sounds` and adds them as `addMadeSamples` does. Returns their samples in order. */
export function saveMadeSamples(
  app: AppStores,
  sounds: readonly MadeSound[],
  options?: TaskOptions,
): Promise<Sample[]> {
  const { files } = app.services;
  const drafts = sounds.map(({ renderAudio, ...details }) => ({
    ...details,
    async writeFile(filePath: string, soundOptions: TaskOptions): Promise<Sample['peaks']> {
      const audio = await renderAudio(soundOptions);
      await requireFreeSpace(files, audio.left.length * BYTES_PER_FRAME);
      const writer = await files.openWriter(filePath);
      await writeSourceAsWav(createMemorySource(audio), writer, { signal: soundOptions.signal });
      return measureThumbnailPeaks(audio);
    },
  }));
  return addMadeSamples(app, drafts, options);
}

export async function saveMadeSample(
  app: AppStores,
  sound: MadeSound,
  options?: TaskOptions,
): Promise<Sample> {
  const [sample] = await saveMadeSamples(app, [sound], options);
  return sample;
}
