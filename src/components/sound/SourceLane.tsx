import { useCallback, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import type { AudioSource } from '@/src/audio/source/audioSource';
import { measureSourcePeaks } from '@/src/audio/source/sourcePeaks';
import { RulerLabels } from '@/src/components/editor-shared/RulerLabels';
import { listRulerTicks } from '@/src/components/editor-shared/rulerTicks';
import { Waveform } from '@/src/components/primitives/Waveform';
import { useLayoutSize } from '@/src/hooks/useLayoutSize';
import { useTaskResult } from '@/src/hooks/useTaskResult';
import type { FrameRange } from '@/src/synth/frameRange';
import { applyOpacity } from '@/src/theme/applyOpacity';
import { createStylesHook } from '@/src/theme/createStylesHook';
import { SPACING, TOUCH_TARGET_PT } from '@/src/theme/tokens';
import type { TaskOptions } from '@/src/utils/job';

/** One for each bar of a wide window. */
const PEAK_COUNT = 384;
const LANE_OPACITY = 0.1;

type Props = {
  source: AudioSource;
  /** The part of `source` that spans the lane. */
  viewport: FrameRange;
  color: string;
  /** Overlays, such as handles and a playhead. */
  children?: ReactNode;
};

/** A tinted lane that draws part of a sound below a ruler, and fills the height that is left. */
export function SourceLane({ source, viewport, color, children }: Props): ReactElement {
  const styles = useStyles();
  const { startFrame, endFrame } = viewport;
  const measurePeaks = useCallback(
    (options: TaskOptions) =>
      measureSourcePeaks(source, { startFrame, endFrame }, PEAK_COUNT, options),
    [source, startFrame, endFrame],
  );
  const { value: peaks } = useTaskResult(measurePeaks);
  const { width, onLayout } = useLayoutSize();

  return (
    <View style={styles.canvas}>
      <RulerLabels ticks={listRulerTicks(viewport, width, null)} trackWidth={width} />
      <View
        style={[styles.lane, { backgroundColor: applyOpacity(color, LANE_OPACITY) }]}
        onLayout={onLayout}>
        {peaks && <Waveform peaks={peaks} color={color} style={styles.waveform} />}
        {children}
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  canvas: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 2 * TOUCH_TARGET_PT,
    overflow: 'hidden',
    paddingHorizontal: SPACING.xl,
    paddingBottom: SPACING.sm,
    backgroundColor: colors.inset,
  },
  lane: { flex: 1 },
  waveform: { flex: 1, marginVertical: SPACING.md },
}));
