import { CHANNEL_COUNT, PCM_FULL_SCALE, type Pcm } from '../pcm';
import { CHUNK_FRAMES, type MixSource } from './mixSource';
import { applyGainRamp, MAX_INPUT_COUNT, mixInputs, type MixInput } from './packedFrames';
import { MAX_SEGMENT_FRAMES, type Segment, type Span } from './segments';
import { roundGain } from '../plan/envelope';

/** About 2 ms of mixing on Hermes, in frames times voices. Awaiting every segment is slow. */
const CHECKPOINT_VOICE_FRAMES = 100_000;

/** Before mixing or measuring a segment, await `prepareSegment` unless `isSegmentReady`. */
type SegmentMixer = {
  /** False if the segment needs audio to be read, or a checkpoint is due. */
  isSegmentReady(segment: Segment): boolean;
  prepareSegment(segment: Segment): Promise<void>;
  mixSegment(segment: Segment, pcm: Pcm): void;
  /** Returns the unclipped peak if it exceeds `threshold`, and at most that otherwise. */
  measurePeak(segment: Segment, threshold: number): number;
};

/** `passCheckpoint` receives the frame that is about to be mixed. Peaks have full scale at 1. */
export function createSegmentMixer(
  source: MixSource,
  passCheckpoint: (frame: number) => Promise<void>,
): SegmentMixer {
  const sums = new Float64Array(MAX_SEGMENT_FRAMES * CHANNEL_COUNT);
  const discardedPcm = new Int16Array(sums.length);
  let voiceFramesSinceCheckpoint = 0;

  function attachCachedChunk(span: Span): boolean {
    span.chunk ??= source.getCachedChunk(span.sample, span.sampleFrame);
    return span.chunk !== undefined;
  }

  function mixSpans(segment: Segment, pcm: Pcm, peakThreshold: number): number {
    const inputs = segment.spans.map((span) => createInput(span, segment));
    const valueCount = segment.frameCount * CHANNEL_COUNT;
    voiceFramesSinceCheckpoint += segment.frameCount * inputs.length;
    if (inputs.length === 0) {
      pcm.fill(0, 0, valueCount);
      return 0;
    }
    const threshold = inputs.length > MAX_INPUT_COUNT ? -1 : peakThreshold * PCM_FULL_SCALE;
    let peak = 0;
    sums.fill(0, 0, valueCount);
    for (let index = 0; index < inputs.length; index += MAX_INPUT_COUNT) {
      peak = mixInputs(inputs.slice(index, index + MAX_INPUT_COUNT), { pcm, sums, threshold });
    }
    return peak / PCM_FULL_SCALE;
  }

  return {
    isSegmentReady: ({ spans }) =>
      voiceFramesSinceCheckpoint < CHECKPOINT_VOICE_FRAMES && spans.every(attachCachedChunk),
    async prepareSegment({ spans, startFrame }) {
      await passCheckpoint(startFrame);
      voiceFramesSinceCheckpoint = 0;
      for (const span of spans) {
        if (!attachCachedChunk(span)) {
          span.chunk = await source.loadChunk(span.sample, span.sampleFrame);
          await passCheckpoint(startFrame);
        }
      }
    },
    mixSegment: (segment, pcm) => void mixSpans(segment, pcm, 1),
    measurePeak: (segment, threshold) => mixSpans(segment, discardedPcm, threshold),
  };
}

function createInput(span: Span, segment: Segment): MixInput {
  const { chunk, gain, gainSlope } = span;
  if (!chunk) {
    throw new Error(`Span ${span.key} has no chunk: await prepareSegment before mixing`);
  }
  const elapsedFrames = segment.startFrame - span.startFrame;
  const chunkFrame = (span.sampleFrame % CHUNK_FRAMES) + elapsedFrames;
  // On Hermes the constructor is much faster than `subarray`.
  const byteOffset = chunk.byteOffset + chunkFrame * chunk.BYTES_PER_ELEMENT;
  const frames = new Float64Array(chunk.buffer, byteOffset, segment.frameCount);
  if (gainSlope === 0 && gain === roundGain(gain)) {
    return { frames, gain };
  }
  return { frames: applyGainRamp(frames, gain + gainSlope * elapsedFrames, gainSlope), gain: 1 };
}
