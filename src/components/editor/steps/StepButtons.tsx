import { chunk } from 'es-toolkit';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/src/components/primitives/AppText';
import { Touchable } from '@/src/components/primitives/Touchable';
import type { StepSound } from '@/src/recording/steps/stepSounds';
import { GRID_STEPS_PER_BEAT } from '@/src/synth/musicalTime';
import { createStylesHook } from '@/src/theme/createStylesHook';
import { useColors } from '@/src/theme/useColors';

import { getCellColor } from './cellColors';
import { hasHit, type StepCell, type VisibleBar } from './stepCells';
import { StepCursor } from './StepCursor';
import type { EditorPlayback } from '../useEditorPlayback';

const SELECT_ACTIONS = [{ name: 'select', label: 'Set level and length' }];

type Props = {
  sound: StepSound;
  cells: readonly StepCell[];
  bar: VisibleBar;
  columnCount: number;
  selectedStepIndex: number | undefined;
  playback: EditorPlayback;
  onPress(cell: StepCell): void;
  /** Called for a long-press on a hit. */
  onSelect(cell: StepCell): void;
};

/** The full-size steps of one sound, in lines of `columnCount`. */
export function StepButtons({
  sound,
  cells,
  bar,
  columnCount,
  selectedStepIndex,
  playback,
  onPress,
  onSelect,
}: Props): ReactElement {
  const colors = useColors();
  const styles = useStyles();

  function renderStep(cell: StepCell): ReactElement {
    const indexInBar = cell.stepIndex - bar.startIndex;
    const beatIndex = indexInBar / GRID_STEPS_PER_BEAT[bar.grid];
    const backgroundColor = getCellColor(cell, bar.grid, sound.color, colors);
    const selectProps = hasHit(cell) && {
      accessibilityActions: SELECT_ACTIONS,
      onAccessibilityAction: () => onSelect(cell),
      onLongPress: () => onSelect(cell),
    };

    if (cell.state === 'outside') {
      return <View key={indexInBar} style={styles.step} />;
    }
    return (
      <Touchable
        key={indexInBar}
        {...selectProps}
        accessibilityRole="checkbox"
        accessibilityLabel={`${sound.name}, step ${indexInBar + 1}`}
        aria-checked={hasHit(cell)}
        style={styles.step}
        onPress={() => onPress(cell)}>
        <View
          style={[
            styles.face,
            { backgroundColor },
            cell.stepIndex === selectedStepIndex && styles.selectedFace,
          ]}>
          {Number.isInteger(beatIndex) && cell.state !== 'mutedHit' && (
            <AppText
              aria-hidden
              variant="caption"
              color={cell.state === 'hit' ? 'onBright' : 'text'}>
              {beatIndex + 1}
            </AppText>
          )}
        </View>
      </Touchable>
    );
  }

  return (
    <View style={styles.steps}>
      {chunk(cells, columnCount).map((lineCells, lineIndex) => (
        <View key={lineIndex} style={styles.line}>
          {lineCells.map(renderStep)}
        </View>
      ))}
      {playback.isPlaying && (
        <StepCursor bar={bar} columnCount={columnCount} getPositionMs={playback.getPositionMs} />
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  steps: { flexGrow: 1 },
  line: { flexDirection: 'row' },
  // In a window under 360 points wide, a beat of 1/32 steps shrinks instead of overflowing.
  step: { flex: 1, minWidth: 0, padding: 2 },
  face: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: 8 },
  selectedFace: { borderWidth: 2, borderColor: colors.text },
}));
