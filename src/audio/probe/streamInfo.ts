import type { Sample } from '@/src/storage/records/sample';

/** What the reader of one container format finds in a file. */
export type StreamInfo = Pick<
  Sample,
  'format' | 'sampleRate' | 'bitDepth' | 'channels' | 'frameCount'
> & {
  /** `linear` is little-endian integer or floating-point PCM. */
  encoding: 'linear' | 'bigEndian' | 'compressed';
  /** Byte offset of the audio data in the file. */
  dataOffset: number;
};
