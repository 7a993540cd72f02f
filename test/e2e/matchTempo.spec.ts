import { BUILT_IN_SAMPLES } from '@/src/storage/builtInLibrary';
import { SEQUENCES_DIRECTORY } from '@/src/storage/paths';
import { buildEvent, buildLayer, buildSequence } from '@/test/fixtures/records';

import type { AppDriver } from './support/appDriver';
import { expect, test } from './support/journey';
import { listMadeSamples } from './support/madeSamples';

const BEAT_FRAMES_AT_150_BPM = 17640;
const WOBBLE = BUILT_IN_SAMPLES.find(({ family, bpm }) => family === 'wobbles' && bpm === 140)!;

async function readSequencedSampleId(app: AppDriver) {
  const [sequence] = await app.readStoredRecords(SEQUENCES_DIRECTORY);
  return sequence?.layers[0].events[0].sampleId;
}

test('one undoable tap matches the wobbles and loops to a new tempo', async ({ app }) => {
  const layers = [buildLayer({ events: [buildEvent({ sampleId: WOBBLE.id })] })];
  const sequence = buildSequence({ bpm: 150, bars: 1, lengthMs: 1600, layers });
  await app.launchApp({ sequences: [sequence], settings: { currentSequenceId: sequence.id } });

  await app.pressButton('Match tempo');

  await expect(app.getButton('Match tempo')).toBeHidden({ timeout: 60_000 });
  const samples = await listMadeSamples(app);
  expect(samples.filter(({ frameCount }) => frameCount % BEAT_FRAMES_AT_150_BPM !== 0)).toEqual([]);
  const matchedWobble = samples.find(({ name }) => name === `${WOBBLE.name} 150 BPM`)!;
  await expect.poll(() => readSequencedSampleId(app)).toBe(matchedWobble.id);

  await app.pressButton(/^Undo/);

  await expect(app.getButton('Match tempo')).toBeVisible();
  await expect.poll(() => readSequencedSampleId(app)).toBe(WOBBLE.id);
});
