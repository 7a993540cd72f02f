import { minBy, range } from 'es-toolkit';

import { NOTE_NAMES, type MusicalKey, type NoteName } from '@/src/storage/records/musicalKey';

import { SEMITONES_PER_OCTAVE } from './blocks/pitch';

const SCALE_SEMITONES: Record<MusicalKey['scale'], number[]> = {
  minor: [0, 2, 3, 5, 7, 8, 10],
  major: [0, 2, 4, 5, 7, 9, 11],
  dorian: [0, 2, 3, 5, 7, 9, 10],
  phrygian: [0, 1, 3, 5, 7, 8, 10],
};

/** MIDI notes, both inclusive. */
export type NoteRange = { minNote: number; maxNote: number };

/** Middle C, MIDI note 60, is in octave 4. */
export function getMidiNote(noteName: NoteName, octave: number): number {
  return SEMITONES_PER_OCTAVE * (octave + 1) + NOTE_NAMES.indexOf(noteName);
}

export function getNoteName(midiNote: number): NoteName {
  return NOTE_NAMES[midiNote % SEMITONES_PER_OCTAVE];
}

export function getOctave(midiNote: number): number {
  return Math.floor(midiNote / SEMITONES_PER_OCTAVE) - 1;
}

/** "F1" for 29. */
export function formatMidiNote(midiNote: number): string {
  return `${getNoteName(midiNote)}${getOctave(midiNote)}`;
}

/** Starts at the root. */
export function listScaleNoteNames({ root, scale }: MusicalKey): NoteName[] {
  return SCALE_SEMITONES[scale].map((semitones) => getNoteName(getMidiNote(root, 0) + semitones));
}

/**
 * Returns the MIDI notes of the ascending scale `degrees`, where degree 0 is the root nearest to
 * `targetNote`. They move down the scale together if the last would pass `maxNote`.
 */
export function listDegreeNotes(
  key: MusicalKey,
  degrees: readonly number[],
  targetNote: number,
  { minNote, maxNote }: NoteRange,
): number[] {
  const noteNames = listScaleNoteNames(key);
  const notes = range(minNote, maxNote + 1).filter((note) => noteNames.includes(getNoteName(note)));
  const maxStartIndex = notes.length - 1 - Math.max(...degrees);
  const rootIndexes = range(maxStartIndex + 1).filter(
    (index) => getNoteName(notes[index]) === key.root,
  );
  const startIndex =
    minBy(rootIndexes, (index) => Math.abs(notes[index] - targetNote)) ?? maxStartIndex;
  return degrees.map((degree) => notes[startIndex + degree]);
}
