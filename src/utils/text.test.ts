import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  cleanName,
  createUniqueName,
  normalizeSearchText,
  parseDecimal,
  truncateText,
} from './text';

test('truncateText keeps a surrogate pair whole', () => {
  assert.equal(truncateText('ab🔊cd', 3), 'ab🔊');
});

test('cleanName collapses line breaks and stray spaces', () => {
  assert.equal(cleanName('  Night\r\n\tDrive\u00a0 ', 40), 'Night Drive');
});

test('cleanName leaves quotes, slashes and other scripts alone', () => {
  assert.equal(cleanName('"夜" 1/2 <b> ليل', 40), '"夜" 1/2 <b> ليل');
});

test('normalizeSearchText ignores case and accents', () => {
  assert.equal(normalizeSearchText(' Crème  BRÛLÉE '), 'creme brulee');
});

test('normalizeSearchText folds the letters that have no decomposition', () => {
  assert.equal(normalizeSearchText('Łódź Øre Straße ışık'), 'lodz ore strasse isik');
});

test('normalizeSearchText keeps a Greek prefix that ends in sigma a prefix', () => {
  assert.ok(normalizeSearchText('Μπάσο').startsWith(normalizeSearchText('ΜΠΑΣ')));
});

test('createUniqueName takes the first free ordinal', () => {
  assert.equal(createUniqueName('Beat', ['Beat', 'Beat 2', 'Beat 4'], 40), 'Beat 3');
});

test('createUniqueName shortens the base name to fit the ordinal', () => {
  assert.equal(createUniqueName('abcde', ['abcde'], 5), 'abc 2');
});

for (const text of ['1.5', '1,5', ' 1.5 ', '１．５', '01.50']) {
  test(`parseDecimal reads "${text}" as 1.5`, () => {
    assert.equal(parseDecimal(text), 1.5);
  });
}

for (const text of ['', ' ', '.', '-1', '1e3', '0x10', '1,000.5', 'Infinity']) {
  test(`parseDecimal rejects "${text}"`, () => {
    assert.equal(parseDecimal(text), null);
  });
}
