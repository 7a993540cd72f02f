import { kebabCase, memoize } from 'es-toolkit';
import { createHash } from 'node:crypto';

import { BIT_DEPTH, CHANNEL_COUNT } from '@/src/audio/pcm';
import { measureThumbnailPeaks } from '@/src/audio/thumbnailPeaks';
import { encodeWav, WAV_HEADER_BYTES } from '@/src/audio/wav';
import { sampleSchema, type Sample } from '@/src/storage/records/sample';
import { renderBass } from '@/src/synth/bass/renderBass';
import { createRandomSource, hashTextToSeed } from '@/src/synth/blocks/random';
import { convertFramesToMs } from '@/src/synth/musicalTime';
import { SAMPLE_RATE_HZ, type StereoAudio } from '@/src/synth/stereoAudio';
import { runJobSync } from '@/src/utils/job';

import type { SoundRecipe } from './soundRecipe';
import { masterLoop, masterOneShot } from './synthesis/mastering';
import { renderPatch } from './synthesis/renderPatch';

/** Fixed, so that a build does not depend on the clock. */
export const RECORD_TIMESTAMP = '2027-01-01T00:00:00.000Z';

export type RenderedSound = { sample: Sample; wavBytes: Uint8Array };

/** Renders every recipe. A `sound` source may name any other recipe of the list. */
export function renderSounds(recipes: readonly SoundRecipe[]): RenderedSound[] {
  const getSound = memoize((name: string): StereoAudio => {
    const matches = recipes.filter((recipe) => recipe.name === name);
    if (matches.length !== 1) {
      throw new Error(`Found ${matches.length} recipes named "${name}"; expected 1`);
    }
    return renderAudio(matches[0], getSound);
  });
  return recipes.map((recipe) => encodeSound(recipe, getSound(recipe.name)));
}

function renderAudio(recipe: SoundRecipe, getSound: (name: string) => StereoAudio): StereoAudio {
  if ('bass' in recipe) {
    return runJobSync(renderBass(recipe.bass));
  }
  const getRandom = createRandomSource(hashTextToSeed(recipe.name));
  const audio = renderPatch(recipe.patch, { getRandom, getSound });
  return recipe.loopFrames === undefined
    ? masterOneShot(audio)
    : masterLoop(audio, recipe.loopFrames);
}

function encodeSound(recipe: SoundRecipe, audio: StereoAudio): RenderedSound {
  const { name, family, key, bpm } = recipe;
  const id = kebabCase(name.replaceAll('#', ' sharp'));
  const wavBytes = encodeWav(audio);
  const sample = sampleSchema.parse({
    id,
    name,
    source: 'builtin',
    packId: null,
    filePath: `${family}/${id}.wav`,
    format: 'wav',
    sampleRate: SAMPLE_RATE_HZ,
    bitDepth: BIT_DEPTH,
    channels: CHANNEL_COUNT,
    durationMs: convertFramesToMs(audio.left.length),
    recordable: true,
    incompatReason: null,
    createdAt: RECORD_TIMESTAMP,
    contentHash: createHash('sha256').update(wavBytes).digest('hex'),
    frameCount: audio.left.length,
    dataOffset: WAV_HEADER_BYTES,
    peaks: measureThumbnailPeaks(audio),
    family,
    key,
    bpm,
    recipe: 'bass' in recipe ? recipe.bass : undefined,
  } satisfies Sample);
  return { sample, wavBytes };
}
