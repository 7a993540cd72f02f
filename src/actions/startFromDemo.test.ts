import assert from 'node:assert/strict';
import { test } from 'node:test';

import { getPads } from '@/src/state/currentPads';
import { getCurrentSequence } from '@/src/state/currentSequence';
import { DEFAULT_PACK } from '@/src/storage/builtInLibrary';
import { launchWithEditedPack, SAVED_PACK } from '@/test/fixtures/editedPackApp';
import { answerDialog } from '@/test/fixtures/testApp';

import { startFromDemo } from './startFromDemo';

async function startWithEditedPads(answer: string | null) {
  const app = await launchWithEditedPack(SAVED_PACK);
  await Promise.all([startFromDemo(app, DEFAULT_PACK), answerDialog(app, answer)]);
  return app;
}

test('makes the demo the current sequence', async () => {
  const { bpm, bars, layers } = getCurrentSequence(await startWithEditedPads('discard'))!;
  assert.deepEqual({ bpm, bars, layers }, DEFAULT_PACK.demo);
});

test('loads the pack of the demo', async () => {
  assert.deepEqual(getPads(await startWithEditedPads('discard')), DEFAULT_PACK.pads);
});

test('creates no sequence when loading the pack is cancelled', async () => {
  assert.deepEqual((await startWithEditedPads(null)).sequences.listRecords(), []);
});
