import { clamp, groupBy, keyBy, omit } from 'es-toolkit';

import { listEventStartFrames, listVoiceIds } from '@/src/audio/plan/layerVoices';
import { listAudibleLayers, planLayers, planSequence } from '@/src/audio/plan/planSequence';
import { resolveSelection, type Selection } from '@/src/audio/plan/selection';
import type { SequenceTiming } from '@/src/audio/plan/timing';
import { VOICE_FADE_FRAMES, type Voice } from '@/src/audio/plan/voice';
import type { SampleMap } from '@/src/storage/records/sample';
import type { Layer, PadEvent, Section, Sequence } from '@/src/storage/records/sequence';
import type { FrameRange } from '@/src/synth/frameRange';
import { convertBarsToFrames, convertFramesToMs } from '@/src/synth/musicalTime';
import { mapInSteps, scaleProgress, type Job } from '@/src/utils/job';

import { alignEventsToFrames, GRID_TOLERANCE_FRAMES, RAW_TOLERANCE_FRAMES } from './alignEvents';
import { keepChokeOrder, type MovedLayer } from './keepChokeOrder';
import { moveEvent } from './moveEvent';

/** An event with the frames of the uncropped sequence in which it sounds. */
type SoundingEvent = FrameRange & { event: PadEvent };

/**
 * Keeps what an export of `selection` plays: a sound begun earlier continues from its middle, and
 * one that outlasts the selection is released at its end. Muted layers are cropped too.
 */
export function* cropToSelection(
  sequence: Sequence,
  selection: Selection,
  samples: SampleMap,
): Job<Sequence> {
  if (selection.startMs === 0 && selection.endMs === sequence.lengthMs) {
    return sequence;
  }
  const range = resolveSelection(selection, sequence);
  const timing = getCroppedTiming(range, sequence.bpm);
  const voices = planAllLayers(sequence, samples);
  yield 0;
  const voicesByLayerId = groupBy(voices, ({ layerId }) => layerId);
  const cropJob = mapInSteps(sequence.layers, (layer) => {
    const soundingEvents = listSoundingEvents(layer, sequence, voicesByLayerId[layer.id] ?? []);
    const keptEvents = soundingEvents.filter((sounding) => isAudibleInRange(sounding, range));
    return createCroppedLayer(layer, keptEvents, range, timing);
  });
  const movedLayers = yield* scaleProgress(cropJob, 0, 0.8);
  const croppedLayers = yield* scaleProgress(keepChokeOrder(movedLayers, timing), 0.8, 1);
  const layers = croppedLayers.filter(({ events }) => events.length > 0);
  const sections = cropSections(sequence.sections ?? [], selection, timing.lengthMs);

  return {
    ...omit(sequence, ['bars', 'sections']),
    ...timing,
    ...(sections.length > 0 && { sections }),
    layers,
  };
}

function getCroppedTiming(range: FrameRange, bpm: number | undefined): SequenceTiming {
  const frameCount = range.endFrame - range.startFrame;
  const lengthMs = convertFramesToMs(frameCount);
  if (bpm === undefined) {
    return { lengthMs };
  }
  const bars = Math.round(frameCount / convertBarsToFrames(1, bpm));
  const isWholeBars =
    Math.abs(convertBarsToFrames(bars, bpm) - frameCount) <= GRID_TOLERANCE_FRAMES;
  return isWholeBars ? { lengthMs, bpm, bars } : { lengthMs, bpm };
}

/** An inaudible layer is planned alone, because it chokes no other layer. */
function planAllLayers(sequence: Sequence, samples: SampleMap): Voice[] {
  const audibleLayers = new Set(listAudibleLayers(sequence));
  const inaudibleVoices = sequence.layers
    .filter((layer) => !audibleLayers.has(layer))
    .flatMap((layer) => planLayers([layer], sequence, samples).voices);
  return [...planSequence(sequence, samples).voices, ...inaudibleVoices];
}

function listSoundingEvents(
  layer: Layer,
  timing: SequenceTiming,
  voices: Voice[],
): SoundingEvent[] {
  const voicesById: Partial<Record<string, Voice>> = keyBy(voices, ({ id }) => id);
  const voiceIds = listVoiceIds(layer);
  return listEventStartFrames(layer, timing).map((startFrame, index) => ({
    event: layer.events[index],
    startFrame,
    // An event whose sample is missing has no voice.
    endFrame: voicesById[voiceIds[index]]?.endFrame ?? startFrame + 1,
  }));
}

/** False also for an earlier sound of which only the closing fade reaches into `range`. */
function isAudibleInRange({ startFrame, endFrame }: FrameRange, range: FrameRange): boolean {
  if (startFrame < range.startFrame) {
    return endFrame > range.startFrame + VOICE_FADE_FRAMES + RAW_TOLERANCE_FRAMES;
  }
  return startFrame < range.endFrame - RAW_TOLERANCE_FRAMES;
}

/** Keeps the layer's raw times and grid, unless the new origin would then move one of its hits. */
function createCroppedLayer(
  layer: Layer,
  keptEvents: SoundingEvent[],
  range: FrameRange,
  timing: SequenceTiming,
): MovedLayer {
  const rangeStartMs = convertFramesToMs(range.startFrame);
  const events = keptEvents.map((sounding) => {
    const tMs = sounding.startFrame < range.startFrame ? 0 : sounding.event.tMs - rangeStartMs;
    return moveEvent(cutEvent(sounding, range), clamp(tMs, 0, timing.lengthMs - 1));
  });
  const expectedFrames = keptEvents.map(({ startFrame }) =>
    Math.max(0, startFrame - range.startFrame),
  );
  return {
    layer: alignEventsToFrames({ ...layer, events }, expectedFrames, timing),
    expectedFrames,
  };
}

/** Changes the offset and the hold of the event, so that it plays only what is inside `range`. */
function cutEvent({ event, startFrame, endFrame }: SoundingEvent, range: FrameRange): PadEvent {
  const skippedFrames = Math.max(0, range.startFrame - startFrame);
  const offsetEvent =
    skippedFrames > 0
      ? { ...event, offsetFrames: (event.offsetFrames ?? 0) + skippedFrames }
      : event;

  if (event.releaseMs === null && endFrame <= range.endFrame) {
    return offsetEvent;
  }
  const maxHeldFrames = range.endFrame - VOICE_FADE_FRAMES - startFrame - skippedFrames;
  const maxReleaseMs = event.tMs + convertFramesToMs(Math.max(0, maxHeldFrames));
  const releaseMs = (event.releaseMs ?? Infinity) - convertFramesToMs(skippedFrames);
  return { ...offsetEvent, releaseMs: Math.min(releaseMs, maxReleaseMs) };
}

function cropSections(sections: Section[], selection: Selection, lengthMs: number): Section[] {
  return sections
    .filter(({ startMs, endMs }) => startMs < selection.endMs && endMs > selection.startMs)
    .map(({ name, startMs, endMs }) => ({
      name,
      startMs: Math.max(0, startMs - selection.startMs),
      endMs: endMs >= selection.endMs ? lengthMs : endMs - selection.startMs,
    }));
}
