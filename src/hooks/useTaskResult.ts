import { delay } from 'es-toolkit';
import { useEffect, useRef, useState } from 'react';

import { UserFacingError } from '@/src/utils/errors';
import type { TaskOptions } from '@/src/utils/job';

import { useApp } from './useApp';

/** Coarse steps keep a task from rendering its screen on every time slice. */
const PERCENT_STEP = 10;

export type Task<Value> = (options: Required<TaskOptions>) => Promise<Value>;

export type TaskResult<Value> = {
  /** The value of the last task that succeeded, kept while the next one runs. */
  value: Value | undefined;
  error: UserFacingError | null;
  isPending: boolean;
  percent: number;
};

const PENDING = { error: null, isPending: true, percent: 0 };

/**
 * Runs the memoised `task`. Its signal aborts when it is replaced or the component unmounts. A task
 * that replaces another starts after `debounceMs`, so that a drag runs only its last one.
 */
export function useTaskResult<Value>(task: Task<Value>, debounceMs = 0): TaskResult<Value> {
  const { logError } = useApp().services;
  const isFirstTaskRef = useRef(true);
  const [state, setState] = useState<TaskResult<Value> & { task: Task<Value> }>({
    ...PENDING,
    value: undefined,
    task,
  });

  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;

    function updateState(changes: Partial<TaskResult<Value>>): void {
      if (!signal.aborted) {
        setState(({ value }) => ({ ...PENDING, value, task, ...changes }));
      }
    }

    let reportedPercent = 0;
    function onProgress(fraction: number): void {
      if (100 * fraction >= reportedPercent + PERCENT_STEP) {
        reportedPercent = Math.floor(100 * fraction);
        updateState({ percent: reportedPercent });
      }
    }

    function handleFailure(cause: unknown): void {
      if (cause instanceof UserFacingError) {
        updateState({ isPending: false, error: cause });
      } else if (!signal.aborted) {
        logError(cause);
        handleFailure(new UserFacingError('Something went wrong', { cause }));
      }
    }

    async function runTask(delayMs: number): Promise<void> {
      if (delayMs > 0) {
        await delay(delayMs, { signal });
      }
      updateState({ isPending: false, value: await task({ signal, onProgress }) });
    }

    runTask(isFirstTaskRef.current ? 0 : debounceMs).catch(handleFailure);
    isFirstTaskRef.current = false;
    return () => controller.abort();
  }, [task, debounceMs, logError]);

  return state.task === task ? state : { ...PENDING, value: state.value };
}
