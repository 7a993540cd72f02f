import {
  getTrackBpm,
  listUnmatchedSamples,
  requireWithinLimits,
  type Arrangement,
} from '@/src/recording/arrange/arrangement';
import { addReplacements } from '@/src/recording/arrange/arrangementEdits';
import { arrangeSequences } from '@/src/recording/arrange/arrangeSequences';
import type { AppRuntime } from '@/src/state/appRuntime';
import type { Sequence } from '@/src/storage/records/sequence';
import { formatBpm, formatCount } from '@/src/utils/formatters';
import { runJob } from '@/src/utils/job';

import { createCurrentSequence } from './createSequence';
import { renderTempoReplacements } from './renderTempoReplacements';
import { CANCELLED, runAction, type ActionResult } from './runAction';

/** Makes `arrangement` a new sequence, after offering to match the sounds that are out of time. */
export function saveArrangement(
  app: AppRuntime,
  arrangement: Arrangement,
): Promise<ActionResult<Sequence>> {
  return runAction(app, async () => {
    requireWithinLimits(arrangement);
    const choice = await askToMatchTempo(app, arrangement);
    if (choice === null) {
      return CANCELLED;
    }
    const finalArrangement =
      choice === 'match' ? await addMatchedSamples(app, arrangement) : arrangement;
    const { track } = await app.tasks.runTask('Making the track', (options) =>
      runJob(arrangeSequences(finalArrangement, app.samples.getState().records), options),
    );
    return createCurrentSequence(app, track);
  });
}

/** Returns `arrangement` with its loops and wobbles in time. Its sources and the pads keep theirs. */
export function matchArrangementTempo(
  app: AppRuntime,
  arrangement: Arrangement,
): Promise<ActionResult<Arrangement>> {
  return runAction(app, () => addMatchedSamples(app, arrangement));
}

async function addMatchedSamples(app: AppRuntime, arrangement: Arrangement): Promise<Arrangement> {
  const samples = listUnmatchedSamples(arrangement, app.samples.getState().records);
  const replacements = await renderTempoReplacements(app, samples, getTrackBpm(arrangement));
  return addReplacements(arrangement, replacements);
}

async function askToMatchTempo(
  app: AppRuntime,
  arrangement: Arrangement,
): Promise<'match' | 'keep' | null> {
  const sampleCount = listUnmatchedSamples(arrangement, app.samples.getState().records).length;
  if (sampleCount === 0) {
    return 'keep';
  }
  return app.dialogs.askChoice({
    title: `${formatCount(sampleCount, 'sound')} would be out of time`,
    choices: [
      {
        value: 'match',
        label: 'Match tempo',
        description: `Remake the loops and wobbles for ${formatBpm(getTrackBpm(arrangement))}`,
        icon: 'tempo',
      },
      {
        value: 'keep',
        label: 'Don’t match',
        description: 'You can still match on the pads later',
        icon: 'close',
      },
    ],
  });
}
