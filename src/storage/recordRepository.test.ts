import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createMemoryFileStore } from '@/test/fakes/memoryFileStore';
import { buildSequence } from '@/test/fixtures/records';

import { createRecordRepository } from './recordRepository';
import { sequenceSchema } from './records/sequence';

const RECORD_PATH = 'sequences/sequence-1.json';
const MUTATIONS_PER_SAVE = 3;
const oldSequence = buildSequence({ name: 'Old' });
const newSequence = buildSequence({ name: 'New' });

function openRepository(files) {
  return createRecordRepository(files, 'sequences', sequenceSchema);
}

function readAfterRelaunch(files) {
  return openRepository(createMemoryFileStore(files.disk)).readAllRecords();
}

async function createFilesWith(sequence) {
  const files = createMemoryFileStore();
  await openRepository(files).saveRecord(sequence);
  return files;
}

test('a saved record is read back after a relaunch', async () => {
  const sequence = buildSequence({ name: 'Drop "1/2" \\ 夜 🔊' });
  const files = await createFilesWith(sequence);

  assert.deepEqual(await readAfterRelaunch(files), { records: [sequence], damaged: [] });
});

for (const faultKind of ['kill', 'diskFull']) {
  for (let stepIndex = 0; stepIndex < MUTATIONS_PER_SAVE; stepIndex += 1) {
    test(`${faultKind} at step ${stepIndex} of a save leaves one whole record`, async () => {
      const files = await createFilesWith(oldSequence);
      files.injectFault(faultKind, stepIndex);
      await Promise.allSettled([openRepository(files).saveRecord(newSequence)]);

      const { records } = await readAfterRelaunch(files);

      const isCommitted = faultKind === 'kill' ? stepIndex === 2 : stepIndex > 0;
      assert.deepEqual(records, [isCommitted ? newSequence : oldSequence]);
      assert.deepEqual(files.listFilePaths(), [RECORD_PATH]);
    });
  }
}

test('a kill during the first save of a record leaves no file', async () => {
  const files = createMemoryFileStore();
  await files.createDirectory('sequences');
  files.injectFault('kill');
  await assert.rejects(openRepository(files).saveRecord(newSequence));

  assert.deepEqual(await readAfterRelaunch(files), { records: [], damaged: [] });
  assert.deepEqual(files.listFilePaths(), []);
});

test('a save on a full disk rejects with a message for the user', async () => {
  const files = await createFilesWith(oldSequence);
  files.injectFault('diskFull');

  await assert.rejects(openRepository(files).saveRecord(newSequence), {
    name: 'UserFacingError',
    message: 'Not enough storage',
  });
});

test('concurrent saves are applied in call order', async () => {
  const files = createMemoryFileStore();
  const repository = openRepository(files);

  await Promise.all([repository.saveRecord(oldSequence), repository.saveRecord(newSequence)]);

  assert.deepEqual((await readAfterRelaunch(files)).records, [newSequence]);
});

test('a truncated record is reported by name', async () => {
  const files = await createFilesWith(buildSequence({ name: 'The "Drop"' }));
  await files.writeText(RECORD_PATH, (await files.readText(RECORD_PATH)).slice(0, 60));

  const { damaged } = await readAfterRelaunch(files);

  assert.deepEqual(damaged, [{ id: 'sequence-1', name: 'The "Drop"', reason: 'invalid' }]);
});

test('a record from a newer format version is reported as such', async () => {
  const files = await createFilesWith(oldSequence);
  await files.writeText(RECORD_PATH, JSON.stringify({ formatVersion: 99, ...oldSequence }));

  const { damaged } = await readAfterRelaunch(files);

  assert.equal(damaged[0].reason, 'newerVersion');
});

test('a save over a damaged record keeps the damaged file', async () => {
  const files = await createFilesWith(oldSequence);
  await files.writeText(RECORD_PATH, 'not JSON');
  const repository = openRepository(files);
  await repository.readRecords(['sequence-1']);

  await repository.saveRecord(newSequence);

  const damagedPath = files.listFilePaths().find((path) => path.endsWith('.damaged'));
  assert.equal(await files.readText(damagedPath), 'not JSON');
});

test('a deleted record leaves no file', async () => {
  const files = await createFilesWith(oldSequence);

  await openRepository(files).deleteRecord('sequence-1');

  assert.deepEqual(files.listFilePaths(), []);
});
