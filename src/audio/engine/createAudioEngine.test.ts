import assert from 'node:assert/strict';
import { test } from 'node:test';

import { SAMPLE_RATE_HZ } from '@/src/synth/stereoAudio';
import { createFakeAudioOutput } from '@/test/fakes/fakeAudioOutput';
import { createMemoryFileStore } from '@/test/fakes/memoryFileStore';
import { SILENT_SAMPLE_FILES } from '@/test/fakes/silentSampleFiles';
import { buildVoice } from '@/test/fixtures/engineFixture';
import { buildSample } from '@/test/fixtures/records';
import { measureRetainedMemory } from '@/test/fixtures/retainedMemory';

import { createAudioEngine } from './createAudioEngine';

const MAX_DECODED_BYTES = 256 * 1024 * 1024;

test('plays sixteen five-minute samples at once within 256 MB', async () => {
  const device = createFakeAudioOutput({ sampleRate: 48000, isRendered: false });
  const dependencies = {
    output: device.output,
    files: createMemoryFileStore(),
    sampleFiles: SILENT_SAMPLE_FILES,
  };
  const engine = createAudioEngine(dependencies, device.timers);
  const samples = Array.from({ length: 16 }, (_, index) =>
    buildSample({ id: `song-${index}`, frameCount: 300 * SAMPLE_RATE_HZ }),
  );
  await Promise.all([engine.resume(), engine.setPadSamples(samples)]);
  samples.forEach((sample) => engine.triggerVoice(buildVoice(sample, 0), sample));
  // By then, 370 MB of audio has been decoded.
  await device.advance(29000, 50);

  const renderedFrame = device.output.context.currentTime * 48000;
  const sources = device.listSources();
  const copiedBytes = sources.reduce((sum, { buffer }) => sum + buffer!.length * 8, 0);
  const soundingSources = sources.filter(
    (source) => source.startFrame <= renderedFrame && renderedFrame < source.getEndFrame(),
  );
  assert.equal(soundingSources.length, 16);
  assert.ok(measureRetainedMemory().arrayBuffers + copiedBytes < MAX_DECODED_BYTES);
});
