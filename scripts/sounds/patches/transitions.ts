import { convertBarsToMs, getNoteHz } from '../notation';
import type { SoundRecipe } from '../soundRecipe';
import { createDrive, createHall, DC_BLOCKER } from './effectPresets';
import { createMetalSource, createNoiseBurst, createRamp, type MetalPlate } from './layers';
import type { Effect, PatchLayer } from '../synthesis/patch';

type RiserOptions = {
  /** Must contain "Riser": the drop builder finds risers by name. */
  name: string;
  bpm: number;
  bars: number;
  /** A detuned oscillator that glides up from `note`, at `peakDb` against the noise. */
  glide: { waveform: 'saw' | 'square' | 'sine'; note: string; semitones: number; peakDb: number };
  /** Depth of a tremolo that accelerates from eighth notes to thirty-second notes. */
  pulseDepth: number;
  effects?: Effect[];
};

type ImpactOptions = {
  /** Must contain "Impact": the drop builder finds impacts by name. */
  name: string;
  durationMs: number;
  boomHz: number;
  metal: MetalPlate & { peakDb: number };
  /** The low-pass cutoff of the noise blast, at even intervals. */
  blastCutoffsHz: number[];
  effects?: Effect[];
};

export function createRiser({
  name,
  bpm,
  bars,
  glide,
  pulseDepth,
  effects = [],
}: RiserOptions): SoundRecipe {
  const durationMs = convertBarsToMs(bars, bpm);
  const pulseRatesHz = [2, 2.5, 4, 8].map((pulsesPerBeat) => (pulsesPerBeat * bpm) / 60);
  const noise: PatchLayer = {
    source: { type: 'noise', width: 0.9 },
    effects: [
      {
        type: 'sweep',
        filter: 'bandpass',
        cutoffHz: createRamp(durationMs, [500, 2200, 10000]),
        q: 1.6,
      },
    ],
  };
  const tone: PatchLayer = {
    source: {
      type: 'oscillator',
      waveform: glide.waveform,
      frequencyHz: getNoteHz(glide.note),
      bendSemitones: createRamp(durationMs, [0, 0.38 * glide.semitones, glide.semitones]),
      unison: { voiceCount: 5, detuneCents: 30 },
    },
    effects: [
      { type: 'sweep', filter: 'lowpass', cutoffHz: createRamp(durationMs, [1200, 14000]), q: 1.5 },
    ],
    peakDb: glide.peakDb,
  };
  return {
    name,
    family: 'fx',
    bpm,
    patch: {
      durationMs,
      layers: [noise, tone],
      effects: [
        { type: 'sweep', filter: 'highpass', cutoffHz: createRamp(durationMs, [130, 500]) },
        { type: 'tremolo', rateHz: createRamp(durationMs, pulseRatesHz), depth: pulseDepth },
        createHall(0.2),
        ...effects,
        { type: 'gain', envelope: createRamp(durationMs, [0.25, 0.5, 1]) },
        { type: 'limit', driveDb: 5 },
      ],
    },
  };
}

export function createImpact(options: ImpactOptions): SoundRecipe {
  const { name, durationMs, boomHz, metal, blastCutoffsHz, effects = [] } = options;
  const boom: PatchLayer = {
    source: {
      type: 'oscillator',
      waveform: 'sine',
      frequencyHz: boomHz,
      bendSemitones: [
        [0, 34],
        [25, 14],
        [130, 3],
        [durationMs, -5],
      ],
    },
    effects: [{ type: 'decay', holdMs: 90, decayMs: durationMs }],
  };
  const blast: PatchLayer = {
    source: { type: 'noise', width: 0.9 },
    effects: [
      { type: 'highpass', frequencyHz: 220 },
      { type: 'lowshelf', frequencyHz: 1200, gainDb: 8 },
      {
        type: 'sweep',
        filter: 'lowpass',
        cutoffHz: createRamp(durationMs, blastCutoffsHz),
        q: 1.2,
      },
      { type: 'decay', holdMs: 40, decayMs: 1.5 * durationMs },
    ],
    peakDb: 2,
  };
  return {
    name,
    family: 'fx',
    patch: {
      durationMs,
      layers: [
        boom,
        blast,
        { source: createMetalSource(name, metal), peakDb: metal.peakDb },
        createNoiseBurst({ centreHz: 1800, decayMs: 90, peakDb: -2 }),
      ],
      effects: [
        createDrive(7),
        createHall(0.26, 1.4 * durationMs),
        ...effects,
        DC_BLOCKER,
        { type: 'limit', driveDb: 3 },
      ],
    },
  };
}
