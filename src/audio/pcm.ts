import { createStereoAudio, type StereoAudio } from '@/src/synth/stereoAudio';

export const CHANNEL_COUNT = 2;
export const BIT_DEPTH = 16;
export const BYTES_PER_FRAME = (CHANNEL_COUNT * BIT_DEPTH) / 8;
export const PCM_FULL_SCALE = 32768;

/** Interleaved 16-bit stereo frames: left, right, left, right. */
export type Pcm = Int16Array<ArrayBuffer>;

/** Rounds to 16 bits and clips at full scale. */
export function encodePcm({ left, right }: StereoAudio): Pcm {
  const pcm = new Int16Array(left.length * CHANNEL_COUNT);
  writeChannel(left, pcm, 0);
  writeChannel(right, pcm, 1);
  return pcm;
}

export function decodePcm(pcm: Pcm): StereoAudio {
  const frameCount = pcm.length / CHANNEL_COUNT;
  const { left, right } = createStereoAudio(frameCount);
  for (let frame = 0; frame < frameCount; frame += 1) {
    left[frame] = pcm[2 * frame] / PCM_FULL_SCALE;
    right[frame] = pcm[2 * frame + 1] / PCM_FULL_SCALE;
  }
  return { left, right };
}

/** Returns a view, not a copy. WAV data is little-endian, as is every supported device. */
export function getPcmBytes(pcm: Pcm): Uint8Array<ArrayBuffer> {
  return new Uint8Array(pcm.buffer, pcm.byteOffset, pcm.byteLength);
}

function writeChannel(values: Float32Array, pcm: Pcm, channelIndex: number): void {
  const { round, min, max } = Math;
  const frameCount = values.length;
  for (let frame = 0; frame < frameCount; frame += 1) {
    const value = round(values[frame] * PCM_FULL_SCALE);
    pcm[2 * frame + channelIndex] = max(-PCM_FULL_SCALE, min(PCM_FULL_SCALE - 1, value));
  }
}
