import { createContext, use } from 'react';

import type { AppRuntime } from '@/src/state/appRuntime';

/** Carries the services and stores, never their state: subscribe with `useStore` and a selector. */
export const AppContext = createContext<AppRuntime | null>(null);

export function useApp(): AppRuntime {
  const app = use(AppContext);
  if (!app) {
    throw new Error('useApp was called outside AppContext');
  }
  return app;
}
