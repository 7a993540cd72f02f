import { NOTE_NAMES, type NoteName } from '@/src/storage/records/musicalKey';
import type { Grid } from '@/src/storage/records/sequence';
import { convertMidiNoteToHz, SEMITONES_PER_OCTAVE } from '@/src/synth/blocks/pitch';
import { BEATS_PER_BAR, GRID_STEPS_PER_BEAT } from '@/src/synth/musicalTime';

const REST = '.';
const TIE = '-';
const HIT_VELOCITIES: Partial<Record<string, number>> = { x: 1, o: 0.6, g: 0.3 };
const ACCIDENTAL_SEMITONES: Record<string, number> = { '#': 1, b: -1, '': 0 };

/** `swing` delays every second step, as in a sequence's layer: 1 is half a step. */
export type PatternTiming = { bpm: number; bars: number; grid: Grid; swing?: number };

type Step = { startMs: number; durationMs: number };

export function convertBeatsToMs(beatCount: number, bpm: number): number {
  return (beatCount * 60000) / bpm;
}

/** Not rounded, unlike the function of this name in `musicalTime.ts`. */
export function convertBarsToMs(barCount: number, bpm: number): number {
  return convertBeatsToMs(barCount * BEATS_PER_BAR, bpm);
}

/** Parses scientific pitch notation such as `F1`, `C#4` or `Eb3` into a MIDI note. */
export function parseNote(note: string): number {
  const match = /^([A-G])([#b]?)(\d)$/.exec(note);
  if (!match) {
    throw new Error(`Invalid note "${note}"; expected a form such as F1, C#4 or Eb3`);
  }
  const [, letter, accidental, octave] = match;
  const pitchClass = NOTE_NAMES.findIndex((name) => name === letter);
  return (
    SEMITONES_PER_OCTAVE * (Number(octave) + 1) + pitchClass + ACCIDENTAL_SEMITONES[accidental]
  );
}

export function getNoteHz(note: string): number {
  return convertMidiNoteToHz(parseNote(note));
}

/** `chord` is one note, or several joined by `+`. */
export function getChordFrequencies(chord: string): number[] {
  return chord.split('+').map(getNoteHz);
}

/** Returns the pitch class of the first note of `chord`. */
export function getChordRoot(chord: string): NoteName {
  return NOTE_NAMES[parseNote(chord.split('+')[0]) % SEMITONES_PER_OCTAVE];
}

/** One character a step: `x` hit, `o` soft hit, `g` ghost note, `-` tie, `.` rest. Spaces are ignored. */
export function parseRhythm(
  pattern: string,
  timing: PatternTiming,
): (Step & { velocity: number })[] {
  return expandTokens([...pattern.replaceAll(' ', '')], timing).map(({ token, ...step }) => {
    const velocity = HIT_VELOCITIES[token];
    if (velocity === undefined) {
      throw new Error(`Invalid step "${token}" in pattern "${pattern}"`);
    }
    return { ...step, velocity };
  });
}

/** One space-separated token a step: a chord, `-` for a tie or `.` for a rest. */
export function parseMelody(pattern: string, timing: PatternTiming): (Step & { chord: string })[] {
  return expandTokens(pattern.split(/ +/), timing).map(({ token, ...step }) => ({
    ...step,
    chord: token,
  }));
}

/** Repeats `tokens` to fill the bars, and merges each tie into the step before it. */
function expandTokens(tokens: string[], timing: PatternTiming): (Step & { token: string })[] {
  const { bpm, bars, grid, swing = 0 } = timing;
  const stepCount = bars * BEATS_PER_BAR * GRID_STEPS_PER_BEAT[grid];
  if (stepCount % tokens.length !== 0) {
    throw new Error(
      `Pattern "${tokens.join(' ')}" has ${tokens.length} steps; expected a divisor of ${stepCount}`,
    );
  }
  const stepMs = convertBeatsToMs(1 / GRID_STEPS_PER_BEAT[grid], bpm);
  const getStepTimeMs = (index: number): number => (index + ((index % 2) * swing) / 2) * stepMs;
  const steps = Array.from({ length: stepCount }, (_, index) => tokens[index % tokens.length]);

  return steps.flatMap((token, startIndex) => {
    if (token === REST || token === TIE) {
      return [];
    }
    let endIndex = startIndex + 1;
    while (steps[endIndex] === TIE) {
      endIndex += 1;
    }
    const startMs = getStepTimeMs(startIndex);
    return [{ token, startMs, durationMs: getStepTimeMs(endIndex) - startMs }];
  });
}
