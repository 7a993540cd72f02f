import { sumBy } from 'es-toolkit';
import { unzipSync } from 'fflate';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { PCM_FULL_SCALE } from '@/src/audio/pcm';
import { TEMPORARY_DIRECTORY } from '@/src/storage/paths';
import { measurePeak } from '@/src/synth/blocks/gain';
import { buildMixRequest } from '@/test/fixtures/mixRequest';
import { getMaxDifference, sumPlainMix } from '@/test/fixtures/plainMixer';
import { buildEvent, buildLayer, buildSequence } from '@/test/fixtures/records';
import { buildSampleKit, createNoisePcm } from '@/test/fixtures/sampleKit';
import { buildStoredSample, decodeWav } from '@/test/fixtures/storedLibrary';
import { answerDialog, launchTestApp } from '@/test/fixtures/testApp';

import { exportStems } from './exportStems';

const KIT = buildSampleKit({
  kick: { pcm: createNoisePcm(9000, 30_000, 1), family: 'kicks' },
  bass: { pcm: createNoisePcm(30_000, 30_000, 2), family: 'basses' },
});
const bassHit = buildEvent({ sampleId: 'bass', choke: 'A', velocity: 0.9 });
const SEQUENCE = buildSequence({
  lengthMs: 1000,
  duckAmount: 0.5,
  layers: [
    buildLayer({ index: 0, events: [buildEvent({ sampleId: 'kick', tMs: 100 })] }),
    buildLayer({ index: 1, name: 'Bass 1/8', events: [bassHit] }),
    buildLayer({ index: 2, isMuted: true, events: [bassHit] }),
    buildLayer({ index: 3, name: 'Bass 1/8', events: [{ ...bassHit, tMs: 500 }] }),
  ],
});
const CLIPPING_SEQUENCE = buildSequence({
  lengthMs: 1000,
  layers: [buildLayer({ name: 'Kicks', events: Array(3).fill(buildEvent({ sampleId: 'kick' })) })],
});
const SETTINGS = { startMs: 0, endMs: 1000, loopCount: 2 };

function launchWithSequence(sequence = SEQUENCE) {
  const samples = [...KIT.samples.values()].map(({ id, family }) =>
    buildStoredSample(KIT.getAudio(id), { id, family }),
  );
  return launchTestApp({ samples, sequences: [sequence] });
}

async function exportAndUnzip() {
  const app = await launchWithSequence();
  await exportStems(app, SEQUENCE.id, SETTINGS);
  return unzipSync(app.services.calls.sharedFiles[0].bytes);
}

async function exportClippingStem(answer: string) {
  const app = await launchWithSequence(CLIPPING_SEQUENCE);
  const [, dialog] = await Promise.all([
    exportStems(app, CLIPPING_SEQUENCE.id, SETTINGS),
    answerDialog(app, answer),
  ]);
  const [stem] = Object.values(unzipSync(app.services.calls.sharedFiles[0].bytes));
  return { app, dialog, peak: measurePeak(decodeWav(stem)) };
}

test('the zip has a numbered file for each audible layer', async () => {
  const expected = ['01 Layer.wav', '02 Bass 1-8.wav', '04 Bass 1-8.wav'];
  assert.deepEqual(Object.keys(await exportAndUnzip()), expected);
});

test('the sum of choked and ducked stems equals the mix, to 1 LSB per stem', async () => {
  const stems = Object.values(await exportAndUnzip()).map(decodeWav);
  const mix = sumPlainMix(buildMixRequest(SEQUENCE, KIT, SETTINGS));

  assert.ok(measurePeak(mix) > 1);
  for (const channel of ['left', 'right'] as const) {
    const sum = stems[0][channel].map((_, frame) => sumBy(stems, (stem) => stem[channel][frame]));
    assert.ok(getMaxDifference(sum, mix[channel]) <= stems.length / PCM_FULL_SCALE);
  }
});

test('the storage check counts every stem', async () => {
  const app = await launchWithSequence();
  app.services.files.status.freeByteCount = 2 * 3 * 352_800 - 1;

  await exportStems(app, SEQUENCE.id, SETTINGS);
  assert.equal((await answerDialog(app, null)).title, 'Not enough storage');
});

test('a sequence whose layers are all muted is refused', async () => {
  const app = await launchWithSequence({ ...SEQUENCE, layers: [SEQUENCE.layers[2]] });

  await exportStems(app, SEQUENCE.id, SETTINGS);
  assert.equal((await answerDialog(app, null)).title, 'There are no stems to export');
});

test('Cancel leaves no file', async () => {
  const app = await launchWithSequence();
  app.tasks.subscribe(({ tasks }) =>
    tasks.find(({ title }) => title === 'Exporting stems')?.controller.abort(),
  );

  assert.equal((await exportStems(app, SEQUENCE.id, SETTINGS)).status, 'cancelled');
  assert.deepEqual(await app.services.files.listDirectory(TEMPORARY_DIRECTORY), []);
});

test('a stem that clips by itself is named before it is written', async () => {
  const { dialog, peak } = await exportClippingStem('keep');

  assert.match(dialog.message ?? '', /01 Kicks\.wav/);
  assert.ok(peak > 0.999);
});

test('Lower to fit lowers the stems and leaves the sequence unchanged', async () => {
  const { app, peak } = await exportClippingStem('lower');

  assert.ok(peak > 0.95 && peak < 0.99, `peak ${peak}`);
  assert.deepEqual(app.sequences.listRecords(), [CLIPPING_SEQUENCE]);
});
