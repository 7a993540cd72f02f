import { deleteSample } from '@/src/actions/deleteSample';
import { makeRecordableCopy } from '@/src/actions/makeRecordableCopy';
import { matchTempo } from '@/src/actions/matchTempo';
import { deleteSequencesForever, isDeletedSequence } from '@/src/actions/recentlyDeleted';
import { matchArrangementTempo, saveArrangement } from '@/src/actions/saveArrangement';
import { saveBassToPad } from '@/src/actions/saveBassToPad';
import { overwritePack } from '@/src/actions/savePack';
import { saveShapedSample } from '@/src/actions/saveShapedSample';
import { setPadSlide } from '@/src/actions/setPadSlide';
import { spreadAcrossPads } from '@/src/actions/spreadAcrossPads';
import { startFromDemo } from '@/src/actions/startFromDemo';
import { undoEdit } from '@/src/state/sequenceHistory';
import { DEFAULT_PACK } from '@/src/storage/builtInLibrary';
import { createNeutralRecipe } from '@/src/synth/shape/recipeRules';
import { buildBassRecipe } from '@/test/fixtures/bassRecipes';
import { buildEvent, buildPack, buildPad, buildSequence } from '@/test/fixtures/records';
import { buildStoredSample, type StoredLibrary } from '@/test/fixtures/storedLibrary';
import { buildSine } from '@/test/fixtures/testSignals';
import { buildArrangement, buildBarLoop } from '@/test/fixtures/trackFixtures';

import type { UserCommand } from './userCommands';

const LOOP_PAD_INDEX = 0;
const WOBBLE_PAD_INDEX = 1;
const DELETED_AT = '2027-01-01T00:00:00.000Z';

/** Short and plain, because each fault renders it again. */
const BASS_RECIPE = buildBassRecipe({ character: 'sub', rates: ['1/8'] });

const LOOP = buildStoredSample(buildSine(110, { frameCount: 4000 }), { family: 'loops', bpm: 120 });
const WOBBLE = buildStoredSample(buildSine(55, { frameCount: 500 }), {
  id: 'wobble',
  family: 'wobbles',
  recipe: BASS_RECIPE,
  // It differs from the hash of the audio, so that a copy is a new sample.
  contentHash: '0'.repeat(64),
});
const SEQUENCE = buildBarLoop({ bpm: 140, layers: [{ events: [buildEvent()] }] });
const SLOW_SEQUENCE = buildBarLoop({ id: 'slow', bpm: 120, layers: [{ events: [buildEvent()] }] });
const ARRANGEMENT = buildArrangement([SEQUENCE, 1], [SLOW_SEQUENCE, 1]);
const PACK = buildPack({ pads: DEFAULT_PACK.pads });

/** `LOOP` is off tempo, and is used by a pad and by every sequence. */
export const INITIAL_LIBRARY: StoredLibrary = {
  samples: [LOOP, WOBBLE],
  packs: [PACK],
  pads: [
    buildPad({ padIndex: LOOP_PAD_INDEX, sampleId: LOOP.sample.id }),
    buildPad({ padIndex: WOBBLE_PAD_INDEX, sampleId: WOBBLE.sample.id }),
  ],
  sequences: [
    SEQUENCE,
    buildSequence({ id: 'deleted-1', deletedAt: DELETED_AT }),
    buildSequence({ id: 'deleted-2', deletedAt: DELETED_AT }),
  ],
  settings: { currentSequenceId: SEQUENCE.id },
};

/** Each changes several records of `INITIAL_LIBRARY`, which a random library cannot ensure. */
export const MULTI_RECORD_COMMANDS: Record<string, UserCommand> = {
  startFromDemo: ({ app }) => startFromDemo(app, DEFAULT_PACK),
  async matchTempoAndUndo({ app, endAction }) {
    await matchTempo(app);
    await endAction();
    undoEdit(app, SEQUENCE.id);
  },
  matchArrangementTempo: ({ app }) => matchArrangementTempo(app, ARRANGEMENT),
  saveArrangement: ({ app }) => saveArrangement(app, ARRANGEMENT),
  overwritePack: ({ app }) => overwritePack(app, PACK),
  deleteSample: ({ app }) => deleteSample(app, LOOP.sample),
  emptyRecentlyDeleted: ({ app }) =>
    deleteSequencesForever(app, app.sequences.listRecords().filter(isDeletedSequence)),
  makeRecordableCopy: ({ app }) => makeRecordableCopy(app, WOBBLE_PAD_INDEX, WOBBLE.sample),
  saveBassToPad: ({ app }) => saveBassToPad(app, LOOP_PAD_INDEX, { ...BASS_RECIPE, midiNote: 31 }),
  saveShapedSample({ app }) {
    const recipe = { ...createNeutralRecipe(LOOP.sample, 140), semitones: 12 };
    return saveShapedSample(app, LOOP_PAD_INDEX, { source: LOOP.sample, recipe }, () =>
      buildSine(220, { frameCount: 2000 }),
    );
  },
  setPadSlide: ({ app }) => setPadSlide(app, WOBBLE_PAD_INDEX, true),
  spreadAcrossPads: ({ app }) => spreadAcrossPads(app, WOBBLE_PAD_INDEX),
};
