import type { AppRuntime } from '@/src/state/appRuntime';
import { getCurrentSequence, listActiveSequences } from '@/src/state/currentSequence';
import { MAX_NAME_LENGTH } from '@/src/storage/records/fields';
import type { Sequence } from '@/src/storage/records/sequence';
import { createId } from '@/src/utils/createId';
import { createUniqueName } from '@/src/utils/text';

const DEFAULT_NAME = 'New Beat';

export function createSequenceName(app: AppRuntime, baseName = DEFAULT_NAME): string {
  const takenNames = listActiveSequences(app.sequences.getState().records).map(({ name }) => name);
  return createUniqueName(baseName, takenNames, MAX_NAME_LENGTH);
}

/**
 * Adds a sequence with the given content under a new id and a unique name. `content` may be another
 * sequence. The new one does not become current.
 */
export function createSequence(app: AppRuntime, content: Partial<Sequence> = {}): Sequence {
  const timestamp = new Date().toISOString();
  const sequence: Sequence = {
    lengthMs: 0,
    layers: [],
    ...content,
    id: createId(),
    name: createSequenceName(app, content.name),
    createdAt: timestamp,
    updatedAt: timestamp,
  };
  app.sequences.updateRecord(sequence);
  return sequence;
}

/** Like `createSequence`, and makes the new sequence the current one. */
export function createCurrentSequence(app: AppRuntime, content?: Partial<Sequence>): Sequence {
  const sequence = createSequence(app, content);
  const { currentSequenceId, fallbackSequenceId } = app.settings.getState();
  app.settings.updateSettings({
    currentSequenceId: sequence.id,
    fallbackSequenceId: fallbackSequenceId ?? currentSequenceId,
  });
  void app.writer
    .waitUntilSaved()
    .then(() => app.settings.updateSettings({ fallbackSequenceId: null }));
  return sequence;
}

/** Returns the current sequence, after creating one if there is none. */
export function ensureCurrentSequence(app: AppRuntime): Sequence {
  return getCurrentSequence(app) ?? createCurrentSequence(app);
}
