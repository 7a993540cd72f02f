import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { FrameRange } from '@/src/synth/frameRange';
import { useColors } from '@/src/theme/useColors';

import { locateRange } from './trackLayout';

const MARK_HEIGHT_PT = 5;
const MIN_MARK_WIDTH_PT = 2;

type Props = { ranges: readonly FrameRange[]; viewport: FrameRange; trackWidth: number };

/** A red mark along the top of its parent wherever the mix clips. */
export const ClipMarks = memo(function ClipMarks({
  ranges,
  viewport,
  trackWidth,
}: Props): ReactElement {
  const colors = useColors();
  const path = ranges
    .map((range) => locateRange(range, viewport, trackWidth))
    .filter(({ width }) => width > 0)
    .map(
      ({ left, width }) => `M${left} ${MARK_HEIGHT_PT / 2}h${Math.max(MIN_MARK_WIDTH_PT, width)}`,
    )
    .join('');

  return (
    <Svg width={trackWidth} height={MARK_HEIGHT_PT} style={styles.marks}>
      <Path testID="clip-marks" d={path} stroke={colors.danger} strokeWidth={MARK_HEIGHT_PT} />
    </Svg>
  );
});

const styles = StyleSheet.create({
  marks: { position: 'absolute', top: 2, pointerEvents: 'none' },
});
