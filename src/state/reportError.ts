import { CancelledError, UserFacingError } from '@/src/utils/errors';

import type { AppStores } from './appStores';

/** The one place that shows errors. A toast suits a failure that must not interrupt playing. */
export function reportError(
  app: AppStores,
  error: unknown,
  presentation: 'dialog' | 'toast' = 'dialog',
): void {
  if (error instanceof CancelledError) {
    return;
  }

  const isExpected = error instanceof UserFacingError;
  if (!isExpected) {
    app.services.logError(error);
  }
  const title = isExpected ? error.message : 'Something went wrong';
  const message = isExpected ? error.detail : 'That didn’t work. Please try again.';

  if (presentation === 'toast') {
    app.toasts.showToast(title);
  } else {
    void app.dialogs.showAlert({ title, message });
  }
}
