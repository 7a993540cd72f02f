import { useMemo, type ReactElement } from 'react';

import { createMemorySource } from '@/src/audio/source/audioSource';
import { Playhead } from '@/src/components/primitives/Playhead';
import { SourceLane } from '@/src/components/sound/SourceLane';
import type { AudioPreview } from '@/src/components/sound/useAudioPreview';
import { createStereoAudio, type StereoAudio } from '@/src/synth/stereoAudio';

type Props = {
  /** Undefined until the first render of the recipe has finished. */
  audio: StereoAudio | undefined;
  color: string;
  preview: AudioPreview;
};

export function ResultLane({ audio, color, preview }: Props): ReactElement {
  const source = useMemo(() => createMemorySource(audio ?? createStereoAudio(1)), [audio]);
  const { frameCount } = source;

  return (
    <SourceLane source={source} viewport={{ startFrame: 0, endFrame: frameCount }} color={color}>
      {preview.isPlaying && (
        <Playhead getFraction={() => preview.getPositionFrame() / frameCount} />
      )}
    </SourceLane>
  );
}
