import { noop } from 'es-toolkit';
import assert from 'node:assert/strict';
import type { RequestListener } from 'node:http';
import { test, type TestContext } from 'node:test';

import { isHttpsOrLoopbackUrl } from '@/dev/services/localStoreUrls';
import { serveRequests } from '@/server/storeServer';
import type { DownloadOptions } from '@/src/storage/fileStore';
import { createMemoryFileStore } from '@/test/fakes/memoryFileStore';
import { sendPartialBody, sendSlowBody } from '@/test/fixtures/localStore';
import { buildCatalogueEntry } from '@/test/fixtures/storePacks';

import { createHttpCatalogueClient } from './httpCatalogueClient';

const SHORT_TIMEOUT_MS = 100;

async function connectClient(
  context: TestContext,
  handleRequest: RequestListener,
  timeoutMs?: number,
) {
  const { url, close } = await serveRequests(handleRequest, { host: '127.0.0.1', port: 0 });
  context.after(close);
  const files = createMemoryFileStore();
  const client = createHttpCatalogueClient({
    storeUrl: url,
    files,
    isAllowedUrl: isHttpsOrLoopbackUrl,
    timeoutMs,
  });
  const entry = buildCatalogueEntry({ archiveUrl: `${url}/pack.zip`, sizeBytes: 8 });
  const downloadPack = (onProgress: (fraction: number) => void = noop, signal?: AbortSignal) =>
    client.download(entry, onProgress, { archivePath: 'pack.zip', signal });
  return { url, files, client, downloadPack };
}

function respondWith(body: string, statusCode = 200): RequestListener {
  return (_request, response) => response.writeHead(statusCode).end(body);
}

const INVALID_ENTRIES: [string, unknown][] = [
  ['is null', null],
  ['has no title', { ...buildCatalogueEntry(), title: undefined }],
  ['has an id that leaves its directory', buildCatalogueEntry({ id: '../samples' })],
  ['has a plain HTTP cover', buildCatalogueEntry({ coverUrl: 'http://store.invalid/c.jpg' })],
  ['has a plain HTTP archive', buildCatalogueEntry({ archiveUrl: 'http://store.invalid/p.zip' })],
  ['repeats an id', buildCatalogueEntry({ id: 'first', version: 2 })],
];

for (const [description, invalidEntry] of INVALID_ENTRIES) {
  test(`keeps the other entries when one ${description}`, async (context) => {
    const [first, last] = ['first', 'last'].map((id) => buildCatalogueEntry({ id }));
    const body = JSON.stringify([first, invalidEntry, last]);
    const { client } = await connectClient(context, respondWith(body));

    assert.deepEqual(await client.getCatalogue(), [first, last]);
  });
}

const CATALOGUE_FAULTS: [string, RequestListener, RegExp][] = [
  ['status 500', respondWith('[]', 500), /status code 500/],
  [
    'an HTML page with status 200',
    respondWith('<html>Sign in to this network</html>'),
    /not valid JSON/,
  ],
  ['JSON that is not an array', respondWith('{}'), /expected array/],
  [
    'a catalogue over 5 MB',
    respondWith(`[${' '.repeat(5 * 1024 * 1024)}]`),
    /canceled|more than 5242880 bytes/,
  ],
  ['a dropped connection', (request) => request.socket.destroy(), /socket hang up/],
];

for (const [description, handleRequest, expectedError] of CATALOGUE_FAULTS) {
  test(`rejects the catalogue request on ${description}`, async (context) => {
    const { client } = await connectClient(context, handleRequest);

    await assert.rejects(client.getCatalogue(), expectedError);
  });
}

test('times out a catalogue response that keeps sending and never ends', async (context) => {
  const { client } = await connectClient(context, sendSlowBody, SHORT_TIMEOUT_MS);

  await assert.rejects(client.getCatalogue(), /canceled/);
});

test('refuses a plain HTTP store by default', async (context) => {
  const { url, files } = await connectClient(context, respondWith('[]'));

  await assert.rejects(
    createHttpCatalogueClient({ storeUrl: url, files }).getCatalogue(),
    /must be an HTTPS address/,
  );
});

test('measures progress against sizeBytes when the response has no length', async (context) => {
  const { downloadPack } = await connectClient(context, respondWith('half'));
  const fractions: number[] = [];

  await downloadPack((fraction) => fractions.push(fraction));

  assert.deepEqual(fractions, [0.5, 1]);
});

test('fails a download that stalls', async (context) => {
  const { downloadPack } = await connectClient(context, sendPartialBody, SHORT_TIMEOUT_MS);

  await assert.rejects(downloadPack(), { message: 'Download failed', detail: /stalled/ });
});

test('lets a download outlast the timeout while chunks keep arriving', async (context) => {
  context.mock.timers.enable({ apis: ['setTimeout'] });
  let wasAborted = true;
  async function downloadFile(_url: string, _path: string, options: DownloadOptions) {
    for (const receivedBytes of [1, 2, 3]) {
      context.mock.timers.tick(14_000);
      options.onProgress(receivedBytes, 3);
    }
    wasAborted = options.signal.aborted;
  }
  const client = createHttpCatalogueClient({ storeUrl: undefined, files: { downloadFile } });

  await client.download(buildCatalogueEntry(), noop, { archivePath: 'pack.zip' });

  assert.equal(wasAborted, false);
});

test('stops a download whose real length is over the limit', async (context) => {
  const { downloadPack } = await connectClient(context, (_request, response) => {
    response.writeHead(200, { 'Content-Length': 201 * 1024 * 1024 }).write('PK');
  });

  await assert.rejects(downloadPack(), { detail: 'It’s over the limit of 200 MB.' });
});

test('rejects with CancelledError when the caller aborts a download', async (context) => {
  const { downloadPack } = await connectClient(context, sendPartialBody);
  const controller = new AbortController();

  await assert.rejects(
    downloadPack(() => controller.abort(), controller.signal),
    { name: 'CancelledError' },
  );
});

test('reports a full disk during a download as such', async (context) => {
  const { downloadPack, files } = await connectClient(context, respondWith('zip'));
  files.injectFault('diskFull', 1);

  await assert.rejects(downloadPack(), { message: 'Not enough storage' });
});
