import type { Page } from '@playwright/test';

import type { StereoAudio } from '@/src/synth/stereoAudio';

const BLOCK_FRAMES = 128;

declare global {
  interface Window {
    speakerTap: { blocks: StereoAudio[] | null; blockCount: number; context: AudioContext };
  }
}

/** Captures the app's audio output. Call it before the page loads. */
export async function installSpeakers(page: Page, outputRateHz: number) {
  await page.addInitScript(`window.outputRateHz = ${outputRateHz};`);
  await page.addInitScript({ path: 'test/e2e/support/speakerTap.js' });

  async function startCapture() {
    await page.waitForFunction(() => window.speakerTap.blockCount > 0);
    await page.evaluate(() => {
      window.speakerTap.blocks = [];
    });
  }

  /** Waits on the audio clock, which falls behind the wall clock on a loaded machine. */
  async function waitForOutput(durationMs: number) {
    const startCount = await page.evaluate(() => window.speakerTap.blockCount);
    const endCount = startCount + (durationMs * outputRateHz) / 1000 / BLOCK_FRAMES;
    await page.waitForFunction((count) => window.speakerTap.blockCount >= count, endCount, {
      polling: 10,
      timeout: 30_000 + 3 * durationMs,
    });
  }

  async function stopCapture(): Promise<StereoAudio> {
    const dataUrl = await page.evaluate(() => {
      const blocks = window.speakerTap.blocks ?? [];
      window.speakerTap.blocks = null;
      const parts = [...blocks.map(({ left }) => left), ...blocks.map(({ right }) => right)];
      const reader = new FileReader();
      reader.readAsDataURL(new Blob(parts as BlobPart[]));
      return new Promise<string>((resolve) =>
        reader.addEventListener('load', () => resolve(reader.result as string)),
      );
    });
    const bytes = new Uint8Array(Buffer.from(dataUrl.split(',')[1] ?? '', 'base64'));
    const values = new Float32Array(bytes.buffer);
    const frameCount = values.length / 2;
    return { left: values.subarray(0, frameCount), right: values.subarray(frameCount) };
  }

  /** Returns what sounds during `action` and for `durationMs` after it. */
  async function captureOutput(durationMs: number, action?: () => Promise<unknown>) {
    await startCapture();
    await action?.();
    await waitForOutput(durationMs);
    return stopCapture();
  }

  return { outputRateHz, startCapture, waitForOutput, stopCapture, captureOutput };
}
