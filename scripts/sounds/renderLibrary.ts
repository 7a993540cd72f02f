import type { Pack } from '@/src/storage/records/pack';

import { createPack } from './packRecipe';
import { DEEP_DUB_PACK } from './packs/deepDub';
import { DUBSTEP_PACK } from './packs/dubstep';
import { HIP_HOP_PACK } from './packs/hipHop';
import { MELODIC_DUBSTEP_PACK } from './packs/melodicDubstep';
import { RIDDIM_PACK } from './packs/riddim';
import { TRIP_HOP_PACK } from './packs/tripHop';
import { BASS_RECIPES } from './recipes/basses';
import { DRUM_LOOP_RECIPES } from './recipes/drumLoops';
import { FX_RECIPES } from './recipes/fx';
import { HAT_RECIPES } from './recipes/hats';
import { KEYS_RECIPES } from './recipes/keys';
import { KICK_RECIPES } from './recipes/kicks';
import { MUSIC_LOOP_RECIPES } from './recipes/musicLoops';
import { PERCUSSION_RECIPES } from './recipes/percussion';
import { SNARE_RECIPES } from './recipes/snares';
import { VOICE_RECIPES } from './recipes/voices';
import { WOBBLE_RECIPES } from './recipes/wobbles';
import { renderSounds, type RenderedSound } from './renderSounds';

const SOUND_RECIPES = [
  ...KICK_RECIPES,
  ...SNARE_RECIPES,
  ...HAT_RECIPES,
  ...PERCUSSION_RECIPES,
  ...WOBBLE_RECIPES,
  ...BASS_RECIPES,
  ...VOICE_RECIPES,
  ...DRUM_LOOP_RECIPES,
  ...MUSIC_LOOP_RECIPES,
  ...FX_RECIPES,
  ...KEYS_RECIPES,
];

/** The first is the pack that a fresh install loads. */
const PACK_RECIPES = [
  DUBSTEP_PACK,
  DEEP_DUB_PACK,
  RIDDIM_PACK,
  MELODIC_DUBSTEP_PACK,
  HIP_HOP_PACK,
  TRIP_HOP_PACK,
];

/** Renders the built-in sounds and packs in memory. */
export function renderLibrary(): { sounds: RenderedSound[]; packs: Pack[] } {
  const sounds = renderSounds(SOUND_RECIPES);
  const samples = sounds.map(({ sample }) => sample);
  return { sounds, packs: PACK_RECIPES.map((recipe) => createPack(recipe, samples)) };
}
