import { range } from 'es-toolkit';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  createTransportFixture,
  EMPTY_SEQUENCE,
  LEVELS,
  listEventTimes,
  PADS,
} from '@/test/fixtures/transportFixture';

test('ten touches sound together', async () => {
  const { transport, advance, getCurrentLevel } = await createTransportFixture();
  range(10).forEach((pointerId) => transport.pressPad(pointerId, PADS.crash));
  await advance(10);

  assert.equal(getCurrentLevel(), 10 * LEVELS.crash);
});

test('a second pointer on a pressed pad is a separate hit', async () => {
  const { transport, advance, getCurrentLevel, getCommittedEvents } =
    await createTransportFixture();
  transport.record(EMPTY_SEQUENCE);
  transport.pressPad(1, PADS.crash);
  await advance(30);
  transport.pressPad(2, PADS.crash);
  await advance(30);
  transport.stop();

  assert.equal(getCurrentLevel(), 2 * LEVELS.crash);
  assert.deepEqual(listEventTimes(getCommittedEvents()), [
    [0, null],
    [30, null],
  ]);
});

test('a held bass outlasts the release of two drums', async () => {
  const { transport, tapPad, advance, getCurrentLevel } = await createTransportFixture();
  transport.pressPad(1, PADS.bass);
  tapPad(PADS.kick);
  tapPad(PADS.snare);
  await advance(500);
  assert.equal(getCurrentLevel(), LEVELS.bass);
  transport.releasePad(1);
  await advance(30);
  assert.equal(getCurrentLevel(), 0);
});

test('three cancelled touches leave nothing sounding', async () => {
  const { transport, advance, getCurrentLevel } = await createTransportFixture();
  [PADS.bass, PADS.bass, PADS.slide].forEach((padIndex, id) => transport.pressPad(id, padIndex));
  await advance(100);
  transport.cancelTouches();
  await advance(30);

  assert.equal(getCurrentLevel(), 0);
});

test('a reused pointer id releases its previous hold', async () => {
  const { transport, advance, getCurrentLevel } = await createTransportFixture();
  transport.pressPad(1, PADS.bass);
  await advance(100);
  transport.pressPad(1, PADS.kick);
  await advance(100);

  assert.equal(getCurrentLevel(), 0);
});

test('the first tap after an interruption sounds, and then ends', async () => {
  const { tapPad, advance, device, getCurrentLevel } = await createTransportFixture();
  device.interrupt();
  tapPad(PADS.bass);
  await advance(100);
  assert.equal(getCurrentLevel(), LEVELS.bass);
  await advance(200);
  assert.equal(getCurrentLevel(), 0);
});

test('records a hit that waits for the output', async () => {
  const { transport, engine, tapPad, advance, getCommittedEvents } = await createTransportFixture();
  await engine.suspend();
  transport.record(EMPTY_SEQUENCE);
  tapPad(PADS.kick);
  await advance(100);
  transport.stop();

  assert.deepEqual(listEventTimes(getCommittedEvents()), [[0, null]]);
});

test('backgrounding drops a touch that waits for the output', async () => {
  const { transport, engine, advance, getCurrentLevel } = await createTransportFixture();
  await engine.suspend();
  transport.pressPad(1, PADS.bass);
  await engine.suspend();
  await engine.resume();
  await advance(200);

  assert.equal(getCurrentLevel(), 0);
});
