import { act, render } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { globSync } from 'glob';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { AppContext } from '@/src/hooks/useApp';
import type { StoredLibrary } from '@/test/fixtures/storedLibrary';
import { launchTestApp } from '@/test/fixtures/testApp';

const PHONE_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

export const ROUTE_FILES = globSync('**/*.tsx', { cwd: 'app', dotRelative: true, posix: true });

// Loaded up front, so that a cold transform does not count against the first test's timeout.
const routeModules = new Map(
  ROUTE_FILES.map((file) => [file, jest.requireActual(`../../app/${file}`)]),
);

/** The equivalent of the bundler's `require.context` for the `app` directory. */
const routeContext = Object.assign((file: string) => routeModules.get(file), {
  id: 'app',
  keys: () => ROUTE_FILES,
  resolve: (file: string) => file,
});

/** Renders the real routes at `location`, on fake services. */
export async function renderApp(location: string, library?: StoredLibrary) {
  const app = await launchTestApp(library);
  render(
    <SafeAreaProvider initialMetrics={PHONE_METRICS}>
      <AppContext value={app}>
        <ExpoRoot context={routeContext} location={location} />
      </AppContext>
    </SafeAreaProvider>,
  );
  await act(async () => {});
  return app;
}
