import { DEFAULT_PACK } from '@/src/storage/builtInLibrary';
import { buildEvent, buildLayer, buildSequence } from '@/test/fixtures/records';
import { decodeWav } from '@/test/fixtures/storedLibrary';
import { measureLevelDb } from '@/test/fixtures/testSignals';

import { chooseEditorCommand, exportFromEditor, openEditor } from './support/editorSteps';
import { expect, saveJourneyAudio, test } from './support/journey';
import { expectAccessibleScreen } from './support/screenAudit';

const BAR_FRAMES = 75_600;

test('full-track: the default demo becomes 32 bars with a loud drop and no clipping', async ({
  app,
  page,
  speakers,
}) => {
  const loopName = `${DEFAULT_PACK.name} Demo`;
  await app.launchApp();
  await app.openTab('Packs');
  await app.pressButton(`Options for ${DEFAULT_PACK.name}`);
  await app.answerSheet('Start from demo');
  await expect(app.getControl('heading', loopName)).toBeVisible();
  await expect.poll(() => app.readStoredRecords('sequences')).toHaveLength(1);
  const [storedLoop] = await app.readStoredRecords('sequences');

  await app.openTab('Sequences');
  await app.pressButton(`Options for ${loopName}`);
  await app.answerSheet('Build my drop');
  await app.pressButton('Try another');
  await expect(app.getText('Version 2 · 32 bars · 140 BPM')).toBeVisible();
  await expect(app.getButton('Save track')).toBeEnabled();
  await expectAccessibleScreen(page);
  const preview = await speakers.captureOutput(1500, () => app.pressButton('Play from Drop'));
  expect(measureLevelDb(preview.left)).toBeGreaterThan(-30);

  await app.pressButton('Save track');
  await expect(app.getButton('Select section Drop')).toBeVisible();
  const { bytes } = await exportFromEditor(app);
  await saveJourneyAudio('full-track', bytes);

  const { left, right } = decodeWav(bytes);
  const introDb = measureLevelDb(left.subarray(0, 8 * BAR_FRAMES));
  expect(left.length).toBe(2_419_200);
  expect(measureLevelDb(left.subarray(16 * BAR_FRAMES)) - introDb).toBeGreaterThanOrEqual(3);
  expect([left, right].some((values) => values.some((value) => Math.abs(value) > 0.999))).toBe(
    false,
  );
  expect(await app.readStoredRecords('sequences')).toContainEqual(storedLoop);
});

test('a free-length loop is fitted to bars, built, and opened in its editor', async ({
  app,
  page,
}) => {
  const events = [buildEvent({ sampleId: 'anvil-kick', velocity: 0.4 })];
  const loop = buildSequence({ name: 'Jam', lengthMs: 3300, layers: [buildLayer({ events })] });
  await app.launchApp({ sequences: [loop], settings: { currentSequenceId: loop.id } });
  await openEditor(app);
  await chooseEditorCommand(app, 'Build my drop');
  await expect(app.getText('This loop isn’t in whole bars')).toBeVisible();
  await expectAccessibleScreen(page);

  await app.pressButton('Fit to bars');
  await app.pressButton('Save track');
  await expect(app.getButton('Select section Drop')).toBeVisible();
  await app.pressButton('Done');

  await expect(app.getPad(1)).toBeVisible();
  await expect(app.getControl('heading', 'Jam Drop')).toBeVisible();
});
