import type { TransportStatus } from '@/src/recording/transport/transport';
import type { Hint } from '@/src/settings/settingsSchema';
import type { Sequence } from '@/src/storage/records/sequence';
import { formatCount, formatLength } from '@/src/utils/formatters';

const HINT_TEXTS: Record<Hint, string> = {
  editPad: 'Long-press a pad’s name to change its sound',
  overdub: 'Press Overdub to play another layer on top',
  export: 'Tap the blue button to trim and share your beat',
};

type PadsStatus = {
  status: TransportStatus;
  sequence: Sequence | undefined;
  isEditing: boolean;
  dismissedHints: readonly Hint[];
};

/** Returns the line above the loop strip: the current mode, else a hint, else the loop's size. */
export function describeStatus({
  status,
  sequence,
  isEditing,
  dismissedHints,
}: PadsStatus): string {
  const layerCount = sequence?.layers.length ?? 0;
  if (isEditing) {
    return 'Tap a pad to edit it';
  }
  if (status === 'countingIn') {
    return 'Counting in';
  }
  if (status === 'recording' || status === 'overdubbing') {
    return `Recording layer ${layerCount + 1}`;
  }

  const hint = selectHint(layerCount);
  if (!dismissedHints.includes(hint)) {
    return HINT_TEXTS[hint];
  }
  if (!sequence || layerCount === 0) {
    return 'Press Record and play the pads';
  }
  const length = sequence.bars
    ? formatCount(sequence.bars, 'bar')
    : formatLength(sequence.lengthMs);
  return `${formatCount(layerCount, 'layer')} · ${length}`;
}

function selectHint(layerCount: number): Hint {
  if (layerCount === 0) {
    return 'editPad';
  }
  return layerCount === 1 ? 'overdub' : 'export';
}
