import { capitalize, compact } from 'es-toolkit';

import { formatBeatCount } from '@/src/components/sound/formatBeatCount';
import { EFFECT_NAMES } from '@/src/storage/records/shapeRecipe';
import { countSampleFrames } from '@/src/synth/resample/resampleSpecs';
import type { ShapeDraft } from '@/src/synth/shape/recipeRules';
import { formatBpm } from '@/src/utils/formatters';

/** Names each tool that changes the sound. */
export function listShapeChanges({ source, recipe }: ShapeDraft): string[] {
  const { startFrame, endFrame, semitones, fitBeatCount, effects } = recipe;
  return compact([
    endFrame - startFrame < countSampleFrames(source) && 'Trimmed',
    recipe.isReversed && 'Reversed',
    semitones !== 0 && `Pitch ${formatSignedNumber(semitones)}`,
    fitBeatCount !== null && `${formatBeatCount(fitBeatCount)} at ${formatBpm(recipe.bpm)}`,
    recipe.fadeInFraction + recipe.fadeOutFraction > 0 && 'Faded',
    ...EFFECT_NAMES.map((name) => effects[name] && capitalize(effects[name].preset)),
    recipe.isNormalised && 'Normalised',
  ]);
}

export function formatSemitones(semitones: number): string {
  return `${formatSignedNumber(semitones)} ${Math.abs(semitones) === 1 ? 'semitone' : 'semitones'}`;
}

export function formatSignedNumber(value: number): string {
  return value > 0 ? `+${value}` : String(value).replace('-', '−');
}
