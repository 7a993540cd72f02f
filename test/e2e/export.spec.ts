import { mapValues, range } from 'es-toolkit';
import { unzipSync } from 'fflate';

import { probeAudio } from '@/src/audio/probeAudio';
import { EXPORTS_DIRECTORY } from '@/src/storage/paths';
import { buildEventsAt } from '@/test/fixtures/editorSequences';
import { findOnsetFrames } from '@/test/fixtures/engineFixture';
import { buildEvent, buildLayer, buildSequence } from '@/test/fixtures/records';
import { buildStoredSample, decodeWav } from '@/test/fixtures/storedLibrary';
import { buildSignal } from '@/test/fixtures/testSignals';

import type { AppDriver } from './support/appDriver';
import {
  chooseEditorCommand,
  exportFromEditor,
  fillTrimForm,
  launchEditor,
} from './support/editorSteps';
import { locatePoint } from './support/fingers';
import { expect, test } from './support/journey';
import { expectAccessibleScreen } from './support/screenAudit';

const ONSET_LEVEL = 0.1;
const PULSE = buildStoredSample(buildSignal(2000, () => 0.5));
const SEQUENCE = buildSequence({
  name: 'Night',
  bpm: 120,
  lengthMs: 4000,
  layers: [
    buildLayer({ index: 0, name: 'Drums', events: buildEventsAt(200, 1500) }),
    buildLayer({ index: 1, name: 'Bass', events: buildEventsAt(3500) }),
  ],
});

/** Asserts that `bytes` hold 1 to 3 s of `SEQUENCE`, four times. */
function expectFourRepeats(bytes: Uint8Array) {
  expect(probeAudio(bytes)).toMatchObject({
    format: 'wav',
    sampleRate: 44_100,
    bitDepth: 16,
    channels: 2,
    frameCount: 352_800,
  });
  expect(findOnsetFrames(decodeWav(bytes).left)).toEqual([22_050, 110_250, 198_450, 286_650]);
}

async function listExportPaths(app: AppDriver) {
  return (await app.listStoredPaths()).filter((path) => path.startsWith(`${EXPORTS_DIRECTORY}/`));
}

test('acceptance 8: typed times of 1 to 3 s with Loop ×4 export 8.0 s @both-rates', async ({
  app,
  speakers,
}) => {
  await launchEditor(app, SEQUENCE, [PULSE]);
  await speakers.waitForOutput(100);

  const { fileName, bytes } = await exportFromEditor(app, {
    startText: '1.0',
    endText: '3.0',
    loopCount: 4,
  });

  expect(fileName).toMatch(/^Night-\d{8}-\d{4}\.wav$/);
  expectFourRepeats(bytes);
});

test('acceptance 8: the handles select the same 8.0 s', async ({ app, page }) => {
  await launchEditor(app, SEQUENCE, [PULSE]);
  const mixLane = page.getByTestId('mix-lane');
  await app.getControl('radio', 'Beat').click();

  await app.fingers.dragFinger(await locatePoint(mixLane, 0), await locatePoint(mixLane, 0.27));
  await expect(app.getControl('textbox', 'Selection start')).toHaveValue('1.000');
  await app.fingers.dragFinger(await locatePoint(mixLane, 1), await locatePoint(mixLane, 0.73));
  await expect(app.getControl('textbox', 'Selection end')).toHaveValue('3.000');

  expectFourRepeats((await exportFromEditor(app, { loopCount: 4 })).bytes);
});

test('a time with a decimal comma counts while its field still has the focus', async ({ app }) => {
  await launchEditor(app, SEQUENCE, [PULSE]);
  await fillTrimForm(app, { endText: ' 2,5 ' });

  // Like a tap on a phone, a dispatched click leaves the focus in the field.
  const { bytes } = await app.receiveSharedFile(() =>
    app.getButton('Export').dispatchEvent('click'),
  );

  expect(probeAudio(bytes).frameCount).toBe(110_250);
});

for (const { description, values, expectedError } of [
  {
    description: 'a time past the end',
    values: { endText: '9' },
    expectedError: 'Choose times between 0 and 4 s',
  },
  {
    description: 'a repeat count of 17',
    values: { loopCount: 17 },
    expectedError: 'Enter 1 to 16',
  },
]) {
  test(`${description} shows an error and blocks the export`, async ({ app }) => {
    await launchEditor(app, SEQUENCE, [PULSE]);
    await fillTrimForm(app, values);

    await app.pressButton('Export');

    await expect(app.toast).toHaveText('Correct the marked field first');
    await expect(app.getText(expectedError)).toBeVisible();
    expect(await listExportPaths(app)).toEqual([]);
  });
}

test('Preview plays the repeats of the selection and then stops', async ({ app, speakers }) => {
  await launchEditor(app, SEQUENCE, [PULSE]);
  await fillTrimForm(app, { startText: '1', endText: '2', loopCount: 3 });

  const { left } = await speakers.captureOutput(1000, async () => {
    await app.pressButton('Preview');
    await expect(app.page.getByTestId('timeline').getByTestId('playhead')).toBeVisible();
    await expect(app.getButton('Preview')).toBeVisible();
  });

  const onsetFrames = findOnsetFrames(left, ONSET_LEVEL);
  expect(onsetFrames.map((frame) => frame - onsetFrames[0])).toEqual([0, 44_100, 88_200]);
});

test('two exports of “Drop 1/2 [VIP] 🔊” in one minute stay two playable files', async ({
  app,
  page,
}) => {
  await launchEditor(app, { ...SEQUENCE, name: 'Drop 1/2 [VIP] 🔊' }, [PULSE]);
  await page.clock.setFixedTime(new Date(2027, 0, 8, 14, 5));
  await exportFromEditor(app, { endText: '1' });
  await exportFromEditor(app, { endText: '2' });

  await chooseEditorCommand(app, 'Exports');
  const shareButtons = app.getButton('Share Drop 1-2 -VIP- 🔊-20270108-1405.wav');
  const first = await app.receiveSharedFile(() => shareButtons.nth(0).click());
  const second = await app.receiveSharedFile(() => shareButtons.nth(1).click());

  expect([first, second].map(({ bytes }) => probeAudio(bytes).durationMs).sort()).toEqual([
    1000, 2000,
  ]);
});

test('a cancelled export leaves no file', async ({ app }) => {
  const lengthMs = 600_000;
  const events = range(60).map((tMs) => buildEvent({ tMs, releaseMs: lengthMs }));
  await launchEditor(app, buildSequence({ lengthMs, layers: [buildLayer({ events })] }), [
    buildStoredSample(buildSignal(100_003, () => 0.01)),
  ]);
  await app.pressButton('Export');

  await app.pressButton('Cancel');

  await expect(app.page.getByTestId('task')).toBeHidden();
  expect(await listExportPaths(app)).toEqual([]);
});

test('Exports shares the same bytes again after a restart', async ({ app, page }) => {
  await launchEditor(app, SEQUENCE, [PULSE]);
  const exported = await exportFromEditor(app, { endText: '0.3' });

  await page.goto('/exports');
  const shared = await app.receiveSharedFile(() => app.pressButton(`Share ${exported.fileName}`));

  expect(shared).toEqual(exported);
  await expectAccessibleScreen(page);
});

test('deleting an export removes its file', async ({ app }) => {
  await launchEditor(app, SEQUENCE, [PULSE]);
  const { fileName } = await exportFromEditor(app);
  await chooseEditorCommand(app, 'Exports');

  await app.pressButton(`Delete ${fileName}`);
  await app.answerSheet('Delete');

  await expect(app.getText('No exports yet')).toBeVisible();
  await expect(async () => expect(await listExportPaths(app)).toEqual([])).toPass();
});

test('stems are a zip with one WAV of the selection for each layer', async ({ app }) => {
  await launchEditor(app, SEQUENCE, [PULSE]);
  await fillTrimForm(app, { startText: '1' });

  const { bytes } = await app.receiveSharedFile(() => chooseEditorCommand(app, 'Share stems'));

  const durationsMs = mapValues(unzipSync(bytes), (wavBytes) => probeAudio(wavBytes).durationMs);
  expect(durationsMs).toEqual({ '01 Drums.wav': 3000, '02 Bass.wav': 3000 });
});
