import { createBiquadFilter } from '@/src/synth/blocks/biquadFilter';
import type { Envelope } from '@/src/synth/blocks/envelope';
import { convertTimeToCoefficient } from '@/src/synth/blocks/smoothing';
import { SAMPLE_RATE_HZ, type StereoAudio } from '@/src/synth/stereoAudio';

import { followEnvelope, getDecayPerFrame, getValueAtFrame, MS_PER_FRAME, TWO_PI } from './signal';

const DEFAULT_ATTACK_MS = 0.1;
const SIBILANCE_HZ = 2800;
const DE_ESSER_DEPTH = 0.7;
const LIMITER_ATTACK_MS = 1.5;
const LIMITER_RELEASE_MS = 25;

/** A linear attack, a hold at full level, then a fall of 60 dB in `decayMs`. */
export type DecayOptions = { attackMs?: number; holdMs?: number; decayMs: number };

/** Each cycle starts at its minimum, a gain of 1 - `depth`. */
export type TremoloOptions = { rateHz: Envelope; depth: number };

export function applyGainEnvelope(audio: StereoAudio, envelope: Envelope): void {
  multiplyFrames(audio, (frame) => getValueAtFrame(envelope, frame));
}

export function applyDecay(audio: StereoAudio, options: DecayOptions): void {
  const { attackMs = DEFAULT_ATTACK_MS, holdMs = 0, decayMs } = options;
  const decayPerFrame = getDecayPerFrame(decayMs);
  let level = 1;
  multiplyFrames(audio, (frame) => {
    const timeMs = frame * MS_PER_FRAME;
    level *= timeMs > attackMs + holdMs ? decayPerFrame : 1;
    return level * Math.min(1, timeMs / attackMs);
  });
}

export function applyTremolo(audio: StereoAudio, { rateHz, depth }: TremoloOptions): void {
  let phase = 0;
  multiplyFrames(audio, (frame) => {
    phase += getValueAtFrame(rateHz, frame) / SAMPLE_RATE_HZ;
    return 1 - (depth * (1 + Math.cos(TWO_PI * phase))) / 2;
  });
}

/** Lowers the gain while most of the level is in the sibilant range. */
export function applyDeEsser(audio: StereoAudio): void {
  const sibilance = audio.left.slice();
  createBiquadFilter({ type: 'highpass', frequencyHz: SIBILANCE_HZ })(
    sibilance,
    0,
    sibilance.length,
  );
  const sibilantLevels = followEnvelope(sibilance);
  const levels = followEnvelope(audio.left);
  multiplyFrames(audio, (frame) => {
    const sibilantShare =
      levels[frame] > 0 ? Math.min(1, sibilantLevels[frame] / levels[frame]) : 0;
    return 1 - DE_ESSER_DEPTH * sibilantShare ** 2;
  });
}

/** A look-ahead limiter with a ceiling of 1. */
export function applyLimiter(audio: StereoAudio): void {
  const { left, right } = audio;
  const attack = convertTimeToCoefficient(LIMITER_ATTACK_MS);
  const release = convertTimeToCoefficient(LIMITER_RELEASE_MS);
  const gains = left.map(
    (value, frame) => 1 / Math.max(1, Math.abs(value), Math.abs(right[frame])),
  );
  for (let frame = 1; frame < gains.length; frame += 1) {
    gains[frame] = Math.min(gains[frame], gains[frame - 1] + release * (1 - gains[frame - 1]));
  }
  for (let frame = gains.length - 2; frame >= 0; frame -= 1) {
    gains[frame] = Math.min(gains[frame], gains[frame + 1] + attack * (1 - gains[frame + 1]));
  }
  multiplyFrames(audio, (frame) => gains[frame]);
}

/** Calls `getGain` once for each frame, in order. */
function multiplyFrames({ left, right }: StereoAudio, getGain: (frame: number) => number): void {
  for (let frame = 0; frame < left.length; frame += 1) {
    const gain = getGain(frame);
    left[frame] *= gain;
    right[frame] *= gain;
  }
}
