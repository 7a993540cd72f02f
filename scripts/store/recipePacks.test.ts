import { uniq } from 'es-toolkit';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { LIBRARY_DIRECTORY, readManifest } from '@/scripts/sounds/libraryFiles';
import { defineSoundSuites } from '@/test/fixtures/soundSuites';

import { RECIPE_PACKS, renderRecipePack } from './recipePacks';

const storePacks = RECIPE_PACKS.map(renderRecipePack);
const storeSounds = storePacks.flatMap(({ sounds }) => sounds);

defineSoundSuites(
  storeSounds,
  storePacks.map(({ pack }) => pack),
);

test('each store pack has 16 to 24 sounds', () => {
  assert.ok(storePacks.every(({ sounds }) => sounds.length >= 16 && sounds.length <= 24));
});

test('at least two store packs have 24 sounds', () => {
  assert.ok(storePacks.filter(({ sounds }) => sounds.length === 24).length >= 2);
});

test('no store sound repeats the audio of a built-in sound or of another store sound', () => {
  const samples = [
    ...readManifest(LIBRARY_DIRECTORY).samples,
    ...storeSounds.map(({ sample }) => sample),
  ];
  const hashes = samples.map(({ contentHash }) => contentHash);
  assert.deepEqual(uniq(hashes), hashes);
});
