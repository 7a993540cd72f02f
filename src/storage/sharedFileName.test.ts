import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createSharedFileName, sanitizeFileName } from './sharedFileName';

test('appends the local date and time', () => {
  assert.equal(
    createSharedFileName('Drop', 'wav', new Date(2027, 0, 8, 14, 5)),
    'Drop-20270108-1405.wav',
  );
});

test('replaces unsafe characters and keeps other scripts and emoji', () => {
  assert.equal(sanitizeFileName('Drop 1/2 [VIP] 低音 🔊'), 'Drop 1-2 -VIP- 低音 🔊');
});

test('does not start a name with a dot', () => {
  assert.equal(sanitizeFileName('../up'), '-.-up');
});
