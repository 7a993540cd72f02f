import { sumBy, uniq } from 'es-toolkit';

import { listAudibleLayers } from '@/src/audio/plan/planSequence';
import type { SampleMap } from '@/src/storage/records/sample';
import type { Sequence } from '@/src/storage/records/sequence';
import { FALLBACK_BPM } from '@/src/synth/musicalTime';
import { UserFacingError } from '@/src/utils/errors';

import { countHits, describeSizeLimit, exceedsSizeLimit } from '../sequenceSize';
import { listOffTempoSamples, type Replacements, type RhythmicSample } from '../tempoMatching';

export const MAX_ENTRY_COUNT = 64;
export const MAX_REPEAT_COUNT = 32;

export type ArrangementEntry = {
  id: string;
  source: Sequence;
  repeatCount: number;
  /** Shared by the entries of one source, and unchanged by reordering. */
  colorIndex: number;
};

/** One tempo for every entry, or `original` to leave each at its own. */
export type TempoChoice = number | 'original';

export type Arrangement = {
  entries: readonly ArrangementEntry[];
  /** Read it through `resolveTempoChoice`, because the entries may have changed since it was set. */
  tempoChoice?: TempoChoice;
  /** Tempo-matched copies of loops and wobbles, by the tempo that they were made for. */
  replacementsByBpm?: Partial<Record<number, Replacements>>;
};

export function getSourceBpm({ source }: ArrangementEntry): number {
  return source.bpm ?? FALLBACK_BPM;
}

export function listTempos({ entries }: Arrangement): number[] {
  return uniq(entries.map(getSourceBpm));
}

/** Returns `tempoChoice` while it applies to the entries, and otherwise the first entry's tempo. */
export function resolveTempoChoice(arrangement: Arrangement): TempoChoice {
  const tempos = listTempos(arrangement);
  const choices: TempoChoice[] = tempos.length > 1 ? [...tempos, 'original'] : tempos;
  return choices.find((choice) => choice === arrangement.tempoChoice) ?? tempos[0] ?? FALLBACK_BPM;
}

/** Returns the tempo at which `entry` plays in the track. */
export function getEntryBpm(entry: ArrangementEntry, tempoChoice: TempoChoice): number {
  return tempoChoice === 'original' ? getSourceBpm(entry) : tempoChoice;
}

export function getTrackBpm(arrangement: Arrangement): number {
  const tempoChoice = resolveTempoChoice(arrangement);
  return tempoChoice === 'original' ? listTempos(arrangement)[0] : tempoChoice;
}

/** Lists the loops and wobbles that the tempo choice puts out of time and that have no copy yet. */
export function listUnmatchedSamples(
  arrangement: Arrangement,
  samples: SampleMap,
): RhythmicSample[] {
  const bpm = resolveTempoChoice(arrangement);
  if (bpm === 'original') {
    return [];
  }
  const layers = arrangement.entries
    .filter((entry) => getSourceBpm(entry) !== bpm)
    .flatMap(({ source }) => listAudibleLayers(source));
  return listOffTempoSamples({ pads: [], layers: uniq(layers) }, samples, bpm).filter(
    ({ id }) => !arrangement.replacementsByBpm?.[bpm]?.has(id),
  );
}

/** Includes the repeats. */
function getEntryLengthMs(entry: ArrangementEntry, tempoChoice: TempoChoice): number {
  const lengthRatio = getSourceBpm(entry) / getEntryBpm(entry, tempoChoice);
  return entry.repeatCount * entry.source.lengthMs * lengthRatio;
}

/** A sequence has one amount, so the track takes the greatest of these. */
export function listDuckAmounts({ entries }: Arrangement): number[] {
  return uniq(entries.map(({ source }) => source.duckAmount ?? 0));
}

/** Throws `UserFacingError` past the length or hit limit. It reads no event. */
export function requireWithinLimits(arrangement: Arrangement): void {
  const { entries } = arrangement;
  const tempoChoice = resolveTempoChoice(arrangement);
  const lengthMs = sumBy(entries, (entry) => getEntryLengthMs(entry, tempoChoice));
  if (exceedsSizeLimit({ lengthMs, hitCount: sumBy(entries, countEntryHits) })) {
    throw new UserFacingError('This track is too big', {
      detail: `A track goes up to ${describeSizeLimit()}. Remove a section or some repeats.`,
    });
  }
}

function countEntryHits({ source, repeatCount }: ArrangementEntry): number {
  return repeatCount * countHits(listAudibleLayers(source));
}
