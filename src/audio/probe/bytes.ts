/** Bounds the time spent on a large file that holds no audio. */
const MAX_SEARCHED_BYTES = 512 * 1024;

/** Returns the offset of the first match at or after `startOffset`, or else the end of the file. */
export type SyncSearch = (startOffset: number) => number;

export function createDataView(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

/** Reads a little-endian integer. Values above 2 ** 53 are rounded. */
export function readUint64(view: DataView, offset: number): number {
  return view.getUint32(offset, true) + view.getUint32(offset + 4, true) * 2 ** 32;
}

/** Tells whether the ASCII `signature` is at `offset`. It is false past the end of `bytes`. */
export function hasSignature(bytes: Uint8Array, offset: number, signature: string): boolean {
  for (let index = 0; index < signature.length; index += 1) {
    if (bytes[offset + index] !== signature.charCodeAt(index)) {
      return false;
    }
  }
  return true;
}

/**
 * Creates a search for a `syncByte` whose offset `isMatch` accepts, to step over stray or damaged
 * bytes. All of its calls share one budget of `MAX_SEARCHED_BYTES`.
 */
export function createSyncSearch(
  bytes: Uint8Array,
  syncByte: number,
  isMatch: (offset: number) => boolean,
): SyncSearch {
  let remainingByteCount = MAX_SEARCHED_BYTES;
  return (startOffset) => {
    const endOffset = Math.min(bytes.length, startOffset + remainingByteCount);
    for (let offset = startOffset; offset < endOffset; offset += 1) {
      if (bytes[offset] === syncByte && isMatch(offset)) {
        remainingByteCount -= offset - startOffset;
        return offset;
      }
    }
    return bytes.length;
  };
}
