import { PAD_COLORS } from '@/constants/padColors';
import { chopToPads } from '@/src/actions/chopToPads';
import { clearSequence } from '@/src/actions/clearSequence';
import { ensureCurrentSequence } from '@/src/actions/createSequence';
import { deleteExport } from '@/src/actions/deleteExport';
import { deletePack } from '@/src/actions/deletePack';
import { canDeleteSample, deleteSample } from '@/src/actions/deleteSample';
import { doubleSequence } from '@/src/actions/doubleSequence';
import { duplicateSequence } from '@/src/actions/duplicateSequence';
import { toggleHit } from '@/src/actions/editSteps';
import { exportSequence } from '@/src/actions/exportSequence';
import { importSample } from '@/src/actions/importSample';
import { installStorePack } from '@/src/actions/installStorePack';
import { loadPack } from '@/src/actions/loadPack';
import { openProjectFile } from '@/src/actions/openProjectFile';
import {
  deleteSequence,
  deleteSequencesForever,
  isDeletedSequence,
  restoreSequence,
} from '@/src/actions/recentlyDeleted';
import { renamePack } from '@/src/actions/renamePack';
import { renameSequence } from '@/src/actions/renameSequence';
import { saveAsNewPack } from '@/src/actions/savePack';
import { setTempo } from '@/src/actions/setTempo';
import { shareLibraryBackup } from '@/src/actions/shareProjectFile';
import { startNewSequence } from '@/src/actions/startNewSequence';
import { canTagSample, tagSample } from '@/src/actions/tagSample';
import { encodeWav } from '@/src/audio/wav';
import { listActiveSequences } from '@/src/state/currentSequence';
import { DEFAULT_PACK } from '@/src/storage/builtInLibrary';
import { buildTestPack } from '@/test/fixtures/storePacks';
import type { TestApp } from '@/test/fixtures/testApp';
import { buildSine } from '@/test/fixtures/testSignals';

/** Every command uses the first pad, so that takes and packs come to depend on its samples. */
const PAD_INDEX = 0;
const TONE_FRAMES = 500;
const TAKE_JOURNAL_INTERVAL_MS = 1000;

export type UserCommand = (context: {
  app: TestApp;
  /** Selects the command's target and content. */
  variant: number;
  backups: Uint8Array[];
  /** Separates two user actions in one command, so the state between them counts as whole. */
  endAction(): Promise<void>;
}) => unknown;

function buildTone(variant: number) {
  return buildSine(100 + variant, { frameCount: TONE_FRAMES });
}

/** Applies `action` to the item that `variant` selects, if there is any. */
function applyToOne<Item>(items: Item[], variant: number, action: (item: Item) => unknown) {
  return items.length > 0 ? action(items[variant % items.length]) : undefined;
}

function listSequences(app: TestApp) {
  return listActiveSequences(app.sequences.getState().records);
}

function listRecordedSequences(app: TestApp) {
  return listSequences(app).filter(({ layers }) => layers.length > 0);
}

function listDeletedSequences(app: TestApp) {
  return app.sequences.listRecords().filter(isDeletedSequence);
}

function listOwnPacks(app: TestApp) {
  return app.packs.listRecords().filter(({ origin }) => origin !== 'builtin');
}

export const USER_COMMANDS: Record<string, UserCommand> = {
  async recordTake({ app, endAction }) {
    app.transport.record(ensureCurrentSequence(app));
    await endAction();
    await app.services.engine.advanceClock(200);
    app.transport.pressPad(0, PAD_INDEX);
    await app.services.engine.advanceClock(TAKE_JOURNAL_INTERVAL_MS);
    await endAction();
    app.transport.stop();
  },
  startNewSequence: ({ app }) => startNewSequence(app),
  toggleStep({ app, variant }) {
    const template = {
      padIndex: PAD_INDEX,
      sampleId: DEFAULT_PACK.pads[PAD_INDEX].sampleId,
      velocity: 1,
    };
    toggleHit(app, ensureCurrentSequence(app).id, {
      template,
      grid: '1/16',
      stepIndex: variant % 4,
    });
  },
  doubleSequence: ({ app, variant }) =>
    applyToOne(listRecordedSequences(app), variant, ({ id }) => doubleSequence(app, id)),
  changeTempo: ({ app, variant }) => setTempo(app, 60 + (variant % 140)),
  clearSequence: ({ app, variant }) =>
    applyToOne(listRecordedSequences(app), variant, (sequence) => clearSequence(app, sequence)),
  renameSequence: ({ app, variant }) =>
    applyToOne(listSequences(app), variant, ({ id }) => renameSequence(app, id)),
  duplicateSequence: ({ app, variant }) =>
    applyToOne(listSequences(app), variant, ({ id }) => duplicateSequence(app, id)),
  deleteSequence: ({ app, variant }) =>
    applyToOne(listSequences(app), variant, ({ id }) => deleteSequence(app, id)),
  restoreSequence: ({ app, variant }) =>
    applyToOne(listDeletedSequences(app), variant, ({ id }) => restoreSequence(app, id)),
  deleteSequenceForever: ({ app, variant }) =>
    applyToOne(listDeletedSequences(app), variant, (sequence) =>
      deleteSequencesForever(app, [sequence]),
    ),
  exportSequence: ({ app, variant }) =>
    applyToOne(listRecordedSequences(app), variant, ({ id }) =>
      exportSequence(app, id, { startMs: 0, endMs: 150, loopCount: 1 }),
    ),
  deleteExport: ({ app, variant }) =>
    applyToOne(app.exports.listRecords(), variant, (record) => deleteExport(app, record)),
  importSample({ app, variant }) {
    app.services.filesToPick.push({ fileName: 'tone.wav', bytes: encodeWav(buildTone(variant)) });
    return importSample(app, PAD_INDEX);
  },
  chopToPads({ app, variant }) {
    const sound = { name: 'Tone', color: PAD_COLORS.teal, gain: 1, audio: buildTone(variant) };
    return chopToPads(app, { sound, markers: [0, 200], firstPadIndex: PAD_INDEX });
  },
  tagSample: ({ app, variant }) =>
    applyToOne(app.samples.listRecords().filter(canTagSample), variant, (sample) =>
      tagSample(app, sample, { bpm: 60 + (variant % 140) }),
    ),
  deleteSample: ({ app, variant }) =>
    applyToOne(app.samples.listRecords().filter(canDeleteSample), variant, (sample) =>
      deleteSample(app, sample),
    ),
  savePack: ({ app }) => saveAsNewPack(app),
  renamePack: ({ app, variant }) =>
    applyToOne(listOwnPacks(app), variant, (pack) => renamePack(app, pack)),
  loadPack: ({ app, variant }) =>
    applyToOne(listOwnPacks(app), variant, ({ id }) => loadPack(app, id)),
  deletePack: ({ app, variant }) =>
    applyToOne(listOwnPacks(app), variant, (pack) => deletePack(app, pack)),
  installStorePack({ app, variant }) {
    const version =
      1 + (listOwnPacks(app).find(({ storeVersion }) => storeVersion)?.storeVersion ?? 0);
    const toneFrequenciesHz = [50, 2000 + variant];
    const pack = buildTestPack({ version, toneFrequenciesHz, frameCount: TONE_FRAMES });
    return installStorePack(app, app.services.catalogue.publishPack(pack));
  },
  backUpLibrary: ({ app }) => shareLibraryBackup(app),
  openBackup: ({ app, variant, backups }) =>
    applyToOne(backups, variant, (bytes) => {
      app.services.filesToPick.push({ fileName: 'backup.zip', bytes });
      return openProjectFile(app);
    }),
};
