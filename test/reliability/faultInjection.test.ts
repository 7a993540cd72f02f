import { difference, intersection, isEqual, range } from 'es-toolkit';
import * as fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate } from 'node:timers/promises';

import { CONFIRMED } from '@/src/state/dialogStore';
import { createRandomSource } from '@/src/synth/blocks/random';
import { createFakeDevice, createFakeServices, type FakeDevice } from '@/test/fakes/fakeServices';
import { launchWithServices, relaunchTestApp, type TestApp } from '@/test/fixtures/testApp';

import { listInconsistencies, listSampleIds, readWork } from './libraryModel';
import { USER_COMMANDS } from './userCommands';

const SEED = 140;
const ROUND_COUNT = 4;
const MIN_FAULT_COUNT = 1000;
const DIALOG_ANSWERS = {
  alert: null,
  confirm: CONFIRMED,
  choice: 'discard',
  name: 'Drop "1/2" 🔊',
};

/** Returns `ROUND_COUNT` rounds, each of which runs every command once in a random order. */
function createScenario() {
  const commandNames = Object.keys(USER_COMMANDS);
  const roundArbitrary = fc.shuffledSubarray(commandNames, { minLength: commandNames.length });
  const getRandom = createRandomSource(SEED);
  return fc
    .sample(roundArbitrary, { seed: SEED, numRuns: ROUND_COUNT })
    .flat()
    .map((commandName, index) => ({
      commandName,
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
  await USER_COMMANDS[step.commandName]({ app, variant: step.variant, backups });
  await setImmediate();

  const mutationCount = files.status.mutationCount - initialMutationCount;
  return { relaunched: await relaunchTestApp(app), mutationCount, sharedFiles: calls.sharedFiles };
}

function assertOldOrNewState(actual: TestApp, oldApp: TestApp, newApp: TestApp, label: string) {
  assert.deepEqual(
    listInconsistencies(actual).map((problem) => `${label}: ${problem}`),
    [],
  );
  const isWhole = [oldApp, newApp].some((expected) =>
    isEqual(readWork(actual), readWork(expected)),
  );
  assert.ok(isWhole, `${label} left a mix of the old and the new state`);
  const keptSampleIds = intersection(listSampleIds(oldApp), listSampleIds(newApp));
  assert.deepEqual(difference(keptSampleIds, listSampleIds(actual)), [], label);
}

/** Injects both faults at each file mutation of each step, and returns how many it injected. */
async function checkScenario(steps) {
  const backups: Uint8Array[] = [];
  let oldApp = await launchWithServices(createFakeServices(createFakeDevice()));
  let faultCount = 0;

  for (const step of steps) {
    const { device } = oldApp.services;
    const { relaunched: newApp, mutationCount, sharedFiles } = await runStep(device, step, backups);
    for (const kind of ['kill', 'diskFull']) {
      for (const mutationIndex of range(mutationCount)) {
        const { relaunched } = await runStep(device, step, backups, { kind, mutationIndex });
        const label = `${kind} at mutation ${mutationIndex} of ${step.commandName}`;
        assertOldOrNewState(relaunched, oldApp, newApp, label);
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

test('a kill or a full disk at any file operation leaves the old or the new state', async (context) => {
  context.mock.timers.enable({ apis: ['Date'], now: Date.UTC(2027, 0, 1) });

  const faultCount = await checkScenario(createScenario());

  context.diagnostic(`${faultCount} faults`);
  assert.ok(faultCount >= MIN_FAULT_COUNT, `Injected only ${faultCount} faults`);
});
