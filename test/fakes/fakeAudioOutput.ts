import assert from 'node:assert/strict';
import { setImmediate } from 'node:timers/promises';

import type { AudioOutput, OutputContext } from '@/src/audio/engine/audioOutput';
import { createEmitter } from '@/src/audio/engine/emitter';
import type { Timers } from '@/src/audio/engine/timers';
import { SAMPLE_RATE_HZ } from '@/src/synth/stereoAudio';

import { FakeGain, FakeNode, FakeSource, FakeWaveShaper, type NodeHost } from './fakeAudioNodes';
import { createFakeBuffer, decodeWithFakeDecoder } from './fakeDecoder';

const COMMAND_QUEUE_CAPACITY = 1024;

export type FakeOutputOptions = {
  sampleRate?: number;
  /** `currentTime` moves by this much at a time. */
  burstFrames?: number;
  /** False skips the rendering, for long simulations. */
  isRendered?: boolean;
};

/**
 * react-native-audio-api on a phone, in simulated time. It throws where the library would leak,
 * hang or drop a command, and renders the left channel as the library would.
 */
export function createFakeAudioOutput(options: FakeOutputOptions = {}) {
  const { sampleRate = SAMPLE_RATE_HZ, burstFrames = 128, isRendered = true } = options;
  const burstMs = (1000 * burstFrames) / sampleRate;
  const interruptions = createEmitter();
  const intervals = new Set<{ callback(): void; intervalMs: number; dueMs: number }>();
  const blocks: Float32Array[] = [];
  const status = { isSessionActive: false, canResume: true, createdSourceCount: 0, decodeCount: 0 };
  let state: OutputContext['state'] = 'suspended';
  let timeMs = 0;
  let nextBurstMs = burstMs;
  let renderedFrameCount = 0;
  let commandCount = 0;
  let shaper: FakeWaveShaper | null = null;

  const host: NodeHost = {
    sampleRate,
    get currentTime() {
      return renderedFrameCount / sampleRate;
    },
    addCommands(count) {
      commandCount += count;
      assert.ok(commandCount <= COMMAND_QUEUE_CAPACITY, 'A command was dropped between renders');
    },
    connectedNodes: new Set(),
  };

  const context: OutputContext = {
    sampleRate,
    destination: new FakeNode(host),
    get currentTime() {
      return host.currentTime;
    },
    get state() {
      return state;
    },
    createBuffer: (channelCount, frameCount) =>
      createFakeBuffer(Array.from({ length: channelCount }, () => new Float32Array(frameCount))),
    createBufferSource() {
      assert.equal(state, 'running', 'Creating sources on a suspended context hangs');
      host.addCommands(5);
      status.createdSourceCount += 1;
      return new FakeSource(host);
    },
    createGain() {
      host.addCommands(2);
      return new FakeGain(host);
    },
    createWaveShaper: () => (shaper = new FakeWaveShaper(host)),
    async resume() {
      await setImmediate();
      assert.ok(status.canResume, 'Failed to resume audio context.');
      state = 'running';
    },
    async suspend() {
      // It is slower than resume, so calls that are not awaited finish out of order.
      await setImmediate();
      await setImmediate();
      state = 'suspended';
    },
  };

  const output: AudioOutput = {
    context,
    decodeAudioData(file, outputRate) {
      status.decodeCount += 1;
      return decodeWithFakeDecoder(file, outputRate);
    },
    async setSessionActive(isActive) {
      status.isSessionActive = isActive;
    },
    addInterruptionListener: interruptions.subscribe,
  };

  const timers: Timers = {
    getTimeMs: () => timeMs,
    startInterval(callback, intervalMs) {
      const interval = { callback, intervalMs, dueMs: timeMs + intervalMs };
      intervals.add(interval);
      return () => intervals.delete(interval);
    },
  };

  function listSources() {
    return [...host.connectedNodes].filter((node) => node instanceof FakeSource);
  }

  function renderBlock() {
    const sum = new Float32Array(burstFrames);
    listSources().forEach((source) => source.addToBlock(sum, renderedFrameCount));
    const block = shaper?.destination ? sum.map((value) => shaper!.shapeValue(value)) : sum;
    const peak = block.reduce((maximum, value) => Math.max(maximum, Math.abs(value)), 1);
    return block.map((value) => value / peak);
  }

  /** Passes time on the audio thread alone. */
  function stall(durationMs: number) {
    timeMs += durationMs;
    for (; nextBurstMs <= timeMs; nextBurstMs += burstMs) {
      if (state === 'running') {
        blocks.push(...(isRendered ? [renderBlock()] : []));
        renderedFrameCount += burstFrames;
        commandCount = 0;
      }
    }
  }

  /** Passes time, with timers running and promises settling. */
  async function advance(durationMs: number, stepMs = 4) {
    for (let remainingMs = durationMs; remainingMs > 0; remainingMs -= stepMs) {
      await setImmediate();
      stall(Math.min(stepMs, remainingMs));
      for (const interval of intervals) {
        if (interval.dueMs <= timeMs) {
          interval.dueMs = timeMs + interval.intervalMs;
          interval.callback();
        }
      }
    }
  }

  return {
    output,
    timers,
    status,
    stall,
    advance,
    listSources,
    getConnectedNodeCount: () => host.connectedNodes.size,
    /** The left channel of everything rendered, indexed by output frame. */
    getRecording() {
      const recording = new Float32Array(blocks.length * burstFrames);
      blocks.forEach((block, index) => recording.set(block, index * burstFrames));
      return recording;
    },
    /** The system stops the driver, with or without an event. */
    interrupt({ isReported = true } = {}) {
      state = 'suspended';
      if (isReported) {
        interruptions.emit();
      }
    },
  };
}
