import { memoize } from 'es-toolkit';

/** `frame` counts from the start of the voice, so moving a voice leaves its envelope as it is. */
export type GainPoint = { frame: number; gain: number };

/**
 * One or more points in strictly ascending frame order, the first at frame 0. The gain is linear
 * between points and constant after the last.
 */
export type Envelope = readonly GainPoint[];

/** Steady gains are whole steps of 1/4096, which the mixer applies to both channels at once. */
export const GAIN_STEP_COUNT = 4096;

export function roundGain(gain: number): number {
  return Math.round(gain * GAIN_STEP_COUNT) / GAIN_STEP_COUNT;
}

/** Voices share one envelope per gain step, which saves megabytes in a large plan. */
const getStepEnvelope = memoize((gain: number): Envelope => [{ frame: 0, gain }]);

export function getSteadyEnvelope(gain: number): Envelope {
  return getStepEnvelope(roundGain(gain));
}

/** Returns the index of the last point at or before `frame`. */
export function findPointIndex(envelope: Envelope, frame: number): number {
  let lowIndex = 0;
  let highIndex = envelope.length - 1;
  while (lowIndex < highIndex) {
    const middleIndex = (lowIndex + highIndex + 1) >> 1;
    if (envelope[middleIndex].frame <= frame) {
      lowIndex = middleIndex;
    } else {
      highIndex = middleIndex - 1;
    }
  }
  return lowIndex;
}

export function getGainAt(envelope: Envelope, frame: number): number {
  const index = findPointIndex(envelope, frame);
  const point = envelope[index];
  return point.gain + getGainSlope(envelope, index) * (frame - point.frame);
}

/** Returns the change of gain per frame from the point at `index` to the next. */
export function getGainSlope(envelope: Envelope, index: number): number {
  if (index === envelope.length - 1) {
    return 0;
  }
  const point = envelope[index];
  const nextPoint = envelope[index + 1];
  return (nextPoint.gain - point.gain) / (nextPoint.frame - point.frame);
}

/** Replaces everything from `startFrame` on with a ramp that reaches 0 at `endFrame`. */
export function addFadeOut(envelope: Envelope, startFrame: number, endFrame: number): Envelope {
  const keptPointCount = startFrame > 0 ? findPointIndex(envelope, startFrame - 1) + 1 : 0;
  return envelope
    .slice(0, keptPointCount)
    .concat(
      { frame: startFrame, gain: getGainAt(envelope, startFrame) },
      { frame: endFrame, gain: 0 },
    );
}

/** Replaces everything before `endFrame` with a ramp from 0. */
export function addFadeIn(envelope: Envelope, endFrame: number): Envelope {
  return [
    { frame: 0, gain: 0 },
    { frame: endFrame, gain: getGainAt(envelope, endFrame) },
    ...envelope.filter((point) => point.frame > endFrame),
  ];
}

/** Returns the part from `startFrame` to `endFrame`, with frames that count from `startFrame`. */
export function sliceEnvelope(envelope: Envelope, startFrame: number, endFrame: number): Envelope {
  const points = [{ frame: 0, gain: getGainAt(envelope, startFrame) }];
  const lastIndex = findPointIndex(envelope, endFrame - 1);
  for (let index = findPointIndex(envelope, startFrame) + 1; index <= lastIndex; index += 1) {
    points.push({ frame: envelope[index].frame - startFrame, gain: envelope[index].gain });
  }
  points.push({ frame: endFrame - startFrame, gain: getGainAt(envelope, endFrame) });
  return points;
}

/** The product is taken at every point of either envelope, and linear between those points. */
export function multiplyEnvelopes(first: Envelope, second: Envelope): Envelope {
  const points: GainPoint[] = [];
  let firstIndex = 0;
  let secondIndex = 0;
  while (firstIndex < first.length || secondIndex < second.length) {
    const firstFrame = firstIndex < first.length ? first[firstIndex].frame : Infinity;
    const secondFrame = secondIndex < second.length ? second[secondIndex].frame : Infinity;
    const frame = Math.min(firstFrame, secondFrame);
    points.push({ frame, gain: roundGain(getGainAt(first, frame) * getGainAt(second, frame)) });
    firstIndex += firstFrame === frame ? 1 : 0;
    secondIndex += secondFrame === frame ? 1 : 0;
  }
  return points;
}
