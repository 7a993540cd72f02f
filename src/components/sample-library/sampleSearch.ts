import { groupBy } from 'es-toolkit';

import { listTagLabels } from '@/src/audio/describeSample';
import type { Pack } from '@/src/storage/records/pack';
import { SAMPLE_FAMILIES, type Sample, type SampleFamily } from '@/src/storage/records/sample';
import { normalizeSearchText } from '@/src/utils/text';

/** The user's own sounds come first, so that the long built-in list does not bury them. */
const SOURCE_GROUPS = [
  { source: 'imported', title: 'Imported', compare: compareNewestFirst },
  { source: 'made', title: 'Made by you', compare: compareNewestFirst },
  { source: 'store', title: 'Store packs', compare: compareByPack },
  { source: 'builtin', title: 'Built-in', compare: compareByFamily },
] as const;

type SampleItem = { kind: 'sample'; sample: Sample; packName?: string; searchText: string };

export type LibraryItem = SampleItem | { kind: 'heading'; title: string };

type SearchIndex = { title: string; items: SampleItem[] }[];

export type SampleFilter = { query: string; family: SampleFamily | undefined };

/** Groups, sorts and normalises once, so that a keystroke only has to filter. */
export function buildSearchIndex(
  samples: readonly Sample[],
  packs: ReadonlyMap<string, Pack>,
): SearchIndex {
  function createItem(sample: Sample): SampleItem {
    const packName = sample.source === 'store' ? packs.get(sample.packId ?? '')?.name : undefined;
    const searchText = normalizeSearchText(
      [sample.name, packName, ...listTagLabels(sample)].join(' '),
    );
    return { kind: 'sample', sample, packName, searchText };
  }

  const samplesBySource = groupBy(samples, (sample) => sample.source);
  return SOURCE_GROUPS.map(({ source, title, compare }) => ({
    title,
    items: (samplesBySource[source] ?? []).sort(compare).map(createItem),
  }));
}

/** Returns the samples that match every word of the query, each group under its heading. */
export function searchSamples(index: SearchIndex, { query, family }: SampleFilter): LibraryItem[] {
  const words = normalizeSearchText(query).split(' ');
  const isMatch = ({ sample, searchText }: SampleItem): boolean =>
    (family === undefined || sample.family === family) &&
    words.every((word) => searchText.includes(word));

  return index.flatMap(({ title, items }): LibraryItem[] => {
    const matches = items.filter(isMatch);
    return matches.length === 0 ? [] : [{ kind: 'heading', title }, ...matches];
  });
}

function compareNewestFirst(first: Sample, second: Sample): number {
  return compareCodeUnits(second.createdAt, first.createdAt);
}

function compareByPack(first: Sample, second: Sample): number {
  return (
    compareCodeUnits(first.packId ?? '', second.packId ?? '') || compareByFamily(first, second)
  );
}

function compareByFamily(first: Sample, second: Sample): number {
  return (
    getFamilyIndex(first) - getFamilyIndex(second) || compareCodeUnits(first.name, second.name)
  );
}

function getFamilyIndex({ family }: Sample): number {
  return family === undefined ? SAMPLE_FAMILIES.length : SAMPLE_FAMILIES.indexOf(family);
}

/** `localeCompare` creates a platform collator for every call on Hermes. */
function compareCodeUnits(first: string, second: string): number {
  if (first === second) {
    return 0;
  }
  return first < second ? -1 : 1;
}
