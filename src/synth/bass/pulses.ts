import { range } from 'es-toolkit';

import type { BassRecipe, BeatRate, Syllable, WobbleRate } from '@/src/storage/records/bassRecipe';

import { GRID_STEPS_PER_BEAT } from '../musicalTime';

const PULSES_PER_BEAT: Record<WobbleRate, number> = { ...GRID_STEPS_PER_BEAT, '1/4T': 1.5 };

/** One cycle of the movement curve: a single wobble, or a single note of a plain bass. */
export type Pulse = Syllable & { startBeat: number; endBeat: number };

/** Expands the recipe's beats into pulses. Each lasts until the next pulse, a rest or the end. */
export function listPulses({
  beats,
  character,
  vowel,
}: Pick<BassRecipe, 'beats' | 'character' | 'vowel'>): Pulse[] {
  const pulses: Pulse[] = [];
  beats.forEach(({ rate, syllables = [{ character, vowel }] }, beatIndex) => {
    if (rate === 'rest') {
      return;
    }
    const onsets = listOnsets(rate, beatIndex);
    const previous = pulses.at(-1);
    if (previous?.endBeat === beatIndex) {
      previous.endBeat = onsets[0] ?? beatIndex + 1;
    } else if (onsets[0] !== beatIndex) {
      onsets.unshift(beatIndex);
    }
    onsets.forEach((startBeat, index) => {
      const endBeat = onsets[index + 1] ?? beatIndex + 1;
      pulses.push({ ...syllables[index % syllables.length], startBeat, endBeat });
    });
  });
  return pulses;
}

/** Returns the steps of the rate's grid, counted from beat 0, that fall within the beat. */
function listOnsets(rate: Exclude<BeatRate, 'rest'>, beatIndex: number): number[] {
  if (rate === 'hold') {
    return [];
  }
  const stepsPerBeat = PULSES_PER_BEAT[rate];
  const firstStep = Math.ceil(beatIndex * stepsPerBeat);
  const endStep = Math.ceil((beatIndex + 1) * stepsPerBeat);
  return range(firstStep, endStep).map((step) => step / stepsPerBeat);
}
