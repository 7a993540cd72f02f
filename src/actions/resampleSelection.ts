import { PAD_COLORS } from '@/constants/padColors';
import { createMixSource } from '@/src/audio/mixer/mixSource';
import { streamMix } from '@/src/audio/mixer/streamMix';
import { decodePcm, type Pcm } from '@/src/audio/pcm';
import { planSequence } from '@/src/audio/plan/planSequence';
import { resolveSelection, validateSelection, type Selection } from '@/src/audio/plan/selection';
import type { AppStores } from '@/src/state/appStores';
import { writeAudio } from '@/src/synth/frameRange';
import { assertFitsInMemory } from '@/src/synth/shape/lengthLimit';
import { createStereoAudio } from '@/src/synth/stereoAudio';
import { UserFacingError } from '@/src/utils/errors';
import type { TaskOptions } from '@/src/utils/job';

import { createDerivedName } from './addMadeSamples';
import type { ChopSound } from './chopToPads';

/** Mixes `selection` as an export would, into a sound for `chopToPads`. It writes no file. */
export async function resampleSelection(
  app: AppStores,
  sequenceId: string,
  selection: Selection,
  options?: TaskOptions,
): Promise<ChopSound> {
  await app.launch.waitForLibrary();
  const sequence = app.sequences.getRecord(sequenceId);
  if (!sequence) {
    throw new UserFacingError('This sequence has been deleted');
  }
  const selectionProblem = validateSelection(selection, sequence.lengthMs);
  if (selectionProblem !== null) {
    throw new UserFacingError('This selection can’t be used', { detail: `${selectionProblem}.` });
  }
  const range = resolveSelection(selection, sequence);
  const frameCount = range.endFrame - range.startFrame;
  assertFitsInMemory(frameCount, 'Select a shorter part.');

  const samples = app.samples.getState().records;
  const source = createMixSource(samples, app.services.sampleFiles);
  const audio = createStereoAudio(frameCount);
  let mixedFrameCount = 0;
  let isSilent = true;
  const appendBlock = (pcm: Pcm): void => {
    const block = decodePcm(pcm);
    writeAudio(audio, block, mixedFrameCount);
    mixedFrameCount += block.left.length;
    isSilent &&= pcm.every((value) => value === 0);
  };
  const plan = planSequence(sequence, samples);
  await streamMix({ plan, range, loopCount: 1, source }, appendBlock, options);

  if (isSilent) {
    throw new UserFacingError('This selection is silent', {
      detail: 'Select a part with sound in it, or unmute a layer.',
    });
  }
  const name = createDerivedName(sequence.name, 'mix');
  return { name, audio, family: 'loops', bpm: sequence.bpm, color: PAD_COLORS.teal, gain: 1 };
}
