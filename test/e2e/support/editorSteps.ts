import { expect } from '@playwright/test';
import { escapeRegExp } from 'es-toolkit';

import type { Sequence } from '@/src/storage/records/sequence';
import type { StoredSample } from '@/test/fixtures/storedLibrary';

import type { AppDriver } from './appDriver';

type TrimValues = { startText?: string; endText?: string; loopCount?: number };

/** Opens the editor from Pads. An empty sequence opens on Steps, and any other on Trim. */
export async function openEditor(app: AppDriver) {
  await app.pressButton('Edit and export');
  await expect(app.getButton('Export')).toBeVisible();
}

/** Types the given values into the Trim tool. Times are in seconds. */
export async function fillTrimForm(app: AppDriver, { startText, endText, loopCount }: TrimValues) {
  await app.openTab('Trim');
  if (startText !== undefined) {
    await app.getControl('textbox', 'Selection start').fill(startText);
  }
  if (endText !== undefined) {
    await app.getControl('textbox', 'Selection end').fill(endText);
  }
  if (loopCount !== undefined) {
    await app.getControl('switch', 'Loop').check();
    await app.getControl('textbox', 'Repeat count').fill(String(loopCount));
  }
}

/** Exports from the open editor, and returns the file that reaches the share sheet. */
export async function exportFromEditor(app: AppDriver, values: TrimValues = {}) {
  await fillTrimForm(app, values);
  return app.receiveSharedFile(() => app.pressButton('Export'));
}

export async function chooseEditorCommand(
  app: AppDriver,
  command:
    'Build my drop' | 'Double' | 'Crop to selection' | 'Resample' | 'Share stems' | 'Exports',
) {
  await app.pressButton('More tools');
  await app.answerSheet(command);
}

/** Steps are numbered from 1 within the bar on screen. A pad's sound is named by its label. */
export function getStep(app: AppDriver, soundName: string, stepNumber: number) {
  return app.getControl('checkbox', `${soundName}, step ${stepNumber}`);
}

/** Opens the row of a sound in the step editor, and adds or removes a hit on each step. */
export async function toggleSteps(app: AppDriver, soundName: string, stepNumbers: number[]) {
  await app.openTab('Steps');
  await app.pressButton(new RegExp(`^${escapeRegExp(soundName)}, \\d+ hits?$`));
  for (const stepNumber of stepNumbers) {
    await getStep(app, soundName, stepNumber).click();
  }
}

/** Starts the app with `sequence` as the current one, and opens it in the editor. */
export async function launchEditor(
  app: AppDriver,
  sequence: Sequence,
  samples: StoredSample[] = [],
) {
  await app.launchApp({
    samples,
    sequences: [sequence],
    settings: { currentSequenceId: sequence.id },
  });
  await openEditor(app);
}
