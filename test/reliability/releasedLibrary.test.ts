import { omit } from 'es-toolkit';
import { globSync } from 'glob';
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { before, mock, test } from 'node:test';

import { exportSequence } from '@/src/actions/exportSequence';
import { hashBytes } from '@/test/fixtures/storedLibrary';
import { launchTestApp } from '@/test/fixtures/testApp';

import { listInconsistencies } from './libraryModel';

// Neither the fixture nor these hashes may change: they stand for what users have stored.
const FIXTURE_DIRECTORY = 'test/fixtures/library-v1';
const EXPORT_HASHES = {
  'Dubstep Forge Demo': '628a7a44d7466a2d60e8287ee881957b27521fc465c8bd2d1eb9aeb47af06a97',
  'Drop "1/2" 夜 🔊': 'cebe90db22eca31d6ff7002b9ca3d76e7aa550e6494d4c0012658a74bbbd70a4',
};

const paths = globSync('**', { cwd: FIXTURE_DIRECTORY, nodir: true, posix: true }).sort();
const files = Object.fromEntries(
  paths.map((path) => [path, readFileSync(`${FIXTURE_DIRECTORY}/${path}`)]),
);

// The fixture's Recently Deleted must not expire.
before(() => mock.timers.enable({ apis: ['Date'], now: Date.UTC(2027, 0, 9) }));

test('a format 1 library opens with every file kept and no problem', async () => {
  const app = await launchTestApp({ files });

  assert.deepEqual(app.services.files.listFilePaths(), paths);
  assert.deepEqual(listInconsistencies(app), []);
});

test('every field of every format 1 record is read', async () => {
  const app = await launchTestApp({ files });

  for (const path of paths.filter((name) => name.endsWith('.json'))) {
    const [directory] = path.split('/');
    const stored = omit(JSON.parse(files[path].toString()), ['formatVersion']);
    const collection = directory === 'pads' ? app.padLayouts : app[directory];
    assert.deepEqual(collection.getRecord(stored.id), stored);
  }
});

for (const [name, expectedHash] of Object.entries(EXPORT_HASHES)) {
  test(`${name} exports the same bytes as when it was saved`, async () => {
    const app = await launchTestApp({ files });
    const { id, lengthMs } = app.sequences.listRecords().find((sequence) => sequence.name === name);

    await exportSequence(app, id, { startMs: 0, endMs: lengthMs, loopCount: 2 });

    assert.equal(hashBytes(app.services.calls.sharedFiles[0].bytes), expectedHash);
  });
}
