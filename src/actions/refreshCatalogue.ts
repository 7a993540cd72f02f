import { attemptAsync } from 'es-toolkit';

import type { AppRuntime } from '@/src/state/appRuntime';

/** Keeps the current entries on screen while it loads. The Store tab shows a failure. */
export async function refreshCatalogue({ catalogue, services }: AppRuntime): Promise<void> {
  if (catalogue.getState().status === 'loading') {
    return;
  }
  catalogue.setState({ status: 'loading' });
  const [error, entries] = await attemptAsync(() => services.catalogue.getCatalogue());
  catalogue.setState({ status: error ? 'unavailable' : 'idle', entries });
}
