import { partition } from 'es-toolkit';

import { renderShape } from '@/src/audio/source/renderShape';
import { runWithSampleSource } from '@/src/audio/source/sampleSource';
import type { Replacements, RhythmicSample } from '@/src/recording/tempoMatching';
import type { AppRuntime } from '@/src/state/appRuntime';
import { countSampleFrames } from '@/src/synth/resample/resampleSpecs';
import { MAX_IN_MEMORY_FRAMES } from '@/src/synth/shape/lengthLimit';
import { createFitDraft } from '@/src/synth/shape/recipeRules';
import { formatBpm } from '@/src/utils/formatters';

import { createDerivedName } from './addMadeSamples';
import { createBassSound } from './createBassSound';
import { saveMadeSamples, type MadeSound } from './saveMadeSample';

const TEMPO_SUFFIX_PATTERN = / [\d.]+ BPM( \d+)?$/;

/** Saves a version of each sample at `bpm`, with progress, and reports any that are too long. */
export async function renderTempoReplacements(
  app: AppRuntime,
  offTempoSamples: readonly RhythmicSample[],
  bpm: number,
): Promise<Replacements> {
  const [originals, tooLong] = partition(
    offTempoSamples,
    (sample) => countSampleFrames(sample) * Math.max(1, sample.bpm / bpm) <= MAX_IN_MEMORY_FRAMES,
  );
  if (tooLong.length > 0) {
    await app.dialogs.showAlert({
      title: 'Too long to match',
      message: 'These keep their tempo. Trim them in Shape, then match the tempo again.',
      items: tooLong.map((sample) => sample.name),
    });
  }
  if (originals.length === 0) {
    return new Map();
  }

  const sounds = originals.map((sample) => createSoundAtTempo(app, sample, bpm));
  const samples = await app.tasks.runTask('Matching the tempo', (options) =>
    saveMadeSamples(app, sounds, options),
  );
  return new Map(
    originals.map((original, index) => [
      original.id,
      { sample: samples[index], lengthRatio: original.bpm / bpm },
    ]),
  );
}

/** A bass is synthesised again; any other sound is time-stretched. */
function createSoundAtTempo(app: AppRuntime, sample: RhythmicSample, bpm: number): MadeSound {
  const name = createDerivedName(sample.name.replace(TEMPO_SUFFIX_PATTERN, ''), formatBpm(bpm));
  const details = { name, family: sample.family, key: sample.key, bpm };

  if (sample.recipe?.kind === 'bass') {
    return { ...createBassSound(name, { ...sample.recipe, bpm }), ...details };
  }

  const { source, recipe } = createFitDraft(sample, app.samples.getState().records, bpm);
  return {
    ...details,
    recipe,
    renderAudio: (options) =>
      runWithSampleSource(app.services, source, (audioSource) =>
        renderShape(audioSource, recipe, options),
      ),
  };
}
