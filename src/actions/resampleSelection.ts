import { PAD_COLORS } from '@/constants/padColors';
import { getMixFrameCount } from '@/src/audio/mixer/mixRequest';
import { streamMix } from '@/src/audio/mixer/streamMix';
import { decodePcm, type Pcm } from '@/src/audio/pcm';
import type { Selection } from '@/src/audio/plan/selection';
import type { AppStores } from '@/src/state/appStores';
import { writeAudio } from '@/src/synth/frameRange';
import { assertFitsInMemory } from '@/src/synth/shape/lengthLimit';
import { createStereoAudio } from '@/src/synth/stereoAudio';
import { UserFacingError } from '@/src/utils/errors';
import type { TaskOptions } from '@/src/utils/job';

import { createDerivedName } from './addMadeSamples';
import type { ChopSound } from './chopToPads';
import { prepareMix } from './prepareExport';

/** Mixes `selection` as an export would, into a sound for `chopToPads`. It writes no file. */
export async function resampleSelection(
  app: AppStores,
  sequenceId: string,
  selection: Selection,
  options?: TaskOptions,
): Promise<ChopSound> {
  await app.launch.waitForLibrary();
  const { sequence, request } = prepareMix(app, sequenceId, { ...selection, loopCount: 1 });
  const frameCount = getMixFrameCount(request);
  assertFitsInMemory(frameCount, 'Select a shorter part.');

  const audio = createStereoAudio(frameCount);
  let mixedFrameCount = 0;
  let isSilent = true;
  const appendBlock = (pcm: Pcm): void => {
    const block = decodePcm(pcm);
    writeAudio(audio, block, mixedFrameCount);
    mixedFrameCount += block.left.length;
    isSilent &&= pcm.every((value) => value === 0);
  };
  await streamMix(request, appendBlock, options);

  if (isSilent) {
    throw new UserFacingError('This selection is silent', {
      detail: 'Select a part with sound in it, or unmute a layer.',
    });
  }
  const name = createDerivedName(sequence.name, 'mix');
  return { name, audio, family: 'loops', bpm: sequence.bpm, color: PAD_COLORS.teal, gain: 1 };
}
