import { range } from 'es-toolkit';
import { strFromU8, unzipSync } from 'fflate';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import sharp from 'sharp';

import { STORE_PACK_FORMAT } from '@/src/catalogue/packManifest';
import { THUMBNAIL_PEAK_COUNT } from '@/src/storage/records/sample';
import { readEncodedTone } from '@/test/fixtures/audioFiles';
import { buildPackSource, buildSourceManifest, buildTestPack } from '@/test/fixtures/storePacks';

import { compilePack } from './compilePack';
import type { PackSource } from './packSource';
import { RECIPE_PACKS } from './recipePacks';

const pack = buildTestPack();
const sourceManifest = buildSourceManifest(pack);

function replaceFields(fields: object) {
  return buildPackSource(pack, {
    'manifest.json': JSON.stringify({ ...sourceManifest, ...fields }),
  });
}

function replaceFirstSample(fields: object) {
  const [firstSample, ...otherSamples] = sourceManifest.samples;
  return replaceFields({ samples: [{ ...firstSample, ...fields }, ...otherSamples] });
}

test('adds a hash and peaks to each sample of the zipped manifest', async () => {
  const { archiveBytes } = await compilePack(buildPackSource(pack));

  const json = JSON.parse(strFromU8(unzipSync(archiveBytes)['manifest.json']));
  const { samples } = STORE_PACK_FORMAT.manifestSchema.parse(json);
  assert.deepEqual(
    samples.map(({ contentHash, peaks }) => [contentHash, peaks.length]),
    pack.manifest.samples.map(({ contentHash }) => [contentHash, THUMBNAIL_PEAK_COUNT]),
  );
});

test('builds the same zip from a manifest saved with a byte order mark and CRLF', async () => {
  const text = `\uFEFF${JSON.stringify(sourceManifest, null, 2).replaceAll('\n', '\r\n')}`;

  const compiled = await compilePack(buildPackSource(pack, { 'manifest.json': text }));

  assert.deepEqual(compiled, await compilePack(buildPackSource(pack)));
});

test('accepts a Windows-style relative path', async () => {
  const { manifest } = await compilePack(replaceFirstSample({ file: '.\\tone-0.wav' }));

  assert.equal(manifest.samples[0].contentHash, pack.manifest.samples[0].contentHash);
});

test('puts a pasted title on one line, with composed accents', async () => {
  const { manifest } = await compilePack(replaceFields({ title: 'Cafe\u0301\u00a0\nCellar\0' }));

  assert.equal(manifest.title, 'Caf\u00e9 Cellar');
});

const INVALID_PACKS: [string, PackSource, RegExp][] = [
  ['no manifest', buildPackSource(pack, { 'manifest.json': null }), /^manifest.json: no such file/],
  [
    'malformed JSON',
    buildPackSource(pack, { 'manifest.json': '{' }),
    /^manifest.json: expected JSON/,
  ],
  ['no licence', replaceFields({ licence: undefined }), /^manifest.json: .* at licence/s],
  ['a misspelt field', replaceFirstSample({ tempo: 140 }), /Unrecognized key: "tempo"/],
  [
    'an id that is not its directory name',
    replaceFields({ id: 'other' }),
    /directory name "sp_012"/,
  ],
  ['an id that leaves its directory', replaceFields({ id: '../up' }), /^manifest.json: .* at id/s],
  ['15 pads', replaceFields({ pads: sourceManifest.pads.slice(0, 15) }), /at pads/],
  [
    'a pad with an unknown sample',
    replaceFirstSample({ id: 'renamed' }),
    /Unknown sample id "tone-0"/,
  ],
  ['the same audio twice', replaceFirstSample({ file: 'tone-1.wav' }), /"tone-1" repeats/],
  ['a missing sound', buildPackSource(pack, { 'tone-1.wav': null }), /^tone-1.wav: no such file/],
  [
    'a path that leaves its directory',
    replaceFirstSample({ file: '../tone-0.wav' }),
    /no such file inside/,
  ],
  ['a wrong hash', replaceFirstSample({ contentHash: '0'.repeat(64) }), /^tone-0.wav: SHA-256 is/],
  [
    'a play-only sound',
    buildPackSource(pack, { 'tone-1.wav': readEncodedTone('mp3') }),
    /^tone-1.wav: .*MP3 format/,
  ],
  [
    'a sound that is not audio',
    buildPackSource(pack, { 'tone-1.wav': 'text' }),
    /^tone-1.wav: .*unreadable audio/,
  ],
  [
    'a cover that is not an image',
    buildPackSource(pack, { 'cover.svg': 'text' }),
    /^cover.svg: expected a JPEG/,
  ],
  [
    'too many files',
    buildPackSource(buildTestPack({ toneFrequenciesHz: range(100, 356), frameCount: 50 })),
    /more than 256 files/,
  ],
];

for (const [description, source, message] of INVALID_PACKS) {
  test(`refuses a pack with ${description}`, async () => {
    await assert.rejects(compilePack(source), { name: 'InvalidPackError', message });
  });
}

for (const { packRecipe, drawCover } of RECIPE_PACKS) {
  test(`renders the cover of ${packRecipe.name} with more than a flat colour`, async () => {
    const source = buildPackSource(pack, { 'cover.svg': drawCover(packRecipe.name) });

    const { coverBytes } = await compilePack(source);

    assert.ok((await sharp(coverBytes).stats()).entropy > 4);
  });
}
