import { getStorePackId, getStoreSampleId } from '@/src/catalogue/install/storePackFiles';
import { DEFAULT_PACK } from '@/src/storage/builtInLibrary';
import { sendSlowBody, startLocalStore, type LocalStore } from '@/test/fixtures/localStore';
import {
  buildEvent,
  buildLayer,
  buildPack,
  buildPad,
  buildSequence,
} from '@/test/fixtures/records';
import { buildStoredSample } from '@/test/fixtures/storedLibrary';
import { buildPackSource, buildTestPack } from '@/test/fixtures/storePacks';
import { buildSine, measureFrequencyHz, measureLevelDb } from '@/test/fixtures/testSignals';

import { expect, test as journey } from './support/journey';
import { expectAccessibleScreen } from './support/screenAudit';
import {
  connectStore,
  exportAndHashSequence,
  getCard,
  getCardButton,
  installFromCard,
} from './support/storeSteps';

const TONE_FRAMES = 22_050;
const CAPTURE_MS = 800;
const AUDIBLE_LEVEL_DB = -50;

// Version 2 changes the sound of pad 3.
const VERSION_1 = buildTestPack({ toneFrequenciesHz: [110, 220, 330], frameCount: TONE_FRAMES });
const VERSION_2 = buildTestPack({
  toneFrequenciesHz: [110, 220, 440],
  frameCount: TONE_FRAMES,
  version: 2,
});

const test = journey.extend<{ store: LocalStore }>({
  store: [
    async ({ page }, provide) => {
      const store = await startLocalStore();
      await store.publishPacks(buildPackSource(VERSION_1));
      await connectStore(page, store);
      await provide(store);
      await page.close();
      await store.close();
    },
    { auto: true },
  ],
});

test('acceptance 11: a free pack downloads to 100%, reads Installed and is listed under Packs', async ({
  app,
  page,
}) => {
  await app.launchApp();
  await app.openTab('Store');
  const cardTexts = await getCard(page, 'Sub Cellar').evaluateHandle((card) => {
    const texts: string[] = [];
    const observer = new MutationObserver(() => texts.push(card.textContent));
    observer.observe(card, { subtree: true, childList: true, characterData: true });
    return texts;
  });

  await installFromCard(page, 'Sub Cellar');

  expect((await cardTexts.jsonValue()).join()).toContain('Downloading 100%');
  await expectAccessibleScreen(page);
  await app.openTab('Packs');
  await expect(app.getButton(/^Sub Cellar/)).toBeVisible();
});

test('an installed pack loads from its card and plays', async ({ app, page, speakers }) => {
  await app.launchApp();
  await app.openTab('Store');
  await installFromCard(page, 'Sub Cellar');

  await getCardButton(page, 'Sub Cellar', 'Load').click();

  await expect(app.getPad(2)).toHaveAccessibleName(/Tone 220/);
  const { left } = await speakers.captureOutput(CAPTURE_MS, () => app.tapPad(2));
  expect(measureFrequencyHz(left)).toBeCloseTo(220, -1);
});

test('an update leaves an older sequence and a saved pack sounding the same', async ({
  app,
  page,
  speakers,
  store,
}) => {
  const { id, samples } = VERSION_1.manifest;
  const replacedSampleId = getStoreSampleId(getStorePackId(id), samples[2].contentHash);
  const imported = buildStoredSample(buildSine(550, { frameCount: TONE_FRAMES }));
  const mixedPack = buildPack({
    pads: DEFAULT_PACK.pads
      .with(0, buildPad({ padIndex: 0, sampleId: replacedSampleId }))
      .with(1, buildPad({ padIndex: 1, sampleId: imported.sample.id })),
  });
  const sequence = buildSequence({
    layers: [buildLayer({ events: [buildEvent({ sampleId: replacedSampleId })] })],
  });

  async function capturePad(padNumber: number) {
    return (await speakers.captureOutput(CAPTURE_MS, () => app.tapPad(padNumber))).left;
  }

  await app.launchApp();
  await app.openTab('Store');
  await installFromCard(page, 'Sub Cellar');
  await app.launchApp({
    samples: [imported],
    packs: [mixedPack],
    sequences: [sequence],
    settings: { currentPackId: mixedPack.id, currentSequenceId: sequence.id },
  });
  const expectedHash = await exportAndHashSequence(app);

  await store.publishPacks(buildPackSource(VERSION_2));
  await app.launchApp();
  await app.openTab('Store');
  await installFromCard(page, 'Sub Cellar', 'Update');
  await app.launchApp();

  expect(measureFrequencyHz(await capturePad(1))).toBeCloseTo(330, -1);
  expect(measureFrequencyHz(await capturePad(2))).toBeCloseTo(550, -1);
  expect(measureLevelDb(await capturePad(13))).toBeGreaterThan(AUDIBLE_LEVEL_DB);
  expect(await exportAndHashSequence(app)).toBe(expectedHash);
});

test('a download outlasts a double tap and a change of tab, and can be cancelled', async ({
  app,
  page,
  store,
}) => {
  store.overrideRoute(/\.zip$/, sendSlowBody);
  await app.launchApp();
  await app.openTab('Store');
  const freeButton = getCardButton(page, 'Sub Cellar', 'Free');
  const { width } = (await freeButton.boundingBox())!;

  // The second tap lands where Cancel appears.
  await freeButton.dblclick({ position: { x: width - 20, y: 20 } });
  await app.openTab('Pads');
  await app.openTab('Store');
  await expect(app.getText('Downloading 40%')).toBeVisible();
  await app.pressButton('Cancel download');

  await expect(freeButton).toBeVisible();
  expect(await app.listStoredPaths()).toEqual([]);
});

test('a slow store shows skeleton cards', async ({ app, page, store }) => {
  store.overrideRoute(/catalogue/, sendSlowBody);
  await app.launchApp();

  await app.openTab('Store');

  await expect(app.getControl('progressbar', 'Loading packs')).toBeVisible();
  await expectAccessibleScreen(page);
});

test('Refresh lists a catalogue of 1,000 packs, and search finds the last', async ({
  app,
  page,
  store,
}) => {
  await app.launchApp();
  await app.openTab('Store');
  await expect(getCard(page, 'Sub Cellar')).toBeVisible();
  await store.repeatFirstEntry(1000);

  await app.pressButton('Refresh');
  await app.getControl('textbox', 'Search packs').fill('PACK 1000');

  await expect(getCard(page, 'Pack 1000')).toBeVisible();
});

test.describe('when requests fail', () => {
  test.use({ expectedConsoleError: /Failed to load resource/ });

  test('acceptance 10: offline, the Store offers Retry and installed packs still load', async ({
    app,
    page,
    store,
  }) => {
    await app.launchApp();
    await app.openTab('Store');
    await installFromCard(page, 'Sub Cellar');
    store.overrideRoute(/./, (request) => request.socket.destroy());

    await app.launchApp();
    await app.openTab('Store');

    await expect(app.getText('Store unavailable offline')).toBeVisible();
    await expect(app.getButton('Retry')).toBeVisible();
    await expectAccessibleScreen(page);
    await app.openTab('Packs');
    await app.pressButton(/^Sub Cellar/);
    await app.openTab('Pads');
    await expect(app.getPad(2)).toHaveAccessibleName(/Tone 220/);
  });

  test('Retry lists the packs once the store is back', async ({ app, page, store }) => {
    store.overrideRoute(/./, (request) => request.socket.destroy());
    await app.launchApp();
    await app.openTab('Store');
    await expect(app.getButton('Retry')).toBeVisible();
    store.clearOverrides();

    await app.pressButton('Retry');

    await expect(getCard(page, 'Sub Cellar')).toContainText(/Wubsmith.*3 samples · \d+\sKB/);
  });

  test('a failed download says why on its card', async ({ app, page, store }) => {
    store.overrideRoute(/\.zip$/, (request) => request.socket.destroy());
    await app.launchApp();
    await app.openTab('Store');

    await getCardButton(page, 'Sub Cellar', 'Free').click();

    await expect(getCard(page, 'Sub Cellar')).toContainText(
      'Download failed. Check your connection',
    );
    await expectAccessibleScreen(page);
  });
});
