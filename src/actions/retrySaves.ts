import type { AppRuntime } from '@/src/state/appRuntime';

import { runAction, type ActionResult } from './runAction';

export function retrySaves(app: AppRuntime): Promise<ActionResult> {
  return runAction(app, async () => {
    await app.writer.flushUpdates();
    app.toasts.showToast('Your changes are saved');
  });
}
