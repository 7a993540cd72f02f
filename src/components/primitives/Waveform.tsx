import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useLayoutSize } from '@/src/hooks/useLayoutSize';

import { BAR_WIDTH_PT, buildWaveformPath } from './waveformPath';

type Props = {
  peaks: ArrayLike<number>;
  /** The peak value that fills the height. */
  fullScale?: number;
  color: string;
  /** Must give the view a size. */
  style: StyleProp<ViewStyle>;
};

export function Waveform({ peaks, fullScale = 1, color, style }: Props): ReactElement {
  const { width, height, onLayout } = useLayoutSize();
  const path = useMemo(
    () => buildWaveformPath(peaks, fullScale, width, height),
    [peaks, fullScale, width, height],
  );

  return (
    <View aria-hidden style={[styles.frame, style]} onLayout={onLayout}>
      <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
        <Path d={path} stroke={color} strokeWidth={BAR_WIDTH_PT} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ frame: { pointerEvents: 'none' } });
