import type { StereoProcessor } from './processor';
import { convertCutoffToCoefficient } from './smoothing';

type DelayOptions = {
  /** A positive integer. */
  delayFrames: number;
  /** Gain of each echo against the one before, below 1. */
  feedback: number;
  /** Gain of the first echo. The dry signal is unchanged. */
  wetGain: number;
  /** Cutoff of the low-pass that every echo passes through. */
  dampingHz: number;
};

/** A ping-pong delay. The caller appends silence for the echoes to ring into. */
export function createDelay(options: DelayOptions): StereoProcessor {
  const lines = [new Float32Array(options.delayFrames), new Float32Array(options.delayFrames)];
  const state = new Float64Array(3);

  return ({ left, right }, startFrame, endFrame) => {
    const { delayFrames, feedback, wetGain, dampingHz } = options;
    const damping = convertCutoffToCoefficient(dampingHz);
    const [leftLine, rightLine] = lines;
    let [lineIndex, leftEcho, rightEcho] = state;
    for (let frame = startFrame; frame < endFrame; frame += 1) {
      leftEcho += damping * (leftLine[lineIndex] - leftEcho);
      rightEcho += damping * (rightLine[lineIndex] - rightEcho);
      leftLine[lineIndex] = (left[frame] + right[frame]) / 2 + feedback * rightEcho;
      rightLine[lineIndex] = feedback * leftEcho;
      left[frame] += wetGain * leftEcho;
      right[frame] += wetGain * rightEcho;
      lineIndex = lineIndex + 1 < delayFrames ? lineIndex + 1 : 0;
    }
    state.set([lineIndex, leftEcho, rightEcho]);
  };
}
