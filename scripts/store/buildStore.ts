import path from 'node:path';

import { publicUrlSchema } from '@/server/serverConfig';
import { DEFAULT_STORE_PORT, PUBLIC_DIRECTORY } from '@/server/storeLayout';

import { listDirectorySources } from './packSource';
import { publishStore, type PackOutcome } from './publishStore';
import { listRecipeSources } from './recipeSources';

const LOCAL_STORE_URL = `http://127.0.0.1:${DEFAULT_STORE_PORT}`;

function reportOutcome(outcome: PackOutcome): void {
  if (outcome.status === 'refused') {
    console.error(`Refused ${outcome.storeId}: ${outcome.reason}`);
    process.exitCode = 1;
  } else {
    console.log(`${outcome.status === 'built' ? 'Built' : 'Up to date:'} ${outcome.storeId}`);
  }
}

void publishStore({
  sources: [...listDirectorySources(path.join(__dirname, 'packs')), ...listRecipeSources()],
  outputDirectory: PUBLIC_DIRECTORY,
  hashesPath: path.join(__dirname, 'publishedHashes.json'),
  publicUrl: publicUrlSchema.parse(process.env.PUBLIC_URL ?? LOCAL_STORE_URL),
  onOutcome: reportOutcome,
});
