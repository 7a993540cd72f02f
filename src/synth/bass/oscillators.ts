import { once } from 'es-toolkit';

import type { BassVoice, ControlSignals } from './controlSignals';
import type { ChannelProcessor } from '../blocks/processor';
import { createRandomSource } from '../blocks/random';
import type { Carrier, Modulator } from './patches/patch';

/** Powers of two, so that a bit mask wraps the index. */
const TABLE_LENGTH = 2048;
const NOISE_TABLE_LENGTH = 16384;
const NOISE_SEED = 1;

/** The steepness of the saw's and the square's edges. A vertical edge would alias. */
const EDGE_SLOPE = 60;

/** A half-integer ratio adds partials between the note's harmonics, which is heard as a rasp. */
const RASP_MODULATOR: Modulator = { ratio: 3.5, depthCycles: [0.04, 0.2] };

const WAVE_TABLES: Record<Carrier['wave'], Float32Array> = {
  sine: createWaveTable((phase) => Math.sin(2 * Math.PI * phase)),
  saw: createWaveTable(
    (phase) => (1 - 2 * phase) * Math.tanh(2 * EDGE_SLOPE * Math.sin(Math.PI * phase)),
  ),
  square: createWaveTable((phase) => Math.tanh(EDGE_SLOPE * Math.sin(2 * Math.PI * phase))),
};

/** Harmonics 2 to 4, which fill the gap between a wobble's sub and its mid layer. */
const BODY_TABLE = createWaveTable((phase) => {
  const angle = 2 * Math.PI * phase;
  return 0.2 * Math.sin(2 * angle) + 0.3 * Math.sin(3 * angle) + 0.14 * Math.sin(4 * angle);
});

const getNoiseTable = once(() => {
  const getRandom = createRandomSource(NOISE_SEED);
  return new Float32Array(NOISE_TABLE_LENGTH).map(() => 2 * getRandom() - 1);
});

/** Returns a processor that writes a sine at the note, with added body for a legato voice. */
export function createSubOscillator(
  { isLegato }: BassVoice,
  signals: ControlSignals,
  amplitude: number,
): ChannelProcessor {
  return (values, startFrame, endFrame) => {
    const { sin, PI } = Math;
    const { phases, subGains, midGains } = signals;
    for (let frame = startFrame; frame < endFrame; frame += 1) {
      const phase = phases[frame];
      const body = isLegato ? BODY_TABLE[(phase * TABLE_LENGTH) & (TABLE_LENGTH - 1)] : 0;
      values[frame] = amplitude * (subGains[frame] * sin(2 * PI * phase) + midGains[frame] * body);
    }
  };
}

/** Returns a processor that adds the patch's phase-modulated carriers and its noise. */
export function createMidOscillators(voice: BassVoice, signals: ControlSignals): ChannelProcessor {
  const { patch, tone, frameCount } = voice;
  const modulation = new Float32Array(frameCount);
  const modulators = [
    ...patch.modulators.map((modulator) => createModulator(modulator, 2 * tone.growl, signals)),
    createModulator(RASP_MODULATOR, tone.growl ** 3, signals),
  ];
  const sources = [
    ...patch.carriers.map((carrier) => createCarrier(carrier, modulation, signals)),
    createNoise(patch.noiseGain, voice.startFrame),
  ];

  return (values, startFrame, endFrame) => {
    modulators.forEach((addModulator) => addModulator(modulation, startFrame, endFrame));
    sources.forEach((addSource) => addSource(values, startFrame, endFrame));
  };
}

function createWaveTable(getValue: (phase: number) => number): Float32Array {
  return new Float32Array(TABLE_LENGTH).map((_, index) => getValue(index / TABLE_LENGTH));
}

function createModulator(
  { ratio, depthCycles: [closed, open] }: Modulator,
  amount: number,
  signals: ControlSignals,
): ChannelProcessor {
  return (values, startFrame, endFrame) => {
    const { sin } = Math;
    const { phases, movement } = signals;
    const radiansPerCycle = 2 * Math.PI * ratio;
    const minDepth = amount * closed;
    const depthRange = amount * (open - closed);
    for (let frame = startFrame; frame < endFrame; frame += 1) {
      const depth = minDepth + depthRange * movement[frame];
      values[frame] += depth * sin(radiansPerCycle * phases[frame]);
    }
  };
}

function createCarrier(
  carrier: Carrier,
  modulation: Float32Array,
  signals: ControlSignals,
): ChannelProcessor {
  return (values, startFrame, endFrame) => {
    const { wave, ratio, gain, sync } = carrier;
    const { phases, movement } = signals;
    const table = WAVE_TABLES[wave];
    for (let frame = startFrame; frame < endFrame; frame += 1) {
      let phase = ratio * phases[frame];
      let amplitude = gain;
      if (sync) {
        const cyclePhase = phase % 1;
        const square = cyclePhase * cyclePhase;
        phase = cyclePhase * (sync[0] + (sync[1] - sync[0]) * movement[frame]);
        // Each cycle fades out, so that the phase reset does not alias.
        amplitude *= 1 - square * square;
      }
      const tableIndex = ((phase + modulation[frame]) * TABLE_LENGTH) & (TABLE_LENGTH - 1);
      values[frame] += amplitude * table[tableIndex];
    }
  };
}

function createNoise(gain: number, offsetFrames: number): ChannelProcessor {
  return (values, startFrame, endFrame) => {
    const noise = getNoiseTable();
    const mask = noise.length - 1;
    for (let frame = startFrame; frame < endFrame; frame += 1) {
      values[frame] += gain * noise[(offsetFrames + frame) & mask];
    }
  };
}
