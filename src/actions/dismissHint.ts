import type { Hint } from '@/src/settings/settingsSchema';
import type { AppRuntime } from '@/src/state/appRuntime';

/** Stops showing `hint`, once the user has done what it suggests. */
export function dismissHint(app: AppRuntime, hint: Hint): void {
  const { dismissedHints } = app.settings.getState();
  if (!dismissedHints.includes(hint)) {
    app.settings.updateSettings({ dismissedHints: [...dismissedHints, hint] });
  }
}
