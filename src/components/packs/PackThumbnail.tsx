import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { G, Path, Rect } from 'react-native-svg';

import { BAR_WIDTH_PT, buildWaveformPath } from '@/src/components/primitives/waveformPath';
import { useSamples } from '@/src/hooks/useLibrary';
import type { PadAssignment } from '@/src/storage/records/pack';
import { THUMBNAIL_FULL_SCALE } from '@/src/storage/records/sample';
import { useColors } from '@/src/theme/useColors';

// Lengths are in the units of the view box.
const COLUMN_COUNT = 4;
const PAD_SIZE = 20;
const PAD_PITCH = 22;
const WAVEFORM_SIZE = 15;
const WAVEFORM_INSET = (PAD_SIZE - WAVEFORM_SIZE) / 2;
const GRID_SIZE = (COLUMN_COUNT - 1) * PAD_PITCH + PAD_SIZE;

type Props = { pads: readonly PadAssignment[]; size: number };

/** The sixteen pads in miniature, each with its colour and the outline of its sound. */
export const PackThumbnail = memo(function PackThumbnail({ pads, size }: Props): ReactElement {
  const colors = useColors();
  const samples = useSamples();

  function renderPad({ padIndex, sampleId, color }: PadAssignment): ReactElement {
    const sample = sampleId === null ? undefined : samples.get(sampleId);
    const x = (padIndex % COLUMN_COUNT) * PAD_PITCH;
    const y = Math.floor(padIndex / COLUMN_COUNT) * PAD_PITCH;
    return (
      <G key={padIndex} transform={`translate(${x} ${y})`}>
        <Rect
          width={PAD_SIZE}
          height={PAD_SIZE}
          rx={4}
          fill={sample ? color : colors.track}
          fillOpacity={0.3}
        />
        {sample && (
          <Path
            d={buildWaveformPath(sample.peaks, THUMBNAIL_FULL_SCALE, WAVEFORM_SIZE, WAVEFORM_SIZE)}
            stroke={color}
            strokeWidth={BAR_WIDTH_PT}
            transform={`translate(${WAVEFORM_INSET} ${WAVEFORM_INSET})`}
          />
        )}
      </G>
    );
  }

  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox={`0 0 ${GRID_SIZE} ${GRID_SIZE}`}>
        {pads.map(renderPad)}
      </Svg>
    </View>
  );
});
