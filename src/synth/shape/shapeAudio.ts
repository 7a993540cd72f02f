import { partition, sumBy } from 'es-toolkit';

import { EFFECT_NAMES, type ShapeRecipe } from '@/src/storage/records/shapeRecipe';
import { scaleProgress, type Job } from '@/src/utils/job';

import { convertDbToGain } from '../blocks/decibels';
import { applyFadeOut } from '../blocks/fades';
import { addScaled, applyGain, measurePeak } from '../blocks/gain';
import { processInSlices } from '../blocks/processor';
import { copyRange, viewRange } from '../frameRange';
import { convertBeatsToFrames } from '../musicalTime';
import { resampleAudio } from '../resample/resampleAudio';
import { countResampledFrames, createPitchSpec } from '../resample/resampleSpecs';
import { createStereoAudio, type StereoAudio } from '../stereoAudio';
import { CUT_FADE_OUT_FRAMES } from './cutEdges';
import { createEffectUnit, type EffectUnit } from './effectPresets';
import { assertFitsInMemory } from './lengthLimit';
import { stretchAudio } from './stretchAudio';

const NORMALISED_PEAK = convertDbToGain(-0.3);

/** One tool. It may change its input in place and return it. */
type Stage = (audio: StereoAudio) => Job<StereoAudio>;

/**
 * Applies every tool of `recipe` except the trim, which the caller makes by reading only that part
 * of the source. It may overwrite `part`.
 */
export function* shapeAudio(part: StereoAudio, recipe: ShapeRecipe): Job<StereoAudio> {
  assertRecipeFitsInMemory(recipe);
  const stages = listStages(recipe);
  let audio = part;
  for (const [index, stage] of stages.entries()) {
    audio = yield* scaleProgress(stage(audio), index / stages.length, (index + 1) / stages.length);
  }
  return audio;
}

export function assertRecipeFitsInMemory(recipe: ShapeRecipe): void {
  assertFitsInMemory(recipe.endFrame - recipe.startFrame, 'Trim it to a shorter part.');
  assertFitsInMemory(countPitchedFrames(recipe), 'Trim it, or raise its pitch.');
  assertFitsInMemory(countDryFrames(recipe), 'Fit it to fewer bars.');
}

export function countPitchedFrames({ startFrame, endFrame, semitones }: ShapeRecipe): number {
  return countResampledFrames(endFrame - startFrame, createPitchSpec(semitones));
}

/** Returns the length of the result without any delay or reverb tail. */
export function countDryFrames(recipe: ShapeRecipe): number {
  return recipe.fitBeatCount === null
    ? countPitchedFrames(recipe)
    : Math.max(1, convertBeatsToFrames(recipe.fitBeatCount, recipe.bpm));
}

function listStages(recipe: ShapeRecipe): Stage[] {
  const { isReversed, semitones, fadeInFraction, fadeOutFraction, isNormalised } = recipe;
  const isLoop = recipe.fitBeatCount !== null;
  const effects = EFFECT_NAMES.flatMap((name) => recipe.effects[name] ?? []);
  const [tailUnits, toneUnits] = partition(
    effects.map((effect) => createEffectUnit(effect, recipe.bpm)),
    (unit) => unit.tailFrames > 0,
  );

  const stages: Stage[] = [];
  if (isReversed) {
    stages.push(reverseAudio);
  }
  if (semitones !== 0) {
    stages.push((audio) => resampleAudio(audio, createPitchSpec(semitones)));
  }
  if (isLoop) {
    stages.push((audio) => stretchAudio(audio, countDryFrames(recipe)));
  }
  if (toneUnits.length > 0) {
    stages.push((audio) => applyEffects(audio, toneUnits));
  }
  if (fadeInFraction > 0 || fadeOutFraction > 0) {
    stages.push((audio) => applyCurvedFades(audio, fadeInFraction, fadeOutFraction));
  }
  if (tailUnits.length > 0) {
    stages.push((audio) => applyEffectsWithTail(audio, tailUnits));
  }
  if (tailUnits.length > 0 && isLoop) {
    stages.push((audio) => wrapTail(audio, countDryFrames(recipe)));
  }
  if (isNormalised || semitones !== 0 || effects.length > 0) {
    stages.push((audio) => adjustLevel(audio, isNormalised));
  }
  return stages;
}

function* reverseAudio(audio: StereoAudio): Job<StereoAudio> {
  const frameCount = audio.left.length;
  const reversed = createStereoAudio(frameCount);
  yield* processInSlices(audio, ({ left, right }, startFrame, endFrame) => {
    reversed.left.set(left.subarray(startFrame, endFrame).reverse(), frameCount - endFrame);
    reversed.right.set(right.subarray(startFrame, endFrame).reverse(), frameCount - endFrame);
  });
  // A reversed sound ends on its attack, which would click.
  applyFadeOut(reversed, CUT_FADE_OUT_FRAMES);
  return reversed;
}

/** The gain is the square of a linear ramp, which sounds even over a long fade. */
function* applyCurvedFades(
  audio: StereoAudio,
  fadeInFraction: number,
  fadeOutFraction: number,
): Job<StereoAudio> {
  yield* processInSlices(audio, ({ left, right }, startFrame, endFrame) => {
    const lastFrame = left.length - 1;
    const fadeInFrames = fadeInFraction * lastFrame;
    const fadeOutFrames = fadeOutFraction * lastFrame;
    for (let frame = startFrame; frame < endFrame; frame += 1) {
      const remainingFrames = lastFrame - frame;
      const rise = frame < fadeInFrames ? frame / fadeInFrames : 1;
      const fall = remainingFrames < fadeOutFrames ? remainingFrames / fadeOutFrames : 1;
      const gain = rise * rise * fall * fall;
      left[frame] *= gain;
      right[frame] *= gain;
    }
  });
  return audio;
}

function* applyEffects(audio: StereoAudio, units: readonly EffectUnit[]): Job<StereoAudio> {
  yield* processInSlices(audio, (_, startFrame, endFrame) => {
    units.forEach((unit) => unit.processRange(audio, startFrame, endFrame));
  });
  return audio;
}

function* applyEffectsWithTail(audio: StereoAudio, units: readonly EffectUnit[]): Job<StereoAudio> {
  const endFrame = audio.left.length + sumBy(units, (unit) => unit.tailFrames);
  const extended = yield* applyEffects(copyRange(audio, { startFrame: 0, endFrame }), units);
  applyFadeOut(extended, CUT_FADE_OUT_FRAMES);
  return extended;
}

/** Adds the tail onto the start, so that the loop keeps its exact length and repeats seamlessly. */
function* wrapTail(audio: StereoAudio, loopFrames: number): Job<StereoAudio> {
  const frameCount = audio.left.length;
  for (let passFrame = loopFrames; passFrame < frameCount; passFrame += loopFrames) {
    const pass = { startFrame: passFrame, endFrame: Math.min(frameCount, passFrame + loopFrames) };
    const job = processInSlices(viewRange(audio, pass), ({ left, right }, startFrame, endFrame) => {
      addScaled(audio.left.subarray(startFrame), left.subarray(startFrame, endFrame), 1);
      addScaled(audio.right.subarray(startFrame), right.subarray(startFrame, endFrame), 1);
    });
    yield* scaleProgress(job, pass.startFrame / frameCount, pass.endFrame / frameCount);
  }
  return viewRange(audio, { startFrame: 0, endFrame: loopFrames });
}

/** Normalises if asked to, or if the sound would otherwise clip. */
function* adjustLevel(audio: StereoAudio, isNormalised: boolean): Job<StereoAudio> {
  let peak = 0;
  const peakJob = processInSlices(audio, (_, startFrame, endFrame) => {
    peak = Math.max(peak, measurePeak(audio, startFrame, endFrame));
  });
  yield* scaleProgress(peakJob, 0, 0.5);

  if (peak >= 1 || (isNormalised && peak > 0)) {
    const gainJob = processInSlices(audio, (_, startFrame, endFrame) => {
      applyGain(audio, NORMALISED_PEAK / peak, startFrame, endFrame);
    });
    yield* scaleProgress(gainJob, 0.5, 1);
  }
  return audio;
}
