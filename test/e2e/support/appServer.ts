import express, { static as serveStatic } from 'express';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

const BUILD_DIRECTORY = 'dev/dist';

/** A page on the app's origin that does not start the app, for preparing its storage. */
export const BLANK_PAGE_PATH = '/blank';

/** Serves the output of `npm run build:web` on a free loopback port. */
export async function startAppServer() {
  const server = express()
    .get(BLANK_PAGE_PATH, (_, response) => response.send('<!doctype html><title>Blank</title>'))
    .use(serveStatic(BUILD_DIRECTORY))
    .use((_, response) => response.sendFile('index.html', { root: BUILD_DIRECTORY }))
    .listen(0, '127.0.0.1');
  await once(server, 'listening');

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    close() {
      server.closeAllConnections();
      server.close();
    },
  };
}
