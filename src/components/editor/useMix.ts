import { delay } from 'es-toolkit';
import { useCallback, useMemo, useState } from 'react';

import { measureLevels, type MixLevels } from '@/src/audio/mixer/measureLevels';
import { measureWaveform } from '@/src/audio/mixer/measureWaveform';
import { planSequence } from '@/src/audio/plan/planSequence';
import type { VoicePlan } from '@/src/audio/plan/voice';
import { useApp } from '@/src/hooks/useApp';
import { useDeferredStore } from '@/src/hooks/useDeferredStore';
import { useMixSource } from '@/src/hooks/useMixSource';
import { useTaskResult, type TaskResult } from '@/src/hooks/useTaskResult';
import { MAX_LOOP_COUNT } from '@/src/storage/records/exportRecord';
import type { Sequence } from '@/src/storage/records/sequence';
import type { FrameRange } from '@/src/synth/frameRange';
import { throwIfCancelled } from '@/src/utils/errors';
import type { TaskOptions } from '@/src/utils/job';
import { createSerialQueue } from '@/src/utils/serialQueue';

/** The lanes queue their waveforms within this time after an edit. */
const LEVELS_DELAY_MS = 200;

export type MeasurePeaks = (
  request: { plan: VoicePlan; range: FrameRange; peakCount: number },
  signal?: AbortSignal,
) => Promise<number[]>;

export type Mix = {
  plan: VoicePlan;
  /** Includes the tails that ring into later repeats. */
  levels: TaskResult<MixLevels>;
  /** Measures one waveform at a time, so that many lanes take no more of a frame than one. */
  measurePeaks: MeasurePeaks;
};

/** Plans `sequence`, and measures its waveforms and then its levels in the background. */
export function useMix(sequence: Sequence): Mix {
  const source = useMixSource();
  const isTaskRunning = useDeferredStore(useApp().tasks, ({ tasks }) => tasks.length > 0);
  const [enqueue] = useState(createSerialQueue);
  const plan = useMemo(() => planSequence(sequence, source.samples), [sequence, source]);

  const measurePeaks = useCallback<MeasurePeaks>(
    (request, signal) =>
      enqueue(async () => {
        throwIfCancelled(signal);
        return measureWaveform({ ...request, source }, { signal });
      }),
    [enqueue, source],
  );

  const measureMixLevels = useCallback(
    async ({ signal }: TaskOptions) => {
      // An export gets the whole thread; its end replaces this callback and so aborts the wait.
      do {
        await delay(LEVELS_DELAY_MS, { signal });
      } while (isTaskRunning);
      // It waits for the queue without holding it, because it mixes the whole sequence.
      await enqueue(async () => throwIfCancelled(signal));
      const range = { startFrame: 0, endFrame: plan.lengthFrames };
      return measureLevels({ plan, range, loopCount: MAX_LOOP_COUNT, source }, { signal });
    },
    [enqueue, isTaskRunning, plan, source],
  );

  return { plan, levels: useTaskResult(measureMixLevels), measurePeaks };
}
