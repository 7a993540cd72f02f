import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createImpulse } from '@/test/fixtures/blockSignals';

import { createDelay } from './delay';

test('echoes alternate between the channels and fall by the feedback gain', () => {
  const audio = createImpulse(7);
  createDelay({ delayFrames: 2, feedback: 0.5, wetGain: 0.5, dampingHz: Infinity })(audio, 0, 7);
  assert.deepEqual([...audio.left], [1, 0, 0.5, 0, 0, 0, 0.125]);
  assert.deepEqual([...audio.right], [1, 0, 0, 0, 0.25, 0, 0]);
});
