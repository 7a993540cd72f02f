import type { AppRuntime } from '@/src/state/appRuntime';
import { getExistingSequence } from '@/src/state/currentSequence';

import { CANCELLED, runAction, type ActionResult } from './runAction';

export function renameSequence(app: AppRuntime, sequenceId: string): Promise<ActionResult> {
  return runAction(app, async () => {
    const name = await app.dialogs.askName({
      title: 'Rename sequence',
      initialName: getExistingSequence(app, sequenceId).name,
      confirmLabel: 'Rename',
    });
    if (name === null) {
      return CANCELLED;
    }
    // A take may have ended while the dialog was open, so the sequence is read again.
    return app.sequences.updateRecord({ ...getExistingSequence(app, sequenceId), name });
  });
}
