import { test as base, expect } from '@playwright/test';
import { mkdir, writeFile } from 'node:fs/promises';

import { createAppDriver, type AppDriver } from './appDriver';
import { startAppServer } from './appServer';
import { installSpeakers } from './speakers';

const LOOPBACK_HOSTS = ['127.0.0.1', 'localhost', '[::1]'];
const AUDIO_RESULTS_DIRECTORY = 'test-results/audio';

export type JourneyOptions = {
  outputRateHz: number;
  /** Console errors that the journey provokes, such as those of a failed request. */
  expectedConsoleError: RegExp | null;
};

type JourneyFixtures = { app: AppDriver; speakers: Awaited<ReturnType<typeof installSpeakers>> };

export const test = base.extend<JourneyOptions & JourneyFixtures, { appUrl: string }>({
  outputRateHz: [44100, { option: true }],
  expectedConsoleError: [null, { option: true }],

  appUrl: [
    // Playwright reads a fixture's dependencies from this pattern.
    // eslint-disable-next-line no-empty-pattern
    async ({}, provide) => {
      const server = await startAppServer();
      await provide(server.url);
      server.close();
    },
    { scope: 'worker' },
  ],

  baseURL: ({ appUrl }, provide) => provide(appUrl),

  speakers: async ({ page, outputRateHz }, provide) => {
    await provide(await installSpeakers(page, outputRateHz));
  },

  app: async ({ page, expectedConsoleError }, provide) => {
    const problems: string[] = [];
    page.on('pageerror', (error) => problems.push(`Uncaught ${error.stack}`));
    page.on('console', (message) => {
      if (message.type() === 'error' && !expectedConsoleError?.test(message.text())) {
        problems.push(`Console error: ${message.text()}`);
      }
    });
    await page.route(
      ({ hostname }) => hostname !== '' && !LOOPBACK_HOSTS.includes(hostname),
      (route) => {
        problems.push(`Request outside loopback: ${route.request().url()}`);
        return route.abort();
      },
    );

    await provide(await createAppDriver(page));

    expect(problems).toEqual([]);
  },
});

export { expect };

export async function saveJourneyAudio(journeyName: string, wavBytes: Uint8Array) {
  await mkdir(AUDIO_RESULTS_DIRECTORY, { recursive: true });
  await writeFile(`${AUDIO_RESULTS_DIRECTORY}/${journeyName}.wav`, wavBytes);
}
