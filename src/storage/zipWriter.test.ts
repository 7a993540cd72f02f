import { strFromU8, strToU8, unzipSync } from 'fflate';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createMemoryFileStore } from '@/test/fakes/memoryFileStore';

import { writeZip, type ZipSource } from './zipWriter';

const CENTRAL_DIRECTORY_SIGNATURE = 'PK\x01\x02';
const CRC_FIELD_OFFSET = 16;

function buildTextSource(path: string, text: string): ZipSource {
  return { path, writeContent: (entry) => entry.writeBytes(strToU8(text)) };
}

test('writes each source under its path, in any script', async () => {
  const files = createMemoryFileStore();
  const sources = [buildTextSource('a.txt', 'first'), buildTextSource('低音 🔊.txt', 'second')];

  await writeZip(files, 'out.zip', sources);

  const entries = Object.entries(unzipSync(await files.readBytes('out.zip')));
  assert.deepEqual(
    entries.map(([path, bytes]) => [path, strFromU8(bytes)]),
    [
      ['a.txt', 'first'],
      ['低音 🔊.txt', 'second'],
    ],
  );
});

test('lets a source reuse its buffer between writes', async () => {
  const files = createMemoryFileStore();
  const buffer = new Uint8Array(2);
  const writeContent: ZipSource['writeContent'] = async (entry) => {
    await entry.writeBytes(buffer.fill(1));
    await entry.writeBytes(buffer.fill(2));
  };

  await writeZip(files, 'out.zip', [buildTextSource('a.txt', ''), { path: 'b.bin', writeContent }]);

  assert.deepEqual([...unzipSync(await files.readBytes('out.zip'))['b.bin']], [1, 1, 2, 2]);
});

test('the checksum of an entry covers all of its writes', async () => {
  const files = createMemoryFileStore();
  const writeContent: ZipSource['writeContent'] = async (entry) => {
    await entry.writeBytes(strToU8('1234'));
    await entry.writeBytes(strToU8('56789'));
  };

  await writeZip(files, 'out.zip', [{ path: 'a.txt', writeContent }]);

  const archive = Buffer.from(await files.readBytes('out.zip'));
  const directoryOffset = archive.indexOf(CENTRAL_DIRECTORY_SIGNATURE);
  assert.equal(archive.readUInt32LE(directoryOffset + CRC_FIELD_OFFSET), 0xcbf43926);
});

test('writes a chunk to disk before it accepts the next', async () => {
  const files = createMemoryFileStore();
  let byteCountAfterWrite = 0;
  const writeContent: ZipSource['writeContent'] = async (entry) => {
    await entry.writeBytes(new Uint8Array(1000));
    byteCountAfterWrite = await files.getByteCount('out.zip');
  };

  await writeZip(files, 'out.zip', [{ path: 'a.bin', writeContent }]);

  assert.ok(byteCountAfterWrite > 1000);
});

test('closes the file when the disk fills', async () => {
  const files = createMemoryFileStore();
  files.injectFault('diskFull', 2);

  await assert.rejects(
    writeZip(files, 'out.zip', [buildTextSource('a.txt', 'text')]),
    /Not enough storage/,
  );

  assert.equal(files.status.openHandleCount, 0);
});
