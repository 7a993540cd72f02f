import { PROJECT_LIBRARY } from '@/test/fixtures/projectFiles';

import { createAppDriver } from './support/appDriver';
import { expect, test } from './support/journey';
import { exportAndHashSequence } from './support/storeSteps';

test('an export is identical after its backup is restored to an empty app', async ({
  app,
  browser,
}) => {
  await app.launchApp({ ...PROJECT_LIBRARY, settings: { currentSequenceId: 'sequence-1' } });
  const expectedHash = await exportAndHashSequence(app);
  await app.launchApp();
  await app.pressButton('Settings');
  const { fileName, bytes } = await app.receiveSharedFile(() =>
    app.pressButton(/^Back up library/),
  );

  const freshApp = await createAppDriver(await browser.newPage());
  await freshApp.launchApp();
  await freshApp.openTab('Packs');
  await freshApp.pickFile(fileName, bytes, () => freshApp.pressButton('Open project file'));
  await expect(freshApp.toast).toContainText('Added 1 sequence, 1 pack and 2 samples');

  const [sequence] = await freshApp.readStoredRecords('sequences');
  await freshApp.launchApp({ settings: { currentSequenceId: sequence.id } });
  expect(await exportAndHashSequence(freshApp)).toBe(expectedHash);
  await freshApp.page.close();
});

test('a file that is not a zip gets a message and leaves nothing behind', async ({ app }) => {
  await app.launchApp();
  await app.openTab('Packs');

  await app.pickFile('notes.zip', Buffer.from('Not a zip'), () =>
    app.pressButton('Open project file'),
  );

  await expect(app.sheet).toContainText('This project file is damaged');
  expect(await app.listStoredPaths()).toEqual([]);
});
