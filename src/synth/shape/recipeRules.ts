import { isEqual, minBy, round, union } from 'es-toolkit';

import { MAX_BPM, MIN_BPM } from '@/src/storage/records/fields';
import { NOTE_NAMES } from '@/src/storage/records/musicalKey';
import type { Sample, SampleMap } from '@/src/storage/records/sample';
import type { ShapeRecipe } from '@/src/storage/records/shapeRecipe';

import { convertSemitonesToRatio, SEMITONES_PER_OCTAVE } from '../blocks/pitch';
import { convertFramesToBeats, convertMsToFrames } from '../musicalTime';
import { MAX_IN_MEMORY_FRAMES } from './lengthLimit';
import { countPitchedFrames } from './shapeAudio';
import { countSampleFrames, type SampleLength } from '../resample/resampleSpecs';

const INITIAL_TRIM_FRAMES = convertMsToFrames(30_000);
const FIT_BEAT_COUNTS = [0.5, 1, 2, 4, 8, 12, 16, 24, 32, 48, 64, 128, 256];

/** A fit is offered if it changes the length by at most this factor. */
const MAX_FIT_RATIO = 2.5;

/** In beats. It absorbs frame rounding, so that a loop of whole beats stays exact. */
const WHOLE_BEAT_TOLERANCE = 0.02;

/** A recipe with the sample that it applies to. */
export type ShapeDraft = { source: Sample; recipe: ShapeRecipe };

/** Returns the recipe that leaves `source` as it is. */
export function createNeutralRecipe(
  source: SampleLength & Pick<Sample, 'id'>,
  bpm: number,
): ShapeRecipe {
  return {
    kind: 'shape',
    sourceSampleId: source.id,
    startFrame: 0,
    endFrame: countSampleFrames(source),
    isReversed: false,
    semitones: 0,
    bpm,
    fitBeatCount: null,
    fadeInFraction: 0,
    fadeOutFraction: 0,
    effects: {},
    isNormalised: false,
  };
}

export function isNeutralDraft({ source, recipe }: ShapeDraft): boolean {
  return isEqual(recipe, createNeutralRecipe(source, recipe.bpm));
}

/** Returns how `sample` was shaped, or null if it was not or its source is gone. */
function findShapeOrigin(sample: Sample, samples: SampleMap): ShapeDraft | null {
  const { recipe } = sample;
  if (recipe?.kind !== 'shape') {
    return null;
  }
  const source = samples.get(recipe.sourceSampleId);
  const hasValidTrim =
    source && recipe.startFrame < recipe.endFrame && recipe.endFrame <= countSampleFrames(source);
  return hasValidTrim ? { source, recipe } : null;
}

/** Reopens a shaped sample with its recipe. One over the length limit starts trimmed. */
export function createInitialDraft(sample: Sample, samples: SampleMap, bpm: number): ShapeDraft {
  const recipe = createNeutralRecipe(sample, bpm);
  const endFrame = recipe.endFrame > MAX_IN_MEMORY_FRAMES ? INITIAL_TRIM_FRAMES : recipe.endFrame;
  return findShapeOrigin(sample, samples) ?? { source: sample, recipe: { ...recipe, endFrame } };
}

/** Stretches `sample` to `bpm`. A fitted sample starts again from its source, to lose no quality. */
export function createFitDraft(
  sample: Sample & { bpm: number },
  samples: SampleMap,
  bpm: number,
): ShapeDraft {
  const origin = findShapeOrigin(sample, samples);
  if (origin && origin.recipe.fitBeatCount !== null) {
    return { ...origin, recipe: { ...origin.recipe, bpm } };
  }
  const beatCount = convertFramesToBeats(countSampleFrames(sample), sample.bpm);
  const wholeBeatCount = Math.max(1, Math.round(beatCount));
  const isWhole = Math.abs(beatCount - wholeBeatCount) < WHOLE_BEAT_TOLERANCE;
  const fitBeatCount = isWhole ? wholeBeatCount : beatCount;
  return { source: sample, recipe: { ...createNeutralRecipe(sample, bpm), fitBeatCount } };
}

/** Returns the lengths in beats to offer for a fit, ascending. It is never empty. */
export function listFitBeatCounts(recipe: ShapeRecipe): number[] {
  const beatCount = convertFramesToBeats(countPitchedFrames(recipe), recipe.bpm);
  const measureRatio = (count: number): number => Math.max(count / beatCount, beatCount / count);
  const nearestCount = minBy(FIT_BEAT_COUNTS, measureRatio);
  const counts = FIT_BEAT_COUNTS.filter(
    (count) => count === nearestCount || measureRatio(count) <= MAX_FIT_RATIO,
  );
  const chosenCounts = recipe.fitBeatCount === null ? [] : [recipe.fitBeatCount];
  return union(counts, chosenCounts).sort((first, second) => first - second);
}

/** Returns the family, key and tempo of the sound that `draft` makes. */
export function deriveSampleTags(draft: ShapeDraft): Pick<Sample, 'family' | 'key' | 'bpm'> {
  const { family, key } = draft.source;
  const noteIndex =
    key && (NOTE_NAMES.indexOf(key) + draft.recipe.semitones) % SEMITONES_PER_OCTAVE;
  return {
    family,
    key: noteIndex === undefined ? undefined : NOTE_NAMES.at(noteIndex),
    bpm: deriveBpm(draft),
  };
}

function deriveBpm({ source, recipe }: ShapeDraft): number | undefined {
  if (recipe.fitBeatCount !== null) {
    return recipe.bpm;
  }
  if (source.bpm === undefined) {
    return undefined;
  }
  // Half or double time is the same rhythm, which brings any pitch into the supported range.
  let bpm = source.bpm * convertSemitonesToRatio(recipe.semitones % SEMITONES_PER_OCTAVE);
  if (bpm > MAX_BPM) {
    bpm /= 2;
  } else if (bpm < MIN_BPM) {
    bpm *= 2;
  }
  return round(bpm, 2);
}
