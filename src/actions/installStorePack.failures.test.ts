import { range } from 'es-toolkit';
import { strToU8 } from 'fflate';
import assert from 'node:assert/strict';
import type { RequestListener } from 'node:http';
import { test } from 'node:test';

import { serveRequests } from '@/server/storeServer';
import { BYTES_PER_MB } from '@/src/catalogue/archive/archiveLimits';
import type { CatalogueEntry } from '@/src/catalogue/catalogueEntry';
import { createHttpCatalogueClient } from '@/src/catalogue/httpCatalogueClient';
import { snapshotLibrary } from '@/test/fixtures/librarySnapshot';
import { sendPartialBody } from '@/test/fixtures/localStore';
import { launchWithStorePack, PACK_VERSION_2 } from '@/test/fixtures/storeApp';
import { buildCatalogueEntry, overstateEntrySizes, zipTestPack } from '@/test/fixtures/storePacks';
import type { TestApp } from '@/test/fixtures/testApp';

import { installStorePack } from './installStorePack';

const STALL_TIMEOUT_MS = 2000;
const { manifest, wavFiles } = PACK_VERSION_2;
const validZip = zipTestPack(PACK_VERSION_2);

/** Expects the update to fail with `expectedReason`, and to leave version 1 and nothing else. */
async function assertUpdateFails(app: TestApp, entry: CatalogueEntry, expectedReason: RegExp) {
  const expectedSnapshot = snapshotLibrary(app);

  await installStorePack(app, entry);

  const download = app.catalogue.getDownload(entry.id);
  assert.equal(download?.state, 'failed');
  assert.match(download.reason, expectedReason);
  assert.deepEqual(snapshotLibrary(app), expectedSnapshot);
  assert.equal(app.services.files.status.openHandleCount, 0);
}

function zipWithManifestFields(fields: object) {
  return zipTestPack({ manifest: { ...manifest, ...fields }, wavFiles });
}

function zipWithExtraFiles(paths: string[]) {
  return zipTestPack(PACK_VERSION_2, Object.fromEntries(paths.map((path) => [path, strToU8('x')])));
}

const INVALID_ARCHIVES: [string, Uint8Array, RegExp][] = [
  ['a truncated zip', validZip.subarray(0, 9000), /isn’t a complete zip/],
  ['a zip with a flipped byte', validZip.with(9000, validZip[9000] ^ 1), /pack is damaged/],
  [
    'a missing file',
    zipTestPack({ manifest, wavFiles: wavFiles.slice(0, 2) }),
    /“Tone 440” is missing/,
  ],
  [
    'a wrong hash',
    zipTestPack({ manifest, wavFiles: wavFiles.with(2, wavFiles[0]) }),
    /“Tone 440” has been altered/,
  ],
  ['a manifest that is not JSON', zipWithExtraFiles(['manifest.json']), /contents can’t be read/],
  [
    'an id that leaves its directory',
    zipWithManifestFields({ id: '../packs' }),
    /contents can’t be read/,
  ],
  [
    'the id of another pack',
    zipWithManifestFields({ id: 'other' }),
    /isn’t the version that the store lists/,
  ],
  ['a newer format', zipWithManifestFields({ formatVersion: 2 }), /needs a newer Wubsmith/],
  ['a path that leaves its directory', zipWithExtraFiles(['../../../packs/x.json']), /unsafe name/],
  ['an absolute path', zipWithExtraFiles(['/packs/x.json']), /unsafe name/],
  ['a path with backslashes', zipWithExtraFiles(['audio\\..\\..\\x']), /unsafe name/],
  ['257 files', zipWithExtraFiles(range(253).map(String)), /more than 256 files/],
  ['contents over 400 MB', overstateEntrySizes(validZip, 101 * BYTES_PER_MB), /limit of 400 MB/],
  ['a file over 50 MB', overstateEntrySizes(validZip, 51 * BYTES_PER_MB), /limit of 50 MB/],
];

for (const [description, zipBytes, expectedReason] of INVALID_ARCHIVES) {
  test(`refuses a pack with ${description}`, async () => {
    const app = await launchWithStorePack();

    await assertUpdateFails(
      app,
      app.services.catalogue.publishPack(PACK_VERSION_2, zipBytes),
      expectedReason,
    );
  });
}

const cutConnectionHalfway: RequestListener = (request, response) => {
  response.writeHead(200, { 'Content-Length': validZip.length });
  response.write(validZip.subarray(0, validZip.length / 2), () => request.socket.destroy());
};

const NETWORK_FAULTS: [string, RequestListener, RegExp][] = [
  ['a stall', sendPartialBody, /download stalled/],
  ['a connection cut halfway', cutConnectionHalfway, /^Download failed. Check your connection/],
  ['status 500', (_request, response) => response.writeHead(500).end(), /^Download failed/],
  [
    'an HTML page with status 200',
    (_request, response) => response.end('<html>Sign in</html>'),
    /isn’t a complete zip/,
  ],
];

for (const [description, handleRequest, expectedReason] of NETWORK_FAULTS) {
  test(`fails cleanly on ${description}`, async (context) => {
    const { url, close } = await serveRequests(handleRequest, { host: '127.0.0.1', port: 0 });
    context.after(close);
    const app = await launchWithStorePack();
    const { files, catalogue } = app.services;
    catalogue.download = createHttpCatalogueClient({
      storeUrl: url,
      files,
      timeoutMs: STALL_TIMEOUT_MS,
    }).download;

    await assertUpdateFails(
      app,
      buildCatalogueEntry({ archiveUrl: url, version: 2 }),
      expectedReason,
    );
  });
}

test('refuses a zip over 200 MB without downloading it', async () => {
  const app = await launchWithStorePack();
  app.services.catalogue.setMode('offline');

  await assertUpdateFails(
    app,
    buildCatalogueEntry({ version: 2, sizeBytes: 201 * BYTES_PER_MB }),
    /limit of 200 MB/,
  );
});

test('says how much to free up when storage is low', async () => {
  const app = await launchWithStorePack();
  app.services.files.status.freeByteCount = 10_000_000;

  await assertUpdateFails(
    app,
    buildCatalogueEntry({ version: 2, sizeBytes: 8_000_000 }),
    /^Not enough storage. Free up 6 MB/,
  );
});

test('reports a disk that fills while the pack is unzipped', async () => {
  const app = await launchWithStorePack();
  app.services.files.injectFault('diskFull', 6);

  await assertUpdateFails(
    app,
    app.services.catalogue.publishPack(PACK_VERSION_2),
    /^Not enough storage/,
  );
});

test('installs on a second try after a failure', async () => {
  const app = await launchWithStorePack();
  const entry = app.services.catalogue.publishPack(PACK_VERSION_2);
  app.services.catalogue.setMode('offline');
  await assertUpdateFails(app, entry, /^Download failed/);
  app.services.catalogue.setMode('online');

  await installStorePack(app, entry);

  assert.deepEqual(snapshotLibrary(app).packs, ['Sub Cellar v2']);
});
