import { convertMsToFrames } from '../musicalTime';
import { SAMPLE_RATE_HZ } from '../stereoAudio';
import { getLevel, getMovement } from './movement';
import type { Patch, Tone } from './patches/patch';

const FRAMES_PER_SEGMENT = 32;
const ATTACK_FRAMES = convertMsToFrames(3);
const MID_RELEASE_FRAMES = convertMsToFrames(4);
const SUB_RELEASE_FRAMES = convertMsToFrames(14);
const PITCH_DROP_FRAMES = convertMsToFrames(14);

/** The sub's gain between two wobbles. */
const LEGATO_SUB_FLOOR = 0.4;

/** Everything that decides the sound of one pulse. */
export type BassVoice = {
  patch: Patch;
  tone: Tone;
  frequencyHz: number;
  startFrame: number;
  frameCount: number;
  /** A legato voice takes its phase from frame 0 of the sample. Any other restarts it. */
  isLegato: boolean;
  /** Whether the sub runs on, without a fade, from the previous voice and into the next. */
  joinsPrevious: boolean;
  joinsNext: boolean;
};

/** One value for each frame of a voice. */
export type ControlSignals = {
  /** The phase of the note, in cycles, not wrapped. */
  phases: Float64Array;
  movement: Float64Array;
  midGains: Float64Array;
  subGains: Float64Array;
};

export function createControlSignals(frameCount: number): ControlSignals {
  return {
    phases: new Float64Array(frameCount),
    movement: new Float64Array(frameCount),
    midGains: new Float64Array(frameCount),
    subGains: new Float64Array(frameCount),
  };
}

export function fillControlSignals(
  signals: ControlSignals,
  voice: BassVoice,
  startFrame: number,
  endFrame: number,
): void {
  const { patch, frameCount } = voice;
  const getVoiceMovement = (frame: number): number => getMovement(patch, frame / frameCount);
  fillSegments(signals.movement, startFrame, endFrame, getVoiceMovement);
  fillSegments(signals.phases, startFrame, endFrame, (frame) => getPhase(voice, frame));
  fillSegments(signals.midGains, startFrame, endFrame, (frame) => getMidGain(voice, frame));
  fillSegments(signals.subGains, startFrame, endFrame, (frame) => getSubGain(voice, frame));
}

function getPhase({ patch, frequencyHz, startFrame, isLegato }: BassVoice, frame: number): number {
  const elapsedFrames = isLegato ? startFrame + frame : frame;
  const dropCycles = (patch.pitchDropCycles ?? 0) * (1 - Math.exp(-frame / PITCH_DROP_FRAMES));
  return (elapsedFrames * frequencyHz) / SAMPLE_RATE_HZ + dropCycles;
}

function getMidGain({ patch, frameCount }: BassVoice, frame: number): number {
  const attack = getFadeGain(frame, ATTACK_FRAMES);
  const release = getFadeGain(frameCount - frame, MID_RELEASE_FRAMES);
  return attack * release * getLevel(patch, frame / frameCount);
}

function getSubGain(voice: BassVoice, frame: number): number {
  const { patch, frameCount, isLegato, joinsPrevious, joinsNext } = voice;
  const attack = joinsPrevious ? 1 : getFadeGain(frame, ATTACK_FRAMES);
  const release = joinsNext ? 1 : getFadeGain(frameCount - frame, SUB_RELEASE_FRAMES);
  const floor = isLegato ? LEGATO_SUB_FLOOR : 0;
  return attack * release * (floor + (1 - floor) * getLevel(patch, frame / frameCount));
}

function getFadeGain(framesFromEdge: number, fadeFrames: number): number {
  return framesFromEdge >= fadeFrames
    ? 1
    : Math.sin((Math.PI / 2) * (framesFromEdge / fadeFrames)) ** 2;
}

/** Evaluates `getValue` once a segment and interpolates, since a call per frame is too slow. */
function fillSegments(
  values: Float64Array,
  startFrame: number,
  endFrame: number,
  getValue: (frame: number) => number,
): void {
  let frame = startFrame;
  let value = getValue(frame);
  while (frame < endFrame) {
    const segmentEndFrame = Math.min(endFrame, frame + FRAMES_PER_SEGMENT);
    const step = (getValue(segmentEndFrame) - value) / (segmentEndFrame - frame);
    for (; frame < segmentEndFrame; frame += 1) {
      values[frame] = value;
      value += step;
    }
  }
}
