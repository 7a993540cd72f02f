import { renderShape } from '@/src/audio/source/renderShape';
import { runWithSampleSource } from '@/src/audio/source/sampleSource';
import type { AppStores } from '@/src/state/appStores';
import { MAX_BASS_NOTE, MIN_BASS_NOTE, type BassRecipe } from '@/src/storage/records/bassRecipe';
import type { NoteName } from '@/src/storage/records/musicalKey';
import type { Sample } from '@/src/storage/records/sample';
import { MAX_PITCH_SEMITONES } from '@/src/storage/records/shapeRecipe';
import { FALLBACK_BPM } from '@/src/synth/musicalTime';
import { getMidiNote, type NoteRange } from '@/src/synth/notes';
import {
  createFitDraft,
  createNeutralRecipe,
  deriveSampleTags,
} from '@/src/synth/shape/recipeRules';

import { createBassSound } from './createBassSound';
import type { MadeSound } from './saveMadeSample';

/** A sample's key has no octave, so its notes are named as if it were in this one. */
const NOMINAL_SAMPLE_OCTAVE = 3;

/** Makes one sample at other pitches. */
type Transposer = NoteRange & {
  sourceNote: number;
  createSound(name: string, midiNote: number): MadeSound;
};

/** A bass is synthesised again. Any other sample is pitched, from `fallbackKey` if it has no key. */
export function createTransposer(
  app: AppStores,
  sample: Sample,
  fallbackKey: NoteName,
): Transposer {
  return sample.recipe?.kind === 'bass'
    ? createBassTransposer(sample.recipe)
    : createSampleTransposer(app, sample, sample.key ?? fallbackKey);
}

function createBassTransposer(recipe: BassRecipe): Transposer {
  return {
    sourceNote: recipe.midiNote,
    minNote: MIN_BASS_NOTE,
    maxNote: MAX_BASS_NOTE,
    createSound: (name, midiNote) => createBassSound(name, { ...recipe, midiNote }),
  };
}

/** A rhythmic sample is also stretched, so that every note keeps its tempo. */
function createSampleTransposer(app: AppStores, source: Sample, noteName: NoteName): Transposer {
  const sourceNote = getMidiNote(noteName, NOMINAL_SAMPLE_OCTAVE);
  const { bpm } = source;
  const baseRecipe =
    bpm === undefined
      ? createNeutralRecipe(source, FALLBACK_BPM)
      : createFitDraft({ ...source, bpm }, new Map(), bpm).recipe;

  return {
    sourceNote,
    minNote: sourceNote - MAX_PITCH_SEMITONES,
    maxNote: sourceNote + MAX_PITCH_SEMITONES,
    createSound(name, midiNote) {
      const recipe = { ...baseRecipe, semitones: midiNote - sourceNote };
      return {
        ...deriveSampleTags({ source, recipe }),
        name,
        recipe,
        renderAudio: (options) =>
          runWithSampleSource(app.services, source, (audio) => renderShape(audio, recipe, options)),
      };
    },
  };
}
