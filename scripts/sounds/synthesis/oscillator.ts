import type { Envelope } from '@/src/synth/blocks/envelope';
import { addScaled } from '@/src/synth/blocks/gain';
import { convertSemitonesToRatio } from '@/src/synth/blocks/pitch';
import type { RandomSource } from '@/src/synth/blocks/random';
import { createStereoAudio, SAMPLE_RATE_HZ, type StereoAudio } from '@/src/synth/stereoAudio';

import { getDecayPerFrame, getValueAtFrame, TWO_PI } from './signal';

export type OscillatorOptions = {
  waveform: 'sine' | 'saw' | 'square';
  frequencyHz: number;
  bendSemitones?: Envelope;
  vibrato?: { rateHz: number; semitones: number };
  /** At least two voices with random phases, spread over ±`detuneCents` and the stereo field. */
  unison?: { voiceCount: number; detuneCents: number };
  /** Phase modulation of a sine. `index` is in radians and falls by 60 dB in `decayMs`. */
  fm?: { ratio: number; index: number; decayMs: number };
};

type Voice = { detuneRatio: number; startPhase: number; pan: number };

const NO_FM = { ratio: 1, index: 0, decayMs: Infinity };

export function renderOscillator(
  options: OscillatorOptions,
  frameCount: number,
  getRandom: RandomSource,
): StereoAudio {
  const audio = createStereoAudio(frameCount);
  const phaseSteps = calculatePhaseSteps(options, frameCount);
  const renderVoice = options.waveform === 'sine' ? renderSine : renderSawOrSquare;
  for (const voice of createVoices(options, getRandom)) {
    const values = renderVoice(options, voice, phaseSteps);
    addScaled(audio.left, values, Math.sqrt(1 - voice.pan));
    addScaled(audio.right, values, Math.sqrt(1 + voice.pan));
  }
  return audio;
}

function createVoices({ unison }: OscillatorOptions, getRandom: RandomSource): Voice[] {
  if (!unison) {
    return [{ detuneRatio: 1, startPhase: 0, pan: 0 }];
  }
  return Array.from({ length: unison.voiceCount }, (_, voiceIndex) => {
    const offset = (2 * voiceIndex) / (unison.voiceCount - 1) - 1;
    // Uneven spacing keeps the voices from beating at one common rate.
    const cents = unison.detuneCents * offset * Math.sqrt(Math.abs(offset));
    return {
      detuneRatio: convertSemitonesToRatio(cents / 100),
      startPhase: getRandom(),
      pan: voiceIndex % 2 === 0 ? offset : -offset,
    };
  });
}

/** Returns the cycles per frame, for each frame. */
function calculatePhaseSteps(options: OscillatorOptions, frameCount: number): Float64Array {
  const { frequencyHz, bendSemitones, vibrato } = options;
  const phaseSteps = new Float64Array(frameCount).fill(frequencyHz / SAMPLE_RATE_HZ);
  for (let frame = 0; frame < frameCount; frame += 1) {
    let semitones = bendSemitones ? getValueAtFrame(bendSemitones, frame) : 0;
    if (vibrato) {
      semitones += vibrato.semitones * Math.sin((TWO_PI * vibrato.rateHz * frame) / SAMPLE_RATE_HZ);
    }
    if (semitones !== 0) {
      phaseSteps[frame] *= convertSemitonesToRatio(semitones);
    }
  }
  return phaseSteps;
}

function renderSine(
  { fm = NO_FM }: OscillatorOptions,
  voice: Voice,
  phaseSteps: Float64Array,
): Float32Array {
  const values = new Float32Array(phaseSteps.length);
  const indexDecay = getDecayPerFrame(fm.decayMs);
  let modulationIndex = fm.index;
  let angle = TWO_PI * voice.startPhase;
  for (let frame = 0; frame < values.length; frame += 1) {
    values[frame] = Math.sin(angle + modulationIndex * Math.sin(angle * fm.ratio));
    angle += TWO_PI * phaseSteps[frame] * voice.detuneRatio;
    modulationIndex *= indexDecay;
  }
  return values;
}

function renderSawOrSquare(
  { waveform }: OscillatorOptions,
  voice: Voice,
  phaseSteps: Float64Array,
): Float32Array {
  const values = new Float32Array(phaseSteps.length);
  const isSquare = waveform === 'square';
  let phase = voice.startPhase;
  for (let frame = 0; frame < values.length; frame += 1) {
    const phaseStep = phaseSteps[frame] * voice.detuneRatio;
    const saw = getSawValue(phase, phaseStep);
    values[frame] = isSquare ? saw - getSawValue(phase + 0.5, phaseStep) : saw;
    phase += phaseStep;
  }
  return values;
}

/** A saw whose discontinuity is band-limited by PolyBLEP. */
function getSawValue(unwrappedPhase: number, phaseStep: number): number {
  const phase = unwrappedPhase - Math.floor(unwrappedPhase);
  const afterEdge = Math.max(0, 1 - phase / phaseStep);
  const beforeEdge = Math.max(0, 1 - (1 - phase) / phaseStep);
  return 2 * phase - 1 + afterEdge * afterEdge - beforeEdge * beforeEdge;
}
