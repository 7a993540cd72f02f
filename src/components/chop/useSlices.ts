import { clamp } from 'es-toolkit';
import { useMemo, useState } from 'react';

import type { FrameRange } from '@/src/synth/frameRange';
import {
  createEqualMarkers,
  createTransientMarkers,
  getMarkerBounds,
  getSliceRanges,
  type Markers,
} from '@/src/synth/shape/chop';
import type { Transient } from '@/src/synth/shape/detectTransients';

export type CutRule = { method: 'equal' | 'transients'; sliceCount: number };

export type Slices = {
  rule: CutRule;
  markers: Markers;
  ranges: FrameRange[];
  selectedIndex: number;
  hasMovedMarkers: boolean;
  /** Places the markers afresh. */
  applyRule(rule: CutRule): void;
  selectSlice(index: number): void;
  /** Selects the slice at `index`, and moves its start as near to `frame` as its neighbours allow. */
  moveMarker(index: number, frame: number): void;
};

export function useSlices(
  frameCount: number,
  transients: readonly Transient[],
  initialSliceCount: number,
): Slices {
  const [rule, setRule] = useState<CutRule>({ method: 'equal', sliceCount: initialSliceCount });
  const [movedMarkers, setMovedMarkers] = useState<Markers | null>(null);
  const [selectedIndex, selectSlice] = useState(0);
  const ruleMarkers = useMemo(
    () =>
      rule.method === 'equal'
        ? createEqualMarkers(frameCount, rule.sliceCount)
        : createTransientMarkers(transients, frameCount, rule.sliceCount),
    [rule, frameCount, transients],
  );
  const markers = movedMarkers ?? ruleMarkers;

  return {
    rule,
    markers,
    ranges: getSliceRanges(markers, frameCount),
    selectedIndex,
    hasMovedMarkers: movedMarkers !== null,
    selectSlice,
    applyRule(nextRule) {
      setRule(nextRule);
      setMovedMarkers(null);
      selectSlice(0);
    },
    moveMarker(index, frame) {
      const { minFrame, maxFrame } = getMarkerBounds(markers, index, frameCount);
      const movedFrame = clamp(frame, minFrame, maxFrame);
      selectSlice(index);
      setMovedMarkers(
        markers.map((marker, markerIndex) => (markerIndex === index ? movedFrame : marker)),
      );
    },
  };
}
