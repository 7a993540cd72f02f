import { measurePeak } from '@/src/synth/blocks/gain';

import type { AppDriver } from './support/appDriver';
import { expect, test } from './support/journey';
import { buildTonePads, listHeardPads } from './support/tonePads';

async function recordTake(app: AppDriver, startButton: string, padNumber: number) {
  await app.pressButton(startButton);
  await app.tapPad(padNumber);
  await app.pressButton('Stop');
}

/** Waits until the only sequence on disk has `layerCount` layers, and returns it. */
async function waitForSavedLayers(app: AppDriver, layerCount: number) {
  let sequence;
  await expect(async () => {
    [sequence] = await app.readStoredRecords('sequences');
    expect(sequence.layers).toHaveLength(layerCount);
  }).toPass();
  return sequence;
}

function playOnePass(app: AppDriver, speakers, { lengthMs }) {
  return speakers.captureOutput(lengthMs + 600, () => app.pressButton('Play'));
}

test('acceptance 6: an overdub adds a layer and both passes play @both-rates', async ({
  app,
  speakers,
}) => {
  await app.launchApp(buildTonePads());
  await recordTake(app, 'Record', 13);

  await recordTake(app, 'Overdub', 14);

  const output = await playOnePass(app, speakers, await waitForSavedLayers(app, 2));
  expect(listHeardPads(output, speakers.outputRateHz)).toEqual([13, 14]);
  await app.openTab('Sequences');
  await expect(app.getText('2 layers')).toBeVisible();
});

test('acceptance 7: Clear removes every layer and playback is silent', async ({
  app,
  speakers,
}) => {
  await app.launchApp(buildTonePads());
  await recordTake(app, 'Record', 13);
  const recorded = await waitForSavedLayers(app, 1);

  await app.pressButton('Clear');
  await app.answerSheet('Clear');

  expect((await waitForSavedLayers(app, 0)).lengthMs).toBe(0);
  expect(measurePeak(await playOnePass(app, speakers, recorded))).toBe(0);
  await app.openTab('Sequences');
  await expect(app.getText('0 layers')).toBeVisible();
});

test('Undo while playing silences the last take and keeps the first', async ({ app, speakers }) => {
  await app.launchApp(buildTonePads());
  await recordTake(app, 'Record', 13);
  await recordTake(app, 'Overdub', 14);
  await app.pressButton('Play');

  await app.pressButton('Undo');

  const { lengthMs } = await waitForSavedLayers(app, 1);
  await speakers.waitForOutput(200);
  expect(listHeardPads(await speakers.captureOutput(lengthMs + 200))).toEqual([13]);
});

test('Stop works while another finger holds a pad, and stores its release', async ({
  app,
  speakers,
}) => {
  await app.launchApp(buildTonePads({ holdPadNumbers: [5] }));
  await app.pressButton('Record');
  await app.pressPads(5);
  await speakers.waitForOutput(600);

  await app.tapButton('Stop');

  const { layers, lengthMs } = await waitForSavedLayers(app, 1);
  expect(Math.abs(layers[0].events[0].releaseMs - lengthMs)).toBeLessThanOrEqual(1);
});

test('a played-back hold lights its pad', async ({ app, page, speakers }) => {
  await app.launchApp(buildTonePads({ holdPadNumbers: [5] }));
  const light = page.getByTestId('pad-light-5');
  await app.pressButton('Record');
  await app.pressPads(5);
  await speakers.waitForOutput(1500);
  await app.fingers.liftFingers();
  await app.pressButton('Stop');
  await expect(light).toHaveCSS('opacity', '0');

  await app.pressButton('Play');

  await expect(light).toHaveCSS('opacity', '1');
});

test('a take that a kill interrupted plays after the relaunch', async ({ app, speakers }) => {
  await app.launchApp(buildTonePads());
  await app.pressButton('Record');
  await app.tapPad(13);
  await speakers.waitForOutput(2000);

  await app.launchApp();

  await expect(app.toast).toContainText('Recovered your last take');
  const output = await playOnePass(app, speakers, await waitForSavedLayers(app, 1));
  expect(listHeardPads(output)).toEqual([13]);
});

test('each hint gives way to the next as the beat grows', async ({ app, page }) => {
  const status = page.getByTestId('pads-status');
  await app.launchApp();
  await expect(status).toContainText('Long-press');

  await recordTake(app, 'Record', 13);
  await expect(status).toContainText('Press Overdub');

  await recordTake(app, 'Overdub', 14);
  await expect(status).toContainText('share');

  await app.pressButton('Undo');
  await expect(status).toContainText('1 layer');
});
