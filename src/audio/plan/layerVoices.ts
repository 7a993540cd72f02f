import type { SampleMap } from '@/src/storage/records/sample';
import type { Layer, Sequence } from '@/src/storage/records/sequence';
import { convertMsToFrames } from '@/src/synth/musicalTime';

import { getEventStartFrame, getSequenceLengthFrames, type SequenceTiming } from './timing';
import { planHit, releaseVoice, type Voice } from './voice';

/** The voices of one layer, before any other voice chokes, steals or ducks them. */
type LayerVoices = { voices: readonly Voice[]; missingSampleIds: readonly string[] };

type SequenceSettings = Pick<Sequence, 'lengthMs' | 'bpm' | 'bars' | 'volume'>;

type CacheEntry = { settingsKey: string; samples: SampleMap; layerVoices: LayerVoices };

/** Records are immutable, so an edit plans only the layer that it replaced. */
const layerCache = new WeakMap<Layer, CacheEntry>();

export function getLayerVoices(
  layer: Layer,
  settings: SequenceSettings,
  samples: SampleMap,
): LayerVoices {
  const settingsKey = [settings.lengthMs, settings.bpm, settings.bars, settings.volume].join();
  const entry = layerCache.get(layer);
  if (entry?.settingsKey === settingsKey && entry.samples === samples) {
    return entry.layerVoices;
  }
  const layerVoices = planLayerVoices(layer, settings, samples);
  layerCache.set(layer, { settingsKey, samples, layerVoices });
  return layerVoices;
}

/**
 * Returns the voice id of each event, in the order of `events`. An id depends only on the layer's
 * id and the event's pad, sample and raw time; identical hits are numbered.
 */
export function listVoiceIds({ id, events }: Pick<Layer, 'id' | 'events'>): string[] {
  const hitCounts = new Map<string, number>();
  return events.map(({ padIndex, sampleId, tMs }) => {
    const hitId = `${id}:${padIndex}:${sampleId}:${tMs}`;
    const hitCount = hitCounts.get(hitId) ?? 0;
    hitCounts.set(hitId, hitCount + 1);
    return hitCount === 0 ? hitId : `${hitId}:${hitCount}`;
  });
}

function planLayerVoices(
  layer: Layer,
  settings: SequenceSettings,
  samples: SampleMap,
): LayerVoices {
  const volume = (layer.volume ?? 1) * (settings.volume ?? 1);
  const ids = listVoiceIds(layer);
  const startFrames = listEventStartFrames(layer, settings);
  const voices: Voice[] = [];
  const missingSampleIds = new Set<string>();

  layer.events.forEach((event, index) => {
    const { sampleId, tMs, releaseMs } = event;
    const sample = samples.get(sampleId);
    if (!sample?.recordable) {
      missingSampleIds.add(sampleId);
      return;
    }
    const id = ids[index];
    const startFrame = startFrames[index];
    const isHeld = releaseMs !== null;
    const voice = planHit({ id, layerId: layer.id, event, sample, startFrame, isHeld, volume });
    if (isHeld) {
      voices.push(releaseVoice(voice, startFrame + getHeldFrames(tMs, releaseMs)));
    } else if (voice.endFrame > startFrame) {
      voices.push(voice);
    }
  });

  return { voices, missingSampleIds: [...missingSampleIds] };
}

/**
 * Returns the start frame of each event, in the order of `events`. A later part of a slide starts
 * where the previous part ends, so quantising moves a slide as a whole.
 */
export function listEventStartFrames(layer: Layer, timing: SequenceTiming): number[] {
  const lengthFrames = getSequenceLengthFrames(timing);
  const releaseFrames = new Map<string, number>();
  const createKey = (padIndex: number, timeMs: number): string =>
    `${padIndex}:${timeMs % timing.lengthMs}`;

  return layer.events.map((event) => {
    const { padIndex, tMs, releaseMs, offsetFrames } = event;
    const slideFrame =
      offsetFrames === undefined ? undefined : releaseFrames.get(createKey(padIndex, tMs));
    const startFrame = slideFrame ?? getEventStartFrame(event, layer, timing);
    if (releaseMs !== null) {
      const releaseFrame = (startFrame + getHeldFrames(tMs, releaseMs)) % lengthFrames;
      releaseFrames.set(createKey(padIndex, releaseMs), releaseFrame);
    }
    return startFrame;
  });
}

function getHeldFrames(tMs: number, releaseMs: number): number {
  return Math.max(0, convertMsToFrames(releaseMs) - convertMsToFrames(tMs));
}
