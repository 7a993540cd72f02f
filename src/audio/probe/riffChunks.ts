import { createDataView, hasSignature } from './bytes';

const RIFF_HEADER_BYTES = 12;
const CHUNK_HEADER_BYTES = 8;
const CHUNK_ID_PATTERN = /^[\w ]{4}$/;

/** Real files have a few dozen chunks, but a run of zeros reads as millions of empty ones. */
const MAX_CHUNK_COUNT = 4096;

/** `offset` and `byteCount` describe the chunk's body, clamped to the file. */
export type RiffChunk = { id: string; offset: number; byteCount: number };

type RiffFile = { isLittleEndian: boolean; chunks: RiffChunk[] };

/** Lists the chunks up to the end of the file, as the size in the RIFF header is often wrong. */
export function readRiffChunks(bytes: Uint8Array, startOffset: number): RiffFile {
  const view = createDataView(bytes);
  const isLittleEndian = !hasSignature(bytes, startOffset, 'RIFX');

  function readChunkId(offset: number): string {
    return String.fromCharCode(...bytes.subarray(offset, offset + 4));
  }

  function isCompleteChunk(offset: number): boolean {
    const availableByteCount = bytes.length - offset - CHUNK_HEADER_BYTES;
    return (
      availableByteCount >= 0 &&
      CHUNK_ID_PATTERN.test(readChunkId(offset)) &&
      view.getUint32(offset + 4, isLittleEndian) <= availableByteCount
    );
  }

  function readChunk(headerOffset: number): RiffChunk {
    const id = readChunkId(headerOffset);
    const offset = headerOffset + CHUNK_HEADER_BYTES;
    const declaredByteCount = view.getUint32(headerOffset + 4, isLittleEndian);
    const availableByteCount = bytes.length - offset;
    // An interrupted recorder leaves a data size of 0 in front of its audio.
    if (id === 'data' && declaredByteCount === 0 && !isCompleteChunk(offset)) {
      return { id, offset, byteCount: availableByteCount };
    }
    return { id, offset, byteCount: Math.min(declaredByteCount, availableByteCount) };
  }

  function findNextHeaderOffset({ offset, byteCount }: RiffChunk): number {
    const endOffset = offset + byteCount;
    // Some writers omit the pad byte that must follow a body of odd length.
    const hasPadByte = byteCount % 2 === 1 && !isCompleteChunk(endOffset);
    return hasPadByte ? endOffset + 1 : endOffset;
  }

  const chunks: RiffChunk[] = [];
  let headerOffset = startOffset + RIFF_HEADER_BYTES;
  while (headerOffset + CHUNK_HEADER_BYTES <= bytes.length && chunks.length < MAX_CHUNK_COUNT) {
    const chunk = readChunk(headerOffset);
    chunks.push(chunk);
    headerOffset = findNextHeaderOffset(chunk);
  }
  return { isLittleEndian, chunks };
}
