import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { setTempo } from '@/src/actions/setTempo';
import { PanelSheet } from '@/src/components/frames/PanelSheet';
import { Button } from '@/src/components/primitives/Button';
import { Slider } from '@/src/components/primitives/Slider';
import { Stepper } from '@/src/components/primitives/Stepper';
import { useApp } from '@/src/hooks/useApp';
import { useCurrentBpm } from '@/src/hooks/useLibrary';
import { createTapTempo } from '@/src/recording/tempo/tapTempo';
import { MAX_BPM, MIN_BPM } from '@/src/storage/records/fields';
import { SPACING } from '@/src/theme/tokens';
import { formatBpm } from '@/src/utils/formatters';

import { MatchTempoButton } from './MatchTempoButton';

type Props = { onClosed(): void };

export function TempoSheet({ onClosed }: Props): ReactElement {
  const app = useApp();
  const bpm = useCurrentBpm();
  const [registerTap] = useState(createTapTempo);
  const changeBpm = (nextBpm: number): void => setTempo(app, nextBpm);

  function handleTap(): void {
    const tappedBpm = registerTap(performance.now());
    if (tappedBpm !== null) {
      changeBpm(tappedBpm);
    }
  }

  return (
    <PanelSheet
      title="Tempo"
      message="Recorded hits move with the tempo. Loops and wobbles keep their own until you match them."
      onClosed={onClosed}>
      <View style={styles.row}>
        <Stepper
          allowsFraction
          label="BPM"
          value={bpm}
          min={MIN_BPM}
          max={MAX_BPM}
          onChange={changeBpm}
        />
        <Button label="Tap tempo" variant="tinted" style={styles.tapButton} onPress={handleTap} />
      </View>
      <Slider
        label="Tempo"
        value={bpm}
        min={MIN_BPM}
        max={MAX_BPM}
        step={1}
        formatValue={formatBpm}
        onCommit={changeBpm}
      />
      <MatchTempoButton />
    </PanelSheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.lg },
  tapButton: { flex: 1, minHeight: 44 },
});
