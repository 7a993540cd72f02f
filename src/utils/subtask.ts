import type { TaskOptions } from './job';

/** Returns the options for one stage of a task, mapping its progress onto the given range. */
export function createSubtaskOptions(
  { signal, onProgress }: TaskOptions,
  startFraction: number,
  endFraction: number,
): TaskOptions {
  return {
    signal,
    onProgress: (fraction) =>
      onProgress?.(startFraction + fraction * (endFraction - startFraction)),
  };
}
