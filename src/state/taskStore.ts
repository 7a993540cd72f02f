import { createStore, type StoreApi } from 'zustand/vanilla';

import { CancelledError } from '@/src/utils/errors';
import type { TaskOptions } from '@/src/utils/job';

export type RunningTask = { title: string; percent: number; controller: AbortController };

export type TaskStore = StoreApi<{ tasks: readonly RunningTask[] }> & {
  /**
   * Blocks the screen with `title`, a progress bar and Cancel until `task` settles. While a task
   * with that title runs, as after a double tap, it rejects with `CancelledError`.
   */
  runTask<Result>(
    title: string,
    task: (options: Required<TaskOptions>) => Promise<Result>,
  ): Promise<Result>;
};

export function createTaskStore(): TaskStore {
  const store = createStore<{ tasks: readonly RunningTask[] }>(() => ({ tasks: [] }));

  function setPercent(controller: AbortController, percent: number): void {
    store.setState(({ tasks }) => ({
      tasks: tasks.map((task) =>
        task.controller === controller && task.percent !== percent ? { ...task, percent } : task,
      ),
    }));
  }

  return {
    ...store,
    async runTask(title, task) {
      if (store.getState().tasks.some((running) => running.title === title)) {
        throw new CancelledError();
      }
      const controller = new AbortController();
      store.setState(({ tasks }) => ({ tasks: [...tasks, { title, percent: 0, controller }] }));
      try {
        return await task({
          signal: controller.signal,
          onProgress: (fraction) => setPercent(controller, Math.floor(fraction * 100)),
        });
      } finally {
        store.setState(({ tasks }) => ({
          tasks: tasks.filter((running) => running.controller !== controller),
        }));
      }
    },
  };
}
