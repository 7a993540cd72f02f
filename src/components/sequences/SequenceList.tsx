import { useMemo, useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { Button } from '@/src/components/primitives/Button';
import { EmptyState } from '@/src/components/primitives/EmptyState';
import { LoadingState } from '@/src/components/primitives/LoadingState';
import { SearchField } from '@/src/components/primitives/SearchField';
import { Separator } from '@/src/components/primitives/Separator';
import { useActiveSequences, useIsLibraryLoading } from '@/src/hooks/useLibrary';
import { useSetting } from '@/src/hooks/useSetting';
import { CONTENT_COLUMN, SPACING } from '@/src/theme/tokens';

import { searchSequences } from './searchSequences';
import type { SequenceLinks } from './sequenceMenus';
import { SequenceRow } from './SequenceRow';

type Props = { links: SequenceLinks; onStartFromDemo(): void };

export function SequenceList({ links, onStartFromDemo }: Props): ReactElement {
  const sequences = useActiveSequences();
  const isLoading = useIsLibraryLoading();
  const [currentSequenceId] = useSetting('currentSequenceId');
  const [query, setQuery] = useState('');
  const matches = useMemo(() => searchSequences(sequences, query), [sequences, query]);

  if (isLoading) {
    return <LoadingState label="Loading sequences" />;
  }
  if (sequences.length === 0) {
    return (
      <EmptyState
        icon="sequences"
        title="Make your first beat"
        message="No sequences yet. Press Record on the pad screen.">
        <Button label="Start from a demo beat" variant="tinted" onPress={onStartFromDemo} />
      </EmptyState>
    );
  }
  return (
    <>
      <View style={styles.search}>
        <SearchField label="Search sequences" query={query} onChange={setQuery} />
      </View>
      <FlatList
        data={matches}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <SequenceRow sequence={item} isCurrent={item.id === currentSequenceId} links={links} />
        )}
        ItemSeparatorComponent={Separator}
        ListEmptyComponent={
          <EmptyState icon="search" title="No matches" message="Try another part of the name." />
        }
        contentContainerStyle={styles.list}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        windowSize={7}
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { ...CONTENT_COLUMN, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
  list: { ...CONTENT_COLUMN, flexGrow: 1 },
});
