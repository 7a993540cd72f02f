import { omit } from 'es-toolkit';

import type { Sequence } from '@/src/storage/records/sequence';

/** Removes the layers and what was derived from them, and keeps the name and the tempo. */
export function clearLayers(sequence: Sequence): Sequence {
  return { ...omit(sequence, ['bars', 'sections', 'volume']), lengthMs: 0, layers: [] };
}
