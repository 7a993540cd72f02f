import type { Page } from '@playwright/test';

import { hashBytes } from '@/test/fixtures/storedLibrary';

import type { AppDriver } from './appDriver';
import { exportFromEditor, openEditor } from './editorSteps';

/** Sends the catalogue request to `store`, because the web build has a fixed store address. */
export async function connectStore(page: Page, store: { url: string }) {
  await page.route('**/catalogue', (route) => route.continue({ url: `${store.url}/catalogue` }));
}

export function getCard(page: Page, title: string) {
  return page.getByRole('group', { name: title, exact: true });
}

export function getCardButton(page: Page, title: string, name: string) {
  return getCard(page, title).getByRole('button', { name, exact: true });
}

export async function installFromCard(
  page: Page,
  title: string,
  buttonName: 'Free' | 'Update' = 'Free',
) {
  await getCardButton(page, title, buttonName).click();
  await getCardButton(page, title, 'Installed').waitFor();
}

/** Exports the current sequence from Pads, and leaves the editor open. */
export async function exportAndHashSequence(app: AppDriver) {
  await openEditor(app);
  const { bytes } = await exportFromEditor(app);
  return hashBytes(bytes);
}
