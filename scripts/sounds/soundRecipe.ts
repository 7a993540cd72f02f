import type { BassRecipe } from '@/src/storage/records/bassRecipe';
import type { NoteName } from '@/src/storage/records/musicalKey';
import type { SampleFamily } from '@/src/storage/records/sample';

import { getPitchClassName } from './notation';
import type { Patch } from './synthesis/patch';

type SoundMetadata = {
  /** Also determines the sample's id, its file name and its random seed. */
  name: string;
  family: SampleFamily;
  key?: NoteName;
  bpm?: number;
};

export type PatchSoundRecipe = SoundMetadata & {
  patch: Patch;
  /** Makes the sound a loop of this length. The rest of the patch is folded onto its start. */
  loopFrames?: number;
};

export type SoundRecipe = PatchSoundRecipe | (SoundMetadata & { bass: BassRecipe });

type NamedBassRecipes = readonly { name: string; recipe: BassRecipe }[];

export function createBassSounds(recipes: {
  wobbles: NamedBassRecipes;
  basses: NamedBassRecipes;
}): SoundRecipe[] {
  return (['wobbles', 'basses'] as const).flatMap((family) =>
    recipes[family].map(({ name, recipe }) => ({
      name,
      family,
      key: getPitchClassName(recipe.midiNote),
      bpm: family === 'wobbles' ? recipe.bpm : undefined,
      bass: recipe,
    })),
  );
}
