import { clamp } from 'es-toolkit';

import { PAD_COUNT } from '@/src/storage/records/fields';
import type { PadAssignment } from '@/src/storage/records/pack';

/** Moves `padIndex` back as far as needed for `sliceCount` consecutive pads to exist. */
export function fitFirstPadIndex(padIndex: number, sliceCount: number): number {
  return clamp(padIndex, 0, PAD_COUNT - sliceCount);
}

/** Returns the start of the first run of `sliceCount` empty pads, or else the first pad. */
export function suggestFirstPadIndex(pads: readonly PadAssignment[], sliceCount: number): number {
  const isFreeRun = ({ padIndex }: PadAssignment): boolean =>
    padIndex + sliceCount <= PAD_COUNT &&
    pads.slice(padIndex, padIndex + sliceCount).every((pad) => pad.sampleId === null);
  return pads.find(isFreeRun)?.padIndex ?? 0;
}
