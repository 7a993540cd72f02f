import { getFileName } from '@/src/storage/paths';

const MAX_FILE_NAME_BYTES = 255;

/** Throws where a phone would: Android's URI parser rejects brackets and the vertical bar. */
export function requireDeviceFileName(path: string): void {
  const byteCount = new TextEncoder().encode(getFileName(path)).length;
  if (/[[\]|]/.test(path) || byteCount > MAX_FILE_NAME_BYTES) {
    throw new Error(`Illegal file name: ${path}`);
  }
}
