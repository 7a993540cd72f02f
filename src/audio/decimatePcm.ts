import { createStereoAudio, type StereoAudio } from '@/src/synth/stereoAudio';

import { BYTES_PER_FRAME, PCM_FULL_SCALE } from './pcm';
import { createDataView } from './probe/bytes';

const MAX_FRAME_COUNT = 32768;

/** Reads at most `MAX_FRAME_COUNT` evenly spaced frames of 16-bit stereo PCM. It is for drawing. */
export function decimatePcm(pcmBytes: Uint8Array): StereoAudio {
  // A tag or an unpadded chunk can leave the data at an odd offset, which Int16Array rejects.
  const view = createDataView(pcmBytes);
  const sourceFrameCount = pcmBytes.length / BYTES_PER_FRAME;
  const frameCount = Math.min(sourceFrameCount, MAX_FRAME_COUNT);
  const { left, right } = createStereoAudio(frameCount);
  for (let frame = 0; frame < frameCount; frame += 1) {
    const offset = Math.floor((frame * sourceFrameCount) / frameCount) * BYTES_PER_FRAME;
    left[frame] = view.getInt16(offset, true) / PCM_FULL_SCALE;
    right[frame] = view.getInt16(offset + 2, true) / PCM_FULL_SCALE;
  }
  return { left, right };
}
