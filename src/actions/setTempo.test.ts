import { range } from 'es-toolkit';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { getCurrentSequence } from '@/src/state/currentSequence';
import { buildEvent, buildLayer, buildSequence } from '@/test/fixtures/records';
import { launchTestApp } from '@/test/fixtures/testApp';

import { setTempo } from './setTempo';

test('seventy steps of 1 BPM move a hit as far as one step of 70 BPM', async () => {
  const layers = [buildLayer({ events: [buildEvent({ tMs: 54 })] })];
  const sequence = buildSequence({ bpm: 140, layers });
  const app = await launchTestApp({
    sequences: [sequence],
    settings: { currentSequenceId: sequence.id },
  });

  range(139, 69, -1).forEach((bpm) => setTempo(app, bpm));

  assert.equal(getCurrentSequence(app).layers[0].events[0].tMs, 108);
});

test('setting a tempo with no sequence creates one', async () => {
  const app = await launchTestApp();

  setTempo(app, 150);

  assert.equal(getCurrentSequence(app).bpm, 150);
});
