import assert from 'node:assert/strict';
import { test } from 'node:test';

import { getPads, isSamePad } from '@/src/state/currentPads';
import type { BassRecipe } from '@/src/storage/records/bassRecipe';
import { listPulses } from '@/src/synth/bass/pulses';
import { launchTestApp } from '@/test/fixtures/testApp';

import { setPadSlide } from './setPadSlide';

const WOBBLE_PAD_INDEX = 5;
const KICK_PAD_INDEX = 12;

test('enabling renders four rates of one length', async () => {
  const app = await launchTestApp();
  await setPadSlide(app, WOBBLE_PAD_INDEX, true);

  const samples = getPads(app)[WOBBLE_PAD_INDEX].slideSampleIds!.map((id) =>
    app.samples.getRecord(id)!,
  );
  assert.deepEqual(
    samples.map(({ recipe }) => listPulses(recipe as BassRecipe).length),
    [4, 8, 12, 16],
  );
  assert.ok(samples.every(({ frameCount }) => frameCount === 75600));
});

test('disabling restores the pad', async () => {
  const app = await launchTestApp();
  const pad = getPads(app)[WOBBLE_PAD_INDEX];
  await setPadSlide(app, WOBBLE_PAD_INDEX, true);
  await setPadSlide(app, WOBBLE_PAD_INDEX, false);
  assert.ok(isSamePad(getPads(app)[WOBBLE_PAD_INDEX], pad));
});

test('cancelling adds no sample', async () => {
  const app = await launchTestApp();
  const sampleCount = app.samples.listRecords().length;
  app.tasks.subscribe(({ tasks }) => tasks[0]?.controller.abort());

  const { status } = await setPadSlide(app, WOBBLE_PAD_INDEX, true);
  assert.deepEqual([status, app.samples.listRecords().length], ['cancelled', sampleCount]);
});

test('a kick cannot slide', async () => {
  const app = await launchTestApp();
  assert.equal((await setPadSlide(app, KICK_PAD_INDEX, true)).status, 'failed');
});
