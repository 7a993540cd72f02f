import { MAX_TAKE_MINUTES } from '@/src/recording/take/takeRecorder';
import { createTransport } from '@/src/recording/transport/createTransport';
import type { Transport, TransportSettings } from '@/src/recording/transport/transport';
import type { Sequence } from '@/src/storage/records/sequence';

import type { AppStores } from './appStores';
import { getPads } from './currentPads';
import { getCurrentBpm, selectSequence } from './currentSequence';
import { reportError } from './reportError';
import { editSequence } from './sequenceHistory';

/** Creates the transport and keeps it in step with the pads, the sequences and the settings. */
export function createAppTransport(app: AppStores): Transport {
  const transport = createTransport({
    engine: app.services.engine,
    files: app.services.files,
    getSettings: () => getTransportSettings(app),
    getSamples: () => app.samples.getState().records,
    onTakeCommitted: (sequence) => saveTake(app, sequence),
    onTakeLimitReached: () =>
      app.toasts.showToast(`The take reached ${MAX_TAKE_MINUTES} minutes and was saved`),
    onPlayOnlyHit: (padIndex) => app.toasts.showToast(`Pad ${padIndex + 1} is play-only`),
    onError: (error) => reportError(app, error, 'toast'),
  });

  app.padLayouts.subscribe(({ records }, previous) => {
    if (records !== previous.records) {
      void transport.preparePads(getPads(app));
    }
  });

  app.sequences.subscribe((state, previous) => {
    const { sequenceId } = transport.getState();
    const sequence = selectSequence(state, sequenceId);
    if (sequence === selectSequence(previous, sequenceId)) {
      return;
    }
    if (sequence) {
      transport.updateSequence(sequence);
    } else {
      transport.stop();
    }
  });

  app.settings.subscribe(({ currentSequenceId }) => {
    const { sequenceId } = transport.getState();
    if (sequenceId !== null && sequenceId !== currentSequenceId) {
      transport.stop();
    }
  });

  return transport;
}

function getTransportSettings(app: AppStores): TransportSettings {
  const settings = app.settings.getState();
  return {
    bpm: getCurrentBpm(app),
    isMetronomeOn: settings.isMetronomeEnabled,
    isCountInOn: settings.isCountInEnabled,
    takeBars: settings.takeBarCount,
    recordGrid: settings.recordGrid,
    swing: settings.recordSwing,
    rollGrid: settings.isRollEnabled ? settings.rollGrid : null,
    latencyOffsetMs: settings.latencyOffsetMs,
  };
}

/** Resolves once the take is on disk, even after a retry, so that its journal never outlives it. */
async function saveTake(app: AppStores, sequenceWithTake: Sequence): Promise<void> {
  editSequence(app, sequenceWithTake.id, { label: 'Take', apply: () => sequenceWithTake });
  await app.writer.waitUntilSaved();
}
