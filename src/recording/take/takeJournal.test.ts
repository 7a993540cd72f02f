import { noop, range } from 'es-toolkit';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import type { Sequence } from '@/src/storage/records/sequence';
import { createMemoryFileStore, type MemoryFileStore } from '@/test/fakes/memoryFileStore';
import { buildEvent } from '@/test/fixtures/records';
import { createTransportFixture, EMPTY_SEQUENCE, PADS } from '@/test/fixtures/transportFixture';

import { createTakeJournal, recoverTakes, SEGMENT_EVENT_COUNT } from './takeJournal';

function buildTake(eventCount: number) {
  const events = range(eventCount).map((tMs) => buildEvent({ tMs }));
  return { sequenceId: EMPTY_SEQUENCE.id, layer: { id: 'take', events }, bpm: 140, lengthMs: 5000 };
}

/** Launches on the disk of `oldFiles`, with `storedSequence` as the only sequence. */
async function recoverSequences(
  oldFiles: MemoryFileStore,
  storedSequence: Sequence = EMPTY_SEQUENCE,
) {
  const { records, deleteJournals } = await recoverTakes({
    files: createMemoryFileStore(oldFiles.disk),
    getSequence: async (id) => (id === storedSequence.id ? storedSequence : undefined),
    updateSequence: noop,
  });
  await deleteJournals();
  return records;
}

async function recordOneHit() {
  const fixture = await createTransportFixture({}, { isRendered: false });
  fixture.transport.record(EMPTY_SEQUENCE);
  fixture.transport.pressPad(1, PADS.bass);
  await fixture.advance(5500, 16);
  return fixture;
}

test('a kill loses at most the last two seconds of a take, an open hold included', async () => {
  const { files } = await recordOneHit();
  const [{ lengthMs, layers }] = await recoverSequences(files);

  assert.ok(lengthMs >= 3500);
  assert.equal(layers[0].events[0].releaseMs, lengthMs);
});

test('a kill at any file operation recovers every event of the last complete save', async () => {
  for (const mutationCount of range(16)) {
    const files = createMemoryFileStore();
    const journal = createTakeJournal(files, 'Drop');
    await journal.saveTake(buildTake(60), []);
    files.injectFault('kill', mutationCount);
    let savedCount = 60;
    await assert.rejects(async () => {
      for (; ; savedCount += 60) {
        await journal.saveTake(buildTake(savedCount + 60), []);
      }
    }, /killed/);

    const { events } = (await recoverSequences(files))[0].layers[0];
    assert.ok(events.length >= savedCount);
    assert.deepEqual(events, buildTake(events.length).layer.events);
    assert.deepEqual(files.listFilePaths(), []);
  }
});

test('the size of a save does not grow with the take', async (context) => {
  const files = createMemoryFileStore();
  const writeText = context.mock.method(files, 'writeText');
  const journal = createTakeJournal(files, 'Drop');
  for (const eventCount of range(10, 3000, 10)) {
    await journal.saveTake(buildTake(eventCount), []);
  }

  const eventCounts = writeText.mock.calls.map(
    (call) => JSON.parse(call.arguments[1]).take.layer.events.length,
  );
  assert.equal(Math.max(...eventCounts), SEGMENT_EVENT_COUNT);
});

test('recovers a take whose sequence could not be saved', async () => {
  const { transport, storage, files, advance } = await recordOneHit();
  storage.canSave = false;
  transport.stop();
  await advance(50);

  assert.equal((await recoverSequences(files)).length, 1);
});

test('does not add a take again after a kill between its save and the journal’s deletion', async () => {
  const { transport, files, getCommittedSequence } = await recordOneHit();
  files.injectFault('kill');
  transport.stop();

  assert.deepEqual(await recoverSequences(files, getCommittedSequence()), []);
});

test('gives a take a new sequence if its own is missing', async () => {
  const { files } = await recordOneHit();
  const [{ name, layers }] = await recoverSequences(files, { ...EMPTY_SEQUENCE, id: 'other' });

  assert.deepEqual([name, layers.length], [EMPTY_SEQUENCE.name, 1]);
});

test('a full disk is reported once, and the take goes on in memory', async () => {
  const { transport, files, advance, errors, getCommittedSequence } = await recordOneHit();
  files.injectFault('diskFull');
  await advance(3000, 16);
  transport.stop();

  assert.deepEqual([errors.length, getCommittedSequence().layers.length], [1, 1]);
});
