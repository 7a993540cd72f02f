import cors from 'cors';
import express, { type Express } from 'express';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import http from 'node:http';
import https from 'node:https';
import { isIPv6, type AddressInfo } from 'node:net';
import path from 'node:path';

import type { ServerConfig } from './serverConfig';
import {
  CATALOGUE_FILE_NAME,
  getPackUrls,
  readCatalogueFile,
  VERSIONED_DIRECTORY_NAME,
} from './storeLayout';

type RunningServer = { url: string; close(): Promise<void> };

/** Serves the catalogue and the versioned pack files of `publicDirectory`, and nothing else. */
export function createStoreApp(publicDirectory: string, publicUrl?: string): Express {
  const app = express();
  app.disable('x-powered-by');
  // In any other mode Express puts stack traces in its error pages.
  app.set('env', 'production');
  app.use(cors({ methods: ['GET', 'HEAD'], exposedHeaders: ['ETag', 'Content-Range'] }));

  app.get(`/${CATALOGUE_FILE_NAME}`, async (request, response) => {
    if (!existsSync(path.join(publicDirectory, CATALOGUE_FILE_NAME))) {
      response.status(503).type('text').send('The store is not built. Run `npm run store:build`.');
      return;
    }
    const baseUrl = publicUrl ?? `${request.protocol}://${request.host}`;
    const entries = await readCatalogueFile(publicDirectory);
    response.set('Cache-Control', 'no-cache');
    response.json(entries.map((entry) => ({ ...entry, ...getPackUrls(baseUrl, entry) })));
  });

  app.use(
    `/${VERSIONED_DIRECTORY_NAME}`,
    express.static(path.join(publicDirectory, VERSIONED_DIRECTORY_NAME), {
      immutable: true,
      maxAge: '1y',
      index: false,
      redirect: false,
    }),
  );
  return app;
}

export async function serveRequests(
  handleRequest: http.RequestListener,
  { port, host, tls }: ServerConfig,
): Promise<RunningServer> {
  const server = tls ? https.createServer(tls, handleRequest) : http.createServer(handleRequest);
  await once(server.listen(port, host), 'listening');

  const hostName = isIPv6(host) ? `[${host}]` : host;
  const boundPort = (server.address() as AddressInfo).port;
  return {
    url: `${tls ? 'https' : 'http'}://${hostName}:${boundPort}`,
    async close() {
      server.close();
      server.closeAllConnections();
      await once(server, 'close');
    },
  };
}
