import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Playhead } from '@/src/components/primitives/Playhead';
import { Waveform } from '@/src/components/primitives/Waveform';
import { useMixPeaks } from '@/src/components/track/useMixPeaks';
import { useApp } from '@/src/hooks/useApp';
import { useMixSource } from '@/src/hooks/useMixSource';
import type { Sequence } from '@/src/storage/records/sequence';
import { SPACING } from '@/src/theme/tokens';
import { useColors } from '@/src/theme/useColors';

type Props = { sequence: Sequence };

/** The mix of a row that is playing, with its playhead. */
export function RowWaveform({ sequence }: Props): ReactElement {
  const { previews } = useApp();
  const colors = useColors();
  const peaks = useMixPeaks(sequence, useMixSource());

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
