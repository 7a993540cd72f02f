import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PanelSheet } from '@/src/components/frames/PanelSheet';
import { AppText } from '@/src/components/primitives/AppText';
import { CellGroup } from '@/src/components/primitives/CellGroup';
import { ListRow } from '@/src/components/primitives/ListRow';
import { LoadingState } from '@/src/components/primitives/LoadingState';
import { SearchField } from '@/src/components/primitives/SearchField';
import { searchSequences } from '@/src/components/sequences/searchSequences';
import { describeTiming } from '@/src/components/timing/describeTiming';
import { useActiveSequences, useIsLibraryLoading } from '@/src/hooks/useLibrary';
import type { Sequence } from '@/src/storage/records/sequence';
import { SPACING } from '@/src/theme/tokens';
import { formatInteger } from '@/src/utils/formatters';

/** A sheet's rows are not virtualised, so older sequences are found by search. */
const MAX_ROW_COUNT = 30;
const MIN_SEARCHABLE_COUNT = 8;

type Props = { onPick(sequence: Sequence): void; onClosed(): void };

export function SequencePicker({ onPick, onClosed }: Props): ReactElement {
  const sequences = useActiveSequences().filter(({ lengthMs }) => lengthMs > 0);
  const isLoading = useIsLibraryLoading();
  const [query, setQuery] = useState('');
  const [hasPicked, setHasPicked] = useState(false);
  const matches = searchSequences(sequences, query);
  const hint = getHint(sequences.length, matches.length);

  function pickSequence(sequence: Sequence): void {
    if (!hasPicked) {
      setHasPicked(true);
      onPick(sequence);
    }
  }

  return (
    <PanelSheet
      title="Choose a sequence"
      closeLabel="Cancel"
      isClosing={hasPicked}
      onClosed={onClosed}>
      {sequences.length >= MIN_SEARCHABLE_COUNT && (
        <SearchField label="Search sequences" query={query} onChange={setQuery} />
      )}
      {matches.length > 0 && (
        <View style={styles.rows}>
          <CellGroup>
            {matches.slice(0, MAX_ROW_COUNT).map((sequence) => (
              <ListRow
                key={sequence.id}
                title={sequence.name}
                subtitle={describeTiming(sequence)}
                icon="add"
                onPress={() => pickSequence(sequence)}
              />
            ))}
          </CellGroup>
        </View>
      )}
      {isLoading && <LoadingState label="Loading sequences" />}
      {!isLoading && hint !== null && (
        <AppText variant="subtitle" color="secondaryText" style={styles.hint}>
          {hint}
        </AppText>
      )}
    </PanelSheet>
  );
}

function getHint(sequenceCount: number, matchCount: number): string | null {
  if (sequenceCount === 0) {
    return 'Nothing to arrange yet. Press Record on the pad screen.';
  }
  if (matchCount === 0) {
    return 'No matches. Try another part of the name.';
  }
  return matchCount > MAX_ROW_COUNT
    ? `Search to find ${formatInteger(matchCount - MAX_ROW_COUNT)} more.`
    : null;
}

const styles = StyleSheet.create({
  rows: { marginHorizontal: -SPACING.lg },
  hint: { textAlign: 'center' },
});
