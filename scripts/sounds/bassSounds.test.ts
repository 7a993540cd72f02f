import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { RECIPE_PACKS } from '@/scripts/store/recipePacks';
import { isWobbleCharacter } from '@/src/synth/bass/characters';
import { listPulses } from '@/src/synth/bass/pulses';
import { renderBass } from '@/src/synth/bass/renderBass';
import { convertFramesToBeats } from '@/src/synth/musicalTime';
import { runJobSync } from '@/src/utils/job';
import { findWobbleFrames, measurePitchErrorCents } from '@/test/fixtures/bassMeasurements';

import { BASS_RECIPES } from './recipes/basses';
import { WOBBLE_RECIPES } from './recipes/wobbles';

const storeSounds = RECIPE_PACKS.flatMap(({ soundRecipes }) => soundRecipes);
const bassSounds = [...WOBBLE_RECIPES, ...BASS_RECIPES, ...storeSounds].filter(
  (sound) => 'bass' in sound,
);

for (const { name, bass: recipe } of bassSounds) {
  describe(name, () => {
    const audio = runJobSync(renderBass(recipe));

    test('is within 10 cents of its note', () => {
      const errorCents = measurePitchErrorCents(audio, recipe.midiNote);
      assert.ok(Math.abs(errorCents) <= 10, `errorCents is ${errorCents}`);
    });

    if (isWobbleCharacter(recipe.character)) {
      test('swells exactly once in each pulse of its stated rates', () => {
        const pulses = listPulses(recipe);
        const pulseIndexes = findWobbleFrames(audio, recipe.midiNote).map((frame) =>
          pulses.findIndex((pulse) => convertFramesToBeats(frame, recipe.bpm) < pulse.endBeat),
        );
        assert.deepEqual(pulseIndexes, [...pulses.keys()]);
      });
    }
  });
}
