import { range } from 'es-toolkit';

import { DEFAULT_PACK } from '@/src/storage/builtInLibrary';
import { measurePeak } from '@/src/synth/blocks/gain';
import { createConstantAudio } from '@/test/fixtures/blockSignals';
import { buildPad } from '@/test/fixtures/records';
import { buildStoredSample } from '@/test/fixtures/storedLibrary';

import { expect, test } from './support/journey';
import { expectAccessibleScreen } from './support/screenAudit';
import { buildTonePads, listHeardPads, listPadsPerWindow } from './support/tonePads';

const AUDIBLE_PEAK = 0.03;

test('acceptance 1: a fresh install shows the built-in pads and no sequences', async ({ app }) => {
  await app.launchApp();

  await expect(app.page.getByTestId('current-pack')).toHaveText(DEFAULT_PACK.name);
  for (const { padIndex, label } of DEFAULT_PACK.pads) {
    await expect(app.getPad(padIndex + 1)).toContainText(label);
  }
  await app.openTab('Sequences');
  await expect(app.getText('No sequences yet. Press Record on the pad screen.')).toBeVisible();
});

test('every built-in pad sounds on touch down', async ({ app, speakers }) => {
  await app.launchApp();

  for (const padNumber of range(1, 17)) {
    // A long-press opens no editor while recording.
    await app.pressButton('Record');
    const output = await speakers.captureOutput(200, () => app.pressPads(padNumber));
    await app.fingers.liftFingers();
    await app.pressButton('Stop');
    await app.pressButton('Undo');

    expect(measurePeak(output), `Pad ${padNumber}`).toBeGreaterThan(AUDIBLE_PEAK);
  }
});

test('acceptance 2: three pads touched at once sound together @both-rates', async ({
  app,
  speakers,
}) => {
  await app.launchApp(buildTonePads({ toneMs: 2000 }));

  const output = await speakers.captureOutput(500, () => app.pressPads(5, 13, 14));

  expect(listPadsPerWindow(output, speakers.outputRateHz)).toContainEqual([5, 13, 14]);
});

test('ten pads touched at once sound together', async ({ app, speakers }) => {
  await app.launchApp(buildTonePads({ toneMs: 2000 }));

  const output = await speakers.captureOutput(500, () => app.pressPads(...range(1, 11)));

  expect(listPadsPerWindow(output)).toContainEqual(range(1, 11));
});

test('two fingers on one pad sound twice', async ({ app, speakers }) => {
  const constant = buildStoredSample(createConstantAudio(5 * 44100, 0.25));
  await app.launchApp({ samples: [constant], pads: [buildPad()] });

  const output = await speakers.captureOutput(300, () => app.pressPads(1, 1));

  expect(measurePeak(output)).toBeCloseTo(0.5, 2);
});

test('each held pad stops when its own finger lifts', async ({ app, speakers }) => {
  await app.launchApp(buildTonePads({ holdPadNumbers: [5, 6] }));
  const [firstFinger] = await app.pressPads(5, 6);
  await app.tapPad(13);

  await app.fingers.liftFingers([firstFinger]);
  await speakers.waitForOutput(500);

  expect(listHeardPads(await speakers.captureOutput(300))).toEqual([6]);
});

test('cancelled touches leave nothing sounding', async ({ app, speakers }) => {
  await app.launchApp(buildTonePads({ holdPadNumbers: [5, 6, 7] }));
  const heldOutput = await speakers.captureOutput(300, () => app.pressPads(5, 6, 7));

  await app.fingers.cancelFingers();
  await speakers.waitForOutput(300);

  expect(listHeardPads(heldOutput)).toEqual([5, 6, 7]);
  expect(measurePeak(await speakers.captureOutput(300))).toBe(0);
});

test('a pad is lit for as long as it is held', async ({ app, page }) => {
  await app.launchApp(buildTonePads({ holdPadNumbers: [5] }));
  const light = page.getByTestId('pad-light-5');

  await app.pressPads(5);
  await expect(light).toHaveCSS('opacity', '1');
  await app.fingers.liftFingers();
  await expect(light).toHaveCSS('opacity', '0');
});

test('the keyboard plays the pads', async ({ app, page, speakers }) => {
  await app.launchApp(buildTonePads());

  const output = await speakers.captureOutput(400, () => page.keyboard.type('1wdv'));

  expect(listHeardPads(output)).toEqual([1, 6, 11, 16]);
});

test('the whole grid and every tool fit a 360 × 640 screen', async ({ app, page }) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await app.launchApp({ settings: { isRollEnabled: true } });

  await expect(app.getPad(16)).toBeInViewport({ ratio: 1 });
  await expect(app.getControl('switch', 'Edit pads')).toBeInViewport({ ratio: 1 });
  await expectAccessibleScreen(page);
});
