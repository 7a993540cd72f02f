import type { AudioEngine } from '@/src/audio/engine/audioEngine';
import { preloadVoices } from '@/src/audio/engine/preloader';
import type { VoiceSource } from '@/src/audio/engine/scheduler';
import { listVoicesInRange } from '@/src/audio/plan/passes';
import { planSequenceInSteps } from '@/src/audio/plan/planSequence';
import { getVoiceSample } from '@/src/audio/plan/voice';
import type { SampleMap } from '@/src/storage/records/sample';
import type { Sequence } from '@/src/storage/records/sequence';
import { runJob, type TaskOptions } from '@/src/utils/job';

/** Plans `sequence` in time slices and loads its first sounds, so that Play has neither to do. */
export async function preloadSequence(
  engine: AudioEngine,
  sequence: Sequence,
  samples: SampleMap,
  options?: TaskOptions,
): Promise<void> {
  const plan = await runJob(planSequenceInSteps(sequence, samples), options);
  const source: VoiceSource = {
    listVoices: (range) => listVoicesInRange(plan, range, Infinity),
    getSound: (voice) => getVoiceSample(voice, samples),
  };
  await preloadVoices(engine, source, 0);
}
