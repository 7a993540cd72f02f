import { noop } from 'es-toolkit';

import { UserFacingError } from '@/src/utils/errors';

import type { AudioOutput } from './audioOutput';

type OutputLifecycle = {
  /** False from the call of `suspend`, although the context stops later. */
  isRunning(): boolean;
  resume(): Promise<void>;
  suspend(): Promise<void>;
};

/** Orders `resume` and `suspend`, which a phone runs on a thread pool, so that the last call wins. */
export function createOutputLifecycle(output: AudioOutput): OutputLifecycle {
  const { context } = output;
  let shouldRun = false;
  // These only order the calls. A failure goes to the caller of the call that failed.
  let pendingResumes: Promise<unknown> = Promise.resolve();
  let pendingSuspend: Promise<unknown> | null = null;

  const isRunning = (): boolean => shouldRun && !pendingSuspend && context.state === 'running';

  async function startOutput(): Promise<void> {
    await pendingSuspend;
    try {
      await output.setSessionActive(true);
      await context.resume();
    } catch (error) {
      throw new UserFacingError('Sound is unavailable', {
        detail: 'A call or another app may be using the audio. Try again when it has finished.',
        cause: error,
      });
    }
  }

  async function stopOutput(): Promise<void> {
    try {
      await context.suspend();
      await output.setSessionActive(false);
    } finally {
      pendingSuspend = null;
    }
  }

  return {
    isRunning,
    async resume() {
      if (isRunning()) {
        return;
      }
      shouldRun = true;
      // Resumes do not wait for each other, because one that autoplay rules block never settles.
      const result = startOutput();
      pendingResumes = Promise.all([pendingResumes, result.catch(noop)]).then(noop);
      await result;
    },
    async suspend() {
      shouldRun = false;
      await pendingResumes;
      if (!shouldRun && !pendingSuspend) {
        const result = stopOutput();
        pendingSuspend = result.catch(noop);
        await result;
      }
    },
  };
}
