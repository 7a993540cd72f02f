import { useMemo } from 'react';
import { useStore } from 'zustand';

import { selectPadLayout } from '@/src/state/currentPads';
import { listActiveSequences, resolveBpm, selectSequence } from '@/src/state/currentSequence';
import { isLibraryLoading } from '@/src/state/launchStore';
import type { Pack, PadAssignment } from '@/src/storage/records/pack';
import type { Sample, SampleMap } from '@/src/storage/records/sample';
import type { Sequence } from '@/src/storage/records/sequence';

import { useApp } from './useApp';
import { useSetting } from './useSetting';

export function useIsLibraryLoading(): boolean {
  return useStore(useApp().launch, isLibraryLoading);
}

export function useSamples(): SampleMap {
  return useStore(useApp().samples, ({ records }) => records);
}

export function useSample(sampleId: string | null): Sample | undefined {
  return useStore(useApp().samples, ({ records }) =>
    sampleId === null ? undefined : records.get(sampleId),
  );
}

export function usePads(): PadAssignment[] {
  return useStore(useApp().padLayouts, (state) => selectPadLayout(state).pads);
}

export function usePacks(): ReadonlyMap<string, Pack> {
  return useStore(useApp().packs, ({ records }) => records);
}

export function useCurrentPack(): Pack | undefined {
  const app = useApp();
  const packId = useStore(app.padLayouts, (state) => selectPadLayout(state).packId);
  return useStore(app.packs, ({ records }) => records.get(packId));
}

/** Undefined for an unknown id and for a sequence in Recently Deleted. */
export function useSequence(sequenceId: string | null): Sequence | undefined {
  return useStore(useApp().sequences, (state) => selectSequence(state, sequenceId));
}

export function useActiveSequences(): Sequence[] {
  const records = useStore(useApp().sequences, (state) => state.records);
  return useMemo(() => listActiveSequences(records), [records]);
}

export function useCurrentSequence(): Sequence | undefined {
  const [sequenceId] = useSetting('currentSequenceId');
  return useSequence(sequenceId);
}

export function useCurrentBpm(): number {
  return resolveBpm(useCurrentSequence(), useCurrentPack());
}
