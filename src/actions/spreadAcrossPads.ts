import { chunk, range } from 'es-toolkit';

import type { AppRuntime } from '@/src/state/appRuntime';
import { getCurrentPack, getPads, requirePadSample } from '@/src/state/currentPads';
import { PAD_COUNT, PADS_PER_ROW } from '@/src/storage/records/fields';
import type { MusicalKey } from '@/src/storage/records/musicalKey';
import { MAX_LABEL_LENGTH, type PadAssignment } from '@/src/storage/records/pack';
import type { Sample, SampleFamily } from '@/src/storage/records/sample';
import { CHOKES, type Choke } from '@/src/storage/records/sequence';
import { SEMITONES_PER_OCTAVE } from '@/src/synth/blocks/pitch';
import { formatMidiNote, listDegreeNotes } from '@/src/synth/notes';
import { formatPads } from '@/src/utils/formatters';
import { appendSuffix, countCharacters } from '@/src/utils/text';

import { createDerivedName } from './addMadeSamples';
import { createTransposer } from './createTransposer';
import { replacePads } from './replacePads';
import { CANCELLED, runAction, type ActionResult } from './runAction';
import { saveMadeSamples } from './saveMadeSample';

const TONAL_FAMILIES: readonly SampleFamily[] = ['wobbles', 'basses', 'keys'];
const NOTE_SUFFIX_PATTERN = / [A-G]#?\d( \d+)?$/;
const MAX_NOTE_SUFFIX_LENGTH = ' C#1'.length;

/** The root, third, fourth and fifth make more basslines than the first four notes of a scale. */
const ROW_DEGREES = [0, 2, 3, 4];

/** `padIndexes` and `degrees` run from the lowest note to the highest. */
type SpreadLayout = { padIndexes: number[]; degrees: number[]; rootOffsetSemitones: number };

/** A sample with no family, such as a new import, may be tonal. */
export function canSpread(sample: Sample | undefined): boolean {
  return sample !== undefined && (!sample.family || TONAL_FAMILIES.includes(sample.family));
}

/** Asks for a row or the grid, then fills it with the pad's sound on notes of the pack's scale. */
export function spreadAcrossPads(app: AppRuntime, padIndex: number): Promise<ActionResult> {
  return runAction(app, async () => {
    const pad = getPads(app)[padIndex];
    const sample = requirePadSample(app, pad);
    const key = getCurrentPack(app)?.key ?? { root: sample.key ?? 'C', scale: 'minor' };
    const layout = await askForLayout(app, padIndex, key);
    if (!layout) {
      return CANCELLED;
    }

    const { padIndexes, degrees, rootOffsetSemitones } = layout;
    const transposer = createTransposer(app, sample, key.root);
    const targetNote = transposer.sourceNote + rootOffsetSemitones;
    const notes = listDegreeNotes(key, degrees, targetNote, transposer);
    const baseName = sample.name.replace(NOTE_SUFFIX_PATTERN, '');
    const sounds = notes.map((note) =>
      transposer.createSound(createDerivedName(baseName, formatMidiNote(note)), note),
    );
    const samples = await app.tasks.runTask('Making the notes', (options) =>
      saveMadeSamples(app, sounds, options),
    );

    const isBass = sample.family === 'wobbles' || sample.family === 'basses';
    const choke = isBass ? findUnusedChokeGroup(getPads(app), padIndexes) : pad.choke;
    const baseLabel = getBaseLabel(pad.label);
    const pads = samples.map(({ id }, index): PadAssignment => ({
      ...pad,
      padIndex: padIndexes[index],
      sampleId: id,
      label: appendSuffix(baseLabel, ` ${formatMidiNote(notes[index])}`, MAX_LABEL_LENGTH),
      choke,
      slideSampleIds: undefined,
    }));
    return replacePads(app, pads);
  });
}

async function askForLayout(
  app: AppRuntime,
  padIndex: number,
  key: MusicalKey,
): Promise<SpreadLayout | null> {
  const rows = chunk(range(PAD_COUNT), PADS_PER_ROW);
  const row = rows[Math.floor(padIndex / PADS_PER_ROW)];
  const layouts = {
    row: { padIndexes: row, degrees: ROW_DEGREES, rootOffsetSemitones: 0 },
    grid: {
      padIndexes: rows.reverse().flat(),
      degrees: range(PAD_COUNT),
      rootOffsetSemitones: -SEMITONES_PER_OCTAVE,
    },
  };
  const choice = await app.dialogs.askChoice({
    title: 'Which pads should it replace?',
    message: `Each will play this sound on a note of ${key.root} ${key.scale}. Their sounds stay in your library.`,
    choices: [
      {
        value: 'row',
        label: 'This row',
        description: `Four notes on ${formatPads(row)}`,
        icon: 'spread',
      },
      {
        value: 'grid',
        label: 'All pads',
        description: 'Two octaves, from the bottom left',
        icon: 'pads',
      },
    ],
  });
  return choice && layouts[choice];
}

/** Keeps only the first word of a label that the longest note suffix would cut. */
function getBaseLabel(label: string): string {
  const baseLabel = label.replace(NOTE_SUFFIX_PATTERN, '');
  const hasRoom = countCharacters(baseLabel) + MAX_NOTE_SUFFIX_LENGTH <= MAX_LABEL_LENGTH;
  return hasRoom ? baseLabel : baseLabel.split(' ')[0];
}

/** Overlapping bass notes beat against each other, so they share a group that no other pad has. */
function findUnusedChokeGroup(pads: readonly PadAssignment[], replacedIndexes: number[]): Choke {
  const remainingPads = pads.filter((pad) => !replacedIndexes.includes(pad.padIndex));
  const isUnused = (choke: Choke): boolean => remainingPads.every((pad) => pad.choke !== choke);
  return CHOKES.findLast(isUnused) ?? 'self';
}
