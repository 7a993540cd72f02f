import { uniq } from 'es-toolkit';

import type { SampleMap } from '@/src/storage/records/sample';
import type { Layer, Sequence } from '@/src/storage/records/sequence';
import type { Job } from '@/src/utils/job';

import { applyChokes } from './choking';
import { applyDucking } from './ducking';
import { getLayerVoices } from './layerVoices';
import { applyVoiceLimit } from './stealing';
import { getSequenceLengthFrames } from './timing';
import type { Voice, VoicePlan } from './voice';

export type PlanSettings = Pick<Sequence, 'lengthMs' | 'bpm' | 'bars' | 'volume' | 'duckAmount'>;

/** One entry only, because the undo history keeps every earlier sequence alive. */
let lastPlanned: { sequence: Sequence; samples: SampleMap; plan: VoicePlan } | null = null;

/**
 * Decides everything that one pass of `sequence` sounds. Layers are cached by identity, so replace
 * a layer or `samples` instead of mutating it, and pass the same `samples` while it is unchanged.
 */
export function planSequence(sequence: Sequence, samples: SampleMap): VoicePlan {
  if (lastPlanned?.sequence !== sequence || lastPlanned.samples !== samples) {
    const plan = planLayers(listAudibleLayers(sequence), sequence, samples);
    lastPlanned = { sequence, samples, plan };
  }
  return lastPlanned.plan;
}

/** Like `planSequence`, a layer at a time. It fills the same cache. */
export function* planSequenceInSteps(sequence: Sequence, samples: SampleMap): Job<VoicePlan> {
  const layers = listAudibleLayers(sequence);
  for (const [index, layer] of layers.entries()) {
    getLayerVoices(layer, sequence, samples);
    yield (index + 1) / layers.length;
  }
  return planSequence(sequence, samples);
}

/** Plans `layers` as if they were the only ones in their sequence, whatever their mute and solo. */
export function planLayers(layers: Layer[], settings: PlanSettings, samples: SampleMap): VoicePlan {
  const lengthFrames = getSequenceLengthFrames(settings);
  if (lengthFrames === 0) {
    return { lengthFrames, voices: [], missingSampleIds: [] };
  }

  const { duckAmount = 0 } = settings;
  const plannedLayers = layers.map((layer) => getLayerVoices(layer, settings, samples));
  const mergedVoices = mergeVoiceLists(plannedLayers.map(({ voices }) => voices));
  const chokedVoices = applyChokes(mergedVoices, lengthFrames);
  const limitedVoices = applyVoiceLimit(chokedVoices, lengthFrames);
  return {
    lengthFrames,
    voices: applyDucking(limitedVoices, { lengthFrames, duckAmount, samples }),
    missingSampleIds: uniq(plannedLayers.flatMap(({ missingSampleIds }) => missingSampleIds)),
  };
}

/** A solo silences every layer without one, and mute overrides solo. */
export function listAudibleLayers({ layers }: Pick<Sequence, 'layers'>): Layer[] {
  const hasSolo = layers.some((layer) => layer.isSolo);
  return layers.filter((layer) => !layer.isMuted && (layer.isSolo || !hasSolo));
}

/** A stable sort by start. Numeric keys need no comparator, whose calls are slow on Hermes. */
function mergeVoiceLists(lists: (readonly Voice[])[]): Voice[] {
  const voices = ([] as Voice[]).concat(...lists);
  const voiceCount = voices.length;
  const keys = new Float64Array(voiceCount);
  for (let index = 0; index < voiceCount; index += 1) {
    keys[index] = voices[index].startFrame * voiceCount + index;
  }
  keys.sort();

  const sortedVoices = [...voices];
  for (let index = 0; index < voiceCount; index += 1) {
    sortedVoices[index] = voices[keys[index] % voiceCount];
  }
  return sortedVoices;
}
