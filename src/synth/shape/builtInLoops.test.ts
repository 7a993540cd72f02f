import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';

import { DRUM_LOOP_RECIPES } from '@/scripts/sounds/recipes/drumLoops';
import { KICK_RECIPES } from '@/scripts/sounds/recipes/kicks';
import { SNARE_RECIPES } from '@/scripts/sounds/recipes/snares';
import { BUILT_IN_SAMPLES } from '@/src/storage/builtInLibrary';
import { runJobSync } from '@/src/utils/job';
import { decodeWav } from '@/test/fixtures/storedLibrary';

import { convertMsToFrames } from '../musicalTime';
import type { StereoAudio } from '../stereoAudio';
import { createTransientMarkers } from './chop';
import { detectTransients } from './detectTransients';
import { stretchAudio } from './stretchAudio';

const DRUM_NAMES = new Set([...KICK_RECIPES, ...SNARE_RECIPES].map(({ name }) => name));

/** Each bundled drum loop, with the frames at which its recipe places a kick or a snare. */
const LOOPS = BUILT_IN_SAMPLES.flatMap(({ name, filePath }) => {
  const recipe = DRUM_LOOP_RECIPES.find((loop) => loop.name === name);
  if (!recipe) {
    return [];
  }
  const hitFrames = recipe.patch.layers
    .filter(({ source }) => source.type === 'sound' && DRUM_NAMES.has(source.name))
    .map(({ startMs = 0 }) => convertMsToFrames(startMs));
  return { audio: decodeWav(readFileSync(`assets/sounds/${filePath}`)), hitFrames };
});

/** Returns the distance in frames from each of `hitFrames` to its nearest transient marker. */
function measureMarkerErrors(audio: StereoAudio, hitFrames: number[]) {
  const markers = createTransientMarkers(
    runJobSync(detectTransients(audio)),
    audio.left.length,
    16,
  );
  return hitFrames.map((frame) => Math.min(...markers.map((marker) => Math.abs(marker - frame))));
}

function assertNineInTenWithin(errors: number[], toleranceMs: number) {
  const foundCount = errors.filter((error) => error <= convertMsToFrames(toleranceMs)).length;
  assert.ok(foundCount / errors.length >= 0.9, `Found ${foundCount} of ${errors.length}`);
}

test('90% of the kicks and snares have a transient marker within 10 ms', () => {
  const errors = LOOPS.flatMap(({ audio, hitFrames }) => measureMarkerErrors(audio, hitFrames));
  assertNineInTenWithin(errors, 10);
});

for (const ratio of [0.8, 1.25]) {
  test(`stretching by ${ratio} keeps 90% of the kicks and snares within 5 ms`, () => {
    const errors = LOOPS.flatMap(({ audio, hitFrames }) =>
      measureMarkerErrors(
        runJobSync(stretchAudio(audio, Math.round(audio.left.length * ratio))),
        hitFrames.map((frame) => frame * ratio),
      ),
    );
    assertNineInTenWithin(errors, 5);
  });
}
