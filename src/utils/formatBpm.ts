import { round } from 'es-toolkit';

/** "140 BPM" or "92.5 BPM". */
export function formatBpm(bpm: number): string {
  return `${round(bpm, 1)} BPM`;
}
