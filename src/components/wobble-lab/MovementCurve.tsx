import { groupBy } from 'es-toolkit';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useLayoutSize } from '@/src/hooks/useLayoutSize';
import type { BassRecipe } from '@/src/storage/records/bassRecipe';
import { listPulses } from '@/src/synth/bass/pulses';
import { SPACING } from '@/src/theme/tokens';

import { CHARACTER_OPTIONS } from './labOptions';
import { buildMovementPath } from './movementPath';

const STROKE_PT = 2;

/** The room under the curve for the name of each beat's rate. */
export const RATE_LABEL_HEIGHT_PT = 20;

type Props = Pick<BassRecipe, 'beats' | 'character'> & { startBeat: number; beatCount: number };

/** Draws `beatCount` beats from `startBeat`, each pulse in the colour of its character. */
export const MovementCurve = memo(function MovementCurve({
  beats,
  character,
  startBeat,
  beatCount,
}: Props): ReactElement {
  const { width, height, onLayout } = useLayoutSize();
  const viewport = { startBeat, beatWidth: width / beatCount, height: height - STROKE_PT };
  const visiblePulses = listPulses({ beats, character, vowel: 0 }).filter(
    (pulse) => pulse.endBeat > startBeat && pulse.startBeat < startBeat + beatCount,
  );
  const pulsesByColor = groupBy(visiblePulses, (pulse) => CHARACTER_OPTIONS[pulse.character].color);

  return (
    <View aria-hidden style={styles.frame} onLayout={onLayout}>
      <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
        {Object.entries(pulsesByColor).map(([color, pulses]) => (
          <Path
            key={color}
            d={buildMovementPath(pulses, viewport)}
            transform={`translate(0 ${STROKE_PT / 2})`}
            fill={color}
            fillOpacity={0.3}
            stroke={color}
            strokeLinejoin="round"
            strokeWidth={STROKE_PT}
          />
        ))}
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  frame: {
    position: 'absolute',
    top: SPACING.md,
    right: 0,
    bottom: RATE_LABEL_HEIGHT_PT,
    left: 0,
    pointerEvents: 'none',
  },
});
