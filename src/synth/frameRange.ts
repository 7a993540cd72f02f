import type { Job } from '@/src/utils/job';

import { createStereoAudio, type StereoAudio } from './stereoAudio';

/** `startFrame` is inclusive and `endFrame` is exclusive. */
export type FrameRange = { startFrame: number; endFrame: number };

/** Returns a copy of `range`. Frames outside `audio` are silent. */
export function copyRange(audio: StereoAudio, { startFrame, endFrame }: FrameRange): StereoAudio {
  const copy = createStereoAudio(endFrame - startFrame);
  const firstFrame = Math.max(0, startFrame);
  if (endFrame > firstFrame) {
    writeAudio(
      copy,
      viewRange(audio, { startFrame: firstFrame, endFrame }),
      firstFrame - startFrame,
    );
  }
  return copy;
}

/** Returns a view that shares its memory with `audio`. */
export function viewRange(audio: StereoAudio, { startFrame, endFrame }: FrameRange): StereoAudio {
  return {
    left: audio.left.subarray(startFrame, endFrame),
    right: audio.right.subarray(startFrame, endFrame),
  };
}

export function writeAudio(target: StereoAudio, source: StereoAudio, startFrame: number): void {
  target.left.set(source.left, startFrame);
  target.right.set(source.right, startFrame);
}

/** Divides `range` into consecutive blocks of at most `blockFrames`. */
export function splitRange(
  { startFrame, endFrame }: FrameRange,
  blockFrames: number,
): FrameRange[] {
  return Array.from({ length: Math.ceil((endFrame - startFrame) / blockFrames) }, (_, index) => ({
    startFrame: startFrame + index * blockFrames,
    endFrame: Math.min(endFrame, startFrame + (index + 1) * blockFrames),
  }));
}

/** Calls `processBlock` on consecutive blocks of `frameCount` frames, one block per job step. */
export function* forEachBlock(
  frameCount: number,
  blockFrames: number,
  processBlock: (block: FrameRange) => void,
): Job<void> {
  for (const block of splitRange({ startFrame: 0, endFrame: frameCount }, blockFrames)) {
    processBlock(block);
    yield block.endFrame / frameCount;
  }
}
