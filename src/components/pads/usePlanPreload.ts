import { useCallback } from 'react';

import { planSequenceInSteps } from '@/src/audio/plan/planSequence';
import { useSamples } from '@/src/hooks/useLibrary';
import { useTaskResult } from '@/src/hooks/useTaskResult';
import type { Sequence } from '@/src/storage/records/sequence';
import { runJob, type TaskOptions } from '@/src/utils/job';

/** Plans `sequence` in the background, so that pressing Play does not block the pads. */
export function usePlanPreload(sequence: Sequence | undefined): void {
  const samples = useSamples();
  const preloadPlan = useCallback(
    async ({ signal }: TaskOptions) => {
      if (sequence) {
        await runJob(planSequenceInSteps(sequence, samples), { signal });
      }
    },
    [sequence, samples],
  );
  useTaskResult(preloadPlan);
}
