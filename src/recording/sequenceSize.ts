import { sumBy } from 'es-toolkit';

import type { Layer } from '@/src/storage/records/sequence';
import { formatCount } from '@/src/utils/formatters';

import { MAX_TAKE_MINUTES } from './take/takeRecorder';

const MAX_HIT_COUNT = 100_000;

export function countHits(layers: readonly Layer[]): number {
  return sumBy(layers, ({ events }) => events.length);
}

/** The limit stops Double and Arrange, which multiply a sequence, from exhausting the memory. */
export function exceedsSizeLimit(size: { lengthMs: number; hitCount: number }): boolean {
  return size.lengthMs > MAX_TAKE_MINUTES * 60_000 || size.hitCount > MAX_HIT_COUNT;
}

/** "60 minutes and 100,000 hits". */
export function describeSizeLimit(): string {
  return `${MAX_TAKE_MINUTES} minutes and ${formatCount(MAX_HIT_COUNT, 'hit')}`;
}
