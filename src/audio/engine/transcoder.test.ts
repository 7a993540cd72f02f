import assert from 'node:assert/strict';
import { test } from 'node:test';

import { SAMPLE_RATE_HZ } from '@/src/synth/stereoAudio';
import { buildSilentMp3 } from '@/test/fixtures/audioContainers';
import { createEngineFixture } from '@/test/fixtures/engineFixture';

const TWENTY_SECOND_MP3 = buildSilentMp3(766);

test('decodes a long MP3 once, and reads later chunks from the cache directory', async () => {
  const { engine, files, addSampleFile } = createEngineFixture({ sampleRate: 48000 });
  const sample = await addSampleFile('song', TWENTY_SECOND_MP3);
  await engine.loadSound(sample);
  await files.deletePath(sample.filePath);
  await engine.loadSound(sample, 10 * SAMPLE_RATE_HZ);

  assert.deepEqual(files.listFilePaths(), ['cache/song/48000.pcm']);
});

test('deletes the derived file of a removed sample', async () => {
  const { engine, files, addSampleFile } = createEngineFixture();
  await engine.loadSound(await addSampleFile('song', TWENTY_SECOND_MP3));
  await engine.removeSample('song');

  assert.deepEqual(files.listFilePaths(), ['song']);
});

test('leaves no partial file when the disk fills up', async () => {
  const { engine, files, addSampleFile } = createEngineFixture();
  const sample = await addSampleFile('song', TWENTY_SECOND_MP3);
  files.injectFault('diskFull', 8);

  await assert.rejects(engine.loadSound(sample));
  assert.deepEqual(files.listFilePaths(), ['song']);
});

test('checks the free space before it decodes', async () => {
  const { engine, device, files, addSampleFile } = createEngineFixture();
  const sample = await addSampleFile('song', TWENTY_SECOND_MP3);
  files.status.freeByteCount = 1e6;

  await assert.rejects(engine.loadSound(sample), { message: 'Not enough storage' });
  assert.equal(device.status.decodeCount, 0);
});
