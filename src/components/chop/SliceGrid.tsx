import { chunk } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { AppText } from '@/src/components/primitives/AppText';
import { Touchable } from '@/src/components/primitives/Touchable';
import { PADS_PER_ROW } from '@/src/storage/records/fields';
import type { PadAssignment } from '@/src/storage/records/pack';
import { convertFramesToMs } from '@/src/synth/musicalTime';
import { applyOpacity } from '@/src/theme/applyOpacity';
import { createStylesHook } from '@/src/theme/createStylesHook';
import { RADIUS, SPACING } from '@/src/theme/tokens';
import { formatLength } from '@/src/utils/formatters';

import type { Slices } from './useSlices';

const CELL_GAP_PT = 6;
const TALL_WINDOW_PT = 760;

type Props = {
  pads: readonly PadAssignment[];
  slices: Slices;
  firstPadIndex: number;
  color: string;
  onPressSlice(sliceIndex: number): void;
  onPressOtherPad(padIndex: number): void;
};

/** The sixteen pads as they will be: slices in colour, and the pads that are kept in grey. */
export function SliceGrid({
  pads,
  slices,
  firstPadIndex,
  color,
  onPressSlice,
  onPressOtherPad,
}: Props): ReactElement {
  const styles = useStyles();
  const isTallWindow = useWindowDimensions().height >= TALL_WINDOW_PT;

  function renderSlice(padIndex: number, sliceIndex: number): ReactElement {
    const { startFrame, endFrame } = slices.ranges[sliceIndex];
    const isSelected = sliceIndex === slices.selectedIndex;
    const backgroundColor = isSelected ? color : applyOpacity(color, 0.18);
    const textColor = isSelected ? 'onBright' : 'text';
    const name = slices.ranges.length > 1 ? `Slice ${sliceIndex + 1}` : 'New';
    return (
      <Touchable
        key={padIndex}
        accessibilityLabel={`${name}, on pad ${padIndex + 1}`}
        style={[styles.cell, { borderColor: color, backgroundColor }]}
        onPress={() => onPressSlice(sliceIndex)}>
        <AppText variant="pill" color={textColor} numberOfLines={1}>
          {name}
        </AppText>
        <AppText variant="caption" color={textColor}>
          {formatLength(convertFramesToMs(endFrame - startFrame))}
        </AppText>
      </Touchable>
    );
  }

  function renderOtherPad({ padIndex, sampleId, label }: PadAssignment): ReactElement {
    const content = sampleId === null ? 'Empty' : label;
    return (
      <Touchable
        key={padIndex}
        accessibilityLabel={`Move to pad ${padIndex + 1}, ${content}`}
        style={styles.cell}
        onPress={() => onPressOtherPad(padIndex)}>
        <AppText variant="pill" color="placeholder">
          {padIndex + 1}
        </AppText>
        <AppText variant="caption" color="placeholder" numberOfLines={1}>
          {content}
        </AppText>
      </Touchable>
    );
  }

  return (
    <View style={styles.grid}>
      {chunk(pads, PADS_PER_ROW).map((row) => (
        <View key={row[0].padIndex} style={[styles.row, isTallWindow && styles.tallRow]}>
          {row.map((pad) => {
            const sliceIndex = pad.padIndex - firstPadIndex;
            return slices.ranges[sliceIndex]
              ? renderSlice(pad.padIndex, sliceIndex)
              : renderOtherPad(pad);
          })}
        </View>
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  grid: { gap: CELL_GAP_PT },
  row: { flexDirection: 'row', gap: CELL_GAP_PT },
  tallRow: { minHeight: 60 },
  cell: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs / 2,
    borderWidth: 2,
    borderRadius: RADIUS.tool,
    borderColor: colors.control,
    backgroundColor: colors.control,
  },
}));
