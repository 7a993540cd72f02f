import assert from 'node:assert/strict';
import { test } from 'node:test';

import { getPads, updatePad } from '@/src/state/currentPads';
import type { Sample } from '@/src/storage/records/sample';
import { buildStoredSample, decodeWav } from '@/test/fixtures/storedLibrary';
import { answerDialog, launchTestApp, type TestApp } from '@/test/fixtures/testApp';
import { buildSine, measureFrequencyHz } from '@/test/fixtures/testSignals';

import { spreadAcrossPads } from './spreadAcrossPads';

const STAB_PAD_INDEX = 10;

async function spreadPad(app: TestApp, padIndex: number, answer: 'row' | 'grid' | null) {
  const result = spreadAcrossPads(app, padIndex);
  await answerDialog(app, answer);
  return result;
}

async function spreadToneOverTopRow(overrides: Partial<Sample>) {
  const tone = buildStoredSample(buildSine(440), {
    id: 'tone',
    family: 'keys',
    key: 'A',
    ...overrides,
  });
  const app = await launchTestApp({ samples: [tone] });
  updatePad(app, 0, { sampleId: 'tone' });
  await spreadPad(app, 0, 'row');
  const samples = getPads(app)
    .slice(0, 4)
    .map((pad) => app.samples.getRecord(pad.sampleId)!);
  return { app, samples };
}

test("a row plays the root, third, fourth and fifth of the pack's scale", async () => {
  const app = await launchTestApp();
  await spreadPad(app, STAB_PAD_INDEX, 'row');
  const keys = getPads(app)
    .slice(8, 12)
    .map((pad) => app.samples.getRecord(pad.sampleId)!.key);
  assert.deepEqual(keys, ['F', 'G#', 'A#', 'C']);
});

test('the grid rises from the bottom left', async () => {
  const app = await launchTestApp();
  await spreadPad(app, STAB_PAD_INDEX, 'grid');
  assert.equal(
    getPads(app)
      .map((pad) => pad.label.split(' ').at(-1))
      .join(' '),
    'C#3 D#3 F3 G3 G2 G#2 A#2 C3 C2 C#2 D#2 F2 F1 G1 G#1 A#1',
  );
});

test('a long label is cut at a word to make room for the note', async () => {
  const app = await launchTestApp();
  updatePad(app, STAB_PAD_INDEX, { label: 'Sledge Stab' });
  await spreadPad(app, STAB_PAD_INDEX, 'row');
  assert.equal(getPads(app)[8].label, 'Sledge F1');
});

test('bass notes choke each other and no other pad', async () => {
  const app = await launchTestApp();
  updatePad(app, 0, { choke: 'D' });
  await spreadPad(app, STAB_PAD_INDEX, 'row');
  const groupPads = getPads(app).filter((pad) => pad.choke === 'C');
  assert.deepEqual(
    groupPads.map((pad) => pad.padIndex),
    [8, 9, 10, 11],
  );
});

test('a sample without a recipe is pitched from its key', async () => {
  const { app, samples } = await spreadToneOverTopRow({});
  const files = await Promise.all(
    samples.map(({ filePath }) => app.services.files.readBytes(filePath)),
  );
  const frequenciesHz = files.map((bytes) => Math.round(measureFrequencyHz(decodeWav(bytes).left)));
  assert.deepEqual(frequenciesHz, [349, 415, 466, 523]);
});

test('a rhythmic sample keeps its length at every pitch', async () => {
  const { samples } = await spreadToneOverTopRow({ bpm: 120 });
  assert.deepEqual(
    samples.map((sample) => sample.frameCount),
    Array(4).fill(44100),
  );
});

test('dismissing the question changes no pad', async () => {
  const app = await launchTestApp();
  const pads = getPads(app);
  await spreadPad(app, STAB_PAD_INDEX, null);
  assert.equal(getPads(app), pads);
});
