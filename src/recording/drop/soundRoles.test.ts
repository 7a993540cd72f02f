import assert from 'node:assert/strict';
import { test } from 'node:test';

import type { Sample } from '@/src/storage/records/sample';
import { buildSample } from '@/test/fixtures/records';

import { getSampleRole, type Role } from './soundRoles';

const CASES: [description: string, sample: Partial<Sample>, expectedRole: Role][] = [
  ['a family overrides the name', { family: 'voices', name: 'Bring the Bass' }, 'Voice'],
  ['a loop with a key is music', { family: 'loops', key: 'F' }, 'Music'],
  ['a loop without a key is drums', { family: 'loops' }, 'Drum loop'],
  ['an effect is a riser by its name', { family: 'fx', name: 'Dust Riser' }, 'Riser'],
  ['a name is read as words', { name: 'MY_Snare03' }, 'Snare'],
  ['a bass drum is a kick', { name: 'bass drum' }, 'Kick'],
  ['part of a word is no match', { name: 'what now' }, 'Music'],
  ['a short unknown sound is percussion', { name: '録音', durationMs: 200 }, 'Percussion'],
];

for (const [description, overrides, expectedRole] of CASES) {
  test(description, () => assert.equal(getSampleRole(buildSample(overrides)), expectedRole));
}
