import type { ReactElement } from 'react';
import { View } from 'react-native';

import { resolveSelection } from '@/src/audio/plan/selection';
import type { RulerTick } from '@/src/components/editor-shared/rulerTicks';
import { getSpanFrames, bindFrameHandle } from '@/src/components/editor-shared/viewport';
import type { HandleBinding } from '@/src/components/primitives/DragHandle';
import { RangeHandles } from '@/src/components/primitives/RangeHandles';
import { useHaptics } from '@/src/hooks/useHaptics';
import type { Sequence } from '@/src/storage/records/sequence';
import type { FrameRange } from '@/src/synth/frameRange';
import { convertFramesToMs, FALLBACK_BPM } from '@/src/synth/musicalTime';
import { createStylesHook } from '@/src/theme/createStylesHook';
import { SPACING, TOUCH_TARGET_PT } from '@/src/theme/tokens';
import { useColors } from '@/src/theme/useColors';

import { ClipMarks } from './ClipMarks';
import { GridLines } from './GridLines';
import { PlanWaveform } from './PlanWaveform';
import { getNudgeMs, moveSelectionEdge, type SnapRules } from './snapping';
import { TRACK_MARGIN_PT } from './trackLayout';
import type { SelectionEdge } from '../selectionDraft';
import type { Mix } from '../useMix';
import type { TrimForm } from '../useTrimForm';

type Props = {
  sequence: Sequence;
  viewport: FrameRange;
  trackWidth: number;
  ticks: readonly RulerTick[];
  mix: Mix;
  trimForm: TrimForm;
};

/** The waveform of the whole mix, with its clip marks and the selection handles. */
export function MixLane({
  sequence,
  viewport,
  trackWidth,
  ticks,
  mix,
  trimForm,
}: Props): ReactElement {
  const colors = useColors();
  const styles = useStyles();
  const playHaptic = useHaptics();
  const { selection, snapUnit } = trimForm;
  const { startFrame, endFrame } = resolveSelection(selection, sequence);
  const snapRules: SnapRules = {
    unit: snapUnit,
    bpm: sequence.bpm ?? FALLBACK_BPM,
    lengthMs: sequence.lengthMs,
    viewportMs: convertFramesToMs(getSpanFrames(viewport)),
  };

  function moveEdge(edge: SelectionEdge, timeMs: number): void {
    const movedSelection = moveSelectionEdge(selection, edge, timeMs, snapRules);
    if (movedSelection === selection) {
      return;
    }
    trimForm.setSelection(movedSelection);
    if (snapUnit !== 'off') {
      playHaptic('light');
    }
  }

  function bindEdge(edge: SelectionEdge, label: string, frame: number): HandleBinding {
    const onMove = (targetFrame: number): void => moveEdge(edge, convertFramesToMs(targetFrame));
    return {
      ...bindFrameHandle(viewport, { label, frame, onMove }),
      onStep: (direction) => moveEdge(edge, selection[edge] + direction * getNudgeMs(snapRules)),
    };
  }

  return (
    <View style={styles.band}>
      <View testID="mix-lane" style={styles.track}>
        <GridLines ticks={ticks} />
        <View style={styles.waveform}>
          <PlanWaveform
            plan={mix.plan}
            measurePeaks={mix.measurePeaks}
            viewport={viewport}
            trackWidth={trackWidth}
            color={colors.placeholder}
            minFullScale={1}
          />
        </View>
        <RangeHandles
          start={bindEdge('startMs', 'Start handle', startFrame)}
          end={bindEdge('endMs', 'End handle', endFrame)}
        />
        {mix.levels.value && (
          <ClipMarks
            ranges={mix.levels.value.clippedRanges}
            viewport={viewport}
            trackWidth={trackWidth}
          />
        )}
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  // The scrim outside the selection has the colour of `screen`, so on it the waveform only fades.
  band: { flex: 1, minHeight: TOUCH_TARGET_PT, backgroundColor: colors.screen },
  track: { flex: 1, marginHorizontal: TRACK_MARGIN_PT },
  waveform: { flex: 1, paddingVertical: SPACING.sm },
}));
