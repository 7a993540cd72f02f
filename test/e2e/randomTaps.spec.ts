import type { Page } from '@playwright/test';

import { createDemoSequence } from '@/src/recording/createDemoSequence';
import { DEFAULT_PACK } from '@/src/storage/builtInLibrary';
import { measurePeak } from '@/src/synth/blocks/gain';
import { createRandomSource } from '@/src/synth/blocks/random';

import { expect, test } from './support/journey';
import { CONTROL_SELECTOR } from './support/screenAudit';

const TAP_COUNT = 60;
const DOUBLE_TAP_PROBABILITY = 0.25;
const sequence = { ...createDemoSequence(DEFAULT_PACK, DEFAULT_PACK.demo), id: 'demo' };
const START_PATHS = [
  '/',
  '/sequences',
  '/packs',
  '/store',
  '/settings',
  '/pad/4',
  '/library/4',
  '/wobble-lab/4',
  '/shape/13',
  `/chop/${DEFAULT_PACK.pads[0].sampleId}`,
  '/editor/demo',
  '/arrange',
];

// The store answers with status 500.
test.use({ expectedConsoleError: /Failed to load resource/ });

/** Returns the centres of the controls that a finger can reach. */
function listControlPoints(page: Page) {
  return page.evaluate(
    (selector) =>
      [...document.querySelectorAll(selector)].flatMap((control) => {
        const box = control.getBoundingClientRect();
        const point = { x: box.x + box.width / 2, y: box.y + box.height / 2 };
        return control.contains(document.elementFromPoint(point.x, point.y)) ? [point] : [];
      }),
    CONTROL_SELECTOR,
  );
}

/** Closes whatever is open, and presses Stop on the pads. */
async function returnToPadsAndStop(app) {
  await expect(async () => {
    const root = (await app.sheet.count()) > 0 ? app.sheet : app.page;
    for (const name of ['Discard', 'Cancel', 'OK', 'Done']) {
      const button = root.getByRole('button', { name, exact: true }).last();
      if (await button.isVisible()) {
        await button.click({ timeout: 3000 });
        throw new Error(`A screen with "${name}" was still open`);
      }
    }
    await app.getControl('tab', 'Pads').click({ timeout: 3000 });
    await app.getButton('Stop').click({ timeout: 3000 });
  }).toPass({ intervals: [300] });
}

for (const [seed, startPath] of START_PATHS.entries()) {
  test(`random fast taps from ${startPath} raise no error and leave no sound`, async ({
    app,
    page,
    speakers,
  }) => {
    const getRandom = createRandomSource(seed);
    await page.route('**/catalogue', (route) => route.fulfill({ status: 500 }));
    page.on('filechooser', (chooser) => void chooser.element().dispatchEvent('cancel'));
    await app.launchApp({ sequences: [sequence], settings: { currentSequenceId: sequence.id } });
    await page.goto(startPath);

    for (let tapIndex = 0; tapIndex < TAP_COUNT; tapIndex += 1) {
      let points = [];
      await expect.poll(async () => (points = await listControlPoints(page))).not.toEqual([]);
      const point = points[Math.floor(getRandom() * points.length)];
      await app.fingers.tapPoints([point]);
      if (getRandom() < DOUBLE_TAP_PROBABILITY) {
        await app.fingers.tapPoints([point]);
      }
    }
    await returnToPadsAndStop(app);
    await speakers.waitForOutput(300);

    expect(measurePeak(await speakers.captureOutput(1000))).toBe(0);
  });
}
