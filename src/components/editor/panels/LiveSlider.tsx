import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Slider } from '@/src/components/primitives/Slider';
import { countHits } from '@/src/recording/sequenceSize';
import type { Sequence } from '@/src/storage/records/sequence';

/** Each edit plans and saves the sequence, which above this size is too slow for every move. */
const MAX_LIVE_HIT_COUNT = 1500;

type Props = Omit<ComponentProps<typeof Slider>, 'onChange' | 'onCommit'> & {
  sequence: Sequence;
  onEdit(value: number): void;
};

/** A slider for a `PanelRow` that edits `sequence` during the drag, or a large one on release. */
export function LiveSlider({ sequence, onEdit, ...sliderProps }: Props): ReactElement {
  const hitCount = countHits(sequence.layers);
  const handler = hitCount <= MAX_LIVE_HIT_COUNT ? { onChange: onEdit } : { onCommit: onEdit };

  return (
    <View style={styles.slider}>
      <Slider {...sliderProps} {...handler} />
    </View>
  );
}

const styles = StyleSheet.create({ slider: { flex: 1, alignSelf: 'flex-end' } });
