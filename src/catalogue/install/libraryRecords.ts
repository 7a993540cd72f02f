import { uniq } from 'es-toolkit';

import type { Pack } from '@/src/storage/records/pack';
import type { Sample } from '@/src/storage/records/sample';
import type { Sequence } from '@/src/storage/records/sequence';
import { collectLayerSampleIds, collectPackSampleIds } from '@/src/storage/sampleReferences';

export type LibraryRecords = { samples: Sample[]; packs: Pack[]; sequences: Sequence[] };

export function collectReferencedSampleIds({
  packs,
  sequences,
}: Omit<LibraryRecords, 'samples'>): Set<string> {
  return new Set([
    ...packs.flatMap((pack) => [...collectPackSampleIds(pack)]),
    // Versions of one sequence share most of their layers.
    ...collectLayerSampleIds(uniq(sequences.flatMap((sequence) => sequence.layers))),
  ]);
}
