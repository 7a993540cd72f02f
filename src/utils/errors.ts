type UserFacingErrorOptions = {
  /** The cause or the next step, in the user's words. */
  detail?: string;
  cause?: unknown;
};

/** An expected failure. Its `message` and `detail` are shown on screen as they are. */
export class UserFacingError extends Error {
  override readonly name = 'UserFacingError';
  readonly detail?: string;

  constructor(message: string, { detail, cause }: UserFacingErrorOptions = {}) {
    super(message, { cause });
    this.detail = detail;
  }
}

/** Thrown by a task that was aborted, or that repeats a running one. It is never shown to the user. */
export class CancelledError extends Error {
  override readonly name = 'CancelledError';

  constructor() {
    super('The task was cancelled');
  }
}

export function throwIfCancelled(signal: AbortSignal | undefined): void {
  if (signal?.aborted) {
    throw new CancelledError();
  }
}
