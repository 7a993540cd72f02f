import { fitToBars } from '@/src/recording/edits/fitToBars';
import { detectPlayedTempo } from '@/src/recording/tempo/detectPlayedTempo';
import type { AppRuntime } from '@/src/state/appRuntime';
import { getCurrentPack } from '@/src/state/currentPads';
import { resolveBpm } from '@/src/state/currentSequence';
import { commitRunningTake } from '@/src/state/runningTake';
import { editSequence } from '@/src/state/sequenceHistory';
import type { Sequence } from '@/src/storage/records/sequence';
import { formatBpm, formatCount } from '@/src/utils/formatters';

import { CANCELLED, runAction, type ActionResult } from './runAction';

export function canFitToBars(sequence: Sequence): boolean {
  return sequence.layers.length > 0 && sequence.bars === undefined && !sequence.sections;
}

export function fitSequenceToBars(app: AppRuntime, sequence: Sequence): Promise<ActionResult> {
  return runAction(app, async () => {
    commitRunningTake(app);
    const bpm = await chooseTempo(app, sequence);
    if (bpm === null) {
      return CANCELLED;
    }
    return editSequence(app, sequence.id, {
      label: 'Fit to bars',
      apply: (current) => fitToBars(current, bpm),
    });
  });
}

async function chooseTempo(app: AppRuntime, sequence: Sequence): Promise<number | null> {
  const currentBpm = resolveBpm(sequence, getCurrentPack(app));
  const hitTimesMs = sequence.layers[0].events.map(({ tMs }) => tMs);
  const playedBpm = detectPlayedTempo(hitTimesMs, currentBpm);
  if (playedBpm === null) {
    return currentBpm;
  }

  const describeLength = (bpm: number): string => formatCount(fitToBars(sequence, bpm).bars, 'bar');
  const choice = await app.dialogs.askChoice({
    title: `You played at about ${formatBpm(playedBpm)}`,
    choices: [
      {
        value: 'played',
        label: `Use ${formatBpm(playedBpm)}`,
        description: describeLength(playedBpm),
      },
      {
        value: 'current',
        label: `Keep ${formatBpm(currentBpm)}`,
        description: describeLength(currentBpm),
      },
    ],
  });
  return choice === null ? null : { played: playedBpm, current: currentBpm }[choice];
}
