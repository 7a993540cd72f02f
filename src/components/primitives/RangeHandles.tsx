import { clamp } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLayoutSize } from '@/src/hooks/useLayoutSize';
import { createStylesHook } from '@/src/theme/createStylesHook';

import { DragHandle, type HandleBinding } from './DragHandle';

/** The handles lie outside the range, so the track needs this much margin on each side. */
const HANDLE_WIDTH_PT = 16;
const TOUCH_WIDTH_PT = 72;

type Props = { start: HandleBinding; end: HandleBinding };

/**
 * Two handles over the parent, with a scrim outside the range. A handle whose fraction is outside
 * 0 to 1 is not drawn, as on a zoomed timeline.
 */
export function RangeHandles({ start, end }: Props): ReactElement {
  const styles = useStyles();
  const { width, onLayout } = useLayoutSize();
  const startX = clamp(start.fraction, 0, 1) * width;
  const endX = clamp(end.fraction, 0, 1) * width;
  // The touch targets meet in the middle of a narrow range instead of overlapping.
  const innerExtent = Math.min(TOUCH_WIDTH_PT / 2, (endX - startX) / 2);
  const outerExtent = TOUCH_WIDTH_PT - innerExtent;

  return (
    <View style={[StyleSheet.absoluteFill, styles.overlay]} onLayout={onLayout}>
      <View style={[styles.scrim, { left: 0, width: startX }]} />
      <View style={[styles.scrim, { left: endX, width: width - endX }]} />
      <View style={[styles.rails, { left: startX, width: endX - startX }]} />
      {isOnTrack(start) && (
        <DragHandle
          {...start}
          trackWidth={width}
          leftExtent={outerExtent}
          rightExtent={innerExtent}>
          <View style={[styles.handle, styles.startHandle]}>
            <View style={styles.grip} />
          </View>
        </DragHandle>
      )}
      {isOnTrack(end) && (
        <DragHandle {...end} trackWidth={width} leftExtent={innerExtent} rightExtent={outerExtent}>
          <View style={[styles.handle, styles.endHandle]}>
            <View style={styles.grip} />
          </View>
        </DragHandle>
      )}
    </View>
  );
}

function isOnTrack({ fraction }: HandleBinding): boolean {
  return fraction >= 0 && fraction <= 1;
}

const useStyles = createStylesHook((colors) => ({
  overlay: { pointerEvents: 'box-none' },
  scrim: {
    position: 'absolute',
    height: '100%',
    backgroundColor: colors.selectionScrim,
    pointerEvents: 'none',
  },
  rails: {
    position: 'absolute',
    height: '100%',
    borderTopWidth: 2,
    borderBottomWidth: 2,
    borderColor: colors.selection,
    pointerEvents: 'none',
  },
  handle: {
    width: HANDLE_WIDTH_PT,
    height: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.selection,
  },
  startHandle: { left: -HANDLE_WIDTH_PT / 2, borderTopLeftRadius: 6, borderBottomLeftRadius: 6 },
  endHandle: { left: HANDLE_WIDTH_PT / 2, borderTopRightRadius: 6, borderBottomRightRadius: 6 },
  grip: { width: 2, height: 20, borderRadius: 1, backgroundColor: colors.onBright, opacity: 0.55 },
}));
