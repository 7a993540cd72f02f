import type { Envelope } from '@/src/synth/blocks/envelope';

import type { SoundRecipe } from '../soundRecipe';
import { createDrive, DC_BLOCKER } from './effectPresets';
import { createNoiseBurst, createRamp, type NoiseBurst } from './layers';
import type { Effect, PatchLayer } from '../synthesis/patch';

/** The modes of a circular membrane. */
const MEMBRANE_RATIOS = [1, 1.59, 2.14, 2.3, 2.65, 2.92, 3.5];
const CLAP_BURST_OFFSETS = [0, 1, 2.2];
const CLAP_TAIL_OFFSET = 3.1;
const STICK: NoiseBurst = { centreHz: 4200, q: 0.5, decayMs: 22, peakDb: -4, width: 0 };

type Resonance = { frequencyHz: number; decayMs: number; peakDb: number };
type Clap = Resonance & { spacingMs: number };

type SnareOptions = {
  name: string;
  durationMs: number;
  /** A sine with a quick pitch drop. */
  body?: Resonance;
  /** The overtones of the head. */
  ring?: Resonance;
  wires?: NoiseBurst;
  clap?: Clap;
  driveDb: number;
  effects: Effect[];
};

export function createSnare(options: SnareOptions): SoundRecipe {
  const { name, durationMs, body, ring, wires, clap, driveDb, effects } = options;
  const layers = [
    createNoiseBurst(STICK),
    body && createBody(body),
    ring && createRing(ring),
    wires && createNoiseBurst({ q: 0.5, width: 0.55, attackMs: 6, ...wires }),
    clap && createClap(clap),
  ];
  return {
    name,
    family: 'snares',
    patch: {
      durationMs,
      layers: layers.filter((layer) => layer !== undefined),
      effects: [
        { type: 'highpass', frequencyHz: 110 },
        createDrive(driveDb),
        ...effects,
        DC_BLOCKER,
        { type: 'limit', driveDb: 3 },
      ],
    },
  };
}

function createBody({ frequencyHz, decayMs, peakDb }: Resonance): PatchLayer {
  const bendSemitones = createRamp(24, [15, 4, 1, 0]);
  return {
    source: { type: 'oscillator', waveform: 'sine', frequencyHz, bendSemitones },
    effects: [{ type: 'decay', holdMs: decayMs / 9, decayMs }],
    peakDb,
  };
}

function createRing({ frequencyHz, decayMs, peakDb }: Resonance): PatchLayer {
  const modes = MEMBRANE_RATIOS.map(
    (ratio) => [ratio, 1 / ratio, decayMs / Math.sqrt(ratio)] as const,
  );
  return { source: { type: 'modal', frequencyHz, modes, detuneCents: 3 }, peakDb };
}

function createClap({ frequencyHz, spacingMs, decayMs, peakDb }: Clap): PatchLayer {
  const tailStartMs = CLAP_TAIL_OFFSET * spacingMs;
  const bursts: Envelope = CLAP_BURST_OFFSETS.flatMap((offset): Envelope => [
    [offset * spacingMs, 1],
    [(offset + 0.45) * spacingMs, 0.25],
    [(offset + 0.85) * spacingMs, 0.08],
  ]);
  return {
    source: { type: 'noise', width: 0.5 },
    effects: [
      { type: 'bandpass', frequencyHz, q: 1.5 },
      { type: 'peaking', frequencyHz: 2.2 * frequencyHz, q: 2, gainDb: 6 },
      { type: 'highpass', frequencyHz: frequencyHz / 2 },
      { type: 'gain', envelope: [...bursts, [tailStartMs, 1]] },
      { type: 'decay', holdMs: tailStartMs, decayMs },
    ],
    peakDb,
  };
}
