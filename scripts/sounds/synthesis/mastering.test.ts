import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createStereoAudio } from '@/src/synth/stereoAudio';

import { masterLoop } from './mastering';

test('the tail of a loop is folded onto its start', () => {
  const audio = createStereoAudio(1600);
  audio.left[500] = 1;
  audio.left[1200] = 0.5;
  const { left } = masterLoop(audio, 1000);
  assert.equal(left[200], left[500] / 2);
});
