import { chunk } from 'es-toolkit';

import { encodeWav, WAV_HEADER_BYTES } from '@/src/audio/wav';
import { SAMPLE_RATE_HZ, type StereoAudio } from '@/src/synth/stereoAudio';
import { buildChunk, buildFormatChunk, buildWavFile } from '@/test/fixtures/audioContainers';
import { ENCODED_TONE_HZ, readEncodedTone } from '@/test/fixtures/audioFiles';
import { measureToneDb } from '@/test/fixtures/blockSignals';
import { decodeWav } from '@/test/fixtures/storedLibrary';
import { buildSine } from '@/test/fixtures/testSignals';

import { exportFromEditor, openEditor, toggleSteps } from './support/editorSteps';
import { expect, test } from './support/journey';
import { importFile, openPadEditor } from './support/librarySteps';
import { expectAccessibleScreen } from './support/screenAudit';

const WAV_TONE_HZ = 400;
const RECORDABLE_WAV = encodeWav(buildSine(WAV_TONE_HZ, { frameCount: 22050 }));
const WINDOW_FRAMES = 8820;
const AUDIBLE_DB = -30;
const INAUDIBLE_DB = -55;

/** Returns the highest level that `frequencyHz` reaches in any whole window of `audio`. */
function measureLoudestToneDb({ left }: StereoAudio, frequencyHz: number, rateHz: number) {
  // measureToneDb assumes SAMPLE_RATE_HZ.
  const scaledFrequencyHz = (frequencyHz * SAMPLE_RATE_HZ) / rateHz;
  const windows = chunk([...left], WINDOW_FRAMES).filter(({ length }) => length === WINDOW_FRAMES);
  return Math.max(
    ...windows.map((values) => measureToneDb(Float32Array.from(values), scaledFrequencyHz)),
  );
}

test('acceptance 3: a 44.1 kHz 16-bit stereo WAV is recordable and has no badge', async ({
  app,
}) => {
  await app.launchApp();
  await openPadEditor(app, 5);
  await importFile(app, 'Tone.wav', RECORDABLE_WAV);

  await expect(app.getText(/^Recordable$/)).toBeVisible();
  await expect(app.getText('WAV · 44,100 Hz · 16-bit · Stereo · 0.50 s')).toBeVisible();
  await app.pressButton('Done');
  await expect(app.getPad(5)).toHaveAccessibleName('Pad 5, Tone');
  await expect(app.getPad(5)).not.toContainText('play-only');
});

test('acceptance 4: an OGG pad sounds live but is not recorded @both-rates', async ({
  app,
  speakers,
}) => {
  await app.launchApp();
  await openPadEditor(app, 5);
  await importFile(app, 'Low.wav', RECORDABLE_WAV);
  await app.pressButton('Done');
  await openPadEditor(app, 6);
  await importFile(app, 'High.ogg', readEncodedTone('ogg'));
  await app.pressButton('Done');
  await expect(app.getPad(6)).toContainText('play-only');

  await app.pressButton('Record');
  const liveAudio = await speakers.captureOutput(800, async () => {
    await app.tapPad(5);
    await app.tapPad(6);
    await expect(app.toast).toHaveText('Pad 6 is play-only');
  });
  await app.pressButton('Stop');
  await expect.poll(() => app.readStoredRecords('sequences')).toMatchObject([{ layers: [{}] }]);
  const [{ lengthMs }] = await app.readStoredRecords('sequences');
  const playback = await speakers.captureOutput(lengthMs + 500, () => app.pressButton('Play'));

  const rateHz = speakers.outputRateHz;
  expect(measureLoudestToneDb(liveAudio, ENCODED_TONE_HZ, rateHz)).toBeGreaterThan(AUDIBLE_DB);
  expect(measureLoudestToneDb(playback, WAV_TONE_HZ, rateHz)).toBeGreaterThan(AUDIBLE_DB);
  expect(measureLoudestToneDb(playback, ENCODED_TONE_HZ, rateHz)).toBeLessThan(INAUDIBLE_DB);
});

test('acceptance 5: a 22,050 Hz mono WAV is play-only because of its rate', async ({
  app,
  page,
}) => {
  const formatChunk = buildFormatChunk({ sampleRate: 22050, channels: 1 });
  const file = buildWavFile(formatChunk, buildChunk('data', new Uint8Array(4410)));
  await app.launchApp();
  await openPadEditor(app, 1);

  await app.pickFile('Mono.wav', file, () => app.pressButton('Import'));

  await expect(app.sheet).toContainText('Play only: 22,050 Hz sample rate');
  await app.answerSheet('OK');
  await expect(app.getText('Play only: 22,050 Hz sample rate')).toBeVisible();
  await expectAccessibleScreen(page);
});

test('a file that the decoder rejects leaves nothing behind', async ({ app }) => {
  const oggWithoutCodebooks = readEncodedTone('ogg').fill(0, 200, 3000);
  await app.launchApp();
  await openPadEditor(app, 1);

  await app.pickFile('Broken.ogg', oggWithoutCodebooks, () => app.pressButton('Import'));

  await expect(app.sheet).toContainText('Unsupported or damaged file');
  expect(await app.listStoredPaths()).toEqual([]);
});

test('the chunks around the PCM of an import do not reach its export', async ({ app }) => {
  const file = buildWavFile(
    buildChunk('JUNK', 'odd'),
    buildFormatChunk({}, [0, 0]),
    buildChunk('bext', 'no pad byte').subarray(0, -1),
    buildChunk('data', RECORDABLE_WAV.subarray(WAV_HEADER_BYTES)),
    buildChunk('LIST', 'text after the audio'),
  );
  await app.launchApp();
  await openPadEditor(app, 1);
  await importFile(app, 'Odd.wav', file);
  await app.setSlider('Gain', 1);
  await app.pressButton('Done');
  await openEditor(app);
  await toggleSteps(app, 'Odd', [1]);

  const exported = decodeWav((await exportFromEditor(app)).bytes);

  const original = decodeWav(RECORDABLE_WAV);
  for (const channel of ['left', 'right'] as const) {
    const mismatchFrame = exported[channel].findIndex(
      (value, frame) => value !== (original[channel][frame] ?? 0),
    );
    expect(mismatchFrame).toBe(-1);
  }
});
