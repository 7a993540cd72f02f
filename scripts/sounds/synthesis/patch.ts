import type { BiquadOptions } from '@/src/synth/blocks/biquadFilter';
import type { BitCrusherOptions } from '@/src/synth/blocks/bitCrusher';
import type { CompressorOptions } from '@/src/synth/blocks/compressor';
import type { Envelope } from '@/src/synth/blocks/envelope';
import type { ReverbOptions } from '@/src/synth/blocks/reverb';
import type { SaturatorOptions } from '@/src/synth/blocks/saturator';
import type { SweptFilterOptions } from '@/src/synth/blocks/sweptFilter';

import type { DecayOptions, TremoloOptions } from './amplitude';
import type { FormantOptions } from './formantFilter';
import type { ModalOptions } from './modalResonator';
import type { OscillatorOptions } from './oscillator';
import type { SpeechOptions } from './speech';
import type { ChorusOptions, StutterOptions } from './timeEffects';
import type { VocoderOptions } from './vocoder';

/** Layers that are summed and then processed together. Every envelope in it is in milliseconds. */
export type Patch = { durationMs: number; layers: PatchLayer[]; effects?: Effect[] };

export type PatchLayer = {
  source: Source;
  effects?: Effect[];
  /** The layer is normalised to this level after its effects. Defaults to 0. */
  peakDb?: number;
  startMs?: number;
  /** From -1 (left) to 1 (right). */
  pan?: number;
};

export type Source =
  | ({ type: 'oscillator' } & OscillatorOptions)
  | ({ type: 'modal' } & ModalOptions)
  | ({ type: 'speech' } & SpeechOptions)
  | { type: 'noise'; width: number }
  | { type: 'crackle'; clicksPerSecond: number }
  | { type: 'patch'; patch: Patch }
  | { type: 'sound'; name: string };

/** `saturate`, `compress`, `limit` and `crush` normalise first, so levels are relative to the peak. */
export type Effect =
  | BiquadOptions
  | { type: 'sweep'; filter: SweptFilterOptions['type']; cutoffHz: Envelope; q?: number }
  | ({ type: 'formant' } & FormantOptions)
  | ({ type: 'vocoder' } & VocoderOptions)
  | ({ type: 'decay' } & DecayOptions)
  | { type: 'gain'; envelope: Envelope }
  | ({ type: 'tremolo' } & TremoloOptions)
  | ({ type: 'saturate' } & SaturatorOptions)
  | ({ type: 'compress' } & CompressorOptions)
  | { type: 'limit'; driveDb: number }
  | { type: 'deEss' }
  | ({ type: 'crush' } & BitCrusherOptions)
  | { type: 'echo'; delayMs: number; feedback: number; wetGain: number }
  | ({ type: 'reverb' } & ReverbOptions)
  | ({ type: 'chorus' } & ChorusOptions)
  | ({ type: 'stutter' } & StutterOptions)
  | { type: 'varispeed'; speed: Envelope }
  | { type: 'reverse' };
