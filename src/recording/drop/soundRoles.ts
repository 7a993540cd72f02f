import type { Sample, SampleFamily } from '@/src/storage/records/sample';

/** What a sound does in the track. Each role becomes a layer of that name, in this order. */
export const ROLES = [
  'Kick',
  'Snare',
  'Hats',
  'Percussion',
  'Drum loop',
  'Bass',
  'Music',
  'Voice',
  'FX',
  'Snare roll',
  'Riser',
  'Impact',
  'Fills',
] as const;

export type Role = (typeof ROLES)[number];

const FAMILY_ROLES: Record<SampleFamily, Role> = {
  kicks: 'Kick',
  snares: 'Snare',
  hats: 'Hats',
  percussion: 'Percussion',
  wobbles: 'Bass',
  basses: 'Bass',
  voices: 'Voice',
  loops: 'Drum loop',
  fx: 'FX',
  keys: 'Music',
};

const RISER_NAME_PATTERN = /\b(riser|rise|uplifter)\b/;
const IMPACT_NAME_PATTERN = /\bimpact\b/;

/** The first match wins, so "bass drum" is a kick and "bass loop" is a bass. */
const FAMILY_NAME_PATTERNS: [SampleFamily, RegExp][] = [
  ['fx', RISER_NAME_PATTERN],
  ['fx', IMPACT_NAME_PATTERN],
  ['kicks', /\b(kick|bd|bass ?drum)s?\b/],
  ['snares', /\b(snare|sd|clap)s?\b/],
  ['hats', /\b(hat|hihat|hh|cymbal|crash)s?\b/],
  ['basses', /\b(bass|bassline|sub|wobble|wub|growl|reese)s?\b/],
  ['voices', /\b(voice|vocal|vox|shout)s?\b/],
  ['loops', /\b(break|beat|drums|drum ?loop)s?\b/],
];

const MAX_PERCUSSION_MS = 600;

export function getSampleRole(sample: Sample): Role {
  const words = sample.name.toLowerCase().replace(/[^a-z]+/g, ' ');
  const family = sample.family ?? guessFamily(words, sample.durationMs);
  if (family === 'loops' && sample.key !== undefined) {
    return 'Music';
  }
  if (family === 'fx' && RISER_NAME_PATTERN.test(words)) {
    return 'Riser';
  }
  if (family === 'fx' && IMPACT_NAME_PATTERN.test(words)) {
    return 'Impact';
  }
  return FAMILY_ROLES[family];
}

function guessFamily(words: string, durationMs: number): SampleFamily {
  const match = FAMILY_NAME_PATTERNS.find(([, pattern]) => pattern.test(words));
  return match?.[0] ?? (durationMs <= MAX_PERCUSSION_MS ? 'percussion' : 'keys');
}
