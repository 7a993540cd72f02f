import assert from 'node:assert/strict';
import { test } from 'node:test';

import { CancelledError } from './errors';
import { runJob, scaleProgress } from './job';

function* yieldTwice() {
  yield 0.5;
  yield 1;
  return 'result';
}

function* yieldForever() {
  while (true) {
    yield 0;
  }
}

test('runJob resolves with the result of the job', async () => {
  assert.equal(await runJob(yieldTwice()), 'result');
});

test('runJob lets a timer run and cancel the job', async () => {
  const controller = new AbortController();
  setTimeout(() => controller.abort(), 0);

  await assert.rejects(runJob(yieldForever(), { signal: controller.signal }), CancelledError);
});

test('scaleProgress maps the progress of a stage onto its range', () => {
  assert.deepEqual([...scaleProgress(yieldTwice(), 0.5, 1)], [0.75, 1]);
});
