import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import type { MixSource } from '@/src/audio/mixer/mixSource';
import { Playhead } from '@/src/components/primitives/Playhead';
import { Waveform } from '@/src/components/primitives/Waveform';
import { useLayoutSize } from '@/src/hooks/useLayoutSize';
import type { Sequence } from '@/src/storage/records/sequence';
import { createStylesHook } from '@/src/theme/createStylesHook';
import { RADIUS } from '@/src/theme/tokens';
import { useColors } from '@/src/theme/useColors';

import { SECTION_LABEL_PT, SectionBlock, type ColoredSection } from './SectionBlock';
import { useMixPeaks } from './useMixPeaks';
import type { TrackPreview } from './useTrackPreview';

const OVERVIEW_HEIGHT_PT = 96;

type Props = {
  track: Sequence;
  sections: readonly ColoredSection[];
  source: MixSource;
  preview: TrackPreview;
  /** Rows below the waveform, which the playhead also crosses. */
  children?: ReactNode;
};

/** The waveform of a whole track over its sections. A tap on a section plays from there. */
export function TrackOverview({ track, sections, source, preview, children }: Props): ReactElement {
  const colors = useColors();
  const styles = useStyles();
  const { width, onLayout } = useLayoutSize();
  const peaks = useMixPeaks(track, source);

  return (
    <View style={styles.frame} onLayout={onLayout}>
      <View style={styles.overview}>
        {sections.map((section) => (
          <SectionBlock
            key={section.startMs}
            section={section}
            pointsPerMs={width / track.lengthMs}
            onPress={() => preview.playFrom(section.startMs)}
          />
        ))}
        <Waveform peaks={peaks} color={colors.text} style={styles.waveform} />
      </View>
      {children}
      {preview.isPlaying && (
        <Playhead getFraction={() => preview.getPositionMs() / track.lengthMs} />
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  frame: { borderRadius: RADIUS.group, backgroundColor: colors.surface, overflow: 'hidden' },
  overview: { height: OVERVIEW_HEIGHT_PT },
  waveform: { flex: 1, marginTop: SECTION_LABEL_PT + 6, marginBottom: 6, opacity: 0.7 },
}));
