import type { AppRuntime } from '@/src/state/appRuntime';
import { flushUnsavedWork } from '@/src/state/sampleUsage';

import { runAction, type ActionResult } from './runAction';

export function retrySaves(app: AppRuntime): Promise<ActionResult> {
  return runAction(app, async () => {
    await flushUnsavedWork(app);
    app.toasts.showToast('Your changes are saved');
  });
}
