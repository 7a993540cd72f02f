import { buildBarLoop } from '@/test/fixtures/trackFixtures';

import type { AppDriver } from './support/appDriver';
import { expect, test } from './support/journey';

/** Closes the open sheet, and presses `nextButtonName` as soon as the sheet is off screen. */
async function closeSheetAndPress(app: AppDriver, closeLabel: string, nextButtonName: RegExp) {
  await app.getButton(nextButtonName).evaluate(
    (nextButton: HTMLElement, sheet) => {
      new MutationObserver((_, observer) => {
        if (!sheet!.isConnected) {
          observer.disconnect();
          nextButton.click();
        }
      }).observe(document.body, { childList: true, subtree: true });
    },
    await app.sheet.elementHandle(),
  );
  await app.answerSheet(closeLabel);
}

test('a panel opens right after another has closed', async ({ app }) => {
  await app.launchApp();
  await app.pressButton(/^Tempo,/);

  await closeSheetAndPress(app, 'Done', /^Length,/);
  await app.getControl('radio', '2 bars').click();

  await expect(app.getButton('Length, 2 bars')).toBeVisible();
});

test('a menu opens again right after it has closed', async ({ app }) => {
  await app.launchApp({ sequences: [buildBarLoop({ name: 'Verse', layers: [] })] });
  await app.openTab('Sequences');
  await app.pressButton('Options for Verse');

  await closeSheetAndPress(app, 'Cancel', /^Options for Verse/);

  await expect(app.sheet.getByRole('button', { name: 'Rename' })).toBeVisible();
});
