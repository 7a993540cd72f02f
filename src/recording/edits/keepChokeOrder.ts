import { omit } from 'es-toolkit';

import { listEventStartFrames } from '@/src/audio/plan/layerVoices';
import { listAudibleLayers } from '@/src/audio/plan/planSequence';
import type { SequenceTiming } from '@/src/audio/plan/timing';
import { getChokeKey, type Layer, type PadEvent } from '@/src/storage/records/sequence';
import type { Job } from '@/src/utils/job';

import { RAW_TOLERANCE_FRAMES } from './alignEvents';

/** Two hits that are further apart cannot change their order by rounding. */
const WINDOW_FRAMES = 2 * RAW_TOLERANCE_FRAMES;

/** `expectedFrames` holds the start of each event before it was rounded to milliseconds. */
export type MovedLayer = { layer: Layer; expectedFrames: readonly number[] };

type ChokeHit = { event: PadEvent; chokeKey: string; expectedFrame: number; actualFrame: number };

/**
 * Rounding can swap two close hits of one choke, so that the wrong one is cut off. The hit that was
 * choked before the move then loses its choke and is released at once instead.
 */
export function* keepChokeOrder(movedLayers: MovedLayer[], timing: SequenceTiming): Job<Layer[]> {
  const layers = movedLayers.map(({ layer }) => layer);
  const audibleLayers = new Set(listAudibleLayers({ layers }));
  const swappedEvents = yield* findSwappedEvents(
    movedLayers.filter(({ layer }) => audibleLayers.has(layer)),
    timing,
  );
  if (swappedEvents.size === 0) {
    return layers;
  }
  const releaseIfSwapped = (event: PadEvent): PadEvent =>
    swappedEvents.has(event) ? { ...omit(event, ['choke']), releaseMs: event.tMs } : event;
  return layers.map((layer) => ({ ...layer, events: layer.events.map(releaseIfSwapped) }));
}

function* findSwappedEvents(movedLayers: MovedLayer[], timing: SequenceTiming): Job<Set<PadEvent>> {
  const hitsByWindow = new Map<number, ChokeHit[]>();
  const getWindowHits = (windowIndex: number): ChokeHit[] => hitsByWindow.get(windowIndex) ?? [];
  const swappedEvents = new Set<PadEvent>();

  for (const [layerIndex, movedLayer] of movedLayers.entries()) {
    for (const hit of listChokeHits(movedLayer, timing)) {
      const windowIndex = Math.floor(hit.expectedFrame / WINDOW_FRAMES);
      const windowHits = getWindowHits(windowIndex);
      const closeHits = windowHits.concat(
        getWindowHits(windowIndex - 1),
        getWindowHits(windowIndex + 1),
      );
      for (const other of closeHits) {
        // Of two hits on one frame, the one that is listed later chokes the other.
        const wasChoking = hit.expectedFrame >= other.expectedFrame;
        const isChoking = hit.actualFrame >= other.actualFrame;
        if (hit.chokeKey === other.chokeKey && wasChoking !== isChoking) {
          swappedEvents.add(wasChoking ? other.event : hit.event);
        }
      }
      hitsByWindow.set(windowIndex, [...windowHits, hit]);
    }
    yield (layerIndex + 1) / movedLayers.length;
  }
  return swappedEvents;
}

function listChokeHits({ layer, expectedFrames }: MovedLayer, timing: SequenceTiming): ChokeHit[] {
  if (layer.events.every(({ choke }) => choke === undefined)) {
    return [];
  }
  return listEventStartFrames(layer, timing).flatMap((actualFrame, index) => {
    const event = layer.events[index];
    const chokeKey = getChokeKey(event);
    return chokeKey === null
      ? []
      : { event, chokeKey, expectedFrame: expectedFrames[index], actualFrame };
  });
}
