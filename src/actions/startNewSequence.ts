import type { AppRuntime } from '@/src/state/appRuntime';
import type { Sequence } from '@/src/storage/records/sequence';

import { createCurrentSequence, createSequenceName } from './createSequence';
import { CANCELLED, runAction, type ActionResult } from './runAction';

/** Asks for a name, and makes a new empty sequence the current one. */
export function startNewSequence(app: AppRuntime): Promise<ActionResult<Sequence>> {
  return runAction(app, async () => {
    const name = await app.dialogs.askName({
      title: 'New sequence',
      initialName: createSequenceName(app),
      confirmLabel: 'Create',
    });
    if (name === null) {
      return CANCELLED;
    }
    return createCurrentSequence(app, { name });
  });
}
