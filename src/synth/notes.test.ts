import { range } from 'es-toolkit';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { formatMidiNote, getMidiNote, listDegreeNotes, listScaleNoteNames } from './notes';

const BASS_RANGE = { minNote: 24, maxNote: 59 };
const F_MINOR = { root: 'F', scale: 'minor' } as const;

test('F1 is MIDI note 29', () => {
  assert.deepEqual([getMidiNote('F', 1), formatMidiNote(29)], [29, 'F1']);
});

test('a scale starts at its root', () => {
  assert.equal(listScaleNoteNames({ root: 'E', scale: 'phrygian' }).join(' '), 'E F G A B C D');
});

test('degrees count from the root nearest to the target', () => {
  assert.deepEqual(listDegreeNotes(F_MINOR, [0, 2, 3, 4], 39, BASS_RANGE), [41, 44, 46, 48]);
});

test('degrees start an octave lower where they would pass the range', () => {
  assert.deepEqual(listDegreeNotes(F_MINOR, [0, 4], 53, BASS_RANGE), [41, 48]);
});

test('degrees start below the root where no root leaves room for them', () => {
  const notes = listDegreeNotes({ root: 'B', scale: 'minor' }, range(16), 35, BASS_RANGE);
  assert.deepEqual([notes[0], notes[15]], [33, 59]);
});
