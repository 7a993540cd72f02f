import assert from 'node:assert/strict';
import { test } from 'node:test';

import { getSequenceLengthFrames } from '@/src/audio/plan/timing';
import type { Sequence } from '@/src/storage/records/sequence';
import { convertFramesToMs } from '@/src/synth/musicalTime';
import { runJobSync } from '@/src/utils/job';
import {
  BAR_FRAMES,
  buildBarSequence,
  buildEventsAt,
  listStartFrames,
} from '@/test/fixtures/editorSequences';
import { buildEvent, buildLayer, buildSequence } from '@/test/fixtures/records';

import { repeatTwice } from './repeatTwice';

function runRepeatTwice(sequence: Sequence) {
  return runJobSync(repeatTwice(sequence));
}

test('a length in bars stays exact', () => {
  const doubled = runRepeatTwice(buildBarSequence(1, [{}]));

  assert.equal(getSequenceLengthFrames(doubled), 2 * BAR_FRAMES);
  assert.equal(doubled.lengthMs, 3429);
});

test('swung hits repeat exactly one length later', () => {
  const sequence = buildBarSequence(1, [
    { events: buildEventsAt(10, 120), grid: '1/16', swing: 0.5 },
  ]);
  const frames = listStartFrames(sequence);

  assert.deepEqual(listStartFrames(runRepeatTwice(sequence)), [
    ...frames,
    ...frames.map((frame) => frame + BAR_FRAMES),
  ]);
});

test('a quantised downbeat that was played early starts both halves', () => {
  const sequence = buildBarSequence(1, [{ events: buildEventsAt(1699), grid: '1/16' }]);

  assert.deepEqual(listStartFrames(runRepeatTwice(sequence)), [0, BAR_FRAMES]);
});

test('quantised hits of a free length repeat one length later, off the grid', () => {
  const layer = buildLayer({ events: buildEventsAt(440), grid: '1/4' });

  const doubled = runRepeatTwice(buildSequence({ bpm: 140, lengthMs: 2000, layers: [layer] }));

  assert.deepEqual(listStartFrames(doubled).map(convertFramesToMs), [429, 2429]);
});

test('the copy of a hold keeps its length', () => {
  const layer = buildLayer({ events: [buildEvent({ tMs: 1900, releaseMs: 2300 })] });

  const { events } = runRepeatTwice(buildSequence({ lengthMs: 2000, layers: [layer] })).layers[0];

  assert.deepEqual(events[1], buildEvent({ tMs: 3900, releaseMs: 4300 }));
});

test('sections are copied, and the last one ends with the sequence', () => {
  const section = { name: 'Drop', startMs: 0, endMs: 1714 };

  const { sections } = runRepeatTwice({ ...buildBarSequence(1, [{}]), sections: [section] });

  assert.deepEqual(sections, [section, { name: 'Drop', startMs: 1714, endMs: 3429 }]);
});
