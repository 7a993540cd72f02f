import assert from 'node:assert/strict';
import { test } from 'node:test';

import { PAD_COLORS } from '@/constants/padColors';
import { getPads } from '@/src/state/currentPads';
import type { PadAssignment } from '@/src/storage/records/pack';
import type { Sample } from '@/src/storage/records/sample';
import { buildPad, buildSample } from '@/test/fixtures/records';
import { launchTestApp } from '@/test/fixtures/testApp';

import { assignSample } from './assignSample';

async function assignToPad(pad: Partial<PadAssignment>, sample: Partial<Sample> = {}) {
  const app = await launchTestApp({ pads: [buildPad(pad)] });
  assignSample(app, 0, buildSample({ id: 'new', ...sample }));
  return getPads(app)[0];
}

test('keeps the colour, the gain and the choke of the pad', async () => {
  const pad = await assignToPad({ color: PAD_COLORS.pink, gain: 0.3, choke: 'B' });
  assert.deepEqual(
    [pad.sampleId, pad.color, pad.gain, pad.choke],
    ['new', PAD_COLORS.pink, 0.3, 'B'],
  );
});

test('labels the pad with the first 12 characters of the name', async () => {
  assert.equal((await assignToPad({}, { name: 'Thunderstruck' })).label, 'Thunderstruc');
});

test('turns a hold pad into a one-shot for a drum', async () => {
  assert.equal((await assignToPad({ mode: 'hold' }, { family: 'kicks' })).mode, 'oneshot');
});

test('turns a one-shot pad into a hold pad for a wobble', async () => {
  assert.equal((await assignToPad({ mode: 'oneshot' }, { family: 'wobbles' })).mode, 'hold');
});

test('removes the slide samples of the previous sound', async () => {
  assert.equal(
    (await assignToPad({ slideSampleIds: ['a', 'b', 'c', 'd'] })).slideSampleIds,
    undefined,
  );
});

test('keeps a custom label when the pad already has the sample', async () => {
  assert.equal((await assignToPad({ sampleId: 'new', label: 'Mine' })).label, 'Mine');
});
