import { scaleProgress, type Job } from '@/src/utils/job';

import { copyRange, forEachBlock, viewRange, writeAudio, type FrameRange } from '../frameRange';
import { createStereoAudio, type StereoAudio } from '../stereoAudio';
import { countResampledFrames } from './resampleSpecs';
import { buildSincTable, FRAMES_PER_PASS, type ResampleSpec, type SincTable } from './sincTable';

/** Bounds a job step to a few milliseconds on Hermes, whatever the filter's length. */
const TAPS_PER_STEP = 65536;

export function* resampleAudio(input: StereoAudio, spec: ResampleSpec): Job<StereoAudio> {
  const table = yield* scaleProgress(buildSincTable(spec), 0, 0);
  const endFrame = countResampledFrames(input.left.length, spec);
  return yield* resampleRange(input, table, { startFrame: 0, endFrame });
}

/**
 * Returns only `outputRange` of the resampled `input`. It keeps no state, so consecutive ranges
 * join exactly and a long file can be converted in blocks.
 */
export function* resampleRange(
  input: StereoAudio,
  table: SincTable,
  outputRange: FrameRange,
): Job<StereoAudio> {
  if (table.inputFrames === table.outputFrames) {
    return copyRange(input, outputRange);
  }

  const output = createStereoAudio(outputRange.endFrame - outputRange.startFrame);
  const blockFrames = Math.ceil(TAPS_PER_STEP / table.tapCount);
  yield* forEachBlock(output.left.length, blockFrames, ({ startFrame, endFrame }) => {
    const firstFrame = outputRange.startFrame + startFrame;
    writeAudio(output, convolveBlock(input, table, firstFrame, endFrame - startFrame), startFrame);
  });
  return output;
}

/** Array reads dominate on Hermes, so each pass shares them among four frames and both channels. */
function convolveBlock(
  input: StereoAudio,
  table: SincTable,
  firstFrame: number,
  frameCount: number,
): StereoAudio {
  const { coefficients, phaseCount, tapCount, paddingCount, inputFrames, outputFrames } = table;
  const { floor, round } = Math;

  // A position counts phases from the start of the input.
  const getPosition = (frame: number): number =>
    round((((firstFrame + frame) * inputFrames) / outputFrames) * phaseCount);
  const getInputFrame = (frame: number): number => floor(getPosition(frame) / phaseCount);
  const getCoefficientIndex = (frame: number, passInputFrame: number): number => {
    const position = getPosition(frame);
    const phase = position % phaseCount;
    const delayFrames = (position - phase) / phaseCount - passInputFrame;
    return phase * (paddingCount + tapCount) + paddingCount - delayFrames;
  };

  const paddedFrameCount = Math.ceil(frameCount / FRAMES_PER_PASS) * FRAMES_PER_PASS;
  const output = createStereoAudio(paddedFrameCount);
  const firstInputFrame = getInputFrame(0);
  const { left, right } = copyRange(input, {
    startFrame: firstInputFrame + 1 - tapCount / 2,
    endFrame: getInputFrame(paddedFrameCount) + 1 + tapCount / 2,
  });

  for (let frame = 0; frame < paddedFrameCount; frame += FRAMES_PER_PASS) {
    const inputFrame = getInputFrame(frame);
    const startIndex = inputFrame - firstInputFrame;
    const endIndex = getInputFrame(frame + 3) - firstInputFrame + tapCount;
    const row0 = getCoefficientIndex(frame, inputFrame) - startIndex;
    const row1 = getCoefficientIndex(frame + 1, inputFrame) - startIndex;
    const row2 = getCoefficientIndex(frame + 2, inputFrame) - startIndex;
    const row3 = getCoefficientIndex(frame + 3, inputFrame) - startIndex;
    let left0 = 0;
    let left1 = 0;
    let left2 = 0;
    let left3 = 0;
    let right0 = 0;
    let right1 = 0;
    let right2 = 0;
    let right3 = 0;
    for (let index = startIndex; index < endIndex; index += 1) {
      const leftValue = left[index];
      const rightValue = right[index];
      const tap0 = coefficients[row0 + index];
      const tap1 = coefficients[row1 + index];
      const tap2 = coefficients[row2 + index];
      const tap3 = coefficients[row3 + index];
      left0 += tap0 * leftValue;
      left1 += tap1 * leftValue;
      left2 += tap2 * leftValue;
      left3 += tap3 * leftValue;
      right0 += tap0 * rightValue;
      right1 += tap1 * rightValue;
      right2 += tap2 * rightValue;
      right3 += tap3 * rightValue;
    }
    output.left[frame] = left0;
    output.left[frame + 1] = left1;
    output.left[frame + 2] = left2;
    output.left[frame + 3] = left3;
    output.right[frame] = right0;
    output.right[frame + 1] = right1;
    output.right[frame + 2] = right2;
    output.right[frame + 3] = right3;
  }
  return viewRange(output, { startFrame: 0, endFrame: frameCount });
}
