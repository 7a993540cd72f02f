import { median, range } from 'es-toolkit';

import { SLIDE_STEP_PT } from '@/src/components/pads/padTouchTracker';
import { DEFAULT_PACK } from '@/src/storage/builtInLibrary';
import { convertGainToDb } from '@/src/synth/blocks/decibels';
import { measurePeak } from '@/src/synth/blocks/gain';
import { convertMsToFrames } from '@/src/synth/musicalTime';
import { getMidiNote } from '@/src/synth/notes';
import type { StereoAudio } from '@/src/synth/stereoAudio';
import {
  filterSignal,
  findWobbleFrames,
  measurePitchErrorCents,
  mixToMono,
} from '@/test/fixtures/bassMeasurements';
import { decodeWav } from '@/test/fixtures/storedLibrary';
import { measureLevelDb } from '@/test/fixtures/testSignals';

import type { AppDriver } from './support/appDriver';
import { exportFromEditor, openEditor, toggleSteps } from './support/editorSteps';
import { locatePoint } from './support/fingers';
import { expect, saveJourneyAudio, test } from './support/journey';
import { openPadEditor } from './support/librarySteps';
import { expectAccessibleScreen } from './support/screenAudit';

const WOBBLE_PAD_NUMBER = 5;
const SUB_PAD_NUMBER = 12;
const F1 = getMidiNote('F', 1);
const FRAMES_PER_BEAT = 18900;
const PUNCH_WINDOW_FRAMES = convertMsToFrames(50);

async function openLab(app: AppDriver, padNumber = WOBBLE_PAD_NUMBER) {
  await app.launchApp();
  await openPadEditor(app, padNumber);
  await app.pressButton(/^Wobble Lab/);
  await expect(app.getButton('Mutate')).toBeVisible();
}

async function chooseOption(app: AppDriver, toolName: string, optionName: string) {
  await app.openTab(toolName);
  await app.getControl('radio', optionName).click();
}

async function saveToPad(app: AppDriver) {
  await app.pressButton(`Save to pad ${WOBBLE_PAD_NUMBER}`);
  await expect(app.getButton('Mutate')).toBeHidden();
}

function readBeatRates(app: AppDriver) {
  return app
    .getButton(/^Beat \d+,/)
    .evaluateAll((beats) => beats.map((beat) => beat.textContent).join(' '));
}

/** Uses the median gap between wobbles, since a capture may begin or end inside one. */
function measureWobblesPerBeat(audio: StereoAudio) {
  const frames = findWobbleFrames(audio, F1);
  return Math.round(
    FRAMES_PER_BEAT / median(frames.slice(1).map((frame, index) => frame - frames[index])),
  );
}

function expectWobbleBalance(audio: StereoAudio, padGain: number) {
  const mid = mixToMono(audio);
  const side = audio.left.map((value, frame) => value - mid[frame]);
  const measureLowsDb = (values: Float32Array) =>
    measureLevelDb(filterSignal(values, { type: 'lowpass', frequencyHz: 110 })) -
    measureLevelDb(mid);
  const measureHighsDb = (values: Float32Array) =>
    measureLevelDb(filterSignal(values, { type: 'highpass', frequencyHz: 300 })) -
    measureLevelDb(mid);
  const windowLevelsDb = range(0, mid.length - PUNCH_WINDOW_FRAMES, 100).map((frame) =>
    measureLevelDb(mid.subarray(frame, frame + PUNCH_WINDOW_FRAMES)),
  );
  const subShare = 10 ** (measureLowsDb(mid) / 10);

  expect(Math.max(...windowLevelsDb) - convertGainToDb(padGain), 'loudest 50 ms').toBeGreaterThan(
    -9,
  );
  expect(subShare).toBeGreaterThan(0.35);
  expect(subShare).toBeLessThan(0.75);
  expect(measureHighsDb(mid), "what a phone's speaker plays").toBeGreaterThan(-9);
  expect(measureHighsDb(side) - measureHighsDb(mid), 'stereo width').toBeGreaterThan(-12);
  expect(measureLowsDb(side), 'side signal of the sub').toBeLessThan(-25);
}

test('wobble-lab: a one-bar growl goes from the Lab to an export', async ({ app }) => {
  await openLab(app);
  await chooseOption(app, 'Character', 'Growl');
  await chooseOption(app, 'Note', 'F');
  await chooseOption(app, 'Rhythm', '1/8');
  await chooseOption(app, 'Rhythm', '1 bar');
  await expect(app.getText('F1 · 1 bar · 140 BPM')).toBeVisible();
  await saveToPad(app);
  await app.pressButton('Done');

  await openEditor(app);
  await toggleSteps(app, 'Growl F1', [1]);
  const { bytes } = await exportFromEditor(app);
  await saveJourneyAudio('wobble-lab', bytes);

  const audio = decodeWav(bytes);
  expect(audio.left.length).toBe(75600);
  expect(findWobbleFrames(audio, F1)).toHaveLength(8);
  expectWobbleBalance(audio, DEFAULT_PACK.pads[WOBBLE_PAD_NUMBER - 1].gain);
});

test('the loop follows changes of length, rate and note', async ({ app, speakers }) => {
  await openLab(app);
  await chooseOption(app, 'Rhythm', '1 beat');
  await chooseOption(app, 'Rhythm', '1/16');
  await expect.poll(async () => measureWobblesPerBeat(await speakers.captureOutput(1000))).toBe(4);

  await chooseOption(app, 'Rhythm', '4 bars');
  await chooseOption(app, 'Note', 'A');
  await expect(async () => {
    const audio = await speakers.captureOutput(800);
    expect(Math.abs(measurePitchErrorCents(audio, getMidiNote('A', 1)))).toBeLessThan(10);
  }).toPass();
});

test('discarding edits leaves no sample file and no sound', async ({ app, speakers }) => {
  await openLab(app);
  await chooseOption(app, 'Character', 'Yoi');
  await app.openTab('Tone');
  await app.setSlider('Drive', 1);
  await app.pressButton('Cancel');
  await app.answerSheet('Discard');

  await expect.poll(async () => measurePeak(await speakers.captureOutput(300))).toBe(0);
  expect((await app.listStoredPaths()).filter((path) => path.endsWith('.wav'))).toEqual([]);
});

test('a mutation can be undone', async ({ app }) => {
  await openLab(app);
  await app.pressButton('Mutate');
  await expect.poll(() => readBeatRates(app)).not.toBe('1/8 1/8 1/8 1/8');

  await app.pressButton('Undo change');
  await expect.poll(() => readBeatRates(app)).toBe('1/8 1/8 1/8 1/8');
});

test('a typed and edited bassline opens again after a restart', async ({ app }) => {
  await openLab(app);
  await app.openTab('Type');
  await app.getControl('textbox', 'Type a bassline').fill('wub wub yoi-yoi wuuub');
  await app.pressButton('Beat 8, Rest');
  await app.getControl('radio', '1/8T').click();
  await saveToPad(app);
  await expect.poll(() => app.readStoredRecords('pads')).toHaveLength(1);

  await openLab(app);
  expect(await readBeatRates(app)).toBe('1/4 1/4 1/8 1/4 Hold Hold Rest 1/8T');
});

test('text with no syllable gives a hint and keeps the pattern', async ({ app }) => {
  await openLab(app);
  await app.openTab('Type');
  await app.getControl('textbox', 'Type a bassline').fill('🔊 123');

  await expect(app.getText('Spell a sound with the letters a to z')).toBeVisible();
  expect(await readBeatRates(app)).toBe('1/8 1/8 1/8 1/8');
});

test('a slide pad changes rate under a moving finger', async ({ app, speakers }) => {
  await app.launchApp();
  await openPadEditor(app, WOBBLE_PAD_NUMBER);
  await app.getControl('switch', 'Slide').click();
  await expect(app.getControl('switch', 'Slide')).toBeChecked();
  await app.pressButton('Done');

  const { x, y } = await locatePoint(app.getPad(WOBBLE_PAD_NUMBER));
  const [fingerId] = await app.fingers.pressPoints([{ x, y }]);
  for (const wobblesPerBeat of [2, 3, 4, 1]) {
    await app.fingers.moveFinger(fingerId, {
      x,
      y: y - 1.1 * (wobblesPerBeat - 2) * SLIDE_STEP_PT,
    });
    await expect
      .poll(async () => measureWobblesPerBeat(await speakers.captureOutput(1800)))
      .toBe(wobblesPerBeat);
  }
});

test("a bass spread over its row plays the pack's scale", async ({ app, speakers }) => {
  await app.launchApp();
  await openPadEditor(app, SUB_PAD_NUMBER);
  await app.pressButton(/^Spread across pads/);
  await app.answerSheet(/^This row/);
  await expect(app.getPad(10)).toHaveAccessibleName(/G#1/);

  const audio = await speakers.captureOutput(800, () => app.pressPads(10));
  expect(Math.abs(measurePitchErrorCents(audio, getMidiNote('G#', 1)))).toBeLessThan(10);
});

test('every tool is accessible on a small phone, for a pad with no bass', async ({ app, page }) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await openLab(app, 1);
  await chooseOption(app, 'Rhythm', '4 bars');
  for (const toolName of ['Character', 'Rhythm', 'Note', 'Tone', 'Type']) {
    await app.openTab(toolName);
    await expectAccessibleScreen(page);
  }
});
