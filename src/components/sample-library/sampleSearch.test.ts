import assert from 'node:assert/strict';
import { test } from 'node:test';

import { buildPack, buildSample } from '@/test/fixtures/records';

import { buildSearchIndex, searchSamples, type SampleFilter } from './sampleSearch';

const INDEX = buildSearchIndex(
  [
    buildSample({ name: 'Big Wub', source: 'builtin', family: 'wobbles', key: 'F', bpm: 140 }),
    buildSample({ name: 'Thump', source: 'builtin', family: 'kicks' }),
    buildSample({ name: 'Drip', source: 'store', packId: 'cellar' }),
    buildSample({ name: 'Growl', source: 'made', family: 'wobbles', bpm: 150 }),
    buildSample({ name: 'Café Noir' }),
    buildSample({ name: 'Бас (VIP)', createdAt: '2027-02-01T00:00:00.000Z' }),
  ],
  new Map([['cellar', buildPack({ name: 'Sub Cellar' })]]),
);

function listMatches({ query = '', family }: Partial<SampleFilter>) {
  return searchSamples(INDEX, { query, family }).map((item) =>
    item.kind === 'heading' ? `# ${item.title}` : item.sample.name,
  );
}

test('groups by source, with imports newest first and built-in sounds by family', () => {
  assert.deepEqual(listMatches({}), [
    '# Imported',
    'Бас (VIP)',
    'Café Noir',
    '# Made by you',
    'Growl',
    '# Store packs',
    'Drip',
    '# Built-in',
    'Thump',
    'Big Wub',
  ]);
});

test('ignores case and accents', () => {
  assert.deepEqual(listMatches({ query: 'CAFE nöir' }), ['# Imported', 'Café Noir']);
});

test('matches words in any order', () => {
  assert.deepEqual(listMatches({ query: ' wub  big ' }), ['# Built-in', 'Big Wub']);
});

test('treats punctuation as text', () => {
  assert.deepEqual(listMatches({ query: 'бас (' }), ['# Imported', 'Бас (VIP)']);
});

test('matches the family and the tempo', () => {
  assert.deepEqual(listMatches({ query: 'wobble 150' }), ['# Made by you', 'Growl']);
});

test('matches the name of a store pack', () => {
  assert.deepEqual(listMatches({ query: 'cellar' }), ['# Store packs', 'Drip']);
});

test('combines the family filter with the query', () => {
  assert.deepEqual(listMatches({ query: 'u', family: 'kicks' }), ['# Built-in', 'Thump']);
});
