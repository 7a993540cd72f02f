import { Directory, Paths } from 'expo-file-system';

import { createDeviceFileStore } from '@/src/services/deviceFileStore';
import { createTemporaryDirectory } from '@/src/storage/fileOperations';
import { requireFreeSpace } from '@/src/storage/freeSpace';
import { createRecordRepository } from '@/src/storage/recordRepository';
import { sequenceSchema } from '@/src/storage/records/sequence';
import { buildSequence } from '@/test/fixtures/records';

// These tests run the adapter on the in-memory native module that expo-file-system publishes.
const files = createDeviceFileStore();

test('a record survives being saved twice', async () => {
  const directory = await createTemporaryDirectory(files);
  const repository = createRecordRepository(files, directory, sequenceSchema);
  const renamed = buildSequence({ name: '夜 🔊' });

  await repository.saveRecord(buildSequence());
  await repository.saveRecord(renamed);

  expect((await repository.readAllRecords()).records).toEqual([renamed]);
});

test('a reader returns the bytes that a writer appended', async () => {
  const path = `${await createTemporaryDirectory(files)}/audio.wav`;
  const writer = await files.openWriter(path);
  await writer.writeBytes(Uint8Array.of(1, 2, 3));
  await writer.writeBytes(Uint8Array.of(4, 5));
  await writer.close();

  const reader = await files.openReader(path);

  expect([...(await reader.readBytes(2, 10))]).toEqual([3, 4, 5]);
});

test('writing replaces a longer file', async () => {
  const path = `${await createTemporaryDirectory(files)}/audio.wav`;
  await files.writeBytes(path, Uint8Array.of(1, 2, 3));

  await files.writeBytes(path, Uint8Array.of(9));

  expect([...(await files.readBytes(path))]).toEqual([9]);
});

test('a name with spaces and URL characters is listed as it was written', async () => {
  const directory = await createTemporaryDirectory(files);
  const name = 'Drop #1 100% 🔊.wav';

  await files.writeText(`${directory}/${name}`, 'audio');

  expect(await files.listDirectory(directory)).toEqual([{ name, isDirectory: false }]);
});

test('moving onto an existing directory rejects instead of nesting', async () => {
  const source = await createTemporaryDirectory(files);
  const destination = await createTemporaryDirectory(files);

  await expect(files.movePath(source, destination)).rejects.toThrow('already exists');
});

test('deleting a directory removes its contents', async () => {
  const directory = await createTemporaryDirectory(files);
  await files.writeText(`${directory}/record.json`, '{}');

  await files.deletePath(directory);

  expect(await files.exists(`${directory}/record.json`)).toBe(false);
});

test('the size of a missing file is an error, not 0', async () => {
  await expect(files.getByteCount('missing.wav')).rejects.toThrow('does not exist');
});

test('a relative path follows the document directory when it moves', async () => {
  const newContainer = await createTemporaryDirectory(files);
  await files.writeText(`${newContainer}/kick.wav`, 'audio');
  const newDocumentDirectory = new Directory(Paths.document, newContainer);

  jest.spyOn(Paths, 'document', 'get').mockReturnValueOnce(newDocumentDirectory);

  expect(await files.readText('kick.wav')).toBe('audio');
});

test('unreported free space does not refuse a write', async () => {
  jest.spyOn(Paths, 'availableDiskSpace', 'get').mockReturnValueOnce(null);

  await expect(requireFreeSpace(files, 1000)).resolves.toBeUndefined();
});
