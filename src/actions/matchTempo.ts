import {
  listOffTempoSamples,
  replacePadSamples,
  replaceSequenceSamples,
} from '@/src/recording/tempoMatching';
import type { AppRuntime } from '@/src/state/appRuntime';
import { getPads } from '@/src/state/currentPads';
import { getCurrentBpm, getCurrentSequence } from '@/src/state/currentSequence';
import { commitRunningTake } from '@/src/state/runningTake';
import { editSequence } from '@/src/state/sequenceHistory';
import { formatBpm, formatCount } from '@/src/utils/formatters';

import { renderTempoReplacements } from './renderTempoReplacements';
import { replacePads } from './replacePads';
import { runAction, type ActionResult } from './runAction';

/** Swaps every off-tempo sample of the pads and the current sequence for one at its tempo. */
export function matchTempo(app: AppRuntime): Promise<ActionResult> {
  return runAction(app, async () => {
    commitRunningTake(app);
    const bpm = getCurrentBpm(app);
    const sequence = getCurrentSequence(app);
    const usage = { pads: getPads(app), layers: sequence?.layers ?? [] };
    const offTempoSamples = listOffTempoSamples(usage, app.samples.getState().records, bpm);
    const replacements = await renderTempoReplacements(app, offTempoSamples, bpm);
    if (replacements.size === 0) {
      return;
    }

    const pads = replacePadSamples(getPads(app), replacements);
    const message = `Matched ${formatCount(replacements.size, 'sound')} to ${formatBpm(bpm)}`;
    if (sequence) {
      editSequence(app, sequence.id, {
        label: 'Match tempo',
        apply: (current) => replaceSequenceSamples(current, replacements),
        pads,
      });
      app.toasts.showToast(message);
    } else {
      replacePads(app, pads, message);
    }
  });
}
