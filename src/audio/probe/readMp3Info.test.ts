import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  buildId3Tag,
  buildSilentMp3,
  joinBytes,
  MPEG_PACKET_FRAMES,
} from '@/test/fixtures/audioContainers';

import { readMp3Info } from './readMp3Info';

const FIVE_PACKETS = buildSilentMp3(5);

function countPackets(bytes: Uint8Array) {
  return readMp3Info(bytes, 0)!.frameCount / MPEG_PACKET_FRAMES;
}

test('skips stray bytes before the first packet', () => {
  assert.equal(countPackets(joinBytes([0xff, 0xfb, 0x90, 1, 2, 3], FIVE_PACKETS)), 5);
});

test('keeps counting after damaged bytes', () => {
  assert.equal(countPackets(joinBytes(FIVE_PACKETS, new Uint8Array(999), FIVE_PACKETS)), 10);
});

test('ignores packets inside a tag between two joined files', () => {
  assert.equal(countPackets(joinBytes(FIVE_PACKETS, buildId3Tag(FIVE_PACKETS), FIVE_PACKETS)), 10);
});

test('does not count a truncated last packet', () => {
  assert.equal(countPackets(FIVE_PACKETS.subarray(0, -1)), 4);
});

test('counts the packets after a stale length tag instead of trusting it', () => {
  const file = buildSilentMp3(5);
  file.set(joinBytes('Xing', [0, 0, 0, 1], [0, 0, 0xff, 0xff]), 36);
  assert.equal(countPackets(file), 4);
});

test('reads MPEG-2.5 mono, whose packets are half as long', () => {
  const packet = joinBytes([0xff, 0xe3, 0x18, 0xc0], new Uint8Array(68));
  const info = readMp3Info(joinBytes(packet, packet, packet), 0);
  assert.deepEqual([info?.sampleRate, info?.channels, info?.frameCount], [8000, 1, 3 * 576]);
});

test('returns null for a single header among other bytes', () => {
  assert.equal(readMp3Info(joinBytes(buildSilentMp3(1), new Uint8Array(2000)), 0), null);
});
