import type { AppRuntime } from '@/src/state/appRuntime';
import { getExistingSequence } from '@/src/state/currentSequence';
import { commitRunningTake } from '@/src/state/runningTake';
import { MAX_NAME_LENGTH } from '@/src/storage/records/fields';
import { appendSuffix } from '@/src/utils/text';

import { createSequence } from './createSequence';
import { runAction, type ActionResult } from './runAction';

export function duplicateSequence(app: AppRuntime, sequenceId: string): Promise<ActionResult> {
  return runAction(app, async () => {
    commitRunningTake(app);
    const source = getExistingSequence(app, sequenceId);
    createSequence(app, { ...source, name: appendSuffix(source.name, ' copy', MAX_NAME_LENGTH) });
  });
}
