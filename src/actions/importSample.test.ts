import assert from 'node:assert/strict';
import { test } from 'node:test';

import { encodeWav } from '@/src/audio/wav';
import { getPads } from '@/src/state/currentPads';
import { DEFAULT_PACK } from '@/src/storage/builtInLibrary';
import {
  buildId3Tag,
  buildSilentMp3,
  joinBytes,
  MPEG_PACKET_FRAMES,
} from '@/test/fixtures/audioContainers';
import { readEncodedTone } from '@/test/fixtures/audioFiles';
import { buildStoredSample } from '@/test/fixtures/storedLibrary';
import {
  answerDialog,
  launchTestApp,
  relaunchTestApp,
  type TestApp,
} from '@/test/fixtures/testApp';
import { buildSignal, buildSine } from '@/test/fixtures/testSignals';

import { importSample } from './importSample';

const PAD_INDEX = 4;
const MAX_FILE_BYTES = 50 * 1024 * 1024;
const TONE = buildSine(440, { frameCount: 4410 });
const TONE_WAV = encodeWav(TONE);

/** Returns the dialog that reports the result or the failure. */
async function importBytes(app: TestApp, bytes: Uint8Array, fileName = 'Tone.wav') {
  app.services.filesToPick.push({ fileName, bytes });
  const [, dialog] = await Promise.all([importSample(app, PAD_INDEX), answerDialog(app, null)]);
  return dialog;
}

function getPadSample(app: TestApp) {
  return app.samples.getRecord(getPads(app)[PAD_INDEX].sampleId)!;
}

function assertNothingImported(app: TestApp) {
  assert.deepEqual(app.services.files.listFilePaths(), []);
  assert.deepEqual(getPads(app), DEFAULT_PACK.pads);
}

test('shows the result before it assigns the sample', async () => {
  const app = await launchTestApp();
  app.services.filesToPick.push({ fileName: 'Tone.wav', bytes: TONE_WAV });
  const padNamesWhileShown: string[] = [];
  app.dialogs.subscribe(() => padNamesWhileShown.push(getPadSample(app).name));

  const [, dialog] = await Promise.all([importSample(app, PAD_INDEX), answerDialog(app, null)]);

  assert.equal(dialog.title, 'Recordable');
  assert.notEqual(padNamesWhileShown[0], 'Tone');
  assert.equal(getPadSample(app).name, 'Tone');
});

test('keeps the file and the assignment across a relaunch', async () => {
  const app = await launchTestApp();
  await importBytes(app, TONE_WAV);
  await app.writer.flushUpdates();

  const relaunched = await relaunchTestApp(app);

  assert.deepEqual(
    await relaunched.services.sampleFiles.readBytes(getPadSample(relaunched)),
    TONE_WAV,
  );
});

test('takes the format from the content, not from the extension', async () => {
  const dialog = await importBytes(await launchTestApp(), readEncodedTone('ogg'), 'Tone.wav');
  assert.equal(dialog.title, 'Play only: OGG format');
});

test('draws the waveform of PCM that starts at an odd offset', async () => {
  const app = await launchTestApp();
  const wav = encodeWav(buildSignal(96_000, (frame) => (frame < 48_000 ? 1 : 0)));

  await importBytes(app, joinBytes(buildId3Tag('odd'), wav));

  const { peaks } = getPadSample(app);
  assert.deepEqual([peaks[0], peaks[47], peaks[48], peaks[95]], [99, 99, 0, 0]);
});

const NAMES_BY_FILE_NAME = {
  'Drop [VIP] v1.2.WAV': 'Drop [VIP] v1.2',
  'Cafe\u0301.mp3': 'Café',
  '.wav': 'Imported sample',
  [`${'🔊'.repeat(41)}.ogg`]: '🔊'.repeat(40),
};

for (const [fileName, expectedName] of Object.entries(NAMES_BY_FILE_NAME)) {
  test(`names the sample from ${fileName}`, async () => {
    const app = await launchTestApp();
    await importBytes(app, TONE_WAV, fileName);
    assert.equal(getPadSample(app).name, expectedName);
  });
}

test('reuses the sample that has the same content', async () => {
  const app = await launchTestApp({ samples: [buildStoredSample(TONE, { id: 'existing' })] });
  await importBytes(app, TONE_WAV, 'Another name.wav');
  assert.equal(getPadSample(app).id, 'existing');
});

test('restores the missing audio of the sample that has the same content', async () => {
  const stored = buildStoredSample(TONE);
  const firstApp = await launchTestApp({ samples: [stored] });
  await firstApp.services.files.deletePath(stored.sample.filePath);
  const app = await relaunchTestApp(firstApp);

  await importBytes(app, TONE_WAV);

  assert.deepEqual(await app.services.sampleFiles.readBytes(stored.sample), TONE_WAV);
  assert.deepEqual(app.launch.getState().missingAudioIds, []);
});

test('accepts a file of exactly 50 MB', async () => {
  const bytes = joinBytes(TONE_WAV, new Uint8Array(MAX_FILE_BYTES - TONE_WAV.length));
  assert.equal((await importBytes(await launchTestApp(), bytes)).title, 'Recordable');
});

test('rejects a file over 50 MB without reading it', async (context) => {
  const app = await launchTestApp();
  const readBytes = context.mock.method(app.services.files, 'readBytes');

  const dialog = await importBytes(app, new Uint8Array(MAX_FILE_BYTES + 1));

  assert.equal(dialog.title, 'That file is too large');
  assert.equal(readBytes.mock.callCount(), 0);
  assertNothingImported(app);
});

test('rejects a file over 10 minutes without decoding it', async (context) => {
  const app = await launchTestApp();
  const decodeSample = context.mock.method(app.services.engine, 'decodeSample');

  const dialog = await importBytes(
    app,
    buildSilentMp3(Math.ceil((601 * 44100) / MPEG_PACKET_FRAMES)),
  );

  assert.equal(dialog.title, 'That file is too long');
  assert.equal(decodeSample.mock.callCount(), 0);
  assertNothingImported(app);
});

test('rejects a file that is not audio', async () => {
  const app = await launchTestApp();
  assert.equal(
    (await importBytes(app, joinBytes('Not audio'))).title,
    'Unsupported or damaged file',
  );
  assertNothingImported(app);
});

test('rejects a file that passes the probe but fails to decode', async () => {
  const app = await launchTestApp();
  app.services.engine.decodeSample = () => Promise.reject(new Error('Invalid codebook'));

  assert.equal(
    (await importBytes(app, readEncodedTone('ogg'))).title,
    'Unsupported or damaged file',
  );
  assertNothingImported(app);
});

test('leaves nothing behind when it is cancelled during decoding', async () => {
  const app = await launchTestApp();
  app.services.filesToPick.push({ fileName: 'Tone.ogg', bytes: readEncodedTone('ogg') });
  app.services.engine.decodeSample = async () => {
    app.tasks.getState().tasks[0].controller.abort();
    return TONE;
  };

  assert.equal((await importSample(app, PAD_INDEX)).status, 'cancelled');
  assertNothingImported(app);
});

test('leaves nothing behind when the disk fills before the record is written', async () => {
  const app = await launchTestApp();
  app.tasks.subscribe(() => app.services.files.injectFault('diskFull'));

  assert.equal((await importBytes(app, TONE_WAV)).title, 'Not enough storage');
  assertNothingImported(app);
});

test('offers to browse all audio after the picker is cancelled', async () => {
  const app = await launchTestApp();
  await importSample(app, PAD_INDEX);
  app.services.filesToPick.push({ fileName: 'Tone.wav', bytes: TONE_WAV });

  app.toasts.getState().toast!.action!.onPress();
  await answerDialog(app, null);

  assert.deepEqual(app.services.calls.pickerMimeTypes[1], ['audio/*']);
});
