import { range } from 'es-toolkit';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { encodeWav } from '@/src/audio/wav';
import { createNeutralRecipe } from '@/src/synth/shape/recipeRules';
import { CancelledError } from '@/src/utils/errors';
import { buildSample } from '@/test/fixtures/records';
import { hashBytes } from '@/test/fixtures/storedLibrary';
import { launchTestApp, relaunchTestApp, type TestApp } from '@/test/fixtures/testApp';
import { buildSine } from '@/test/fixtures/testSignals';

import { saveMadeSample, saveMadeSamples, type MadeSound } from './saveMadeSample';

const RECIPE = createNeutralRecipe(buildSample(), 140);

function buildSound(frequencyHz: number, overrides: Partial<MadeSound> = {}): MadeSound {
  const renderAudio = () => buildSine(frequencyHz, { frameCount: 20000 });
  return { name: 'Tone', renderAudio, ...overrides };
}

function listMadeSamples(app: TestApp) {
  return app.samples.listRecords().filter(({ source }) => source === 'made');
}

test('the file holds the rendered audio and has the recorded hash', async () => {
  const app = await launchTestApp();

  const sample = await saveMadeSample(app, buildSound(440));

  const bytes = await app.services.files.readBytes(sample.filePath);
  assert.deepEqual(bytes, encodeWav(buildSine(440, { frameCount: 20000 })));
  assert.equal(sample.contentHash, hashBytes(bytes));
});

test('a made sample keeps its details after a relaunch', async () => {
  const app = await launchTestApp();
  const details = { family: 'loops', key: 'F', bpm: 140, recipe: RECIPE } as const;

  const sample = await saveMadeSample(app, buildSound(440, details));
  await app.writer.flushUpdates();

  const expected = { ...sample, ...details, recordable: true, frameCount: 20000 };
  assert.deepEqual(listMadeSamples(await relaunchTestApp(app)), [expected]);
});

test('a name that is taken gets a number', async () => {
  const samples = await saveMadeSamples(await launchTestApp(), [buildSound(440), buildSound(550)]);
  assert.deepEqual(
    samples.map(({ name }) => name),
    ['Tone', 'Tone 2'],
  );
});

test('identical content reuses its sample, within one call and across calls', async () => {
  const app = await launchTestApp();

  const samples = await saveMadeSamples(app, [buildSound(440), buildSound(440)]);
  samples.push(await saveMadeSample(app, buildSound(440)));

  assert.equal(new Set(samples).size, 1);
  assert.equal(app.services.files.listFilePaths().length, 1);
});

test('a known recipe is not rendered again', async () => {
  const app = await launchTestApp();
  const sound = buildSound(440, { recipe: RECIPE });
  const first = await saveMadeSample(app, sound);

  const second = await saveMadeSample(app, {
    ...sound,
    renderAudio: () => assert.fail('Rendered'),
  });

  assert.equal(second, first);
});

test('a sample whose file is missing is not reused', async () => {
  const app = await launchTestApp();
  const first = await saveMadeSample(app, buildSound(440));
  await app.services.files.deletePath(first.filePath);

  const second = await saveMadeSample(app, buildSound(440));

  assert.ok(await app.services.files.exists(second.filePath));
});

test('too little free space is refused before any write', async () => {
  const app = await launchTestApp();
  app.services.files.status.freeByteCount = 100_000;

  await assert.rejects(saveMadeSample(app, buildSound(440)), /Not enough storage/);

  assert.deepEqual(app.services.files.listFilePaths(), []);
});

test('cancelling during the second sound also removes the first', async () => {
  const app = await launchTestApp();
  const controller = new AbortController();
  const renderAudio = () => {
    controller.abort();
    return buildSine(550);
  };
  const sounds = [buildSound(440), buildSound(550, { renderAudio })];

  await assert.rejects(saveMadeSamples(app, sounds, { signal: controller.signal }), CancelledError);

  assert.deepEqual(app.services.files.listFilePaths(), []);
  assert.deepEqual(listMadeSamples(app), []);
});

test('a full disk during any write of audio leaves nothing behind', async () => {
  for (const stepCount of range(await countSaveMutations())) {
    const app = await launchTestApp();
    const { files } = app.services;
    files.injectFault('diskFull', stepCount);

    await assert.rejects(saveTwoSounds(app), /Not enough storage/);

    assert.deepEqual([listMadeSamples(app), files.listFilePaths()], [[], []], `Step ${stepCount}`);
    assert.equal(files.status.openHandleCount, 0);
  }
});

function saveTwoSounds(app: TestApp) {
  return saveMadeSamples(app, [buildSound(440), buildSound(550)]);
}

async function countSaveMutations() {
  const app = await launchTestApp();
  const { status } = app.services.files;
  const initialCount = status.mutationCount;
  await saveTwoSounds(app);
  return status.mutationCount - initialCount;
}
