import { SAMPLE_RATE_HZ, type StereoAudio } from '@/src/synth/stereoAudio';

import { BIT_DEPTH, BYTES_PER_FRAME, CHANNEL_COUNT, encodePcm, getPcmBytes } from './pcm';

export const WAV_HEADER_BYTES = 44;

/** The RIFF size field has 32 bits. */
export const MAX_WAV_FRAMES = Math.floor((2 ** 32 - 1 - WAV_HEADER_BYTES) / BYTES_PER_FRAME);

const CHUNK_HEADER_BYTES = 8;
const FORMAT_CHUNK_BYTES = 16;
const PCM_FORMAT_TAG = 1;

/** Returns the header of a 16-bit stereo WAV file with `frameCount` frames. */
export function createWavHeader(
  frameCount: number,
  sampleRate = SAMPLE_RATE_HZ,
): Uint8Array<ArrayBuffer> {
  const dataByteCount = frameCount * BYTES_PER_FRAME;
  const header = new Uint8Array(WAV_HEADER_BYTES);
  const view = new DataView(header.buffer);
  const encoder = new TextEncoder();

  header.set(encoder.encode('RIFF'), 0);
  view.setUint32(4, WAV_HEADER_BYTES - CHUNK_HEADER_BYTES + dataByteCount, true);
  header.set(encoder.encode('WAVEfmt '), 8);
  view.setUint32(16, FORMAT_CHUNK_BYTES, true);
  view.setUint16(20, PCM_FORMAT_TAG, true);
  view.setUint16(22, CHANNEL_COUNT, true);
  view.setUint32(24, sampleRate, true);
  view.setUint32(28, sampleRate * BYTES_PER_FRAME, true);
  view.setUint16(32, BYTES_PER_FRAME, true);
  view.setUint16(34, BIT_DEPTH, true);
  header.set(encoder.encode('data'), 36);
  view.setUint32(40, dataByteCount, true);
  return header;
}

export function encodeWav(audio: StereoAudio): Uint8Array<ArrayBuffer> {
  const data = getPcmBytes(encodePcm(audio));
  const file = new Uint8Array(WAV_HEADER_BYTES + data.length);
  file.set(createWavHeader(audio.left.length));
  file.set(data, WAV_HEADER_BYTES);
  return file;
}
