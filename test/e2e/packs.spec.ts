import { PAD_COLORS } from '@/constants/padColors';
import { DEFAULT_PACK } from '@/src/storage/builtInLibrary';
import { buildPack } from '@/test/fixtures/records';
import { decodeWav, hashBytes } from '@/test/fixtures/storedLibrary';
import { measureLevelDb } from '@/test/fixtures/testSignals';

import type { AppDriver } from './support/appDriver';
import { exportFromEditor, openEditor } from './support/editorSteps';
import { expect, test } from './support/journey';
import { openPadEditor, runPackCommand } from './support/librarySteps';
import { expectAccessibleScreen } from './support/screenAudit';

const EDITED_PAD = { ...DEFAULT_PACK.pads[0], label: 'Mine' };

function expectStoredPads(app: AppDriver, expectedPads: unknown[]) {
  return expect
    .poll(async () => (await app.readStoredRecords('pads'))[0]?.pads)
    .toEqual(expectedPads);
}

test('acceptance 9: a saved pack restores the changed pads exactly', async ({ app, page }) => {
  await app.launchApp();
  await openPadEditor(app, 1);
  await app.getControl('radio', 'One-shot').click();
  await app.setSlider('Gain', 0.75);
  await app.getControl('radio', 'Group B').click();
  await app.getControl('textbox', 'Label').fill('Midnight 🔊 bass');
  await app.getControl('radio', 'Lime').click();
  await app.pressButton('Done');
  await openPadEditor(app, 2);
  await app.pressButton('Clear pad');
  await app.pressButton('Done');

  await app.openTab('Packs');
  await app.pressButton('Save as new');
  await app.getControl('textbox', 'Name').fill('Night');
  await app.answerSheet('Save');
  await runPackCommand(app, DEFAULT_PACK.name, 'Load');
  await expectStoredPads(app, DEFAULT_PACK.pads);
  await runPackCommand(app, 'Night', 'Load');

  const [firstPad, secondPad, ...otherPads] = DEFAULT_PACK.pads;
  await expectStoredPads(app, [
    {
      ...firstPad,
      mode: 'oneshot',
      gain: 0.75,
      choke: 'B',
      label: 'Midnight 🔊 b',
      color: PAD_COLORS.lime,
    },
    { ...secondPad, sampleId: null, label: '', mode: 'oneshot' },
    ...otherPads,
  ]);
  await expect(app.getPad(2)).toHaveAccessibleName('Pad 2, Empty');
  await expect(page.getByTestId('current-pack')).toHaveText('Night');
});

test('edits from before a restart are kept until they are discarded', async ({ app, page }) => {
  await app.launchApp({ pads: [EDITED_PAD] });
  await expect(page.getByTestId('current-pack')).toContainText('Edited');

  await runPackCommand(app, DEFAULT_PACK.name, 'Load');
  await app.answerSheet('Cancel');
  await expect(app.getText('Unsaved edits')).toBeVisible();

  await app.pressButton(new RegExp(`^${DEFAULT_PACK.name},`));
  await app.answerSheet('Discard');
  await expectStoredPads(app, DEFAULT_PACK.pads);
});

test('a saved pack is overwritten, renamed and deleted', async ({ app }) => {
  await app.launchApp({
    pads: [EDITED_PAD],
    packs: [buildPack({ name: 'Night', pads: DEFAULT_PACK.pads })],
  });

  await runPackCommand(app, 'Night', 'Overwrite');
  await app.answerSheet('Overwrite');
  await runPackCommand(app, 'Night', 'Rename');
  await app.getControl('textbox', 'Name').fill('Dawn');
  await app.answerSheet('Rename');
  await expect
    .poll(() => app.readStoredRecords('packs'))
    .toMatchObject([{ name: 'Dawn', pads: DEFAULT_PACK.pads.with(0, EDITED_PAD) }]);

  await runPackCommand(app, 'Dawn', 'Delete');
  await app.answerSheet('Delete');
  await expect(app.getButton('Options for Dawn')).toBeHidden();
});

test('a demo plays as a preview, and becomes a sequence only on request', async ({
  app,
  page,
  speakers,
}) => {
  await app.launchApp();
  await app.openTab('Packs');

  const preview = await speakers.captureOutput(1500, () =>
    app.pressButton(`Play demo of ${DEFAULT_PACK.name}`),
  );
  expect(measureLevelDb(preview.left)).toBeGreaterThan(-35);
  expect(await app.readStoredRecords('sequences')).toEqual([]);
  await expectAccessibleScreen(page);

  await app.pressButton('Start from demo');
  await expect(app.getControl('heading', `${DEFAULT_PACK.name} Demo`)).toBeVisible();
});

test('changing the pack, a gain and a mode after a take exports the same bytes', async ({
  app,
}) => {
  const reversedPads = DEFAULT_PACK.pads
    .toReversed()
    .map((pad, padIndex) => ({ ...pad, padIndex }));
  await app.launchApp({ packs: [buildPack({ name: 'Reversed', pads: reversedPads, bpm: 90 })] });
  await app.pressButton('Record');
  await app.tapPad(13);
  await app.pressButton('Stop');
  await openEditor(app);
  const firstExport = await exportFromEditor(app);
  await app.pressButton('Done');

  await runPackCommand(app, 'Reversed', 'Load');
  await openPadEditor(app, 13);
  await app.setSlider('Gain', 0.1);
  await app.getControl('radio', 'Loop while held').click();
  await app.pressButton('Done');
  await openEditor(app);
  const secondExport = await exportFromEditor(app);

  expect(measureLevelDb(decodeWav(firstExport.bytes).left)).toBeGreaterThan(-50);
  expect(hashBytes(secondExport.bytes)).toBe(hashBytes(firstExport.bytes));
});
