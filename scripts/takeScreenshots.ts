import { chromium } from '@playwright/test';
import { mkdir } from 'node:fs/promises';
import sharp from 'sharp';

import { PUBLIC_DIRECTORY } from '@/server/storeLayout';
import { createStoreApp, serveRequests } from '@/server/storeServer';
import { createDemoSequence } from '@/src/recording/createDemoSequence';
import { HINTS } from '@/src/settings/settingsSchema';
import { BUILT_IN_PACKS } from '@/src/storage/builtInLibrary';
import { createAppDriver, type AppDriver } from '@/test/e2e/support/appDriver';
import { startAppServer } from '@/test/e2e/support/appServer';
import { BROWSER_OPTIONS, PHONE_OPTIONS } from '@/test/e2e/support/browserOptions';
import { connectStore } from '@/test/e2e/support/storeSteps';

const OUTPUT_DIRECTORY = 'docs/images';
const CAPTURE_DELAY_MS = 2650;
const GAP_PX = 32;

type Screen = { path: string; buttonName?: string };
type Montage = { name: string; colorScheme: 'light' | 'dark'; screens: Screen[] };

const SEQUENCES = BUILT_IN_PACKS.flatMap((pack) =>
  pack.demo ? [{ ...createDemoSequence(pack, pack.demo), id: pack.id, name: 'Demo' }] : [],
);

const MONTAGES: Montage[] = [
  {
    name: 'overview',
    colorScheme: 'dark',
    screens: [
      { path: '/', buttonName: 'Play' },
      { path: `/editor/${SEQUENCES[0].id}`, buttonName: 'Preview' },
      { path: '/wobble-lab/5' },
      { path: '/store' },
    ],
  },
  {
    name: 'sounds',
    colorScheme: 'light',
    screens: [{ path: '/pad/4' }, { path: '/library/4' }, { path: '/shape/0' }, { path: '/packs' }],
  },
];

/** Saves `screens` side by side as one image. */
async function saveMontage(app: AppDriver, { name, colorScheme, screens }: Montage): Promise<void> {
  const images: Buffer[] = [];
  await app.page.emulateMedia({ colorScheme });
  for (const { path, buttonName } of screens) {
    await app.page.goto(path);
    if (buttonName) {
      await app.pressButton(buttonName);
    }
    await app.page.waitForTimeout(CAPTURE_DELAY_MS);
    images.push(await app.page.screenshot());
  }
  await sharp(images, { join: { across: images.length, shim: GAP_PX, background: '#8E8E93' } })
    .png({ palette: true })
    .toFile(`${OUTPUT_DIRECTORY}/${name}.png`);
}

async function takeScreenshots(): Promise<void> {
  const server = await startAppServer();
  const store = await serveRequests(createStoreApp(PUBLIC_DIRECTORY), {
    host: '127.0.0.1',
    port: 0,
  });
  const browser = await chromium.launch(BROWSER_OPTIONS);
  try {
    const page = await browser.newPage({
      ...PHONE_OPTIONS,
      baseURL: server.url,
      deviceScaleFactor: 2,
    });
    const app = await createAppDriver(page);
    await connectStore(page, store);
    await app.launchApp({
      sequences: SEQUENCES,
      settings: { currentSequenceId: SEQUENCES[0].id, dismissedHints: [...HINTS] },
    });
    await mkdir(OUTPUT_DIRECTORY, { recursive: true });
    for (const montage of MONTAGES) {
      await saveMontage(app, montage);
    }
  } finally {
    await browser.close();
    await store.close();
    server.close();
  }
}

void takeScreenshots();
