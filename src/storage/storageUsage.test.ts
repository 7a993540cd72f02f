import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createMemoryFileStore } from '@/test/fakes/memoryFileStore';

import { measureDirectory } from './storageUsage';

async function createFiles() {
  const files = createMemoryFileStore();
  await files.createDirectory('takes');
  await files.writeBytes('takes/segment.json', new Uint8Array(20));
  await files.writeBytes('kick.wav', new Uint8Array(100));
  return files;
}

test('sums the files of nested directories', async () => {
  assert.equal(await measureDirectory(await createFiles(), '.'), 120);
});

test('a missing directory measures 0', async () => {
  assert.equal(await measureDirectory(await createFiles(), 'exports'), 0);
});

for (const [method, deletedPath] of [
  ['getByteCount', 'takes/segment.json'],
  ['listDirectory', 'takes'],
] as const) {
  test(`skips a path that is deleted just before ${method} reads it`, async () => {
    const files = await createFiles();
    async function readAfterDeletion(path: string) {
      if (path === deletedPath) {
        await files.deletePath(path);
      }
      return files[method](path);
    }

    assert.equal(await measureDirectory({ ...files, [method]: readAfterDeletion }, '.'), 100);
  });
}
