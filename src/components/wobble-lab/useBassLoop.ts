import { delay } from 'es-toolkit';
import { useCallback, useEffect, useEffectEvent, useState } from 'react';

import { useApp } from '@/src/hooks/useApp';
import { useTaskResult, type TaskResult } from '@/src/hooks/useTaskResult';
import type { BassRecipe } from '@/src/storage/records/bassRecipe';
import { renderBass } from '@/src/synth/bass/renderBass';
import type { StereoAudio } from '@/src/synth/stereoAudio';
import { runJob, type TaskOptions } from '@/src/utils/job';

import { useAudioPreview } from '../shape/useAudioPreview';

/** A drag changes the recipe on every frame, so rendering waits for a pause. */
const RENDER_DELAY_MS = 40;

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
    async (options: TaskOptions) => {
      await delay(RENDER_DELAY_MS, { signal: options.signal });
      return runJob(renderBass(recipe), options);
    },
    [recipe],
  );
  const rendering = useTaskResult(renderAudio);

  function startLoop(audio: StereoAudio): void {
    // The loop has its own origin, so it would be out of time with a running sequence.
    transport.stop();
    playAudio(audio, true);
  }

  const handleRendered = useEffectEvent((audio: StereoAudio) => {
    if (isPlaying) {
      replaceAudio(audio, true);
    } else if (!isStoppedByUser) {
      startLoop(audio);
    }
  });
  useEffect(() => {
    if (rendering.value) {
      handleRendered(rendering.value);
    }
  }, [rendering.value]);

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
