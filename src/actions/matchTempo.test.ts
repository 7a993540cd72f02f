import assert from 'node:assert/strict';
import { test } from 'node:test';

import { encodeWav } from '@/src/audio/wav';
import { getPads } from '@/src/state/currentPads';
import { getCurrentSequence } from '@/src/state/currentSequence';
import { undoEdit } from '@/src/state/sequenceHistory';
import { BUILT_IN_SAMPLES, DEFAULT_PACK } from '@/src/storage/builtInLibrary';
import type { BassRecipe } from '@/src/storage/records/bassRecipe';
import { renderBass } from '@/src/synth/bass/renderBass';
import { runJobSync } from '@/src/utils/job';
import { getPadSample } from '@/test/fixtures/padAudio';
import {
  buildEvent,
  buildLayer,
  buildPad,
  buildSample,
  buildSequence,
} from '@/test/fixtures/records';
import { buildStoredSample, hashBytes } from '@/test/fixtures/storedLibrary';
import { answerDialog, launchTestApp } from '@/test/fixtures/testApp';
import { buildHits } from '@/test/fixtures/testSignals';

import { matchTempo } from './matchTempo';
import { setTempo } from './setTempo';

const LOOP = buildStoredSample(buildHits(75600, [0, 37800]), {
  id: 'loop',
  name: 'Loop',
  bpm: 140,
});
const WOBBLE = BUILT_IN_SAMPLES.find(({ family }) => family === 'wobbles')!;
const KICK = BUILT_IN_SAMPLES.find(({ family }) => family === 'kicks')!;
const SAMPLE_IDS = [LOOP.sample.id, WOBBLE.id, KICK.id];
const PADS = DEFAULT_PACK.pads.map(({ padIndex }) =>
  buildPad({ padIndex, sampleId: SAMPLE_IDS[padIndex] ?? null }),
);

/** The loop, the wobble and the kick are on the first three pads and in the current sequence. */
async function launchAtTempo(bpm: number) {
  const events = SAMPLE_IDS.map((sampleId, padIndex) => buildEvent({ sampleId, padIndex }));
  const sequence = buildSequence({ bpm: 140, layers: [buildLayer({ events })] });
  const settings = { currentSequenceId: sequence.id };
  const app = await launchTestApp({ samples: [LOOP], pads: PADS, sequences: [sequence], settings });
  setTempo(app, bpm);
  return app;
}

test('a loop is fitted to the exact bar length of the new tempo', async () => {
  const app = await launchAtTempo(150);
  await matchTempo(app);

  const { name, frameCount, bpm } = getPadSample(app, 0);
  assert.deepEqual([name, frameCount, bpm], ['Loop 150 BPM', 70560, 150]);
});

test('a wobble is synthesised again at the new tempo', async () => {
  const app = await launchAtTempo(150);
  await matchTempo(app);

  const expected = runJobSync(renderBass({ ...(WOBBLE.recipe as BassRecipe), bpm: 150 }));
  assert.equal(getPadSample(app, 1).contentHash, hashBytes(encodeWav(expected)));
});

test('the sequence gets the same samples as the pads, and keeps its kick', async () => {
  const app = await launchAtTempo(150);
  await matchTempo(app);

  const sampleIds = getCurrentSequence(app)?.layers[0].events.map(({ sampleId }) => sampleId);
  assert.deepEqual(sampleIds, [getPadSample(app, 0).id, getPadSample(app, 1).id, KICK.id]);
});

test('one undo restores the pads and the sequence', async () => {
  const app = await launchAtTempo(150);
  const sequence = getCurrentSequence(app)!;
  await matchTempo(app);

  undoEdit(app, sequence.id);

  assert.deepEqual(getPads(app), PADS);
  assert.deepEqual(getCurrentSequence(app), sequence);
});

test('going back to the first tempo returns the original samples', async () => {
  const app = await launchAtTempo(150);
  await matchTempo(app);

  setTempo(app, 140);
  await matchTempo(app);

  assert.deepEqual(getPads(app), PADS);
});

test('cancelling changes no pad and adds no sample', async () => {
  const app = await launchAtTempo(150);
  const samples = app.samples.listRecords();
  app.tasks.subscribe(({ tasks }) => tasks.at(0)?.controller.abort());

  await matchTempo(app);

  assert.deepEqual(getPads(app), PADS);
  assert.deepEqual(app.samples.listRecords(), samples);
});

test('without a sequence the pads are matched to the pack’s tempo', async () => {
  const loop = buildStoredSample(buildHits(88200, [0]), { bpm: 120 });
  const app = await launchTestApp({ samples: [loop], pads: [buildPad()] });

  await matchTempo(app);

  assert.equal(getPadSample(app, 0).bpm, DEFAULT_PACK.bpm);
});

test('a loop over the length limit is named and left as it is', async () => {
  const sample = buildSample({ name: 'Whole song', bpm: 120, frameCount: 180 * 44100 });
  const samples = [{ sample, bytes: new Uint8Array() }];
  const app = await launchTestApp({ samples, pads: [buildPad()] });

  const [, dialog] = await Promise.all([matchTempo(app), answerDialog(app, null)]);

  assert.deepEqual(dialog.kind === 'alert' && dialog.items, ['Whole song']);
  assert.equal(getPadSample(app, 0).id, sample.id);
});
