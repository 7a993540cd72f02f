import type { Transport } from '@/src/recording/transport/transport';

import type { AppStores } from './appStores';
import { getExistingSequence } from './currentSequence';

export type StoresWithTransport = AppStores & { transport: Transport };

/** Includes the count-in. */
export function isTakeRunning(transport: Pick<Transport, 'getState'>): boolean {
  const { status } = transport.getState();
  return status !== 'stopped' && status !== 'playing';
}

/**
 * Makes the running take a layer, and lets an overdubbed loop play on. Call it before copying a
 * sequence or moving its hits, because until then the take is not part of it.
 */
export function commitRunningTake(app: StoresWithTransport): void {
  const { status, sequenceId } = app.transport.getState();
  if (status === 'overdubbing' && sequenceId !== null) {
    app.transport.record(getExistingSequence(app, sequenceId));
  } else if (isTakeRunning(app.transport)) {
    app.transport.stop();
  }
}
