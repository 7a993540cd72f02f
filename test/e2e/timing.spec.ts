import { measurePeak } from '@/src/synth/blocks/gain';
import { buildEvent, buildLayer, buildSequence } from '@/test/fixtures/records';

import { expect, test } from './support/journey';
import { expectAccessibleScreen } from './support/screenAudit';
import { buildTonePads, getToneSampleId, listHeardPads } from './support/tonePads';

function buildLibraryWithTake(hitTimesMs: number[], lengthMs: number) {
  const events = hitTimesMs.map((tMs) => buildEvent({ tMs, sampleId: getToneSampleId(1) }));
  const sequence = buildSequence({ bpm: 140, lengthMs, layers: [buildLayer({ events })] });
  return {
    ...buildTonePads(),
    sequences: [sequence],
    settings: { currentSequenceId: sequence.id },
  };
}

function expectSavedSequence(app, expected) {
  return expect.poll(() => app.readStoredRecords('sequences')).toMatchObject([expected]);
}

test('a two-bar take counts in, closes by itself and plays on', async ({ app, page, speakers }) => {
  await app.launchApp(buildTonePads());
  await app.getControl('switch', 'Count-in').click();
  await app.pressButton('Length, free');
  await app.getControl('radio', '2 bars').click();
  await app.answerSheet('Done');

  await app.pressButton('Record');
  await expect(page.getByTestId('count-in')).toBeVisible();
  await expect(page.getByTestId('pads-status')).toHaveText('Recording layer 1');
  await app.tapPad(13);

  await expectSavedSequence(app, { bars: 2, bpm: 140, lengthMs: 3429 });
  expect(listHeardPads(await speakers.captureOutput(3600))).toEqual([13]);
});

test('the metronome clicks during a take', async ({ app, speakers }) => {
  await app.launchApp();
  await app.getControl('switch', 'Metronome click').click();

  const output = await speakers.captureOutput(1500, () => app.pressButton('Record'));

  expect(measurePeak(output)).toBeGreaterThan(0.05);
});

test('a typed tempo moves the recorded hits', async ({ app }) => {
  await app.launchApp(buildLibraryWithTake([500], 2000));
  await app.pressButton('Tempo, 140 BPM');

  await app.getControl('textbox', 'BPM').fill(' 87,5 ');

  await expectSavedSequence(app, {
    bpm: 87.5,
    lengthMs: 3200,
    layers: [{ events: [{ tMs: 800 }] }],
  });
});

test('a tempo change marks the pads that were made for another tempo', async ({ app }) => {
  await app.launchApp();
  await app.pressButton('Tempo, 140 BPM');

  await app.pressButton('Increase BPM');
  await app.answerSheet('Done');

  await expect(app.getPad(1)).toContainText('140 BPM');
  await expect(app.getPad(13)).not.toContainText('BPM');
});

test('Fit to bars offers the tempo that was played', async ({ app }) => {
  const beatTimesMs = [0, 1, 1.5, 2.5, 3, 4, 5, 5.5, 6.5, 7].map((beat) => 900 + beat * 600);
  await app.launchApp(buildLibraryWithTake(beatTimesMs, 5800));

  await app.pressButton('Fit to bars');
  await app.answerSheet('Use 100 BPM');

  await expectSavedSequence(app, { bpm: 100, bars: 2, lengthMs: 4800 });
});

test('quantising the last take keeps its raw times', async ({ app }) => {
  await app.launchApp(buildLibraryWithTake([445], 2000));
  await app.pressButton('Quantise, off');

  await app.getControl('radio', '1/16').click();

  await expectSavedSequence(app, { layers: [{ grid: '1/16', events: [{ tMs: 445 }] }] });
});

test('the tools are remembered after a relaunch', async ({ app }) => {
  await app.launchApp();
  await app.getControl('switch', 'Roll').click();
  await app.getControl('radio', '1/32').click();

  await app.launchApp();

  await expect(app.getControl('radio', '1/32')).toBeChecked();
});

for (const toolName of ['Tempo', 'Length', 'Quantise']) {
  test(`the ${toolName} sheet is accessible`, async ({ app, page }) => {
    await app.launchApp();
    await app.pressButton(new RegExp(`^${toolName},`));

    await expect(app.sheet).toBeInViewport();
    await expectAccessibleScreen(page);
  });
}
