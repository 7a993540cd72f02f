import type { AppRuntime } from '@/src/state/appRuntime';
import { getPads } from '@/src/state/currentPads';
import { deriveSampleTags, isNeutralDraft, type ShapeDraft } from '@/src/synth/shape/recipeRules';

import { createDerivedName } from './addMadeSamples';
import { replacePads } from './replacePads';
import { runAction, type ActionResult } from './runAction';
import { saveMadeSample, type MadeSound } from './saveMadeSample';

/** Puts the sound of `draft` on the pad: a new sample, or the source itself if nothing is changed. */
export function saveShapedSample(
  app: AppRuntime,
  padIndex: number,
  draft: ShapeDraft,
  renderAudio: MadeSound['renderAudio'],
): Promise<ActionResult> {
  return runAction(app, async () => {
    const { source, recipe } = draft;
    const name = createDerivedName(source.name, 'shaped');
    const sound = { ...deriveSampleTags(draft), name, recipe, renderAudio };
    const sample = isNeutralDraft(draft)
      ? source
      : await app.tasks.runTask('Saving the sound', (options) =>
          saveMadeSample(app, sound, options),
        );

    const pad = getPads(app)[padIndex];
    if (sample.id !== pad.sampleId) {
      // The rates of a slide were rendered from the previous sound.
      const shapedPad = { ...pad, sampleId: sample.id, slideSampleIds: undefined };
      replacePads(app, [shapedPad]);
    }
  });
}
