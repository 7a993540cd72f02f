import type { Envelope } from '@/src/synth/blocks/envelope';

import { convertBeatsToMs, getNoteHz } from '../notation';
import type { SoundRecipe } from '../soundRecipe';
import { createDrive, createRoom, DC_BLOCKER } from './effectPresets';
import { createRamp } from './layers';
import type { OscillatorOptions } from '../synthesis/oscillator';
import type { Effect } from '../synthesis/patch';

/** Platter speed across one stroke, as a fraction of its peak. */
const STROKE_SHAPE = [0.8, 1, 0.7, 0];
const FADER_SHAPE = [1, 1, 0.9, 0];

type ToneEffectOptions = Omit<OscillatorOptions, 'frequencyHz'> & {
  name: string;
  note: string;
  durationMs: number;
  effects: Effect[];
};

type ScratchOptions = {
  name: string;
  bpm: number;
  /** The peak speed of each sixteenth-note stroke. Negative pulls the record back. */
  strokeSpeeds: number[];
};

/** A siren, laser or horn: one modulated oscillator through effects. */
export function createToneEffect({
  name,
  note,
  durationMs,
  effects,
  ...oscillator
}: ToneEffectOptions): SoundRecipe {
  return {
    name,
    family: 'fx',
    patch: {
      durationMs,
      layers: [{ source: { type: 'oscillator', frequencyHz: getNoteHz(note), ...oscillator } }],
      effects: [...effects, DC_BLOCKER, { type: 'limit', driveDb: 2 }],
    },
  };
}

/** A breathy "aah" on a turntable. */
export function createScratch({ name, bpm, strokeSpeeds }: ScratchOptions): SoundRecipe {
  const durationMs = convertBeatsToMs(strokeSpeeds.length / 4, bpm);
  const speeds = strokeSpeeds.flatMap((peakSpeed) =>
    STROKE_SHAPE.map((fraction) => fraction * peakSpeed),
  );
  const fader: Envelope = createRamp(durationMs, [1, ...strokeSpeeds.flatMap(() => FADER_SHAPE)]);
  return {
    name,
    family: 'fx',
    bpm,
    patch: {
      durationMs,
      layers: [
        { source: { type: 'oscillator', waveform: 'saw', frequencyHz: getNoteHz('A3') } },
        { source: { type: 'noise', width: 0.1 }, peakDb: -5 },
      ],
      effects: [
        { type: 'formant', vowels: [[0, 'ah']] },
        { type: 'varispeed', speed: createRamp(durationMs, [0.3, ...speeds]) },
        { type: 'highpass', frequencyHz: 160 },
        createDrive(9),
        { type: 'gain', envelope: fader },
        createRoom(0.05),
      ],
    },
  };
}
