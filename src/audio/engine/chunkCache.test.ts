import assert from 'node:assert/strict';
import { mock, test } from 'node:test';

import { createFakeBuffer } from '@/test/fakes/fakeDecoder';
import { buildSample } from '@/test/fixtures/records';

import { createChunkCache } from './chunkCache';

const SAMPLES = ['a', 'b', 'c'].map((id) => buildSample({ id }));
const [FIRST, SECOND, THIRD] = SAMPLES;

function createTwoChunkCache() {
  const decodeChunk = mock.fn(async () => createFakeBuffer([new Float32Array(100)]));
  const cache = createChunkCache(decodeChunk, 800);
  const listCachedIds = () =>
    SAMPLES.filter((sample) => cache.getChunk(sample, 0)).map(({ id }) => id);
  return { cache, decodeChunk, listCachedIds };
}

test('evicts the least recently used chunk when it is over its budget', async () => {
  const { cache, listCachedIds } = createTwoChunkCache();
  for (const sample of [FIRST, SECOND, FIRST, THIRD]) {
    await cache.loadChunk(sample, 0);
  }
  assert.deepEqual(listCachedIds(), ['a', 'c']);
});

test('keeps the first chunk of a pinned sound', async () => {
  const { cache, listCachedIds } = createTwoChunkCache();
  cache.setPinnedSounds([FIRST]);
  for (const sample of SAMPLES) {
    await cache.loadChunk(sample, 0);
  }
  assert.deepEqual(listCachedIds(), ['a', 'c']);
});

test('decodes a chunk once for concurrent loads', async () => {
  const { cache, decodeChunk } = createTwoChunkCache();
  await Promise.all([cache.loadChunk(FIRST, 0), cache.loadChunk(FIRST, 0)]);
  assert.equal(decodeChunk.mock.callCount(), 1);
});
