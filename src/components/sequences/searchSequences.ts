import type { Sequence } from '@/src/storage/records/sequence';
import { normalizeSearchText } from '@/src/utils/text';

export function searchSequences(sequences: readonly Sequence[], query: string): Sequence[] {
  const searchText = normalizeSearchText(query);
  return sequences.filter(({ name }) => normalizeSearchText(name).includes(searchText));
}
