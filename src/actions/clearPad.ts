import type { AppRuntime } from '@/src/state/appRuntime';
import { getPads } from '@/src/state/currentPads';
import type { PadAssignment } from '@/src/storage/records/pack';

import { replacePads } from './replacePads';

export function clearPad(app: AppRuntime, padIndex: number): void {
  replacePads(app, [createEmptyPad(getPads(app)[padIndex])], `Cleared pad ${padIndex + 1}`);
}

/** Keeps the colour, the gain and the choke of `pad` for its next sample. */
export function createEmptyPad(pad: PadAssignment): PadAssignment {
  return { ...pad, sampleId: null, label: '', mode: 'oneshot', slideSampleIds: undefined };
}
