import { measurePeak } from '@/src/synth/blocks/gain';
import { ENCODED_TONE_HZ, readEncodedTone } from '@/test/fixtures/audioFiles';
import { buildStoredFile, encodeMonoTone } from '@/test/fixtures/playOnlySamples';
import { buildPad } from '@/test/fixtures/records';
import { buildStoredSample, type StoredSample } from '@/test/fixtures/storedLibrary';
import { buildSine } from '@/test/fixtures/testSignals';

import type { AppDriver } from './support/appDriver';
import { dragHandleHalfway } from './support/dragHandle';
import { expect, test } from './support/journey';
import { openPadEditor } from './support/librarySteps';
import { listMadeSamples, measureHeardHz } from './support/madeSamples';
import { expectAccessibleScreen } from './support/screenAudit';

const TONE = buildStoredSample(buildSine(440), { id: 'tone', name: 'Tone' });

async function editSampleOnFirstPad(app: AppDriver, stored: StoredSample) {
  await app.launchApp({ samples: [stored], pads: [buildPad({ sampleId: stored.sample.id })] });
  await openPadEditor(app, 1);
}

async function openShape(app: AppDriver, stored = TONE) {
  await editSampleOnFirstPad(app, stored);
  await app.pressButton(/^Shape/);
}

async function raiseByOctave(app: AppDriver) {
  await app.openTab('Pitch');
  await app.getControl('radio', '+12 semitones').click();
}

test('an edit is heard at once @both-rates', async ({ app, speakers }) => {
  await openShape(app);

  const heard = await speakers.captureOutput(1000, async () => {
    await raiseByOctave(app);
    await expect(app.getText('0.50 s · Pitch +12')).toBeVisible();
  });

  expect(measureHeardHz(heard, speakers.outputRateHz)).toBeCloseTo(880, -1);
});

test('discarding leaves no file and no sound', async ({ app, speakers }) => {
  await openShape(app);
  const initialPaths = await app.listStoredPaths();
  await raiseByOctave(app);
  await app.getControl('switch', 'Repeat').click();

  await app.pressButton('Cancel');
  await app.answerSheet('Discard');

  await expect(app.getControl('heading', 'Pad 1')).toBeVisible();
  await speakers.waitForOutput(200);
  expect(measurePeak(await speakers.captureOutput(300))).toBe(0);
  expect(await app.listStoredPaths()).toEqual(initialPaths);
});

test('a shaped sample goes on the pad and reopens with its recipe', async ({ app }) => {
  await openShape(app);
  await raiseByOctave(app);
  await app.openTab('Tempo');
  await app.getControl('radio', '2 beats').click();

  await app.pressButton('Save to pad 1');
  await expect(app.toast).toContainText('Saved to pad 1');
  expect(await listMadeSamples(app)).toMatchObject([{ frameCount: 37800, bpm: 140 }]);

  await app.launchApp();
  await openPadEditor(app, 1);
  await app.pressButton(/^Shape/);
  await expect(app.getText('Pitch +12 · 2 beats at 140 BPM')).toBeVisible();
});

test('dragging a handle trims the sound', async ({ app }) => {
  await openShape(app);
  await expect(app.getButton('Listen')).toBeEnabled();

  await dragHandleHalfway(app, 'Trim end', 'Trim start');

  await expect(app.getText('0.50 s · Trimmed')).toBeVisible();
});

test('a five-minute file is refused whole, but a part can be trimmed out', async ({ app }) => {
  await openShape(app, buildStoredFile(encodeMonoTone(440, 8000, 300)));

  await app.getControl('radio', 'All').click();
  await expect(app.getText('The limit is 2 minutes')).toBeVisible();
  await expect(app.getButton('Save to pad 1')).toBeDisabled();

  await app.getControl('textbox', 'Start (seconds)').fill('280');
  await app.getControl('textbox', 'End (seconds)').fill('282,5');
  await app.pressButton('Save to pad 1');

  await expect.poll(() => listMadeSamples(app)).toMatchObject([{ durationMs: 2500 }]);
});

for (const format of ['mp3', 'ogg'] as const) {
  test(`a recordable copy of an ${format} file sounds the same @both-rates`, async ({
    app,
    speakers,
  }) => {
    await editSampleOnFirstPad(app, buildStoredFile(readEncodedTone(format)));

    await app.pressButton('Make recordable copy');
    await expect(app.getText(/^Recordable/)).toBeVisible();
    const heard = await speakers.captureOutput(1000, () => app.pressButton('Preview'));

    expect(measureHeardHz(heard, speakers.outputRateHz)).toBeCloseTo(ENCODED_TONE_HZ, -1);
  });
}

test('every Shape panel is accessible', async ({ app, page }) => {
  await openShape(app);
  for (const tool of ['Trim', 'Pitch', 'Tempo', 'Volume', 'Effects']) {
    await app.openTab(tool);
    await expectAccessibleScreen(page);
  }
});
