import { takeRightWhile } from 'es-toolkit';

import { changeTempo } from '@/src/recording/edits/changeTempo';
import type { AppRuntime } from '@/src/state/appRuntime';
import { editSequence } from '@/src/state/sequenceHistory';

import { ensureCurrentSequence } from './createSequence';

const MERGE_KEY = 'tempo';

/** Sets the tempo of the current sequence, which is created if there is none. */
export function setTempo(app: AppRuntime, bpm: number): void {
  const sequence = ensureCurrentSequence(app);
  if (sequence.bpm === bpm) {
    return;
  }

  // A run of changes scales the times that it started from, so rounding errors do not add up.
  const past = app.history.getState()[sequence.id]?.past ?? [];
  const firstChange = takeRightWhile(past, ({ mergeKey }) => mergeKey === MERGE_KEY).at(0);
  editSequence(app, sequence.id, {
    label: 'Tempo',
    mergeKey: MERGE_KEY,
    apply: () => changeTempo(firstChange?.before.sequence ?? sequence, bpm),
  });
}
