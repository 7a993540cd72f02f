import { mapValues, pickBy, sum } from 'es-toolkit';
import * as fc from 'fast-check';
import assert from 'node:assert/strict';
import { mock, test } from 'node:test';

import { createRandomSource } from '@/src/synth/blocks/random';
import { launchTestApp } from '@/test/fixtures/testApp';

import { checkStep, type Step } from './faultScenario';
import { readWork } from './libraryModel';
import { MULTI_RECORD_COMMANDS, INITIAL_LIBRARY } from './multiRecordCommands';
import { USER_COMMANDS } from './userCommands';

const SEED = 140;
const ROUND_COUNT = 2;
const MIN_FAULT_COUNT = 1000;

/** Returns rounds that each run every command once, in a random order. */
function createRandomSteps(): Step[] {
  const commandNames = Object.keys(USER_COMMANDS);
  const roundArbitrary = fc.shuffledSubarray(commandNames, { minLength: commandNames.length });
  const getRandom = createRandomSource(SEED);
  return fc
    .sample(roundArbitrary, { seed: SEED, numRuns: ROUND_COUNT })
    .flat()
    .map((commandName, index) => ({
      commandName,
      runCommand: USER_COMMANDS[commandName],
      variant: Math.floor(1000 * getRandom()),
      idSeed: index,
    }));
}

// Every run of one step must create the same timestamps.
mock.timers.enable({ apis: ['Date'], now: Date.UTC(2027, 0, 1) });

test('a kill or a full disk at any file operation leaves the old or the new state', async (context) => {
  const backups: Uint8Array[] = [];
  const faultCounts = mapValues(USER_COMMANDS, () => 0);
  let app = await launchTestApp(INITIAL_LIBRARY);

  for (const step of createRandomSteps()) {
    const { newApp, faultCount } = await checkStep(app, step, backups);
    faultCounts[step.commandName] += faultCount;
    app = newApp;
  }

  const totalCount = sum(Object.values(faultCounts));
  context.diagnostic(`${totalCount} faults`);
  assert.deepEqual(
    pickBy(faultCounts, (count) => count === 0),
    {},
  );
  assert.ok(totalCount >= MIN_FAULT_COUNT, `Injected only ${totalCount} faults`);
});

for (const [commandName, runCommand] of Object.entries(MULTI_RECORD_COMMANDS)) {
  test(`a fault during ${commandName} changes all of its records or none`, async (context) => {
    const app = await launchTestApp(INITIAL_LIBRARY);

    const { newApp, faultCount } = await checkStep(
      app,
      { commandName, runCommand, variant: 0, idSeed: 0 },
      [],
    );

    context.diagnostic(`${faultCount} faults`);
    assert.notDeepEqual(readWork(newApp), readWork(app));
  });
}
