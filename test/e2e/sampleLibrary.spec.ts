import { buildPack, buildPad, buildSequence } from '@/test/fixtures/records';
import { buildStoredSample, type StoredLibrary } from '@/test/fixtures/storedLibrary';
import { buildSine, measureLevelDb } from '@/test/fixtures/testSignals';

import type { AppDriver } from './support/appDriver';
import { locatePoint } from './support/fingers';
import { expect, test } from './support/journey';
import { openPadEditor } from './support/librarySteps';
import { expectAccessibleScreen } from './support/screenAudit';

const SAMPLE = buildStoredSample(buildSine(440), { name: 'Café Siren' });
const SAMPLE_ROW = /^Café Siren,/;

async function openLibrary(app: AppDriver, overrides: StoredLibrary = {}) {
  await app.launchApp({ samples: [SAMPLE], ...overrides });
  await openPadEditor(app, 1);
  await app.pressButton('Library');
}

async function swipeToDelete(app: AppDriver) {
  const row = app.getButton(SAMPLE_ROW);
  await app.fingers.dragFinger(await locatePoint(row, 0.9), await locatePoint(row, 0.3));
  await app.pressButton('Delete Café Siren');
}

test('a sample is found, previewed and put on the pad', async ({ app, page, speakers }) => {
  await openLibrary(app);
  await expectAccessibleScreen(page);

  await app.getControl('textbox', 'Search samples').fill('CAFE');
  await expect(app.getButton(/^Preview /)).toHaveCount(1);
  const preview = await speakers.captureOutput(1000, () => app.pressButton('Preview Café Siren'));
  expect(measureLevelDb(preview.left)).toBeGreaterThan(-30);

  await app.pressButton(SAMPLE_ROW);
  await app.pressButton('Done');
  await expect(app.getPad(1)).toHaveAccessibleName('Pad 1, Café Siren');
});

test('a tagged import appears under its family, with its key and tempo', async ({ app, page }) => {
  await app.launchApp({ samples: [SAMPLE], pads: [buildPad()] });
  await openPadEditor(app, 1);
  await app.pressButton(/^Family, key and tempo/);
  await app.getControl('radio', 'Kicks').click();
  await app.getControl('switch', 'Has a key').click();
  await app.getControl('radio', 'F sharp').click();
  await app.getControl('switch', 'Has a tempo').click();
  await app.getControl('textbox', 'Tempo').fill('87.5');
  await expectAccessibleScreen(page);
  await app.answerSheet('Done');

  await app.pressButton('Library');
  await app.getControl('radio', 'Snares').click();
  await expect(app.getButton(SAMPLE_ROW)).toBeHidden();
  await app.getControl('radio', 'Kicks').click();
  await expect(app.getButton(SAMPLE_ROW)).toContainText('Kicks · F# · 87.5 BPM');
});

test('acceptance 12: a saved pack blocks the deletion of its sample', async ({ app }) => {
  await openLibrary(app, { packs: [buildPack({ name: 'Night' })] });

  await swipeToDelete(app);

  await expect(app.sheet).toContainText('“Café Siren” can’t be deleted');
  await expect(app.sheet).toContainText('Night');
  await app.answerSheet('OK');
  await expect(app.getButton(SAMPLE_ROW)).toBeVisible();
});

test('a confirmed deletion empties the pad and removes the file', async ({ app }) => {
  await openLibrary(app, { pads: [buildPad()], sequences: [buildSequence({ name: 'Drop' })] });

  await swipeToDelete(app);
  await expect(app.sheet).toContainText('“Drop” will lose 1 hit');
  await app.answerSheet('Delete');

  await expect.poll(app.listStoredPaths).not.toContain(SAMPLE.sample.filePath);
  await app.pressButton('Done');
  await expect(app.getText('This pad is empty')).toBeVisible();
});
