import { createBiquadFilter } from '@/src/synth/blocks/biquadFilter';
import { createBitCrusher } from '@/src/synth/blocks/bitCrusher';
import { createCompressor } from '@/src/synth/blocks/compressor';
import { createDelay } from '@/src/synth/blocks/delay';
import type { Envelope } from '@/src/synth/blocks/envelope';
import { normalisePeak } from '@/src/synth/blocks/gain';
import { createStereoProcessor, type ChannelProcessor } from '@/src/synth/blocks/processor';
import { createReverb } from '@/src/synth/blocks/reverb';
import { createSaturator } from '@/src/synth/blocks/saturator';
import { createSweptFilter } from '@/src/synth/blocks/sweptFilter';
import { convertMsToFrames } from '@/src/synth/musicalTime';
import type { StereoAudio } from '@/src/synth/stereoAudio';

import {
  applyDecay,
  applyDeEsser,
  applyGainEnvelope,
  applyLimiter,
  applyTremolo,
} from './amplitude';
import { applyFormantFilter } from './formantFilter';
import type { Effect } from './patch';
import { getValueAtFrame } from './signal';
import { applyChorus, applyStutter, applyVarispeed } from './timeEffects';
import { applyVocoder } from './vocoder';

const ECHO_DAMPING_HZ = 3800;

export function applyEffect(audio: StereoAudio, effect: Effect): void {
  const frameCount = audio.left.length;
  const processChannels = (createProcessor: () => ChannelProcessor): void =>
    createStereoProcessor(createProcessor)(audio, 0, frameCount);

  switch (effect.type) {
    case 'sweep': {
      const octaves: Envelope = effect.cutoffHz.map(([timeMs, hz]) => [timeMs, Math.log2(hz)]);
      const getCutoffHz = (frame: number): number => 2 ** getValueAtFrame(octaves, frame);
      return processChannels(() =>
        createSweptFilter({ type: effect.filter, q: effect.q, getCutoffHz }),
      );
    }
    case 'formant':
      return applyFormantFilter(audio, effect);
    case 'vocoder':
      return applyVocoder(audio, effect);
    case 'decay':
      return applyDecay(audio, effect);
    case 'gain':
      return applyGainEnvelope(audio, effect.envelope);
    case 'tremolo':
      return applyTremolo(audio, effect);
    case 'saturate':
      normalisePeak(audio, 0);
      return processChannels(() => createSaturator(effect));
    case 'compress':
      normalisePeak(audio, 0);
      return createCompressor(effect)(audio, 0, frameCount);
    case 'limit':
      normalisePeak(audio, effect.driveDb);
      return applyLimiter(audio);
    case 'deEss':
      return applyDeEsser(audio);
    case 'crush':
      normalisePeak(audio, 0);
      return processChannels(() => createBitCrusher(effect));
    case 'echo': {
      const delayFrames = convertMsToFrames(effect.delayMs);
      return createDelay({ ...effect, delayFrames, dampingHz: ECHO_DAMPING_HZ })(
        audio,
        0,
        frameCount,
      );
    }
    case 'reverb':
      return createReverb(effect)(audio, 0, frameCount);
    case 'chorus':
      return applyChorus(audio, effect);
    case 'stutter':
      return applyStutter(audio, effect);
    case 'varispeed':
      return applyVarispeed(audio, effect.speed);
    case 'reverse':
      return [audio.left, audio.right].forEach((values) => values.reverse());
    default:
      return processChannels(() => createBiquadFilter(effect));
  }
}
