import assert from 'node:assert/strict';
import { test } from 'node:test';

import { buildOggPage, encodeLittleEndian, joinBytes } from '@/test/fixtures/audioContainers';

import { readOggInfo } from './readOggInfo';

function buildOpusHeaderPage({ preSkipFrames = 0, serialNumber = 1 } = {}) {
  const inputRate = encodeLittleEndian(44100, 4);
  const header = joinBytes(
    'OpusHead',
    [1, 2],
    encodeLittleEndian(preSkipFrames, 2),
    inputRate,
    [0, 0, 0],
  );
  return buildOggPage(header, { isFirstPage: true, serialNumber });
}

function buildAudioPage(granulePosition: number, serialNumber = 1) {
  return buildOggPage('audio', { granulePosition, serialNumber });
}

function readPages(...pages: Uint8Array[]) {
  return readOggInfo(joinBytes(...pages), 0);
}

test('reports Opus at 48,000 Hz whatever its input rate was', () => {
  assert.equal(readPages(buildOpusHeaderPage(), buildAudioPage(960))?.sampleRate, 48000);
});

test('subtracts the Opus pre-skip from the length', () => {
  const info = readPages(buildOpusHeaderPage({ preSkipFrames: 312 }), buildAudioPage(960));
  assert.equal(info?.frameCount, 648);
});

test('ends at the last whole page of a truncated file', () => {
  const truncatedPage = buildAudioPage(1920).subarray(0, -1);
  assert.equal(
    readPages(buildOpusHeaderPage(), buildAudioPage(960), truncatedPage)?.frameCount,
    960,
  );
});

test('finds the pages after damaged bytes', () => {
  const info = readPages(buildOpusHeaderPage(), new Uint8Array(99), buildAudioPage(1920));
  assert.equal(info?.frameCount, 1920);
});

test('ignores a page on which no packet ends', () => {
  const continuedPage = buildAudioPage(0).fill(0xff, 6, 14);
  assert.equal(
    readPages(buildOpusHeaderPage(), buildAudioPage(960), continuedPage)?.frameCount,
    960,
  );
});

test('ignores the pages of another multiplexed stream', () => {
  const info = readPages(buildOpusHeaderPage(), buildAudioPage(960), buildAudioPage(5000, 2));
  assert.equal(info?.frameCount, 960);
});

test('adds up chained streams', () => {
  const secondStream = [buildOpusHeaderPage({ serialNumber: 2 }), buildAudioPage(480, 2)];
  assert.equal(
    readPages(buildOpusHeaderPage(), buildAudioPage(960), ...secondStream)?.frameCount,
    1440,
  );
});

test('measures a broadcast capture from its first position', () => {
  const info = readPages(buildOpusHeaderPage(), buildAudioPage(5e9), buildAudioPage(5e9 + 960));
  assert.equal(info?.frameCount, 960);
});

test('returns null for a codec other than Vorbis or Opus', () => {
  const headerPage = buildOggPage(joinBytes('Speex   ', new Uint8Array(72)), { isFirstPage: true });
  assert.equal(readPages(headerPage, buildAudioPage(960)), null);
});
