import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';
import { AccessibilityInfo, FlatList, StyleSheet } from 'react-native';

import { AppText } from '@/src/components/primitives/AppText';
import {
  listDuckAmounts,
  MAX_ENTRY_COUNT,
  type Arrangement,
} from '@/src/recording/arrange/arrangement';
import { moveEntry, removeEntry, setRepeatCount } from '@/src/recording/arrange/arrangementEdits';
import { CONTENT_COLUMN, SPACING } from '@/src/theme/tokens';
import { formatPercent } from '@/src/utils/formatters';

import { EntryRow } from './EntryRow';
import { TempoChoiceGroup } from './TempoChoiceGroup';

type Props = { arrangement: Arrangement; onChange(arrangement: Arrangement): void };

export function EntryList({ arrangement, onChange }: Props): ReactElement {
  const { entries } = arrangement;

  function moveAndAnnounce(fromIndex: number, toIndex: number): void {
    onChange(moveEntry(arrangement, fromIndex, toIndex));
    AccessibilityInfo.announceForAccessibility(
      `${entries[fromIndex].source.name} is now section ${toIndex + 1} of ${entries.length}`,
    );
  }

  return (
    <FlatList
      data={entries}
      keyExtractor={({ id }) => id}
      renderItem={({ item, index }) => (
        <EntryRow
          entry={item}
          index={index}
          isLast={index === entries.length - 1}
          onMove={(toIndex) => moveAndAnnounce(index, toIndex)}
          onRemove={() => onChange(removeEntry(arrangement, item.id))}
          onRepeatCountChange={(count) => onChange(setRepeatCount(arrangement, item.id, count))}
        />
      )}
      ListHeaderComponent={<TempoChoiceGroup arrangement={arrangement} onChange={onChange} />}
      ListFooterComponent={
        <AppText variant="subtitle" color="secondaryText" style={styles.notes}>
          {describeResult(arrangement)}
        </AppText>
      }
      contentContainerStyle={styles.list}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      windowSize={5}
    />
  );
}

function describeResult(arrangement: Arrangement): string {
  const duckAmounts = listDuckAmounts(arrangement);
  return compact([
    arrangement.entries.length >= MAX_ENTRY_COUNT &&
      `A track holds up to ${MAX_ENTRY_COUNT} sections.`,
    duckAmounts.length > 1 &&
      `The whole track ducks its bass by ${formatPercent(Math.max(...duckAmounts))}.`,
    'Saving makes a new sequence, and these stay as they are.',
  ]).join(' ');
}

const styles = StyleSheet.create({
  list: {
    ...CONTENT_COLUMN,
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.lg,
  },
  notes: { paddingHorizontal: SPACING.lg },
});
