import assert from 'node:assert/strict';
import { test } from 'node:test';

import type { PadEvent } from '@/src/storage/records/sequence';
import { CancelledError } from '@/src/utils/errors';
import { buildMixRequest } from '@/test/fixtures/mixRequest';
import { buildEvent, buildLayer, buildSequence } from '@/test/fixtures/records';
import { buildSampleKit, createConstantPcm, createRampPcm } from '@/test/fixtures/sampleKit';

import { PCM_FULL_SCALE } from '../pcm';
import { measureWaveform } from './measureWaveform';
import { planSequence } from '../plan/planSequence';

const KIT = buildSampleKit({
  loud: { pcm: createConstantPcm(2000, 24_576) },
  quiet: { pcm: createConstantPcm(2000, 4096) },
  ramp: { pcm: createRampPcm(32_768) },
});

function buildRequest(lengthMs: number, events: Partial<PadEvent>[]) {
  const layers = [buildLayer({ events: events.map(buildEvent) })];
  return { ...buildMixRequest(buildSequence({ lengthMs, layers }), KIT), peakCount: 3 };
}

test('a zoomed range has the exact peak of each part', async () => {
  const range = { startFrame: 1000, endFrame: 4000 };
  const peaks = await measureWaveform({ ...buildRequest(1000, [{ sampleId: 'ramp' }]), range });
  assert.deepEqual(
    peaks.map((peak) => peak * PCM_FULL_SCALE),
    [1999, 2999, 3999],
  );
});

test('an hour shows the loudest short hit of each part', async () => {
  const request = buildRequest(3_600_000, [
    { sampleId: 'quiet', tMs: 1000 },
    { sampleId: 'loud', tMs: 700_000 },
    { sampleId: 'quiet', tMs: 3_000_000 },
  ]);
  assert.deepEqual(await measureWaveform(request), [0.75, 0, 0.125]);
});

test('a sound that swells is measured at its loudest', async () => {
  const [peak] = await measureWaveform(buildRequest(60_000, [{ sampleId: 'ramp' }]));
  assert.ok(peak > 0.99, `peak is ${peak}`);
});

test('peaks are clipped at 1', async () => {
  const request = buildRequest(1000, [{ sampleId: 'loud' }, { sampleId: 'loud' }]);
  assert.deepEqual(await measureWaveform(request), [1, 0, 0]);
});

test('a sequence without a length is flat', async () => {
  const plan = planSequence(buildSequence({ lengthMs: 0, layers: [] }), KIT.samples);
  assert.deepEqual(await measureWaveform({ ...buildRequest(1000, []), plan }), [0, 0, 0]);
});

test('an aborted signal cancels the measurement', async () => {
  const request = buildRequest(1000, [{ sampleId: 'loud' }]);
  await assert.rejects(measureWaveform(request, { signal: AbortSignal.abort() }), CancelledError);
});
