import type { Sample } from '@/src/storage/records/sample';
import type { SampleFiles } from '@/src/storage/sampleFiles';
import { countSampleFrames } from '@/src/synth/resample/resampleSpecs';
import { assertFitsInMemory } from '@/src/synth/shape/lengthLimit';
import type { StereoAudio } from '@/src/synth/stereoAudio';
import type { TaskOptions } from '@/src/utils/job';

import type { AudioEngine } from '../engine/audioEngine';
import { decodePcm } from '../pcm';
import { openPcmReader } from '../pcmReader';
import { createResampledSource, readSourceRange, type AudioSource } from './audioSource';

type SampleServices = { engine: AudioEngine; sampleFiles: SampleFiles };

/** Reads a recordable sample from its PCM, and decodes any other whole. Close the source after. */
export async function openSampleSource(
  { engine, sampleFiles }: SampleServices,
  sample: Sample,
): Promise<AudioSource> {
  const frameCount = countSampleFrames(sample);
  if (!sample.recordable) {
    const source = await createResampledSource(
      await engine.decodeSample(sample),
      sample.sampleRate,
    );
    // Decoders disagree about codec padding, so the record's length holds on every platform.
    return { ...source, frameCount };
  }

  const reader = await openPcmReader(sampleFiles, sample);
  return {
    frameCount,
    readBlock: async ({ startFrame, endFrame }) =>
      decodePcm(await reader.readFrames(startFrame, endFrame - startFrame)),
    close: () => reader.close(),
  };
}

/** Runs `task` with the source of `sample`, which is closed whether `task` resolves or rejects. */
export async function runWithSampleSource<Result>(
  services: SampleServices,
  sample: Sample,
  task: (source: AudioSource) => Promise<Result>,
): Promise<Result> {
  const source = await openSampleSource(services, sample);
  try {
    return await task(source);
  } finally {
    await source.close();
  }
}

/** Loads the whole of any sample as 44,100 Hz stereo. Rejects at once past the length limit. */
export async function loadSampleAudio(
  services: SampleServices,
  sample: Sample,
  options?: TaskOptions,
): Promise<StereoAudio> {
  assertFitsInMemory(countSampleFrames(sample), 'Trim it in Shape first.');
  return runWithSampleSource(services, sample, (source) =>
    readSourceRange(source, { startFrame: 0, endFrame: source.frameCount }, options),
  );
}
