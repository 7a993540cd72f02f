import assert from 'node:assert/strict';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterEach, beforeEach, test } from 'node:test';

import { buildNoiseRecipe } from '@/test/fixtures/soundRecipes';

import { readManifest, writeLibrary } from './libraryFiles';
import { renderSounds } from './renderSounds';
import type { SoundRecipe } from './soundRecipe';

let directory: string;

function writeRecipes(recipes: SoundRecipe[], options = { allowChanges: false }): void {
  writeLibrary(directory, { sounds: renderSounds(recipes), packs: [] }, options);
}

beforeEach(() => {
  directory = mkdtempSync(path.join(tmpdir(), 'wubsmith-sounds-'));
  writeRecipes([buildNoiseRecipe('Hiss')]);
});

afterEach(() => rmSync(directory, { recursive: true }));

test('a new sound is added to the manifest', () => {
  writeRecipes([buildNoiseRecipe('Hiss'), buildNoiseRecipe('Static')]);
  assert.deepEqual(
    readManifest(directory).samples.map(({ id }) => id),
    ['hiss', 'static'],
  );
});

test('changed audio under an existing id is rejected before it is written', () => {
  const filePath = path.join(directory, 'fx', 'hiss.wav');
  const expectedBytes = readFileSync(filePath);
  assert.throws(() => writeRecipes([buildNoiseRecipe('Hiss', 20)]), /change or be removed: hiss/);
  assert.deepEqual(readFileSync(filePath), expectedBytes);
});

test('removing a sound is rejected', () => {
  assert.throws(() => writeRecipes([]), /change or be removed: hiss/);
});

test('with allowChanges, a renamed sound leaves no stale file', () => {
  writeRecipes([buildNoiseRecipe('Static')], { allowChanges: true });
  assert.deepEqual(readdirSync(path.join(directory, 'fx')), ['static.wav']);
});
