import { hasSignature } from './bytes';

const HEADER_BYTES = 10;
const FOOTER_BYTES = 10;
const FOOTER_FLAG = 0x10;

/** Returns the offset after all consecutive ID3v2 tags at `startOffset`. */
export function skipId3Tags(bytes: Uint8Array, startOffset: number): number {
  let offset = startOffset;
  while (offset + HEADER_BYTES <= bytes.length && hasSignature(bytes, offset, 'ID3')) {
    const footerByteCount = bytes[offset + 5] & FOOTER_FLAG ? FOOTER_BYTES : 0;
    offset += HEADER_BYTES + readSyncsafeInteger(bytes, offset + 6) + footerByteCount;
  }
  return offset;
}

/** Reads four big-endian bytes that carry seven bits each. */
function readSyncsafeInteger(bytes: Uint8Array, offset: number): number {
  let value = 0;
  for (let index = 0; index < 4; index += 1) {
    value = (value << 7) | (bytes[offset + index] & 0x7f);
  }
  return value;
}
