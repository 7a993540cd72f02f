import { memoize } from 'es-toolkit';

import { listVoiceIds } from '@/src/audio/plan/layerVoices';
import { getPassVoiceId } from '@/src/audio/plan/passes';
import {
  getEventStartFrame,
  getSequenceLengthFrames,
  type SequenceTiming,
} from '@/src/audio/plan/timing';
import type { Voice } from '@/src/audio/plan/voice';
import type { Layer } from '@/src/storage/records/sequence';
import { convertMsToFrames } from '@/src/synth/musicalTime';

/** `voice` is one of `listVoicesInRange`. */
export type VoiceFilter = (voice: Voice) => boolean;

/**
 * Accepts a voice of a take's `layer` only after the pass in which its hit sounded live.
 * `passIndexes` holds the pass in which each event was played.
 */
export function createLivePassFilter(
  layer: Layer,
  passIndexes: readonly number[],
  timing: SequenceTiming,
): VoiceFilter {
  const lengthFrames = getSequenceLengthFrames(timing);
  const voiceIds = listVoiceIds(layer);
  const livePassIndexes = layer.events.map((event, index) => {
    const movedFrames = convertMsToFrames(event.tMs) - getEventStartFrame(event, layer, timing);
    const isQuantisedIntoNextPass = movedFrames > lengthFrames / 2;
    return passIndexes[index] + (isQuantisedIntoNextPass ? 1 : 0);
  });
  const lastLivePassIndex = livePassIndexes.reduce((last, index) => Math.max(last, index), -1);

  const getSkippedIds = memoize((passIndex: number) => {
    const skippedIds = voiceIds.filter((_, index) => livePassIndexes[index] >= passIndex);
    return new Set(skippedIds.map((voiceId) => getPassVoiceId(voiceId, passIndex)));
  });

  return ({ id, startFrame }) => {
    const passIndex = Math.floor(startFrame / lengthFrames);
    return passIndex > lastLivePassIndex || !getSkippedIds(passIndex).has(id);
  };
}
