import { createDataView, hasSignature, readUint64 } from './bytes';
import { readRiffChunks, type RiffChunk } from './riffChunks';
import type { StreamInfo } from './streamInfo';

const CONTAINER_IDS = ['RIFF', 'RIFX', 'RF64'];
const PCM_FORMAT_TAG = 1;
const FLOAT_FORMAT_TAG = 3;
const EXTENSIBLE_FORMAT_TAG = 0xfffe;
const MIN_FLOAT_BIT_DEPTH = 32;
const MIN_FORMAT_CHUNK_BYTES = 16;
const EXTENSIBLE_FORMAT_CHUNK_BYTES = 40;
const MIN_DS64_CHUNK_BYTES = 16;

type WavFormat = {
  formatTag: number;
  channels: number;
  sampleRate: number;
  bytesPerSecond: number;
  bitDepth: number;
};

export function isWavFile(bytes: Uint8Array, offset: number): boolean {
  return (
    CONTAINER_IDS.some((id) => hasSignature(bytes, offset, id)) &&
    hasSignature(bytes, offset + 8, 'WAVE')
  );
}

/** Returns null if the format chunk or the data chunk is missing. */
export function readWavInfo(bytes: Uint8Array, startOffset: number): StreamInfo | null {
  const { isLittleEndian, chunks } = readRiffChunks(bytes, startOffset);
  const formatChunk = chunks.find((chunk) => chunk.id === 'fmt ');
  const dataChunk = chunks.find((chunk) => chunk.id === 'data');
  if (!formatChunk || formatChunk.byteCount < MIN_FORMAT_CHUNK_BYTES || !dataChunk) {
    return null;
  }

  const view = createDataView(bytes);
  const format = readFormatChunk(view, formatChunk, isLittleEndian);
  const dataByteCount = Math.min(dataChunk.byteCount, readRf64DataSize(view, chunks) ?? Infinity);
  return {
    format: 'wav',
    sampleRate: format.sampleRate,
    bitDepth: format.bitDepth === 0 ? null : format.bitDepth,
    channels: format.channels,
    frameCount: countFrames(format, dataByteCount),
    encoding: getEncoding(format, isLittleEndian),
    dataOffset: dataChunk.offset,
  };
}

function readFormatChunk(view: DataView, chunk: RiffChunk, isLittleEndian: boolean): WavFormat {
  const { offset, byteCount } = chunk;
  const declaredTag = view.getUint16(offset, isLittleEndian);
  const hasSubformat =
    declaredTag === EXTENSIBLE_FORMAT_TAG && byteCount >= EXTENSIBLE_FORMAT_CHUNK_BYTES;
  return {
    formatTag: hasSubformat ? view.getUint16(offset + 24, isLittleEndian) : declaredTag,
    channels: view.getUint16(offset + 2, isLittleEndian),
    sampleRate: view.getUint32(offset + 4, isLittleEndian),
    bytesPerSecond: view.getUint32(offset + 8, isLittleEndian),
    bitDepth: view.getUint16(offset + 14, isLittleEndian),
  };
}

/** RF64 keeps the size of its data chunk in a ds64 chunk, where 0 means that it is unknown. */
function readRf64DataSize(view: DataView, chunks: RiffChunk[]): number | null {
  const sizeChunk = chunks.find((chunk) => chunk.id === 'ds64');
  if (!sizeChunk || sizeChunk.byteCount < MIN_DS64_CHUNK_BYTES) {
    return null;
  }
  const byteCount = readUint64(view, sizeChunk.offset + 8);
  return byteCount === 0 ? null : byteCount;
}

function isUncompressed({ formatTag, bitDepth }: WavFormat): boolean {
  const isFloat = formatTag === FLOAT_FORMAT_TAG && bitDepth >= MIN_FLOAT_BIT_DEPTH;
  return formatTag === PCM_FORMAT_TAG || isFloat;
}

function getEncoding(format: WavFormat, isLittleEndian: boolean): StreamInfo['encoding'] {
  if (!isUncompressed(format)) {
    return 'compressed';
  }
  return isLittleEndian ? 'linear' : 'bigEndian';
}

/** Exact for PCM, and estimated from the byte rate for compressed audio. */
function countFrames(format: WavFormat, dataByteCount: number): number {
  const bytesPerFrame = isUncompressed(format)
    ? format.channels * Math.ceil(format.bitDepth / 8)
    : format.bytesPerSecond / format.sampleRate;
  return bytesPerFrame > 0 ? Math.floor(dataByteCount / bytesPerFrame) : 0;
}
