import { useCallback, useDeferredValue, useMemo, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View, type FlatList } from 'react-native';

import { assignSample } from '@/src/actions/assignSample';
import { importSample } from '@/src/actions/importSample';
import { ModalScreen } from '@/src/components/frames/ModalScreen';
import { Button } from '@/src/components/primitives/Button';
import { EmptyState } from '@/src/components/primitives/EmptyState';
import { IconButton } from '@/src/components/primitives/IconButton';
import { LoadingState } from '@/src/components/primitives/LoadingState';
import { PillGroup } from '@/src/components/primitives/PillGroup';
import { SearchField } from '@/src/components/primitives/SearchField';
import { useApp } from '@/src/hooks/useApp';
import { useHaptics } from '@/src/hooks/useHaptics';
import { useIsLibraryLoading, usePacks, usePads, useSamples } from '@/src/hooks/useLibrary';
import type { Sample } from '@/src/storage/records/sample';
import { CONTENT_COLUMN, SPACING } from '@/src/theme/tokens';

import { listFamilyOptions } from './familyOptions';
import { SampleList } from './SampleList';
import { buildSearchIndex, searchSamples, type SampleFilter } from './sampleSearch';

const FAMILY_OPTIONS = listFamilyOptions('All');
const EMPTY_FILTER: SampleFilter = { query: '', family: undefined };

type Props = { padIndex: number; onClose(): void };

export function SampleLibraryScreen({ padIndex, onClose }: Props): ReactElement {
  const app = useApp();
  const playHaptic = useHaptics();
  const isLoading = useIsLibraryLoading();
  const pad = usePads()[padIndex];
  const samples = useSamples();
  const packs = usePacks();
  const listRef = useRef<FlatList>(null);
  const [filter, setFilter] = useState(EMPTY_FILTER);
  const deferredFilter = useDeferredValue(filter);
  const index = useMemo(() => buildSearchIndex([...samples.values()], packs), [samples, packs]);
  const items = useMemo(() => searchSamples(index, deferredFilter), [index, deferredFilter]);

  const handleSelect = useCallback(
    (sample: Sample) => {
      playHaptic('tick');
      assignSample(app, padIndex, sample);
      onClose();
    },
    [app, padIndex, playHaptic, onClose],
  );

  function changeFilter(nextFilter: SampleFilter): void {
    setFilter(nextFilter);
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  async function handleImport(): Promise<void> {
    if ((await importSample(app, padIndex)).status === 'done') {
      onClose();
    }
  }

  const emptyState = (
    <EmptyState icon="search" title="No samples found" message="Try another word or family.">
      <Button
        label="Show all samples"
        variant="tinted"
        onPress={() => changeFilter(EMPTY_FILTER)}
      />
    </EmptyState>
  );

  return (
    <ModalScreen
      title="Sample Library"
      leadingButton={<IconButton label="Import a file" icon="import" onPress={handleImport} />}
      onDone={onClose}>
      <View style={styles.filters}>
        <View style={styles.gutter}>
          <SearchField
            label="Search samples"
            query={filter.query}
            onChange={(query) => changeFilter({ ...filter, query })}
          />
        </View>
        <PillGroup
          label="Family"
          isScrollable
          options={FAMILY_OPTIONS}
          value={filter.family}
          style={styles.gutter}
          onChange={(family) => changeFilter({ ...filter, family })}
        />
      </View>
      {isLoading ? (
        <LoadingState label="Loading samples" />
      ) : (
        <SampleList
          ref={listRef}
          items={items}
          assignedSampleId={pad.sampleId}
          emptyState={emptyState}
          onSelect={handleSelect}
        />
      )}
    </ModalScreen>
  );
}

const styles = StyleSheet.create({
  filters: { ...CONTENT_COLUMN, gap: SPACING.sm, paddingVertical: SPACING.xs },
  gutter: { paddingHorizontal: SPACING.lg },
});
