import assert from 'node:assert/strict';
import { test } from 'node:test';

import { getPads } from '@/src/state/currentPads';
import { CONFIRMED } from '@/src/state/dialogStore';
import { DEFAULT_PACK } from '@/src/storage/builtInLibrary';
import { getPadSample } from '@/test/fixtures/padAudio';
import { buildPad, buildSample } from '@/test/fixtures/records';
import { answerDialog, launchTestApp } from '@/test/fixtures/testApp';
import { buildSine } from '@/test/fixtures/testSignals';

import { chopToPads, type ChopRequest } from './chopToPads';
import { loadChopSound } from './loadChopSound';

const REQUEST: ChopRequest = {
  sound: { name: 'Basement Break', audio: buildSine(440), color: '#00C7BE', gain: 0.5 },
  markers: [0, 10000, 30000],
  firstPadIndex: 4,
};

test('slices go on consecutive pads, with numbered labels that fit', async () => {
  const app = await launchTestApp();

  await Promise.all([chopToPads(app, REQUEST), answerDialog(app, CONFIRMED)]);

  const slices = [4, 5, 6].map((index) => [
    getPads(app)[index].label,
    getPadSample(app, index).frameCount,
  ]);
  assert.deepEqual(slices, [
    ['Basement B 1', 10000],
    ['Basement B 2', 20000],
    ['Basement B 3', 14100],
  ]);
});

test('the question names only the pads that have a sound', async () => {
  const app = await launchTestApp({ pads: [buildPad({ padIndex: 5, sampleId: null })] });
  const [, dialog] = await Promise.all([chopToPads(app, REQUEST), answerDialog(app, null)]);
  assert.match(dialog.message ?? '', /pads 5 and 7/);
});

test('declining changes no pad and writes no file', async () => {
  const app = await launchTestApp();

  await Promise.all([chopToPads(app, REQUEST), answerDialog(app, null)]);

  assert.deepEqual(getPads(app), DEFAULT_PACK.pads);
  assert.deepEqual(app.services.files.listFilePaths(), []);
});

test('empty pads are filled without a question', async () => {
  const pads = [4, 5, 6].map((padIndex) => buildPad({ padIndex, sampleId: null }));
  const { status } = await chopToPads(await launchTestApp({ pads }), REQUEST);
  assert.equal(status, 'done');
});

test('Undo on the toast restores the replaced pads', async () => {
  const app = await launchTestApp();
  await Promise.all([chopToPads(app, REQUEST), answerDialog(app, CONFIRMED)]);

  app.toasts.getState().toast?.action?.onPress();

  assert.deepEqual(getPads(app), DEFAULT_PACK.pads);
});

test('a sample over the length limit is refused without reading it', async () => {
  const sample = buildSample({ frameCount: 121 * 44100 });
  const app = await launchTestApp({ samples: [{ sample, bytes: new Uint8Array() }] });
  await assert.rejects(loadChopSound(app, sample.id), /too long/);
});
