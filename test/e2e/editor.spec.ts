import { range } from 'es-toolkit';

import { probeAudio } from '@/src/audio/probeAudio';
import { BAR_FRAMES, buildBarSequence } from '@/test/fixtures/editorSequences';
import { buildEvent } from '@/test/fixtures/records';
import { buildStoredSample, decodeWav } from '@/test/fixtures/storedLibrary';
import { buildSignal } from '@/test/fixtures/testSignals';

import type { AppDriver } from './support/appDriver';
import {
  chooseEditorCommand,
  exportFromEditor,
  launchEditor,
  openEditor,
  toggleSteps,
} from './support/editorSteps';
import { locatePoint } from './support/fingers';
import { expect, test } from './support/journey';
import { expectAccessibleScreen } from './support/screenAudit';
import type { installSpeakers } from './support/speakers';

/** A constant signal, so the level at the speakers is the sum of the audible layers' gains. */
const CONSTANT = buildStoredSample(buildSignal(44_100, () => 1));

function buildHeldLayer(name: string, velocity: number) {
  return { name, events: [buildEvent({ velocity, releaseMs: 6800 })] };
}

const SEQUENCE = {
  ...buildBarSequence(4, [buildHeldLayer('Drums', 0.1), buildHeldLayer('Bass', 0.4)]),
  sections: [
    { name: 'Intro', startMs: 0, endMs: 1714 },
    { name: 'Drop', startMs: 1714, endMs: 6857 },
  ],
};

function getLane(app: AppDriver, name: string) {
  return app.page.getByTestId('lanes').getByRole('radio', { name });
}

async function expectOutputLevel(
  speakers: Awaited<ReturnType<typeof installSpeakers>>,
  level: number,
) {
  await expect
    .poll(async () => (await speakers.captureOutput(50)).left.at(-1))
    .toBeCloseTo(level, 2);
}

test('mute, solo, volume, delete and undo are heard during a preview', async ({
  app,
  speakers,
}) => {
  await launchEditor(app, SEQUENCE, [CONSTANT]);
  await getLane(app, 'Bass').click();
  await app.pressButton('Preview');
  await expectOutputLevel(speakers, 0.5);

  await app.getControl('switch', 'Mute').click();
  await expectOutputLevel(speakers, 0.1);
  await app.pressButton('Undo');
  await expectOutputLevel(speakers, 0.5);
  await app.getControl('switch', 'Solo').click();
  await expectOutputLevel(speakers, 0.4);
  await app.setSlider('Volume', 0.5);
  await expectOutputLevel(speakers, 0.2);
  await app.pressButton('Delete layer');
  await expectOutputLevel(speakers, 0.1);
});

test('a transport that is already playing can be followed, edited and stopped', async ({
  app,
  page,
  speakers,
}) => {
  await app.launchApp({
    samples: [CONSTANT],
    sequences: [SEQUENCE],
    settings: { currentSequenceId: SEQUENCE.id },
  });
  await app.pressButton('Play');

  await openEditor(app);
  await expect(page.getByTestId('timeline').getByTestId('playhead')).toBeVisible();
  await getLane(app, 'Drums').click();
  await app.getControl('switch', 'Mute').click();
  await expectOutputLevel(speakers, 0.4);

  await app.pressButton('Stop');
  await expectOutputLevel(speakers, 0);
  await expect(app.getButton('Stop')).toBeHidden();
});

test('a tap on a section selects it, and Crop and Double keep its bars exact', async ({ app }) => {
  await launchEditor(app, SEQUENCE, [CONSTANT]);

  await app.pressButton('Select section Drop');
  await chooseEditorCommand(app, 'Crop to selection');
  await expect(app.getText('3 bars · 140 BPM')).toBeVisible();
  await chooseEditorCommand(app, 'Double');
  await expect(app.getText('6 bars · 140 BPM')).toBeVisible();

  expect(probeAudio((await exportFromEditor(app)).bytes).frameCount).toBe(6 * BAR_FRAMES);
});

test('the step editor opens on the first bar of the selection', async ({ app }) => {
  await launchEditor(app, SEQUENCE, [CONSTANT]);
  await app.pressButton('Select section Drop');

  await app.openTab('Steps');

  await expect(app.getText('Bar 2 of 4')).toBeVisible();
});

test('Lower to fit removes the clipping that the editor marks', async ({ app, page }) => {
  const loudSequence = buildBarSequence(4, [
    buildHeldLayer('Drums', 0.8),
    buildHeldLayer('Bass', 0.8),
  ]);
  await launchEditor(app, loudSequence, [CONSTANT]);
  await expect(page.getByTestId('clip-marks')).toHaveAttribute('d', /^M/);

  await app.pressButton('Clipping');
  await app.pressButton('Lower to fit');

  await expect(page.getByTestId('clip-marks')).toHaveAttribute('d', '');
  const { left } = decodeWav((await exportFromEditor(app)).bytes);
  expect(left.reduce((peak, value) => Math.max(peak, value))).toBeCloseTo(0.98, 2);
});

test('the zoom button magnifies the timeline, and a drag pans it', async ({ app, page }) => {
  await launchEditor(app, SEQUENCE, [CONSTANT]);
  const lane = getLane(app, 'Drums');

  await app.pressButton('Zoom in');
  await expect(app.getControl('slider', 'End handle')).toBeHidden();
  await app.fingers.dragFinger(await locatePoint(lane, 0.9), await locatePoint(lane, 0.1));

  await expect(app.getButton('Select section Intro')).toBeHidden();
  await expect(page.getByTestId('ruler-labels')).toContainText('3.4');
});

test('a pinch zooms the timeline', async ({ app }) => {
  await launchEditor(app, SEQUENCE, [CONSTANT]);
  const { x, y } = await locatePoint(getLane(app, 'Drums'));

  const [, movingFingerId] = await app.fingers.pressPoints([
    { x: x - 40, y },
    { x, y },
  ]);
  for (const distance of range(10, 130, 10)) {
    await app.fingers.moveFinger(movingFingerId, { x: x + distance, y });
  }
  await app.fingers.liftFingers();

  await expect(app.getButton('Zoom out')).toBeEnabled();
});

test('of 100 lanes, only those near the screen are drawn', async ({ app, page }) => {
  await launchEditor(
    app,
    buildBarSequence(
      4,
      range(100).map(() => ({})),
    ),
    [CONSTANT],
  );
  const lanes = page.getByTestId('lanes');

  await expect(async () => {
    await lanes.evaluate((list) => (list.scrollTop = list.scrollHeight));
    await expect(getLane(app, 'Layer 100')).toBeInViewport({ timeout: 1000 });
  }).toPass();

  expect(await lanes.getByRole('radio').count()).toBeLessThan(30);
});

test('every control of an export is on screen at 360×640', async ({ app, page }) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await launchEditor(app, { ...SEQUENCE, name: 'W'.repeat(40) }, [CONSTANT]);

  const controls = [
    ...['Selection start', 'Selection end', 'Repeat count'].map((name) =>
      app.getControl('textbox', name),
    ),
    ...['Start handle', 'End handle'].map((name) => app.getControl('slider', name)),
    ...['Preview', 'Export'].map(app.getButton),
    app.getControl('switch', 'Loop'),
  ];
  for (const control of controls) {
    // The touch target of a handle reaches past the edge of the window.
    await expect(control).toBeInViewport({ ratio: 0.75 });
  }
});

test('every tool is accessible at 360×640', async ({ app, page }) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await launchEditor(app, SEQUENCE, [CONSTANT]);
  await toggleSteps(app, 'Kick', [1]);

  for (const toolName of ['Steps', 'Trim', 'Layer', 'Quantise', 'Mix']) {
    await app.openTab(toolName);
    await expectAccessibleScreen(page);
  }
});
