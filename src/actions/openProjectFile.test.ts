import { omit } from 'es-toolkit';
import fc from 'fast-check';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import assert from 'node:assert/strict';
import { before, test } from 'node:test';

import { BYTES_PER_MB } from '@/src/catalogue/archive/archiveLimits';
import {
  assertAtomicChange,
  mixSequenceByName,
  snapshotLibrary,
} from '@/test/fixtures/librarySnapshot';
import { createBackup, pickAndOpenProject, PROJECT_LIBRARY } from '@/test/fixtures/projectFiles';
import { launchWithStorePack, PACK_VERSION_2, publishAndInstall } from '@/test/fixtures/storeApp';
import { overstateEntrySizes } from '@/test/fixtures/storePacks';
import { answerDialog, launchTestApp, relaunchTestApp } from '@/test/fixtures/testApp';

import { openProjectFile } from './openProjectFile';

const [growl] = PROJECT_LIBRARY.samples;
let backup: Uint8Array;

before(async () => {
  backup = await createBackup(await launchTestApp(PROJECT_LIBRARY));
});

function removeEntry(path: string) {
  return zipSync(omit(unzipSync(backup), [path]), { level: 0 });
}

function replaceEntry(path: string, bytes: Uint8Array) {
  return zipSync({ ...unzipSync(backup), [path]: bytes }, { level: 0 });
}

function replaceFields(path: string, fields: object) {
  const json = JSON.parse(strFromU8(unzipSync(backup)[path]));
  return replaceEntry(path, strToU8(JSON.stringify({ ...json, ...fields })));
}

test('a sequence opened on a fresh install mixes to the same bytes', async () => {
  const expectedMix = await mixSequenceByName(await launchTestApp(PROJECT_LIBRARY), 'Drop');
  const app = await launchTestApp();

  await pickAndOpenProject(app, backup);

  assert.deepEqual(await mixSequenceByName(await relaunchTestApp(app), 'Drop'), expectedMix);
});

test('says what it added', async () => {
  const app = await launchTestApp();

  await pickAndOpenProject(app, backup);

  assert.equal(app.toasts.getState().toast?.message, 'Added 1 sequence, 1 pack and 2 samples');
});

test('reuses a sample that the library has under another id and name', async () => {
  const sample = { ...growl.sample, id: 'mine', name: 'Mine', filePath: 'samples/mine.wav' };
  const app = await launchTestApp({ samples: [{ ...growl, sample }] });

  await pickAndOpenProject(app, backup);

  assert.deepEqual(snapshotLibrary(app).samples, ['Mine', 'Unused']);
  assert.equal(app.sequences.listRecords()[0].layers[0].events[0].sampleId, 'mine');
});

test('adds a numbered copy instead of overwriting a sequence that has changed', async () => {
  const editedSequence = { ...PROJECT_LIBRARY.sequences[0], lengthMs: 4000 };
  const app = await launchTestApp({ ...PROJECT_LIBRARY, sequences: [editedSequence] });

  await pickAndOpenProject(app, backup);

  assert.deepEqual(app.sequences.getRecord(editedSequence.id), editedSequence);
  assert.deepEqual(snapshotLibrary(app).sequences, ['Drop', 'Drop 2']);
});

test('adds nothing when a file is opened twice', async () => {
  const app = await launchTestApp();
  await pickAndOpenProject(app, backup);
  const expectedSnapshot = snapshotLibrary(app);

  await pickAndOpenProject(app, backup);

  assert.deepEqual(snapshotLibrary(app), expectedSnapshot);
});

test('restores the missing audio of a known sample', async () => {
  const damagedApp = await launchTestApp(PROJECT_LIBRARY);
  await damagedApp.services.files.deletePath(growl.sample.filePath);
  const app = await relaunchTestApp(damagedApp);

  await pickAndOpenProject(app, backup);

  assert.deepEqual(await app.services.files.readBytes(growl.sample.filePath), growl.bytes);
  assert.deepEqual(app.launch.getState().missingAudioIds, []);
});

test('restores a store pack so that the store can update it', async () => {
  const app = await launchTestApp();
  await pickAndOpenProject(app, await createBackup(await launchWithStorePack()));

  await publishAndInstall(app, PACK_VERSION_2);

  const { packs, samples } = snapshotLibrary(app);
  assert.deepEqual([packs, samples], [['Sub Cellar v2'], ['Tone 110', 'Tone 220', 'Tone 440']]);
});

test('skips a store pack that is already installed', async () => {
  const app = await launchWithStorePack();

  await pickAndOpenProject(app, await createBackup(await launchWithStorePack()));

  assert.deepEqual(snapshotLibrary(app).packs, ['Sub Cellar v1']);
});

test('adds another version of an installed store pack as a saved pack', async () => {
  const app = await launchTestApp();
  await publishAndInstall(app, PACK_VERSION_2);

  await pickAndOpenProject(app, await createBackup(await launchWithStorePack()));

  assert.deepEqual(snapshotLibrary(app).packs, ['Sub Cellar 2', 'Sub Cellar v2']);
});

test('is cancelled when the user closes the picker', async () => {
  assert.deepEqual(await openProjectFile(await launchTestApp()), { status: 'cancelled' });
});

const INVALID_FILES: [string, () => Uint8Array, RegExp][] = [
  ['an empty file', () => new Uint8Array(), /isn’t a complete zip/],
  ['a truncated file', () => backup.subarray(0, backup.length - 100), /isn’t a complete zip/],
  ['another kind of zip', () => removeEntry('project.json'), /isn’t a Wubsmith project file/],
  ['a file with missing audio', () => removeEntry('audio/sample-1.wav'), /“Growl” is missing/],
  [
    'a file with altered audio',
    () => replaceEntry('audio/sample-2.wav', growl.bytes),
    /“Unused” has been altered/,
  ],
  [
    'a file with an altered sequence',
    () => replaceFields('sequences/sequence-1.json', { lengthMs: 9 }),
    /“Drop” has been altered/,
  ],
  [
    'a file that does not list a used sample',
    () => replaceFields('project.json', { samples: [] }),
    /samples is missing/,
  ],
  [
    'a file from a newer version',
    () => replaceFields('project.json', { formatVersion: 2 }),
    /needs a newer Wubsmith/,
  ],
  [
    'an oversized file',
    () => overstateEntrySizes(backup, 1000 * BYTES_PER_MB),
    /limit of 2,000 MB/,
  ],
  [
    'a file with a path that leaves its directory',
    () => replaceEntry('../x', growl.bytes),
    /unsafe name/,
  ],
];

for (const [description, createBytes, expectedMessage] of INVALID_FILES) {
  test(`refuses ${description} and changes nothing`, async () => {
    const app = await launchTestApp();
    const expectedSnapshot = snapshotLibrary(app);

    await pickAndOpenProject(app, createBytes());

    const { title, message } = await answerDialog(app, null);
    assert.match(`${title}. ${message}`, expectedMessage);
    assert.deepEqual(snapshotLibrary(app), expectedSnapshot);
  });
}

test('a flipped bit in the zip directory never causes an unexpected error', async () => {
  const property = fc.asyncProperty(
    fc.integer({ min: -600, max: -1 }),
    fc.nat(7),
    async (offset, bitIndex) => {
      const app = await launchTestApp();

      await pickAndOpenProject(app, backup.with(offset, backup.at(offset)! ^ (1 << bitIndex)));

      assert.deepEqual(app.services.calls.loggedErrors, []);
    },
  );
  await fc.assert(property, { seed: 1, numRuns: 50 });
});

for (const faultKind of ['kill', 'diskFull'] as const) {
  test(`opening is all or nothing under ${faultKind} at each step`, async () => {
    await assertAtomicChange(faultKind, launchTestApp, (app) => pickAndOpenProject(app, backup));
  });
}
