import { SAMPLE_RATE_HZ, type StereoAudio } from '../stereoAudio';
import { createBiquadFilter } from './biquadFilter';
import { convertDbToGain } from './decibels';
import { addScaled } from './gain';
import type { StereoProcessor } from './processor';
import { convertCutoffToCoefficient } from './smoothing';

/** Primes, so that echoes rarely coincide. */
const LINE_FRAME_COUNTS = [1123, 1361, 1583, 1867, 2129, 2411, 2749, 3089];
const DIFFUSER_FRAME_COUNTS = [149, 211, 409, 563];
const DIFFUSER_GAIN = 0.68;
const DECAY_DB = -60;

export type ReverbOptions = {
  /** Time for the low frequencies of the tail to fall by 60 dB. */
  decayMs: number;
  /** Scales the delay lines: about 0.3 for a small room and 1 for a hall. */
  size: number;
  /** The dry signal is unchanged. */
  wetGain: number;
  /** Frequencies above this decay faster. */
  dampingHz: number;
  /** Keeps the bass out of the tail, so that it stays mono. */
  lowCutHz: number;
};

type DelayLine = { values: Float32Array; index: number; dampedValue: number };

/** A feedback delay network. The caller appends silence for the tail to ring into. */
export function createReverb(options: ReverbOptions): StereoProcessor {
  const { decayMs, size, wetGain, dampingHz, lowCutHz } = options;
  const lines = LINE_FRAME_COUNTS.map((frameCount) => createDelayLine(frameCount * size));
  const diffusers = DIFFUSER_FRAME_COUNTS.map((frameCount) => createDelayLine(frameCount * size));
  const applyLowCut = createBiquadFilter({ type: 'highpass', frequencyHz: lowCutHz });
  const damping = convertCutoffToCoefficient(dampingHz);
  const decayDbPerFrame = (DECAY_DB * 1000) / (decayMs * SAMPLE_RATE_HZ);
  const lineGain = 1 / Math.sqrt(lines.length);
  // A block no longer than the shortest line reads nothing that the same block writes.
  const maxBlockFrames = lines[0].values.length;
  const scratchBuffers = lines.map(() => new Float32Array(maxBlockFrames));

  function processBlock(left: Float32Array, right: Float32Array): void {
    const input = new Float32Array(left.length);
    addScaled(input, left, lineGain / 2);
    addScaled(input, right, lineGain / 2);
    applyLowCut(input, 0, input.length);
    diffusers.forEach((diffuser) => applyDiffuser(diffuser, input));

    const outputs = scratchBuffers.map((buffer) => buffer.subarray(0, input.length));
    lines.forEach((line, lineIndex) => readDamped(line, outputs[lineIndex], damping));
    mixLineOutputs(outputs, { left, right }, wetGain);
    lines.forEach((line, lineIndex) => {
      const feedbackGain = lineGain * convertDbToGain(decayDbPerFrame * line.values.length);
      // Without the rotation the matrix is symmetric, which correlates the two channels.
      writeFeedback(line, input, outputs[(lineIndex + 3) % lines.length], feedbackGain);
    });
  }

  return ({ left, right }, startFrame, endFrame) => {
    for (let frame = startFrame; frame < endFrame; frame += maxBlockFrames) {
      const blockEndFrame = Math.min(endFrame, frame + maxBlockFrames);
      processBlock(left.subarray(frame, blockEndFrame), right.subarray(frame, blockEndFrame));
    }
  };
}

function createDelayLine(frameCount: number): DelayLine {
  return { values: new Float32Array(Math.ceil(frameCount)), index: 0, dampedValue: 0 };
}

function applyDiffuser(line: DelayLine, block: Float32Array): void {
  const { values } = line;
  const lineLength = values.length;
  let { index } = line;
  for (let frame = 0, frameCount = block.length; frame < frameCount; frame += 1) {
    const delayed = values[index];
    const stored = block[frame] + DIFFUSER_GAIN * delayed;
    values[index] = stored;
    block[frame] = delayed - DIFFUSER_GAIN * stored;
    index = index + 1 < lineLength ? index + 1 : 0;
  }
  line.index = index;
}

function readDamped(line: DelayLine, output: Float32Array, damping: number): void {
  const { values } = line;
  const lineLength = values.length;
  let { index, dampedValue } = line;
  for (let frame = 0, frameCount = output.length; frame < frameCount; frame += 1) {
    dampedValue += damping * (values[index] - dampedValue);
    output[frame] = dampedValue;
    index = index + 1 < lineLength ? index + 1 : 0;
  }
  line.dampedValue = dampedValue;
}

function writeFeedback(
  line: DelayLine,
  input: Float32Array,
  feedback: Float32Array,
  feedbackGain: number,
): void {
  const { values } = line;
  const lineLength = values.length;
  let { index } = line;
  for (let frame = 0, frameCount = input.length; frame < frameCount; frame += 1) {
    values[index] = input[frame] + feedbackGain * feedback[frame];
    index = index + 1 < lineLength ? index + 1 : 0;
  }
  line.index = index;
}

/**
 * Adds the eight line outputs to `audio`, and replaces them with their Hadamard transform. It is
 * unrolled because array accesses dominate on Hermes.
 */
function mixLineOutputs(outputs: Float32Array[], audio: StereoAudio, wetGain: number): void {
  const [lineA, lineB, lineC, lineD, lineE, lineF, lineG, lineH] = outputs;
  const { left, right } = audio;
  for (let frame = 0, frameCount = left.length; frame < frameCount; frame += 1) {
    const a = lineA[frame];
    const b = lineB[frame];
    const c = lineC[frame];
    const d = lineD[frame];
    const e = lineE[frame];
    const f = lineF[frame];
    const g = lineG[frame];
    const h = lineH[frame];
    left[frame] += wetGain * (a + c + e + g);
    right[frame] += wetGain * (b + d + f + h);
    lineA[frame] = a + b + c + d + e + f + g + h;
    lineB[frame] = a - b + c - d + e - f + g - h;
    lineC[frame] = a + b - c - d + e + f - g - h;
    lineD[frame] = a - b - c + d + e - f - g + h;
    lineE[frame] = a + b + c + d - e - f - g - h;
    lineF[frame] = a - b + c - d - e + f - g + h;
    lineG[frame] = a + b - c - d - e - f + g + h;
    lineH[frame] = a - b - c + d - e + f + g - h;
  }
}
