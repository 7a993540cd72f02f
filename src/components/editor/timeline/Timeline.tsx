import { clamp } from 'es-toolkit';
import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { listRulerTicks } from '@/src/components/editor-shared/rulerTicks';
import { getViewportFraction } from '@/src/components/editor-shared/viewport';
import { Playhead } from '@/src/components/primitives/Playhead';
import { useLayoutSize } from '@/src/hooks/useLayoutSize';
import type { Sequence } from '@/src/storage/records/sequence';
import { convertMsToFrames, FALLBACK_BPM } from '@/src/synth/musicalTime';
import { createStylesHook } from '@/src/theme/createStylesHook';

import { GridLines } from './GridLines';
import { LaneList } from './LaneList';
import { MixLane } from './MixLane';
import { Ruler } from './Ruler';
import { TRACK_MARGIN_PT } from './trackLayout';
import type { Zoom } from './useZoom';
import type { EditorPlayback } from '../useEditorPlayback';
import type { Mix } from '../useMix';
import type { TrimForm } from '../useTrimForm';

/** Greater than a handle's threshold, so that a drag that starts on a handle moves the handle. */
const PAN_THRESHOLD_PT = 12;

type Props = {
  sequence: Sequence;
  mix: Mix;
  zoom: Zoom;
  trimForm: TrimForm;
  playback: EditorPlayback;
  selectedLayerId: string | null;
  onLayerPress(layerId: string): void;
};

/** The ruler, the mix and a lane for each layer, on one time axis that zooms and pans. */
export function Timeline({
  sequence,
  mix,
  zoom,
  trimForm,
  playback,
  selectedLayerId,
  onLayerPress,
}: Props): ReactElement {
  const styles = useStyles();
  const { width, onLayout } = useLayoutSize();
  const { viewport } = zoom;
  const trackWidth = Math.max(0, width - 2 * TRACK_MARGIN_PT);
  const trackProps = { sequence, viewport, trackWidth };

  const showsBeats = sequence.bars !== undefined || trimForm.snapUnit !== 'off';
  const rulerBpm = showsBeats ? (sequence.bpm ?? FALLBACK_BPM) : null;
  const ticks = useMemo(
    () => listRulerTicks(viewport, trackWidth, rulerBpm),
    [viewport, trackWidth, rulerBpm],
  );

  const pan = Gesture.Pan()
    .enabled(zoom.canZoomOut)
    .runOnJS(true)
    .activeOffsetX([-PAN_THRESHOLD_PT, PAN_THRESHOLD_PT])
    .failOffsetY([-PAN_THRESHOLD_PT, PAN_THRESHOLD_PT])
    .averageTouches(true)
    .onChange(({ changeX }) => zoom.panBy(-changeX / trackWidth));
  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onChange(({ scaleChange, focalX }) =>
      zoom.zoomBy(scaleChange, clamp((focalX - TRACK_MARGIN_PT) / trackWidth, 0, 1)),
    );

  const getPlayheadFraction = (): number =>
    getViewportFraction(viewport, convertMsToFrames(playback.getPositionMs()));

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pan, pinch)} touchAction="pan-y">
      <View testID="timeline" style={styles.timeline} onLayout={onLayout}>
        {trackWidth > 0 && (
          <>
            <View style={styles.trackOverlay}>
              <GridLines ticks={ticks} />
            </View>
            <Ruler
              {...trackProps}
              ticks={ticks}
              selection={trimForm.selection}
              onSectionPress={trimForm.setSelection}
            />
            <MixLane {...trackProps} ticks={ticks} mix={mix} trimForm={trimForm} />
            <LaneList
              {...trackProps}
              measurePeaks={mix.measurePeaks}
              selectedLayerId={selectedLayerId}
              onLayerPress={onLayerPress}
            />
            <View style={styles.trackOverlay}>
              {playback.isPlaying && <Playhead getFraction={getPlayheadFraction} />}
            </View>
          </>
        )}
      </View>
    </GestureDetector>
  );
}

const useStyles = createStylesHook((colors) => ({
  timeline: { flex: 1, backgroundColor: colors.inset, overflow: 'hidden' },
  trackOverlay: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: TRACK_MARGIN_PT,
    right: TRACK_MARGIN_PT,
    pointerEvents: 'none',
  },
}));
