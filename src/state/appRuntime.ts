import { createPreviewPlayer } from '@/src/audio/preview/createPreviewPlayer';
import type { PreviewPlayer } from '@/src/audio/preview/previewPlayer';
import type { Transport } from '@/src/recording/transport/transport';
import type { Services } from '@/src/services/services';

import { createAppStores, type AppStores } from './appStores';
import { createAppTransport } from './appTransport';
import { reportError } from './reportError';

/** Everything that actions and screens work with. One is created for each launch. */
export type AppRuntime = AppStores & { transport: Transport; previews: PreviewPlayer };

export function createAppRuntime(services: Services): AppRuntime {
  const stores = createAppStores(services);
  const reportAudioError = (error: unknown): void => reportError(stores, error, 'toast');
  services.engine.subscribeToErrors(reportAudioError);

  const app: AppRuntime = {
    ...stores,
    transport: createAppTransport(stores),
    previews: createPreviewPlayer({ engine: services.engine, onError: reportAudioError }),
  };
  connectPlayback(app);
  connectAppState(app);
  return app;
}

/** Lets one sequence sound at a time, and keeps the screen awake while it does. */
function connectPlayback({ transport, previews, services }: AppRuntime): void {
  transport.subscribe(({ status }, previous) => {
    const isRunning = status !== 'stopped';
    const wasRunning = previous.status !== 'stopped';
    if (isRunning !== wasRunning) {
      services.setKeepAwake(isRunning);
    }
    if (isRunning && !wasRunning) {
      previews.stop();
    }
  });
  previews.subscribe(({ kind }) => {
    if (kind === 'sequence') {
      transport.stop();
    }
  });
}

/** Starts the output ahead of the first touch, which tries again and reports it if this fails. */
export function warmUpOutput(app: AppRuntime): void {
  void Promise.allSettled([app.services.engine.resume()]);
}

function connectAppState(app: AppRuntime): void {
  const { engine, logError, subscribeToAppState } = app.services;
  subscribeToAppState((state) => {
    if (state === 'background') {
      // Suspending commits the take in progress.
      engine.suspend().catch(logError);
    } else {
      warmUpOutput(app);
    }
    // Retries failed saves, which `saveFailure` goes on reporting.
    void app.writer.saveUpdates();
  });
}
