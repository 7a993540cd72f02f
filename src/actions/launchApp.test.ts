import { range } from 'es-toolkit';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createAppRuntime } from '@/src/state/appRuntime';
import { getPads, updatePad } from '@/src/state/currentPads';
import { getCurrentSequence } from '@/src/state/currentSequence';
import { DEFAULT_PACK } from '@/src/storage/builtInLibrary';
import { createTemporaryDirectory } from '@/src/storage/fileOperations';
import { serializeRecord } from '@/src/storage/recordFormat';
import { createFakeServices } from '@/test/fakes/fakeServices';
import { buildSample, buildSequence } from '@/test/fixtures/records';
import { launchTestApp, launchWithServices, relaunchTestApp } from '@/test/fixtures/testApp';

import { listLibraryProblems } from './checkLibrary';
import { launchApp } from './launchApp';

const TRUNCATED_SAMPLE = serializeRecord(buildSample({ name: 'Siren' })).slice(0, 50);

test('launch decodes only the samples of the current pads', async () => {
  const app = await launchTestApp();

  const expectedIds = DEFAULT_PACK.pads.map(({ sampleId }) => sampleId);
  assert.deepEqual(app.services.engine.calls.padSampleIds, expectedIds);
});

test('the pads are playable before any other sequence than the current one is read', async () => {
  const sequences = range(20).map((index) => buildSequence({ id: `sequence-${index}` }));
  const { services } = await launchTestApp({
    sequences,
    settings: { currentSequenceId: 'sequence-7' },
  });
  const app = createAppRuntime(createFakeServices(services.device));
  const sequenceCountsByPhase = {};
  app.launch.subscribe(({ phase }) => {
    sequenceCountsByPhase[phase] = app.sequences.listRecords().length;
  });

  await launchApp(app);

  assert.deepEqual(sequenceCountsByPhase, { playable: 1, ready: 20 });
});

test('unsaved pad edits survive a relaunch without the key-value storage', async () => {
  const app = await launchTestApp();
  updatePad(app, 4, { label: 'Mine' });
  await app.writer.flushUpdates();
  app.services.device.keyValues.clear();

  assert.equal(getPads(await relaunchTestApp(app))[4].label, 'Mine');
});

test('stale current ids give the default pack and no sequence', async () => {
  const app = await launchTestApp({
    settings: { currentPackId: 'gone', currentSequenceId: 'gone' },
  });

  assert.deepEqual(getPads(app), DEFAULT_PACK.pads);
  assert.equal(getCurrentSequence(app), undefined);
});

test('a damaged record is reported by name while the others open', async () => {
  const app = await launchTestApp({
    sequences: [buildSequence()],
    files: { 'samples/sample-1.json': TRUNCATED_SAMPLE },
  });

  assert.deepEqual(listLibraryProblems(app), ['The sample “Siren” is damaged']);
  assert.equal(app.sequences.listRecords().length, 1);
});

test('the audio of a damaged sample record is kept', async () => {
  const files = { 'samples/sample-1.json': TRUNCATED_SAMPLE, 'samples/sample-1.wav': 'audio' };

  const app = await launchTestApp({ files });

  assert.deepEqual(app.services.files.listFilePaths(), Object.keys(files));
});

test('a missing audio file is reported by the name of its sample', async () => {
  const record = serializeRecord(buildSample({ name: 'Siren' }));

  const app = await launchTestApp({ files: { 'samples/sample-1.json': record } });

  assert.equal(app.toasts.getState().toast.message, 'The audio for “Siren” is missing');
});

test('launch deletes temporary files and audio that has no record', async () => {
  const app = await launchTestApp({
    files: { 'temp/a/pack.zip': 'zip', 'samples/b.wav': 'audio', 'exports/c/Beat.wav': 'audio' },
  });

  assert.deepEqual(app.services.files.listFilePaths(), []);
});

test('a library that cannot be listed blocks the actions that depend on it', async () => {
  const services = createFakeServices(
    (await launchTestApp({ sequences: [buildSequence()] })).services.device,
  );
  services.files.listDirectory = () => Promise.reject(new Error('EIO'));

  const app = await launchWithServices(services);

  await assert.rejects(app.launch.waitForLibrary(), { message: 'Your library couldn’t be read' });
});

test('loading the library makes one file call for each record', async (context) => {
  const sequences = range(20).map((index) => buildSequence({ id: `sequence-${index}` }));
  const services = createFakeServices((await launchTestApp({ sequences })).services.device);
  const spies = ['exists', 'readText'].map((name) => context.mock.method(services.files, name));

  await launchWithServices(services);

  const paths = spies.flatMap(({ mock }) => mock.calls.map((call) => call.arguments[0]));
  assert.equal(paths.filter((path) => path.startsWith('sequences/')).length, sequences.length);
});

test('launch keeps a temporary directory that the engine creates while the library loads', async () => {
  const app = createAppRuntime(createFakeServices());
  let directory;
  app.launch.subscribe(() => {
    directory ??= createTemporaryDirectory(app.services.files);
  });

  await launchApp(app);

  assert.ok(await app.services.files.exists(await directory));
});
