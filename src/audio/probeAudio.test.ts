import fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { sampleSchema } from '@/src/storage/records/sample';
import { UserFacingError } from '@/src/utils/errors';
import {
  buildChunk,
  buildFormatChunk,
  buildId3Tag,
  buildWavFile,
  joinBytes,
} from '@/test/fixtures/audioContainers';
import { readEncodedTone } from '@/test/fixtures/audioFiles';
import { buildSample } from '@/test/fixtures/records';

import { probeAudio } from './probeAudio';

const PROPERTY_OPTIONS = { seed: 140, numRuns: 2000 };
const UNSUPPORTED_ERROR = { name: 'UserFacingError', message: 'Unsupported or damaged file' };

function buildWav(format: Parameters<typeof buildFormatChunk>[0] = {}, dataByteCount = 1764) {
  return buildWavFile(buildFormatChunk(format), buildChunk('data', new Uint8Array(dataByteCount)));
}

test('describes a 44,100 Hz 16-bit stereo WAV as recordable', () => {
  assert.deepEqual(probeAudio(buildWav()), {
    format: 'wav',
    sampleRate: 44100,
    bitDepth: 16,
    channels: 2,
    durationMs: 10,
    recordable: true,
    incompatReason: null,
    frameCount: 441,
    dataOffset: 44,
  });
});

test('describes an Ogg Vorbis file as play-only', () => {
  assert.deepEqual(probeAudio(readEncodedTone('ogg')), {
    format: 'ogg',
    sampleRate: 44100,
    bitDepth: null,
    channels: 2,
    durationMs: 500,
    recordable: false,
    incompatReason: 'OGG format',
    frameCount: 22050,
    dataOffset: null,
  });
});

const FILES_BY_REASON = {
  'MP3 format': readEncodedTone('mp3'),
  'Compressed WAV format': buildWav({ formatTag: 0x55 }),
  '22,050 Hz sample rate': buildWav({ sampleRate: 22050, bitDepth: 8, channels: 1 }),
  '24-bit depth': buildWav({ bitDepth: 24, channels: 1 }),
  '32-bit depth': buildWav({ formatTag: 3, bitDepth: 32 }),
  'Mono (1 channel)': buildWav({ channels: 1 }),
  '6 channels': buildWav({ channels: 6 }),
};

for (const [reason, file] of Object.entries(FILES_BY_REASON)) {
  test(`names the first failing property: ${reason}`, () => {
    assert.equal(probeAudio(file).incompatReason, reason);
  });
}

test('counts leading ID3 tags in dataOffset', () => {
  const tag = buildId3Tag(new Uint8Array(290));
  assert.equal(probeAudio(joinBytes(tag, tag, buildWav())).dataOffset, 644);
});

test('accepts a file whose duration rounds to 0 ms', () => {
  assert.equal(probeAudio(buildWav({}, 4)).frameCount, 1);
});

const UNSUPPORTED_FILES = {
  'an empty file': new Uint8Array(),
  text: joinBytes('This is not audio'),
  'a WAV with no frames': buildWav({}, 0),
  'a WAV with no channels': buildWav({ channels: 0 }),
  'a WAV with a sample rate of 0': buildWav({ sampleRate: 0 }),
};

for (const [description, file] of Object.entries(UNSUPPORTED_FILES)) {
  test(`rejects ${description}`, () => {
    assert.throws(() => probeAudio(file), UNSUPPORTED_ERROR);
  });
}

function assertValidOrRejected(bytes: Uint8Array) {
  let result;
  try {
    result = probeAudio(bytes);
  } catch (error) {
    assert.ok(error instanceof UserFacingError, String(error));
    return;
  }
  sampleSchema.parse(buildSample(result));
  if (result.dataOffset !== null) {
    assert.ok(result.dataOffset + result.frameCount * 4 <= bytes.length);
  }
}

const INTACT_FILES = {
  WAV: buildWavFile(buildChunk('ds64', new Uint8Array(28)), buildWav().subarray(12)),
  MP3: joinBytes(buildId3Tag('title'), readEncodedTone('mp3')),
  Ogg: readEncodedTone('ogg'),
};

for (const [formatName, file] of Object.entries(INTACT_FILES)) {
  test(`returns a valid result or rejects, for ${formatName} truncated at every length`, () => {
    for (let length = 0; length <= file.length; length += 1) {
      assertValidOrRejected(file.subarray(0, length));
    }
  });

  test(`returns a valid result or rejects, for corrupted ${formatName}`, () => {
    const offsets = fc.oneof(fc.nat(100), fc.nat(file.length - 1));
    const edits = fc.array(fc.tuple(offsets, fc.nat(255)), { minLength: 1, maxLength: 12 });
    const property = fc.property(edits, (byteEdits) => {
      const corruptedFile = file.slice();
      for (const [offset, value] of byteEdits) {
        corruptedFile[offset] = value;
      }
      assertValidOrRejected(corruptedFile);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
}
