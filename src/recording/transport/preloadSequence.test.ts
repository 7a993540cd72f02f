import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createFakeAudioEngine } from '@/test/fakes/fakeAudioEngine';
import {
  buildEvent,
  buildLayer,
  buildSample,
  buildSampleMap,
  buildSequence,
} from '@/test/fixtures/records';

import { preloadSequence } from './preloadSequence';

test('loads only the sounds of the first seconds', async (context) => {
  const engine = createFakeAudioEngine();
  const preloadSound = context.mock.method(engine, 'preloadSound');
  const samples = buildSampleMap([buildSample({ id: 'early' }), buildSample({ id: 'late' })]);
  const events = [
    buildEvent({ sampleId: 'early', tMs: 500 }),
    buildEvent({ sampleId: 'late', tMs: 9000 }),
  ];
  const sequence = buildSequence({ lengthMs: 20_000, layers: [buildLayer({ events })] });

  await preloadSequence(engine, sequence, samples);

  assert.deepEqual(
    preloadSound.mock.calls.map(({ arguments: [sound] }) => sound.id),
    ['early'],
  );
});
