import type { Locator } from '@playwright/test';

import { serializeRecord } from '@/src/storage/recordFormat';
import { buildSequence } from '@/test/fixtures/records';

import type { AppDriver } from './support/appDriver';
import { expect, test } from './support/journey';
import { CONTROL_SELECTOR, expectAccessibleScreen } from './support/screenAudit';

test.use({ viewport: { width: 360, height: 640 } });

function listCoveredControls(notice: Locator) {
  return notice.evaluate((element, selector) => {
    const { left, right, top, bottom } = element.getBoundingClientRect();
    return [...document.querySelectorAll(selector)]
      .filter((control) => !element.contains(control))
      .filter((control) => {
        const box = control.getBoundingClientRect();
        return box.left < right && box.right > left && box.top < bottom && box.bottom > top;
      })
      .map((control) => control.ariaLabel);
  }, CONTROL_SELECTOR);
}

/** Starts a sequence on a full disk, and returns the function that frees the disk. */
async function failSequenceSave(app: AppDriver) {
  await app.launchApp();
  await app.openTab('Sequences');
  const restoreHandle = await app.page.evaluateHandle(() => {
    const { prototype } = FileSystemFileHandle;
    const { createWritable } = prototype;
    prototype.createWritable = () => Promise.reject(new DOMException('', 'QuotaExceededError'));
    return () => {
      prototype.createWritable = createWritable;
    };
  });
  await app.pressButton('New sequence');
  await app.answerSheet('Create');
  await app.getPad(1).waitFor();
  return () => restoreHandle.evaluate((restoreWrites) => restoreWrites());
}

test('a toast with a 40-character name and a button covers no control', async ({ app }) => {
  const sequence = buildSequence({ name: 'Midnight Warehouse Wobble Madness Mix 02' });
  const truncatedText = serializeRecord(sequence).slice(0, 100);

  await app.launchApp({ files: { 'sequences/sequence-1.json': truncatedText } });

  expect(await listCoveredControls(app.toast.filter({ hasText: sequence.name }))).toEqual([]);
});

test('the banner of a failed save covers no control', async ({ app, page }) => {
  await failSequenceSave(app);

  await expect(app.toast).toContainText('Changes not saved');
  expect(await listCoveredControls(app.toast)).toEqual([]);
  await expectAccessibleScreen(page);
});

test('Retry saves the changes once there is storage', async ({ app }) => {
  const freeDisk = await failSequenceSave(app);
  await app.getButton('Retry').waitFor();
  await freeDisk();

  await app.pressButton('Retry');

  await expect(app.getButton('Retry')).toBeHidden();
  await expect.poll(() => app.readStoredRecords('sequences')).toHaveLength(1);
});
