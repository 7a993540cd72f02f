import { clamp } from 'es-toolkit';
import type { ReactElement } from 'react';

import type { AudioSource } from '@/src/audio/source/audioSource';
import { bindFrameHandle, getViewportFraction } from '@/src/components/editor-shared/viewport';
import type { HandleBinding } from '@/src/components/primitives/DragHandle';
import { Playhead } from '@/src/components/primitives/Playhead';
import { RangeHandles } from '@/src/components/primitives/RangeHandles';
import { SourceLane } from '@/src/components/sound/SourceLane';
import type { AudioPreview } from '@/src/components/sound/useAudioPreview';
import type { FrameRange } from '@/src/synth/frameRange';
import { countDryFrames } from '@/src/synth/shape/shapeAudio';
import { getTrimBounds } from '@/src/synth/shape/trimBounds';

import type { ShapePanelProps } from './panelProps';

type Props = ShapePanelProps & {
  source: AudioSource;
  viewport: FrameRange;
  color: string;
  preview: AudioPreview;
};

/** The source sound with a handle on each edge of the trim. */
export function TrimLane({
  source,
  viewport,
  color,
  preview,
  recipe,
  onChange,
}: Props): ReactElement {
  const dryFrameCount = countDryFrames(recipe);

  function bindEdge(edge: keyof FrameRange, label: string): HandleBinding {
    const { minFrame, maxFrame } = getTrimBounds(recipe, source.frameCount)[edge];
    return bindFrameHandle(viewport, {
      label,
      frame: recipe[edge],
      onMove: (frame) => onChange({ [edge]: clamp(frame, minFrame, maxFrame) }),
    });
  }

  function getPlayheadFraction(): number {
    const { startFrame, endFrame, isReversed } = recipe;
    const playedFraction = Math.min(1, preview.getPositionFrame() / dryFrameCount);
    const playedFrames = playedFraction * (endFrame - startFrame);
    return getViewportFraction(
      viewport,
      isReversed ? endFrame - playedFrames : startFrame + playedFrames,
    );
  }

  return (
    <SourceLane source={source} viewport={viewport} color={color}>
      <RangeHandles
        start={bindEdge('startFrame', 'Trim start')}
        end={bindEdge('endFrame', 'Trim end')}
      />
      {preview.isPlaying && <Playhead getFraction={getPlayheadFraction} />}
    </SourceLane>
  );
}
