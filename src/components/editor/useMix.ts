import { useCallback, useMemo } from 'react';

import { measureLevels, type MixLevels } from '@/src/audio/mixer/measureLevels';
import { createMixSource, type MixSource } from '@/src/audio/mixer/mixSource';
import { planSequence } from '@/src/audio/plan/planSequence';
import type { VoicePlan } from '@/src/audio/plan/voice';
import { useApp } from '@/src/hooks/useApp';
import { useSamples } from '@/src/hooks/useLibrary';
import { useTaskResult, type TaskResult } from '@/src/hooks/useTaskResult';
import { MAX_LOOP_COUNT } from '@/src/storage/records/exportRecord';
import type { Sequence } from '@/src/storage/records/sequence';
import type { TaskOptions } from '@/src/utils/job';

export type Mix = { plan: VoicePlan; source: MixSource; levels: TaskResult<MixLevels> };

/** Plans `sequence` and measures its levels in the background, with the tails of its repeats. */
export function useMix(sequence: Sequence): Mix {
  const { sampleFiles } = useApp().services;
  const samples = useSamples();
  const source = useMemo(() => createMixSource(samples, sampleFiles), [samples, sampleFiles]);
  const plan = useMemo(() => planSequence(sequence, samples), [sequence, samples]);

  const measureMixLevels = useCallback(
    (options: TaskOptions) => {
      const range = { startFrame: 0, endFrame: plan.lengthFrames };
      // Progress is not shown, so it is not reported.
      const { signal } = options;
      return measureLevels({ plan, range, loopCount: MAX_LOOP_COUNT, source }, { signal });
    },
    [plan, source],
  );
  return { plan, source, levels: useTaskResult(measureMixLevels) };
}
