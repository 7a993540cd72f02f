import type { Sample, SampleMap } from '@/src/storage/records/sample';
import { splitRange, type FrameRange } from '@/src/synth/frameRange';
import { SAMPLE_RATE_HZ } from '@/src/synth/stereoAudio';

import { CHUNK_FRAMES } from './mixSource';
import type { PackedFrames } from './packedFrames';
import { findPointIndex, getGainAt, getGainSlope } from '../plan/envelope';
import { listVoicesInRange } from '../plan/passes';
import { getSampleFrame, getVoiceSample, type Voice, type VoicePlan } from '../plan/voice';

/** Keeps a segment of 64 voices under about 10 ms on Hermes. */
export const MAX_SEGMENT_FRAMES = 4096;

/** Voices are listed a window at a time, so memory does not grow with the length of the mix. */
const VOICE_WINDOW_FRAMES = 4 * SAMPLE_RATE_HZ;

/** A part of a voice that reads on within one chunk of its sample, at a linear gain. */
export type Span = {
  voice: Voice;
  sample: Sample;
  startFrame: number;
  endFrame: number;
  /** The frame of the sample, and the gain, at `startFrame`. */
  sampleFrame: number;
  gain: number;
  gainSlope: number;
  /** Equal for spans that start with the same audio. */
  key: string;
  /** Set when the span is first mixed, so the chunk cannot be evicted while it sounds. */
  chunk?: PackedFrames;
};

/** A range in which no span or pass starts or ends. */
export type Segment = {
  startFrame: number;
  frameCount: number;
  spans: Span[];
  /** Equal for segments that mix to the same audio. */
  key: string;
};

type SegmentQuery = { plan: VoicePlan; range: FrameRange; passCount: number };

/** Divides `range` of `passCount` passes of `plan` into consecutive segments. */
export function* iterateSegments(query: SegmentQuery, samples: SampleMap): Generator<Segment> {
  const { plan, range, passCount } = query;
  const endFrame = Math.min(range.endFrame, plan.lengthFrames * passCount);
  const voices = iterateVoices(query);
  let nextVoice = voices.next().value;
  let spans: Span[] = [];
  let frame = range.startFrame;

  while (frame < endFrame) {
    spans = advanceSpans(spans, frame);
    while (nextVoice && nextVoice.startFrame <= frame) {
      spans.push(createSpan(nextVoice, getVoiceSample(nextVoice, samples), frame));
      nextVoice = voices.next().value;
    }
    const passEndFrame = frame - (frame % plan.lengthFrames) + plan.lengthFrames;
    const maxEndFrame = Math.min(passEndFrame, nextVoice?.startFrame ?? range.endFrame);
    const segment = createSegment(spans, frame, maxEndFrame);
    yield segment;
    frame += segment.frameCount;
  }
}

function* iterateVoices({ plan, range, passCount }: SegmentQuery): Generator<Voice, undefined> {
  for (const voiceWindow of splitRange(range, VOICE_WINDOW_FRAMES)) {
    const isFirstWindow = voiceWindow.startFrame === range.startFrame;
    yield* listVoicesInRange(plan, voiceWindow, passCount).filter(
      (voice) => isFirstWindow || voice.startFrame >= voiceWindow.startFrame,
    );
  }
}

/** Replaces each span that ends at `frame` with the next span of its voice, if it has one. */
function advanceSpans(spans: Span[], frame: number): Span[] {
  const nextSpans: Span[] = [];
  for (const span of spans) {
    if (span.endFrame > frame) {
      nextSpans.push(span);
    } else if (span.voice.endFrame > frame) {
      nextSpans.push(createSpan(span.voice, span.sample, frame));
    }
  }
  return nextSpans;
}

function createSpan(voice: Voice, sample: Sample, startFrame: number): Span {
  const { envelope } = voice;
  const elapsedFrames = startFrame - voice.startFrame;
  const pointIndex = findPointIndex(envelope, elapsedFrames);
  const gain = getGainAt(envelope, elapsedFrames);
  const gainSlope = getGainSlope(envelope, pointIndex);
  const sampleFrame = getSampleFrame(voice, startFrame, sample.frameCount);
  if (sampleFrame >= sample.frameCount) {
    throw new Error(`Voice ${voice.id} reads past the ${sample.frameCount} frames of its sample`);
  }

  const endFrame = Math.min(
    voice.endFrame,
    voice.startFrame + (envelope[pointIndex + 1]?.frame ?? Infinity),
    startFrame + sample.frameCount - sampleFrame,
    startFrame + CHUNK_FRAMES - (sampleFrame % CHUNK_FRAMES),
  );
  const key = `${sample.id}:${sampleFrame}:${gain}:${gainSlope}`;
  return { voice, sample, startFrame, endFrame, sampleFrame, gain, gainSlope, key };
}

function createSegment(spans: Span[], startFrame: number, maxEndFrame: number): Segment {
  let endFrame = Math.min(maxEndFrame, startFrame + MAX_SEGMENT_FRAMES);
  const keyParts: (string | number)[] = [];
  for (const span of spans) {
    endFrame = span.endFrame < endFrame ? span.endFrame : endFrame;
    keyParts.push(span.key, startFrame - span.startFrame);
  }
  const frameCount = endFrame - startFrame;
  keyParts.push(frameCount);
  return { startFrame, frameCount, spans, key: keyParts.join() };
}
