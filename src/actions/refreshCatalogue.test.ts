import assert from 'node:assert/strict';
import { test } from 'node:test';

import { launchTestApp, type TestApp } from '@/test/fixtures/testApp';

import { refreshCatalogue } from './refreshCatalogue';

function describeCatalogue(app: TestApp) {
  const { status, entries } = app.catalogue.getState();
  return { status, titles: entries?.map((entry) => entry.title) };
}

test('is loading, with no entries, while the first request is slow', async () => {
  const app = await launchTestApp();
  app.services.catalogue.setMode('slow');

  void refreshCatalogue(app);

  assert.deepEqual(describeCatalogue(app), { status: 'loading', titles: undefined });
});

test('keeps the entries during a slow refresh', async () => {
  const app = await launchTestApp();
  await refreshCatalogue(app);
  app.services.catalogue.setMode('slow');

  void refreshCatalogue(app);

  assert.deepEqual(describeCatalogue(app), { status: 'loading', titles: ['Sub Cellar'] });
});

for (const mode of ['offline', 'status500'] as const) {
  test(`marks the store unavailable in ${mode} mode`, async () => {
    const app = await launchTestApp();
    await refreshCatalogue(app);
    app.services.catalogue.setMode(mode);

    await refreshCatalogue(app);

    assert.deepEqual(describeCatalogue(app), { status: 'unavailable', titles: undefined });
  });
}

test('lists the packs on a retry once the store is back', async () => {
  const app = await launchTestApp();
  app.services.catalogue.setMode('offline');
  await refreshCatalogue(app);
  app.services.catalogue.setMode('online');

  await refreshCatalogue(app);

  assert.deepEqual(describeCatalogue(app), { status: 'idle', titles: ['Sub Cellar'] });
});
