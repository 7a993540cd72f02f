export type Timers = {
  /** Monotonic time. */
  getTimeMs(): number;
  /** Returns the function that stops the interval. */
  startInterval(callback: () => void, intervalMs: number): () => void;
};

export const SYSTEM_TIMERS: Timers = {
  getTimeMs: () => performance.now(),
  startInterval(callback, intervalMs) {
    const intervalId = setInterval(callback, intervalMs);
    return () => clearInterval(intervalId);
  },
};
