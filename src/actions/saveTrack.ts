import type { AppRuntime } from '@/src/state/appRuntime';
import type { Sequence } from '@/src/storage/records/sequence';

import { createSequence } from './createSequence';

/** Adds an arranged or built track to the library, and makes it the current sequence. */
export function saveTrack(app: AppRuntime, track: Sequence): Sequence {
  const sequence = createSequence(app, track);
  app.settings.updateSettings({ currentSequenceId: sequence.id });
  return sequence;
}
