import { CHANNEL_COUNT, PCM_FULL_SCALE, type Pcm } from '../pcm';
import { CHUNK_FRAMES, type MixSource } from './mixSource';
import {
  applyGainRamp,
  MAX_INPUT_COUNT,
  sumInputs,
  type MixInput,
  type PackedFrames,
} from './packedFrames';
import { MAX_SEGMENT_FRAMES, type Segment, type Span } from './segments';
import { roundGain } from '../plan/envelope';

/** Await each call before the next, because they share one buffer. */
export type SegmentMixer = {
  mixSegment(segment: Segment): Promise<Pcm>;
  /** Returns the greatest magnitude before clipping, where 1 is full scale. */
  measurePeak(segment: Segment): Promise<number>;
};

/** `passCheckpoint` is awaited after each chunk read, since one segment can need many. */
export function createSegmentMixer(
  source: MixSource,
  passCheckpoint: (frame: number) => Promise<void>,
): SegmentMixer {
  const sums = new Float64Array(MAX_SEGMENT_FRAMES * CHANNEL_COUNT);

  async function sumSegment(segment: Segment, pcm: Pcm | null): Promise<void> {
    const inputs: MixInput[] = [];
    for (const span of segment.spans) {
      if (!span.chunk) {
        const chunkIndex = Math.floor(span.sampleFrame / CHUNK_FRAMES);
        span.chunk = await source.readChunk(span.sample, chunkIndex);
        await passCheckpoint(segment.startFrame);
      }
      inputs.push(createInput(span, span.chunk, segment));
    }
    for (let index = 0; index < inputs.length; index += MAX_INPUT_COUNT) {
      const endIndex = index + MAX_INPUT_COUNT;
      sumInputs(inputs.slice(index, endIndex), {
        sums,
        hasEarlierSums: index > 0,
        pcm: endIndex >= inputs.length ? pcm : null,
      });
    }
  }

  return {
    async mixSegment(segment) {
      const pcm = new Int16Array(segment.frameCount * CHANNEL_COUNT);
      await sumSegment(segment, pcm);
      return pcm;
    },
    async measurePeak(segment) {
      if (segment.spans.length === 0) {
        return 0;
      }
      await sumSegment(segment, null);
      return findMaxMagnitude(sums, segment.frameCount * CHANNEL_COUNT) / PCM_FULL_SCALE;
    },
  };
}

function createInput(span: Span, chunk: PackedFrames, segment: Segment): MixInput {
  const { gain, gainSlope } = span;
  const elapsedFrames = segment.startFrame - span.startFrame;
  const chunkFrame = (span.sampleFrame % CHUNK_FRAMES) + elapsedFrames;
  const frames = chunk.subarray(chunkFrame, chunkFrame + segment.frameCount);
  if (gainSlope === 0 && gain === roundGain(gain)) {
    return { frames, gain };
  }
  return { frames: applyGainRamp(frames, gain + gainSlope * elapsedFrames, gainSlope), gain: 1 };
}

function findMaxMagnitude(values: Float64Array, valueCount: number): number {
  let minValue = 0;
  let maxValue = 0;
  for (let index = 0; index < valueCount; index += 1) {
    const value = values[index];
    if (value > maxValue) {
      maxValue = value;
    } else if (value < minValue) {
      minValue = value;
    }
  }
  return Math.max(maxValue, -minValue);
}
