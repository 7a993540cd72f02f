import type { AppRuntime } from '@/src/state/appRuntime';
import { getCurrentSequence } from '@/src/state/currentSequence';
import { MAX_NAME_LENGTH } from '@/src/storage/records/fields';
import type { Sequence } from '@/src/storage/records/sequence';
import { createId } from '@/src/utils/createId';
import { createUniqueName } from '@/src/utils/text';

const DEFAULT_NAME = 'New Beat';

/**
 * Adds a sequence with the given content under a new id and a unique name. `content` may be another
 * sequence. The new one does not become current.
 */
export function createSequence(app: AppRuntime, content: Partial<Sequence> = {}): Sequence {
  const takenNames = app.sequences.listRecords().map(({ name }) => name);
  const timestamp = new Date().toISOString();
  const sequence: Sequence = {
    lengthMs: 0,
    layers: [],
    ...content,
    id: createId(),
    name: createUniqueName(content.name ?? DEFAULT_NAME, takenNames, MAX_NAME_LENGTH),
    createdAt: timestamp,
    updatedAt: timestamp,
  };
  app.sequences.updateRecord(sequence);
  return sequence;
}

/** Returns the current sequence, after creating one if there is none. */
export function ensureCurrentSequence(app: AppRuntime): Sequence {
  const current = getCurrentSequence(app);
  if (current) {
    return current;
  }
  const sequence = createSequence(app);
  app.settings.updateSettings({ currentSequenceId: sequence.id });
  return sequence;
}
