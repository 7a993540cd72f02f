import { isEqual, range } from 'es-toolkit';
import assert from 'node:assert/strict';

import { CONFIRMED, type OpenDialog } from '@/src/state/dialogStore';
import { createRandomSource } from '@/src/synth/blocks/random';
import { createFakeServices, type FakeDevice } from '@/test/fakes/fakeServices';
import type { FaultKind } from '@/test/fakes/memoryFileStore';
import { launchWithServices, waitForWrites, type TestApp } from '@/test/fixtures/testApp';

import { listInconsistencies, readWork } from './libraryModel';
import type { UserCommand } from './userCommands';

export type Step = {
  commandName: string;
  runCommand: UserCommand;
  variant: number;
  idSeed: number;
};

type Fault = { kind: FaultKind; mutationIndex: number };

const FAULT_KINDS: FaultKind[] = ['kill', 'diskFull'];
const CHOICE_ANSWERS = ['discard', 'match', 'row'];

function getDialogAnswer(dialog: OpenDialog, { variant }: Step) {
  return dialog.kind === 'choice'
    ? dialog.choices.find(({ value }) => CHOICE_ANSWERS.includes(value)).value
    : { alert: null, confirm: CONFIRMED, name: `Drop "1/2" 🔊 ${variant}` }[dialog.kind];
}

function copyDevice({ disk, keyValues }: FakeDevice): FakeDevice {
  return {
    disk: { files: new Map(disk.files), directories: new Set(disk.directories) },
    keyValues: new Map(keyValues),
  };
}

function launchOnDevice(device: FakeDevice) {
  return launchWithServices(createFakeServices(device));
}

/** Runs `step` on a copy of `device`. Returns the storage as it was after each user action. */
async function runStep(device: FakeDevice, step: Step, backups: Uint8Array[], fault?: Fault) {
  const app = await launchOnDevice(copyDevice(device));
  const { files, calls } = app.services;
  const devices: FakeDevice[] = [];

  async function endAction() {
    await waitForWrites(app);
    devices.push(copyDevice(app.services.device));
  }

  app.dialogs.subscribe(async ({ queue: [dialog] }) => {
    // An alert reports a finished action, such as an import, and closing it is the next one.
    if (dialog?.kind === 'alert') {
      await endAction();
    }
    dialog?.submitAnswer(getDialogAnswer(dialog, step));
  });
  const initialMutationCount = files.status.mutationCount;
  if (fault) {
    files.injectFault(fault.kind, fault.mutationIndex);
  }

  // Every run of one step creates the same ids, so that their results can be compared.
  Math.random = createRandomSource(step.idSeed);
  await step.runCommand({ app, variant: step.variant, backups, endAction });
  await endAction();

  const mutationCount = files.status.mutationCount - initialMutationCount;
  return { devices, mutationCount, sharedFiles: calls.sharedFiles };
}

/**
 * Injects each fault at each file mutation of `step`. Every relaunch must find the work of `oldApp`,
 * or the work that the step gives without a fault. Adds any backup that it shares to `backups`.
 */
export async function checkStep(oldApp: TestApp, step: Step, backups: Uint8Array[]) {
  const { device } = oldApp.services;
  const { devices, mutationCount, sharedFiles } = await runStep(device, step, backups);
  const newApps = await Promise.all(devices.map(launchOnDevice));
  const wholeStates = [oldApp, ...newApps].map(readWork);
  assert.deepEqual(newApps.flatMap(listInconsistencies), []);

  const faults = FAULT_KINDS.flatMap((kind) =>
    range(mutationCount).map((mutationIndex) => ({ kind, mutationIndex })),
  );
  for (const fault of faults) {
    const app = await launchOnDevice((await runStep(device, step, backups, fault)).devices.at(-1));
    const label = `${fault.kind} at mutation ${fault.mutationIndex} of ${step.commandName}`;
    const work = readWork(app);
    assert.deepEqual(
      listInconsistencies(app).map((problem) => `${label}: ${problem}`),
      [],
    );
    assert.ok(
      wholeStates.some((expected) => isEqual(work, expected)),
      `${label} left a mix of the old and the new state`,
    );
  }

  const sharedBackups = sharedFiles.filter(({ path }) => path.endsWith('.wubsmith.zip'));
  backups.push(...sharedBackups.map(({ bytes }) => bytes));
  return { newApp: newApps.at(-1), faultCount: faults.length };
}
