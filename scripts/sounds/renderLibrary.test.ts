import assert from 'node:assert/strict';
import { test } from 'node:test';

import { LIBRARY_DIRECTORY, readManifest } from './libraryFiles';
import { renderLibrary } from './renderLibrary';

test('the recipes render the committed manifest, including the hash of every file', () => {
  const { sounds, packs } = renderLibrary();
  const manifestJson = JSON.stringify({ samples: sounds.map(({ sample }) => sample), packs });
  assert.deepEqual(JSON.parse(manifestJson), readManifest(LIBRARY_DIRECTORY));
});
