import { memoize } from 'es-toolkit';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { PCM_FULL_SCALE } from '@/src/audio/pcm';
import { WAV_HEADER_BYTES } from '@/src/audio/wav';
import { convertSemitonesToRatio } from '@/src/synth/blocks/pitch';
import { SAMPLE_RATE_HZ, type StereoAudio } from '@/src/synth/stereoAudio';

import { readInterpolated } from './signal';

const STEM_RATE_HZ = 16000;
const CHANNEL_COUNT_OFFSET = 22;
const SAMPLE_RATE_OFFSET = 24;

/** Fractions of the stem's peak. */
const START_LEVEL = 0.025;
const ONSET_SLOPE = 0.04;
const END_LEVEL = 0.012;

/** Limits the hum before a voiced consonant such as "b", which would make the pad sound late. */
const MAX_LEAD_IN_FRAMES = 0.04 * STEM_RATE_HZ;
const EDGE_FADE_FRAMES = 0.003 * STEM_RATE_HZ;

export type SpeechOptions = {
  stem: string;
  /** Changes pitch, formants and speed together, by resampling. */
  semitones: number;
};

const readTrimmedStem = memoize((stem: string) => trimSilence(readStem(stem)));

export function getStemPath(stem: string): string {
  return path.join(__dirname, '..', 'stems', `${stem}.wav`);
}

export function measureSpeechMs({ stem, semitones }: SpeechOptions): number {
  const framesPerSecond = STEM_RATE_HZ * convertSemitonesToRatio(semitones);
  return (1000 * readTrimmedStem(stem).length) / framesPerSecond;
}

export function renderSpeech({ stem, semitones }: SpeechOptions, frameCount: number): StereoAudio {
  const values = readTrimmedStem(stem);
  const step = (STEM_RATE_HZ * convertSemitonesToRatio(semitones)) / SAMPLE_RATE_HZ;
  const left = new Float32Array(frameCount).map((_, frame) =>
    readInterpolated(values, frame * step),
  );
  return { left, right: left.slice() };
}

function readStem(stem: string): Float32Array {
  const bytes = readFileSync(getStemPath(stem));
  const channelCount = bytes.readUInt16LE(CHANNEL_COUNT_OFFSET);
  const sampleRate = bytes.readUInt32LE(SAMPLE_RATE_OFFSET);
  if (channelCount !== 1 || sampleRate !== STEM_RATE_HZ) {
    throw new Error(
      `Stem "${stem}" has ${channelCount} channels at ${sampleRate} Hz; expected 1 at ${STEM_RATE_HZ} Hz`,
    );
  }
  return Float32Array.from(
    { length: (bytes.length - WAV_HEADER_BYTES) / 2 },
    (_, index) => bytes.readInt16LE(WAV_HEADER_BYTES + 2 * index) / PCM_FULL_SCALE,
  );
}

function trimSilence(values: Float32Array): Float32Array {
  const magnitudes = values.map(Math.abs);
  const peak = magnitudes.reduce((maximum, magnitude) => Math.max(maximum, magnitude));
  const startFrame = magnitudes.findIndex((magnitude) => magnitude > peak * START_LEVEL);
  const endFrame = magnitudes.findLastIndex((magnitude) => magnitude > peak * END_LEVEL);
  const onsetFrame = values.findIndex(
    (value, frame) => Math.abs(values[frame + 1] - value) > peak * ONSET_SLOPE,
  );

  const trimmed = values.subarray(Math.max(startFrame, onsetFrame - MAX_LEAD_IN_FRAMES), endFrame);
  return trimmed.map((value, frame) => {
    const edgeDistance = Math.min(frame, trimmed.length - 1 - frame);
    return value * Math.min(1, edgeDistance / EDGE_FADE_FRAMES);
  });
}
