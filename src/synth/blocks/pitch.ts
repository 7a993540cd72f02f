import { raiseToPower } from './power';

export const SEMITONES_PER_OCTAVE = 12;

const A4_MIDI_NOTE = 69;
const A4_FREQUENCY_HZ = 440;

export function convertSemitonesToRatio(semitones: number): number {
  return raiseToPower(2, semitones / SEMITONES_PER_OCTAVE);
}

export function convertMidiNoteToHz(midiNote: number): number {
  return A4_FREQUENCY_HZ * convertSemitonesToRatio(midiNote - A4_MIDI_NOTE);
}
