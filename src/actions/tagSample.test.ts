import assert from 'node:assert/strict';
import { test } from 'node:test';

import { buildStoredSample } from '@/test/fixtures/storedLibrary';
import { launchTestApp, relaunchTestApp } from '@/test/fixtures/testApp';
import { buildSine } from '@/test/fixtures/testSignals';

import { tagSample } from './tagSample';

const TAGS = { family: 'loops', key: 'F#', bpm: 87.5 } as const;
const UNTAGGED = buildStoredSample(buildSine(440));
const TAGGED = buildStoredSample(buildSine(440), TAGS);

test('saves the tags and changes nothing else', async () => {
  const app = await launchTestApp({ samples: [UNTAGGED] });
  await tagSample(app, UNTAGGED.sample, TAGS);
  assert.deepEqual((await relaunchTestApp(app)).samples.getRecord('sample-1'), TAGGED.sample);
});

test('removes the tags that are left out', async () => {
  const app = await launchTestApp({ samples: [TAGGED] });
  await tagSample(app, TAGGED.sample, {});
  assert.deepEqual((await relaunchTestApp(app)).samples.getRecord('sample-1'), UNTAGGED.sample);
});
