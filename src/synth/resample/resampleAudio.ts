import { scaleProgress, type Job } from '@/src/utils/job';

import { copyRange, forEachBlock, viewRange, writeAudio, type FrameRange } from '../frameRange';
import { createStereoAudio, type StereoAudio } from '../stereoAudio';
import { countResampledFrames } from './resampleSpecs';
import { buildSincTable, FRAMES_PER_PASS, type ResampleSpec, type SincTable } from './sincTable';

/** Bounds a job step to a few milliseconds on Hermes, whatever the filter's length. */
const TAPS_PER_STEP = 65536;

/** Where each output frame of a block finds its input and its taps. */
type TapLocations = {
  inputRange: FrameRange;
  /** The index in `inputRange` of the first tap. */
  startIndexes: Int32Array;
  /** Added to an index in `inputRange`, this gives the index of its coefficient. */
  rowOffsets: Int32Array;
};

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
  const { coefficients, tapCount } = table;
  const paddedFrameCount = Math.ceil(frameCount / FRAMES_PER_PASS) * FRAMES_PER_PASS;
  const { inputRange, startIndexes, rowOffsets } = locateTaps(table, firstFrame, paddedFrameCount);
  const { left, right } = copyRange(input, inputRange);
  const output = createStereoAudio(paddedFrameCount);

  for (let frame = 0; frame < paddedFrameCount; frame += FRAMES_PER_PASS) {
    const endIndex = startIndexes[frame + 3] + tapCount;
    const row0 = rowOffsets[frame];
    const row1 = rowOffsets[frame + 1];
    const row2 = rowOffsets[frame + 2];
    const row3 = rowOffsets[frame + 3];
    let left0 = 0;
    let left1 = 0;
    let left2 = 0;
    let left3 = 0;
    let right0 = 0;
    let right1 = 0;
    let right2 = 0;
    let right3 = 0;
    for (let index = startIndexes[frame]; index < endIndex; index += 1) {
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

function locateTaps(table: SincTable, firstFrame: number, frameCount: number): TapLocations {
  const { phaseCount, tapCount, paddingCount, inputFrames, outputFrames } = table;
  const { floor, round } = Math;
  // A position counts phases from the start of the input.
  const positionsPerFrame = (phaseCount * inputFrames) / outputFrames;
  const firstInputFrame = floor(round(firstFrame * positionsPerFrame) / phaseCount);
  const startIndexes = new Int32Array(frameCount);
  const rowOffsets = new Int32Array(frameCount);

  for (let frame = 0; frame < frameCount; frame += 1) {
    const position = round((firstFrame + frame) * positionsPerFrame);
    const inputFrame = floor(position / phaseCount);
    const phase = position - inputFrame * phaseCount;
    const startIndex = inputFrame - firstInputFrame;
    startIndexes[frame] = startIndex;
    rowOffsets[frame] = phase * (paddingCount + tapCount) + paddingCount - startIndex;
  }

  const startFrame = firstInputFrame + 1 - tapCount / 2;
  const endFrame = startFrame + startIndexes[frameCount - 1] + tapCount;
  return { inputRange: { startFrame, endFrame }, startIndexes, rowOffsets };
}
