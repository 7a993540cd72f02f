import { round } from 'es-toolkit';

import { BEATS_PER_BAR } from '@/src/synth/musicalTime';
import { formatCount } from '@/src/utils/formatters';

/** "2 bars" for whole bars, and "3 beats" otherwise. */
export function formatBeatCount(beatCount: number): string {
  return beatCount % BEATS_PER_BAR === 0
    ? formatCount(beatCount / BEATS_PER_BAR, 'bar')
    : formatCount(round(beatCount, 2), 'beat');
}
