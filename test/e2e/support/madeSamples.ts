import { sortBy } from 'es-toolkit';

import { SAMPLES_DIRECTORY } from '@/src/storage/paths';
import type { Sample } from '@/src/storage/records/sample';
import { SAMPLE_RATE_HZ, type StereoAudio } from '@/src/synth/stereoAudio';
import { measureFrequencyHz } from '@/test/fixtures/testSignals';

import type { AppDriver } from './appDriver';

/** Returns the stored records of the made samples, by name. */
export async function listMadeSamples(app: AppDriver) {
  const samples: Sample[] = await app.readStoredRecords(SAMPLES_DIRECTORY);
  return sortBy(samples, ['name']).filter(({ source }) => source === 'made');
}

/** Returns the frequency of the one tone in a capture, ignoring the silence around it. */
export function measureHeardHz({ left }: StereoAudio, outputRateHz: number) {
  const isAudible = (value: number) => Math.abs(value) > 0.05;
  const tone = left.subarray(left.findIndex(isAudible), left.findLastIndex(isAudible));
  return (measureFrequencyHz(tone) * outputRateHz) / SAMPLE_RATE_HZ;
}
