import { useMemo, useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { refreshCatalogue } from '@/src/actions/refreshCatalogue';
import type { CatalogueEntry } from '@/src/catalogue/catalogueEntry';
import { SearchField } from '@/src/components/primitives/SearchField';
import { useApp } from '@/src/hooks/useApp';
import { useIsLibraryLoading } from '@/src/hooks/useLibrary';
import { CONTENT_COLUMN, SPACING } from '@/src/theme/tokens';
import { normalizeSearchText } from '@/src/utils/text';

import { CARD_MARGIN_PT, useCardColumnCount } from './CardFrame';
import { CataloguePlaceholder } from './CataloguePlaceholder';
import { StorePackCard } from './StorePackCard';

const MIN_ENTRY_COUNT_FOR_SEARCH = 13;

type Props = { onPackLoaded(): void };

export function CatalogueList({ onPackLoaded }: Props): ReactElement {
  const app = useApp();
  const columnCount = useCardColumnCount();
  // Until the library has loaded, an installed pack would read "Free".
  const isLibraryLoading = useIsLibraryLoading();
  const entries = useStore(app.catalogue, (state) => (isLibraryLoading ? null : state.entries));
  const [query, setQuery] = useState('');
  const [isPullRefreshing, setIsPullRefreshing] = useState(false);
  const matchingEntries = useMemo(() => filterEntries(entries ?? [], query), [entries, query]);
  const hasSearch =
    entries !== null && (entries.length >= MIN_ENTRY_COUNT_FOR_SEARCH || query !== '');

  async function handlePullToRefresh(): Promise<void> {
    setIsPullRefreshing(true);
    await refreshCatalogue(app);
    setIsPullRefreshing(false);
  }

  return (
    <>
      {hasSearch && (
        <View style={styles.search}>
          <SearchField label="Search packs" query={query} onChange={setQuery} />
        </View>
      )}
      <FlatList
        // A FlatList cannot change `numColumns` while it is mounted.
        key={columnCount}
        numColumns={columnCount}
        data={matchingEntries}
        renderItem={({ item }) => <StorePackCard entry={item} onPackLoaded={onPackLoaded} />}
        ListEmptyComponent={<CataloguePlaceholder entryCount={entries?.length ?? null} />}
        refreshing={isPullRefreshing}
        onRefresh={() => void handlePullToRefresh()}
        contentContainerStyle={styles.list}
        initialNumToRender={6}
        windowSize={5}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
      />
    </>
  );
}

function filterEntries(
  entries: readonly CatalogueEntry[],
  query: string,
): readonly CatalogueEntry[] {
  const searchText = normalizeSearchText(query);
  if (searchText === '') {
    return entries;
  }
  return entries.filter(({ title, collaborator }) =>
    normalizeSearchText(`${title} ${collaborator}`).includes(searchText),
  );
}

const styles = StyleSheet.create({
  search: { ...CONTENT_COLUMN, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
  list: {
    ...CONTENT_COLUMN,
    flexGrow: 1,
    paddingHorizontal: SPACING.lg - CARD_MARGIN_PT,
    paddingBottom: SPACING.lg,
  },
});
