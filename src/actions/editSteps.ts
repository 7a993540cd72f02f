import { changeStepLength, changeStepLevel, toggleStep } from '@/src/recording/edits/stepEdits';
import { appendBar, prepareForSteps, type StepSequence } from '@/src/recording/steps/stepGrid';
import type { StepAddress } from '@/src/recording/steps/stepHits';
import type { HitTemplate } from '@/src/recording/steps/stepSounds';
import type { AppRuntime } from '@/src/state/appRuntime';
import { getCurrentPack } from '@/src/state/currentPads';
import { resolveBpm } from '@/src/state/currentSequence';
import { editSequence } from '@/src/state/sequenceHistory';
import type { Grid, Sequence } from '@/src/storage/records/sequence';

type StepEdit = { label: string; mergeKey?: string; apply(sequence: StepSequence): Sequence };

export function toggleHit(
  app: AppRuntime,
  sequenceId: string,
  { template, grid, stepIndex }: { template: HitTemplate; grid: Grid; stepIndex: number },
): void {
  editSteps(app, sequenceId, {
    label: 'Step',
    apply: (sequence) => toggleStep(sequence, template, grid, stepIndex),
  });
}

export function setHitLevel(
  app: AppRuntime,
  sequenceId: string,
  address: StepAddress,
  velocity: number,
): void {
  editSteps(app, sequenceId, {
    label: 'Hit level',
    mergeKey: `level:${address.sampleId}:${address.stepIndex}`,
    apply: (sequence) => changeStepLevel(sequence, address, velocity),
  });
}

export function setHitLength(
  app: AppRuntime,
  sequenceId: string,
  address: StepAddress,
  stepCount: number | null,
): void {
  editSteps(app, sequenceId, {
    label: 'Hit length',
    mergeKey: `length:${address.sampleId}:${address.stepIndex}`,
    apply: (sequence) => changeStepLength(sequence, address, stepCount),
  });
}

export function addBar(app: AppRuntime, sequenceId: string): void {
  editSteps(app, sequenceId, { label: 'Add a bar', apply: appendBar });
}

function editSteps(app: AppRuntime, sequenceId: string, edit: StepEdit): void {
  editSequence(app, sequenceId, {
    ...edit,
    apply: (sequence) =>
      edit.apply(prepareForSteps(sequence, resolveBpm(sequence, getCurrentPack(app)))),
  });
}
