import type { Job } from '@/src/utils/job';

import { forEachBlock } from '../frameRange';
import type { StereoAudio } from '../stereoAudio';

/** Each level of the search sums this many points of the level below it. */
const DECIMATION_FACTOR = 4;
const POINTS_PER_STEP = 4096;

/** At the coarsest level these points span 1,024 frames, one period of the lowest sub bass. */
const COMPARED_POINT_COUNT = 64;

/** A mono copy of a sound with `framesPerPoint` frames summed into each point. */
type SearchLevel = { framesPerPoint: number; points: Float32Array };

/** The same sound at three resolutions, coarsest first. */
export type SearchPyramid = readonly SearchLevel[];

export function* buildSearchPyramid({ left, right }: StereoAudio): Job<SearchPyramid> {
  const mono = new Float32Array(left.length);
  const medium = new Float32Array(Math.floor(mono.length / DECIMATION_FACTOR));
  const coarse = new Float32Array(Math.floor(medium.length / DECIMATION_FACTOR));
  const coarseFrames = DECIMATION_FACTOR ** 2;

  yield* forEachBlock(mono.length, POINTS_PER_STEP * DECIMATION_FACTOR, (block) => {
    const { startFrame, endFrame } = block;
    for (let frame = startFrame; frame < endFrame; frame += 1) {
      mono[frame] = left[frame] + right[frame];
    }
    decimateBlock(mono.subarray(startFrame, endFrame), medium, startFrame / DECIMATION_FACTOR);
    const mediumBlock = medium.subarray(
      startFrame / DECIMATION_FACTOR,
      endFrame / DECIMATION_FACTOR,
    );
    decimateBlock(mediumBlock, coarse, startFrame / coarseFrames);
  });
  return [
    { framesPerPoint: coarseFrames, points: coarse },
    { framesPerPoint: DECIMATION_FACTOR, points: medium },
    { framesPerPoint: 1, points: mono },
  ];
}

/**
 * Returns the frame from `minFrame` to `maxFrame` whose preceding waveform best matches the one
 * before `referenceFrame`, so that a crossfade between the two is in phase.
 */
export function alignGrain(
  pyramid: SearchPyramid,
  referenceFrame: number,
  minFrame: number,
  maxFrame: number,
): number {
  let bestFrame = minFrame;
  let searchStartFrame = minFrame;
  let searchEndFrame = maxFrame;

  for (const { framesPerPoint, points } of pyramid) {
    const referenceIndex = Math.floor(referenceFrame / framesPerPoint);
    const minLag = Math.ceil((searchStartFrame - referenceFrame) / framesPerPoint);
    const maxLag = Math.floor((searchEndFrame - referenceFrame) / framesPerPoint);
    let bestDifference = Infinity;
    for (let lag = minLag; lag <= maxLag; lag += 1) {
      const difference = measureDifference(points, referenceIndex, lag, bestDifference);
      if (difference < bestDifference) {
        bestDifference = difference;
        bestFrame = referenceFrame + lag * framesPerPoint;
      }
    }
    searchStartFrame = Math.max(minFrame, bestFrame - framesPerPoint);
    searchEndFrame = Math.min(maxFrame, bestFrame + framesPerPoint);
  }
  return bestFrame;
}

/** Sums squared differences, and stops early once the sum reaches `limit`. */
function measureDifference(
  points: Float32Array,
  endIndex: number,
  lag: number,
  limit: number,
): number {
  let sum = 0;
  const startIndex = Math.max(endIndex - COMPARED_POINT_COUNT, 0, -lag);
  for (let index = startIndex; index < endIndex && sum < limit; index += 1) {
    const difference = points[index] - points[index + lag];
    sum += difference * difference;
  }
  return sum;
}

function decimateBlock(input: Float32Array, output: Float32Array, firstOutputIndex: number): void {
  let outputIndex = firstOutputIndex;
  for (let index = 3, count = input.length; index < count; index += DECIMATION_FACTOR) {
    output[outputIndex] = input[index - 3] + input[index - 2] + input[index - 1] + input[index];
    outputIndex += 1;
  }
}
