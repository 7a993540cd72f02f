import { DEFAULT_PACK } from '@/src/storage/builtInLibrary';
import { buildEvent, buildLayer, buildSequence } from '@/test/fixtures/records';

import { expect, test } from './support/journey';
import { expectAccessibleScreen } from './support/screenAudit';
import { buildTonePads, getToneSampleId, listHeardPads } from './support/tonePads';

const UNUSUAL_NAME = '<b>"夜" 1/2 \\ ليل 🔊</b>';

const sequences = ['Café Riddim', 'Night Drive'].map((name, index) => {
  const events = [buildEvent({ sampleId: getToneSampleId(index + 1) })];
  return buildSequence({ id: `sequence-${index}`, name, layers: [buildLayer({ events })] });
});

async function openSequences(app) {
  await app.launchApp({ ...buildTonePads(), sequences });
  await app.openTab('Sequences');
}

async function chooseFromRowMenu(app, itemName: string) {
  await app.pressButton('Options for Night Drive');
  await app.answerSheet(itemName);
}

test('a tap makes a sequence current and opens the pads', async ({ app, page }) => {
  await openSequences(app);
  await expectAccessibleScreen(page);

  await app.pressButton(/^Night Drive, 2\.0 s · 1 layer/);

  await expect(app.getControl('heading', 'Night Drive')).toBeVisible();
  await expect(app.getPad(1)).toBeVisible();
});

test('the empty list offers the demo beat of the current pack', async ({ app }) => {
  await app.launchApp();
  await app.openTab('Sequences');

  await app.pressButton('Start from a demo beat');

  await expect(app.getControl('heading', `${DEFAULT_PACK.name} Demo`)).toBeVisible();
});

test('a new sequence opens on the pads under its name', async ({ app }) => {
  await openSequences(app);

  await app.pressButton('New sequence');
  await app.getControl('textbox', 'Name').fill('  Sub   Test ');
  await app.answerSheet('Create');

  await expect(app.getControl('heading', 'Sub Test')).toBeVisible();
});

test('a name with markup, slashes and other scripts stays text after a relaunch', async ({
  app,
}) => {
  await openSequences(app);
  await chooseFromRowMenu(app, 'Rename');

  await app.getControl('textbox', 'Name').fill(UNUSUAL_NAME);
  await app.answerSheet('Rename');
  await expect
    .poll(() => app.readStoredRecords('sequences'))
    .toMatchObject([{}, { name: UNUSUAL_NAME }]);
  await app.launchApp();

  await app.openTab('Sequences');
  await expect(app.getText(UNUSUAL_NAME)).toBeVisible();
});

test('a name of 41 characters is refused beside its field', async ({ app, page }) => {
  await openSequences(app);
  await chooseFromRowMenu(app, 'Rename');

  await app.getControl('textbox', 'Name').fill('x'.repeat(41));

  await expect(app.sheet).toContainText('Use 40 characters or fewer');
  await expect(app.getButton('Rename')).toBeDisabled();
  await expectAccessibleScreen(page);
});

test('search ignores case and accents', async ({ app }) => {
  await openSequences(app);

  await app.getControl('textbox', 'Search sequences').fill('CAFE');

  await expect(app.getText('Night Drive')).toBeHidden();
  await expect(app.getText('Café Riddim')).toBeVisible();
});

test('a duplicate plays in its row', async ({ app, page, speakers }) => {
  await openSequences(app);
  await chooseFromRowMenu(app, 'Duplicate');

  const output = await speakers.captureOutput(2500, () => app.pressButton('Play Night Drive copy'));

  expect(listHeardPads(output)).toEqual([2]);
  await expect(page.getByTestId('playhead')).toBeVisible();
});

test('a deleted sequence can be restored from Recently Deleted', async ({ app, page }) => {
  await openSequences(app);
  await chooseFromRowMenu(app, 'Delete');
  await expect(app.getButton('Options for Night Drive')).toBeHidden();

  await app.pressButton('More');
  await app.answerSheet('Recently Deleted');
  await expect(app.getText('30 days left')).toBeVisible();
  await expectAccessibleScreen(page);
  await app.pressButton('Restore Night Drive');
  await app.pressButton('Done');

  await expect(app.getButton('Options for Night Drive')).toBeVisible();
});

test('the editor opens with the take that was being recorded', async ({ app }) => {
  await app.launchApp(buildTonePads());
  await app.pressButton('Record');
  await app.tapPad(1);
  await app.openTab('Sequences');

  await app.pressButton('Edit New Beat');

  await expect(app.getButton('Export')).toBeEnabled();
});

test('a wide window shows the editor beside the list', async ({ app, page }) => {
  await page.setViewportSize({ width: 1024, height: 768 });
  await openSequences(app);

  await app.pressButton('Edit Night Drive');

  await expect(app.getButton('Export')).toBeVisible();
  await expect(app.getText('Café Riddim')).toBeVisible();
});
