import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/src/components/primitives/AppText';

import type { RulerTick } from './rulerTicks';

const HEIGHT_PT = 22;
const LABEL_WIDTH_PT = 44;
/** A label that starts closer than this to the end of the track would be cut off. */
const MIN_LABEL_WIDTH_PT = 16;

type Props = { ticks: readonly RulerTick[]; trackWidth: number };

export function RulerLabels({ ticks, trackWidth }: Props): ReactElement {
  const labelledTicks = ticks.filter(
    ({ x, label }) => label !== null && x <= trackWidth - MIN_LABEL_WIDTH_PT,
  );

  return (
    <View aria-hidden testID="ruler-labels" style={styles.labels}>
      {labelledTicks.map(({ x, label }) => (
        <AppText
          key={label}
          variant="caption"
          color="secondaryText"
          style={[styles.label, { left: x }]}>
          {label}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  labels: { height: HEIGHT_PT },
  label: { position: 'absolute', bottom: 3, width: LABEL_WIDTH_PT, paddingLeft: 4 },
});
