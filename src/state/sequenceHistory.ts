import type { PadAssignment } from '@/src/storage/records/pack';
import type { Sequence } from '@/src/storage/records/sequence';

import type { AppStores } from './appStores';
import { getPads, isSamePad, updatePads } from './currentPads';
import { getExistingSequence } from './currentSequence';
import type { Snapshot } from './historyStore';
import { commitRunningTake, type StoresWithTransport } from './runningTake';

export type SequenceEdit = {
  /** Shown to the user, as in "Undone: Clear". */
  label: string;
  /** Returns the edited sequence, or its argument when there is nothing to change. */
  apply(sequence: Sequence): Sequence;
  /** Quick successive edits with one key, such as those of a slider drag, are undone together. */
  mergeKey?: string;
  /** Pads to change, and to undo, along with the sequence. */
  pads?: readonly PadAssignment[];
};

/** The one way to change what a sequence sounds like: it is saved, undoable and heard at once. */
export function editSequence(app: AppStores, sequenceId: string, edit: SequenceEdit): void {
  const { label, mergeKey, pads = [] } = edit;
  const sequence = getExistingSequence(app, sequenceId);
  const edited = edit.apply(sequence);
  if (edited === sequence && pads.length === 0) {
    return;
  }

  const before = { sequence, pads: pads.map(({ padIndex }) => getPads(app)[padIndex]) };
  const after = { sequence: { ...edited, updatedAt: new Date().toISOString() }, pads };
  app.history.pushEntry({ label, mergeKey, before, after, timeMs: Date.now() });
  switchSnapshot(app, before, after);
}

/** Returns the label of the edit that was undone, if there was one. A running take is the newest. */
export function undoEdit(app: StoresWithTransport, sequenceId: string): string | undefined {
  commitRunningTake(app);
  const entry = app.history.stepBackward(sequenceId);
  if (entry) {
    switchSnapshot(app, entry.after, entry.before);
  }
  return entry?.label;
}

/** Returns the label of the edit that was redone, if there was one. */
export function redoEdit(app: StoresWithTransport, sequenceId: string): string | undefined {
  commitRunningTake(app);
  const entry = app.history.stepForward(sequenceId);
  if (entry) {
    switchSnapshot(app, entry.before, entry.after);
  }
  return entry?.label;
}

/** Keeps what changed outside the history: the sequence's name, its deletion and later pad edits. */
function switchSnapshot(app: AppStores, source: Snapshot, target: Snapshot): void {
  const { name, deletedAt } = getExistingSequence(app, target.sequence.id);
  app.sequences.updateRecord({ ...target.sequence, name, ...(deletedAt && { deletedAt }) });

  const currentPads = getPads(app);
  updatePads(
    app,
    target.pads.filter((pad, index) => isSamePad(currentPads[pad.padIndex], source.pads[index])),
  );
}
