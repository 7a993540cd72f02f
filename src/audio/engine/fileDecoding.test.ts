import assert from 'node:assert/strict';
import { test } from 'node:test';

import { getPcmBytes } from '@/src/audio/pcm';
import {
  buildChunk,
  buildFormatChunk,
  buildSilentMp3,
  buildWavFile,
} from '@/test/fixtures/audioContainers';
import { buildVoice, createEngineFixture, findOnsetFrames } from '@/test/fixtures/engineFixture';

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
