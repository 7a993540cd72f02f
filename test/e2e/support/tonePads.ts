import { range } from 'es-toolkit';

import { PAD_COUNT } from '@/src/storage/records/fields';
import { SAMPLE_RATE_HZ, type StereoAudio } from '@/src/synth/stereoAudio';
import { buildPad } from '@/test/fixtures/records';
import { buildStoredSample } from '@/test/fixtures/storedLibrary';
import { buildSine } from '@/test/fixtures/testSignals';

export const TONE_AMPLITUDE = 0.06;
const WINDOW_MS = 20;
/** Whole cycles in every window, so that no pad's tone leaks into another's measurement. */
const TONE_SPACING_HZ = 300;
const PAD_NUMBERS = range(1, PAD_COUNT + 1);

export const getToneSampleId = (padNumber: number) => `tone-${padNumber}`;

/** Returns a library whose pads each play their own sine, so the output shows which ones sound. */
export function buildTonePads({ toneMs = 200, holdPadNumbers = [] as number[] } = {}) {
  const frameCount = (SAMPLE_RATE_HZ * toneMs) / 1000;
  return {
    samples: PAD_NUMBERS.map((padNumber) => {
      const tone = buildSine(padNumber * TONE_SPACING_HZ, {
        frameCount,
        amplitude: TONE_AMPLITUDE,
      });
      return buildStoredSample(tone, { id: getToneSampleId(padNumber) });
    }),
    pads: PAD_NUMBERS.map((padNumber) =>
      buildPad({
        padIndex: padNumber - 1,
        sampleId: getToneSampleId(padNumber),
        mode: holdPadNumbers.includes(padNumber) ? 'hold' : 'oneshot',
      }),
    ),
  };
}

/** Returns the numbers of the tone pads that sound in each 20 ms of `audio`. */
export function listPadsPerWindow({ left }: StereoAudio, rateHz = SAMPLE_RATE_HZ): number[][] {
  const windowFrames = (rateHz * WINDOW_MS) / 1000;
  return range(Math.floor(left.length / windowFrames)).map((windowIndex) => {
    const values = left.subarray(windowIndex * windowFrames, (windowIndex + 1) * windowFrames);
    return PAD_NUMBERS.filter(
      (padNumber) =>
        measureAmplitude(values, (padNumber * TONE_SPACING_HZ) / rateHz) > TONE_AMPLITUDE / 2,
    );
  });
}

/** Returns the numbers of the tone pads that sound anywhere in `audio`, in ascending order. */
export function listHeardPads(audio: StereoAudio, rateHz = SAMPLE_RATE_HZ): number[] {
  const heardPads = new Set(listPadsPerWindow(audio, rateHz).flat());
  return PAD_NUMBERS.filter((padNumber) => heardPads.has(padNumber));
}

function measureAmplitude(values: Float32Array, cyclesPerFrame: number) {
  let real = 0;
  let imaginary = 0;
  values.forEach((value, frame) => {
    real += value * Math.cos(2 * Math.PI * cyclesPerFrame * frame);
    imaginary += value * Math.sin(2 * Math.PI * cyclesPerFrame * frame);
  });
  return (2 * Math.hypot(real, imaginary)) / values.length;
}
