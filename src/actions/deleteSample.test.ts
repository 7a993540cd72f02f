import assert from 'node:assert/strict';
import { test } from 'node:test';

import { clearLayers } from '@/src/recording/edits/clearLayers';
import { getPads, updatePad } from '@/src/state/currentPads';
import { CONFIRMED } from '@/src/state/dialogStore';
import { collectUsedSampleIds } from '@/src/state/sampleUsage';
import { editSequence, undoEdit } from '@/src/state/sequenceHistory';
import { BUILT_IN_SAMPLES, DEFAULT_PACK } from '@/src/storage/builtInLibrary';
import {
  buildEvent,
  buildLayer,
  buildPack,
  buildPad,
  buildSequence,
} from '@/test/fixtures/records';
import { buildStoredSample, type StoredLibrary } from '@/test/fixtures/storedLibrary';
import {
  answerDialog,
  launchTestApp,
  relaunchTestApp,
  type TestApp,
} from '@/test/fixtures/testApp';
import { buildSine } from '@/test/fixtures/testSignals';

import { deleteSample } from './deleteSample';
import { findSampleReferences } from './removeSample';

const STORED = buildStoredSample(buildSine(440, { frameCount: 441 }));
const SAMPLE_ID = STORED.sample.id;
const OTHER_ID = BUILT_IN_SAMPLES[0].id;
const OTHER_EVENT = buildEvent({ sampleId: OTHER_ID });
const SEQUENCE = buildSequence({
  name: 'Drop',
  layers: [buildLayer({ events: [buildEvent(), OTHER_EVENT, buildEvent({ tMs: 500 })] })],
});
const DELETED_SEQUENCE = buildSequence({
  id: 'old',
  name: 'Old',
  deletedAt: new Date().toISOString(),
});
const SLIDE_PAD = buildPad({
  sampleId: OTHER_ID,
  slideSampleIds: [OTHER_ID, SAMPLE_ID, OTHER_ID, OTHER_ID],
});
const USED_EVERYWHERE = {
  pads: [SLIDE_PAD, buildPad({ padIndex: 4 })],
  sequences: [SEQUENCE, DELETED_SEQUENCE],
};

function launchWithSample(overrides: StoredLibrary = {}) {
  return launchTestApp({ samples: [STORED], ...overrides });
}

async function runDeletion(app: TestApp, answer: string | null = CONFIRMED) {
  const [{ status }, dialog] = await Promise.all([
    deleteSample(app, STORED.sample),
    answerDialog(app, answer),
  ]);
  return { status, items: 'items' in dialog ? dialog.items : undefined };
}

test('deletes the record and the audio', async () => {
  const app = await launchWithSample();
  await runDeletion(app);
  assert.deepEqual(app.services.files.listFilePaths(), []);
});

test('is blocked by the packs that use the sample, and lists them', async () => {
  const unrelatedPack = buildPack({ id: 'day', name: 'Day', pads: DEFAULT_PACK.pads });
  const app = await launchWithSample({ packs: [buildPack({ name: 'Night' }), unrelatedPack] });

  assert.deepEqual(await runDeletion(app), { status: 'cancelled', items: ['Night'] });
  assert.ok(app.samples.getRecord(SAMPLE_ID));
});

test('is blocked by a pack that uses the sample only for a slide', async () => {
  const app = await launchWithSample({
    packs: [buildPack({ pads: DEFAULT_PACK.pads.with(0, SLIDE_PAD) })],
  });
  assert.equal((await runDeletion(app)).status, 'cancelled');
});

test('names the pads and the hits that will go', async () => {
  const { items } = await runDeletion(await launchWithSample(USED_EVERYWHERE), null);
  assert.deepEqual(items, [
    'Pad 1 will stop sliding',
    'Pad 5 will be empty',
    '“Drop” will lose 2 hits',
    '“Old” in Recently Deleted will lose 1 hit',
  ]);
});

test('writes nothing without confirmation', async () => {
  const app = await launchWithSample(USED_EVERYWHERE);
  const { mutationCount } = app.services.files.status;
  await runDeletion(app, null);
  assert.equal(app.services.files.status.mutationCount, mutationCount);
});

test('removes only the hits of the sample', async () => {
  const app = await launchWithSample(USED_EVERYWHERE);
  await runDeletion(app);
  assert.deepEqual(app.sequences.getRecord(SEQUENCE.id)?.layers[0].events, [OTHER_EVENT]);
});

test('empties a pad that plays the sample, but not one that only slides to it', async () => {
  const app = await launchWithSample(USED_EVERYWHERE);
  await runDeletion(app);
  assert.deepEqual([getPads(app)[4].sampleId, getPads(app)[0].sampleId], [null, OTHER_ID]);
});

test('does not let Undo bring back hits of the deleted sample', async () => {
  const app = await launchWithSample(USED_EVERYWHERE);
  await runDeletion(app);
  undoEdit(app, SEQUENCE.id);
  assert.equal(collectUsedSampleIds(app).has(SAMPLE_ID), false);
});

test('counts the hits of a take in progress', async () => {
  const sequence = buildSequence({ name: 'Live', lengthMs: 0, layers: [] });
  const app = await launchWithSample({ pads: [buildPad()], sequences: [sequence] });
  app.transport.record(sequence);
  await app.services.engine.advanceClock(200);
  app.transport.pressPad(1, 0);

  assert.equal((await runDeletion(app)).items?.at(-1), '“Live” will lose 1 hit');
});

test('keeps the Undo of a Clear, without the hits of the deleted sample', async () => {
  const app = await launchWithSample({ sequences: [SEQUENCE] });
  editSequence(app, SEQUENCE.id, { label: 'Clear', apply: clearLayers });
  await runDeletion(app);

  undoEdit(app, SEQUENCE.id);

  assert.deepEqual(app.sequences.getRecord(SEQUENCE.id)?.layers.at(0)?.events, [OTHER_EVENT]);
});

test('frees the storage of an unused sample while another save is failing', async () => {
  const app = await launchWithSample();
  app.services.files.injectFault('diskFull');
  updatePad(app, 0, { label: 'Unsaved' });

  assert.equal((await runDeletion(app)).status, 'done');
  assert.deepEqual(app.services.files.listFilePaths(), []);
});

test('leaves no reference in a file that a failed save left outdated', async () => {
  const app = await launchWithSample({ pads: [buildPad()] });
  app.services.files.injectFault('diskFull');
  updatePad(app, 0, { sampleId: OTHER_ID });

  await runDeletion(app);

  assert.equal(getPads(await relaunchTestApp(app))[0].sampleId, null);
});

for (const faultKind of ['kill', 'diskFull'] as const) {
  test(`deletes everything or nothing after a ${faultKind} fault at any step`, async () => {
    let isFaultReached = true;
    for (let mutationCount = 0; isFaultReached; mutationCount += 1) {
      const app = await launchWithSample(USED_EVERYWHERE);
      const { files } = app.services;
      const faultIndex = files.status.mutationCount + mutationCount;
      files.injectFault(faultKind, mutationCount);
      await runDeletion(app);
      isFaultReached = files.status.mutationCount > faultIndex;

      const relaunched = await relaunchTestApp(app);

      const { pads, sequences } = findSampleReferences(relaunched, SAMPLE_ID);
      const hasAudio = await relaunched.services.files.exists(STORED.sample.filePath);
      const expected = relaunched.samples.getRecord(SAMPLE_ID) ? [true, 2, 2] : [false, 0, 0];
      assert.deepEqual(
        [hasAudio, pads.length, sequences.length],
        expected,
        `mutationCount ${mutationCount}`,
      );
    }
  });
}
