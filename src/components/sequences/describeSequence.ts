import type { Sequence } from '@/src/storage/records/sequence';
import { formatCount, formatLength } from '@/src/utils/formatters';

/** "8.0 s · 2 layers". */
export function describeSequence({ lengthMs, layers }: Sequence): string {
  return `${formatLength(lengthMs)} · ${formatCount(layers.length, 'layer')}`;
}
