import { useCallback, useMemo, useState, type ReactElement, type Ref } from 'react';
import { FlatList, Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';

import { SectionHeading } from '@/src/components/primitives/SectionHeading';
import { Separator } from '@/src/components/primitives/Separator';
import type { Sample } from '@/src/storage/records/sample';
import { CONTENT_COLUMN, MAX_FONT_SCALE } from '@/src/theme/tokens';

import { SampleRow } from './SampleRow';
import type { LibraryItem } from './sampleSearch';

const HEADING_HEIGHT_PT = 40;
const ROW_PADDING_PT = 22;
const ROW_TEXT_HEIGHT_PT = 42;

type ItemLayout = { index: number; offset: number; length: number };

type Props = {
  ref: Ref<FlatList>;
  items: readonly LibraryItem[];
  assignedSampleId: string | null;
  emptyState: ReactElement;
  onSelect(sample: Sample): void;
};

export function SampleList({
  ref,
  items,
  assignedSampleId,
  emptyState,
  onSelect,
}: Props): ReactElement {
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE.flowing);
  const rowHeight = Math.ceil(ROW_PADDING_PT + ROW_TEXT_HEIGHT_PT * fontScale);
  const itemLayouts = useMemo(() => listItemLayouts(items, rowHeight), [items, rowHeight]);
  const [swipedSampleId, setSwipedSampleId] = useState<string | null>(null);

  const handleSwipe = useCallback((sampleId: string, isOpen: boolean) => {
    if (isOpen) {
      setSwipedSampleId(sampleId);
    } else {
      // A row reports that it has closed after the next one has opened.
      setSwipedSampleId((currentId) => (currentId === sampleId ? null : currentId));
    }
  }, []);

  function renderItem({ item }: { item: LibraryItem }): ReactElement {
    if (item.kind === 'heading') {
      return (
        <View style={styles.heading}>
          <SectionHeading title={item.title} />
        </View>
      );
    }
    return (
      <View style={{ height: rowHeight }}>
        <Separator />
        <SampleRow
          sample={item.sample}
          packName={item.packName}
          height={rowHeight - StyleSheet.hairlineWidth}
          isAssigned={item.sample.id === assignedSampleId}
          isSwipedOpen={item.sample.id === swipedSampleId}
          onSelect={onSelect}
          onSwipe={handleSwipe}
        />
      </View>
    );
  }

  return (
    <FlatList
      ref={ref}
      testID="sample-list"
      data={items}
      contentContainerStyle={styles.content}
      getItemLayout={(_, index) => itemLayouts[index]}
      keyExtractor={(item) => (item.kind === 'heading' ? `heading:${item.title}` : item.sample.id)}
      keyboardShouldPersistTaps="handled"
      ListEmptyComponent={emptyState}
      maxToRenderPerBatch={5}
      renderItem={renderItem}
      windowSize={5}
      onScrollBeginDrag={Keyboard.dismiss}
    />
  );
}

/** Known heights let a fling skip rows without rendering and measuring them. */
function listItemLayouts(items: readonly LibraryItem[], rowHeight: number): ItemLayout[] {
  const layouts: ItemLayout[] = [];
  let offset = 0;
  for (const item of items) {
    const length = item.kind === 'heading' ? HEADING_HEIGHT_PT : rowHeight;
    layouts.push({ index: layouts.length, offset, length });
    offset += length;
  }
  return layouts;
}

const styles = StyleSheet.create({
  content: { ...CONTENT_COLUMN, flexGrow: 1 },
  heading: { height: HEADING_HEIGHT_PT, justifyContent: 'flex-end' },
});
