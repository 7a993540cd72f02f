import axios from 'axios';
import { unzipSync } from 'fflate';
import assert from 'node:assert/strict';
import { once } from 'node:events';
import { writeFileSync } from 'node:fs';
import http from 'node:http';
import https from 'node:https';
import path from 'node:path';
import { after, before, test } from 'node:test';
import { generate } from 'selfsigned';

import type { CatalogueEntry } from '@/src/catalogue/catalogueEntry';
import { startLocalStore, type LocalStore } from '@/test/fixtures/localStore';
import { buildPackSource, buildTestPack } from '@/test/fixtures/storePacks';

import { readServerConfig } from './serverConfig';

const source = buildPackSource(buildTestPack());
let store: LocalStore;
let archiveUrl: string;

before(async () => {
  store = await startLocalStore();
  await store.publishPacks(source);
  archiveUrl = `${store.url}/packs/sp_012/v1/sp_012.zip`;
});
after(() => store.close());

/** Unlike `fetch`, this sends `requestPath` without normalising it, and no cache headers. */
async function getStatusCode(requestPath: string, headers: http.OutgoingHttpHeaders = {}) {
  const [response] = await once(http.get(store.url, { path: requestPath, headers }), 'response');
  response.resume();
  return response.statusCode;
}

test('lists each pack with absolute addresses and the size of its zip', async () => {
  const archive = await (await fetch(archiveUrl)).arrayBuffer();

  const response = await fetch(`${store.url}/catalogue`);

  assert.deepEqual(await response.json(), [
    {
      id: 'sp_012',
      title: 'Sub Cellar',
      collaborator: 'Wubsmith',
      coverUrl: `${store.url}/packs/sp_012/v1/cover.jpg`,
      archiveUrl,
      sizeBytes: archive.byteLength,
      sampleCount: 3,
      version: 1,
    },
  ]);
});

test('bases the addresses on publicUrl when it is set', async (context) => {
  const proxiedStore = await startLocalStore({ publicUrl: 'https://store.invalid/wubsmith/' });
  context.after(proxiedStore.close);
  await proxiedStore.publishPacks(source);

  const [entry] = await (await fetch(`${proxiedStore.url}/catalogue`)).json();

  assert.equal(entry.archiveUrl, 'https://store.invalid/wubsmith/packs/sp_012/v1/sp_012.zip');
});

for (const requestPath of ['/catalogue', '/packs/sp_012/v1/cover.jpg']) {
  test(`answers 304 to the current ETag of ${requestPath}`, async () => {
    const { headers } = await fetch(store.url + requestPath);

    assert.equal(await getStatusCode(requestPath, { 'If-None-Match': headers.get('etag')! }), 304);
  });

  test(`allows any origin to read ${requestPath}`, async () => {
    const { headers } = await fetch(store.url + requestPath);

    assert.equal(headers.get('access-control-allow-origin'), '*');
  });
}

test('serves a byte range of a zip', async () => {
  const response = await fetch(archiveUrl, { headers: { Range: 'bytes=0-1' } });

  assert.deepEqual([response.status, await response.text()], [206, 'PK']);
});

test('lets caches keep a versioned file for a year', async () => {
  const { headers } = await fetch(archiveUrl);

  assert.equal(headers.get('cache-control'), 'public, max-age=31536000, immutable');
});

test('makes caches revalidate the catalogue', async () => {
  const { headers } = await fetch(`${store.url}/catalogue`);

  assert.equal(headers.get('cache-control'), 'no-cache');
});

for (const requestPath of [
  '/../hashes.json',
  '/packs/../../hashes.json',
  '/packs/%2e%2e%2f%2e%2e%2fhashes.json',
  '/.build-cache.json',
  '/packs/sp_012/',
]) {
  test(`does not serve ${requestPath}`, async () => {
    assert.equal(await getStatusCode(requestPath), 404);
  });
}

test('answers 503 before the store is built', async (context) => {
  const emptyStore = await startLocalStore();
  context.after(emptyStore.close);

  assert.equal((await fetch(`${emptyStore.url}/catalogue`)).status, 503);
});

test('with TLS_CERT and TLS_KEY, lists a zip that downloads over HTTPS', async (context) => {
  const certificate = await generate([{ name: 'commonName', value: '127.0.0.1' }], {
    keyType: 'ec',
    algorithm: 'sha256',
    extensions: [{ name: 'subjectAltName', altNames: [{ type: 7, ip: '127.0.0.1' }] }],
  });
  const TLS_CERT = path.join(store.rootDirectory, 'cert.pem');
  const TLS_KEY = path.join(store.rootDirectory, 'key.pem');
  writeFileSync(TLS_CERT, certificate.cert);
  writeFileSync(TLS_KEY, certificate.private);
  const secureStore = await startLocalStore(readServerConfig({ TLS_CERT, TLS_KEY }));
  context.after(secureStore.close);
  await secureStore.publishPacks(source);
  const client = axios.create({
    httpsAgent: new https.Agent({ ca: certificate.cert }),
    proxy: false,
  });

  const [entry] = (await client.get<CatalogueEntry[]>(`${secureStore.url}/catalogue`)).data;
  const archive = await client.get(entry.archiveUrl, { responseType: 'arraybuffer' });

  assert.match(entry.archiveUrl, /^https:\/\/127\.0\.0\.1:/);
  assert.ok('manifest.json' in unzipSync(archive.data));
});
