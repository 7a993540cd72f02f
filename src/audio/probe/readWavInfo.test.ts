import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  buildChunk,
  buildFormatChunk,
  buildWavFile,
  encodeLittleEndian,
  joinBytes,
} from '@/test/fixtures/audioContainers';

import { readWavInfo } from './readWavInfo';

const UNKNOWN_SIZE = 0xffffffff;
const TEN_FRAMES = new Uint8Array(40).fill(200);
const FORMAT_CHUNK = buildFormatChunk();
const DATA_CHUNK = buildChunk('data', TEN_FRAMES);
const LIST_CHUNK = buildChunk('LIST', 'INFO');

function readChunks(...chunks: Uint8Array[]) {
  return readWavInfo(buildWavFile(...chunks), 0);
}

test('steps over the pad byte of an odd chunk', () => {
  assert.equal(readChunks(FORMAT_CHUNK, buildChunk('JUNK', 'odd'), DATA_CHUNK)?.dataOffset, 56);
});

test('finds the data after an odd chunk that lacks its pad byte', () => {
  const unpaddedChunk = buildChunk('JUNK', 'odd').subarray(0, -1);
  assert.equal(readChunks(FORMAT_CHUNK, unpaddedChunk, DATA_CHUNK)?.dataOffset, 55);
});

test('does not count a chunk after the data as audio', () => {
  assert.equal(readChunks(FORMAT_CHUNK, DATA_CHUNK, LIST_CHUNK)?.frameCount, 10);
});

test('accepts a format chunk after the data', () => {
  assert.equal(readChunks(DATA_CHUNK, FORMAT_CHUNK)?.frameCount, 10);
});

test('counts only whole frames in a truncated file', () => {
  assert.equal(readChunks(FORMAT_CHUNK, DATA_CHUNK.subarray(0, -5))?.frameCount, 8);
});

for (const declaredByteCount of [0, UNKNOWN_SIZE]) {
  test(`reads to the end of the file when the data size is ${declaredByteCount}`, () => {
    const dataChunk = buildChunk('data', TEN_FRAMES, declaredByteCount);
    assert.equal(readChunks(FORMAT_CHUNK, dataChunk)?.frameCount, 10);
  });
}

test('finds no frames when another chunk follows an empty data chunk', () => {
  assert.equal(readChunks(FORMAT_CHUNK, buildChunk('data', []), LIST_CHUNK)?.frameCount, 0);
});

test('resolves the subformat of an extensible file', () => {
  const extension = joinBytes([22, 0, 16, 0, 3, 0, 0, 0], [1, 0], new Uint8Array(14));
  const formatChunk = buildFormatChunk({ formatTag: 0xfffe }, extension);
  assert.equal(readChunks(formatChunk, DATA_CHUNK)?.encoding, 'linear');
});

test('takes the data size of an RF64 file from its ds64 chunk', () => {
  const sizes = [0, TEN_FRAMES.length, 10].flatMap((size) => encodeLittleEndian(size, 8));
  const dataChunk = buildChunk('data', TEN_FRAMES, UNKNOWN_SIZE);
  const file = buildWavFile(buildChunk('ds64', sizes), FORMAT_CHUNK, dataChunk, LIST_CHUNK);
  file.set(joinBytes('RF64'));
  assert.equal(readWavInfo(file, 0)?.frameCount, 10);
});

test('reads the fields of a RIFX file as big-endian', () => {
  const format = [0, 1, 0, 2, 0, 0, 0xac, 0x44, 0, 2, 0xb1, 0x10, 0, 4, 0, 16];
  const file = joinBytes(
    'RIFX\0\0\0\0WAVEfmt ',
    [0, 0, 0, 16],
    format,
    'data',
    [0, 0, 0, 40],
    TEN_FRAMES,
  );
  const info = readWavInfo(file, 0);
  assert.deepEqual([info?.encoding, info?.sampleRate, info?.frameCount], ['bigEndian', 44100, 10]);
});

test('returns null without a data chunk', () => {
  assert.equal(readChunks(FORMAT_CHUNK, LIST_CHUNK), null);
});
