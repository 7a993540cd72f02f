import { asyncNoop } from 'es-toolkit';

import { warmUpOutput, type AppRuntime } from '@/src/state/appRuntime';
import { getPads, PAD_LAYOUT_ID, setCurrentPack } from '@/src/state/currentPads';
import { getCurrentSequence } from '@/src/state/currentSequence';
import { reportError } from '@/src/state/reportError';
import { deleteIfExists } from '@/src/storage/fileOperations';
import { deleteOrphanFiles } from '@/src/storage/orphanFiles';
import { EXPORTS_DIRECTORY, SAMPLES_DIRECTORY, TEMPORARY_DIRECTORY } from '@/src/storage/paths';
import { collectLayerSampleIds, collectPadSampleIds } from '@/src/storage/sampleReferences';

import { checkLibrary } from './checkLibrary';
import { pruneStoreSamples } from './pruneStoreSamples';
import { purgeExpiredSequences } from './recentlyDeleted';
import {
  loadCurrentSequence,
  recoverInterruptedSave,
  recoverInterruptedTakes,
} from './recoverInterruptedWork';
import { finishSampleDeletions } from './removeSample';

/** Makes the pads playable first, at a cost that does not depend on the size of the library. */
export async function launchApp(
  app: AppRuntime,
  waitForFirstRender: () => Promise<void> = asyncNoop,
): Promise<void> {
  await runStep(app, deleteTemporaryFiles);
  await runStep(app, recoverInterruptedSave);
  await runStep(app, loadCurrentRecords);
  await runStep(app, recoverInterruptedTakes);
  await runStep(app, loadCurrentSamples);
  warmUpOutput(app);
  app.launch.setState({ phase: 'playable' });
  await waitForFirstRender();

  if (!(await runStep(app, loadLibrary))) {
    app.launch.setState({ phase: 'failed' });
    return;
  }
  await runStep(app, finishSampleDeletions);
  await runStep(app, deleteOrphanAudio);
  await runStep(app, purgeExpiredSequences);
  await runStep(app, pruneStoreSamples);
  app.launch.setState({ phase: 'ready' });
  await runStep(app, checkLibrary);
}

/** Reports a failure instead of rejecting, so that the rest of the app still opens. */
async function runStep(
  app: AppRuntime,
  step: (app: AppRuntime) => Promise<void>,
): Promise<boolean> {
  try {
    await step(app);
    return true;
  } catch (error) {
    reportError(app, error, 'toast');
    return false;
  }
}

async function loadCurrentRecords(app: AppRuntime): Promise<void> {
  await Promise.all([app.settings.loadSettings(), app.padLayouts.loadRecords([PAD_LAYOUT_ID])]);
  const { currentPackId } = app.settings.getState();
  const layout = app.padLayouts.getRecord(PAD_LAYOUT_ID);
  const packId = layout?.packId ?? currentPackId;
  await Promise.all([
    app.packs.loadRecords(packId === null ? [] : [packId]),
    loadCurrentSequence(app),
  ]);

  const pack = app.packs.getRecord(packId);
  if (!layout && pack) {
    setCurrentPack(app, pack);
  }
}

async function loadCurrentSamples(app: AppRuntime): Promise<void> {
  const pads = getPads(app);
  const layers = getCurrentSequence(app)?.layers ?? [];
  await app.samples.loadRecords(
    new Set([...collectPadSampleIds(pads), ...collectLayerSampleIds(layers)]),
  );
  await app.transport.preparePads(pads);
}

async function loadLibrary(app: AppRuntime): Promise<void> {
  // Retries a failed recovery, without which the audio of new samples would count as orphaned.
  await recoverInterruptedSave(app);
  // Samples come first, so that no pack or sequence is listed before its samples.
  for (const collection of [app.samples, app.packs, app.sequences, app.exports]) {
    await collection.loadRecords();
  }
}

/** It runs before any sample is prepared, because the engine transcodes in this directory. */
function deleteTemporaryFiles(app: AppRuntime): Promise<void> {
  return deleteIfExists(app.services.files, TEMPORARY_DIRECTORY);
}

async function deleteOrphanAudio(app: AppRuntime): Promise<void> {
  const { files } = app.services;
  await deleteOrphanFiles(files, SAMPLES_DIRECTORY);
  await deleteOrphanFiles(files, EXPORTS_DIRECTORY);
}
