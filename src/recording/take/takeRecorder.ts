import { once } from 'es-toolkit';

import type { Timeline } from '@/src/audio/engine/timeline';
import type { FileStore } from '@/src/storage/fileStore';
import type { Layer, PadEvent, Sequence } from '@/src/storage/records/sequence';
import type { Take } from '@/src/storage/records/take';
import { convertFramesToMs, convertMsToFrames } from '@/src/synth/musicalTime';
import { createId } from '@/src/utils/createId';

import { captureHit, type CapturedHit, type PlayedHit } from './captureHit';
import { createTakeJournal } from './takeJournal';

export const MAX_TAKE_MINUTES = 60;

const MAX_TAKE_FRAMES = convertMsToFrames(MAX_TAKE_MINUTES * 60 * 1000);
const MIN_SEQUENCE_LENGTH_MS = 500;
const DOWNBEAT_TOLERANCE_MS = 60;
const JOURNAL_INTERVAL_FRAMES = convertMsToFrames(1000);

type TakeOptions = {
  files: FileStore;
  /** For a first take, its `bars` and `lengthMs` must be those of the take. */
  sequence: Sequence;
  /** Earlier hits are ignored. */
  startFrame: number;
  getTimeline(): Timeline;
  getGroove(): Pick<Layer, 'grid' | 'swing'>;
  onError(error: unknown): void;
};

/** Collects one take apart from its sequence. */
export type TakeRecorder = {
  /** The pass in which each event was played, in the order of the events. */
  passIndexes: readonly number[];
  /** True for a first take with a length in bars, which ends on its last bar line. */
  endsOnBarLine: boolean;
  /** The frame of that bar line, or else of the time limit. */
  getEndFrame(): number;
  addHit(hit: PlayedHit): void;
  /** The take so far. A free length is still 0. */
  getOpenTake(): Take;
  /** The take as if it were stopped at `frame`. */
  getClosedTake(frame: number): Take;
  /** Call on every tick. `listOpenHits` returns the holds that are still down. */
  saveJournalIfDue(frame: number, listOpenHits: (frame: number) => PlayedHit[]): void;
  deleteJournal(): Promise<void>;
};

export function createTakeRecorder(options: TakeOptions): TakeRecorder {
  const { files, sequence, startFrame, getTimeline, getGroove } = options;
  const { id: sequenceId, bars, lengthMs } = sequence;
  const { bpm, originFrame } = getTimeline();
  const isFirstTake = sequence.layers.length === 0;
  const endsOnBarLine = isFirstTake && bars !== undefined;
  const limitFrame = Math.max(startFrame, originFrame) + MAX_TAKE_FRAMES;
  const layerId = createId();
  const journal = createTakeJournal(files, sequence.name);
  const reportJournalError = once(options.onError);
  const events: PadEvent[] = [];
  const passIndexes: number[] = [];
  let lastEventMs = 0;
  let nextJournalFrame = startFrame + JOURNAL_INTERVAL_FRAMES;

  function getEndFrame(): number {
    const timeline = getTimeline();
    return endsOnBarLine ? timeline.originFrame + timeline.lengthFrames : limitFrame;
  }

  /** True for the next pass's downbeat played early, which would double the recorded one. */
  function repeatsDownbeat({ event, startFrame: hitFrame }: PlayedHit): boolean {
    return (
      endsOnBarLine &&
      event.grid === undefined &&
      convertFramesToMs(getEndFrame() - hitFrame) < DOWNBEAT_TOLERANCE_MS &&
      events.some(({ padIndex, tMs }) => padIndex === event.padIndex && tMs < DOWNBEAT_TOLERANCE_MS)
    );
  }

  function isInsideTake(hit: PlayedHit): boolean {
    return hit.startFrame >= startFrame && hit.startFrame < getEndFrame() && !repeatsDownbeat(hit);
  }

  function captureTakeHit(hit: PlayedHit): CapturedHit {
    const timeline = getTimeline();
    // A first take has no previous pass, so an early downbeat belongs at its start.
    const firstFrame = isFirstTake ? timeline.originFrame : -Infinity;
    return captureHit(hit, timeline, bpm, { startFrame: firstFrame, endFrame: getEndFrame() });
  }

  function getOpenTake(): Take {
    return { sequenceId, layer: { id: layerId, events, ...getGroove() }, bpm, bars, lengthMs };
  }

  function getClosedTake(frame: number): Take {
    if (lengthMs > 0) {
      return getOpenTake();
    }
    const timeline = getTimeline();
    const elapsedFrames = Math.min(frame, limitFrame) - timeline.originFrame;
    const elapsedMs = convertFramesToMs((elapsedFrames * timeline.bpm) / bpm);
    return {
      ...getOpenTake(),
      lengthMs: Math.max(MIN_SEQUENCE_LENGTH_MS, elapsedMs, lastEventMs + 1),
    };
  }

  return {
    passIndexes,
    endsOnBarLine,
    getEndFrame,
    addHit(hit) {
      if (isInsideTake(hit)) {
        const { event, passIndex } = captureTakeHit(hit);
        events.push(event);
        passIndexes.push(passIndex);
        lastEventMs = Math.max(lastEventMs, event.tMs);
      }
    },
    getOpenTake,
    getClosedTake,
    saveJournalIfDue(frame, listOpenHits) {
      if (frame < nextJournalFrame) {
        return;
      }
      nextJournalFrame = frame + JOURNAL_INTERVAL_FRAMES;
      const openHits = listOpenHits(frame).filter(isInsideTake);
      const openEvents = openHits.map((hit) => captureTakeHit(hit).event);
      if (events.length + openEvents.length > 0) {
        journal.saveTake(getClosedTake(frame), openEvents).catch(reportJournalError);
      }
    },
    deleteJournal: journal.deleteFiles,
  };
}
