import { clamp } from 'es-toolkit';
import { useEffect, useRef, type ReactElement } from 'react';
import { FlatList, View } from 'react-native';

import { EmptyState } from '@/src/components/primitives/EmptyState';
import { useLayoutSize } from '@/src/hooks/useLayoutSize';
import type { StepHit } from '@/src/recording/steps/stepHits';
import type { StepSound } from '@/src/recording/steps/stepSounds';
import { PAD_COUNT } from '@/src/storage/records/fields';
import { createStylesHook } from '@/src/theme/createStylesHook';

import { getRowLayout, ROW_PADDING_PT, STEP_SIZE_PT } from './rowLayout';
import { SoundHeader } from './SoundHeader';
import { StepButtons } from './StepButtons';
import { listStepCells, type StepCell, type VisibleBar } from './stepCells';
import type { EditorPlayback } from '../useEditorPlayback';

type Props = {
  sounds: readonly StepSound[];
  openSound: StepSound | undefined;
  hits: readonly StepHit[];
  selectedHit: StepHit | undefined;
  bar: VisibleBar;
  playback: EditorPlayback;
  onSoundPress(sound: StepSound): void;
  onCellPress(sound: StepSound, cell: StepCell): void;
  onCellSelect(sound: StepSound, cell: StepCell): void;
};

/**
 * A row for each sound. Where a bar of full-size steps does not fit beside the name, rows show a
 * miniature of their bar, and one at a time opens to its steps.
 */
export function SoundList({
  sounds,
  openSound,
  hits,
  selectedHit,
  bar,
  playback,
  onSoundPress,
  onCellPress,
  onCellSelect,
}: Props): ReactElement {
  const styles = useStyles();
  const { width, height, onLayout } = useLayoutSize();
  const { isInline, columnCount, openRowHeight } = getRowLayout(bar.grid, width);
  const listRef = useRef<FlatList<StepSound>>(null);
  const scrollOffsetRef = useRef(0);
  const openRowTop = (openSound ? sounds.indexOf(openSound) : 0) * STEP_SIZE_PT;

  // Scrolls just far enough to show the whole open row.
  useEffect(() => {
    const minOffset = Math.min(openRowTop, openRowTop + openRowHeight - height);
    listRef.current?.scrollToOffset({
      offset: clamp(scrollOffsetRef.current, minOffset, openRowTop),
    });
  }, [openRowTop, openRowHeight, height]);

  function renderRow(sound: StepSound): ReactElement {
    const soundHits = hits.filter(({ event }) => event.sampleId === sound.sample.id);
    const cells = listStepCells(sound, soundHits, bar);
    const isOpen = sound === openSound;
    const showsSteps = isInline || isOpen;
    return (
      <View style={[styles.row, isInline ? styles.inlineRow : isOpen && styles.openRow]}>
        <SoundHeader
          sound={sound}
          cells={cells}
          grid={bar.grid}
          isInline={isInline}
          isExpanded={showsSteps}
          onPress={() => onSoundPress(sound)}
        />
        {showsSteps && (
          <StepButtons
            sound={sound}
            cells={cells}
            bar={bar}
            columnCount={columnCount}
            selectedStepIndex={isOpen ? selectedHit?.stepIndex : undefined}
            playback={playback}
            onPress={(cell) => onCellPress(sound, cell)}
            onSelect={(cell) => onCellSelect(sound, cell)}
          />
        )}
      </View>
    );
  }

  return (
    <View style={styles.list} onLayout={onLayout}>
      {width > 0 && (
        <FlatList
          ref={listRef}
          data={sounds}
          initialNumToRender={PAD_COUNT}
          keyExtractor={({ sample }) => sample.id}
          renderItem={({ item }) => renderRow(item)}
          ListEmptyComponent={
            <EmptyState
              icon="pads"
              title="No sounds to place"
              message="Put a recordable sound on a pad, or load a pack."
            />
          }
          onScroll={({ nativeEvent }) => {
            scrollOffsetRef.current = nativeEvent.contentOffset.y;
          }}
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  list: { flex: 1, backgroundColor: colors.inset },
  row: { paddingHorizontal: ROW_PADDING_PT },
  inlineRow: { flexDirection: 'row' },
  openRow: { paddingBottom: ROW_PADDING_PT, backgroundColor: colors.surface },
}));
