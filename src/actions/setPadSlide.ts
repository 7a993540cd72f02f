import type { AppRuntime } from '@/src/state/appRuntime';
import { getPads, updatePad } from '@/src/state/currentPads';
import type { BassRecipe } from '@/src/storage/records/bassRecipe';
import { SLIDE_RATES } from '@/src/storage/records/pack';
import type { Sample } from '@/src/storage/records/sample';
import { setAllRates } from '@/src/synth/bass/editRecipe';
import { UserFacingError } from '@/src/utils/errors';

import { createDerivedName } from './addMadeSamples';
import { createBassSound } from './createBassSound';
import { runAction, type ActionResult } from './runAction';
import { saveMadeSamples } from './saveMadeSample';

export function canSlide(sample: Sample | undefined): sample is Sample & { recipe: BassRecipe } {
  return sample?.family === 'wobbles' && sample.recipe?.kind === 'bass';
}

/** Enabling renders the wobble at each of `SLIDE_RATES`. The pad keeps its own sample. */
export function setPadSlide(
  app: AppRuntime,
  padIndex: number,
  isEnabled: boolean,
): Promise<ActionResult> {
  return runAction(app, async () => {
    if (!isEnabled) {
      updatePad(app, padIndex, { slideSampleIds: undefined });
      return;
    }

    const sample = app.samples.getRecord(getPads(app)[padIndex].sampleId);
    if (!canSlide(sample)) {
      throw new UserFacingError('Only a wobble can slide', {
        detail: 'Make one for this pad in the Wobble Lab.',
      });
    }
    const sounds = SLIDE_RATES.map((rate) =>
      createBassSound(createDerivedName(sample.name, rate), setAllRates(sample.recipe, rate)),
    );
    const samples = await app.tasks.runTask('Preparing the slide', (options) =>
      saveMadeSamples(app, sounds, options),
    );
    updatePad(app, padIndex, { mode: 'hold', slideSampleIds: samples.map(({ id }) => id) });
  });
}
