import type { AppRuntime } from '@/src/state/appRuntime';
import type { AppStores } from '@/src/state/appStores';
import { getPads } from '@/src/state/currentPads';
import type { BassCharacter, BassRecipe } from '@/src/storage/records/bassRecipe';
import { MAX_LABEL_LENGTH, type PadAssignment } from '@/src/storage/records/pack';
import { getBassTitle } from '@/src/synth/bass/describeBass';
import { formatMidiNote } from '@/src/synth/notes';
import { cleanName } from '@/src/utils/text';

import { createBassSound } from './createBassSound';
import { replacePads } from './replacePads';
import { runAction, type ActionResult } from './runAction';
import { saveMadeSample } from './saveMadeSample';

/** Leaves room for a kick and a snare, as the basses of the built-in packs do. */
const DEFAULT_BASS_GAIN = 0.32;

const DECAYING_CHARACTERS: readonly BassCharacter[] = ['808', 'pluck', 'stab', 'donk'];

/** Renders `recipe` as a sample, unless the library already has it, and puts it on the pad. */
export function saveBassToPad(
  app: AppRuntime,
  padIndex: number,
  recipe: BassRecipe,
): Promise<ActionResult> {
  return runAction(app, async () => {
    const name = `${getBassTitle(recipe)} ${formatMidiNote(recipe.midiNote)}`;
    const sound = createBassSound(name, recipe);
    const sample = await app.tasks.runTask('Saving the bass', (options) =>
      saveMadeSample(app, sound, options),
    );

    const pad = getPads(app)[padIndex];
    if (sample.id === pad.sampleId) {
      return;
    }
    const isSingleHit = sound.bpm === undefined && DECAYING_CHARACTERS.includes(recipe.character);
    const bassPad: PadAssignment = {
      padIndex,
      sampleId: sample.id,
      label: cleanName(name, MAX_LABEL_LENGTH),
      color: pad.color,
      mode: isSingleHit ? 'oneshot' : 'hold',
      ...getBassPadSettings(app, padIndex),
    };
    replacePads(app, [bassPad]);
  });
}

/** A pad keeps its gain and its choke only if they were set for another synthesised bass. */
export function getBassPadSettings(
  app: AppStores,
  padIndex: number,
): Pick<PadAssignment, 'gain' | 'choke'> {
  const { sampleId, gain, choke } = getPads(app)[padIndex];
  const hasBass = app.samples.getRecord(sampleId)?.recipe?.kind === 'bass';
  return hasBass ? { gain, choke } : { gain: DEFAULT_BASS_GAIN, choke: 'self' };
}
