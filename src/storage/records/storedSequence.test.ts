import { range } from 'es-toolkit';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { buildEvent, buildLayer, buildSequence } from '@/test/fixtures/records';

import { storedSequenceSchema } from './storedSequence';

const EVENTS = range(450).map((tMs) => buildEvent({ tMs }));

test('keeps every event of a layer that takes several steps', async () => {
  const sequence = buildSequence({ layers: [buildLayer({ events: EVENTS })] });

  assert.deepEqual(await storedSequenceSchema.parseAsync(sequence), sequence);
});

test('rejects a sequence whose last event is invalid', async () => {
  const events = [...EVENTS, buildEvent({ tMs: -1 })];
  const sequence = buildSequence({ layers: [buildLayer({ events })] });

  assert.equal((await storedSequenceSchema.safeParseAsync(sequence)).success, false);
});
