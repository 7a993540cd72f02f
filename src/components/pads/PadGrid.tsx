import { chunk } from 'es-toolkit';
import { memo, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { useApp } from '@/src/hooks/useApp';
import { useHaptics } from '@/src/hooks/useHaptics';
import { useLayoutSize } from '@/src/hooks/useLayoutSize';
import { useCurrentBpm, usePads } from '@/src/hooks/useLibrary';
import { getPads } from '@/src/state/currentPads';
import { PADS_PER_ROW } from '@/src/storage/records/fields';

import { CountInOverlay } from './CountInOverlay';
import { Pad } from './Pad';
import { createPadTouchTracker } from './padTouchTracker';
import { usePadGesture } from './usePadGesture';

type Props = { isEditing: boolean; onEditPad(padIndex: number): void };

export const PadGrid = memo(function PadGrid({ isEditing, onEditPad }: Props): ReactElement {
  const app = useApp();
  const pads = usePads();
  const bpm = useCurrentBpm();
  const playHaptic = useHaptics();
  const { onLayout, ...gridSize } = useLayoutSize();
  const [slideRateIndexes, setSlideRateIndexes] = useState<Record<number, number | null>>({});

  const tracker = useMemo(
    () =>
      createPadTouchTracker({
        transport: app.transport,
        getPad: (padIndex) => getPads(app)[padIndex],
        isRollEnabled: () => app.settings.getState().isRollEnabled,
        onLongPress(padIndex) {
          playHaptic('medium');
          onEditPad(padIndex);
        },
        onSlide(padIndex, rateIndex) {
          setSlideRateIndexes((indexes) => ({ ...indexes, [padIndex]: rateIndex }));
        },
      }),
    [app, onEditPad, playHaptic],
  );
  const gesture = usePadGesture(tracker, gridSize, !isEditing);

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={styles.grid} onLayout={onLayout}>
        {chunk(pads, PADS_PER_ROW).map((rowPads, rowIndex) => (
          <View key={rowIndex} style={styles.row}>
            {rowPads.map((pad) => (
              <Pad
                key={pad.padIndex}
                pad={pad}
                bpm={bpm}
                isEditing={isEditing}
                slideRateIndex={slideRateIndexes[pad.padIndex] ?? null}
                onEdit={onEditPad}
              />
            ))}
          </View>
        ))}
        <CountInOverlay />
      </View>
    </GestureDetector>
  );
});

const styles = StyleSheet.create({
  grid: { flex: 1 },
  row: { flex: 1, flexDirection: 'row' },
});
