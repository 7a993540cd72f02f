import type { Selection } from '@/src/audio/plan/selection';
import { cropToSelection } from '@/src/recording/edits/cropToSelection';
import type { AppRuntime } from '@/src/state/appRuntime';
import { getExistingSequence } from '@/src/state/currentSequence';
import { commitRunningTake } from '@/src/state/runningTake';
import { editSequence } from '@/src/state/sequenceHistory';
import { UserFacingError } from '@/src/utils/errors';
import { runJob } from '@/src/utils/job';

import { runAction, type ActionResult } from './runAction';

export function cropSequence(
  app: AppRuntime,
  sequenceId: string,
  selection: Selection,
): Promise<ActionResult> {
  return runAction(app, async () => {
    commitRunningTake(app);
    const sequence = getExistingSequence(app, sequenceId);
    const cropped = await app.tasks.runTask('Cropping', (options) =>
      runJob(cropToSelection(sequence, selection, app.samples.getState().records), options),
    );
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
    editSequence(app, sequenceId, { label: 'Crop', apply: () => cropped });
  });
}
