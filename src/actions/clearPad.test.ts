import assert from 'node:assert/strict';
import { test } from 'node:test';

import { getPads } from '@/src/state/currentPads';
import { BUILT_IN_SAMPLES } from '@/src/storage/builtInLibrary';
import { collectPadSampleIds } from '@/src/storage/sampleReferences';
import { buildPad } from '@/test/fixtures/records';
import { launchTestApp } from '@/test/fixtures/testApp';

import { clearPad } from './clearPad';

const SAMPLE_IDS = BUILT_IN_SAMPLES.slice(0, 4).map(({ id }) => id);
const SLIDE_PAD = buildPad({ mode: 'hold', sampleId: SAMPLE_IDS[0], slideSampleIds: SAMPLE_IDS });

test('leaves no sample on the pad', async () => {
  const app = await launchTestApp({ pads: [SLIDE_PAD] });
  clearPad(app, 0);
  assert.equal(collectPadSampleIds([getPads(app)[0]]).size, 0);
});

test('can be undone from its toast', async () => {
  const app = await launchTestApp({ pads: [SLIDE_PAD] });
  clearPad(app, 0);
  app.toasts.getState().toast!.action!.onPress();
  assert.deepEqual(getPads(app)[0], SLIDE_PAD);
});
