import assert from 'node:assert/strict';
import { test } from 'node:test';

import { undoEdit } from '@/src/state/sequenceHistory';
import { buildSequence } from '@/test/fixtures/records';
import { answerDialog, launchTestApp, type TestApp } from '@/test/fixtures/testApp';

import { renameLayer, setLayerSetting } from './editLayer';

const SEQUENCE = buildSequence();
const [LAYER] = SEQUENCE.layers;
const ADDRESS = { sequenceId: SEQUENCE.id, layerId: LAYER.id };

function getLayer(app: TestApp) {
  return app.sequences.getRecord(SEQUENCE.id)!.layers[0];
}

test('one undo reverts a whole volume drag', async () => {
  const app = await launchTestApp({ sequences: [SEQUENCE] });
  [0.9, 0.7, 0.4].forEach((volume) => setLayerSetting(app, ADDRESS, 'volume', volume));

  undoEdit(app, SEQUENCE.id);

  assert.deepEqual(getLayer(app), LAYER);
});

test('each press of Mute is undone separately', async () => {
  const app = await launchTestApp({ sequences: [SEQUENCE] });
  [true, false].forEach((isMuted) => setLayerSetting(app, ADDRESS, 'isMuted', isMuted));

  undoEdit(app, SEQUENCE.id);

  assert.equal(getLayer(app).isMuted, true);
});

test('renameLayer stores the typed name', async () => {
  const app = await launchTestApp({ sequences: [SEQUENCE] });

  await Promise.all([renameLayer(app, SEQUENCE.id, LAYER), answerDialog(app, ' Bass 🔊 ')]);

  assert.equal(getLayer(app).name, 'Bass 🔊');
});

test('a cancelled rename changes nothing', async () => {
  const app = await launchTestApp({ sequences: [SEQUENCE] });

  await Promise.all([renameLayer(app, SEQUENCE.id, LAYER), answerDialog(app, null)]);

  assert.deepEqual(getLayer(app), LAYER);
});
