import { throwIfCancelled } from './errors';

const TIME_SLICE_MS = 8;

export type TaskOptions = {
  signal?: AbortSignal;
  /** Receives the completed fraction, from 0 to 1. */
  onProgress?(fraction: number): void;
};

/**
 * A long computation that yields its completed fraction after every few milliseconds of work, so
 * that it can share the JS thread with the pads. Inner loops belong in plain functions.
 */
export type Job<Result> = Generator<number, Result, void>;

/**
 * Returns a function to await between steps of a long task. It throws `CancelledError` once
 * `signal` is aborted; after each time slice it reports progress and lets queued events run.
 */
export function createCheckpoint({ signal, onProgress }: TaskOptions = {}): (
  fraction: number,
) => Promise<void> {
  let sliceStartMs = performance.now();
  return async (fraction) => {
    if (performance.now() - sliceStartMs >= TIME_SLICE_MS) {
      onProgress?.(fraction);
      await new Promise((resolve) => setTimeout(resolve, 0));
      sliceStartMs = performance.now();
    }
    throwIfCancelled(signal);
  };
}

/** Runs `job` in time slices. Rejects with `CancelledError` once `options.signal` is aborted. */
export async function runJob<Result>(job: Job<Result>, options?: TaskOptions): Promise<Result> {
  const passCheckpoint = createCheckpoint(options);
  let step = job.next();
  while (!step.done) {
    await passCheckpoint(step.value);
    step = job.next();
  }
  return step.value;
}

/** Runs `job` without yielding, for build scripts and tests. */
export function runJobSync<Result>(job: Job<Result>): Result {
  let step = job.next();
  while (!step.done) {
    step = job.next();
  }
  return step.value;
}

/** Runs `job` as one stage of a larger job, mapping its progress onto the given range. */
export function* scaleProgress<Result>(
  job: Job<Result>,
  startFraction: number,
  endFraction: number,
): Job<Result> {
  let step = job.next();
  while (!step.done) {
    yield startFraction + step.value * (endFraction - startFraction);
    step = job.next();
  }
  return step.value;
}

/** Maps `items`, one for each step. */
export function* mapInSteps<Item, Result>(
  items: readonly Item[],
  mapItem: (item: Item) => Result,
): Job<Result[]> {
  const results: Result[] = [];
  for (const item of items) {
    results.push(mapItem(item));
    yield results.length / items.length;
  }
  return results;
}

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
