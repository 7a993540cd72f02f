import assert from 'node:assert/strict';
import { test } from 'node:test';

import { buildSequence } from '@/test/fixtures/records';
import { answerDialog, launchTestApp } from '@/test/fixtures/testApp';

import { cropSequence } from './cropSequence';

const SEQUENCE = buildSequence({ lengthMs: 4000 });

test('crops the stored sequence', async () => {
  const app = await launchTestApp({ sequences: [SEQUENCE] });

  await cropSequence(app, SEQUENCE.id, { startMs: 0, endMs: 1500 });

  assert.equal(app.sequences.getRecord(SEQUENCE.id)?.lengthMs, 1500);
});

test('asks for a selection when the whole sequence is selected', async () => {
  const app = await launchTestApp({ sequences: [SEQUENCE] });

  await cropSequence(app, SEQUENCE.id, { startMs: 0, endMs: 4000 });

  assert.equal((await answerDialog(app, null)).title, 'Select a part first');
});

test('refuses a selection without hits', async () => {
  const app = await launchTestApp({ sequences: [SEQUENCE] });

  await cropSequence(app, SEQUENCE.id, { startMs: 2000, endMs: 3000 });

  assert.equal((await answerDialog(app, null)).title, 'This selection is silent');
  assert.deepEqual(app.sequences.getRecord(SEQUENCE.id), SEQUENCE);
});
