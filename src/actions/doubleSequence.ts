import { repeatTwice } from '@/src/recording/edits/repeatTwice';
import { countHits, describeSizeLimit, exceedsSizeLimit } from '@/src/recording/sequenceSize';
import type { AppRuntime } from '@/src/state/appRuntime';
import { getExistingSequence } from '@/src/state/currentSequence';
import { commitRunningTake } from '@/src/state/runningTake';
import { editSequence } from '@/src/state/sequenceHistory';
import type { Sequence } from '@/src/storage/records/sequence';
import { UserFacingError } from '@/src/utils/errors';
import { runJob } from '@/src/utils/job';

import { runAction, type ActionResult } from './runAction';

export function doubleSequence(app: AppRuntime, sequenceId: string): Promise<ActionResult> {
  return runAction(app, async () => {
    commitRunningTake(app);
    const sequence = getExistingSequence(app, sequenceId);
    requireDoublableSize(sequence);
    const doubled = await app.tasks.runTask('Doubling', (options) =>
      runJob(repeatTwice(sequence), options),
    );
    editSequence(app, sequenceId, { label: 'Double', apply: () => doubled });
  });
}

function requireDoublableSize({ layers, lengthMs }: Sequence): void {
  const hitCount = countHits(layers);
  if (hitCount === 0) {
    throw new UserFacingError('Nothing to double', { detail: 'Record or add some hits first.' });
  }
  if (exceedsSizeLimit({ lengthMs: 2 * lengthMs, hitCount: 2 * hitCount })) {
    throw new UserFacingError('Too big to double', {
      detail: `Double goes up to ${describeSizeLimit()}.`,
    });
  }
}
