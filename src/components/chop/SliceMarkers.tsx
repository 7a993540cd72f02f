import { clamp } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { bindFrameHandle, getViewportFraction } from '@/src/components/editor-shared/viewport';
import { AppText } from '@/src/components/primitives/AppText';
import { DragHandle } from '@/src/components/primitives/DragHandle';
import { useLayoutSize } from '@/src/hooks/useLayoutSize';
import type { FrameRange } from '@/src/synth/frameRange';
import { applyOpacity } from '@/src/theme/applyOpacity';
import { createStylesHook } from '@/src/theme/createStylesHook';
import { RADIUS, SPACING, TOUCH_TARGET_PT } from '@/src/theme/tokens';

import type { Slices } from './useSlices';

const FLAG_PT = 22;
const SELECTION_OPACITY = 0.2;

type Props = {
  slices: Slices;
  viewport: FrameRange;
  color: string;
  onMoveEnd(index: number): void;
};

/** A numbered marker at the start of each visible slice, and a tint on the selected slice. */
export function SliceMarkers({ slices, viewport, color, onMoveEnd }: Props): ReactElement {
  const styles = useStyles();
  const { width, height, onLayout } = useLayoutSize();
  const getX = (frame: number): number => clamp(getViewportFraction(viewport, frame), 0, 1) * width;
  const { startFrame, endFrame } = slices.ranges[slices.selectedIndex];
  const visibleMarkers = slices.markers
    .map((frame, index) => ({ frame, index }))
    .filter(({ frame }) => width > 0 && frame >= viewport.startFrame && frame <= viewport.endFrame);

  // Crowded markers alternate across several rows, so that each keeps a full touch target.
  const neededRowCount = Math.ceil((visibleMarkers.length * TOUCH_TARGET_PT) / width);
  const rowCount = clamp(Math.floor(height / TOUCH_TARGET_PT), 1, neededRowCount);
  const rowHeight = rowCount === 1 ? height : TOUCH_TARGET_PT;

  return (
    <View style={StyleSheet.absoluteFill} onLayout={onLayout}>
      {slices.markers.length > 1 && (
        <View
          style={[
            styles.selection,
            {
              left: getX(startFrame),
              right: width - getX(endFrame),
              backgroundColor: applyOpacity(color, SELECTION_OPACITY),
            },
          ]}
        />
      )}
      {visibleMarkers.map(({ frame, index }) => (
        <View key={index} style={[styles.line, { left: getX(frame) }]} />
      ))}
      {visibleMarkers.map(({ frame, index }) => (
        <View
          key={index}
          style={[styles.row, { top: (index % rowCount) * rowHeight, height: rowHeight }]}>
          <DragHandle
            {...bindFrameHandle(viewport, {
              label: `Start of slice ${index + 1}`,
              frame,
              onMove: (nextFrame) => slices.moveMarker(index, nextFrame),
            })}
            trackWidth={width}
            onDragEnd={() => onMoveEnd(index)}>
            <View style={styles.flag}>
              <AppText variant="caption" color="onBright">
                {index + 1}
              </AppText>
            </View>
          </DragHandle>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  selection: { position: 'absolute', height: '100%' },
  line: {
    position: 'absolute',
    width: 1.5,
    height: '100%',
    marginLeft: -0.75,
    backgroundColor: colors.selection,
  },
  row: { position: 'absolute', width: '100%', pointerEvents: 'box-none' },
  flag: {
    width: FLAG_PT,
    height: FLAG_PT,
    marginTop: SPACING.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
    backgroundColor: colors.selection,
  },
}));
