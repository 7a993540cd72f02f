import { delay } from 'es-toolkit';
import { useCallback, useEffect, useEffectEvent, useState } from 'react';

import type { AudioSource } from '@/src/audio/source/audioSource';
import { renderShape } from '@/src/audio/source/renderShape';
import { useTaskResult, type TaskResult } from '@/src/hooks/useTaskResult';
import type { ShapeRecipe } from '@/src/storage/records/shapeRecipe';
import type { StereoAudio } from '@/src/synth/stereoAudio';
import type { TaskOptions } from '@/src/utils/job';

/** A drag changes the recipe on every frame, so rendering waits for a pause. */
const RENDER_DELAY_MS = 90;

/** Renders `recipe` in memory, and calls `onEditRendered` with the result of each change to it. */
export function useShapedAudio(
  source: AudioSource,
  recipe: ShapeRecipe,
  onEditRendered: (audio: StereoAudio) => void,
): TaskResult<StereoAudio> {
  const [initialRecipe] = useState(recipe);
  const renderAudio = useCallback(
    async (options: TaskOptions) => {
      await delay(RENDER_DELAY_MS, { signal: options.signal });
      return renderShape(source, recipe, options);
    },
    [source, recipe],
  );
  const result = useTaskResult(renderAudio);

  const handleRendered = useEffectEvent((audio: StereoAudio | undefined) => {
    if (audio && recipe !== initialRecipe) {
      onEditRendered(audio);
    }
  });
  useEffect(() => handleRendered(result.value), [result.value]);
  return result;
}
