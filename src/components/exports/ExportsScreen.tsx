import { orderBy } from 'es-toolkit';
import type { ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { ModalScreen } from '@/src/components/frames/ModalScreen';
import { EmptyState } from '@/src/components/primitives/EmptyState';
import { LoadingState } from '@/src/components/primitives/LoadingState';
import { Separator } from '@/src/components/primitives/Separator';
import { useApp } from '@/src/hooks/useApp';
import { useIsLibraryLoading } from '@/src/hooks/useLibrary';
import { CONTENT_COLUMN } from '@/src/theme/tokens';

import { ExportRow } from './ExportRow';

type Props = { onClose(): void };

export function ExportsScreen({ onClose }: Props): ReactElement {
  const records = useStore(useApp().exports, (state) => state.records);
  const isLoading = useIsLibraryLoading();

  return (
    <ModalScreen title="Exports" onDone={onClose}>
      {isLoading ? (
        <LoadingState label="Loading exports" />
      ) : (
        <FlatList
          contentContainerStyle={styles.list}
          data={orderBy([...records.values()], ['createdAt'], ['desc'])}
          renderItem={({ item }) => <ExportRow record={item} />}
          ItemSeparatorComponent={Separator}
          ListEmptyComponent={
            <EmptyState
              icon="export"
              title="No exports yet"
              message="Press Export in the editor. Each file stays here, ready to share again."
            />
          }
        />
      )}
    </ModalScreen>
  );
}

const styles = StyleSheet.create({ list: { ...CONTENT_COLUMN, flexGrow: 1 } });
