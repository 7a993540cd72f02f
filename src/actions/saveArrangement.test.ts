import assert from 'node:assert/strict';
import { test } from 'node:test';

import { listOffTempoSamples } from '@/src/recording/tempoMatching';
import { getPads } from '@/src/state/currentPads';
import { getCurrentSequence } from '@/src/state/currentSequence';
import { DEFAULT_PACK } from '@/src/storage/builtInLibrary';
import { buildEvent } from '@/test/fixtures/records';
import {
  answerDialog,
  launchTestApp,
  relaunchTestApp,
  type TestApp,
} from '@/test/fixtures/testApp';
import { buildArrangement, buildBarLoop } from '@/test/fixtures/trackFixtures';

import { saveArrangement } from './saveArrangement';

const buildLoop = (sampleId: string, bpm: number) =>
  buildBarLoop({
    id: sampleId,
    name: sampleId,
    bpm,
    layers: [{ events: [buildEvent({ sampleId })] }],
  });
const KICKS = buildLoop('anvil-kick', 150);
const WOBBLE = buildLoop('rivet-gun', 140);

async function saveMixedTempos(answer: string | null) {
  const app = await launchTestApp({ sequences: [KICKS, WOBBLE] });
  await Promise.all([
    saveArrangement(app, buildArrangement([KICKS, 1], [WOBBLE, 1])),
    answerDialog(app, answer),
  ]);
  return app;
}

function listOffTempoIds(app: TestApp) {
  const { layers } = getCurrentSequence(app)!;
  return listOffTempoSamples({ pads: [], layers }, app.samples.getState().records, 150).map(
    ({ id }) => id,
  );
}

test('the track is the current sequence after a relaunch', async () => {
  const app = await launchTestApp({ sequences: [KICKS] });
  await saveArrangement(app, buildArrangement([KICKS, 4]));
  await app.writer.flushUpdates();

  const track = getCurrentSequence(await relaunchTestApp(app));
  assert.deepEqual([track?.name, track?.bars], ['anvil-kick Track', 4]);
});

test('Match tempo leaves no sample of the track off tempo', async () => {
  assert.deepEqual(listOffTempoIds(await saveMixedTempos('match')), []);
});

test('Match tempo changes neither the sources nor the pads', async () => {
  const app = await saveMixedTempos('match');

  assert.deepEqual([app.sequences.getRecord(WOBBLE.id), getPads(app)], [WOBBLE, DEFAULT_PACK.pads]);
});

test('declining to match keeps the original samples', async () => {
  assert.deepEqual(listOffTempoIds(await saveMixedTempos('keep')), ['rivet-gun']);
});

test('dismissing the question saves nothing', async () => {
  assert.equal((await saveMixedTempos(null)).sequences.listRecords().length, 2);
});
