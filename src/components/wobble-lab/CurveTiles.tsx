import { chunk } from 'es-toolkit';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { AppText } from '@/src/components/primitives/AppText';
import { Touchable } from '@/src/components/primitives/Touchable';
import { useHaptics } from '@/src/hooks/useHaptics';
import type { BassCharacter, BeatRate } from '@/src/storage/records/bassRecipe';
import { listPulses } from '@/src/synth/bass/pulses';
import { createStylesHook } from '@/src/theme/createStylesHook';
import { RADIUS } from '@/src/theme/tokens';
import { useColors } from '@/src/theme/useColors';

import { buildMovementPath } from './movementPath';

const CURVE_WIDTH_PT = 36;
const CURVE_HEIGHT_PT = 14;
const BASELINE_PATH = `M0 ${CURVE_HEIGHT_PT}h${CURVE_WIDTH_PT}v1H0z`;

export type CurveTile<Value> = {
  value: Value;
  label: string;
  description: string;
  /** From `buildTilePath`. */
  path: string;
  color?: string;
  isDisabled?: boolean;
};

type Props<Value> = {
  /** The accessible name of the group. */
  label: string;
  tiles: readonly CurveTile<Value>[];
  columnCount: number;
  value: Value | null;
  onChange(value: Value): void;
};

export function buildTilePath(character: BassCharacter, rates: readonly BeatRate[]): string {
  const pulses = listPulses({ character, vowel: 0, beats: rates.map((rate) => ({ rate })) });
  const beatWidth = CURVE_WIDTH_PT / rates.length;
  return (
    buildMovementPath(pulses, { startBeat: 0, beatWidth, height: CURVE_HEIGHT_PT }) + BASELINE_PATH
  );
}

/** A grid of radio buttons, each with a small drawing of the movement that it gives. */
export function CurveTiles<Value>({
  label,
  tiles,
  columnCount,
  value,
  onChange,
}: Props<Value>): ReactElement {
  const colors = useColors();
  const styles = useStyles();
  const playHaptic = useHaptics();

  function renderTile(tile: CurveTile<Value>): ReactElement {
    const isSelected = tile.value === value;
    return (
      <Touchable
        key={tile.label}
        accessibilityRole="radio"
        accessibilityLabel={tile.label}
        accessibilityHint={tile.description}
        aria-checked={isSelected}
        disabled={tile.isDisabled}
        style={[styles.tile, isSelected && styles.selected]}
        onPress={() => {
          playHaptic('tick');
          onChange(tile.value);
        }}>
        <Svg width={CURVE_WIDTH_PT} height={CURVE_HEIGHT_PT + 1}>
          <Path
            d={tile.path}
            fill={isSelected ? colors.onFill : (tile.color ?? colors.secondaryText)}
          />
        </Svg>
        <AppText variant="pill" color={isSelected ? 'onFill' : 'text'} numberOfLines={1}>
          {tile.label}
        </AppText>
      </Touchable>
    );
  }

  return (
    <View accessibilityRole="radiogroup" accessibilityLabel={label} style={styles.grid}>
      {chunk(tiles, columnCount).map((rowTiles) => (
        <View key={rowTiles[0].label} style={styles.row}>
          {rowTiles.map(renderTile)}
        </View>
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  grid: { gap: 6 },
  row: { flexDirection: 'row', gap: 6 },
  tile: {
    flex: 1,
    minHeight: 48,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 3,
    borderRadius: RADIUS.group,
    backgroundColor: colors.control,
  },
  selected: { backgroundColor: colors.accentFill },
}));
