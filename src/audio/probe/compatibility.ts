import { SAMPLE_RATE_HZ } from '@/src/synth/stereoAudio';
import { formatInteger } from '@/src/utils/formatters';

import { BIT_DEPTH, CHANNEL_COUNT } from '../pcm';
import type { StreamInfo } from './streamInfo';

/** Names the first property that prevents recording: format, rate, depth, then channels. */
export function findIncompatibilityReason(info: StreamInfo): string | null {
  if (info.format !== 'wav') {
    return `${info.format.toUpperCase()} format`;
  }
  if (info.encoding === 'compressed') {
    return 'Compressed WAV format';
  }
  if (info.encoding === 'bigEndian') {
    return 'Big-endian WAV format';
  }
  if (info.sampleRate !== SAMPLE_RATE_HZ) {
    return `${formatInteger(info.sampleRate)} Hz sample rate`;
  }
  if (info.bitDepth !== BIT_DEPTH) {
    return `${info.bitDepth}-bit depth`;
  }
  if (info.channels !== CHANNEL_COUNT) {
    return info.channels === 1 ? 'Mono (1 channel)' : `${info.channels} channels`;
  }
  return null;
}
