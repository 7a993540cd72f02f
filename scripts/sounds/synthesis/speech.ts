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
/** Fractions of the peak. The end is lower so that a closing consonant is kept. */
const START_THRESHOLD = 0.04;
const END_THRESHOLD = 0.012;

export type SpeechOptions = {
  stem: string;
  /** Changes pitch, formants and speed together, as a tape does. */
  semitones: number;
};

export function getStemPath(stem: string): string {
  return path.join(__dirname, '..', 'stems', `${stem}.wav`);
}

/** Returns the stem without its leading and trailing silence. */
const readStem = memoize((stem: string): Float32Array => {
  const bytes = readFileSync(getStemPath(stem));
  const channelCount = bytes.readUInt16LE(CHANNEL_COUNT_OFFSET);
  const sampleRate = bytes.readUInt32LE(SAMPLE_RATE_OFFSET);
  if (channelCount !== 1 || sampleRate !== STEM_RATE_HZ) {
    throw new Error(
      `Stem "${stem}" has ${channelCount} channels at ${sampleRate} Hz; expected 1 at ${STEM_RATE_HZ} Hz`,
    );
  }
  const values = Float32Array.from(
    { length: (bytes.length - WAV_HEADER_BYTES) / 2 },
    (_, index) => bytes.readInt16LE(WAV_HEADER_BYTES + 2 * index) / PCM_FULL_SCALE,
  );
  const magnitudes = values.map(Math.abs);
  const peak = magnitudes.reduce((maximum, magnitude) => Math.max(maximum, magnitude));
  return values.subarray(
    magnitudes.findIndex((magnitude) => magnitude > peak * START_THRESHOLD),
    magnitudes.findLastIndex((magnitude) => magnitude > peak * END_THRESHOLD),
  );
});

export function measureSpeechMs({ stem, semitones }: SpeechOptions): number {
  return (1000 * readStem(stem).length) / (STEM_RATE_HZ * convertSemitonesToRatio(semitones));
}

export function renderSpeech({ stem, semitones }: SpeechOptions, frameCount: number): StereoAudio {
  const values = readStem(stem);
  const step = (STEM_RATE_HZ * convertSemitonesToRatio(semitones)) / SAMPLE_RATE_HZ;
  const left = new Float32Array(frameCount).map((_, frame) =>
    readInterpolated(values, frame * step),
  );
  return { left, right: left.slice() };
}
