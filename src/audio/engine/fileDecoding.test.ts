import assert from 'node:assert/strict';
import { test } from 'node:test';

import { getPcmBytes } from '@/src/audio/pcm';
import { encodeWav } from '@/src/audio/wav';
import {
  buildChunk,
  buildFormatChunk,
  buildSilentMp3,
  buildWavFile,
  joinBytes,
} from '@/test/fixtures/audioContainers';
import { buildVoice, createEngineFixture, findOnsetFrames } from '@/test/fixtures/engineFixture';
import { buildSine } from '@/test/fixtures/testSignals';

const START_FRAME = 4410;

async function playFile(bytes: Uint8Array) {
  const { engine, device, addSampleFile, startEngine } = createEngineFixture();
  const sample = await addSampleFile('file', bytes);
  await startEngine(sample);
  engine.scheduleVoice(buildVoice(sample, START_FRAME), sample);
  await device.advance(200);
  return device.getRecording();
}

test('skips the silent lead-in of an MP3', async () => {
  assert.equal(findOnsetFrames(await playFile(buildSilentMp3(20)))[0], START_FRAME);
});

test('plays a surround file as the average of its channels', async () => {
  const data = getPcmBytes(Int16Array.of(0, 0, 24576, 0, 0, 0));
  const file = buildWavFile(buildFormatChunk({ channels: 6 }), buildChunk('data', data));
  assert.equal((await playFile(file))[START_FRAME], 0.125);
});

test('decodes a view into a larger buffer at the given rate, and leaves it intact', async () => {
  const { engine } = createEngineFixture({ sampleRate: 48000 });
  const file = encodeWav(buildSine(440));
  const view = joinBytes([1, 2, 3], file).subarray(3);
  const channels = await engine.decodeAudio(view, 22050);

  assert.deepEqual(
    channels.map(({ length }) => length),
    [22050, 22050],
  );
  assert.deepEqual(view, file);
});
