import { partition, round } from 'es-toolkit';

import { renderShape } from '@/src/audio/source/renderShape';
import { runWithSampleSource } from '@/src/audio/source/sampleSource';
import {
  listOffTempoSamples,
  replacePadSamples,
  replaceSequenceSamples,
  type Replacements,
  type RhythmicSample,
} from '@/src/recording/tempoMatching';
import type { AppRuntime } from '@/src/state/appRuntime';
import { getPads } from '@/src/state/currentPads';
import { getCurrentBpm, getCurrentSequence } from '@/src/state/currentSequence';
import { editSequence } from '@/src/state/sequenceHistory';
import { renderBass } from '@/src/synth/bass/renderBass';
import { MAX_IN_MEMORY_FRAMES } from '@/src/synth/shape/lengthLimit';
import { countSampleFrames, createFitDraft } from '@/src/synth/shape/recipeRules';
import { formatCount } from '@/src/utils/formatters';
import { runJob } from '@/src/utils/job';

import { createDerivedName } from './addMadeSamples';
import { replacePads } from './replacePads';
import { runAction, type ActionResult } from './runAction';
import { saveMadeSamples, type MadeSound } from './saveMadeSample';

const TEMPO_SUFFIX_PATTERN = / [\d.]+ BPM( \d+)?$/;

/** Swaps every off-tempo sample of the pads and the current sequence for one at its tempo. */
export function matchTempo(app: AppRuntime): Promise<ActionResult> {
  return runAction(app, async () => {
    const bpm = getCurrentBpm(app);
    const sequence = getCurrentSequence(app);
    const usage = { pads: getPads(app), layers: sequence?.layers ?? [] };
    const [originals, tooLong] = partition(
      listOffTempoSamples(usage, app.samples.getState().records, bpm),
      (sample) => countSampleFrames(sample) * Math.max(1, sample.bpm / bpm) <= MAX_IN_MEMORY_FRAMES,
    );

    if (originals.length > 0) {
      const replacements = await renderReplacements(app, originals, bpm);
      const pads = replacePadSamples(getPads(app), replacements);
      const message = `Matched ${formatCount(originals.length, 'sound')} to ${formatBpm(bpm)}`;
      if (sequence) {
        editSequence(app, sequence.id, {
          label: 'Match tempo',
          apply: (current) => replaceSequenceSamples(current, replacements),
          pads,
        });
        app.toasts.showToast(message);
      } else {
        replacePads(app, pads, message);
      }
    }

    if (tooLong.length > 0) {
      await app.dialogs.showAlert({
        title: 'Too long to match',
        message: 'Trim these in Shape, then match the tempo again.',
        items: tooLong.map((sample) => sample.name),
      });
    }
  });
}

async function renderReplacements(
  app: AppRuntime,
  originals: readonly RhythmicSample[],
  bpm: number,
): Promise<Replacements> {
  const sounds = originals.map((sample) => describeSoundAtTempo(app, sample, bpm));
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
function describeSoundAtTempo(app: AppRuntime, sample: RhythmicSample, bpm: number): MadeSound {
  const name = createDerivedName(sample.name.replace(TEMPO_SUFFIX_PATTERN, ''), formatBpm(bpm));
  const details = { name, family: sample.family, key: sample.key, bpm };

  if (sample.recipe?.kind === 'bass') {
    const recipe = { ...sample.recipe, bpm };
    return { ...details, recipe, renderAudio: (options) => runJob(renderBass(recipe), options) };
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

function formatBpm(bpm: number): string {
  return `${round(bpm, 1)} BPM`;
}
