import { countBy, sumBy, uniq } from 'es-toolkit';
import { globSync } from 'glob';
import assert from 'node:assert/strict';
import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';

import { probeAudio } from '@/src/audio/probeAudio';
import { defineSoundSuites } from '@/test/fixtures/soundSuites';

import { LIBRARY_DIRECTORY, readManifest } from './libraryFiles';

const MIN_FAMILY_SIZES = {
  kicks: 10,
  snares: 14,
  hats: 10,
  percussion: 8,
  wobbles: 26,
  basses: 12,
  voices: 16,
  loops: 12,
  fx: 10,
  keys: 10,
};

const { samples, packs } = readManifest(LIBRARY_DIRECTORY);
const sounds = samples.map((sample) => ({
  sample,
  wavBytes: readFileSync(path.join(LIBRARY_DIRECTORY, sample.filePath)),
}));

defineSoundSuites(sounds, packs);

test('the manifest lists exactly the bundled files', () => {
  const filePaths = globSync('*/**/*.*', { cwd: LIBRARY_DIRECTORY, posix: true });
  assert.deepEqual(filePaths.sort(), samples.map(({ filePath }) => filePath).sort());
});

test('each file has the hash in its record', () => {
  for (const { sample, wavBytes } of sounds) {
    assert.equal(
      createHash('sha256').update(wavBytes).digest('hex'),
      sample.contentHash,
      sample.id,
    );
  }
});

test('each file is a recordable WAV', () => {
  for (const { sample, wavBytes } of sounds) {
    assert.ok(probeAudio(wavBytes).recordable, sample.id);
  }
});

test('each family has its minimum number of sounds', () => {
  const familySizes: Record<string, number> = countBy(samples, ({ family }) => family!);
  for (const [family, minSize] of Object.entries(MIN_FAMILY_SIZES)) {
    assert.ok(familySizes[family] >= minSize, `${family} has ${familySizes[family]} sounds`);
  }
});

test('the audio takes at most 36 MB', () => {
  assert.ok(sumBy(sounds, ({ wavBytes }) => wavBytes.length) <= 36_000_000);
});

test('file names have only lower-case letters, digits and hyphens', () => {
  for (const { filePath } of samples) {
    assert.match(filePath, /^[a-z]+\/[a-z0-9-]+\.wav$/);
  }
});

test('file names stay unique as Android resource names, which drop hyphens', () => {
  const resourceNames = samples.map(({ filePath }) => path.basename(filePath).replaceAll('-', ''));
  assert.deepEqual(uniq(resourceNames), resourceNames);
});

test('there are six packs, with the dubstep pack first', () => {
  assert.deepEqual([packs.length, packs[0].id], [6, 'dubstep-forge']);
});

test('no pad of the default pack chokes another', () => {
  assert.ok(packs[0].pads.every(({ choke }) => choke === undefined || choke === 'self'));
});

test('each rhythmic pad is at the tempo of its pack', () => {
  for (const { pads, bpm } of packs) {
    const padSamples = samples.filter(({ id }) => pads.some(({ sampleId }) => sampleId === id));
    assert.deepEqual(uniq(padSamples.map((sample) => sample.bpm ?? bpm)), [bpm]);
  }
});

test('there is a riser at the tempo of each pack', () => {
  for (const pack of packs) {
    assert.ok(
      samples.some(({ id, bpm }) => id.includes('riser') && bpm === pack.bpm),
      pack.id,
    );
  }
});
