import { strToU8, zipSync } from 'fflate';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { writeZip } from '@/src/storage/zipWriter';
import { createRandomSource } from '@/src/synth/blocks/random';
import { createMemoryFileStore } from '@/test/fakes/memoryFileStore';

import { createFflateUnzipper } from './fflateUnzipper';

async function storeArchive(zipBytes: Uint8Array) {
  const files = createMemoryFileStore();
  await files.writeBytes('in.zip', zipBytes);
  return { files, unzipper: createFflateUnzipper(files) };
}

test('lists entries with their uncompressed sizes', async () => {
  const { unzipper } = await storeArchive(zipSync({ audio: { 'a.wav': new Uint8Array(5000) } }));

  const entries = await unzipper.listEntries('in.zip');

  assert.deepEqual(
    entries.map(({ path, byteCount, isDirectory }) => [path, byteCount, isDirectory]),
    [
      ['audio/', 0, true],
      ['audio/a.wav', 5000, false],
    ],
  );
});

test('inflates a file that spans several chunks', async () => {
  const random = createRandomSource(1);
  const content = Uint8Array.from({ length: 900_000 }, () => random() * 64);
  const { files, unzipper } = await storeArchive(zipSync({ 'audio/a.wav': content }));

  await unzipper.extractAll('in.zip', 'out');

  assert.deepEqual(await files.readBytes('out/audio/a.wav'), content);
});

test('extracts a streamed entry whose data contains zip signatures', async () => {
  const content = zipSync({ 'inner.txt': strToU8('inner') });
  const files = createMemoryFileStore();
  await writeZip(files, 'in.zip', [
    { path: 'a.bin', writeContent: (entry) => entry.writeBytes(content) },
  ]);

  await createFflateUnzipper(files).extractAll('in.zip', 'out');

  assert.deepEqual(await files.readBytes('out/a.bin'), content);
});

test('reports progress after each file', async () => {
  const { unzipper } = await storeArchive(zipSync({ a: strToU8('a'), b: strToU8('b') }));
  const fractions: number[] = [];

  await unzipper.extractAll('in.zip', 'out', (fraction) => fractions.push(fraction));

  assert.deepEqual(fractions, [0.5, 1]);
});

test('rejects an entry whose checksum does not match', async () => {
  const zipBytes = zipSync({ 'a.bin': new Uint8Array(1000) }, { level: 0 });
  const { unzipper } = await storeArchive(zipBytes.with(500, 1));

  await assert.rejects(unzipper.extractAll('in.zip', 'out'), /CRC-32/);
});

test('rejects an entry outside the output directory', async () => {
  const { unzipper } = await storeArchive(zipSync({ '../a.txt': strToU8('text') }));

  await assert.rejects(unzipper.extractAll('in.zip', 'out'), /outside the output directory/);
});
