import { memo, type ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { listAudibleLayers } from '@/src/audio/plan/planSequence';
import type { SequenceTiming } from '@/src/audio/plan/timing';
import { AppText } from '@/src/components/primitives/AppText';
import { EmptyState } from '@/src/components/primitives/EmptyState';
import { Playhead } from '@/src/components/primitives/Playhead';
import { useApp } from '@/src/hooks/useApp';
import { useDeferredStore } from '@/src/hooks/useDeferredStore';
import { useLayoutSize } from '@/src/hooks/useLayoutSize';
import { useCurrentSequence } from '@/src/hooks/useLibrary';
import { getLayerName } from '@/src/recording/layerName';
import type { Layer } from '@/src/storage/records/sequence';
import { createStylesHook } from '@/src/theme/createStylesHook';
import { getLayerColor } from '@/src/theme/layerColors';
import { SPACING } from '@/src/theme/tokens';
import { useColors } from '@/src/theme/useColors';

import { buildHitMarksPath } from './hitMarksPath';

const MIN_ROW_PT = 3;
const MAX_ROW_PT = 64;
const MIN_NAMED_ROW_PT = 36;
const NAME_HEIGHT_PT = 18;
const MARK_SHARE_OF_ROW = 0.7;

type Props = { style: StyleProp<ViewStyle> };

/** The loop's position over a row of hit marks for each of the newest layers that fit. */
export function LoopStrip({ style }: Props): ReactElement {
  const { transport } = useApp();
  const colors = useColors();
  const styles = useStyles();
  const sequence = useCurrentSequence();
  const runningLengthMs = useDeferredStore(transport, (state) => state.lengthMs);
  const { width, height, onLayout } = useLayoutSize();
  const layers = sequence?.layers.slice(-Math.max(1, Math.floor(height / MIN_ROW_PT))) ?? [];
  const audibleLayers = new Set(sequence && listAudibleLayers(sequence));
  const rowHeight = Math.min(MAX_ROW_PT, height / layers.length);
  const hasNames = rowHeight >= MIN_NAMED_ROW_PT;
  const marksHeight = hasNames ? rowHeight - NAME_HEIGHT_PT : rowHeight;

  return (
    <View aria-hidden testID="loop-strip" style={[styles.strip, style]} onLayout={onLayout}>
      {hasNames &&
        layers.map((layer) => (
          <View key={layer.id} style={[styles.lane, { height: rowHeight }]}>
            <AppText variant="caption" numberOfLines={1}>
              {getLayerName(layer)}
            </AppText>
          </View>
        ))}
      {height > MAX_ROW_PT && layers.length === 0 && (
        <EmptyState icon="layers" title="No layers yet" message="Each take appears here." />
      )}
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
              centerY={(rowIndex + 1) * rowHeight - marksHeight / 2}
              markHeight={marksHeight * MARK_SHARE_OF_ROW}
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
  lane: {
    padding: SPACING.xs,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: colors.separator,
  },
}));
