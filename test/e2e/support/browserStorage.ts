import type { Page } from '@playwright/test';

import { SETTINGS_KEY } from '@/src/settings/settingsStorage';
import { listLibraryFiles, type StoredLibrary } from '@/test/fixtures/storedLibrary';

import { BLANK_PAGE_PATH } from './appServer';

const IDLE_LISTING_COUNT = 3;
const LISTING_INTERVAL_MS = 30;
const UNFINISHED_SAVE_PATTERN = /^journal\/|\.pending\.json$/;

/** Writes `library` where the app's browser stand-ins keep it. It leaves the app closed. */
export async function writeLibrary(page: Page, library: StoredLibrary) {
  const files = listLibraryFiles(library).map(([path, bytes]) => [
    path,
    Buffer.from(bytes).toString('base64'),
  ]);
  await page.goto(BLANK_PAGE_PATH);
  await page.evaluate(async (entries) => {
    for (const [path, base64] of entries) {
      const names = path.split('/');
      let directory = await navigator.storage.getDirectory();
      for (const name of names.slice(0, -1)) {
        directory = await directory.getDirectoryHandle(name, { create: true });
      }
      const file = await directory.getFileHandle(names.at(-1)!, { create: true });
      const { body } = await fetch(`data:application/octet-stream;base64,${base64}`);
      await body!.pipeTo(await file.createWritable());
    }
  }, files);
  if (library.settings) {
    const entry = [SETTINGS_KEY, JSON.stringify(library.settings)];
    await page.evaluate(([key, value]) => localStorage.setItem(key, value), entry);
  }
}

/** Returns the sorted paths of all files in the document directory. */
export function listStoredPaths(page: Page) {
  return page.evaluate(async () => {
    const paths: string[] = [];
    const directories = [{ prefix: '', handle: await navigator.storage.getDirectory() }];
    for (const { prefix, handle } of directories) {
      try {
        for await (const entry of handle.values()) {
          if (entry.kind === 'directory') {
            directories.push({ prefix: `${prefix}${entry.name}/`, handle: entry });
          } else {
            paths.push(prefix + entry.name);
          }
        }
      } catch (error) {
        // The app can delete a directory while it is being listed.
        if ((error as DOMException).name !== 'NotFoundError') {
          throw error;
        }
      }
    }
    return paths.sort();
  });
}

/** Resolves once several listings in a row show no background save in progress. */
export async function waitForSaves(page: Page) {
  let idleCount = 0;
  while (idleCount < IDLE_LISTING_COUNT) {
    await page.waitForTimeout(LISTING_INTERVAL_MS);
    const isSaving = (await listStoredPaths(page)).some((path) =>
      UNFINISHED_SAVE_PATTERN.test(path),
    );
    idleCount = isSaving ? 0 : idleCount + 1;
  }
}

/** Returns the records on disk after any save in progress. Poll if the save has yet to start. */
export async function readStoredRecords(page: Page, directoryName: string) {
  await waitForSaves(page);
  const pattern = new RegExp(`^${directoryName}/[^./]+\\.json$`);
  const paths = (await listStoredPaths(page)).filter((path) => pattern.test(path));
  return page.evaluate(async (recordPaths) => {
    const root = await navigator.storage.getDirectory();
    const reads = await Promise.allSettled(
      recordPaths.map(async (path) => {
        const [parentName, fileName] = path.split('/');
        const handle = await (await root.getDirectoryHandle(parentName)).getFileHandle(fileName);
        return JSON.parse(await (await handle.getFile()).text());
      }),
    );
    return reads.flatMap((read) => (read.status === 'fulfilled' ? [read.value] : []));
  }, paths);
}
