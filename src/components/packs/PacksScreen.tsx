import { useMemo, type ReactElement } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';

import { openProjectFile } from '@/src/actions/openProjectFile';
import { TabScreen } from '@/src/components/frames/TabScreen';
import { IconButton } from '@/src/components/primitives/IconButton';
import { LoadingState } from '@/src/components/primitives/LoadingState';
import { SectionHeading } from '@/src/components/primitives/SectionHeading';
import { useApp } from '@/src/hooks/useApp';
import { useIsLibraryLoading, usePacks } from '@/src/hooks/useLibrary';
import { CONTENT_COLUMN, SPACING } from '@/src/theme/tokens';

import { CurrentPadsCard } from './CurrentPadsCard';
import { listPackSections } from './packListing';
import { PackRow } from './PackRow';

type Props = { onOpenPads(): void };

export function PacksScreen({ onOpenPads }: Props): ReactElement {
  const app = useApp();
  const isLoading = useIsLibraryLoading();
  const packs = usePacks();
  const sections = useMemo(() => listPackSections([...packs.values()]), [packs]);

  return (
    <TabScreen
      title="Packs"
      headerButtons={
        <IconButton label="Open project file" icon="import" onPress={() => openProjectFile(app)} />
      }>
      {isLoading ? (
        <LoadingState label="Loading packs" />
      ) : (
        <SectionList
          sections={sections}
          contentContainerStyle={styles.content}
          keyExtractor={(pack) => pack.id}
          ListHeaderComponent={CurrentPadsCard}
          renderItem={({ item }) => <PackRow pack={item} onOpenPads={onOpenPads} />}
          renderSectionHeader={({ section }) => (
            <View style={styles.heading}>
              <SectionHeading title={section.title} />
            </View>
          )}
          stickySectionHeadersEnabled={false}
          windowSize={5}
        />
      )}
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  content: { ...CONTENT_COLUMN, paddingBottom: SPACING.xl },
  heading: { paddingTop: SPACING.xl },
});
