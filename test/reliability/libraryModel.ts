import { isUndefined, omitBy, sortBy } from 'es-toolkit';

import { listLibraryProblems } from '@/src/actions/checkLibrary';
import { selectPadLayout } from '@/src/state/currentPads';
import { getCurrentSequence } from '@/src/state/currentSequence';
import { collectUsedSampleIds } from '@/src/state/sampleUsage';
import type { TestApp } from '@/test/fixtures/testApp';

/** The user's work as a launch finds it. */
export function readWork(app: TestApp) {
  const { packId, pads } = selectPadLayout(app.padLayouts.getState());
  return {
    packId,
    // A pad that this launch emptied has undefined properties, which a stored one lacks.
    pads: pads.map((pad) => omitBy(pad, isUndefined)),
    sequenceId: getCurrentSequence(app)?.id,
    sequences: sortBy(app.sequences.listRecords(), ['id']),
    samples: sortBy(app.samples.listRecords(), ['id']),
    packs: sortBy(app.packs.listRecords(), ['id']),
    exports: sortBy(app.exports.listRecords(), ['id']),
  };
}

/** Returns a description of each damaged record, dangling reference and stray or missing file. */
export function listInconsistencies(app: TestApp) {
  const { samples, packs, sequences, exports, padLayouts } = app;
  const collections = { samples, packs, sequences, exports, pads: padLayouts };
  const recordPaths = Object.entries(collections).flatMap(([directory, collection]) =>
    collection.listRecords().map(({ id }) => `${directory}/${id}.json`),
  );
  const exportPaths = exports.listRecords().map(({ filePath }) => filePath);
  const audioPaths = samples.listRecords().map(({ filePath }) => filePath);
  const ownedPaths = new Set([...recordPaths, ...exportPaths, ...audioPaths]);
  const storedPaths = app.services.files.listFilePaths();

  return [
    ...listLibraryProblems(app),
    ...[...collectUsedSampleIds(app)]
      .filter((id) => !samples.getRecord(id))
      .map((id) => `Dangling sample ${id}`),
    ...storedPaths.filter((path) => !ownedPaths.has(path)).map((path) => `Stray file ${path}`),
    ...exportPaths
      .filter((path) => !storedPaths.includes(path))
      .map((path) => `Missing file ${path}`),
  ];
}
