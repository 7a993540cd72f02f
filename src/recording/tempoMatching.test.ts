import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  buildEvent,
  buildLayer,
  buildPad,
  buildSample,
  buildSampleMap,
  buildSequence,
} from '@/test/fixtures/records';

import { listOffTempoSamples, replacePadSamples, replaceSequenceSamples } from './tempoMatching';

const REPLACEMENTS = new Map([
  ['old', { sample: buildSample({ id: 'new', frameCount: 70560 }), lengthRatio: 140 / 150 }],
]);

test('off-tempo samples are listed once from pads, slides and layers', () => {
  const samples = buildSampleMap([
    buildSample({ id: 'kick' }),
    buildSample({ id: 'matching', bpm: 150 }),
    ...['pad', 'slide', 'layer', 'unused'].map((id) => buildSample({ id, bpm: 140 })),
  ]);
  const pads = [
    buildPad({ sampleId: 'kick' }),
    buildPad({ sampleId: 'pad', slideSampleIds: ['pad', 'slide', 'matching', 'deleted'] }),
  ];
  const events = ['pad', 'layer'].map((sampleId) => buildEvent({ sampleId }));

  const offTempo = listOffTempoSamples({ pads, layers: [buildLayer({ events })] }, samples, 150);

  assert.deepEqual(
    offTempo.map(({ id }) => id),
    ['pad', 'slide', 'layer'],
  );
});

test('only the pads that use a replaced sample change', () => {
  const pads = [buildPad({ sampleId: null }), buildPad({ padIndex: 1, sampleId: 'old' })];
  assert.deepEqual(replacePadSamples(pads, REPLACEMENTS), [{ ...pads[1], sampleId: 'new' }]);
});

test('the samples of a slide are replaced in order', () => {
  const [pad] = replacePadSamples(
    [buildPad({ slideSampleIds: ['a', 'old', 'b', 'c'] })],
    REPLACEMENTS,
  );
  assert.deepEqual(pad.slideSampleIds, ['a', 'new', 'b', 'c']);
});

test('an offset stays on its beat of the replaced sample', () => {
  const event = buildEvent({ sampleId: 'old', tMs: 400, offsetFrames: 18900 });
  const sequence = buildSequence({ layers: [buildLayer({ events: [event] })] });

  const { layers } = replaceSequenceSamples(sequence, REPLACEMENTS);

  assert.deepEqual(layers[0].events, [{ ...event, sampleId: 'new', offsetFrames: 17640 }]);
});

test('a layer without a replaced sample keeps its identity', () => {
  const sequence = buildSequence();
  assert.equal(replaceSequenceSamples(sequence, REPLACEMENTS).layers[0], sequence.layers[0]);
});
