import assert from 'node:assert/strict';
import { test } from 'node:test';

import { measureResponseDb } from '@/test/fixtures/blockSignals';

import { createBiquadFilter, type BiquadOptions } from './biquadFilter';

const PROBE_FREQUENCIES_HZ = [100, 1000, 10000];
const EXPECTED_RESPONSES_DB: [BiquadOptions['type'], number[]][] = [
  ['lowpass', [0, -3, -43]],
  ['highpass', [-40, -3, 0]],
  ['bandpass', [-17, 0, -19]],
  ['peaking', [0, 6, 0]],
  ['lowshelf', [6, 3, 0]],
  ['highshelf', [0, 3, 6]],
];

for (const [type, expectedDb] of EXPECTED_RESPONSES_DB) {
  test(`a ${type} filter at 1 kHz has its textbook response`, () => {
    PROBE_FREQUENCIES_HZ.forEach((probeHz, index) => {
      const filter = createBiquadFilter({ type, frequencyHz: 1000, gainDb: 6 });
      const actualDb = measureResponseDb(filter, probeHz);
      assert.ok(Math.abs(actualDb - expectedDb[index]) < 0.5, `${actualDb} dB at ${probeHz} Hz`);
    });
  });
}
