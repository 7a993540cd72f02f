import type { AppRuntime } from '@/src/state/appRuntime';
import { getPads } from '@/src/state/currentPads';
import { MAX_NAME_LENGTH } from '@/src/storage/records/fields';
import { MAX_LABEL_LENGTH, type PadAssignment } from '@/src/storage/records/pack';
import type { Sample } from '@/src/storage/records/sample';
import { cutSlice, getSliceRanges, type Markers } from '@/src/synth/shape/chop';
import type { StereoAudio } from '@/src/synth/stereoAudio';
import { formatCount, formatPads } from '@/src/utils/formatters';
import { appendSuffix } from '@/src/utils/text';

import { replacePads } from './replacePads';
import { CANCELLED, runAction, type ActionResult } from './runAction';
import { saveMadeSamples, type MadeSound } from './saveMadeSample';

/** A sound in memory, with the properties that its slices and their pads inherit. */
export type ChopSound = Pick<Sample, 'name' | 'family' | 'key' | 'bpm'> &
  Pick<PadAssignment, 'color' | 'gain'> & { audio: StereoAudio };

/** The slices go on consecutive pads, which must all exist. */
export type ChopRequest = { sound: ChopSound; markers: Markers; firstPadIndex: number };

/** Saves each slice as a sample and puts it on a pad, after asking if that replaces any sound. */
export function chopToPads(app: AppRuntime, request: ChopRequest): Promise<ActionResult> {
  const { sound, markers, firstPadIndex } = request;
  const { audio, family, key, bpm, color, gain } = sound;
  const getSliceName = (sliceIndex: number, maxLength: number): string =>
    appendSuffix(sound.name, markers.length > 1 ? ` ${sliceIndex + 1}` : '', maxLength);

  return runAction(app, async () => {
    const targetPads = getPads(app).slice(firstPadIndex, firstPadIndex + markers.length);
    if (!(await confirmPadReplacement(app, targetPads))) {
      return CANCELLED;
    }

    const slices = getSliceRanges(markers, audio.left.length).map(
      (range, sliceIndex): MadeSound => ({
        name: getSliceName(sliceIndex, MAX_NAME_LENGTH),
        family,
        key,
        bpm,
        renderAudio: () => cutSlice(audio, range),
      }),
    );
    const samples = await app.tasks.runTask('Saving to the pads', (options) =>
      saveMadeSamples(app, slices, options),
    );

    const pads = samples.map((sample, sliceIndex): PadAssignment => ({
      padIndex: firstPadIndex + sliceIndex,
      sampleId: sample.id,
      label: getSliceName(sliceIndex, MAX_LABEL_LENGTH),
      color,
      mode: 'oneshot',
      gain,
      choke: 'self',
    }));
    return replacePads(app, pads);
  });
}

async function confirmPadReplacement(
  app: AppRuntime,
  pads: readonly PadAssignment[],
): Promise<boolean> {
  const padIndexes = pads.filter((pad) => pad.sampleId !== null).map((pad) => pad.padIndex);
  return (
    padIndexes.length === 0 ||
    app.dialogs.askConfirmation({
      title: `Replace ${formatCount(padIndexes.length, 'pad')}?`,
      message: `This changes ${formatPads(padIndexes)}. Every sound stays in your library.`,
      confirmLabel: 'Replace',
    })
  );
}
