import type { AppRuntime } from '@/src/state/appRuntime';
import { getPads, updatePad } from '@/src/state/currentPads';
import { MAX_LABEL_LENGTH, type PadAssignment } from '@/src/storage/records/pack';
import type { Sample } from '@/src/storage/records/sample';
import { cleanName } from '@/src/utils/text';

/** The pad takes the label and the play mode that suit `sample`, and keeps its other settings. */
export function assignSample(app: AppRuntime, padIndex: number, sample: Sample): void {
  if (getPads(app)[padIndex].sampleId === sample.id) {
    return;
  }
  updatePad(app, padIndex, {
    sampleId: sample.id,
    label: cleanName(sample.name, MAX_LABEL_LENGTH),
    mode: getDefaultMode(sample),
    slideSampleIds: undefined,
  });
}

function getDefaultMode({ family, bpm }: Sample): PadAssignment['mode'] {
  const isMelodicLoop = bpm !== undefined && (family === 'basses' || family === 'keys');
  return family === 'wobbles' || family === 'loops' || isMelodicLoop ? 'hold' : 'oneshot';
}
