import assert from 'node:assert/strict';
import { test } from 'node:test';

import { buildLoop, createTransportFixture, PADS } from '@/test/fixtures/transportFixture';

async function createLightFixture() {
  const fixture = await createTransportFixture({ isMetronomeOn: true });
  const { transport } = fixture;
  const lights: [kind: string, padIndex: number, positionMs: number][] = [];
  transport.subscribeToPadLights(({ kind, padIndex }) => {
    lights.push([kind, padIndex, Math.floor(transport.getPositionMs() / 50) * 50]);
  });
  return { ...fixture, lights };
}

test('lights played-back hits and holds when they sound', async () => {
  const { transport, advance, lights } = await createLightFixture();
  transport.play(
    buildLoop([{ tMs: 500 }, { padIndex: PADS.bass, sampleId: 'bass', tMs: 700, releaseMs: 900 }]),
  );
  await advance(1500);

  assert.deepEqual(lights, [
    ['hit', PADS.kick, 500],
    ['holdStart', PADS.bass, 700],
    ['holdEnd', PADS.bass, 900],
  ]);
});

test('keeps a pad lit until its last finger lifts', async () => {
  const { transport, advance, lights } = await createLightFixture();
  transport.pressPad(1, PADS.bass);
  transport.pressPad(2, PADS.bass);
  await advance(100);
  transport.releasePad(1);
  await advance(100);

  assert.deepEqual(lights, [['holdStart', PADS.bass, 0]]);
});

test('turns a held pad off when the output is suspended', async () => {
  const { transport, engine, advance, lights } = await createLightFixture();
  transport.pressPad(1, PADS.bass);
  await advance(100);
  await engine.suspend();

  assert.deepEqual(lights.at(-1), ['holdEnd', PADS.bass, 0]);
});
