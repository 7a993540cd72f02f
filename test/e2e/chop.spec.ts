import { SAMPLE_RATE_HZ } from '@/src/synth/stereoAudio';
import { buildPad, buildSequence } from '@/test/fixtures/records';
import { buildStoredSample } from '@/test/fixtures/storedLibrary';
import { buildHits, buildSine } from '@/test/fixtures/testSignals';

import type { AppDriver } from './support/appDriver';
import { dragHandleHalfway } from './support/dragHandle';
import { chooseEditorCommand, openEditor } from './support/editorSteps';
import { expect, test } from './support/journey';
import { openPadEditor } from './support/librarySteps';
import { listMadeSamples, measureHeardHz } from './support/madeSamples';
import { expectAccessibleScreen } from './support/screenAudit';

const HIT_FRAMES = [0, 0.3, 1, 1.2].map((seconds) => seconds * SAMPLE_RATE_HZ);
const BREAK = buildStoredSample(buildHits(2 * SAMPLE_RATE_HZ, HIT_FRAMES), { name: 'Break' });

async function openChop(app: AppDriver) {
  await app.launchApp({ samples: [BREAK], pads: [buildPad()] });
  await openPadEditor(app, 1);
  await app.pressButton(/^Chop to pads/);
  await expect(app.getControl('slider', 'Start of slice 1')).toBeVisible();
}

/** Selects 0.5 to 1.5 s of a sequence that plays a 440 Hz tone throughout. */
async function openResample(app: AppDriver) {
  const tone = buildStoredSample(buildSine(440, { frameCount: 2 * SAMPLE_RATE_HZ }));
  const sequence = buildSequence({ name: 'Drop' });
  const settings = { currentSequenceId: sequence.id };
  await app.launchApp({ samples: [tone], sequences: [sequence], settings });
  await openEditor(app);
  await app.getControl('textbox', 'Selection start').fill('0.5');
  await app.getControl('textbox', 'Selection end').fill('1.5');
  await chooseEditorCommand(app, 'Resample');
}

async function saveSlices(app: AppDriver, padRange: string) {
  await app.pressButton(`Save to ${padRange}`);
  await app.answerSheet('Replace');
  await expect(app.toast).toContainText(`Saved to ${padRange}`);
}

/** Returns the length of each saved slice, to the nearest 10 ms. */
async function listSliceDurationsMs(app: AppDriver) {
  return (await listMadeSamples(app)).map(({ durationMs }) => Math.round(durationMs / 10) * 10);
}

test('a chop at the hits goes on the chosen row of pads', async ({ app }) => {
  await openChop(app);

  await app.openTab('At hits');
  await app.pressButton(/^Move to pad 5,/);
  await saveSlices(app, 'pads 5 to 8');

  expect(await listSliceDurationsMs(app)).toEqual([300, 700, 200, 800]);
  await expect(app.getPad(8)).toHaveAccessibleName(/Break 4/);
});

test('declining to replace pads keeps the screen open and saves nothing', async ({ app }) => {
  await openChop(app);

  await app.pressButton('Save to pads 1 to 4');
  await expect(app.sheet).toContainText('Replace 4 pads?');
  await app.answerSheet('Cancel');

  await expect(app.getControl('slider', 'Start of slice 1')).toBeVisible();
  expect(await listMadeSamples(app)).toEqual([]);
});

test('dragging and nudging a marker move its cut', async ({ app }) => {
  await openChop(app);

  await dragHandleHalfway(app, 'Start of slice 2', 'Start of slice 3');
  await app.openTab('Fine-tune');
  await app.pressButton('Start later');
  await app.pressButton('Start later');
  await saveSlices(app, 'pads 1 to 4');

  expect(await listSliceDurationsMs(app)).toEqual([760, 240, 500, 500]);
});

test('sixteen markers are accessible on a small phone', async ({ app, page }) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await openChop(app);

  await app.getControl('radio', '16 slices').click();
  await expectAccessibleScreen(page);
  await app.openTab('Fine-tune');
  await expectAccessibleScreen(page);
});

test('a resampled selection plays from the chosen pad', async ({ app, speakers }) => {
  await openResample(app);

  await app.pressButton(/^Move to pad 7,/);
  await saveSlices(app, 'pad 7');
  await app.pressButton('Done');
  await expect(app.getPad(7)).toHaveAccessibleName(/Drop mix/);
  const heard = await speakers.captureOutput(600, () => app.tapPad(7));

  expect(measureHeardHz(heard, speakers.outputRateHz)).toBeCloseTo(440, -1);
  expect(await listSliceDurationsMs(app)).toEqual([1000]);
});

test('a selection is chopped across pads without saving the whole mix', async ({ app }) => {
  await openResample(app);

  await app.getControl('radio', '4 slices').click();
  await saveSlices(app, 'pads 1 to 4');

  expect(new Set(await listSliceDurationsMs(app))).toEqual(new Set([250]));
});
