import { useCallback } from 'react';

import { useApp } from '@/src/hooks/useApp';
import { useSamples } from '@/src/hooks/useLibrary';
import { useTaskResult } from '@/src/hooks/useTaskResult';
import { preloadSequence } from '@/src/recording/transport/preloadSequence';
import type { Sequence } from '@/src/storage/records/sequence';
import type { TaskOptions } from '@/src/utils/job';

/** Keeps `sequence` ready for Play. */
export function useSequencePreload(sequence: Sequence | undefined): void {
  const { engine } = useApp().services;
  const samples = useSamples();
  const runPreload = useCallback(
    async ({ signal }: TaskOptions) => {
      if (sequence) {
        await preloadSequence(engine, sequence, samples, { signal });
      }
    },
    [engine, sequence, samples],
  );
  useTaskResult(runPreload);
}
