import { createSyncSearch, hasSignature, type SyncSearch } from './bytes';
import { MPEG_HEADER_BYTES, MPEG_SYNC_BYTE, readMpegHeader, type MpegHeader } from './mpegHeader';
import { skipId3Tags } from './skipId3Tags';
import type { StreamInfo } from './streamInfo';

/** A single valid header occurs by chance in most binary files. */
const MIN_CONSECUTIVE_PACKETS = 3;

const LENGTH_TAG_IDS = ['Xing', 'Info', 'VBRI'];
/** A length tag follows the side information, whose size depends on the version and channels. */
const SIDE_INFO_SIZES_BYTES = [9, 17, 32];

/** Returns null if no run of packets is found. */
export function readMp3Info(bytes: Uint8Array, startOffset: number): StreamInfo | null {
  const findPacketRun = createSyncSearch(bytes, MPEG_SYNC_BYTE, (offset) =>
    isPacketRun(bytes, offset),
  );
  const dataOffset = findPacketRun(startOffset);
  const firstHeader = readMpegHeader(bytes, dataOffset);
  if (!firstHeader) {
    return null;
  }

  const audioOffset = hasLengthTag(bytes, dataOffset)
    ? dataOffset + firstHeader.byteCount
    : dataOffset;
  return {
    format: 'mp3',
    sampleRate: firstHeader.sampleRate,
    bitDepth: null,
    channels: firstHeader.channels,
    frameCount: countFrames(bytes, audioOffset, findPacketRun),
    encoding: 'compressed',
    dataOffset,
  };
}

/** Walks every packet, because a length tag goes stale when a file is cut or joined. */
function countFrames(bytes: Uint8Array, startOffset: number, findPacketRun: SyncSearch): number {
  // The first three bytes determine a packet's size, and a file has only a few distinct values.
  const headerCache = new Map<number, MpegHeader | null>();
  const fileByteCount = bytes.length;
  let frameCount = 0;
  let offset = startOffset;
  while (offset + MPEG_HEADER_BYTES <= fileByteCount) {
    const cacheKey = (bytes[offset] << 16) | (bytes[offset + 1] << 8) | bytes[offset + 2];
    let header = headerCache.get(cacheKey);
    if (header === undefined) {
      header = readMpegHeader(bytes, offset);
      headerCache.set(cacheKey, header);
    }

    if (header === null) {
      offset = findPacketRun(skipId3Tags(bytes, offset));
    } else {
      offset += header.byteCount;
      frameCount += offset <= fileByteCount ? header.frameCount : 0;
    }
  }
  return frameCount;
}

function isPacketRun(bytes: Uint8Array, startOffset: number): boolean {
  let previousHeader: MpegHeader | null = null;
  let offset = startOffset;
  for (let packetIndex = 0; packetIndex < MIN_CONSECUTIVE_PACKETS; packetIndex += 1) {
    const header = readMpegHeader(bytes, offset);
    if (!header || (previousHeader && header.sampleRate !== previousHeader.sampleRate)) {
      return false;
    }
    previousHeader = header;
    offset += header.byteCount;
  }
  return true;
}

/** A packet with a length tag carries no audio. */
function hasLengthTag(bytes: Uint8Array, packetOffset: number): boolean {
  return SIDE_INFO_SIZES_BYTES.some((sideInfoByteCount) => {
    const tagOffset = packetOffset + MPEG_HEADER_BYTES + sideInfoByteCount;
    return LENGTH_TAG_IDS.some((id) => hasSignature(bytes, tagOffset, id));
  });
}
