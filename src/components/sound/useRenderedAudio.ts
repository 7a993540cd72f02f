import { useEffect, useEffectEvent } from 'react';

import { useTaskResult, type Task, type TaskResult } from '@/src/hooks/useTaskResult';
import type { StereoAudio } from '@/src/synth/stereoAudio';

/** A drag changes the recipe on every frame, so rendering waits for a pause. */
const DEBOUNCE_MS = 50;

/** Runs the memoised `renderAudio` whenever it changes, and passes each result to `onRendered`. */
export function useRenderedAudio(
  renderAudio: Task<StereoAudio>,
  onRendered: (audio: StereoAudio) => void,
): TaskResult<StereoAudio> {
  const rendering = useTaskResult(renderAudio, DEBOUNCE_MS);
  const handleRendered = useEffectEvent(onRendered);

  useEffect(() => {
    if (rendering.value) {
      handleRendered(rendering.value);
    }
  }, [rendering.value]);
  return rendering;
}
