import type { AppRuntime } from '@/src/state/appRuntime';
import { reportError } from '@/src/state/reportError';
import { CancelledError } from '@/src/utils/errors';

export type ActionResult<Value = void> =
  { status: 'done'; value: Value } | { status: 'cancelled' } | { status: 'failed'; error: unknown };

/** What the body of an action returns when the user cancels. */
export const CANCELLED = Symbol('cancelled');

/**
 * Runs the body of a user flow once the library is loaded, and saves what it changed. It never
 * rejects: a failure is shown to the user and becomes the result, as does a cancellation.
 */
export async function runAction<Value = void>(
  app: AppRuntime,
  body: () => Promise<Value | typeof CANCELLED>,
): Promise<ActionResult<Value>> {
  try {
    await app.launch.waitForLibrary();
    const value = await body();
    return value === CANCELLED ? { status: 'cancelled' } : { status: 'done', value };
  } catch (error) {
    reportError(app, error);
    return error instanceof CancelledError ? { status: 'cancelled' } : { status: 'failed', error };
  } finally {
    await app.writer.saveUpdates();
  }
}
