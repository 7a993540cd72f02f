import { compact } from 'es-toolkit';
import { memo, useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { planLayers, type PlanSettings } from '@/src/audio/plan/planSequence';
import { AppText } from '@/src/components/primitives/AppText';
import { Touchable } from '@/src/components/primitives/Touchable';
import { useSamples } from '@/src/hooks/useLibrary';
import { getLayerName } from '@/src/recording/layerName';
import type { Layer } from '@/src/storage/records/sequence';
import type { FrameRange } from '@/src/synth/frameRange';
import { applyOpacity } from '@/src/theme/applyOpacity';
import { createStylesHook } from '@/src/theme/createStylesHook';
import { getLayerColor } from '@/src/theme/layerColors';
import { RADIUS, SPACING } from '@/src/theme/tokens';
import { useColors } from '@/src/theme/useColors';
import { formatPercent } from '@/src/utils/formatters';

import { PlanWaveform } from './PlanWaveform';
import { TRACK_MARGIN_PT } from './trackLayout';
import type { MeasurePeaks } from '../useMix';

/** One layer is much quieter than the mix, so its lane is magnified. */
const MIN_FULL_SCALE = 0.35;
const SELECTED_TINT_OPACITY = 0.12;

type Props = {
  layer: Layer;
  settings: PlanSettings;
  measurePeaks: MeasurePeaks;
  viewport: FrameRange;
  trackWidth: number;
  height: number;
  isAudible: boolean;
  isSelected: boolean;
  onPress(layerId: string): void;
};

export const LayerLane = memo(function LayerLane({
  layer,
  settings,
  height,
  isAudible,
  isSelected,
  onPress,
  ...waveformProps
}: Props): ReactElement {
  const colors = useColors();
  const styles = useStyles();
  const samples = useSamples();
  const plan = useMemo(() => planLayers([layer], settings, samples), [layer, settings, samples]);
  const name = getLayerName(layer);
  const details = listLayerDetails(layer);
  const color = getLayerColor(layer.index);
  const tint = applyOpacity(color, SELECTED_TINT_OPACITY);

  return (
    <Touchable
      accessibilityRole="radio"
      accessibilityLabel={compact([name, layer.isSolo && 'Solo', ...details]).join(', ')}
      aria-checked={isSelected}
      style={[styles.lane, { height }]}
      onPress={() => onPress(layer.id)}>
      {isSelected && (
        <View style={[styles.outline, { borderColor: color, backgroundColor: tint }]} />
      )}
      <View style={styles.heading}>
        <AppText variant="caption" numberOfLines={1} style={styles.name}>
          {name}
        </AppText>
        {layer.isSolo && (
          <AppText variant="caption" color="onBright" style={styles.soloBadge}>
            Solo
          </AppText>
        )}
        <AppText variant="caption" color="placeholder" style={styles.details}>
          {details.join(' · ')}
        </AppText>
      </View>
      <PlanWaveform
        {...waveformProps}
        plan={plan}
        color={isAudible ? color : colors.track}
        minFullScale={MIN_FULL_SCALE}
      />
    </Touchable>
  );
});

/** Lists the settings that differ from their defaults. */
function listLayerDetails({ isMuted, volume = 1, grid, swing = 0 }: Layer): string[] {
  const isSwung = grid !== undefined && !grid.endsWith('T') && swing > 0;
  return compact([
    isMuted && 'Muted',
    volume < 1 && formatPercent(volume),
    grid,
    isSwung && 'Swing',
  ]);
}

const useStyles = createStylesHook((colors) => ({
  lane: {
    gap: 2,
    paddingHorizontal: TRACK_MARGIN_PT,
    paddingVertical: SPACING.xs,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: colors.separator,
  },
  outline: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: SPACING.xs,
    right: SPACING.xs,
    borderWidth: 2,
    borderRadius: RADIUS.group,
  },
  heading: { flexDirection: 'row', gap: 6, paddingLeft: SPACING.xs },
  name: { flexShrink: 1, fontWeight: '600' },
  details: { flexShrink: 0 },
  soloBadge: {
    paddingHorizontal: SPACING.xs,
    borderRadius: 3,
    backgroundColor: colors.selection,
    overflow: 'hidden',
  },
}));
