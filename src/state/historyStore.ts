import { mapValues, omit } from 'es-toolkit';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { PadAssignment } from '@/src/storage/records/pack';
import type { Sequence } from '@/src/storage/records/sequence';

/** Edits with one `mergeKey` that follow each other this closely are undone together. */
const MERGE_WINDOW_MS = 1500;

export type Snapshot = {
  sequence: Sequence;
  /** The pads that the edit changed along with the sequence. */
  pads: readonly PadAssignment[];
};

export type HistoryEntry = {
  /** Shown to the user, as in "Undo Clear". */
  label: string;
  before: Snapshot;
  after: Snapshot;
  mergeKey?: string;
  timeMs: number;
};

export type SequenceHistory = { past: readonly HistoryEntry[]; future: readonly HistoryEntry[] };

/** Keyed by sequence id. */
export type HistoryState = Record<string, SequenceHistory | undefined>;

export type HistoryStore = StoreApi<HistoryState> & {
  pushEntry(entry: HistoryEntry): void;
  /** Moves the newest entry from `past` to `future` and returns it. */
  stepBackward(sequenceId: string): HistoryEntry | undefined;
  stepForward(sequenceId: string): HistoryEntry | undefined;
  /** Lists every state that Undo or Redo can restore. */
  listSnapshots(): Snapshot[];
  replaceSnapshots(getReplacement: (snapshot: Snapshot) => Snapshot): void;
  deleteHistories(sequenceIds: readonly string[]): void;
};

export function createHistoryStore(): HistoryStore {
  const store = createStore<HistoryState>(() => ({}));
  const getHistory = (sequenceId: string): SequenceHistory =>
    store.getState()[sequenceId] ?? { past: [], future: [] };

  return {
    ...store,
    pushEntry(entry) {
      const sequenceId = entry.after.sequence.id;
      const { past } = getHistory(sequenceId);
      const previous = past.at(-1);
      const nextPast =
        previous && canMergeEntries(previous, entry)
          ? [...past.slice(0, -1), { ...entry, before: previous.before }]
          : [...past, entry];
      store.setState({ [sequenceId]: { past: nextPast, future: [] } });
    },
    stepBackward(sequenceId) {
      const { past, future } = getHistory(sequenceId);
      const entry = past.at(-1);
      if (entry) {
        store.setState({ [sequenceId]: { past: past.slice(0, -1), future: [...future, entry] } });
      }
      return entry;
    },
    stepForward(sequenceId) {
      const { past, future } = getHistory(sequenceId);
      const entry = future.at(-1);
      if (entry) {
        store.setState({ [sequenceId]: { past: [...past, entry], future: future.slice(0, -1) } });
      }
      return entry;
    },
    listSnapshots: () =>
      Object.keys(store.getState())
        .map(getHistory)
        .flatMap(({ past, future }) => [...past, ...future])
        .flatMap(({ before, after }) => [before, after]),
    replaceSnapshots(getReplacement) {
      const replaceEntry = (entry: HistoryEntry): HistoryEntry => ({
        ...entry,
        before: getReplacement(entry.before),
        after: getReplacement(entry.after),
      });
      const histories = mapValues(store.getState(), (_, sequenceId) => {
        const { past, future } = getHistory(sequenceId);
        return { past: past.map(replaceEntry), future: future.map(replaceEntry) };
      });
      store.setState(histories);
    },
    deleteHistories: (sequenceIds) => store.setState(omit(store.getState(), sequenceIds), true),
  };
}

function canMergeEntries(previous: HistoryEntry, next: HistoryEntry): boolean {
  return (
    next.mergeKey !== undefined &&
    next.mergeKey === previous.mergeKey &&
    next.timeMs - previous.timeMs <= MERGE_WINDOW_MS
  );
}
