import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createNeutralRecipe } from '@/src/synth/shape/recipeRules';
import { SAMPLE_RATE_HZ } from '@/src/synth/stereoAudio';
import { CancelledError } from '@/src/utils/errors';
import { createMemoryFileStore } from '@/test/fakes/memoryFileStore';
import { buildSample } from '@/test/fixtures/records';
import { buildSignal, buildSine } from '@/test/fixtures/testSignals';

import { encodeWav } from '../wav';
import { createMemorySource, type AudioSource } from './audioSource';
import { renderShape } from './renderShape';
import { measureSourcePeaks } from './sourcePeaks';
import { writeSourceAsWav } from './writeSourceAsWav';

const TEN_MINUTES_FRAMES = 600 * SAMPLE_RATE_HZ;
const WHOLE_RECIPE = createNeutralRecipe(buildSample({ frameCount: TEN_MINUTES_FRAMES }), 140);

/** Ten minutes of audio whose values are their own time in whole seconds. */
function createLongSource() {
  const status = { readFrameCount: 0 };
  const source: AudioSource = {
    frameCount: TEN_MINUTES_FRAMES,
    async readBlock({ startFrame, endFrame }) {
      status.readFrameCount += endFrame - startFrame;
      return buildSignal(endFrame - startFrame, (frame) =>
        Math.floor((startFrame + frame) / SAMPLE_RATE_HZ),
      );
    },
    close: async () => {},
  };
  return { source, status };
}

test('a WAV written in blocks equals one encoded whole', async () => {
  const files = createMemoryFileStore();
  const audio = buildSine(440);

  await writeSourceAsWav(createMemorySource(audio), await files.openWriter('tone.wav'));

  assert.deepEqual(await files.readBytes('tone.wav'), encodeWav(audio));
});

test('a cancelled WAV write closes its file', async () => {
  const files = createMemoryFileStore();
  const writer = await files.openWriter('tone.wav');
  const options = { signal: AbortSignal.abort() };

  await assert.rejects(
    writeSourceAsWav(createLongSource().source, writer, options),
    CancelledError,
  );

  assert.equal(files.status.openHandleCount, 0);
});

test('trimming a long source reads only the trimmed part', async () => {
  const { source, status } = createLongSource();
  const trim = { startFrame: 500 * SAMPLE_RATE_HZ, endFrame: 501 * SAMPLE_RATE_HZ };

  const { left } = await renderShape(source, { ...WHOLE_RECIPE, ...trim });

  assert.deepEqual([left[0], left[1000], left.at(-1)], [0, 500, 0]);
  assert.equal(status.readFrameCount, SAMPLE_RATE_HZ);
});

test('shaping the whole of a long source is refused before any read', async () => {
  const { source, status } = createLongSource();
  await assert.rejects(renderShape(source, WHOLE_RECIPE), /too long/);
  assert.equal(status.readFrameCount, 0);
});

test('the peaks of a long source come from short reads at even positions', async () => {
  const { source, status } = createLongSource();

  const peaks = await measureSourcePeaks(source, WHOLE_RECIPE, 4);

  assert.deepEqual([...peaks], [0, 150, 300, 450]);
  assert.ok(status.readFrameCount < SAMPLE_RATE_HZ);
});
