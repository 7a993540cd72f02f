import type { Envelope } from '@/src/synth/blocks/envelope';
import { applyFadeOut } from '@/src/synth/blocks/fades';
import { convertMsToFrames } from '@/src/synth/musicalTime';
import { SAMPLE_RATE_HZ, type StereoAudio } from '@/src/synth/stereoAudio';

import { getValueAtFrame, MS_PER_FRAME, readInterpolated, TWO_PI } from './signal';

const STUTTER_FADE_FRACTION = 0.25;

export type ChorusOptions = {
  delayMs: number;
  /** Less than `delayMs`. */
  depthMs: number;
  rateHz: number;
  /** From 0 (dry) to 1 (only the delayed signal, which is vibrato or tape wow). */
  mix: number;
  /** Phase of the right channel's modulation against the left's, in cycles. */
  stereoPhase: number;
};

export type StutterOptions = { sliceMs: number; repeatCount: number };

export function applyChorus({ left, right }: StereoAudio, options: ChorusOptions): void {
  const { delayMs, depthMs, rateHz, mix, stereoPhase } = options;
  [left, right].forEach((values, channelIndex) => {
    const input = values.slice();
    for (let frame = 0; frame < values.length; frame += 1) {
      const phase = (rateHz * frame) / SAMPLE_RATE_HZ + channelIndex * stereoPhase;
      const delayFrames = (delayMs + depthMs * Math.cos(TWO_PI * phase)) / MS_PER_FRAME;
      values[frame] += mix * (readInterpolated(input, frame - delayFrames) - input[frame]);
    }
  });
}

/** Plays the audio as a turntable would. A negative `speed` plays it backwards. */
export function applyVarispeed({ left, right }: StereoAudio, speed: Envelope): void {
  for (const values of [left, right]) {
    const input = values.slice();
    let position = 0;
    for (let frame = 0; frame < values.length; frame += 1) {
      values[frame] = readInterpolated(input, position);
      position += getValueAtFrame(speed, frame);
    }
  }
}

/** Inserts repeats of the first slice before the audio. The length is kept, so the end is lost. */
export function applyStutter(audio: StereoAudio, { sliceMs, repeatCount }: StutterOptions): void {
  const sliceFrames = convertMsToFrames(sliceMs);
  const slice = {
    left: audio.left.slice(0, sliceFrames),
    right: audio.right.slice(0, sliceFrames),
  };
  applyFadeOut(slice, Math.round(sliceFrames * STUTTER_FADE_FRACTION));
  for (const channel of ['left', 'right'] as const) {
    audio[channel].copyWithin(repeatCount * sliceFrames, 0);
    for (let repeatIndex = 0; repeatIndex < repeatCount; repeatIndex += 1) {
      audio[channel].set(slice[channel], repeatIndex * sliceFrames);
    }
  }
}
