import type { AppStores } from '@/src/state/appStores';
import { getCurrentPack, getPads } from '@/src/state/currentPads';
import { getCurrentBpm } from '@/src/state/currentSequence';
import type { BassRecipe } from '@/src/storage/records/bassRecipe';
import type { MusicalKey } from '@/src/storage/records/musicalKey';
import { createBassRecipe } from '@/src/synth/bass/createBassRecipe';
import { getMidiNote } from '@/src/synth/notes';

import { getBassPadSettings } from './saveBassToPad';

export type LabSession = {
  padIndex: number;
  recipe: BassRecipe;
  previewGain: number;
  packKey: MusicalKey | undefined;
};

/** Starts from the pad's recipe, or from a wobble on the pack's root, at the current tempo. */
export async function openLabSession(app: AppStores, padIndex: number): Promise<LabSession> {
  await app.launch.waitForLibrary();
  const padRecipe = app.samples.getRecord(getPads(app)[padIndex].sampleId)?.recipe;
  const packKey = getCurrentPack(app)?.key;
  const bpm = getCurrentBpm(app);
  const recipe =
    padRecipe?.kind === 'bass'
      ? { ...padRecipe, bpm }
      : createBassRecipe({
          character: 'classic',
          midiNote: getMidiNote(packKey?.root ?? 'F', 1),
          bpm,
          rates: ['1/8', '1/8', '1/8', '1/8'],
        });
  return { padIndex, recipe, previewGain: getBassPadSettings(app, padIndex).gain, packKey };
}
