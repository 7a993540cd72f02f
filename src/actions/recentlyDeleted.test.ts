import { subDays } from 'date-fns/subDays';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { getCurrentSequence } from '@/src/state/currentSequence';
import { CONFIRMED } from '@/src/state/dialogStore';
import { collectUsedSampleIds } from '@/src/state/sampleUsage';
import { buildSequence } from '@/test/fixtures/records';
import { answerDialog, launchTestApp } from '@/test/fixtures/testApp';

import { deleteSequence, deleteSequencesForever, restoreSequence } from './recentlyDeleted';

const sequence = buildSequence();

function buildDeletedSequence(daysAgo) {
  return buildSequence({
    id: `day-${daysAgo}`,
    deletedAt: subDays(new Date(), daysAgo).toISOString(),
  });
}

async function launchAndDelete() {
  const app = await launchTestApp({
    sequences: [sequence],
    settings: { currentSequenceId: sequence.id },
  });
  await deleteSequence(app, sequence.id);
  return app;
}

test('a deleted sequence is no longer current', async () => {
  assert.equal(getCurrentSequence(await launchAndDelete()), undefined);
});

test('a deleted sequence still holds its samples', async () => {
  assert.ok(collectUsedSampleIds(await launchAndDelete()).has('sample-1'));
});

test('restoring gives back the sequence as it was', async () => {
  const app = await launchAndDelete();

  restoreSequence(app, sequence.id);

  assert.deepEqual(getCurrentSequence(app), sequence);
});

test('launch purges a sequence after 30 days and not before', async () => {
  const app = await launchTestApp({ sequences: [29, 30].map(buildDeletedSequence) });

  assert.deepEqual(app.services.files.listFilePaths(), ['sequences/day-29.json']);
});

for (const [answer, expectedFileCount] of [
  [CONFIRMED, 0],
  [null, 1],
]) {
  test(`answering ${answer} to "Delete forever" leaves ${expectedFileCount} files`, async () => {
    const deleted = buildDeletedSequence(1);
    const app = await launchTestApp({ sequences: [deleted] });

    await Promise.all([deleteSequencesForever(app, [deleted]), answerDialog(app, answer)]);

    assert.equal(app.services.files.listFilePaths().length, expectedFileCount);
  });
}
