import { PAD_COLORS } from '@/constants/padColors';
import { loadSampleAudio } from '@/src/audio/source/sampleSource';
import type { AppStores } from '@/src/state/appStores';
import { getPads } from '@/src/state/currentPads';
import { UserFacingError } from '@/src/utils/errors';
import type { TaskOptions } from '@/src/utils/job';

import type { ChopSound } from './chopToPads';

/** Loads a sample for `chopToPads`, with the colour and gain of a pad that holds it. */
export async function loadChopSound(
  app: AppStores,
  sampleId: string,
  options?: TaskOptions,
): Promise<ChopSound> {
  await app.launch.waitForLibrary();
  const sample = app.samples.getRecord(sampleId);
  if (!sample) {
    throw new UserFacingError('This sound is no longer in your library');
  }

  const { name, family, key, bpm } = sample;
  const { color = PAD_COLORS.teal, gain = 1 } =
    getPads(app).find((pad) => pad.sampleId === sampleId) ?? {};
  const audio = await loadSampleAudio(app.services, sample, options);
  return { name, family, key, bpm, color, gain, audio };
}
