import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createLruCache } from './lruCache';

test('evicts the least recently used value past the byte limit', () => {
  const cache = createLruCache<number>(20);
  cache.set('first', 1, 10);
  cache.set('second', 2, 10);
  cache.get('first');
  cache.set('third', 3, 10);
  assert.deepEqual(['first', 'second', 'third'].map(cache.get), [1, undefined, 3]);
});

test('counts the bytes of a replaced value once', () => {
  const cache = createLruCache<number>(20);
  cache.set('first', 1, 10);
  cache.set('second', 2, 10);
  cache.set('second', 3, 10);
  assert.deepEqual(['first', 'second'].map(cache.get), [1, 3]);
});
