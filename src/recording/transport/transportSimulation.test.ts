import fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { changeTempo } from '@/src/recording/edits/changeTempo';
import { sequenceSchema, type Sequence } from '@/src/storage/records/sequence';
import { measureRetainedMemory } from '@/test/fixtures/retainedMemory';
import {
  buildLoop,
  createTransportFixture,
  EMPTY_SEQUENCE,
  PADS,
  type TransportFixture,
} from '@/test/fixtures/transportFixture';

type Action = (fixture: TransportFixture, value: number) => unknown;

const getSequence = ({ calls }: TransportFixture) => calls.commits.at(-1) ?? EMPTY_SEQUENCE;

function editSequence(fixture: TransportFixture, changes: Partial<Sequence>) {
  fixture.calls.commits.push({ ...getSequence(fixture), ...changes });
  fixture.transport.updateSequence(getSequence(fixture));
}

const ACTIONS: Record<string, Action> = {
  press: ({ transport }, value) => transport.pressPad(value % 3, value % 7),
  tap: ({ tapPad }, value) => tapPad(value % 7),
  slide: ({ transport }, value) => transport.slidePad(value % 3, value % 4),
  release: ({ transport }, value) => transport.releasePad(value % 3),
  cancel: ({ transport }) => transport.cancelTouches(),
  play: (fixture) => fixture.transport.play(getSequence(fixture)),
  record: (fixture) => fixture.transport.record(getSequence(fixture)),
  stop: ({ transport }) => transport.stop(),
  clear: (fixture) => editSequence(fixture, { layers: [], lengthMs: 0, bars: undefined }),
  changeVolume: (fixture, value) => editSequence(fixture, { volume: (value % 10) / 10 }),
  changeTempo: (fixture, value) =>
    editSequence(fixture, changeTempo(getSequence(fixture), 60 + (value % 140))),
  toggleRoll: ({ settings }, value) => (settings.rollGrid = value % 2 ? '1/16T' : null),
  interrupt: ({ device }) => device.interrupt(),
  stall: ({ device }, value) => device.stall(value),
};

const stepsArbitrary = fc.array(
  fc.record({
    name: fc.oneof(
      fc.constantFrom(...Object.keys(ACTIONS)),
      fc.constantFrom('press', 'tap', 'record'),
    ),
    value: fc.nat(999),
    delayMs: fc.constantFrom(0, 3, 90, 700),
  }),
  { minLength: 20, maxLength: 40 },
);

const settingsArbitrary = fc.record({
  isCountInOn: fc.boolean(),
  isMetronomeOn: fc.boolean(),
  takeBars: fc.constantFrom(null, 1),
  recordGrid: fc.constantFrom(null, '1/8' as const),
  swing: fc.constantFrom(0, 1),
  latencyOffsetMs: fc.constantFrom(0, 200),
});

test('any run of actions commits valid sequences and leaves no voice and no journal', async () => {
  const property = fc.asyncProperty(settingsArbitrary, stepsArbitrary, async (settings, steps) => {
    const fixture = await createTransportFixture(settings, { isRendered: false });
    const { transport, engine, device, files, advance, calls, errors } = fixture;
    const initialState = [device.getConnectedNodeCount(), files.listFilePaths()];
    for (const { name, value, delayMs } of steps) {
      ACTIONS[name](fixture, value);
      await advance(delayMs, 16);
    }
    transport.stop();
    await engine.resume();
    await advance(2500, 16);

    assert.deepEqual(errors, []);
    assert.deepEqual([device.getConnectedNodeCount(), files.listFilePaths()], initialState);
    for (const sequence of calls.commits) {
      const { layers, lengthMs } = sequenceSchema.parse(sequence);
      const events = layers.flatMap((layer) => layer.events);
      assert.ok(events.every(({ tMs, releaseMs }) => tMs < lengthMs && tMs <= (releaseMs ?? tMs)));
    }
  });
  await fc.assert(property, { seed: 140, numRuns: 120 });
});

test('30 minutes of live hits over a loop leak no nodes or memory', async () => {
  const { transport, advance, device } = await createTransportFixture(
    { isMetronomeOn: true },
    { isRendered: false },
  );
  transport.play(
    buildLoop([
      {},
      { sampleId: 'crash', tMs: 1500, choke: 'A' },
      { sampleId: 'bass', releaseMs: 900 },
    ]),
  );

  async function measureUsageAfterHits(minutes: number) {
    for (let hitIndex = 0; hitIndex < minutes * 240; hitIndex += 1) {
      transport.pressPad(hitIndex % 2, hitIndex % PADS.empty);
      await advance(250, 50);
    }
    return {
      nodeCount: device.getConnectedNodeCount(),
      heapBytes: measureRetainedMemory().heapUsed,
    };
  }

  const early = await measureUsageAfterHits(3);
  const late = await measureUsageAfterHits(27);
  assert.ok(late.nodeCount <= early.nodeCount + 4);
  assert.ok(
    late.heapBytes - early.heapBytes < 1e6,
    `The heap grew by ${late.heapBytes - early.heapBytes} bytes`,
  );
});
