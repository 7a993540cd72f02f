import { compact } from 'es-toolkit';

import { FAMILY_STYLES } from '@/constants/sampleFamilies';
import type { Sample } from '@/src/storage/records/sample';
import { formatBpm, formatInteger, formatLength } from '@/src/utils/formatters';

const CHANNEL_NAMES: Partial<Record<number, string>> = { 1: 'Mono', 2: 'Stereo' };

export type SampleTags = Pick<Sample, 'family' | 'key' | 'bpm'>;

/** "WAV · 44,100 Hz · 16-bit · Stereo · 0.25 s". */
export function describeAudioFile(sample: Sample): string {
  return compact([
    sample.format.toUpperCase(),
    `${formatInteger(sample.sampleRate)} Hz`,
    sample.bitDepth && `${sample.bitDepth}-bit`,
    CHANNEL_NAMES[sample.channels] ?? `${sample.channels} channels`,
    formatLength(sample.durationMs),
  ]).join(' · ');
}

export function describeCompatibility({ recordable, incompatReason }: Sample): string {
  return recordable ? 'Recordable' : `Play only: ${incompatReason}`;
}

/** ["Wobbles", "F", "140 BPM"], without the tags that are not set. */
export function listTagLabels({ family, key, bpm }: SampleTags): string[] {
  return compact([family && FAMILY_STYLES[family].label, key, bpm && formatBpm(bpm)]);
}
