import { useEffect, useMemo } from 'react';
import { Gesture, type ManualGesture } from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';

import type { GridSize } from './padGeometry';
import type { PadTouchTracker } from './padTouchTracker';

/** One gesture over the whole grid, so that any number of fingers play independently. */
export function usePadGesture(
  tracker: PadTouchTracker,
  { width, height }: GridSize,
  isEnabled: boolean,
): ManualGesture {
  useEffect(() => tracker.releaseAllTouches, [tracker, isEnabled]);

  return useMemo(() => {
    const { pressTouches, moveTouches, releaseTouches, releaseAllTouches } = tracker;
    const gridSize = { width, height };

    // The state manager needs a worklet, but the audio engine needs the JS thread.
    return Gesture.Manual()
      .enabled(isEnabled && width > 0)
      .onTouchesDown(({ changedTouches }) => {
        'worklet';
        scheduleOnRN(pressTouches, changedTouches, gridSize);
      })
      .onTouchesMove(({ changedTouches }) => {
        'worklet';
        scheduleOnRN(moveTouches, changedTouches);
      })
      .onTouchesUp(({ changedTouches, numberOfTouches }, gestureState) => {
        'worklet';
        scheduleOnRN(releaseTouches, changedTouches);
        if (numberOfTouches === 0) {
          gestureState.end();
        }
      })
      .onTouchesCancelled((_, gestureState) => {
        'worklet';
        scheduleOnRN(releaseAllTouches);
        gestureState.end();
      });
  }, [tracker, width, height, isEnabled]);
}
