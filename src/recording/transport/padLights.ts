import { createEmitter } from '@/src/audio/engine/emitter';
import { NO_PAD_INDEX } from '@/src/audio/engine/soundVoice';
import type { Voice } from '@/src/audio/plan/voice';
import { convertMsToFrames } from '@/src/synth/musicalTime';

import type { PadLightEvent } from './transport';

/** An older voice joined from its middle or started during a stall, so its pad does not flash. */
const MAX_FLASH_DELAY_FRAMES = convertMsToFrames(250);

type PadLights = {
  subscribe(listener: (event: PadLightEvent) => void): () => void;
  /** Emits the changes since the previous call. */
  update(voices: readonly Voice[], clockFrame: number): void;
};

export function createPadLights(): PadLights {
  const { subscribe, emit } = createEmitter<PadLightEvent>();
  let startedVoiceIds = new Set<string>();
  let heldPadIndexes = new Set<number>();

  function updateFlashes(startedVoices: Voice[], clockFrame: number): void {
    for (const { id, padIndex, startFrame, isLooped } of startedVoices) {
      if (
        !isLooped &&
        !startedVoiceIds.has(id) &&
        clockFrame - startFrame < MAX_FLASH_DELAY_FRAMES
      ) {
        emit({ padIndex, kind: 'hit' });
      }
    }
    startedVoiceIds = new Set(startedVoices.map(({ id }) => id));
  }

  function updateHolds(startedVoices: Voice[], clockFrame: number): void {
    const heldVoices = startedVoices.filter(
      (voice) => voice.isLooped && voice.endFrame > clockFrame,
    );
    const padIndexes = new Set(heldVoices.map(({ padIndex }) => padIndex));
    padIndexes.forEach((padIndex) => {
      if (!heldPadIndexes.delete(padIndex)) {
        emit({ padIndex, kind: 'holdStart' });
      }
    });
    heldPadIndexes.forEach((padIndex) => emit({ padIndex, kind: 'holdEnd' }));
    heldPadIndexes = padIndexes;
  }

  return {
    subscribe,
    update(voices, clockFrame) {
      const startedVoices = voices.filter(
        ({ padIndex, startFrame }) => padIndex !== NO_PAD_INDEX && startFrame <= clockFrame,
      );
      updateFlashes(startedVoices, clockFrame);
      updateHolds(startedVoices, clockFrame);
    },
  };
}
