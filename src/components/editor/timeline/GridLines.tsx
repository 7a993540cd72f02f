import { partition } from 'es-toolkit';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { RulerTick } from '@/src/components/editor-shared/rulerTicks';
import { useLayoutSize } from '@/src/hooks/useLayoutSize';
import { useColors } from '@/src/theme/useColors';

type Props = { ticks: readonly RulerTick[] };

/** A line down its parent for each tick. Labelled ticks are stronger. */
export const GridLines = memo(function GridLines({ ticks }: Props): ReactElement {
  const colors = useColors();
  const { width, height, onLayout } = useLayoutSize();
  const [majorTicks, minorTicks] = partition(ticks, ({ label }) => label !== null);
  const buildPath = (lineTicks: RulerTick[]): string =>
    lineTicks.map(({ x }) => `M${x.toFixed(1)} 0V${height}`).join('');

  return (
    <View aria-hidden style={StyleSheet.absoluteFill} onLayout={onLayout}>
      <Svg width={width} height={height}>
        <Path d={buildPath(majorTicks)} stroke={colors.separator} strokeOpacity={0.55} />
        <Path d={buildPath(minorTicks)} stroke={colors.separator} strokeOpacity={0.25} />
      </Svg>
    </View>
  );
});
