import type { Sample } from '@/src/storage/records/sample';
import { UserFacingError } from '@/src/utils/errors';

import { findIncompatibilityReason } from './probe/compatibility';
import { readMp3Info } from './probe/readMp3Info';
import { isOggPage, readOggInfo } from './probe/readOggInfo';
import { isWavFile, readWavInfo } from './probe/readWavInfo';
import { skipId3Tags } from './probe/skipId3Tags';
import type { StreamInfo } from './probe/streamInfo';

// The ranges that a Web Audio buffer can hold.
const MIN_SAMPLE_RATE_HZ = 3000;
const MAX_SAMPLE_RATE_HZ = 768000;
const MAX_CHANNEL_COUNT = 32;

type ProbeResult = Pick<
  Sample,
  | 'format'
  | 'sampleRate'
  | 'bitDepth'
  | 'channels'
  | 'durationMs'
  | 'recordable'
  | 'incompatReason'
  | 'frameCount'
  | 'dataOffset'
>;

/**
 * Reads the properties of a WAV, MP3 or Ogg file from its content, without decoding it. Throws
 * `UserFacingError` for any other content, and for a file with no audio frames.
 */
export function probeAudio(bytes: Uint8Array): ProbeResult {
  const info = readStreamInfo(bytes);
  if (!info || !isPlayable(info)) {
    throw createUnsupportedFileError();
  }

  const { format, sampleRate, bitDepth, channels, frameCount } = info;
  const incompatReason = findIncompatibilityReason(info);
  const recordable = incompatReason === null;
  return {
    format,
    sampleRate,
    bitDepth,
    channels,
    durationMs: Math.round((frameCount * 1000) / sampleRate),
    recordable,
    incompatReason,
    frameCount,
    dataOffset: recordable ? info.dataOffset : null,
  };
}

export function createUnsupportedFileError(cause?: unknown): UserFacingError {
  return new UserFacingError('Unsupported or damaged file', {
    detail: 'Wubsmith plays WAV, MP3 and OGG audio. Try another file.',
    cause,
  });
}

function readStreamInfo(bytes: Uint8Array): StreamInfo | null {
  const offset = skipId3Tags(bytes, 0);
  if (isWavFile(bytes, offset)) {
    return readWavInfo(bytes, offset);
  }
  if (isOggPage(bytes, offset)) {
    return readOggInfo(bytes, offset);
  }
  return readMp3Info(bytes, offset);
}

function isPlayable({ sampleRate, channels, frameCount }: StreamInfo): boolean {
  const hasValidRate = sampleRate >= MIN_SAMPLE_RATE_HZ && sampleRate <= MAX_SAMPLE_RATE_HZ;
  const hasValidChannelCount = channels >= 1 && channels <= MAX_CHANNEL_COUNT;
  return hasValidRate && hasValidChannelCount && frameCount > 0;
}
