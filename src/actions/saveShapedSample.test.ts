import assert from 'node:assert/strict';
import { test } from 'node:test';

import { renderShape } from '@/src/audio/source/renderShape';
import { getPads, updatePad } from '@/src/state/currentPads';
import type { ShapeRecipe } from '@/src/storage/records/shapeRecipe';
import { getPadSample, readPadAudio } from '@/test/fixtures/padAudio';
import { buildPad } from '@/test/fixtures/records';
import { buildStoredSample } from '@/test/fixtures/storedLibrary';
import { launchTestApp, relaunchTestApp, type TestApp } from '@/test/fixtures/testApp';
import { buildSine, measureFrequencyHz } from '@/test/fixtures/testSignals';

import { openShapeSession } from './openShapeSession';
import { saveShapedSample } from './saveShapedSample';

function launchWithTone() {
  const samples = [buildStoredSample(buildSine(440), { id: 'tone' })];
  return launchTestApp({ samples, pads: [buildPad({ sampleId: 'tone' })] });
}

async function shapeFirstPad(app: TestApp, changes: Partial<ShapeRecipe>) {
  const controller = new AbortController();
  const session = await openShapeSession(app, 0, controller.signal);
  const recipe = { ...session.recipe, ...changes };
  await saveShapedSample(app, 0, { source: session.source, recipe }, (options) =>
    renderShape(session.audioSource, recipe, options),
  );
  controller.abort();
}

test('the shaped sound goes on the pad', async () => {
  const app = await launchWithTone();
  await shapeFirstPad(app, { semitones: 12 });
  assert.equal(Math.round(measureFrequencyHz((await readPadAudio(app, 0)).left)), 880);
});

test('after a relaunch, shaping again edits the recipe instead of stacking on its result', async () => {
  const firstApp = await launchWithTone();
  await shapeFirstPad(firstApp, { semitones: 12 });
  await firstApp.writer.flushUpdates();
  const app = await relaunchTestApp(firstApp);

  await shapeFirstPad(app, { semitones: -12 });

  assert.equal(Math.round(measureFrequencyHz((await readPadAudio(app, 0)).left)), 220);
});

test('a recipe that is back at neutral restores the source', async () => {
  const app = await launchWithTone();
  await shapeFirstPad(app, { isReversed: true });
  await shapeFirstPad(app, { isReversed: false });
  assert.equal(getPadSample(app, 0).id, 'tone');
});

test('a shaped pad no longer slides', async () => {
  const app = await launchWithTone();
  updatePad(app, 0, { mode: 'hold', slideSampleIds: ['tone', 'tone', 'tone', 'tone'] });
  await shapeFirstPad(app, { isReversed: true });
  assert.equal(getPads(app)[0].slideSampleIds, undefined);
});

test('ending the session closes the audio file', async () => {
  const app = await launchWithTone();
  await shapeFirstPad(app, {});
  assert.equal(app.services.files.status.openHandleCount, 0);
});
