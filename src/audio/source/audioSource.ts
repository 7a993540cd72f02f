import { splitRange, viewRange, writeAudio, type FrameRange } from '@/src/synth/frameRange';
import { resampleRange } from '@/src/synth/resample/resampleAudio';
import { countResampledFrames, createConversionSpec } from '@/src/synth/resample/resampleSpecs';
import { buildSincTable } from '@/src/synth/resample/sincTable';
import { createStereoAudio, type StereoAudio } from '@/src/synth/stereoAudio';
import { createCheckpoint, runJob, type TaskOptions } from '@/src/utils/job';

/** Decoding or encoding a block takes a few milliseconds on Hermes. */
export const SOURCE_BLOCK_FRAMES = 16384;

/** Random access to a sound as 44,100 Hz stereo, wherever and however it is stored. */
export type AudioSource = {
  frameCount: number;
  /** `range` lies inside the sound and is short. The result must not be modified. */
  readBlock(range: FrameRange): Promise<StereoAudio>;
  close(): Promise<void>;
};

export function createMemorySource(audio: StereoAudio): AudioSource {
  return {
    frameCount: audio.left.length,
    readBlock: async (range) => viewRange(audio, range),
    close: async () => {},
  };
}

/** Resamples `input` from `rateHz` as it is read, so no second copy of a long file is held. */
export async function createResampledSource(
  input: StereoAudio,
  rateHz: number,
): Promise<AudioSource> {
  const table = await runJob(buildSincTable(createConversionSpec(rateHz)));
  return {
    frameCount: countResampledFrames(input.left.length, table),
    readBlock: (range) => runJob(resampleRange(input, table, range)),
    close: async () => {},
  };
}

/** Returns a new copy of `range`. The caller checks first that it fits in memory. */
export async function readSourceRange(
  source: AudioSource,
  range: FrameRange,
  options?: TaskOptions,
): Promise<StereoAudio> {
  const passCheckpoint = createCheckpoint(options);
  const audio = createStereoAudio(range.endFrame - range.startFrame);
  for (const block of splitRange(range, SOURCE_BLOCK_FRAMES)) {
    const offset = block.startFrame - range.startFrame;
    await passCheckpoint(offset / audio.left.length);
    writeAudio(audio, await source.readBlock(block), offset);
  }
  return audio;
}
