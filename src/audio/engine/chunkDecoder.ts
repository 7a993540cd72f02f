import { BYTES_PER_FRAME, encodePcm, getPcmBytes, type Pcm } from '@/src/audio/pcm';
import { openPcmReader } from '@/src/audio/pcmReader';
import { createWavHeader, WAV_HEADER_BYTES } from '@/src/audio/wav';
import type { Sample } from '@/src/storage/records/sample';
import type { SampleFiles } from '@/src/storage/sampleFiles';
import { SAMPLE_RATE_HZ, type StereoAudio } from '@/src/synth/stereoAudio';

import type { OutputBuffer } from './audioOutput';
import { decodeChannels, decodeSampleFile } from './fileDecoding';
import { CHUNK_SECONDS, isChunkedSound, isRenderedSound, type Sound } from './sound';
import type { DecoderDependencies, Transcoder } from './transcoder';

/**
 * Decoded on both sides of a chunk and then dropped, so that the resampler has settled at the
 * seams. It is a whole number of frames at every common rate.
 */
const OVERLAP_SECONDS = 0.02;

export type ChunkDecoder = (sound: Sound, chunkIndex: number) => Promise<OutputBuffer>;

type PcmSource = {
  sampleRate: number;
  frameCount: number;
  readRange(startFrame: number, endFrame: number): Promise<Pcm>;
};

/** A phone ignores a buffer's own rate, so all audio passes through the decoder's resampler. */
export function createChunkDecoder(
  { output, sampleFiles }: DecoderDependencies,
  transcoder: Transcoder,
): ChunkDecoder {
  const { context } = output;

  /** Pads with silence if the channels are shorter than `frameCount`. */
  function createBuffer(channels: Float32Array[], frameCount: number): OutputBuffer {
    const buffer = context.createBuffer(2, Math.max(1, frameCount), context.sampleRate);
    channels.forEach((channel, channelIndex) => {
      buffer.getChannelData(channelIndex).set(channel.subarray(0, frameCount));
    });
    return buffer;
  }

  async function decodeRange(
    source: PcmSource,
    startFrame: number,
    endFrame: number,
  ): Promise<OutputBuffer> {
    const overlapFrames = Math.round(OVERLAP_SECONDS * source.sampleRate);
    const file = await createWavFile(source, startFrame - overlapFrames, endFrame + overlapFrames);
    const channels = await decodeChannels(output, file, context.sampleRate);
    const rateRatio = context.sampleRate / source.sampleRate;
    return createBuffer(
      channels.map((channel) => channel.subarray(Math.round(overlapFrames * rateRatio))),
      Math.round((endFrame - startFrame) * rateRatio),
    );
  }

  function decodeChunk(source: PcmSource, chunkIndex: number): Promise<OutputBuffer> {
    const chunkFrames = CHUNK_SECONDS * source.sampleRate;
    const startFrame = Math.min(chunkIndex * chunkFrames, source.frameCount);
    return decodeRange(source, startFrame, Math.min(startFrame + chunkFrames, source.frameCount));
  }

  return async (sound, chunkIndex) => {
    if (isRenderedSound(sound)) {
      return decodeChunk(createMemorySource(sound.audio), chunkIndex);
    }
    if (isChunkedSound(sound)) {
      const pcmSample = sound.recordable ? sound : await transcoder.transcodeSample(sound);
      return decodeChunk(createFileSource(sampleFiles, pcmSample), chunkIndex);
    }
    if (sound.recordable) {
      return decodeRange(createFileSource(sampleFiles, sound), 0, sound.frameCount);
    }
    const { left, right } = await decodeSampleFile(output, sampleFiles, sound, context.sampleRate);
    return createBuffer([left, right], left.length);
  };
}

function createMemorySource({ left, right }: StereoAudio): PcmSource {
  return {
    sampleRate: SAMPLE_RATE_HZ,
    frameCount: left.length,
    readRange: async (startFrame, endFrame) =>
      encodePcm({
        left: left.subarray(startFrame, endFrame),
        right: right.subarray(startFrame, endFrame),
      }),
  };
}

function createFileSource(sampleFiles: SampleFiles, sample: Sample): PcmSource {
  return {
    sampleRate: sample.sampleRate,
    frameCount: sample.frameCount,
    async readRange(startFrame, endFrame) {
      const reader = await openPcmReader(sampleFiles, sample);
      try {
        return await reader.readFrames(startFrame, endFrame - startFrame);
      } finally {
        await reader.close();
      }
    },
  };
}

/** The frames of the range that lie outside `source` are silent. */
async function createWavFile(
  source: PcmSource,
  startFrame: number,
  endFrame: number,
): Promise<ArrayBuffer> {
  const frameCount = endFrame - startFrame;
  const firstFrame = Math.max(0, startFrame);
  const pcm = await source.readRange(firstFrame, Math.min(endFrame, source.frameCount));
  const file = new Uint8Array(WAV_HEADER_BYTES + frameCount * BYTES_PER_FRAME);
  file.set(createWavHeader(frameCount, source.sampleRate));
  file.set(getPcmBytes(pcm), WAV_HEADER_BYTES + (firstFrame - startFrame) * BYTES_PER_FRAME);
  return file.buffer;
}
