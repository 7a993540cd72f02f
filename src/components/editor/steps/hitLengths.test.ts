import assert from 'node:assert/strict';
import { test } from 'node:test';

import { buildStepSound } from '@/test/fixtures/editorSequences';
import { buildEvent } from '@/test/fixtures/records';

import { listHitLengths } from './hitLengths';

test('a sound that does not loop can only be shortened', () => {
  assert.deepEqual(listHitLengths(buildStepSound(), buildEvent(), '1/8', 120), [1, 2, 3, null]);
});

test('a looping sound can be held for longer than its sample', () => {
  assert.ok(
    listHitLengths(buildStepSound({ canLoop: true }), buildEvent(), '1/8', 120).includes(64),
  );
});

test('the length of a recorded hold is one of the choices', () => {
  const hold = buildEvent({ releaseMs: 2240 });

  assert.deepEqual(listHitLengths(buildStepSound(), hold, '1/8', 120), [1, 2, 3, 9, null]);
});
