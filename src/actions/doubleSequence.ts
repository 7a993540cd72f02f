import { sumBy } from 'es-toolkit';

import { repeatTwice } from '@/src/recording/edits/repeatTwice';
import { MAX_TAKE_MINUTES } from '@/src/recording/take/takeRecorder';
import type { AppRuntime } from '@/src/state/appRuntime';
import { editSequence } from '@/src/state/sequenceHistory';
import type { Sequence } from '@/src/storage/records/sequence';
import { UserFacingError } from '@/src/utils/errors';
import { formatCount } from '@/src/utils/formatters';

import { runAction, type ActionResult } from './runAction';

/** The limits stop repeated doubling from exhausting the memory. */
const MAX_DOUBLED_LENGTH_MS = MAX_TAKE_MINUTES * 60_000;
const MAX_DOUBLED_HIT_COUNT = 100_000;

export function doubleSequence(app: AppRuntime, sequenceId: string): Promise<ActionResult> {
  return runAction(app, async () => {
    const { status, sequenceId: runningSequenceId } = app.transport.getState();
    if (runningSequenceId === sequenceId && status !== 'playing') {
      // Commits the running take, so that it is doubled too.
      app.transport.stop();
    }
    editSequence(app, sequenceId, { label: 'Double', apply: repeatWithinLimits });
  });
}

function repeatWithinLimits(sequence: Sequence): Sequence {
  const hitCount = sumBy(sequence.layers, ({ events }) => events.length);
  if (hitCount === 0) {
    throw new UserFacingError('Nothing to double', { detail: 'Record or add some hits first.' });
  }
  if (2 * sequence.lengthMs > MAX_DOUBLED_LENGTH_MS || 2 * hitCount > MAX_DOUBLED_HIT_COUNT) {
    const hitLimit = formatCount(MAX_DOUBLED_HIT_COUNT, 'hit');
    throw new UserFacingError('Too big to double', {
      detail: `Double goes up to ${MAX_TAKE_MINUTES} minutes and ${hitLimit}.`,
    });
  }
  return repeatTwice(sequence);
}
