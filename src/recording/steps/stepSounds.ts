import { sortBy, uniqBy } from 'es-toolkit';

import type { PadAssignment } from '@/src/storage/records/pack';
import { SAMPLE_FAMILIES, type Sample, type SampleMap } from '@/src/storage/records/sample';
import type { Layer, PadEvent } from '@/src/storage/records/sequence';

/** The fields that every new hit of a sound starts with. */
export type HitTemplate = Pick<PadEvent, 'padIndex' | 'sampleId' | 'velocity' | 'choke'>;

/** A row of the step editor. */
export type StepSound = {
  sample: Sample;
  name: string;
  color: string;
  /** True if a hit may be held for longer than its sample, which then repeats. */
  canLoop: boolean;
  template: HitTemplate;
};

/** Lists the recordable sounds of `pads` and any other sound in `layers`, drums first. */
export function listStepSounds(
  pads: readonly PadAssignment[],
  layers: readonly Layer[],
  samples: SampleMap,
): StepSound[] {
  const firstEvents = layers.flatMap(({ events }) => uniqBy(events, ({ sampleId }) => sampleId));
  const sounds = [
    ...pads.flatMap((pad) => createPadSound(pad, samples) ?? []),
    ...firstEvents.flatMap((event) => createEventSound(event, pads, samples) ?? []),
  ];
  const uniqueSounds = uniqBy(sounds, ({ sample }) => sample.id);
  return sortBy(uniqueSounds, [getFamilyRank]);
}

function createPadSound(pad: PadAssignment, samples: SampleMap): StepSound | null {
  const { padIndex, sampleId, label, color, mode, gain, choke } = pad;
  const sample = sampleId === null ? undefined : samples.get(sampleId);
  if (!sample?.recordable) {
    return null;
  }
  const template = { padIndex, sampleId: sample.id, velocity: gain, ...(choke && { choke }) };
  return { sample, name: label || sample.name, color, canLoop: mode === 'hold', template };
}

function createEventSound(
  { padIndex, sampleId, velocity, choke, releaseMs }: PadEvent,
  pads: readonly PadAssignment[],
  samples: SampleMap,
): StepSound | null {
  const sample = samples.get(sampleId);
  if (!sample) {
    return null;
  }
  const template = { padIndex, sampleId, velocity, ...(choke && { choke }) };
  const { color } = pads[padIndex];
  return { sample, name: sample.name, color, canLoop: releaseMs !== null, template };
}

function getFamilyRank({ sample: { family } }: StepSound): number {
  return family === undefined ? SAMPLE_FAMILIES.length : SAMPLE_FAMILIES.indexOf(family);
}
