import { useCallback } from 'react';

import { measureWaveform } from '@/src/audio/mixer/measureWaveform';
import type { MixSource } from '@/src/audio/mixer/mixSource';
import { planSequence } from '@/src/audio/plan/planSequence';
import { useTaskResult } from '@/src/hooks/useTaskResult';
import type { Sequence } from '@/src/storage/records/sequence';
import type { TaskOptions } from '@/src/utils/job';

const PEAK_COUNT = 240;

/** Measures the waveform of the whole of `sequence` in the background. It is empty until then. */
export function useMixPeaks(sequence: Sequence, source: MixSource): number[] {
  const measurePeaks = useCallback(
    ({ signal }: TaskOptions) => {
      const plan = planSequence(sequence, source.samples);
      const range = { startFrame: 0, endFrame: plan.lengthFrames };
      return measureWaveform({ plan, source, range, peakCount: PEAK_COUNT }, { signal });
    },
    [sequence, source],
  );
  // The preview reports a missing sample, so a failure here only leaves the waveform empty.
  return useTaskResult(measurePeaks).value ?? [];
}
