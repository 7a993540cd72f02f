import type { BassRecipe } from '@/src/storage/records/bassRecipe';
import { deriveBassTags } from '@/src/synth/bass/describeBass';
import { renderBass } from '@/src/synth/bass/renderBass';
import { runJob } from '@/src/utils/job';

import type { MadeSound } from './saveMadeSample';

export function createBassSound(name: string, recipe: BassRecipe): MadeSound {
  return {
    ...deriveBassTags(recipe),
    name,
    recipe,
    renderAudio: (options) => runJob(renderBass(recipe), options),
  };
}
