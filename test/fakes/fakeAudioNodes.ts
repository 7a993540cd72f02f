import assert from 'node:assert/strict';

import type { OutputBuffer, OutputNode } from '@/src/audio/engine/audioOutput';

const MAX_QUEUED_EVENTS = 64;

type ParamEvent = { value: number; seconds: number; isRamp: boolean };

/** What a node needs from its context. */
export type NodeHost = {
  readonly sampleRate: number;
  readonly currentTime: number;
  /** Counts commands sent to the audio thread. */
  addCommands(count: number): void;
  connectedNodes: Set<FakeNode>;
};

export class FakeNode {
  destination: OutputNode | null = null;

  constructor(protected readonly host: NodeHost) {}

  connect(destination: OutputNode) {
    assert.equal(this.destination, null, 'A node that feeds two nodes mixes wrongly');
    this.destination = destination;
    this.host.connectedNodes.add(this);
  }

  disconnect() {
    this.destination = null;
    this.host.connectedNodes.delete(this);
  }
}

export class FakeWaveShaper extends FakeNode {
  curve: Float32Array | null = null;

  shapeValue(value: number) {
    assert.equal(this.curve?.length, 2, 'Only a two-point curve is supported');
    const [low, high] = this.curve!;
    return low + ((Math.max(-1, Math.min(1, value)) + 1) / 2) * (high - low);
  }
}

class FakeParam {
  private events: ParamEvent[] = [];

  constructor(private readonly host: NodeHost) {}

  setValueAtTime(value: number, seconds: number) {
    this.addEvent({ value, seconds, isRamp: false });
  }

  linearRampToValueAtTime(value: number, seconds: number) {
    assert.ok(this.events.length > 0, 'A ramp with no earlier event jumps to its value');
    this.addEvent({ value, seconds, isRamp: true });
  }

  cancelScheduledValues(seconds: number) {
    this.host.addCommands(1);
    const cancelSeconds = Math.max(seconds, this.host.currentTime);
    this.events = this.events.filter((event) => event.seconds < cancelSeconds);
  }

  getValue(seconds: number) {
    const index = this.events.findLastIndex((event) => event.seconds <= seconds);
    const event = this.events[index];
    const nextEvent = this.events[index + 1];
    if (!event || !nextEvent?.isRamp) {
      return event?.value ?? 1;
    }
    const fraction = (seconds - event.seconds) / (nextEvent.seconds - event.seconds);
    return event.value + fraction * (nextEvent.value - event.value);
  }

  private addEvent(event: ParamEvent) {
    const { currentTime } = this.host;
    assertValidTime(event.seconds);
    this.host.addCommands(1);
    this.events.push({ ...event, seconds: Math.max(event.seconds, currentTime) });
    this.events.sort((first, second) => first.seconds - second.seconds);
    const queuedCount = this.events.filter(({ seconds }) => seconds >= currentTime).length;
    assert.ok(queuedCount <= MAX_QUEUED_EVENTS, 'A parameter ignores events past its queue');
  }
}

export class FakeGain extends FakeNode {
  readonly gain = new FakeParam(this.host);
}

/** It ignores the rate of its buffer, truncates times to frames, and never reports its end. */
export class FakeSource extends FakeNode {
  loop = false;
  loopEnd = 0;
  startFrame = Infinity;
  private stopFrame = Infinity;
  private offsetFrames = 0;
  private currentBuffer: OutputBuffer | null = null;

  get buffer() {
    return this.currentBuffer;
  }

  set buffer(buffer) {
    assert.ok(!buffer || !this.currentBuffer, 'A buffer can be set only once');
    assert.ok(!buffer || buffer.numberOfChannels <= 2, 'A wave shaper has only two channels');
    this.host.addCommands(1);
    this.currentBuffer = buffer;
    this.loopEnd = (buffer?.length ?? 0) / this.host.sampleRate;
  }

  start(seconds: number, offsetSeconds: number) {
    assertValidTime(seconds);
    assertValidTime(offsetSeconds);
    assert.equal(this.startFrame, Infinity, 'start can be called only once');
    assert.ok(seconds > 0 || this.host.currentTime === 0, 'start needs an absolute time');
    this.host.addCommands(1);
    this.startFrame = Math.max(this.truncateToFrames(seconds), this.getCurrentFrame());
    this.offsetFrames = this.truncateToFrames(offsetSeconds);
  }

  stop(seconds: number) {
    assertValidTime(seconds);
    assert.notEqual(this.startFrame, Infinity, 'stop needs an earlier start');
    this.host.addCommands(1);
    if (this.getEndFrame() >= this.getCurrentFrame()) {
      this.stopFrame = Math.max(this.truncateToFrames(seconds), this.getCurrentFrame());
    }
  }

  override disconnect() {
    const isFinished = this.getCurrentFrame() > Math.max(this.startFrame, this.getEndFrame());
    assert.ok(this.startFrame === Infinity || isFinished, 'An unfinished source leaks');
    super.disconnect();
  }

  getEndFrame() {
    const remainingFrames = this.loop ? Infinity : (this.buffer?.length ?? 0) - this.offsetFrames;
    return Math.min(this.stopFrame, this.startFrame + remainingFrames);
  }

  /** Adds the left channel, through its gain, to a block that starts at `blockFrame`. */
  addToBlock(block: Float32Array, blockFrame: number) {
    const { gain } = this.destination as FakeGain;
    const values = this.buffer!.getChannelData(0);
    const loopFrames = Math.min(this.truncateToFrames(this.loopEnd), values.length);
    const endFrame = Math.min(blockFrame + block.length, this.getEndFrame());
    for (let frame = Math.max(blockFrame, this.startFrame); frame < endFrame; frame += 1) {
      const position = this.offsetFrames + frame - this.startFrame;
      const value = values[this.loop ? position % loopFrames : position];
      block[frame - blockFrame] += value * gain.getValue(frame / this.host.sampleRate);
    }
  }

  private truncateToFrames(seconds: number) {
    return Math.floor(seconds * this.host.sampleRate);
  }

  private getCurrentFrame() {
    return Math.round(this.host.currentTime * this.host.sampleRate);
  }
}

function assertValidTime(seconds: number) {
  if (!(seconds >= 0 && seconds < Infinity)) {
    throw new RangeError(`seconds must be finite and non-negative, got ${seconds}`);
  }
}
