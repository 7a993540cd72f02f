import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  formatByteCount,
  formatClock,
  formatCount,
  formatLength,
  formatList,
  formatPads,
} from './formatters';

test('formatClock rounds down to hundredths', () => {
  assert.deepEqual([0, 3289, 59_999, 3_600_000].map(formatClock), [
    '00:00.00',
    '00:03.28',
    '00:59.99',
    '60:00.00',
  ]);
});

test('formatLength changes its unit at a second and at a minute', () => {
  assert.deepEqual([0, 250, 8000, 59_960, 185_000].map(formatLength), [
    '0.0 s',
    '0.25 s',
    '8.0 s',
    '1:00',
    '3:05',
  ]);
});

test('formatByteCount uses decimal units', () => {
  assert.deepEqual([0, 1, 8_400_000, 2e9].map(formatByteCount), ['0 KB', '1 KB', '8.4 MB', '2 GB']);
});

test('formatCount pluralises every count but 1', () => {
  assert.deepEqual(
    [0, 1, 2000].map((count) => formatCount(count, 'hit')),
    ['0 hits', '1 hit', '2,000 hits'],
  );
});

test('formatList joins the last item with "and"', () => {
  assert.deepEqual([[5], [5, 6], [5, 6, 7]].map(formatList), ['5', '5 and 6', '5, 6 and 7']);
});

test('formatPads numbers the pads from 1', () => {
  assert.deepEqual([[4], [4, 5]].map(formatPads), ['pad 5', 'pads 5 and 6']);
});

test('formatPads writes three or more consecutive pads as a range', () => {
  assert.equal(
    formatPads([0, 1, 2, 5, 8, 9, 12, 13, 14, 15]),
    'pads 1 to 3, 6, 9, 10 and 13 to 16',
  );
});

test('formatPads sorts the pads', () => {
  assert.equal(formatPads([10, 11, 8, 9]), 'pads 9 to 12');
});
