import { range } from 'es-toolkit';
import { assert as assertProperty, integer, nat, property } from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { buildSample, buildSampleMap, buildSequence } from '@/test/fixtures/records';
import { createSequenceArbitrary } from '@/test/fixtures/sequenceArbitrary';

import { getPassVoiceId, listVoicesInRange } from './passes';
import { planSequence } from './planSequence';
import { shiftVoice } from './voice';

const SAMPLES = buildSampleMap([buildSample()]);

test('finds the same voices as a scan of every pass', () => {
  const sequences = createSequenceArbitrary([...SAMPLES.keys()]);
  const frameCounts = integer({ min: 1, max: 100_000 });
  const isEquivalent = property(
    sequences,
    nat(200_000),
    frameCounts,
    (sequence, startFrame, frameCount) => {
      const plan = planSequence(sequence, SAMPLES);
      const endFrame = startFrame + frameCount;
      const expected = range(Math.ceil(endFrame / plan.lengthFrames))
        .flatMap((passIndex) =>
          plan.voices.map((voice) => ({
            ...shiftVoice(voice, passIndex * plan.lengthFrames),
            id: getPassVoiceId(voice.id, passIndex),
          })),
        )
        .filter((voice) => voice.startFrame < endFrame && voice.endFrame > startFrame);
      assert.deepEqual(listVoicesInRange(plan, { startFrame, endFrame }, Infinity), expected);
    },
  );
  assertProperty(isEquivalent, { seed: 1 });
});

test('cuts every tail at the end of the final pass', () => {
  const plan = planSequence(buildSequence({ lengthMs: 400 }), SAMPLES);
  const voices = listVoicesInRange(plan, { startFrame: 0, endFrame: 100_000 }, 2);
  assert.deepEqual(
    voices.map((voice) => voice.endFrame),
    [35_280, 35_280],
  );
});

test('finds nothing after the final pass', () => {
  const plan = planSequence(buildSequence({ lengthMs: 400 }), SAMPLES);
  assert.deepEqual(listVoicesInRange(plan, { startFrame: 35_280, endFrame: 40_000 }, 2), []);
});
