import { memo, type ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useStore } from 'zustand';

import { listAudibleLayers } from '@/src/audio/plan/planSequence';
import type { SequenceTiming } from '@/src/audio/plan/timing';
import { Playhead } from '@/src/components/primitives/Playhead';
import { useApp } from '@/src/hooks/useApp';
import { useLayoutSize } from '@/src/hooks/useLayoutSize';
import { useCurrentSequence } from '@/src/hooks/useLibrary';
import type { Layer } from '@/src/storage/records/sequence';
import { createStylesHook } from '@/src/theme/createStylesHook';
import { getLayerColor } from '@/src/theme/layerColors';
import { useColors } from '@/src/theme/useColors';

import { buildHitMarksPath } from './hitMarksPath';

const MIN_ROW_PT = 3;
const MAX_ROW_PT = 40;
const MARK_SHARE_OF_ROW = 0.7;

type Props = { style: StyleProp<ViewStyle> };

/** The loop's position over a row of hit marks for each of the newest layers that fit. */
export function LoopStrip({ style }: Props): ReactElement {
  const { transport } = useApp();
  const colors = useColors();
  const styles = useStyles();
  const sequence = useCurrentSequence();
  const runningLengthMs = useStore(transport, (state) => state.lengthMs);
  const { width, height, onLayout } = useLayoutSize();
  const layers = sequence?.layers.slice(-Math.max(1, Math.floor(height / MIN_ROW_PT))) ?? [];
  const audibleLayers = new Set(sequence && listAudibleLayers(sequence));
  const rowHeight = Math.min(MAX_ROW_PT, height / layers.length);

  return (
    <View aria-hidden testID="loop-strip" style={[styles.strip, style]} onLayout={onLayout}>
      <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
        {sequence &&
          layers.map((layer, rowIndex) => (
            <LayerMarks
              key={layer.id}
              layer={layer}
              lengthMs={sequence.lengthMs}
              bpm={sequence.bpm}
              bars={sequence.bars}
              color={audibleLayers.has(layer) ? getLayerColor(layer.index) : colors.track}
              width={width}
              centerY={(rowIndex + 0.5) * rowHeight}
              markHeight={rowHeight * MARK_SHARE_OF_ROW}
            />
          ))}
      </Svg>
      {runningLengthMs > 0 && (
        <Playhead getFraction={() => transport.getPositionMs() / runningLengthMs} />
      )}
    </View>
  );
}

type LayerMarksProps = SequenceTiming & {
  layer: Layer;
  color: string;
  width: number;
  centerY: number;
  markHeight: number;
};

const LayerMarks = memo(function LayerMarks(props: LayerMarksProps): ReactElement {
  const { layer, color, width, centerY, markHeight, ...timing } = props;
  const path = buildHitMarksPath(layer, timing, width, centerY);
  return <Path d={path} stroke={color} strokeWidth={markHeight} />;
});

const useStyles = createStylesHook((colors) => ({
  strip: { borderRadius: 4, backgroundColor: colors.inset },
}));
