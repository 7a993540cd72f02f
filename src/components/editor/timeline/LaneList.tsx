import { memo, useMemo, type ReactElement } from 'react';
import { FlatList, View } from 'react-native';

import { listAudibleLayers } from '@/src/audio/plan/planSequence';
import { useLayoutSize } from '@/src/hooks/useLayoutSize';
import type { Sequence } from '@/src/storage/records/sequence';
import type { FrameRange } from '@/src/synth/frameRange';

import { LayerLane } from './LayerLane';
import type { MeasurePeaks } from '../useMix';

const MIN_LANE_HEIGHT_PT = 50;

/** The list's share of the height, where the mix has 1. */
const FLEX_PER_LANE = 0.5;
const MAX_FLEX = 2;

/** The visible lanes, and half a screen of them above and below. */
const RENDERED_SCREEN_COUNT = 2;

type Props = {
  sequence: Sequence;
  measurePeaks: MeasurePeaks;
  viewport: FrameRange;
  trackWidth: number;
  selectedLayerId: string | null;
  onLayerPress(layerId: string): void;
};

/** A lane for each layer. Only the lanes near the screen are measured and drawn. */
export const LaneList = memo(function LaneList({
  sequence,
  selectedLayerId,
  onLayerPress,
  ...laneProps
}: Props): ReactElement {
  const { layers, lengthMs, bpm, bars, volume } = sequence;
  const { height, onLayout } = useLayoutSize();
  const laneHeight = Math.max(MIN_LANE_HEIGHT_PT, Math.floor(height / layers.length));
  const audibleLayers = new Set(listAudibleLayers(sequence));
  // An edit to one layer leaves this object as it is, so no other lane is planned again.
  const settings = useMemo(() => ({ lengthMs, bpm, bars, volume }), [lengthMs, bpm, bars, volume]);

  return (
    <View style={{ flex: Math.min(MAX_FLEX, layers.length * FLEX_PER_LANE) }} onLayout={onLayout}>
      {height > 0 && (
        <FlatList
          testID="lanes"
          data={layers}
          getItemLayout={(_, index) => ({ index, length: laneHeight, offset: index * laneHeight })}
          initialNumToRender={Math.ceil(height / laneHeight)}
          windowSize={RENDERED_SCREEN_COUNT}
          renderItem={({ item: layer }) => (
            <LayerLane
              {...laneProps}
              layer={layer}
              settings={settings}
              height={laneHeight}
              isAudible={audibleLayers.has(layer)}
              isSelected={layer.id === selectedLayerId}
              onPress={onLayerPress}
            />
          )}
        />
      )}
    </View>
  );
});
