import { memo, useCallback, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { VoicePlan } from '@/src/audio/plan/voice';
import { getSpanFrames } from '@/src/components/editor-shared/viewport';
import { AppText } from '@/src/components/primitives/AppText';
import { Waveform } from '@/src/components/primitives/Waveform';
import { countWaveformBars } from '@/src/components/primitives/waveformPath';
import { useTaskResult } from '@/src/hooks/useTaskResult';
import type { FrameRange } from '@/src/synth/frameRange';
import { SPACING } from '@/src/theme/tokens';
import type { TaskOptions } from '@/src/utils/job';

import { projectPeaks } from './projectPeaks';
import { addOverscan } from './zoomMath';
import type { MeasurePeaks } from '../useMix';

/** During a pinch or a slider drag the last peaks are redrawn instead of measured again. */
const MEASUREMENT_DELAY_MS = 100;

type Props = {
  plan: VoicePlan;
  measurePeaks: MeasurePeaks;
  viewport: FrameRange;
  trackWidth: number;
  color: string;
  /** The peak that fills the height, unless a louder one was measured. */
  minFullScale: number;
};

/** Draws the visible part of `plan`, which it measures in the background. */
export const PlanWaveform = memo(function PlanWaveform({
  plan,
  measurePeaks,
  viewport,
  trackWidth,
  color,
  minFullScale,
}: Props): ReactElement {
  const barCount = countWaveformBars(trackWidth);
  const { startFrame, endFrame } = addOverscan(viewport, plan.lengthFrames);
  const peakCount = Math.round((barCount * (endFrame - startFrame)) / getSpanFrames(viewport));
  const measureRange = useCallback(
    async ({ signal }: TaskOptions) => {
      const range = { startFrame, endFrame };
      return { range, peaks: await measurePeaks({ plan, peakCount, range }, signal) };
    },
    [measurePeaks, plan, peakCount, startFrame, endFrame],
  );
  const { value, error } = useTaskResult(measureRange, MEASUREMENT_DELAY_MS);
  const measured = value ?? { range: viewport, peaks: [] };

  if (error) {
    return (
      <AppText variant="caption" color="dangerText" numberOfLines={2} style={styles.error}>
        {error.message}
      </AppText>
    );
  }
  return (
    <Waveform
      peaks={projectPeaks(measured, viewport, barCount)}
      fullScale={Math.max(minFullScale, ...measured.peaks)}
      color={color}
      style={styles.waveform}
    />
  );
});

const styles = StyleSheet.create({
  waveform: { flex: 1 },
  error: { padding: SPACING.xs, textAlign: 'center' },
});
