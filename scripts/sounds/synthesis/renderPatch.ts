import { addScaled, normalisePeak } from '@/src/synth/blocks/gain';
import type { RandomSource } from '@/src/synth/blocks/random';
import { convertMsToFrames } from '@/src/synth/musicalTime';
import { createStereoAudio, type StereoAudio } from '@/src/synth/stereoAudio';

import { applyEffect } from './applyEffect';
import { renderModalResonator } from './modalResonator';
import { renderCrackle, renderNoise } from './noise';
import { renderOscillator } from './oscillator';
import type { Patch, Source } from './patch';
import { renderSpeech } from './speech';

type PatchContext = {
  getRandom: RandomSource;
  /** Resolves a `sound` source. The result is shared, so it must not be modified. */
  getSound(name: string): StereoAudio;
};

export function renderPatch(patch: Patch, context: PatchContext): StereoAudio {
  const frameCount = convertMsToFrames(patch.durationMs);
  const mix = createStereoAudio(frameCount);

  for (const { source, effects = [], peakDb = 0, startMs = 0, pan = 0 } of patch.layers) {
    const startFrame = convertMsToFrames(startMs);
    const audio = renderSource(source, frameCount - startFrame, context);
    effects.forEach((effect) => applyEffect(audio, effect));
    normalisePeak(audio, peakDb);
    addScaled(mix.left.subarray(startFrame), audio.left, Math.min(1, 1 - pan));
    addScaled(mix.right.subarray(startFrame), audio.right, Math.min(1, 1 + pan));
  }
  patch.effects?.forEach((effect) => applyEffect(mix, effect));
  return mix;
}

/** A `patch` or `sound` source keeps its own length; the others fill `frameCount`. */
function renderSource(source: Source, frameCount: number, context: PatchContext): StereoAudio {
  switch (source.type) {
    case 'oscillator':
      return renderOscillator(source, frameCount, context.getRandom);
    case 'modal':
      return renderModalResonator(source, frameCount, context.getRandom);
    case 'speech':
      return renderSpeech(source, frameCount);
    case 'noise':
      return renderNoise(source.width, frameCount, context.getRandom);
    case 'crackle':
      return renderCrackle(source.clicksPerSecond, frameCount, context.getRandom);
    case 'patch':
      return renderPatch(source.patch, context);
    case 'sound':
      return structuredClone(context.getSound(source.name));
  }
}
