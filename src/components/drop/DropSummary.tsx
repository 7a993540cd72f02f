import type { ReactElement } from 'react';
import { View } from 'react-native';

import { PAD_COLORS } from '@/constants/padColors';
import type { MixSource } from '@/src/audio/mixer/mixSource';
import { AppText } from '@/src/components/primitives/AppText';
import { describeTiming } from '@/src/components/timing/describeTiming';
import { TrackOverview } from '@/src/components/track/TrackOverview';
import type { TrackPreview } from '@/src/components/track/useTrackPreview';
import type { Sequence } from '@/src/storage/records/sequence';

import { LayerStrip } from './LayerStrip';

const SECTION_COLORS = [PAD_COLORS.teal, PAD_COLORS.orange, PAD_COLORS.purple];

type Props = { track: Sequence; versionNumber: number; source: MixSource; preview: TrackPreview };

export function DropSummary({ track, versionNumber, source, preview }: Props): ReactElement {
  const sections = (track.sections ?? []).map((section, index) => ({
    ...section,
    color: SECTION_COLORS[index],
  }));

  return (
    <>
      <View accessible aria-live="polite">
        <AppText variant="headline">{track.name}</AppText>
        <AppText variant="subtitle" color="secondaryText">
          Version {versionNumber} · {describeTiming(track)}
        </AppText>
      </View>
      <TrackOverview track={track} sections={sections} source={source} preview={preview}>
        {track.layers.map((layer) => (
          <LayerStrip key={layer.id} layer={layer} timing={track} />
        ))}
      </TrackOverview>
      <AppText variant="subtitle" color="secondaryText">
        Tap a section to play from there. Saving makes a new sequence with these layers, and your
        loop stays as it is.
      </AppText>
    </>
  );
}
