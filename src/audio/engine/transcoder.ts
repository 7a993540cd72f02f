import { BYTES_PER_FRAME, encodePcm, getPcmBytes } from '@/src/audio/pcm';
import { deleteIfExists, runInTemporaryDirectory } from '@/src/storage/fileOperations';
import type { FileStore } from '@/src/storage/fileStore';
import { requireFreeSpace } from '@/src/storage/freeSpace';
import type { Sample } from '@/src/storage/records/sample';
import type { SampleFiles } from '@/src/storage/sampleFiles';
import type { StereoAudio } from '@/src/synth/stereoAudio';
import { createCheckpoint } from '@/src/utils/job';
import { createSerialQueue } from '@/src/utils/serialQueue';

import type { AudioOutput } from './audioOutput';
import { decodeSampleFile } from './fileDecoding';

/** Holds a directory per sample id. Anything in it can be deleted, and is made again on demand. */
const CACHE_DIRECTORY = 'cache';

const BLOCK_FRAMES = 32768;

export type DecoderDependencies = {
  output: AudioOutput;
  files: FileStore;
  sampleFiles: SampleFiles;
};

/** Decodes each long play-only sample once, to 16-bit PCM on disk at the rate of the output. */
export type Transcoder = {
  /** Returns a copy of `sample` that describes the PCM file. */
  transcodeSample(sample: Sample): Promise<Sample>;
  deleteFiles(sampleId: string): Promise<void>;
};

export function createTranscoder({ output, files, sampleFiles }: DecoderDependencies): Transcoder {
  const { sampleRate } = output.context;
  // Five decoded minutes take 115 MB, so only one file is decoded at a time.
  const enqueue = createSerialQueue();

  async function createPcmFile(sample: Sample, filePath: string): Promise<void> {
    if (await files.exists(filePath)) {
      return;
    }
    await requireFreeSpace(files, (sample.durationMs / 1000) * sampleRate * BYTES_PER_FRAME);
    const audio = await decodeSampleFile(output, sampleFiles, sample, sampleRate);
    await runInTemporaryDirectory(files, async (directory) => {
      const temporaryPath = `${directory}/audio.pcm`;
      await writePcmFile(files, temporaryPath, audio);
      await files.createDirectory(getCacheDirectory(sample.id));
      await files.movePath(temporaryPath, filePath);
    });
  }

  return {
    async transcodeSample(sample) {
      const filePath = `${getCacheDirectory(sample.id)}/${sampleRate}.pcm`;
      if (!(await files.exists(filePath))) {
        await enqueue(() => createPcmFile(sample, filePath));
      }
      const frameCount = Math.floor((await files.getByteCount(filePath)) / BYTES_PER_FRAME);
      return { ...sample, source: 'made', filePath, sampleRate, frameCount, dataOffset: 0 };
    },
    deleteFiles: (sampleId) => enqueue(() => deleteIfExists(files, getCacheDirectory(sampleId))),
  };
}

function getCacheDirectory(sampleId: string): string {
  return `${CACHE_DIRECTORY}/${sampleId}`;
}

async function writePcmFile(files: FileStore, path: string, audio: StereoAudio): Promise<void> {
  const frameCount = audio.left.length;
  const passCheckpoint = createCheckpoint();
  const writer = await files.openWriter(path);
  try {
    for (let frame = 0; frame < frameCount; frame += BLOCK_FRAMES) {
      const left = audio.left.subarray(frame, frame + BLOCK_FRAMES);
      const right = audio.right.subarray(frame, frame + BLOCK_FRAMES);
      await writer.writeBytes(getPcmBytes(encodePcm({ left, right })));
      await passCheckpoint(frame / frameCount);
    }
  } finally {
    await writer.close();
  }
}
