import type { Sequence } from '@/src/storage/records/sequence';
import { createId } from '@/src/utils/createId';

import { getTrackBpm, type Arrangement } from './arrangement';
import type { Replacements } from '../tempoMatching';

export function appendEntry(arrangement: Arrangement, source: Sequence): Arrangement {
  const { entries } = arrangement;
  const colorIndex =
    entries.find((entry) => entry.source.id === source.id)?.colorIndex ??
    Math.max(-1, ...entries.map((entry) => entry.colorIndex)) + 1;
  const newEntry = { id: createId(), source, repeatCount: 1, colorIndex };
  return { ...arrangement, entries: [...entries, newEntry] };
}

export function removeEntry(arrangement: Arrangement, entryId: string): Arrangement {
  return { ...arrangement, entries: arrangement.entries.filter(({ id }) => id !== entryId) };
}

export function moveEntry(
  arrangement: Arrangement,
  fromIndex: number,
  toIndex: number,
): Arrangement {
  const entries = [...arrangement.entries];
  const [entry] = entries.splice(fromIndex, 1);
  entries.splice(toIndex, 0, entry);
  // The default tempo is the first entry's, so it is fixed before another entry becomes first.
  return {
    ...arrangement,
    entries,
    tempoChoice: arrangement.tempoChoice ?? getTrackBpm(arrangement),
  };
}

export function setRepeatCount(
  arrangement: Arrangement,
  entryId: string,
  repeatCount: number,
): Arrangement {
  const entries = arrangement.entries.map((entry) =>
    entry.id === entryId ? { ...entry, repeatCount } : entry,
  );
  return { ...arrangement, entries };
}

/** `replacements` must have been made for the track's tempo. */
export function addReplacements(arrangement: Arrangement, replacements: Replacements): Arrangement {
  const bpm = getTrackBpm(arrangement);
  const { replacementsByBpm = {} } = arrangement;
  const merged = new Map([...(replacementsByBpm[bpm] ?? []), ...replacements]);
  return { ...arrangement, replacementsByBpm: { ...replacementsByBpm, [bpm]: merged } };
}
