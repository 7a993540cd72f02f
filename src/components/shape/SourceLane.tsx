import { useCallback, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { AudioSource } from '@/src/audio/source/audioSource';
import { measureSourcePeaks } from '@/src/audio/source/sourcePeaks';
import { useTaskResult } from '@/src/hooks/useTaskResult';
import type { FrameRange } from '@/src/synth/frameRange';
import { applyOpacity } from '@/src/theme/applyOpacity';
import { SPACING } from '@/src/theme/tokens';
import type { TaskOptions } from '@/src/utils/job';

import { Waveform } from '../primitives/Waveform';

/** One for each bar of a wide window. */
const PEAK_COUNT = 384;

type Props = {
  source: AudioSource;
  /** The part of `source` that spans the lane. */
  viewport: FrameRange;
  color: string;
  /** Overlays, such as handles and a playhead. */
  children?: ReactNode;
};

/** A tinted lane that draws part of a sound and fills the height that is left. */
export function SourceLane({ source, viewport, color, children }: Props): ReactElement {
  const { startFrame, endFrame } = viewport;
  const measurePeaks = useCallback(
    (options: TaskOptions) =>
      measureSourcePeaks(source, { startFrame, endFrame }, PEAK_COUNT, options),
    [source, startFrame, endFrame],
  );
  const { value: peaks } = useTaskResult(measurePeaks);

  return (
    <View style={[styles.lane, { backgroundColor: applyOpacity(color, 0.14) }]}>
      {peaks && <Waveform peaks={peaks} color={color} style={styles.waveform} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  lane: { flex: 1, minHeight: 72, marginHorizontal: SPACING.xl, marginBottom: SPACING.md },
  waveform: { flex: 1, marginVertical: SPACING.md },
});
