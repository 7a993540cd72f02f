import assert from 'node:assert/strict';
import { test } from 'node:test';

import type { Sequence } from '@/src/storage/records/sequence';
import { buildEvent, buildLayer, buildSequence } from '@/test/fixtures/records';
import { answerDialog, launchTestApp } from '@/test/fixtures/testApp';

import { doubleSequence } from './doubleSequence';

test('doubles the stored sequence', async () => {
  const sequence = buildSequence({ lengthMs: 2000 });
  const app = await launchTestApp({ sequences: [sequence] });

  await doubleSequence(app, sequence.id);

  assert.equal(app.sequences.getRecord(sequence.id)?.lengthMs, 4000);
});

const REFUSALS: [description: string, overrides: Partial<Sequence>, expectedTitle: string][] = [
  ['an empty sequence', { lengthMs: 0, layers: [] }, 'Nothing to double'],
  ['a sequence over 30 minutes', { lengthMs: 30 * 60_000 + 1 }, 'Too big to double'],
  [
    'a sequence of over 50,000 hits',
    { layers: [buildLayer({ events: Array(50_001).fill(buildEvent()) })] },
    'Too big to double',
  ],
];

for (const [description, overrides, expectedTitle] of REFUSALS) {
  test(`refuses ${description}`, async () => {
    const sequence = buildSequence(overrides);
    const app = await launchTestApp({ sequences: [sequence] });

    await doubleSequence(app, sequence.id);

    assert.equal((await answerDialog(app, null)).title, expectedTitle);
    assert.equal(app.sequences.getRecord(sequence.id)?.lengthMs, sequence.lengthMs);
  });
}
