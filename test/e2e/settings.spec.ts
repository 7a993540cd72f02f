import { serializeRecord } from '@/src/storage/recordFormat';
import { measurePeak } from '@/src/synth/blocks/gain';
import { buildSequence } from '@/test/fixtures/records';

import { expect, test } from './support/journey';
import { expectAccessibleScreen } from './support/screenAudit';
import { buildTonePads } from './support/tonePads';

test('the dark theme overrides the system and survives a relaunch', async ({ app }) => {
  await app.launchApp();
  await app.pressButton('Settings');

  await app.getControl('radio', 'Dark').click();
  await app.launchApp();

  await expect(app.getControl('heading', 'No sequence')).toHaveCSS('color', 'rgb(255, 255, 255)');
});

test('Settings shows the storage that is used', async ({ app, page }) => {
  await app.launchApp(buildTonePads({ toneMs: 1000 }));

  await app.pressButton('Settings');

  await expect(app.getText('2.8 MB')).toBeVisible();
  await expectAccessibleScreen(page);
});

test('the calibration plays clicks, counts taps and refuses too few', async ({
  app,
  page,
  speakers,
}) => {
  await app.launchApp();
  await app.pressButton('Settings');
  await app.pressButton(/^Output delay/);
  await expectAccessibleScreen(page);

  await speakers.startCapture();
  await app.pressButton('Start the clicks');
  await app.pressButton('Tap on each click');

  await expect(app.sheet).toContainText('1 tap');
  await expect(app.sheet).toContainText('Too few taps');
  expect(measurePeak(await speakers.stopCapture())).toBeGreaterThan(0.05);
});

test('a damaged sequence is reported by name at launch and in Settings', async ({ app }) => {
  const truncatedText = serializeRecord(buildSequence({ name: 'Night Drive' })).slice(0, 70);
  await app.launchApp({ files: { 'sequences/sequence-1.json': truncatedText } });
  await expect(app.toast).toContainText('The sequence “Night Drive” is damaged');

  await app.pressButton('Settings');
  await app.pressButton('1 item can’t be opened');

  await expect(app.sheet).toContainText('The sequence “Night Drive” is damaged');
});
