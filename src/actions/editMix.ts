import { getFittingVolume } from '@/src/audio/mixer/measureLevels';
import type { AppRuntime } from '@/src/state/appRuntime';
import { editSequence } from '@/src/state/sequenceHistory';

const SETTING_LABELS = { volume: 'Mix volume', duckAmount: 'Duck the bass' };

export function setMixSetting(
  app: AppRuntime,
  sequenceId: string,
  key: keyof typeof SETTING_LABELS,
  value: number,
): void {
  editSequence(app, sequenceId, {
    label: SETTING_LABELS[key],
    mergeKey: `mix:${key}`,
    apply: (sequence) => ({ ...sequence, [key]: value }),
  });
}

/** `peak` is that of the mix at its current volume, where 1 is full scale. */
export function lowerMixToFit(app: AppRuntime, sequenceId: string, peak: number): void {
  editSequence(app, sequenceId, {
    label: 'Lower to fit',
    apply: (sequence) => ({ ...sequence, volume: getFittingVolume(sequence.volume ?? 1, peak) }),
  });
}
