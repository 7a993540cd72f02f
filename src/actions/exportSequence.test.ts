import { range } from 'es-toolkit';
import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { decodePcm } from '@/src/audio/pcm';
import { CONFIRMED } from '@/src/state/dialogStore';
import { EXPORTS_DIRECTORY, getFileName } from '@/src/storage/paths';
import type { Sequence } from '@/src/storage/records/sequence';
import { buildPad, buildSequence } from '@/test/fixtures/records';
import { createRampPcm } from '@/test/fixtures/sampleKit';
import { buildStoredSample, decodeWav, type StoredLibrary } from '@/test/fixtures/storedLibrary';
import {
  answerDialog,
  launchTestApp,
  relaunchTestApp,
  type TestApp,
} from '@/test/fixtures/testApp';

import { deleteExport } from './deleteExport';
import { exportSequence } from './exportSequence';
import { shareExport } from './shareExport';

const RAMP = buildStoredSample(decodePcm(createRampPcm(2000)), { name: 'Ramp' });
const SETTINGS = { startMs: 0, endMs: 1000, loopCount: 1 };

function launchWithSequence(overrides: Partial<Sequence> = {}, extraContents: StoredLibrary = {}) {
  const sequence = buildSequence({ id: 'beat', lengthMs: 4000, ...overrides });
  return launchTestApp({ samples: [RAMP], sequences: [sequence], ...extraContents });
}

async function launchWithExport(library?: StoredLibrary) {
  const app = await launchWithSequence({}, library);
  await exportSequence(app, 'beat', SETTINGS);
  return { app, record: app.exports.listRecords()[0] };
}

function listExportFiles(app: TestApp) {
  return app.services.files.listFilePaths().filter((path) => path.startsWith(EXPORTS_DIRECTORY));
}

async function assertExportFails(app: TestApp, expectedTitle: string, settings = SETTINGS) {
  assert.equal((await exportSequence(app, 'beat', settings)).status, 'failed');
  assert.equal((await answerDialog(app, null)).title, expectedTitle);
  assert.deepEqual(listExportFiles(app), []);
}

async function countExportMutations() {
  const app = await launchWithSequence();
  const { status } = app.services.files;
  const initialCount = status.mutationCount;
  await exportSequence(app, 'beat', SETTINGS);
  return status.mutationCount - initialCount;
}

describe('exportSequence', () => {
  test('1 to 3 s with Loop ×4 shares a WAV file of 8 s', async () => {
    const app = await launchWithSequence();
    await exportSequence(app, 'beat', { startMs: 1000, endMs: 3000, loopCount: 4 });

    assert.equal(decodeWav(app.services.calls.sharedFiles[0].bytes).left.length, 352_800);
    assert.equal(app.exports.listRecords()[0].durationMs, 8000);
  });

  test('two exports of "Drop 1/2 [VIP] 🔊" keep two playable files', async () => {
    const app = await launchWithSequence({ name: 'Drop 1/2 [VIP] 🔊' });
    await exportSequence(app, 'beat', SETTINGS);
    await exportSequence(app, 'beat', SETTINGS);

    const paths = listExportFiles(app).filter((path) => path.endsWith('.wav'));
    assert.equal(paths.length, 2);
    for (const path of paths) {
      assert.match(getFileName(path), /^Drop 1-2 -VIP- 🔊-\d{8}-\d{4}\.wav$/);
      assert.equal(decodeWav(await app.services.files.readBytes(path)).left.length, 44_100);
    }
  });

  test('the sample, gain and mode now on the pad do not change the bytes', async () => {
    const original = await launchWithExport();
    const edited = await launchWithExport({ pads: [buildPad({ gain: 0.2, mode: 'hold' })] });
    assert.deepEqual(
      edited.app.services.calls.sharedFiles[0].bytes,
      original.app.services.calls.sharedFiles[0].bytes,
    );
  });

  test('it needs twice the size of the audio to be free', async () => {
    const app = await launchWithSequence();
    app.services.files.status.freeByteCount = 2 * 176_400 - 1;
    await assertExportFails(app, 'Not enough storage');
  });

  test('it refuses more than a WAV file can hold', async () => {
    const app = await launchWithSequence({ lengthMs: 3_600_000 });
    const settings = { startMs: 0, endMs: 3_600_000, loopCount: 7 };
    await assertExportFails(app, 'This export is too large', settings);
  });

  for (const overrides of [{ endMs: 99 }, { loopCount: 0 }, { loopCount: 17 }]) {
    test(`it refuses ${JSON.stringify(overrides)}`, async () => {
      const app = await launchWithSequence();
      await assertExportFails(app, 'This selection can’t be used', { ...SETTINGS, ...overrides });
    });
  }

  test('it reports a sample that is not in the library', async () => {
    const app = await launchWithSequence();
    await app.samples.deleteRecords([RAMP.sample.id]);
    await assertExportFails(app, 'This sequence is missing 1 sound');
  });

  test('it names a sample whose audio file is missing', async () => {
    const app = await launchWithSequence();
    await app.services.files.deletePath(RAMP.sample.filePath);
    await assertExportFails(app, 'The audio for “Ramp” is missing or damaged');
  });

  test('Cancel leaves no file and no open handle', async () => {
    const app = await launchWithSequence();
    app.tasks.subscribe(({ tasks }) => tasks[0]?.controller.abort());

    assert.equal((await exportSequence(app, 'beat', SETTINGS)).status, 'cancelled');
    assert.deepEqual(listExportFiles(app), []);
    assert.equal(app.services.files.status.openHandleCount, 0);
  });

  test('a disk that fills up during the audio leaves no file', async () => {
    const app = await launchWithSequence();
    app.services.files.injectFault('diskFull', 4);
    await assertExportFails(app, 'Not enough storage');
  });

  test('after a kill at any step, the export is either whole or absent', async () => {
    for (const mutationIndex of range(await countExportMutations())) {
      const killedApp = await launchWithSequence();
      killedApp.services.files.injectFault('kill', mutationIndex);
      await exportSequence(killedApp, 'beat', SETTINGS);

      const app = await relaunchTestApp(killedApp);
      const records = app.exports.listRecords();
      assert.equal(listExportFiles(app).length, 2 * records.length);
      for (const { filePath } of records) {
        assert.equal(await app.services.files.getByteCount(filePath), 176_444);
      }
    }
  });
});

describe('shareExport', () => {
  test('an export can be shared after its sequence is deleted', async () => {
    const { app, record } = await launchWithExport();
    await app.sequences.deleteRecords(['beat']);
    const relaunchedApp = await relaunchTestApp(app);

    await shareExport(relaunchedApp, record);
    assert.deepEqual(relaunchedApp.services.calls.sharedFiles, app.services.calls.sharedFiles);
  });

  test('a missing file is reported by name', async () => {
    const { app, record } = await launchWithExport();
    await app.services.files.deletePath(record.filePath);

    await shareExport(app, record);
    assert.match((await answerDialog(app, null)).title, /^“Sequence 1-.+\.wav” is missing$/);
  });
});

describe('deleteExport', () => {
  test('confirming deletes the record and the audio', async () => {
    const { app, record } = await launchWithExport();
    await Promise.all([deleteExport(app, record), answerDialog(app, CONFIRMED)]);
    assert.deepEqual(listExportFiles(app), []);
  });

  test('dismissing keeps the export', async () => {
    const { app, record } = await launchWithExport();
    await Promise.all([deleteExport(app, record), answerDialog(app, null)]);
    assert.deepEqual(app.exports.listRecords(), [record]);
  });
});
