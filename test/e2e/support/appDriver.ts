import type { Locator, Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';

import { MODAL_DISMISSAL_MS } from '@/src/components/primitives/modalDismissal';
import type { StoredLibrary } from '@/test/fixtures/storedLibrary';

import { listStoredPaths, readStoredRecords, waitForSaves, writeLibrary } from './browserStorage';
import { createFingers, locatePoint } from './fingers';

const SLIDER_THUMB_PT = 28;

export type AppDriver = Awaited<ReturnType<typeof createAppDriver>>;

/** The steps that journeys share. Pads are numbered from 1, as on screen. */
export async function createAppDriver(page: Page) {
  const fingers = await createFingers(page);
  /** The topmost menu, dialog or panel. */
  const sheet = page.getByTestId('sheet').last();

  const getControl = (role: Parameters<Page['getByRole']>[0], name: string | RegExp) =>
    page.getByRole(role, { name, exact: true });
  const getButton = (name: string | RegExp) => getControl('button', name);
  const getPad = (padNumber: number) => getButton(new RegExp(`^Pad ${padNumber},`));

  /** Starts or restarts the app, after adding `library` to its storage. */
  async function launchApp(library?: StoredLibrary) {
    if (page.url() !== 'about:blank') {
      await waitForSaves(page);
    }
    if (library) {
      await writeLibrary(page, library);
    }
    await page.goto('/');
    // The strip gets its size in the same layout pass that makes the grid playable.
    await page.getByTestId('loop-strip').locator('svg').waitFor();
  }

  /** Puts a finger on each pad at once, and returns the fingers' ids. */
  async function pressPads(...padNumbers: number[]) {
    return fingers.pressPoints(await Promise.all(padNumbers.map((n) => locatePoint(getPad(n)))));
  }

  async function tapPad(padNumber: number) {
    await fingers.tapPoints([await locatePoint(getPad(padNumber))]);
  }

  /** Presses a button of the topmost sheet, and waits until its answer has been submitted. */
  async function answerSheet(buttonName: string | RegExp) {
    const button = sheet.getByRole('button', { name: buttonName, exact: true });
    const element = await button.elementHandle();
    await button.click();
    await element!.waitForElementState('hidden');
    // Timers of equal length fire in order, so this one follows the app's at any CPU load.
    await page.evaluate(
      (delayMs) => new Promise((resolve) => setTimeout(resolve, delayMs)),
      MODAL_DISMISSAL_MS,
    );
  }

  async function setSlider(name: string, fraction: number) {
    const slider = getControl('slider', name);
    const { width, height } = (await slider.boundingBox())!;
    const x = SLIDER_THUMB_PT / 2 + fraction * (width - SLIDER_THUMB_PT);
    await slider.click({ position: { x, y: height / 2 } });
  }

  /** Returns the file that `action` hands to the share sheet. */
  async function receiveSharedFile(action: () => Promise<unknown>) {
    const [download] = await Promise.all([
      page.waitForEvent('download', { timeout: 90_000 }),
      action(),
    ]);
    const bytes = new Uint8Array(await readFile(await download.path()));
    return { fileName: download.suggestedFilename(), bytes };
  }

  /** Answers the file picker that `action` opens. */
  async function pickFile(fileName: string, bytes: Uint8Array, action: () => Promise<unknown>) {
    const [chooser] = await Promise.all([page.waitForEvent('filechooser'), action()]);
    const mimeType = 'application/octet-stream';
    await chooser.setFiles({ name: fileName, mimeType, buffer: Buffer.from(bytes) });
  }

  function setAppState(state: 'active' | 'background') {
    return page.evaluate(
      (value) => {
        Object.defineProperty(document, 'visibilityState', { value, configurable: true });
        document.dispatchEvent(new Event('visibilitychange'));
      },
      state === 'active' ? 'visible' : 'hidden',
    );
  }

  return {
    page,
    fingers,
    sheet,
    toast: page.getByRole('status'),
    getControl,
    getButton,
    getPad,
    getText: (text: string | RegExp): Locator => page.getByText(text).filter({ visible: true }),
    launchApp,
    openTab: (name: string) => getControl('tab', name).click(),
    pressButton: (name: string | RegExp) => getButton(name).click(),
    /** Taps with a further finger, while others stay down. */
    tapButton: async (name: string) => fingers.tapPoints([await locatePoint(getButton(name))]),
    pressPads,
    tapPad,
    answerSheet,
    setSlider,
    receiveSharedFile,
    pickFile,
    setAppState,
    listStoredPaths: () => listStoredPaths(page),
    readStoredRecords: (directoryName: string) => readStoredRecords(page, directoryName),
  };
}
