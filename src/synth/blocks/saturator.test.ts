import assert from 'node:assert/strict';
import { test } from 'node:test';

import { measureResponseDb, measureToneDb, processSine } from '@/test/fixtures/blockSignals';

import { SAMPLE_RATE_HZ } from '../stereoAudio';
import { createSaturator } from './saturator';

for (const curve of ['soft', 'hard', 'fold'] as const) {
  test(`the ${curve} curve is linear for a quiet input`, () => {
    const responseDb = measureResponseDb(createSaturator({ curve, driveDb: -40 }), 1000);
    assert.ok(Math.abs(responseDb + 40) < 0.05);
  });

  test(`the ${curve} curve adds a third harmonic when driven`, () => {
    const values = processSine(createSaturator({ curve, driveDb: 12 }), 1000);
    assert.ok(measureToneDb(values, 3000) > -15);
  });
}

test('a harmonic above the Nyquist frequency does not alias', () => {
  const values = processSine(createSaturator({ curve: 'soft', driveDb: 12 }), 11000);
  assert.ok(measureToneDb(values, SAMPLE_RATE_HZ - 3 * 11000) < -60);
});
