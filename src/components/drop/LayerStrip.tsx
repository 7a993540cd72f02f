import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { SequenceTiming } from '@/src/audio/plan/timing';
import { buildHitMarksPath } from '@/src/components/pads/hitMarksPath';
import { AppText } from '@/src/components/primitives/AppText';
import { useLayoutSize } from '@/src/hooks/useLayoutSize';
import { getLayerName } from '@/src/recording/layerName';
import type { Layer } from '@/src/storage/records/sequence';
import { createStylesHook } from '@/src/theme/createStylesHook';
import { getLayerColor } from '@/src/theme/layerColors';

const MARK_HEIGHT_PT = 10;

type Props = { layer: Layer; timing: SequenceTiming };

/** The name of a layer over a mark for each of its hits. */
export const LayerStrip = memo(function LayerStrip({ layer, timing }: Props): ReactElement {
  const styles = useStyles();
  const { width, onLayout } = useLayoutSize();

  return (
    <View style={styles.strip} onLayout={onLayout}>
      <AppText variant="caption" color="secondaryText" style={styles.name}>
        {getLayerName(layer)}
      </AppText>
      <Svg width={width} height={MARK_HEIGHT_PT}>
        <Path
          d={buildHitMarksPath(layer, timing, width, MARK_HEIGHT_PT / 2)}
          stroke={getLayerColor(layer.index)}
          strokeWidth={MARK_HEIGHT_PT}
        />
      </Svg>
    </View>
  );
});

const useStyles = createStylesHook((colors) => ({
  strip: {
    gap: 2,
    paddingTop: 3,
    paddingBottom: 5,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: colors.control,
  },
  name: { paddingHorizontal: 6 },
}));
