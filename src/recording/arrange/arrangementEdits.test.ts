import assert from 'node:assert/strict';
import { test } from 'node:test';

import { buildArrangement, buildBarLoop } from '@/test/fixtures/trackFixtures';

import { resolveTempoChoice } from './arrangement';
import { appendEntry, moveEntry, removeEntry, setRepeatCount } from './arrangementEdits';

const FAST = buildBarLoop({ id: 'fast', bpm: 150 });
const SLOW = buildBarLoop({ id: 'slow', bpm: 90 });
const ARRANGEMENT = buildArrangement([FAST, 1], [SLOW, 2], [FAST, 3]);

test('moveEntry shifts the entries between the two indexes', () => {
  assert.deepEqual(
    moveEntry(ARRANGEMENT, 0, 2).entries.map(({ repeatCount }) => repeatCount),
    [2, 3, 1],
  );
});

test('moving another entry to the front keeps the tempo of the track', () => {
  assert.equal(resolveTempoChoice(moveEntry(ARRANGEMENT, 1, 0)), 150);
});

test('setRepeatCount changes one of two entries with the same source', () => {
  assert.deepEqual(
    setRepeatCount(ARRANGEMENT, 'entry-2', 8).entries.map(({ repeatCount }) => repeatCount),
    [1, 2, 8],
  );
});

test('removing the last entry at the chosen tempo restores the default tempo', () => {
  assert.equal(
    resolveTempoChoice(removeEntry({ ...ARRANGEMENT, tempoChoice: 90 }, 'entry-1')),
    150,
  );
});

test('appendEntry gives the entries of one source the same colour', () => {
  const { entries } = [FAST, SLOW, FAST].reduce(appendEntry, buildArrangement());

  assert.deepEqual(
    entries.map(({ colorIndex }) => colorIndex),
    [0, 1, 0],
  );
});
