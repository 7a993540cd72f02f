import type { AppDriver } from './appDriver';

/** Opens the Pad Editor through the Edit toggle. */
export async function openPadEditor(app: AppDriver, padNumber: number) {
  await app.page.getByLabel('Edit pads', { exact: true }).click();
  await app.getPad(padNumber).click();
  await app.getControl('heading', `Pad ${padNumber}`).waitFor();
}

/** Imports a file from the open Pad Editor, and dismisses the result. */
export async function importFile(app: AppDriver, fileName: string, bytes: Uint8Array) {
  await app.pickFile(fileName, bytes, () => app.pressButton('Import'));
  await app.answerSheet('OK');
}

/** Chooses `commandLabel` from the menu of a pack on the Packs tab. */
export async function runPackCommand(app: AppDriver, packName: string, commandLabel: string) {
  await app.openTab('Packs');
  await app.pressButton(`Options for ${packName}`);
  await app.answerSheet(commandLabel);
}
