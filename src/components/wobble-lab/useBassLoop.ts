import { useCallback, useState } from 'react';

import { useAudioPreview } from '@/src/components/sound/useAudioPreview';
import { useRenderedAudio } from '@/src/components/sound/useRenderedAudio';
import { useApp } from '@/src/hooks/useApp';
import { type TaskResult } from '@/src/hooks/useTaskResult';
import type { BassRecipe } from '@/src/storage/records/bassRecipe';
import { renderBass } from '@/src/synth/bass/renderBass';
import type { StereoAudio } from '@/src/synth/stereoAudio';
import { runJob, type TaskOptions } from '@/src/utils/job';

type BassLoop = {
  rendering: TaskResult<StereoAudio>;
  isPlaying: boolean;
  getPositionFrame(): number;
  togglePlayback(): void;
};

/** Renders each `recipe` in memory and loops it, until the user stops the loop. */
export function useBassLoop(recipe: BassRecipe, gain: number): BassLoop {
  const { transport } = useApp();
  const { isPlaying, playAudio, replaceAudio, stopAudio, getPositionFrame } = useAudioPreview(gain);
  const [isStoppedByUser, setIsStoppedByUser] = useState(false);
  const renderAudio = useCallback(
    (options: TaskOptions) => runJob(renderBass(recipe), options),
    [recipe],
  );
  const rendering = useRenderedAudio(renderAudio, handleRendered);

  function startLoop(audio: StereoAudio): void {
    // The loop has its own origin, so it would be out of time with a running sequence.
    transport.stop();
    playAudio(audio, true);
  }

  function handleRendered(audio: StereoAudio): void {
    if (isPlaying) {
      replaceAudio(audio, true);
    } else if (!isStoppedByUser) {
      startLoop(audio);
    }
  }

  function togglePlayback(): void {
    setIsStoppedByUser(isPlaying);
    if (isPlaying) {
      stopAudio();
    } else if (rendering.value) {
      startLoop(rendering.value);
    }
  }

  return { rendering, isPlaying, getPositionFrame, togglePlayback };
}
