import { range, sumBy } from 'es-toolkit';

import { listAudibleLayers } from '@/src/audio/plan/planSequence';
import { getSequenceLengthFrames, type SequenceTiming } from '@/src/audio/plan/timing';
import { MAX_NAME_LENGTH } from '@/src/storage/records/fields';
import type { SampleMap } from '@/src/storage/records/sample';
import type { Layer, Section, Sequence } from '@/src/storage/records/sequence';
import type { FrameRange } from '@/src/synth/frameRange';
import {
  BEATS_PER_BAR,
  convertBeatsToFrames,
  convertFramesToBeats,
  convertFramesToMs,
} from '@/src/synth/musicalTime';
import { scaleProgress, type Job } from '@/src/utils/job';
import { appendSuffix } from '@/src/utils/text';

import {
  getEntryBpm,
  getSourceBpm,
  getTrackBpm,
  listDuckAmounts,
  requireWithinLimits,
  resolveTempoChoice,
  type Arrangement,
  type ArrangementEntry,
} from './arrangement';
import { repeatLayer, type Placement } from './repeatLayer';
import { joinEntryLayers } from './trackLayers';
import { changeTempo } from '../edits/changeTempo';
import { keepChokeOrder, type MovedLayer } from '../edits/keepChokeOrder';
import { replaceSequenceSamples } from '../tempoMatching';

export type ArrangedTrack = {
  /** A sequence that is not in the library. */
  track: Sequence;
  /** The sections of `track`, each with the entry that it comes from. */
  entrySections: (Section & { entry: ArrangementEntry })[];
};

/** Joins the entries, of which there must be at least one. Throws `UserFacingError` past a limit. */
export function* arrangeSequences(
  arrangement: Arrangement,
  samples: SampleMap,
): Job<ArrangedTrack> {
  requireWithinLimits(arrangement);
  const entries: ArrangementEntry[] = [];
  for (const entry of arrangement.entries) {
    entries.push({ ...entry, source: applyTempoChoice(entry, arrangement) });
    yield 0;
  }

  const { placements, timing } = layOutEntries(entries, getTrackBpm(arrangement));
  const layersByEntry: Layer[][] = [];
  for (const [index, placement] of placements.entries()) {
    const job = repeatAudibleLayers(placement, timing, samples);
    layersByEntry.push(
      yield* scaleProgress(job, index / entries.length, (index + 1) / entries.length),
    );
  }

  const { name, createdAt, updatedAt } = entries[0].source;
  const track = {
    ...timing,
    id: 'arrangement',
    name: appendSuffix(name, ' Track', MAX_NAME_LENGTH),
    createdAt,
    updatedAt,
    duckAmount: Math.max(...listDuckAmounts(arrangement)),
    sections: placements.flatMap(listSections),
    layers: yield* joinEntryLayers(layersByEntry),
  };
  const entrySections = arrangement.entries.flatMap((entry, index) =>
    listSections(placements[index]).map((section) => ({ ...section, entry })),
  );
  return { track, entrySections };
}

function applyTempoChoice(entry: ArrangementEntry, arrangement: Arrangement): Sequence {
  const bpm = getEntryBpm(entry, resolveTempoChoice(arrangement));
  if (bpm === getSourceBpm(entry)) {
    return entry.source;
  }
  const replacements = arrangement.replacementsByBpm?.[bpm] ?? new Map();
  return replaceSequenceSamples(changeTempo(entry.source, bpm), replacements);
}

/** Counts in beats from the start of the track, so that rounding to frames never accumulates. */
function layOutEntries(
  entries: ArrangementEntry[],
  bpm: number,
): { placements: Placement[]; timing: SequenceTiming } {
  const placements: Placement[] = [];
  let beatCount = 0;
  for (const { source, repeatCount } of entries) {
    const passBeats = countBeats(source, bpm);
    const passes = range(repeatCount).map((passIndex) => ({
      startFrame: convertBeatsToFrames(beatCount + passIndex * passBeats, bpm),
      endFrame: convertBeatsToFrames(beatCount + (passIndex + 1) * passBeats, bpm),
    }));
    placements.push({ source, passes });
    beatCount += repeatCount * passBeats;
  }

  const lengthMs = convertFramesToMs(convertBeatsToFrames(beatCount, bpm));
  const bars = sumBy(entries, ({ source, repeatCount }) => repeatCount * (source.bars ?? 0));
  const isWholeBars = entries.every(({ source }) => source.bars && source.bpm === bpm);
  return { placements, timing: isWholeBars ? { lengthMs, bpm, bars } : { lengthMs, bpm } };
}

/** Returns the length of `source` in beats at `bpm`: an integer for whole bars at that tempo. */
function countBeats(source: Sequence, bpm: number): number {
  return source.bars && source.bpm === bpm
    ? source.bars * BEATS_PER_BAR
    : convertFramesToBeats(getSequenceLengthFrames(source), bpm);
}

function* repeatAudibleLayers(
  placement: Placement,
  timing: SequenceTiming,
  samples: SampleMap,
): Job<Layer[]> {
  const sourceLayers = listAudibleLayers(placement.source).filter(
    ({ events }) => events.length > 0,
  );
  const movedLayers: MovedLayer[] = [];
  for (const [index, layer] of sourceLayers.entries()) {
    const job = repeatLayer(layer, placement, timing, samples);
    movedLayers.push(
      yield* scaleProgress(job, index / sourceLayers.length, (index + 1) / sourceLayers.length),
    );
  }
  return yield* scaleProgress(keepChokeOrder(movedLayers, timing), 1, 1);
}

/** An entry is one section named after its source, unless the source has sections of its own. */
function listSections({ source, passes }: Placement): Section[] {
  if (source.sections) {
    return passes.flatMap((pass) => moveSections(source, pass));
  }
  const startMs = convertFramesToMs(passes[0].startFrame);
  const endMs = convertFramesToMs(passes[passes.length - 1].endFrame);
  return [{ name: source.name, startMs, endMs }];
}

function moveSections({ sections = [], lengthMs }: Sequence, pass: FrameRange): Section[] {
  const passStartMs = convertFramesToMs(pass.startFrame);
  return sections.map(({ name, startMs, endMs }) => ({
    name,
    startMs: passStartMs + startMs,
    endMs: endMs >= lengthMs ? convertFramesToMs(pass.endFrame) : passStartMs + endMs,
  }));
}
