import { range } from 'es-toolkit';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate as flushMicrotasks } from 'node:timers/promises';

import {
  assertAtomicChange,
  mixSequenceByName,
  snapshotLibrary,
} from '@/test/fixtures/librarySnapshot';
import {
  findSampleByName,
  launchWithStorePack,
  PACK_VERSION_1,
  PACK_VERSION_2,
  publishAndInstall,
  saveSequenceUsing,
  STORE_PACK_ID,
} from '@/test/fixtures/storeApp';
import { buildTestPack } from '@/test/fixtures/storePacks';
import { launchTestApp, relaunchTestApp } from '@/test/fixtures/testApp';

import { cancelPackDownload } from './installStorePack';

test('points the pads and the demo of an installed pack at its samples', async () => {
  const app = await relaunchTestApp(await launchWithStorePack());

  const { pads, demo } = app.packs.getRecord(STORE_PACK_ID)!;

  assert.equal(app.samples.getRecord(pads[1].sampleId)?.name, 'Tone 220');
  assert.equal(app.samples.getRecord(demo!.layers[0].events[0].sampleId)?.name, 'Tone 110');
});

test('keeps all 24 samples of a pack, though only 16 are on pads', async () => {
  const app = await launchTestApp();

  await publishAndInstall(app, buildTestPack({ toneFrequenciesHz: range(100, 124) }));

  assert.equal(snapshotLibrary(await relaunchTestApp(app)).samples.length, 24);
});

test('reports progress up to 100% and then clears the download', async () => {
  const app = await launchTestApp();
  const percents: unknown[] = [];
  app.catalogue.subscribe(({ downloads }) => {
    const download = downloads.get('sp_012');
    percents.push(download?.state === 'downloading' ? download.percent : download);
  });

  await publishAndInstall(app, PACK_VERSION_1);

  assert.deepEqual(percents, [0, 50, 100, undefined]);
});

test('downloads once for a double tap on Free', async () => {
  const app = await launchTestApp();

  await Promise.all([
    publishAndInstall(app, PACK_VERSION_1),
    publishAndInstall(app, PACK_VERSION_1),
  ]);

  assert.equal(app.services.catalogue.status.downloadCount, 1);
  assert.deepEqual(snapshotLibrary(app), snapshotLibrary(await launchWithStorePack()));
});

test('installs two packs at the same time', async () => {
  const app = await launchTestApp();
  const packs = [PACK_VERSION_1, buildTestPack({ id: 'second', title: 'Second' })];

  await Promise.all(packs.map((pack) => publishAndInstall(app, pack)));

  assert.equal(snapshotLibrary(app).filePaths.filter((path) => path.endsWith('.wav')).length, 6);
});

test('leaves no file and no failure after a cancelled download', async () => {
  const app = await launchTestApp();
  app.services.catalogue.setMode('slow');
  const install = publishAndInstall(app, PACK_VERSION_1);
  await flushMicrotasks();

  cancelPackDownload(app, 'sp_012');

  assert.equal((await install).status, 'cancelled');
  assert.equal(app.catalogue.getDownload('sp_012'), undefined);
  assert.deepEqual(snapshotLibrary(app).filePaths, []);
});

test('an update keeps the record of an unchanged sample', async () => {
  const app = await launchWithStorePack();
  const expectedSample = findSampleByName(app, 'Tone 110');

  await publishAndInstall(app, PACK_VERSION_2);

  const { pads } = app.packs.getRecord(STORE_PACK_ID)!;
  assert.equal(app.samples.getRecord(pads[0].sampleId), expectedSample);
});

test('an update keeps the name that the user gave the pack', async () => {
  const app = await launchWithStorePack();
  await app.packs.saveRecords([{ ...app.packs.getRecord(STORE_PACK_ID)!, name: 'Mine' }]);

  await publishAndInstall(app, PACK_VERSION_2);

  assert.deepEqual(snapshotLibrary(app).packs, ['Mine v2']);
});

test('an update deletes a replaced sample that nothing uses', async () => {
  const app = await launchWithStorePack();

  await publishAndInstall(app, PACK_VERSION_2);

  assert.deepEqual(snapshotLibrary(app).samples, ['Tone 110', 'Tone 220', 'Tone 440']);
});

test('an update does not change the sound of an older sequence', async () => {
  const app = await launchWithStorePack();
  await saveSequenceUsing(app, 'Tone 330');
  const expectedMix = await mixSequenceByName(app, 'Sequence 1');

  await publishAndInstall(app, PACK_VERSION_2);

  assert.deepEqual(await mixSequenceByName(await relaunchTestApp(app), 'Sequence 1'), expectedMix);
});

for (const faultKind of ['kill', 'diskFull'] as const) {
  test(`an install is all or nothing under ${faultKind} at each step`, async () => {
    await assertAtomicChange(faultKind, launchTestApp, (app) =>
      publishAndInstall(app, PACK_VERSION_1),
    );
  });

  test(`an update is all or nothing under ${faultKind} at each step`, async () => {
    await assertAtomicChange(faultKind, launchWithStorePack, (app) =>
      publishAndInstall(app, PACK_VERSION_2),
    );
  });
}
