import { uniq } from 'es-toolkit';

import type { SampleMap } from '@/src/storage/records/sample';
import type { Layer, Sequence } from '@/src/storage/records/sequence';

import { applyChokes } from './choking';
import { applyDucking } from './ducking';
import { getLayerVoices } from './layerVoices';
import { applyVoiceLimit } from './stealing';
import { getSequenceLengthFrames } from './timing';
import type { Voice, VoicePlan } from './voice';

/**
 * Decides everything that one pass of `sequence` sounds. Layers are cached by identity, so replace
 * a layer or `samples` instead of mutating it, and pass the same `samples` while it is unchanged.
 */
export function planSequence(sequence: Sequence, samples: SampleMap): VoicePlan {
  return planLayers(listAudibleLayers(sequence), sequence, samples);
}

/** Plans `layers` as if they were the only ones in `sequence`, whatever their mute and solo. */
export function planLayers(layers: Layer[], sequence: Sequence, samples: SampleMap): VoicePlan {
  const lengthFrames = getSequenceLengthFrames(sequence);
  if (lengthFrames === 0) {
    return { lengthFrames, voices: [], missingSampleIds: [] };
  }

  const { duckAmount = 0 } = sequence;
  const plannedLayers = layers.map((layer) => getLayerVoices(layer, sequence, samples));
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

/** Merges sorted lists, which on Hermes is several times faster than sorting their concatenation. */
function mergeVoiceLists(lists: (readonly Voice[])[]): readonly Voice[] {
  if (lists.length <= 1) {
    return lists[0] ?? [];
  }
  const middleIndex = lists.length >> 1;
  const first = mergeVoiceLists(lists.slice(0, middleIndex));
  const second = mergeVoiceLists(lists.slice(middleIndex));

  const merged: Voice[] = [];
  let firstIndex = 0;
  let secondIndex = 0;
  while (firstIndex < first.length && secondIndex < second.length) {
    if (first[firstIndex].startFrame <= second[secondIndex].startFrame) {
      merged.push(first[firstIndex]);
      firstIndex += 1;
    } else {
      merged.push(second[secondIndex]);
      secondIndex += 1;
    }
  }
  return merged.concat(first.slice(firstIndex), second.slice(secondIndex));
}
