import type { ZipEntry } from '@/src/catalogue/unzipper';
import type { ByteReader } from '@/src/storage/fileStore';

const END_RECORD_SIGNATURE = 0x06054b50;
const END_RECORD_BYTES = 22;
const MAX_COMMENT_BYTES = 0xffff;
const CENTRAL_HEADER_SIGNATURE = 0x02014b50;
const CENTRAL_HEADER_BYTES = 46;
const LOCAL_HEADER_SIGNATURE = 0x04034b50;
const LOCAL_HEADER_BYTES = 30;

export type ZipDirectoryEntry = ZipEntry & {
  compressionMethod: number;
  crc32: number;
  compressedByteCount: number;
  localHeaderOffset: number;
};

/**
 * Reads the central directory, as the native libraries do. fflate's streaming `Unzip` scans the
 * data for signatures instead, and PCM can contain those.
 */
export async function readZipDirectory(archive: ByteReader): Promise<ZipDirectoryEntry[]> {
  const endRecord = await readEndRecord(archive);
  const entryCount = endRecord.getUint16(10, true);
  const directoryByteCount = endRecord.getUint32(12, true);
  const directoryOffset = endRecord.getUint32(16, true);
  const directory = await archive.readBytes(directoryOffset, directoryByteCount);

  const entries: ZipDirectoryEntry[] = [];
  let headerOffset = 0;
  while (entries.length < entryCount) {
    const header = viewRecord(directory.subarray(headerOffset), CENTRAL_HEADER_SIGNATURE);
    const pathOffset = headerOffset + CENTRAL_HEADER_BYTES;
    const pathEnd = pathOffset + header.getUint16(28, true);
    const path = new TextDecoder().decode(directory.subarray(pathOffset, pathEnd));
    entries.push({
      path,
      isDirectory: path.endsWith('/'),
      compressionMethod: header.getUint16(10, true),
      crc32: header.getInt32(16, true),
      compressedByteCount: header.getUint32(20, true),
      byteCount: header.getUint32(24, true),
      localHeaderOffset: header.getUint32(42, true),
    });
    const extraAndCommentBytes = header.getUint16(30, true) + header.getUint16(32, true);
    headerOffset = pathEnd + extraAndCommentBytes;
  }
  return entries;
}

export async function readEntryDataOffset(
  archive: ByteReader,
  { localHeaderOffset }: ZipDirectoryEntry,
): Promise<number> {
  const bytes = await archive.readBytes(localHeaderOffset, LOCAL_HEADER_BYTES);
  const header = viewRecord(bytes, LOCAL_HEADER_SIGNATURE);
  const pathAndExtraBytes = header.getUint16(26, true) + header.getUint16(28, true);
  return localHeaderOffset + LOCAL_HEADER_BYTES + pathAndExtraBytes;
}

async function readEndRecord(archive: ByteReader): Promise<DataView> {
  const tailByteCount = Math.min(archive.byteCount, END_RECORD_BYTES + MAX_COMMENT_BYTES);
  const tail = await archive.readBytes(archive.byteCount - tailByteCount, tailByteCount);
  const view = new DataView(tail.buffer, tail.byteOffset, tail.length);
  for (let offset = tail.length - END_RECORD_BYTES; offset >= 0; offset -= 1) {
    if (view.getUint32(offset, true) === END_RECORD_SIGNATURE) {
      return viewRecord(tail.subarray(offset), END_RECORD_SIGNATURE);
    }
  }
  throw new Error('Not a zip archive: the end of central directory record is missing');
}

function viewRecord(bytes: Uint8Array, expectedSignature: number): DataView {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  if (view.getUint32(0, true) !== expectedSignature) {
    throw new Error(`Corrupt zip archive: expected signature 0x${expectedSignature.toString(16)}`);
  }
  return view;
}
