import {
  array,
  assert as assertProperty,
  asyncProperty,
  constantFrom,
  integer,
  nat,
  record,
} from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { GRIDS } from '@/constants/grids';
import { MIN_SELECTION_MS } from '@/src/audio/plan/selection';
import { getSequenceLengthFrames } from '@/src/audio/plan/timing';
import { clearLayers } from '@/src/recording/edits/clearLayers';
import { fitToBars } from '@/src/recording/edits/fitToBars';
import { countSteps, prepareForSteps } from '@/src/recording/steps/stepGrid';
import { listBarHits } from '@/src/recording/steps/stepHits';
import { applyTake } from '@/src/recording/take/applyTake';
import { editSequence, redoEdit, undoEdit } from '@/src/state/sequenceHistory';
import { DEFAULT_PACK } from '@/src/storage/builtInLibrary';
import { MAX_BPM, MIN_BPM, PAD_COUNT } from '@/src/storage/records/fields';
import { sequenceSchema, type Grid, type Sequence } from '@/src/storage/records/sequence';
import { convertFramesToMs } from '@/src/synth/musicalTime';
import { createId } from '@/src/utils/createId';
import { buildBarSequence } from '@/test/fixtures/editorSequences';
import { launchTestApp, type TestApp } from '@/test/fixtures/testApp';

import { cropSequence } from './cropSequence';
import { doubleSequence } from './doubleSequence';
import { deleteSequenceLayer, setLayerSetting } from './editLayer';
import { lowerMixToFit, setMixSetting } from './editMix';
import { addBar, setHitLength, setHitLevel, toggleHit } from './editSteps';
import { canFitToBars } from './fitSequenceToBars';
import { setTempo } from './setTempo';

/** Random values, from which each edit takes those that it needs. `fraction` is below 1. */
type EditValues = { fraction: number; bpm: number; grid: Grid; padIndex: number };
type RunEdit = (app: TestApp, sequence: Sequence, values: EditValues) => unknown;

function buildTemplate(padIndex: number) {
  const { sampleId, gain } = DEFAULT_PACK.pads[padIndex];
  return { padIndex, sampleId: sampleId!, velocity: gain };
}

function buildTakeEvents(padIndex: number, lengthMs: number) {
  return [
    { ...buildTemplate(padIndex), tMs: 20, releaseMs: null },
    { ...buildTemplate(padIndex), tMs: lengthMs - 1, releaseMs: lengthMs + 300 },
  ];
}

function pickItem<Item>(items: Item[], fraction: number) {
  return items.at(Math.floor(fraction * items.length));
}

const INITIAL_SEQUENCE: Sequence = {
  ...buildBarSequence(2, [
    { events: buildTakeEvents(0, 3429), grid: '1/16' },
    { events: buildTakeEvents(4, 1000) },
  ]),
  sections: [
    { name: 'Intro', startMs: 0, endMs: 1714 },
    { name: 'Drop', startMs: 1714, endMs: 3429 },
  ],
};

const EDITS: Record<string, RunEdit> = {
  recordTake(app, { id }, { fraction, bpm, padIndex }) {
    const lengthMs = 500 + Math.round(3000 * fraction);
    const layer = { id: createId(), events: buildTakeEvents(padIndex, lengthMs) };
    const take = { sequenceId: id, layer, bpm, lengthMs };
    editSequence(app, id, { label: 'Take', apply: (sequence) => applyTake(sequence, take) });
  },
  clearLayers: (app, { id }) => editSequence(app, id, { label: 'Clear', apply: clearLayers }),
  setTempo: (app, _, { bpm }) => setTempo(app, bpm),
  fitToBars(app, sequence, { bpm }) {
    if (canFitToBars(sequence)) {
      editSequence(app, sequence.id, { label: 'Fit', apply: () => fitToBars(sequence, bpm) });
    }
  },
  changeLayer(app, { id, layers }, { fraction, grid, padIndex }) {
    const address = { sequenceId: id, layerId: pickItem(layers, fraction)?.id ?? 'none' };
    setLayerSetting(app, address, padIndex % 2 === 0 ? 'isMuted' : 'isSolo', true);
    setLayerSetting(app, address, 'volume', fraction);
    setLayerSetting(app, address, 'grid', grid);
    setLayerSetting(app, address, 'swing', fraction);
  },
  deleteLayer(app, { id, layers }, { fraction }) {
    const layer = pickItem(layers, fraction);
    if (layer) {
      deleteSequenceLayer(app, id, layer);
    }
  },
  toggleHit(app, sequence, { fraction, grid, padIndex }) {
    const stepIndex = Math.floor(fraction * countSteps(prepareForSteps(sequence, 140), grid));
    toggleHit(app, sequence.id, { template: buildTemplate(padIndex), grid, stepIndex });
  },
  changeHit(app, sequence, { fraction, grid, padIndex }) {
    const hit = pickItem(listBarHits(prepareForSteps(sequence, 140), grid, 0), fraction);
    if (hit) {
      const address = { sampleId: hit.event.sampleId, grid, stepIndex: hit.stepIndex };
      setHitLevel(app, sequence.id, address, fraction);
      setHitLength(app, sequence.id, address, padIndex || null);
    }
  },
  addBar: (app, { id }) => addBar(app, id),
  doubleSequence: (app, { id }) => doubleSequence(app, id),
  async cropSequence(app, { id, lengthMs }, { fraction }) {
    const spareMs = lengthMs - MIN_SELECTION_MS;
    if (spareMs > 0) {
      const startMs = Math.floor(0.7 * fraction * spareMs);
      await cropSequence(app, id, {
        startMs,
        endMs: lengthMs - Math.floor(0.3 * fraction * spareMs),
      });
    }
  },
  duckBass: (app, { id }, { fraction }) => setMixSetting(app, id, 'duckAmount', fraction),
  lowerMix: (app, { id }, { fraction }) => lowerMixToFit(app, id, 1 + fraction),
};

const EDIT_RUN_ARBITRARY = array(
  record({
    editName: constantFrom(...Object.keys(EDITS)),
    fraction: nat(999).map((thousandths) => thousandths / 1000),
    bpm: integer({ min: MIN_BPM, max: MAX_BPM }),
    grid: constantFrom(...GRIDS),
    padIndex: nat(PAD_COUNT - 1),
  }),
  { maxLength: 25, size: 'max' },
);

function getSequence(app: TestApp) {
  return app.sequences.getRecord(INITIAL_SEQUENCE.id)!;
}

function stepThroughHistory(app: TestApp, step: typeof undoEdit) {
  let label: string | undefined;
  do {
    label = step(app, INITIAL_SEQUENCE.id);
  } while (label !== undefined);
}

/** Calls `check` after each seeded run of edits, with the sequence after every edit of the run. */
function checkEditRuns(check: (app: TestApp, states: Sequence[]) => void) {
  const runProperty = asyncProperty(EDIT_RUN_ARBITRARY, async (edits) => {
    const app = await launchTestApp({
      sequences: [INITIAL_SEQUENCE],
      settings: { currentSequenceId: INITIAL_SEQUENCE.id },
    });
    const states = [getSequence(app)];
    for (const { editName, ...values } of edits) {
      await EDITS[editName](app, getSequence(app), values);
      states.push(getSequence(app));
    }
    check(app, states);
  });
  return assertProperty(runProperty, { seed: 6, numRuns: 80 });
}

test('undoing every edit of a random run restores the initial sequence', () =>
  checkEditRuns((app) => {
    stepThroughHistory(app, undoEdit);

    assert.deepEqual(getSequence(app), INITIAL_SEQUENCE);
  }));

test('redoing every undone edit of a random run restores the final sequence', () =>
  checkEditRuns((app, states) => {
    stepThroughHistory(app, undoEdit);
    stepThroughHistory(app, redoEdit);

    assert.deepEqual(getSequence(app), states.at(-1));
  }));

test('every state of any run of edits is valid under the schema', () =>
  checkEditRuns((_, states) => {
    for (const sequence of states) {
      assert.ifError(sequenceSchema.safeParse(sequence).error);
    }
  }));

test('every state of any run of edits has its hits inside a consistent length', () =>
  checkEditRuns((_, states) => {
    for (const sequence of states) {
      const events = sequence.layers.flatMap((layer) => layer.events);
      assert.equal(sequence.lengthMs, convertFramesToMs(getSequenceLengthFrames(sequence)));
      assert.deepEqual(
        events.filter(({ tMs }) => tMs >= sequence.lengthMs),
        [],
      );
    }
  }));
