import { shiftVoice, type Voice } from '@/src/audio/plan/voice';
import type { FrameRange } from '@/src/synth/frameRange';

export type Loop = {
  /** 0 for a first take of free length, which has a single, endless pass. */
  lengthFrames: number;
  /** The position in the sequence at which each pass starts. */
  offsetFrames: number;
  bpm: number;
};

/** A loop on the audio clock. Every pass is computed from `originFrame`, so none drifts. */
export type Timeline = Loop & { originFrame: number };

type LoopPosition = { passIndex: number; frameInPass: number };

/** A frame before the origin is in pass 0, at a negative position. */
export function locateFrame({ originFrame, lengthFrames }: Timeline, frame: number): LoopPosition {
  const elapsedFrames = frame - originFrame;
  const passIndex = lengthFrames === 0 ? 0 : Math.max(0, Math.floor(elapsedFrames / lengthFrames));
  return { passIndex, frameInPass: elapsedFrames - passIndex * lengthFrames };
}

/** Places `loop` on the clock so that `frame` keeps its pass and its musical position. */
export function replaceLoop(timeline: Timeline, loop: Loop, frame: number): Timeline {
  const { passIndex, frameInPass } = locateFrame(timeline, frame);
  const scaleToTempo = (frameCount: number): number =>
    Math.round((frameCount * timeline.bpm) / loop.bpm);
  if (frameInPass < 0) {
    return { ...loop, originFrame: frame - scaleToTempo(frameInPass) };
  }
  const sequenceFrame = scaleToTempo(timeline.offsetFrames + frameInPass);
  const nextFrameInPass =
    Math.max(0, sequenceFrame - loop.offsetFrames) % (loop.lengthFrames || Infinity);
  return { ...loop, originFrame: frame - passIndex * loop.lengthFrames - nextFrameInPass };
}

/** Calls `listVoices`, whose frames count from `originFrame`, for a range of the clock. */
export function listClockVoices(
  listVoices: (range: FrameRange) => readonly Voice[],
  originFrame: number,
  { startFrame, endFrame }: FrameRange,
): Voice[] {
  const range = { startFrame: startFrame - originFrame, endFrame: endFrame - originFrame };
  return listVoices(range).map((voice) => shiftVoice(voice, originFrame));
}
