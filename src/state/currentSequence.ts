import { orderBy } from 'es-toolkit';

import type { Pack } from '@/src/storage/records/pack';
import type { Sequence } from '@/src/storage/records/sequence';
import { FALLBACK_BPM } from '@/src/synth/musicalTime';

import type { AppStores } from './appStores';
import type { CollectionState } from './collectionStore';
import { getCurrentPack } from './currentPads';

/** Undefined for an unknown id and for a sequence in Recently Deleted. */
export function selectSequence(
  { records }: CollectionState<Sequence>,
  sequenceId: string | null,
): Sequence | undefined {
  const sequence = sequenceId === null ? undefined : records.get(sequenceId);
  return sequence?.deletedAt === undefined ? sequence : undefined;
}

/** Returns the sequences outside Recently Deleted, the last changed first. */
export function listActiveSequences(records: ReadonlyMap<string, Sequence>): Sequence[] {
  const sequences = [...records.values()].filter(({ deletedAt }) => deletedAt === undefined);
  return orderBy(sequences, ['updatedAt'], ['desc']);
}

export function getExistingSequence(app: AppStores, sequenceId: string): Sequence {
  const sequence = app.sequences.getRecord(sequenceId);
  if (!sequence) {
    throw new Error(`No sequence has sequenceId ${sequenceId}`);
  }
  return sequence;
}

export function getCurrentSequence(app: AppStores): Sequence | undefined {
  return selectSequence(app.sequences.getState(), app.settings.getState().currentSequenceId);
}

/** A sequence follows the pack's tempo until a take or the user gives it its own. */
export function resolveBpm(sequence: Sequence | undefined, pack: Pack | undefined): number {
  return sequence?.bpm ?? pack?.bpm ?? FALLBACK_BPM;
}

export function getCurrentBpm(app: AppStores): number {
  return resolveBpm(getCurrentSequence(app), getCurrentPack(app));
}
