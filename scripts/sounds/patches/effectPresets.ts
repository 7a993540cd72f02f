import { convertBeatsToMs } from '../notation';
import type { Effect } from '../synthesis/patch';

/** The converters and output filter of an early hardware sampler. */
export const VINTAGE_SAMPLER: Effect[] = [
  { type: 'crush', bitDepth: 10, holdRateHz: 22050 },
  { type: 'lowpass', frequencyHz: 9500 },
];

export const TAPE_WOW: Effect = {
  type: 'chorus',
  delayMs: 1.3,
  depthMs: 1.1,
  rateHz: 0.75,
  mix: 1,
  stereoPhase: 0,
};

export const STEREO_CHORUS: Effect = {
  type: 'chorus',
  delayMs: 14,
  depthMs: 3,
  rateHz: 0.6,
  mix: 0.33,
  stereoPhase: 0.5,
};

export const DC_BLOCKER: Effect = { type: 'highpass', frequencyHz: 12, q: 0.5 };

export function createRoom(wetGain: number, decayMs: number = 420): Effect {
  return { type: 'reverb', decayMs, size: 0.33, wetGain, dampingHz: 11000, lowCutHz: 400 };
}

export function createHall(wetGain: number, decayMs: number = 1500): Effect {
  return { type: 'reverb', decayMs, size: 0.85, wetGain, dampingHz: 8000, lowCutHz: 320 };
}

/** A dotted-eighth echo. */
export function createDubEcho(bpm: number, wetGain: number): Effect {
  return { type: 'echo', delayMs: convertBeatsToMs(0.75, bpm), feedback: 0.55, wetGain };
}

export function createDrive(driveDb: number): Effect {
  return { type: 'saturate', curve: 'soft', driveDb };
}

/** Full level from `attackMs` to `gateMs`, then a release to silence. */
export function createGate(attackMs: number, gateMs: number, releaseMs: number): Effect {
  return {
    type: 'gain',
    envelope: [
      [0, 0],
      [Math.min(attackMs, gateMs), 1],
      [gateMs, 1],
      [gateMs + releaseMs / 3, 0.3],
      [gateMs + releaseMs, 0],
    ],
  };
}
