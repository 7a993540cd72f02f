import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createConstantAudio } from '@/test/fixtures/blockSignals';

import { applyFadeIn, applyFadeOut } from './fades';

test('a fade-in starts at zero', () => {
  const audio = createConstantAudio(4, 1);
  applyFadeIn(audio, 2);
  assert.deepEqual([...audio.left], [0, 0.5, 1, 1]);
});

test('a fade-out ends at zero', () => {
  const audio = createConstantAudio(4, 1);
  applyFadeOut(audio, 2);
  assert.deepEqual([...audio.right], [1, 1, 0.5, 0]);
});

test('a fade longer than the audio is shortened to fit', () => {
  const audio = createConstantAudio(2, 1);
  applyFadeOut(audio, 100);
  assert.deepEqual([...audio.left], [0.5, 0]);
});
