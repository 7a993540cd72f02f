import assert from 'node:assert/strict';
import { test } from 'node:test';

import { MAX_VOICE_COUNT } from '@/src/audio/plan/stealing';
import { buildLoop, createTransportFixture, LEVELS, PADS } from '@/test/fixtures/transportFixture';

test('a pad that chokes itself sounds one voice at a time', async () => {
  const { setPads, tapPad, advance, getCurrentLevel } = await createTransportFixture();
  await setPads({ [PADS.crash]: { choke: 'self' } });
  tapPad(PADS.crash);
  await advance(100);
  tapPad(PADS.crash);
  await advance(25);

  assert.equal(getCurrentLevel(), LEVELS.crash);
});

test('a recorded voice stays choked after the live hit has ended', async () => {
  const { transport, setPads, tapPad, advance, getCurrentLevel } = await createTransportFixture();
  await setPads({ [PADS.kick]: { choke: 'A' } });
  transport.play(buildLoop([{ sampleId: 'crash', choke: 'A' }]));
  await advance(200);
  tapPad(PADS.kick);
  await advance(500);

  assert.equal(getCurrentLevel(), 0);
});

test('a recorded hit chokes a live hold', async () => {
  const { transport, setPads, advance, getCurrentLevel } = await createTransportFixture();
  await setPads({ [PADS.bass]: { choke: 'A' } });
  transport.play(buildLoop([{ tMs: 500, choke: 'A' }]));
  transport.pressPad(1, PADS.bass);
  await advance(400);
  assert.equal(getCurrentLevel(), LEVELS.bass);
  await advance(600);
  assert.equal(getCurrentLevel(), 0);
});

test('a hit that is muted before it sounds chokes nothing', async () => {
  const { transport, setPads, advance, getCurrentLevel } = await createTransportFixture();
  await setPads({ [PADS.bass]: { choke: 'A' } });
  const sequence = buildLoop([{ tMs: 500, choke: 'A' }]);
  transport.play(sequence);
  transport.pressPad(1, PADS.bass);
  await advance(400);
  transport.updateSequence({ ...sequence, layers: [{ ...sequence.layers[0], isMuted: true }] });
  await advance(600);

  assert.equal(getCurrentLevel(), LEVELS.bass);
});

test('steals tails past the voice limit, but not a held note', async () => {
  const { transport, setPads, tapPad, advance, getCurrentLevel } = await createTransportFixture();
  await setPads({ [PADS.crash]: { gain: 1 / 16 } });
  transport.pressPad(1, PADS.bass);
  for (let hitIndex = 0; hitIndex < 80; hitIndex += 1) {
    tapPad(PADS.crash);
    await advance(8);
  }
  await advance(50);

  assert.equal(getCurrentLevel(), LEVELS.bass + ((MAX_VOICE_COUNT - 1) * LEVELS.crash) / 16);
});
