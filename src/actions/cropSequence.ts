import type { Selection } from '@/src/audio/plan/selection';
import { cropToSelection } from '@/src/recording/edits/cropToSelection';
import type { AppRuntime } from '@/src/state/appRuntime';
import { editSequence } from '@/src/state/sequenceHistory';
import type { Sequence } from '@/src/storage/records/sequence';
import { UserFacingError } from '@/src/utils/errors';

import { runAction, type ActionResult } from './runAction';

export function cropSequence(
  app: AppRuntime,
  sequenceId: string,
  selection: Selection,
): Promise<ActionResult> {
  function applyCrop(sequence: Sequence): Sequence {
    const cropped = cropToSelection(sequence, selection, app.samples.getState().records);
    if (cropped === sequence) {
      throw new UserFacingError('Select a part first', {
        detail: 'Drag the yellow handles round the part that you want to keep.',
      });
    }
    if (cropped.layers.length === 0) {
      throw new UserFacingError('This selection is silent', {
        detail: 'Select a part with sound in it.',
      });
    }
    return cropped;
  }

  return runAction(app, async () =>
    editSequence(app, sequenceId, { label: 'Crop', apply: applyCrop }),
  );
}
