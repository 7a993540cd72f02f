import { PAD_COLORS } from '@/constants/padColors';
import { chopToPads } from '@/src/actions/chopToPads';
import { clearSequence } from '@/src/actions/clearSequence';
import { ensureCurrentSequence } from '@/src/actions/createSequence';
import { deleteExport } from '@/src/actions/deleteExport';
import { deletePack } from '@/src/actions/deletePack';
import { canDeleteSample, deleteSample } from '@/src/actions/deleteSample';
import { duplicateSequence } from '@/src/actions/duplicateSequence';
import { exportSequence } from '@/src/actions/exportSequence';
import { importSample } from '@/src/actions/importSample';
import { installStorePack } from '@/src/actions/installStorePack';
import { loadPack } from '@/src/actions/loadPack';
import { openProjectFile } from '@/src/actions/openProjectFile';
import {
  deleteSequence,
  deleteSequencesForever,
  isDeletedSequence,
} from '@/src/actions/recentlyDeleted';
import { renameSequence } from '@/src/actions/renameSequence';
import { saveAsNewPack } from '@/src/actions/savePack';
import { setTempo } from '@/src/actions/setTempo';
import { shareLibraryBackup } from '@/src/actions/shareProjectFile';
import { encodeWav } from '@/src/audio/wav';
import { listActiveSequences } from '@/src/state/currentSequence';
import { buildTestPack } from '@/test/fixtures/storePacks';
import type { TestApp } from '@/test/fixtures/testApp';
import { buildSine } from '@/test/fixtures/testSignals';

/** Every command uses the first pad, so that takes and packs come to depend on its samples. */
const PAD_INDEX = 0;
const TONE_FRAMES = 500;

/** `variant` selects the command's target and content. `backups` outlives relaunches. */
export type CommandContext = { app: TestApp; variant: number; backups: Uint8Array[] };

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

function listOwnPacks(app: TestApp) {
  return app.packs.listRecords().filter(({ origin }) => origin !== 'builtin');
}

export const USER_COMMANDS: Record<string, (context: CommandContext) => unknown> = {
  async recordTake({ app }) {
    app.transport.record(ensureCurrentSequence(app));
    await app.services.engine.advanceClock(200);
    app.transport.pressPad(0, PAD_INDEX);
    await app.services.engine.advanceClock(100);
    app.transport.stop();
  },
  changeTempo: ({ app, variant }) => setTempo(app, 60 + (variant % 140)),
  clearSequence: ({ app, variant }) =>
    applyToOne(listSequences(app), variant, (sequence) => clearSequence(app, sequence)),
  renameSequence: ({ app, variant }) =>
    applyToOne(listSequences(app), variant, ({ id }) => renameSequence(app, id)),
  duplicateSequence: ({ app, variant }) =>
    applyToOne(listSequences(app), variant, ({ id }) => duplicateSequence(app, id)),
  deleteSequence: ({ app, variant }) =>
    applyToOne(listSequences(app), variant, ({ id }) => deleteSequence(app, id)),
  deleteSequenceForever: ({ app, variant }) =>
    applyToOne(app.sequences.listRecords().filter(isDeletedSequence), variant, (sequence) =>
      deleteSequencesForever(app, [sequence]),
    ),
  exportSequence: ({ app, variant }) =>
    applyToOne(listSequences(app), variant, ({ id }) =>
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
  deleteSample: ({ app, variant }) =>
    applyToOne(app.samples.listRecords().filter(canDeleteSample), variant, (sample) =>
      deleteSample(app, sample),
    ),
  savePack: ({ app }) => saveAsNewPack(app),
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
