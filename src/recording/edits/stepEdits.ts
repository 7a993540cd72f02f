import { listAudibleLayers } from '@/src/audio/plan/planSequence';
import { getNextLayerIndex } from '@/src/recording/nextLayerIndex';
import { convertStepsToMs, type StepSequence } from '@/src/recording/steps/stepGrid';
import { listStepEvents, type StepAddress } from '@/src/recording/steps/stepHits';
import type { HitTemplate } from '@/src/recording/steps/stepSounds';
import type { Grid, Layer, PadEvent, Sequence } from '@/src/storage/records/sequence';

import { changeLayer } from './changeLayer';

/** Receives the hits of sounds that no audible layer plays yet. Its grid lets it swing. */
const STEPS_LAYER = { id: 'steps', name: 'Steps', grid: '1/16' } as const;

/** Removes the hits of `template`'s sample from the step, or adds one if there is none. */
export function toggleStep(
  sequence: StepSequence,
  template: HitTemplate,
  grid: Grid,
  stepIndex: number,
): Sequence {
  const events = listStepEvents(sequence, { sampleId: template.sampleId, grid, stepIndex });
  if (events.length > 0) {
    return replaceEvents(sequence, events, () => []);
  }
  const tMs = convertStepsToMs(stepIndex, grid, sequence.bpm);
  return addEvent(sequence, { ...template, tMs, releaseMs: null, grid });
}

export function changeStepLevel(
  sequence: StepSequence,
  address: StepAddress,
  velocity: number,
): Sequence {
  const events = listStepEvents(sequence, address);
  return replaceEvents(sequence, events, (event) => [{ ...event, velocity }]);
}

/** Holds the step's hits for `stepCount` steps. Null plays the whole sample once. */
export function changeStepLength(
  sequence: StepSequence,
  address: StepAddress,
  stepCount: number | null,
): Sequence {
  const heldMs =
    stepCount === null ? null : convertStepsToMs(stepCount, address.grid, sequence.bpm);
  return replaceEvents(sequence, listStepEvents(sequence, address), (event) => [
    { ...event, releaseMs: heldMs === null ? null : event.tMs + heldMs },
  ]);
}

/** Prefers the newest audible layer with the same sample, so that the hit shares its swing. */
function addEvent(sequence: Sequence, event: PadEvent): Sequence {
  const { layers } = sequence;
  const hasSample = ({ events }: Layer): boolean =>
    events.some(({ sampleId }) => sampleId === event.sampleId);
  const layer =
    listAudibleLayers(sequence).findLast(hasSample) ??
    layers.find(({ id }) => id === STEPS_LAYER.id);
  if (layer) {
    return changeLayer(sequence, layer.id, { events: [...layer.events, event] });
  }
  const index = getNextLayerIndex(layers);
  return { ...sequence, layers: [...layers, { ...STEPS_LAYER, index, events: [event] }] };
}

/** Drops a layer that becomes empty. Unchanged layers keep their identity and their cached plan. */
function replaceEvents(
  sequence: Sequence,
  targetEvents: PadEvent[],
  getReplacements: (event: PadEvent) => PadEvent[],
): Sequence {
  const layers = sequence.layers.flatMap((layer) => {
    if (!targetEvents.some((event) => layer.events.includes(event))) {
      return [layer];
    }
    const events = layer.events.flatMap((event) =>
      targetEvents.includes(event) ? getReplacements(event) : [event],
    );
    return events.length > 0 ? [{ ...layer, events }] : [];
  });
  return { ...sequence, layers };
}
