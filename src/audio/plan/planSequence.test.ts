import { range, uniq } from 'es-toolkit';
import { assert as assertProperty, property } from 'fast-check';
import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import type { Layer, PadEvent, Sequence } from '@/src/storage/records/sequence';
import {
  buildEvent,
  buildLayer,
  buildSample,
  buildSampleMap,
  buildSequence,
} from '@/test/fixtures/records';
import { createSequenceArbitrary } from '@/test/fixtures/sequenceArbitrary';

import { getGainAt } from './envelope';
import { planLayers, planSequence } from './planSequence';
import { VOICE_FADE_FRAMES, type Voice } from './voice';

const SAMPLES = buildSampleMap([
  buildSample(),
  buildSample({ id: 'kick', family: 'kicks' }),
  buildSample({ id: 'bass', family: 'basses' }),
]);

type LayerFields = Partial<Omit<Layer, 'events'>> & { events: Partial<PadEvent>[] };

/** Plans a sequence of 2 s at 120 BPM, in which every sample lasts 1 s. */
function planVoices(layerFields: LayerFields[], sequenceFields: Partial<Sequence> = {}) {
  const layers = layerFields.map((fields, index) =>
    buildLayer({ ...fields, index, events: fields.events.map(buildEvent) }),
  );
  return planSequence(buildSequence({ bpm: 120, layers, ...sequenceFields }), SAMPLES).voices;
}

function getVoiceGain(voice: Voice, frame: number) {
  return getGainAt(voice.envelope, frame - voice.startFrame);
}

describe('hits and holds', () => {
  test('a one-shot rings past the loop end', () => {
    const [voice] = planVoices([{ events: [{ tMs: 1900 }] }]);
    assert.deepEqual([voice.startFrame, voice.endFrame], [83_790, 127_890]);
  });

  test('a hold that crosses the loop end keeps its length before it fades', () => {
    const [voice] = planVoices([{ events: [{ tMs: 1900, releaseMs: 2300 }] }]);
    assert.deepEqual(voice.envelope, [
      { frame: 0, gain: 1 },
      { frame: 17_640, gain: 1 },
      { frame: 17_640 + VOICE_FADE_FRAMES, gain: 0 },
    ]);
  });

  test('a quantised hold keeps its length', () => {
    const [voice] = planVoices([{ grid: '1/4', events: [{ tMs: 470, releaseMs: 870 }] }]);
    assert.deepEqual([voice.startFrame, voice.endFrame], [22_050, 39_690 + VOICE_FADE_FRAMES]);
  });

  test('a one-shot with an offset ends with its sample', () => {
    const [voice] = planVoices([{ events: [{ offsetFrames: 44_000 }] }]);
    assert.equal(voice.endFrame, 100);
  });

  test('the parts of a quantised slide crossfade at a constant gain', () => {
    const events = [
      { tMs: 470, releaseMs: 733 },
      { tMs: 733, releaseMs: 1000, sampleId: 'bass', offsetFrames: 11_598 },
    ];
    const [first, second] = planVoices([{ grid: '1/4', events }]);
    for (const frame of range(second.startFrame, second.startFrame + VOICE_FADE_FRAMES)) {
      assert.ok(Math.abs(getVoiceGain(first, frame) + getVoiceGain(second, frame) - 1) < 1e-9);
    }
  });
});

describe('layers', () => {
  test('velocity, layer volume and sequence volume multiply', () => {
    const [voice] = planVoices([{ volume: 0.5, events: [{ velocity: 0.5 }] }], { volume: 0.5 });
    assert.deepEqual(voice.envelope, [{ frame: 0, gain: 0.125 }]);
  });

  test('a solo silences the other layers', () => {
    const voices = planVoices([{ events: [{}] }, { isSolo: true, events: [{}] }]);
    assert.deepEqual(
      voices.map((voice) => voice.layerId),
      ['layer-1'],
    );
  });

  test('mute overrides solo', () => {
    assert.deepEqual(planVoices([{ isSolo: true, isMuted: true, events: [{}] }]), []);
  });

  test('a muted layer can be planned alone', () => {
    const sequence = buildSequence({ layers: [buildLayer({ isMuted: true })] });
    assert.equal(planLayers(sequence.layers, sequence, SAMPLES).voices.length, 1);
  });

  test('an unchanged layer follows a change of tempo', () => {
    const layers = [buildLayer({ grid: '1/4', events: [buildEvent({ tMs: 480 })] })];
    planSequence(buildSequence({ layers, bpm: 120 }), SAMPLES);
    const { voices } = planSequence(buildSequence({ layers, bpm: 140 }), SAMPLES);
    assert.equal(voices[0].startFrame, 18_900);
  });

  test('a missing sample is reported', () => {
    const layers = [buildLayer({ events: [buildEvent({ sampleId: 'deleted' })] })];
    assert.deepEqual(planSequence(buildSequence({ layers }), SAMPLES).missingSampleIds, [
      'deleted',
    ]);
  });
});

describe('chokes', () => {
  test('a group chokes across layers', () => {
    const [voice] = planVoices([
      { events: [{ choke: 'A' }] },
      { events: [{ choke: 'A', tMs: 100, padIndex: 1, sampleId: 'bass' }] },
    ]);
    assert.equal(voice.endFrame, 4410 + VOICE_FADE_FRAMES);
  });

  test('a hit chokes a voice of the previous pass', () => {
    const voices = planVoices([
      {
        events: [
          { choke: 'self', tMs: 100 },
          { choke: 'self', tMs: 1900 },
        ],
      },
    ]);
    assert.equal(voices[1].endFrame, 92_610 + VOICE_FADE_FRAMES);
  });

  test('a pad that chokes itself leaves the same sample on another pad', () => {
    const [voice] = planVoices([
      { events: [{ choke: 'self' }, { choke: 'self', tMs: 100, padIndex: 1 }] },
    ]);
    assert.equal(voice.endFrame, 44_100);
  });

  test('a muted layer chokes nothing', () => {
    const [voice] = planVoices([
      { events: [{ choke: 'A' }] },
      { isMuted: true, events: [{ choke: 'A', tMs: 100 }] },
    ]);
    assert.equal(voice.endFrame, 44_100);
  });
});

describe('ducking', () => {
  const kick = { sampleId: 'kick', tMs: 200 };

  test('a bass dips under a kick by the amount, and recovers', () => {
    const [bass] = planVoices([{ events: [{ sampleId: 'bass' }, kick] }], { duckAmount: 0.75 });
    assert.deepEqual(
      [8820, 9500, 20_000].map((frame) => getVoiceGain(bass, frame)),
      [1, 0.25, 1],
    );
  });

  test('a kick of the next pass ducks a tail', () => {
    const events = [kick, { sampleId: 'bass', tMs: 1900 }];
    const [, bass] = planVoices([{ events }], { duckAmount: 0.75 });
    assert.equal(getVoiceGain(bass, 88_200 + 9500), 0.25);
  });

  test('the cropped tail of a kick ducks nothing', () => {
    const events = [{ sampleId: 'bass' }, { ...kick, offsetFrames: 5000 }];
    const [bass] = planVoices([{ events }], { duckAmount: 0.75 });
    assert.equal(getVoiceGain(bass, 9500), 1);
  });

  test('other families are not ducked', () => {
    const [voice] = planVoices([{ events: [{}, kick] }], { duckAmount: 0.75 });
    assert.deepEqual(voice.envelope, [{ frame: 0, gain: 1 }]);
  });

  test('it is off by default', () => {
    const [bass] = planVoices([{ events: [{ sampleId: 'bass' }, kick] }]);
    assert.deepEqual(bass.envelope, [{ frame: 0, gain: 1 }]);
  });
});

describe('voice ids', () => {
  test('an id survives quantising, a new level and the removal of another event', () => {
    const before = planVoices([{ events: [{ tMs: 10 }, { tMs: 480 }] }]);
    const after = planVoices([{ grid: '1/4', events: [{ tMs: 480, velocity: 0.5 }] }]);
    assert.equal(after[0].id, before[1].id);
  });

  test('identical hits have different ids', () => {
    const voices = planVoices([{ events: [{}, {}, {}] }]);
    assert.equal(uniq(voices.map((voice) => voice.id)).length, 3);
  });
});

describe('any sequence', () => {
  const plans = createSequenceArbitrary([...SAMPLES.keys()]).map((sequence) =>
    planSequence(sequence, SAMPLES),
  );

  test('has voices that start within the pass, in order', () => {
    const isOrdered = property(plans, ({ voices, lengthFrames }) =>
      voices.every(
        ({ startFrame }, index) =>
          startFrame >= (voices[index - 1]?.startFrame ?? 0) && startFrame < lengthFrames,
      ),
    );
    assertProperty(isOrdered, { seed: 1 });
  });

  test('has envelopes that ascend from frame 0, with gains from 0 to 1', () => {
    const hasValidEnvelopes = property(plans, ({ voices }) => {
      for (const { envelope } of voices) {
        envelope.forEach(({ frame, gain }, index) => {
          assert.ok(index === 0 ? frame === 0 : frame > envelope[index - 1].frame);
          assert.ok(gain >= 0 && gain <= 1);
        });
      }
    });
    assertProperty(hasValidEnvelopes, { seed: 1 });
  });
});
