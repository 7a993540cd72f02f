import { range } from 'es-toolkit';

import { VOICE_FADE_FRAMES } from '@/src/audio/plan/voice';
import type { Sample } from '@/src/storage/records/sample';
import type { Choke, Grid } from '@/src/storage/records/sequence';
import {
  convertFramesToBeats,
  convertMsToFrames,
  GRID_STEPS_PER_BEAT,
} from '@/src/synth/musicalTime';

import type { Role } from './soundRoles';
import type { BeatRange } from './trackForm';

/** An unquantised hit that is this early still belongs to the beat that follows. */
export const EARLY_TOLERANCE_BEATS = 0.1;

/** A shorter remainder of a sustained sound is heard as a click. */
const MIN_RESUMED_BEATS = 0.25;

/** Positions that differ by less than this differ only by rounding. */
const ROUNDING_BEATS = 0.002;

const DEFAULT_GRID = '1/16';
const MAX_TAIL_MS = 2000;
const SUSTAINED_ROLES: readonly Role[] = ['Drum loop', 'Bass', 'Music', 'Riser'];

/** The fade after a release, and the rounding of an event's two times to milliseconds. */
const RELEASE_FRAMES = VOICE_FADE_FRAMES + convertMsToFrames(2);

/** A sample at the velocity that suits the loop. `lengthBeats` is how long it sounds. */
export type Sound = {
  sample: Sample;
  role: Role;
  padIndex: number;
  velocity: number;
  lengthBeats: number;
};

/** An event in musical time. `startBeat` includes quantising and swing. */
export type Hit = Sound & {
  startBeat: number;
  /** The position in the sample at which it starts. */
  offsetBeats: number;
  isHeld: boolean;
  swing: number;
  grid?: Grid;
  choke?: Choke;
};

export function createHit(sound: Sound, startBeat: number, grid: Grid = DEFAULT_GRID): Hit {
  return { ...sound, startBeat, grid, offsetBeats: 0, isHeld: false, swing: 0 };
}

/** Returns a hit on every step of `grid` within the range. */
export function createRun(sound: Sound, { startBeat, endBeat }: BeatRange, grid: Grid): Hit[] {
  const stepsPerBeat = GRID_STEPS_PER_BEAT[grid];
  return range((endBeat - startBeat) * stepsPerBeat).map((stepIndex) =>
    createHit(sound, startBeat + stepIndex / stepsPerBeat, grid),
  );
}

/** Returns as much of the end of `riser` as fits in `beatRange`, so that it peaks at `endBeat`. */
export function createRise(riser: Sound, beatRange: BeatRange): Hit[] {
  return sliceHits([createHit(riser, beatRange.endBeat - riser.lengthBeats)], beatRange);
}

export function selectRoles(hits: readonly Hit[], roles: readonly Role[]): Hit[] {
  return hits.filter(({ role }) => roles.includes(role));
}

export function omitRoles(hits: readonly Hit[], roles: readonly Role[]): Hit[] {
  return hits.filter(({ role }) => !roles.includes(role));
}

export function shiftHits(hits: readonly Hit[], beatCount: number): Hit[] {
  return hits.map((hit) => ({ ...hit, startBeat: hit.startBeat + beatCount }));
}

export function scaleHits(hits: readonly Hit[], gain: number): Hit[] {
  return hits.map((hit) => ({ ...hit, velocity: hit.velocity * gain }));
}

/** Scales the velocities by a gain that rises from `startGain` to 1 across the range. */
export function rampHits(
  hits: readonly Hit[],
  { startBeat, endBeat }: BeatRange,
  startGain: number,
): Hit[] {
  return hits.map((hit) => {
    const fraction = (hit.startBeat - startBeat) / (endBeat - startBeat);
    return { ...hit, velocity: hit.velocity * (startGain + (1 - startGain) * fraction) };
  });
}

export function startsInRange(hit: Hit, { startBeat, endBeat }: BeatRange): boolean {
  const beat = hit.startBeat + EARLY_TOLERANCE_BEATS;
  return beat >= startBeat && beat < endBeat;
}

export function startsOnMultiple({ startBeat }: Hit, intervalBeats: number): boolean {
  return (startBeat + EARLY_TOLERANCE_BEATS) % intervalBeats <= 2 * EARLY_TOLERANCE_BEATS;
}

/**
 * Returns what plays in `beatRange`. A sustained sound joins from its middle and is released at the
 * end; any other must start in the range, and rings out.
 */
export function sliceHits(hits: readonly Hit[], beatRange: BeatRange): Hit[] {
  const { startBeat, endBeat } = beatRange;
  return hits.flatMap((hit) => {
    if (startsInRange(hit, beatRange)) {
      const hitInRange =
        hit.startBeat < startBeat + ROUNDING_BEATS ? moveToBeat(hit, startBeat) : hit;
      return isSustained(hit) ? releaseHit(hitInRange, endBeat) : hitInRange;
    }
    const skippedBeats = startBeat - hit.startBeat;
    const lengthBeats = hit.lengthBeats - skippedBeats;
    if (skippedBeats <= 0 || lengthBeats < MIN_RESUMED_BEATS || !isSustained(hit)) {
      return [];
    }
    const offsetBeats = hit.offsetBeats + skippedBeats;
    return releaseHit({ ...moveToBeat(hit, startBeat), lengthBeats, offsetBeats }, endBeat);
  });
}

/** Ends every sound by `endBeat`, including tails and fades. */
export function silenceHitsFrom(hits: readonly Hit[], endBeat: number, bpm: number): Hit[] {
  const releaseBeat = endBeat - convertFramesToBeats(RELEASE_FRAMES, bpm);
  return hits
    .filter(({ startBeat }) => startBeat < releaseBeat)
    .map((hit) => {
      const endsInTime = !hit.isHeld && hit.startBeat + hit.lengthBeats < endBeat - ROUNDING_BEATS;
      return endsInTime ? hit : releaseHit(hit, releaseBeat);
    });
}

export function releaseHit(hit: Hit, releaseBeat: number): Hit {
  const lengthBeats = releaseBeat - hit.startBeat;
  return lengthBeats < hit.lengthBeats - ROUNDING_BEATS
    ? { ...hit, lengthBeats, isHeld: true }
    : hit;
}

function moveToBeat(hit: Hit, startBeat: number): Hit {
  return { ...hit, startBeat, grid: hit.grid ?? DEFAULT_GRID };
}

function isSustained({ isHeld, role, sample }: Hit): boolean {
  return isHeld || SUSTAINED_ROLES.includes(role) || sample.durationMs > MAX_TAIL_MS;
}
