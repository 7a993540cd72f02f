import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Selection } from '@/src/audio/plan/selection';
import { resolveSelection } from '@/src/audio/plan/selection';
import { getSequenceLengthFrames } from '@/src/audio/plan/timing';
import { RulerLabels } from '@/src/components/editor-shared/RulerLabels';
import type { RulerTick } from '@/src/components/editor-shared/rulerTicks';
import type { Sequence } from '@/src/storage/records/sequence';
import type { FrameRange } from '@/src/synth/frameRange';
import { createStylesHook } from '@/src/theme/createStylesHook';
import { RADIUS, TOUCH_TARGET_PT } from '@/src/theme/tokens';

import { SectionMarker } from './SectionMarker';
import { locateRange, TRACK_MARGIN_PT } from './trackLayout';

type Props = {
  sequence: Sequence;
  viewport: FrameRange;
  trackWidth: number;
  ticks: readonly RulerTick[];
  selection: Selection;
  onSectionPress(section: Selection): void;
};

/** Bar numbers or times, the sections, and a scroll indicator while the timeline is zoomed. */
export function Ruler({
  sequence,
  viewport,
  trackWidth,
  ticks,
  selection,
  onSectionPress,
}: Props): ReactElement {
  const styles = useStyles();
  const { sections = [] } = sequence;
  const wholeRange = { startFrame: 0, endFrame: getSequenceLengthFrames(sequence) };
  const indicatorBox = locateRange(viewport, wholeRange, trackWidth);

  return (
    <View style={[styles.ruler, sections.length > 0 && styles.withSections]}>
      <RulerLabels ticks={ticks} trackWidth={trackWidth} />
      {sections.map((section) => (
        <SectionMarker
          key={section.startMs}
          name={section.name}
          box={locateRange(resolveSelection(section, sequence), viewport, trackWidth)}
          isSelected={section.startMs === selection.startMs && section.endMs === selection.endMs}
          onPress={() => onSectionPress(section)}
        />
      ))}
      {indicatorBox.width < trackWidth && <View style={[styles.scrollIndicator, indicatorBox]} />}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  ruler: { justifyContent: 'flex-end', marginHorizontal: TRACK_MARGIN_PT },
  withSections: { height: TOUCH_TARGET_PT },
  scrollIndicator: {
    position: 'absolute',
    top: 0,
    minWidth: 6,
    height: 3,
    borderRadius: RADIUS.round,
    backgroundColor: colors.secondaryText,
    pointerEvents: 'none',
  },
}));
