import { buildSequence } from '@/test/fixtures/records';

import { expect, test } from './support/journey';

test('with reduced motion, a menu and the dialog after it open, close and answer', async ({
  app,
  page,
}) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await app.launchApp({ sequences: [buildSequence({ name: 'Night Drive' })] });
  await app.openTab('Sequences');

  await app.pressButton('Options for Night Drive');
  await app.answerSheet('Rename');
  await app.getControl('textbox', 'Name').fill('Day Trip');
  await app.answerSheet('Rename');

  await expect(app.getButton('Options for Day Trip')).toBeVisible();
  await expect(app.sheet).toBeHidden();
});
