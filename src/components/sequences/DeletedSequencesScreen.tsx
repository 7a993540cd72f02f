import { orderBy } from 'es-toolkit';
import type { ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import {
  countDaysLeft,
  deleteSequencesForever,
  isDeletedSequence,
  restoreSequence,
  RETENTION_DAYS,
  type DeletedSequence,
} from '@/src/actions/recentlyDeleted';
import { ModalScreen } from '@/src/components/frames/ModalScreen';
import { Button } from '@/src/components/primitives/Button';
import { EmptyState } from '@/src/components/primitives/EmptyState';
import { IconButton } from '@/src/components/primitives/IconButton';
import { ListRow } from '@/src/components/primitives/ListRow';
import { LoadingState } from '@/src/components/primitives/LoadingState';
import { Separator } from '@/src/components/primitives/Separator';
import { useApp } from '@/src/hooks/useApp';
import { useIsLibraryLoading } from '@/src/hooks/useLibrary';
import { CONTENT_COLUMN } from '@/src/theme/tokens';
import { formatCount } from '@/src/utils/formatters';

import { describeSequence } from './describeSequence';

type Props = { onClose(): void };

export function DeletedSequencesScreen({ onClose }: Props): ReactElement {
  const app = useApp();
  const isLoading = useIsLibraryLoading();
  const records = useStore(app.sequences, (state) => state.records);
  const sequences = orderBy(
    [...records.values()].filter(isDeletedSequence),
    ['deletedAt'],
    ['desc'],
  );

  const deleteAllButton = sequences.length > 1 && (
    <IconButton
      label="Delete all forever"
      icon="delete"
      onPress={() => void deleteSequencesForever(app, sequences)}
    />
  );
  const emptyState = (
    <EmptyState
      icon="delete"
      title="Nothing here"
      message={`A sequence that you delete can be restored here for ${RETENTION_DAYS} days.`}
    />
  );

  return (
    <ModalScreen title="Recently Deleted" leadingButton={deleteAllButton} onDone={onClose}>
      <FlatList
        data={sequences}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <DeletedSequenceRow sequence={item} />}
        ItemSeparatorComponent={Separator}
        ListEmptyComponent={isLoading ? <LoadingState label="Loading sequences" /> : emptyState}
        contentContainerStyle={styles.list}
      />
    </ModalScreen>
  );
}

function DeletedSequenceRow({ sequence }: { sequence: DeletedSequence }): ReactElement {
  const app = useApp();
  const { id, name } = sequence;

  return (
    <ListRow
      title={name}
      subtitle={`${describeSequence(sequence)}\n${formatCount(countDaysLeft(sequence), 'day')} left`}
      trailing={
        <>
          <Button
            isCompact
            label="Restore"
            accessibilityLabel={`Restore ${name}`}
            variant="tinted"
            onPress={() => restoreSequence(app, id)}
          />
          <IconButton
            label={`Delete ${name} forever`}
            icon="delete"
            variant="plain"
            onPress={() => void deleteSequencesForever(app, [sequence])}
          />
        </>
      }
    />
  );
}

const styles = StyleSheet.create({ list: { ...CONTENT_COLUMN, flexGrow: 1 } });
