import { createDataView, createSyncSearch, hasSignature, readUint64 } from './bytes';
import type { StreamInfo } from './streamInfo';

const PAGE_SIGNATURE = 'OggS\0';
const PAGE_HEADER_BYTES = 27;
const FIRST_PAGE_FLAG = 0x02;
const MIN_CODEC_HEADER_BYTES = 19;

/** Opus always decodes at this rate; the rate in its header is that of the encoder's input. */
const OPUS_SAMPLE_RATE_HZ = 48000;

/** A page holds at most 255 packets, and the longest packet is 120 ms of Opus. */
const MAX_FRAMES_PER_PAGE = 255 * 5760;

type OggPage = {
  isFirstPage: boolean;
  serialNumber: number;
  /** PCM frames up to the end of the page; null if no packet ends on it. */
  granulePosition: number | null;
  bodyOffset: number;
  endOffset: number;
};

type Codec = { sampleRate: number; channels: number; preSkipFrames: number };

type LogicalStream = Codec & { serialNumber: number; startGranule: number; endGranule: number };

export function isOggPage(bytes: Uint8Array, offset: number): boolean {
  return hasSignature(bytes, offset, PAGE_SIGNATURE);
}

/** Returns null unless the file holds Vorbis or Opus. The lengths of chained streams add up. */
export function readOggInfo(bytes: Uint8Array, startOffset: number): StreamInfo | null {
  const streams = readLogicalStreams(bytes, startOffset);
  if (streams.length === 0) {
    return null;
  }
  return {
    format: 'ogg',
    sampleRate: streams[0].sampleRate,
    bitDepth: null,
    channels: streams[0].channels,
    frameCount: streams.reduce((total, stream) => total + countStreamFrames(stream), 0),
    encoding: 'compressed',
    dataOffset: startOffset,
  };
}

function countStreamFrames({ startGranule, endGranule, preSkipFrames }: LogicalStream): number {
  return Math.max(0, endGranule - startGranule - preSkipFrames);
}

function readLogicalStreams(bytes: Uint8Array, startOffset: number): LogicalStream[] {
  const streams: LogicalStream[] = [];
  let stream: LogicalStream | undefined;
  for (const page of readPages(bytes, startOffset)) {
    const codec = page.isFirstPage && readCodec(bytes.subarray(page.bodyOffset, page.endOffset));
    if (codec) {
      stream = { ...codec, serialNumber: page.serialNumber, startGranule: 0, endGranule: 0 };
      streams.push(stream);
    } else if (stream?.serialNumber === page.serialNumber && page.granulePosition !== null) {
      // A capture of a broadcast starts at the position that the broadcast had reached.
      if (stream.endGranule === 0 && page.granulePosition > MAX_FRAMES_PER_PAGE) {
        stream.startGranule = page.granulePosition;
      }
      stream.endGranule = page.granulePosition;
    }
  }
  return streams;
}

function* readPages(bytes: Uint8Array, startOffset: number): Generator<OggPage> {
  const view = createDataView(bytes);
  const findPage = createSyncSearch(bytes, PAGE_SIGNATURE.charCodeAt(0), (offset) =>
    isOggPage(bytes, offset),
  );
  let page = readPage(bytes, view, startOffset);
  while (page) {
    yield page;
    page = readPage(bytes, view, findPage(page.endOffset));
  }
}

/** Returns null if the file ends before the page does. */
function readPage(bytes: Uint8Array, view: DataView, offset: number): OggPage | null {
  const segmentTableOffset = offset + PAGE_HEADER_BYTES;
  if (segmentTableOffset > bytes.length) {
    return null;
  }
  const bodyOffset = segmentTableOffset + bytes[offset + 26];
  let endOffset = bodyOffset;
  for (let entryOffset = segmentTableOffset; entryOffset < bodyOffset; entryOffset += 1) {
    endOffset += bytes[entryOffset] ?? 0;
  }
  if (endOffset > bytes.length) {
    return null;
  }

  const granulePosition = readUint64(view, offset + 6);
  return {
    isFirstPage: (bytes[offset + 5] & FIRST_PAGE_FLAG) !== 0,
    serialNumber: view.getUint32(offset + 14, true),
    granulePosition: Number.isSafeInteger(granulePosition) ? granulePosition : null,
    bodyOffset,
    endOffset,
  };
}

function readCodec(header: Uint8Array): Codec | null {
  if (header.length < MIN_CODEC_HEADER_BYTES) {
    return null;
  }
  const view = createDataView(header);
  if (hasSignature(header, 0, '\x01vorbis')) {
    return { sampleRate: view.getUint32(12, true), channels: header[11], preSkipFrames: 0 };
  }
  if (hasSignature(header, 0, 'OpusHead')) {
    const preSkipFrames = view.getUint16(10, true);
    return { sampleRate: OPUS_SAMPLE_RATE_HZ, channels: header[9], preSkipFrames };
  }
  return null;
}
