import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createDefaultSettings, readSettings } from './settingsStorage';

function createStorage(text) {
  return { getItem: async () => text, setItem: async () => {} };
}

test('every timing tool is off by default', async () => {
  const settings = await readSettings(createStorage(null));

  assert.equal(settings.takeBarCount, null);
  assert.equal(settings.recordGrid, null);
  assert.equal(settings.isMetronomeEnabled, false);
  assert.equal(settings.isCountInEnabled, false);
  assert.equal(settings.isRollEnabled, false);
});

test('an invalid value takes its default while the others are kept', async () => {
  const settings = await readSettings(createStorage('{"theme":"dark","takeBarCount":3}'));

  assert.deepEqual(settings, { ...createDefaultSettings(), theme: 'dark' });
});

test('text that is not JSON gives the defaults', async () => {
  assert.deepEqual(await readSettings(createStorage('{"theme')), createDefaultSettings());
});
