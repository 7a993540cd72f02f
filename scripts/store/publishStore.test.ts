import assert from 'node:assert/strict';
import { existsSync, mkdirSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { afterEach, beforeEach, test } from 'node:test';

import { readCatalogueFile } from '@/server/storeLayout';
import { startLocalStore, type LocalStore } from '@/test/fixtures/localStore';
import { buildPackSource, buildTestPack } from '@/test/fixtures/storePacks';

import { listDirectorySources } from './packSource';

const CHANGED_TONES_HZ = [110, 220, 440];
const version1 = buildPackSource(buildTestPack());
const changedVersion1 = buildPackSource(buildTestPack({ toneFrequenciesHz: CHANGED_TONES_HZ }));
const version2 = buildPackSource(
  buildTestPack({ toneFrequenciesHz: CHANGED_TONES_HZ, version: 2 }),
);
let store: LocalStore;

beforeEach(async () => {
  store = await startLocalStore();
});
afterEach(() => store.close());

async function listCatalogueVersions() {
  const entries = await readCatalogueFile(store.outputDirectory);
  return entries.map(({ id, version }) => `${id} v${version}`);
}

test('publishes a pack from a directory of files', async () => {
  const packsDirectory = path.join(store.rootDirectory, 'sources');
  mkdirSync(path.join(packsDirectory, 'sp_012'), { recursive: true });
  for (const [fileName, bytes] of version1.loadFiles()) {
    writeFileSync(path.join(packsDirectory, 'sp_012', fileName), bytes);
  }

  await store.publishPacks(...listDirectorySources(packsDirectory));

  assert.deepEqual(await listCatalogueVersions(), ['sp_012 v1']);
});

test('writes a catalogue whose addresses a static web server can resolve', async () => {
  await store.publishPacks(version1);

  const [{ coverUrl, archiveUrl }] = await readCatalogueFile(store.outputDirectory);
  assert.ok(existsSync(coverUrl.replace(store.url, store.outputDirectory)));
  assert.ok(existsSync(archiveUrl.replace(store.url, store.outputDirectory)));
});

test('does not load a pack that is up to date', async () => {
  await store.publishPacks(version1);

  const [outcome] = await store.publishPacks({ ...version1, loadFiles: () => assert.fail() });

  assert.equal(outcome.status, 'upToDate');
});

test('rebuilds a pack whose zip was deleted', async () => {
  await store.publishPacks(version1);
  rmSync(path.join(store.outputDirectory, 'packs/sp_012/v1/sp_012.zip'));

  const [outcome] = await store.publishPacks(version1);

  assert.equal(outcome.status, 'built');
});

test('refuses changed audio under a published version, in a fresh clone too', async () => {
  await store.publishPacks(version1);
  rmSync(store.outputDirectory, { recursive: true });

  assert.deepEqual(await store.publishPacks(changedVersion1), [
    {
      storeId: 'sp_012',
      status: 'refused',
      reason: 'manifest.json, tone-2.wav: changed since version 1 was published; set version to 2',
    },
  ]);
});

test('publishes changed audio under a new version', async () => {
  await store.publishPacks(version1);

  await store.publishPacks(version2);

  assert.deepEqual(await listCatalogueVersions(), ['sp_012 v2']);
});

test('refuses a version below the published one', async () => {
  await store.publishPacks(version2);

  const [outcome] = await store.publishPacks(version1);

  assert.equal(outcome.status, 'refused');
});

test('keeps the previous build of a refused pack and goes on to the next pack', async () => {
  await store.publishPacks(version1);

  await store.publishPacks(changedVersion1, buildPackSource(buildTestPack({ id: 'second' })));

  assert.deepEqual(await listCatalogueVersions(), ['sp_012 v1', 'second v1']);
});

test('delists a pack whose source was removed', async () => {
  await store.publishPacks(version1);

  await store.publishPacks();

  assert.deepEqual(await listCatalogueVersions(), []);
});

test('rejects two sources with one id', async () => {
  await assert.rejects(store.publishPacks(version1, version2), /More than one pack has the id/);
});
