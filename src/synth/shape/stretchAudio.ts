import { clamp } from 'es-toolkit';

import { scaleProgress, type Job } from '@/src/utils/job';

import { copyRange, viewRange, writeAudio, type FrameRange } from '../frameRange';
import { createStereoAudio, type StereoAudio } from '../stereoAudio';
import { alignGrain, buildSearchPyramid, type SearchPyramid } from './alignGrain';
import { detectTransients, type Transient } from './detectTransients';

const GRAIN_FRAMES = 768;
const CROSSFADE_FRAMES = 384;

/** The search spans one period of the lowest sub bass. */
const SEARCH_RADIUS_FRAMES = 640;

/** No grain but the first reads this part of a segment, so an attack never sounds twice. */
const ATTACK_FRAMES = 512;

const MIN_SEGMENT_FRAMES = ATTACK_FRAMES + CROSSFADE_FRAMES + GRAIN_FRAMES;

/** Copies `frameCount` frames from `sourceFrame` to `outputFrame`. */
type Grain = { sourceFrame: number; outputFrame: number; frameCount: number };

/**
 * Changes the length to exactly `frameCount` without changing the pitch. Each transient is copied
 * intact to its scaled position, and the sound between two is spliced to fit (WSOLA).
 */
export function* stretchAudio(source: StereoAudio, frameCount: number): Job<StereoAudio> {
  const sourceFrameCount = source.left.length;
  if (frameCount === sourceFrameCount || sourceFrameCount < MIN_SEGMENT_FRAMES) {
    return copyRange(source, { startFrame: 0, endFrame: frameCount });
  }

  const transients = yield* scaleProgress(detectTransients(source), 0, 0.4);
  const pyramid = yield* scaleProgress(buildSearchPyramid(source), 0.4, 0.7);
  const output = createStereoAudio(frameCount);
  let nextSourceFrame = 0;
  for (const segment of splitAtTransients(transients, sourceFrameCount)) {
    for (const grain of planGrains(pyramid, segment, frameCount / sourceFrameCount)) {
      if (grain.sourceFrame !== nextSourceFrame) {
        crossfadeIntoGrain(source.left, output.left, grain);
        crossfadeIntoGrain(source.right, output.right, grain);
      }
      nextSourceFrame = grain.sourceFrame + grain.frameCount;
      const sourceRange = { startFrame: grain.sourceFrame, endFrame: nextSourceFrame };
      writeAudio(output, viewRange(source, sourceRange), grain.outputFrame);
      yield 0.7 + (0.3 * grain.outputFrame) / frameCount;
    }
  }
  return output;
}

function splitAtTransients(transients: readonly Transient[], frameCount: number): FrameRange[] {
  const segments: FrameRange[] = [];
  let startFrame = 0;
  for (const { frame } of transients) {
    if (frame - startFrame >= MIN_SEGMENT_FRAMES && frameCount - frame >= MIN_SEGMENT_FRAMES) {
      segments.push({ startFrame, endFrame: frame });
      startFrame = frame;
    }
  }
  return [...segments, { startFrame, endFrame: frameCount }];
}

/** Yields the grains that fill `segment` scaled by `ratio`. None reads outside the segment. */
function* planGrains(pyramid: SearchPyramid, segment: FrameRange, ratio: number): Generator<Grain> {
  const outputStartFrame = Math.round(segment.startFrame * ratio);
  const outputEndFrame = Math.round(segment.endFrame * ratio);
  const firstSpliceFrame = segment.startFrame + ATTACK_FRAMES + CROSSFADE_FRAMES;

  let sourceFrame = segment.startFrame;
  for (let frame = outputStartFrame; frame < outputEndFrame; frame += GRAIN_FRAMES) {
    const frameCount = Math.min(GRAIN_FRAMES, outputEndFrame - frame);
    const lastSpliceFrame = segment.endFrame - frameCount;
    const idealFrame = Math.round(frame / ratio);
    if (
      sourceFrame > lastSpliceFrame ||
      Math.abs(sourceFrame - idealFrame) > SEARCH_RADIUS_FRAMES
    ) {
      const maxFrame = clamp(idealFrame + SEARCH_RADIUS_FRAMES, firstSpliceFrame, lastSpliceFrame);
      const minFrame = Math.max(firstSpliceFrame, maxFrame - 2 * SEARCH_RADIUS_FRAMES);
      sourceFrame = alignGrain(pyramid, sourceFrame, minFrame, maxFrame);
    }
    yield { sourceFrame, outputFrame: frame, frameCount };
    sourceFrame += frameCount;
  }
}

/** The crossfade ends where the grain starts, so it never softens an attack. */
function crossfadeIntoGrain(source: Float32Array, output: Float32Array, grain: Grain): void {
  const { sourceFrame, outputFrame } = grain;
  const fadeFrames = Math.min(CROSSFADE_FRAMES, outputFrame);
  for (let offset = 1; offset < fadeFrames; offset += 1) {
    const incoming = source[sourceFrame - offset];
    const outgoing = output[outputFrame - offset];
    output[outputFrame - offset] = incoming + ((outgoing - incoming) * offset) / fadeFrames;
  }
}
