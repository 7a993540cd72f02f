import { CHANNEL_COUNT, PCM_FULL_SCALE, type Pcm } from '../pcm';
import { CHUNK_FRAMES, type MixSource } from './mixSource';
import { applyGainRamp, MAX_INPUT_COUNT, mixInputs, type MixInput } from './packedFrames';
import { MAX_SEGMENT_FRAMES, type Segment, type Span } from './segments';
import { roundGain } from '../plan/envelope';

/** The mixing functions need `loadChunks` to have resolved for their segment. */
export type SegmentMixer = {
  loadChunks(segment: Segment): Promise<void>;
  mixSegment(segment: Segment): Pcm;
  /** Returns the unclipped peak if it exceeds `threshold`, and at most that otherwise. */
  measurePeak(segment: Segment, threshold: number): number;
};

/**
 * `passCheckpoint` is awaited at least once per segment, with its start frame. Peaks and thresholds
 * have full scale at 1.
 */
export function createSegmentMixer(
  source: MixSource,
  passCheckpoint: (frame: number) => Promise<void>,
): SegmentMixer {
  const sums = new Float64Array(MAX_SEGMENT_FRAMES * CHANNEL_COUNT);

  function mixSpans(segment: Segment, peakThreshold: number): { pcm: Pcm; peak: number } {
    const inputs = segment.spans.map((span) => createInput(span, segment));
    const pcm = new Int16Array(segment.frameCount * CHANNEL_COUNT);
    const threshold = inputs.length > MAX_INPUT_COUNT ? -1 : peakThreshold * PCM_FULL_SCALE;
    let peak = 0;
    sums.fill(0, 0, pcm.length);
    for (let index = 0; index < inputs.length; index += MAX_INPUT_COUNT) {
      peak = mixInputs(inputs.slice(index, index + MAX_INPUT_COUNT), { pcm, sums, threshold });
    }
    return { pcm, peak: peak / PCM_FULL_SCALE };
  }

  return {
    async loadChunks({ spans, startFrame }) {
      await passCheckpoint(startFrame);
      for (const span of spans) {
        span.chunk ??= source.getCachedChunk(span.sample, span.sampleFrame);
        if (!span.chunk) {
          span.chunk = await source.loadChunk(span.sample, span.sampleFrame);
          await passCheckpoint(startFrame);
        }
      }
    },
    mixSegment: (segment) => mixSpans(segment, 1).pcm,
    measurePeak: (segment, threshold) => mixSpans(segment, threshold).peak,
  };
}

function createInput(span: Span, segment: Segment): MixInput {
  const { chunk, gain, gainSlope } = span;
  if (!chunk) {
    throw new Error(`Span ${span.key} has no chunk: await loadChunks before mixing`);
  }
  const elapsedFrames = segment.startFrame - span.startFrame;
  const chunkFrame = (span.sampleFrame % CHUNK_FRAMES) + elapsedFrames;
  const frames = chunk.subarray(chunkFrame, chunkFrame + segment.frameCount);
  if (gainSlope === 0 && gain === roundGain(gain)) {
    return { frames, gain };
  }
  return { frames: applyGainRamp(frames, gain + gainSlope * elapsedFrames, gainSlope), gain: 1 };
}
