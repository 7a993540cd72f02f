import type { StereoAudio } from '@/src/synth/stereoAudio';
import type { Job } from '@/src/utils/job';

const BLOCK_FRAMES = 16384;

/**
 * Mono and stereo share the arrays of `channels`. The channel order of a surround file depends on
 * its format, so it becomes the average of its channels.
 */
export function* mixToStereo(channels: readonly Float32Array[]): Job<StereoAudio> {
  if (channels.length <= 2) {
    return { left: channels[0], right: channels[channels.length - 1] };
  }
  const mix = new Float32Array(channels[0].length);
  for (let startFrame = 0; startFrame < mix.length; startFrame += BLOCK_FRAMES) {
    const block = mix.subarray(startFrame, startFrame + BLOCK_FRAMES);
    for (const channel of channels) {
      addScaled(block, channel.subarray(startFrame), 1 / channels.length);
    }
    yield startFrame / mix.length;
  }
  return { left: mix, right: mix };
}

function addScaled(sums: Float32Array, values: Float32Array, gain: number): void {
  for (let frame = 0; frame < sums.length; frame += 1) {
    sums[frame] += values[frame] * gain;
  }
}
