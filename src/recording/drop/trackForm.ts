import { BEATS_PER_BAR } from '@/src/synth/musicalTime';

/** `endBeat` is exclusive. */
export type BeatRange = { startBeat: number; endBeat: number };

export const PHRASE_BEATS = 4 * BEATS_PER_BAR;

export const INTRO = { name: 'Intro', startBeat: 0, endBeat: 2 * PHRASE_BEATS };
export const BUILD = { name: 'Build', startBeat: INTRO.endBeat, endBeat: 4 * PHRASE_BEATS };
export const DROP = { name: 'Drop', startBeat: BUILD.endBeat, endBeat: 8 * PHRASE_BEATS };
