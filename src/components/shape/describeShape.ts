import { capitalize, compact, round } from 'es-toolkit';

import { EFFECT_NAMES } from '@/src/storage/records/shapeRecipe';
import { BEATS_PER_BAR } from '@/src/synth/musicalTime';
import { countSampleFrames, type ShapeDraft } from '@/src/synth/shape/recipeRules';
import { formatBpm } from '@/src/utils/formatBpm';
import { formatCount } from '@/src/utils/formatters';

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

/** "2 bars" for whole bars, and "3 beats" otherwise. */
export function formatBeatCount(beatCount: number): string {
  return beatCount % BEATS_PER_BAR === 0
    ? formatCount(beatCount / BEATS_PER_BAR, 'bar')
    : formatCount(round(beatCount, 2), 'beat');
}

export function formatSemitones(semitones: number): string {
  return `${formatSignedNumber(semitones)} ${Math.abs(semitones) === 1 ? 'semitone' : 'semitones'}`;
}

export function formatSignedNumber(value: number): string {
  return value > 0 ? `+${value}` : String(value).replace('-', '−');
}
