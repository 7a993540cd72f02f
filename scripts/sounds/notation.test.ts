import assert from 'node:assert/strict';
import { test } from 'node:test';

import { getChordRoot, parseMelody, parseNote, parseRhythm, type PatternTiming } from './notation';

const QUARTER_NOTES: PatternTiming = { bpm: 60, bars: 1, grid: '1/4' };

test('parseNote reads naturals, sharps and flats', () => {
  assert.deepEqual(['C4', 'F#1', 'Eb3'].map(parseNote), [60, 30, 51]);
});

test('parseNote rejects a note without an octave', () => {
  assert.throws(() => parseNote('F#'), /Invalid note "F#"/);
});

test('the root of a chord is its first note, spelled with a sharp', () => {
  assert.equal(getChordRoot('Eb3+G3+Bb3'), 'D#');
});

test('a tie lengthens the hit before it', () => {
  assert.deepEqual(parseRhythm('x- .o', QUARTER_NOTES), [
    { startMs: 0, durationMs: 2000, velocity: 1 },
    { startMs: 3000, durationMs: 1000, velocity: 0.6 },
  ]);
});

test('a short pattern repeats to fill the bars', () => {
  const steps = parseRhythm('x.', { ...QUARTER_NOTES, bars: 2 });
  assert.deepEqual(
    steps.map(({ startMs }) => startMs),
    [0, 2000, 4000, 6000],
  );
});

test('swing delays every second step', () => {
  const steps = parseRhythm('x', { ...QUARTER_NOTES, swing: 0.5 });
  assert.deepEqual(
    steps.map(({ startMs }) => startMs),
    [0, 1250, 2000, 3250],
  );
});

test('a pattern that does not divide the bars throws', () => {
  assert.throws(() => parseRhythm('x..', QUARTER_NOTES), /has 3 steps; expected a divisor of 4/);
});

test('an unknown step character throws', () => {
  assert.throws(() => parseRhythm('x.?.', QUARTER_NOTES), /Invalid step "\?"/);
});

test('parseMelody reads chords, ties and rests', () => {
  assert.deepEqual(parseMelody('. F3+C4 - G3', QUARTER_NOTES), [
    { startMs: 1000, durationMs: 2000, chord: 'F3+C4' },
    { startMs: 3000, durationMs: 1000, chord: 'G3' },
  ]);
});
