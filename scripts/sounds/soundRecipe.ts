import type { BassRecipe } from '@/src/storage/records/bassRecipe';
import type { NoteName } from '@/src/storage/records/musicalKey';
import type { SampleFamily } from '@/src/storage/records/sample';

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
