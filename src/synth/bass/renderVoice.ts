import { meanBy, range } from 'es-toolkit';

import type { Job } from '@/src/utils/job';

import {
  createControlSignals,
  fillControlSignals,
  type BassVoice,
  type ControlSignals,
} from './controlSignals';
import { getLevel } from './movement';
import { createMidOscillators, createSubOscillator } from './oscillators';
import { createBiquadFilter } from '../blocks/biquadFilter';
import { addScaled } from '../blocks/gain';
import type { ChannelProcessor } from '../blocks/processor';
import type { Patch } from './patches/patch';
import { createStageProcessors } from './stages';

/** A few milliseconds of the slowest patch on Hermes. */
const RENDER_SLICE_FRAMES = 1024;
const MIX_SLICE_FRAMES = 32768;
const LEVEL_SAMPLE_COUNT = 32;

/** Keeps the mid layer clear of the sub. A plain bass keeps more of its low harmonics. */
const WOBBLE_LOW_CUT_HZ = 125;
const PLAIN_LOW_CUT_HZ = 85;

/** The RMS of both layers together where the level curve is 1, before the final clipper. */
const TARGET_RMS = 0.49;

/** The sub's share of the power at a recipe's `sub` of 1. */
const MAX_SUB_SHARE = 0.96;

/** Mono signals of equal length. */
export type BassLayers = { mid: Float32Array; sub: Float32Array };

/** Writes the voice into `layers`. Its loudness is measured, so that all patches match. */
export function* renderVoice(voice: BassVoice, layers: BassLayers): Job<void> {
  const { patch, tone, frameCount } = voice;
  const signals = createControlSignals(frameCount);
  const processors = createMidProcessors(voice, signals);
  const subShare = MAX_SUB_SHARE * tone.sub;
  const writeSub = createSubOscillator(voice, signals, TARGET_RMS * Math.sqrt(2 * subShare));
  const sub = layers.sub.subarray(voice.startFrame);
  const mid = new Float32Array(frameCount);

  let midEnergy = 0;
  for (let startFrame = 0; startFrame < frameCount; startFrame += RENDER_SLICE_FRAMES) {
    const endFrame = Math.min(frameCount, startFrame + RENDER_SLICE_FRAMES);
    fillControlSignals(signals, voice, startFrame, endFrame);
    processors.forEach((processRange) => processRange(mid, startFrame, endFrame));
    midEnergy += applyMidGains(mid, signals, startFrame, endFrame);
    writeSub(sub, startFrame, endFrame);
    yield endFrame / frameCount;
  }

  const targetEnergy = TARGET_RMS ** 2 * (1 - subShare) * getMeanSquareLevel(patch) * frameCount;
  const midGain = Math.sqrt(targetEnergy / midEnergy);
  for (let startFrame = 0; startFrame < frameCount; startFrame += MIX_SLICE_FRAMES) {
    const slice = mid.subarray(startFrame, startFrame + MIX_SLICE_FRAMES);
    addScaled(layers.mid.subarray(voice.startFrame + startFrame), slice, midGain);
    yield 1;
  }
}

function createMidProcessors(voice: BassVoice, signals: ControlSignals): ChannelProcessor[] {
  const frequencyHz = voice.isLegato ? WOBBLE_LOW_CUT_HZ : PLAIN_LOW_CUT_HZ;
  return [
    createMidOscillators(voice, signals),
    ...voice.patch.stages.flatMap((stage) => createStageProcessors(stage, voice, signals.movement)),
    createBiquadFilter({ type: 'highpass', frequencyHz }),
    createBiquadFilter({ type: 'highpass', frequencyHz }),
  ];
}

/** Returns the energy of the range after the gains. */
function applyMidGains(
  mid: Float32Array,
  { midGains }: ControlSignals,
  startFrame: number,
  endFrame: number,
): number {
  let energy = 0;
  for (let frame = startFrame; frame < endFrame; frame += 1) {
    const value = mid[frame] * midGains[frame];
    mid[frame] = value;
    energy += value * value;
  }
  return energy;
}

function getMeanSquareLevel(patch: Patch): number {
  return meanBy(
    range(LEVEL_SAMPLE_COUNT),
    (index) => getLevel(patch, (index + 0.5) / LEVEL_SAMPLE_COUNT) ** 2,
  );
}
