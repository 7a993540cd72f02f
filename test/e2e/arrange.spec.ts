import { buildEvent } from '@/test/fixtures/records';
import { buildStoredSample, decodeWav } from '@/test/fixtures/storedLibrary';
import { buildSignal, measureLevelDb } from '@/test/fixtures/testSignals';
import { buildBarLoop } from '@/test/fixtures/trackFixtures';

import type { AppDriver } from './support/appDriver';
import { exportFromEditor } from './support/editorSteps';
import { expect, test } from './support/journey';
import { expectAccessibleScreen } from './support/screenAudit';

const BAR_FRAMES = 75_600;

function buildLoop(name: string, sampleId: string, bpm = 140) {
  return buildBarLoop({
    id: sampleId,
    name,
    bpm,
    layers: [{ grid: '1/4', events: [buildEvent({ sampleId })] }],
  });
}

async function startArrangement(app: AppDriver, sequenceNames: string[]) {
  await app.openTab('Sequences');
  await app.pressButton('More');
  await app.answerSheet('Arrange');
  for (const name of sequenceNames) {
    await app.pressButton('Add section');
    await app.answerSheet(new RegExp(`^${name},`));
  }
}

test('sections are repeated, reordered and removed, and export on exact frames', async ({
  app,
  page,
  speakers,
}) => {
  await app.launchApp({
    samples: [
      buildStoredSample(
        buildSignal(20_000, () => 0.25),
        { id: 'quiet' },
      ),
      buildStoredSample(
        buildSignal(20_000, () => 0.5),
        { id: 'loud' },
      ),
    ],
    sequences: [buildLoop('Verse', 'quiet'), buildLoop('Hook', 'loud')],
  });
  await startArrangement(app, ['Hook', 'Verse', 'Verse']);
  await app.pressButton('Remove section 3, Verse');
  await app.pressButton('Increase Repeats of section 1, Hook');
  await app.pressButton('Move up section 2, Verse');
  await expectAccessibleScreen(page);

  const preview = await speakers.captureOutput(1000, () => app.pressButton('Play track'));
  expect(measureLevelDb(preview.left)).toBeGreaterThan(-30);

  await app.pressButton('Save track');
  await expect(app.getButton('Select section Hook')).toBeVisible();
  const { left } = decodeWav((await exportFromEditor(app)).bytes);
  const onsets = [...left.entries()].filter(([frame, value]) => value > 0 && !left[frame - 1]);
  expect(left.length).toBe(3 * BAR_FRAMES);
  expect(onsets).toEqual([
    [0, 0.25],
    [BAR_FRAMES, 0.5],
    [2 * BAR_FRAMES, 0.5],
  ]);
});

test('sections of different tempo are matched to the chosen one', async ({ app, page }) => {
  await app.launchApp({
    sequences: [buildLoop('Wobble', 'rivet-gun'), buildLoop('Kicks', 'anvil-kick', 150)],
  });
  await startArrangement(app, ['Wobble', 'Kicks']);
  await app.getControl('radio', '150 BPM').click();
  await expect(app.getText('1 sound would be out of time at 150 BPM.')).toBeVisible();
  await expectAccessibleScreen(page);

  await app.pressButton('Match tempo');
  await expect(app.getText('Every section plays at 150 BPM.')).toBeVisible();
  await app.pressButton('Save track');

  await expect(app.getText('2 bars · 150 BPM')).toBeVisible();
  expect(await app.readStoredRecords('samples')).toMatchObject([{ name: 'Rivet Gun 150 BPM' }]);
});

test('cancelling asks before the arrangement is discarded', async ({ app }) => {
  await app.launchApp({ sequences: [buildLoop('Kicks', 'anvil-kick')] });
  await startArrangement(app, ['Kicks']);
  await app.pressButton('Cancel');
  await app.answerSheet('Discard');

  await expect(app.getButton('Options for Kicks')).toBeVisible();
  expect(await app.readStoredRecords('sequences')).toHaveLength(1);
});
