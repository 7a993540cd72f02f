import assert from 'node:assert/strict';
import { test } from 'node:test';

import { getPads, updatePad } from '@/src/state/currentPads';
import { buildBassRecipe } from '@/test/fixtures/bassRecipes';
import { buildSequence } from '@/test/fixtures/records';
import { launchTestApp, relaunchTestApp } from '@/test/fixtures/testApp';

import { openLabSession } from './openLabSession';
import { saveBassToPad } from './saveBassToPad';
import { setPadSlide } from './setPadSlide';

const WOBBLE_PAD_INDEX = 4;
const HAT_PAD_INDEX = 14;

test('a saved bass is a recordable sample that keeps its recipe', async () => {
  const app = await launchTestApp();
  await saveBassToPad(app, HAT_PAD_INDEX, buildBassRecipe());

  const { samples } = await relaunchTestApp(app);
  const { name, source, recordable, family, key, bpm, recipe } = samples.getRecord(
    getPads(app)[HAT_PAD_INDEX].sampleId,
  )!;
  assert.deepEqual(
    [name, source, recordable, family, key, bpm],
    ['Growl F1', 'made', true, 'wobbles', 'F', 140],
  );
  assert.deepEqual(recipe, buildBassRecipe());
});

test('a wobble makes its pad a hold pad', async () => {
  const app = await launchTestApp();
  await saveBassToPad(app, HAT_PAD_INDEX, buildBassRecipe());
  assert.equal(getPads(app)[HAT_PAD_INDEX].mode, 'hold');
});

test('a single decaying note makes its pad a one-shot', async () => {
  const app = await launchTestApp();
  await saveBassToPad(app, WOBBLE_PAD_INDEX, buildBassRecipe({ character: '808', rates: ['1/4'] }));
  assert.equal(getPads(app)[WOBBLE_PAD_INDEX].mode, 'oneshot');
});

test('a bass pad keeps its gain', async () => {
  const app = await launchTestApp();
  updatePad(app, WOBBLE_PAD_INDEX, { gain: 0.9 });
  await saveBassToPad(app, WOBBLE_PAD_INDEX, buildBassRecipe());
  assert.equal(getPads(app)[WOBBLE_PAD_INDEX].gain, 0.9);
});

test('a bass does not stay in the choke group of the hat that it replaces', async () => {
  const app = await launchTestApp();
  updatePad(app, HAT_PAD_INDEX, { choke: 'A' });
  await saveBassToPad(app, HAT_PAD_INDEX, buildBassRecipe());
  assert.equal(getPads(app)[HAT_PAD_INDEX].choke, 'self');
});

test('a new bass turns off the slide of the previous one', async () => {
  const app = await launchTestApp();
  await setPadSlide(app, WOBBLE_PAD_INDEX, true);
  await saveBassToPad(app, WOBBLE_PAD_INDEX, buildBassRecipe());
  assert.equal(getPads(app)[WOBBLE_PAD_INDEX].slideSampleIds, undefined);
});

test('saving an unchanged built-in wobble leaves the pads as they are', async () => {
  const app = await launchTestApp();
  const pads = getPads(app);
  const { recipe } = await openLabSession(app, WOBBLE_PAD_INDEX);
  await saveBassToPad(app, WOBBLE_PAD_INDEX, recipe);
  assert.equal(getPads(app), pads);
});

test("a built-in wobble opens at the sequence's tempo", async () => {
  const sequence = buildSequence({ bpm: 96 });
  const app = await launchTestApp({
    sequences: [sequence],
    settings: { currentSequenceId: sequence.id },
  });
  assert.equal((await openLabSession(app, WOBBLE_PAD_INDEX)).recipe.bpm, 96);
});
