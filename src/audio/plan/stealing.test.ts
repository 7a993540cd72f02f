import { range, sortBy } from 'es-toolkit';
import {
  array,
  assert as assertProperty,
  boolean,
  integer,
  nat,
  property,
  tuple,
} from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { buildEvent } from '@/test/fixtures/records';

import { applyVoiceLimit, findVoiceToSteal, MAX_VOICE_COUNT } from './stealing';
import { planHit, releaseVoice, VOICE_FADE_FRAMES, type Voice } from './voice';

const LENGTH_FRAMES = 1_000_000;

function buildVoice(startFrame: number, frameCount: number, isHeld = false) {
  const sample = { id: 'sample-1', frameCount };
  const hit = { id: 'voice', layerId: 'layer', event: buildEvent(), sample, volume: 1 };
  return releaseVoice(planHit({ ...hit, startFrame, isHeld }), startFrame + frameCount);
}

function listStolenIndexes(voices: Voice[]) {
  const limitedVoices = applyVoiceLimit(voices, LENGTH_FRAMES);
  return range(voices.length).filter((index) => limitedVoices[index] !== voices[index]);
}

test('the 65th voice steals the oldest tail, not an older held note', () => {
  const voices = range(MAX_VOICE_COUNT + 1).map((index) => buildVoice(index, 9000, index === 0));
  assert.deepEqual(listStolenIndexes(voices), [1]);
});

test('held notes are never stolen', () => {
  const voices = range(MAX_VOICE_COUNT + 5).map((index) => buildVoice(index, 9000, true));
  assert.deepEqual(listStolenIndexes(voices), []);
});

test('a long sample in a short loop is stolen by its own 64th repeat', () => {
  const [voice] = applyVoiceLimit([buildVoice(0, 1_000_000)], 1000);
  assert.equal(voice.endFrame, MAX_VOICE_COUNT * 1000 + VOICE_FADE_FRAMES);
});

test('the plan steals the same voices as live hits do', () => {
  const voice = tuple(nat(20_000), integer({ min: 1, max: 30_000 }), boolean()).map((fields) =>
    buildVoice(...fields),
  );
  const isEquivalent = property(array(voice, { minLength: 150, maxLength: 250 }), (unsorted) => {
    const voices = sortBy(unsorted, ['startFrame']);
    const liveVoices: Voice[] = [];
    for (const hit of voices) {
      const stolen = findVoiceToSteal(liveVoices, hit.startFrame);
      if (stolen) {
        liveVoices[liveVoices.indexOf(stolen)] = releaseVoice(stolen, hit.startFrame);
      }
      liveVoices.push(hit);
    }
    assert.deepEqual(applyVoiceLimit(voices, LENGTH_FRAMES), liveVoices);
  });
  assertProperty(isEquivalent, { seed: 1, numRuns: 30 });
});
