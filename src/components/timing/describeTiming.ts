import type { SequenceTiming } from '@/src/audio/plan/timing';
import { formatBpm, formatCount, formatLength } from '@/src/utils/formatters';

/** "8 bars · 140 BPM", or "3.2 s · 140 BPM" for a free length. */
export function describeTiming({ lengthMs, bars, bpm }: SequenceTiming): string {
  const length = bars === undefined ? formatLength(lengthMs) : formatCount(bars, 'bar');
  return bpm === undefined ? length : `${length} · ${formatBpm(bpm)}`;
}
