import type { ShapeRecipe } from '@/src/storage/records/shapeRecipe';
import { fadeCutEdges } from '@/src/synth/shape/cutEdges';
import { assertRecipeFitsInMemory, shapeAudio } from '@/src/synth/shape/shapeAudio';
import type { StereoAudio } from '@/src/synth/stereoAudio';
import { createSubtaskOptions, runJob, type TaskOptions } from '@/src/utils/job';

import { readSourceRange, type AudioSource } from './audioSource';

const READ_PROGRESS_FRACTION = 0.2;

/** Reads only the trimmed part of `source`, so the source itself may be of any length. */
export async function renderShape(
  source: AudioSource,
  recipe: ShapeRecipe,
  options: TaskOptions = {},
): Promise<StereoAudio> {
  assertRecipeFitsInMemory(recipe);
  const readOptions = createSubtaskOptions(options, 0, READ_PROGRESS_FRACTION);
  const part = await readSourceRange(source, recipe, readOptions);
  fadeCutEdges(part, recipe, source.frameCount);
  return runJob(shapeAudio(part, recipe), createSubtaskOptions(options, READ_PROGRESS_FRACTION, 1));
}
