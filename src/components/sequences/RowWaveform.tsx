import { useCallback, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { measureWaveform } from '@/src/audio/mixer/measureWaveform';
import { createMixSource } from '@/src/audio/mixer/mixSource';
import { planSequence } from '@/src/audio/plan/planSequence';
import { Playhead } from '@/src/components/primitives/Playhead';
import { Waveform } from '@/src/components/primitives/Waveform';
import { useApp } from '@/src/hooks/useApp';
import { useSamples } from '@/src/hooks/useLibrary';
import { useTaskResult } from '@/src/hooks/useTaskResult';
import type { Sequence } from '@/src/storage/records/sequence';
import { SPACING } from '@/src/theme/tokens';
import { useColors } from '@/src/theme/useColors';
import type { TaskOptions } from '@/src/utils/job';

const PEAK_COUNT = 240;

type Props = { sequence: Sequence };

/** The mix of a row that is playing, with its playhead. */
export function RowWaveform({ sequence }: Props): ReactElement {
  const { previews, services } = useApp();
  const colors = useColors();
  const samples = useSamples();
  const measurePeaks = useCallback(
    ({ signal }: TaskOptions) => {
      const plan = planSequence(sequence, samples);
      const range = { startFrame: 0, endFrame: plan.lengthFrames };
      const source = createMixSource(samples, services.sampleFiles);
      return measureWaveform({ plan, source, range, peakCount: PEAK_COUNT }, { signal });
    },
    [sequence, samples, services],
  );
  // The preview reports a missing sample, so a failure here only leaves the waveform empty.
  const peaks = useTaskResult(measurePeaks).value ?? [];

  return (
    <View style={styles.frame}>
      <Waveform peaks={peaks} color={colors.accent} style={styles.waveform} />
      <Playhead getFraction={() => previews.getPositionMs() / sequence.lengthMs} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { marginHorizontal: SPACING.lg, marginBottom: SPACING.md },
  waveform: { height: 56 },
});
