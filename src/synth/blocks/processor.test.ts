import assert from 'node:assert/strict';
import { test } from 'node:test';

import { runJobSync } from '@/src/utils/job';

import type { StereoAudio } from '../stereoAudio';
import { createBiquadFilter } from './biquadFilter';
import { createBitCrusher } from './bitCrusher';
import { createCompressor } from './compressor';
import { createDelay } from './delay';
import { createStereoProcessor, processInSlices, type StereoProcessor } from './processor';
import { createRandomSource } from './random';
import { createReverb } from './reverb';
import { createSaturator } from './saturator';
import { createSweptFilter } from './sweptFilter';

const FRAME_COUNT = 5000;
const UNEVEN_RANGES = [
  [0, 1],
  [1, 1],
  [1, 777],
  [777, FRAME_COUNT],
];

const PROCESSOR_FACTORIES: Record<string, () => StereoProcessor> = {
  biquad: () =>
    createStereoProcessor(() => createBiquadFilter({ type: 'lowpass', frequencyHz: 900 })),
  'swept filter': () =>
    createStereoProcessor(() =>
      createSweptFilter({ type: 'bandpass', getCutoffHz: (frame) => 100 + frame }),
    ),
  saturator: () => createStereoProcessor(() => createSaturator({ curve: 'soft', driveDb: 12 })),
  'bit crusher': () =>
    createStereoProcessor(() => createBitCrusher({ bitDepth: 6, holdRateHz: 5000 })),
  delay: () => createDelay({ delayFrames: 300, feedback: 0.5, wetGain: 0.5, dampingHz: 4000 }),
  reverb: () =>
    createReverb({ decayMs: 500, size: 0.4, wetGain: 0.5, dampingHz: 6000, lowCutHz: 200 }),
  compressor: () => createCompressor({ thresholdDb: -20, ratio: 4, attackMs: 2, releaseMs: 50 }),
};

function createNoise(): StereoAudio {
  const getRandom = createRandomSource(1);
  const createChannel = () => Float32Array.from({ length: FRAME_COUNT }, () => getRandom() - 0.5);
  return { left: createChannel(), right: createChannel() };
}

for (const [name, createProcessor] of Object.entries(PROCESSOR_FACTORIES)) {
  test(`the output of the ${name} does not depend on the slice boundaries`, () => {
    const expected = createNoise();
    runJobSync(processInSlices(expected, createProcessor()));

    const actual = createNoise();
    const processRange = createProcessor();
    UNEVEN_RANGES.forEach(([startFrame, endFrame]) => processRange(actual, startFrame, endFrame));

    assert.deepEqual(actual, expected);
  });
}
