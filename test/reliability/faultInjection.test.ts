import { difference, intersection, isEqual, omit, range } from 'es-toolkit';
import * as fc from 'fast-check';
import assert from 'node:assert/strict';
import { mock, test } from 'node:test';
import { setImmediate } from 'node:timers/promises';

import { matchTempo } from '@/src/actions/matchTempo';
import { startFromDemo } from '@/src/actions/startFromDemo';
import { getPads } from '@/src/state/currentPads';
import { CONFIRMED } from '@/src/state/dialogStore';
import { DEFAULT_PACK } from '@/src/storage/builtInLibrary';
import { createRandomSource } from '@/src/synth/blocks/random';
import { createFakeServices, type FakeDevice } from '@/test/fakes/fakeServices';
import { buildPack, buildSequence } from '@/test/fixtures/records';
import { buildStoredSample, type StoredLibrary } from '@/test/fixtures/storedLibrary';
import {
  launchTestApp,
  launchWithServices,
  relaunchTestApp,
  type TestApp,
} from '@/test/fixtures/testApp';
import { buildSine } from '@/test/fixtures/testSignals';

import { listInconsistencies, listSampleIds, readWork } from './libraryModel';
import { USER_COMMANDS } from './userCommands';

const SEED = 140;
const STEP_COUNT = 45;
const MIN_FAULT_COUNT = 1000;
const DIALOG_ANSWERS = {
  alert: null,
  confirm: CONFIRMED,
  choice: 'discard',
  name: 'Drop "1/2" 🔊',
};

/** Returns `STEP_COUNT` steps, in rounds that each run every command once in a random order. */
function createScenario() {
  const commandNames = Object.keys(USER_COMMANDS);
  const roundArbitrary = fc.shuffledSubarray(commandNames, { minLength: commandNames.length });
  const getRandom = createRandomSource(SEED);
  return fc
    .sample(roundArbitrary, { seed: SEED, numRuns: Math.ceil(STEP_COUNT / commandNames.length) })
    .flat()
    .slice(0, STEP_COUNT)
    .map((commandName, index) => ({
      commandName,
      runCommand: USER_COMMANDS[commandName],
      variant: Math.floor(1000 * getRandom()),
      idSeed: index,
    }));
}

function copyDevice({ disk, keyValues }: FakeDevice): FakeDevice {
  return {
    disk: { files: new Map(disk.files), directories: new Set(disk.directories) },
    keyValues: new Map(keyValues),
  };
}

/** Runs `step` on a copy of `device`, and returns the app that the next launch gives. */
async function runStep(device: FakeDevice, step, backups, fault?) {
  const app = await launchWithServices(createFakeServices(copyDevice(device)));
  const { files, calls } = app.services;
  app.dialogs.subscribe(({ queue: [dialog] }) => dialog?.submitAnswer(DIALOG_ANSWERS[dialog.kind]));
  const initialMutationCount = files.status.mutationCount;
  if (fault) {
    files.injectFault(fault.kind, fault.mutationIndex);
  }

  // Every run of one step creates the same ids, so that their results can be compared.
  Math.random = createRandomSource(step.idSeed);
  await step.runCommand({ app, variant: step.variant, backups });
  await setImmediate();

  const mutationCount = files.status.mutationCount - initialMutationCount;
  return { relaunched: await relaunchTestApp(app), mutationCount, sharedFiles: calls.sharedFiles };
}

type Outcome = { actual: TestApp; oldApp: TestApp; newApp: TestApp; label: string };

/** `readState` selects what must change as one unit. */
function assertOldOrNewState(
  { actual, oldApp, newApp, label }: Outcome,
  readState: (app: TestApp) => unknown = readWork,
) {
  assert.deepEqual(
    listInconsistencies(actual).map((problem) => `${label}: ${problem}`),
    [],
  );
  const isWhole = [oldApp, newApp].some((expected) =>
    isEqual(readState(actual), readState(expected)),
  );
  assert.ok(isWhole, `${label} left a mix of the old and the new state`);

  const keptSampleIds = intersection(listSampleIds(oldApp), listSampleIds(newApp));
  assert.deepEqual(difference(keptSampleIds, listSampleIds(actual)), [], label);
}

/** The pads and a sequence are two files, so a fault between their saves can change only one. */
function assertOldOrNewRecords(outcome: Outcome) {
  assertOldOrNewState(outcome, getPads);
  assertOldOrNewState(outcome, (app) => omit(readWork(app), ['pads']));
}

/** Injects both faults at each file mutation of each step, and returns how many it injected. */
async function checkScenario(
  library: StoredLibrary,
  steps,
  assertOutcome: (outcome: Outcome) => void,
) {
  const backups: Uint8Array[] = [];
  let oldApp = await launchTestApp(library);
  let faultCount = 0;

  for (const step of steps) {
    const { device } = oldApp.services;
    const { relaunched: newApp, mutationCount, sharedFiles } = await runStep(device, step, backups);
    for (const kind of ['kill', 'diskFull']) {
      for (const mutationIndex of range(mutationCount)) {
        const { relaunched } = await runStep(device, step, backups, { kind, mutationIndex });
        const label = `${kind} at mutation ${mutationIndex} of ${step.commandName}`;
        assertOutcome({ actual: relaunched, oldApp, newApp, label });
        faultCount += 1;
      }
    }
    backups.push(
      ...sharedFiles.filter(({ path }) => path.endsWith('.zip')).map(({ bytes }) => bytes),
    );
    oldApp = newApp;
  }
  return faultCount;
}

// Every run of one step must create the same timestamps.
mock.timers.enable({ apis: ['Date'], now: Date.UTC(2027, 0, 1) });

test('a kill or a full disk at any file operation leaves the old or the new state', async (context) => {
  const faultCount = await checkScenario({}, createScenario(), assertOldOrNewState);

  context.diagnostic(`${faultCount} faults`);
  assert.ok(faultCount >= MIN_FAULT_COUNT, `Injected only ${faultCount} faults`);
});

const TWO_FILE_COMMANDS: typeof USER_COMMANDS = {
  'Match tempo': ({ app }) => matchTempo(app),
  'Start from demo': ({ app }) => startFromDemo(app, DEFAULT_PACK),
};

const OFF_TEMPO_LIBRARY: StoredLibrary = {
  samples: [
    buildStoredSample(buildSine(110, { frameCount: 22_050 }), { family: 'loops', bpm: 120 }),
  ],
  pads: buildPack().pads,
  sequences: [buildSequence({ bpm: 140 })],
  settings: { currentSequenceId: 'sequence-1' },
};

for (const [commandName, runCommand] of Object.entries(TWO_FILE_COMMANDS)) {
  test(`a fault during ${commandName} leaves the pads and each sequence whole`, async () => {
    const steps = [{ commandName, runCommand, variant: 0, idSeed: 0 }];

    const faultCount = await checkScenario(OFF_TEMPO_LIBRARY, steps, assertOldOrNewRecords);

    assert.ok(faultCount > 0, `${commandName} changed no file`);
  });
}
