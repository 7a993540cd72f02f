import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactElement } from 'react';

import { launchApp } from '@/src/actions/launchApp';
import { AppContext } from '@/src/hooks/useApp';
import type { Services } from '@/src/services/services';
import { createAppRuntime, type AppRuntime } from '@/src/state/appRuntime';

const IDLE_TIMEOUT_MS = 2000;

/** Starts the app on the given services. Both entry points call it. */
export function startApp(services: Services): AppRuntime {
  void preventAutoHideAsync();
  const app = createAppRuntime(services);
  const routes = require.context('../../../app', true, /\.tsx$/);

  registerRootComponent(function App(): ReactElement {
    return (
      <AppContext value={app}>
        <ExpoRoot context={routes} />
      </AppContext>
    );
  });
  void launchApp(app, waitUntilIdle);
  return app;
}

function waitUntilIdle(): Promise<void> {
  return new Promise((resolve) => {
    requestIdleCallback(() => resolve(), { timeout: IDLE_TIMEOUT_MS });
  });
}
