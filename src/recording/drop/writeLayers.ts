import { groupBy, sortBy } from 'es-toolkit';

import { getStepFrame } from '@/src/audio/plan/timing';
import type { Layer, PadEvent } from '@/src/storage/records/sequence';
import {
  convertBeatsToFrames,
  convertFramesToMs,
  GRID_STEPS_PER_BEAT,
} from '@/src/synth/musicalTime';
import type { Job } from '@/src/utils/job';

import { selectRoles, type Hit } from './hits';
import { ROLES } from './soundRoles';
import { createTrackLayer } from '../arrange/trackLayers';
import { convertStepsToMs } from '../steps/stepGrid';

/** Swing delays a hit by 0 to 0.5 steps, so subtracting this leaves it nearest its own step. */
const MEAN_SWING_STEPS = 0.25;

/** The most that rounding a step in the loop and again in the track can differ by. */
const ROUNDING_FRAMES = 2;

/** Returns a layer for each role, and a further one where the loop swings a role in two ways. */
export function* writeLayers(hits: readonly Hit[], bpm: number): Job<Layer[]> {
  const layers: Layer[] = [];
  for (const [roleIndex, role] of ROLES.entries()) {
    const roleHits = sortBy(selectRoles(hits, [role]), ['startBeat']);
    // Straight hits join a swung layer, where those that its swing would move lose their grid.
    const defaultSwing = roleHits.find((hit) => hit.swing > 0)?.swing ?? 0;
    const getSwing = (hit: Hit): number => hit.swing || defaultSwing;

    for (const layerHits of Object.values(groupBy(roleHits, getSwing))) {
      const swing = getSwing(layerHits[0]);
      const events = layerHits.map((hit) => createEvent(hit, swing, bpm));
      layers.push(createTrackLayer({ name: role, swing, events }, layers));
    }
    yield (roleIndex + 1) / ROLES.length;
  }
  return layers;
}

function createEvent(hit: Hit, swing: number, bpm: number): PadEvent {
  const { padIndex, sample, velocity, choke } = hit;
  const position = getEventPosition(hit, swing, bpm);
  const heldMs = convertFramesToMs(convertBeatsToFrames(hit.lengthBeats, bpm));
  const offsetFrames = convertBeatsToFrames(hit.offsetBeats, bpm) % sample.frameCount;
  return {
    ...position,
    padIndex,
    sampleId: sample.id,
    releaseMs: hit.isHeld ? position.tMs + heldMs : null,
    velocity,
    ...(choke && { choke }),
    ...(offsetFrames > 0 && { offsetFrames }),
  };
}

/** A hit that is on a step keeps its grid, which makes it exact to the frame. */
function getEventPosition(
  { startBeat, grid }: Hit,
  swing: number,
  bpm: number,
): Pick<PadEvent, 'tMs' | 'grid'> {
  const startFrame = Math.max(0, convertBeatsToFrames(startBeat, bpm));
  if (grid) {
    const stepIndex = Math.max(
      0,
      Math.round(startBeat * GRID_STEPS_PER_BEAT[grid] - MEAN_SWING_STEPS),
    );
    if (Math.abs(getStepFrame(stepIndex, { grid, swing, bpm }) - startFrame) <= ROUNDING_FRAMES) {
      return { tMs: convertStepsToMs(stepIndex, grid, bpm), grid };
    }
  }
  return { tMs: convertFramesToMs(startFrame) };
}
