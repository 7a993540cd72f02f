import { listEventStartFrames } from '@/src/audio/plan/layerVoices';
import type { SequenceTiming } from '@/src/audio/plan/timing';
import { VOICE_FADE_FRAMES } from '@/src/audio/plan/voice';
import type { Sample, SampleMap } from '@/src/storage/records/sample';
import type { Layer, PadEvent, Sequence } from '@/src/storage/records/sequence';
import type { FrameRange } from '@/src/synth/frameRange';
import { convertFramesToMs, convertMsToFrames } from '@/src/synth/musicalTime';
import type { Job } from '@/src/utils/job';

import { alignEventsToFrames } from '../edits/alignEvents';
import type { MovedLayer } from '../edits/keepChokeOrder';
import { moveEvent } from '../edits/moveEvent';

/** The longest that a one-shot may ring into the next section. */
const MAX_TAIL_FRAMES = convertMsToFrames(2000);

/** `passes` holds the frames of the track that each repeat of `source` fills. */
export type Placement = { source: Sequence; passes: FrameRange[] };

/** Copies a layer of `source` into each pass. Layer and sequence volume move into the velocities. */
export function* repeatLayer(
  layer: Layer,
  { source, passes }: Placement,
  trackTiming: SequenceTiming,
  samples: SampleMap,
): Job<MovedLayer> {
  const volume = (layer.volume ?? 1) * (source.volume ?? 1);
  const sourceFrames = listEventStartFrames(layer, source);
  // Each event carries its grid, because a pass that is off the track's grid loses it.
  const sourceEvents = layer.events.map((event, index) => ({
    ...(layer.grid && { grid: layer.grid }),
    ...unwrapEvent(event, sourceFrames[index], source.lengthMs),
    velocity: event.velocity * volume,
  }));
  const { id, index, name, swing } = layer;
  const { endFrame } = passes[passes.length - 1];
  const events: PadEvent[] = [];
  const expectedFrames: number[] = [];

  for (const [passIndex, { startFrame }] of passes.entries()) {
    const startMs = convertFramesToMs(startFrame);
    const frames = sourceFrames.map((frame) => startFrame + frame);
    const movedEvents = sourceEvents.map((event) =>
      moveEvent(event, Math.min(startMs + event.tMs, trackTiming.lengthMs - 1)),
    );
    const pass = alignEventsToFrames(
      { id, index, swing, events: movedEvents },
      frames,
      trackTiming,
    );
    pass.events.forEach((event, eventIndex) => {
      events.push(releaseAtSectionEnd(event, endFrame - frames[eventIndex], samples));
      expectedFrames.push(frames[eventIndex]);
    });
    yield (passIndex + 1) / passes.length;
  }
  return { layer: { id, index, name, swing, events }, expectedFrames };
}

/** Moves a hit that is stored at the loop's end, but quantised to its start, to where it sounds. */
function unwrapEvent(event: PadEvent, startFrame: number, lengthMs: number): PadEvent {
  const startMs = convertFramesToMs(startFrame);
  return Math.abs(event.tMs - startMs) > lengthMs / 2 ? moveEvent(event, startMs) : event;
}

/** Only a short tail outlasts its section. `remainingFrames` counts from the start of `event`. */
function releaseAtSectionEnd(
  event: PadEvent,
  remainingFrames: number,
  samples: SampleMap,
): PadEvent {
  if (!outlastsSection(event, remainingFrames, samples.get(event.sampleId))) {
    return event;
  }
  const heldMs = convertFramesToMs(Math.max(0, remainingFrames - VOICE_FADE_FRAMES));
  return { ...event, releaseMs: event.tMs + heldMs };
}

function outlastsSection(
  { tMs, releaseMs, choke, offsetFrames = 0 }: PadEvent,
  remainingFrames: number,
  sample: Sample | undefined,
): boolean {
  if (releaseMs !== null) {
    return convertMsToFrames(releaseMs - tMs) - remainingFrames > VOICE_FADE_FRAMES;
  }
  const tailFrames = (sample?.frameCount ?? 0) - offsetFrames - remainingFrames;
  const canRing = choke === undefined && sample?.bpm === undefined;
  return tailFrames > (canRing ? MAX_TAIL_FRAMES : VOICE_FADE_FRAMES);
}
