import type { Sample } from '@/src/storage/records/sample';
import { createMissingAudioError, type SampleFiles } from '@/src/storage/sampleFiles';
import type { StereoAudio } from '@/src/synth/stereoAudio';
import { runJob } from '@/src/utils/job';

import type { AudioOutput } from './audioOutput';
import { mixToStereo } from './mixToStereo';

/** An MP3's header frame, encoder delay and decoder delay, at the rate of the file. */
const MAX_LEAD_IN_FRAMES = 2400;

/** About -54 dBFS. */
const SILENCE_LEVEL = 0.002;

type Decoder = Pick<AudioOutput, 'decodeAudioData'>;

/** The native decoder reads its input on another thread without keeping it alive. */
const filesBeingDecoded = new Set<ArrayBuffer>();

/** Returns one array per channel. `file` may be detached. */
export async function decodeChannels(
  decoder: Decoder,
  file: ArrayBuffer,
  sampleRate: number,
): Promise<Float32Array[]> {
  filesBeingDecoded.add(file);
  try {
    const buffer = await decoder.decodeAudioData(file, sampleRate);
    return Array.from({ length: buffer.numberOfChannels }, (_, channelIndex) =>
      buffer.getChannelData(channelIndex),
    );
  } finally {
    filesBeingDecoded.delete(file);
  }
}

/** Decodes the whole of `sample` at `sampleRate`, without the lead-in of an MP3. */
export async function decodeSampleFile(
  decoder: Decoder,
  sampleFiles: SampleFiles,
  sample: Sample,
  sampleRate: number,
): Promise<StereoAudio> {
  const bytes = await sampleFiles.readBytes(sample);
  const isWholeBuffer = bytes.byteLength === bytes.buffer.byteLength;
  const { buffer } = isWholeBuffer ? bytes : bytes.slice();
  try {
    const channels = await decodeChannels(decoder, buffer, sampleRate);
    // The native clipper indexes out of range on more than two channels.
    const audio = await runJob(mixToStereo(channels));
    const rateRatio = sampleRate / sample.sampleRate;
    return sample.format === 'mp3' ? skipLeadIn(audio, MAX_LEAD_IN_FRAMES * rateRatio) : audio;
  } catch (error) {
    throw createMissingAudioError(sample, error);
  }
}

function skipLeadIn({ left, right }: StereoAudio, maxFrameCount: number): StereoAudio {
  const lastFrame = Math.min(maxFrameCount, left.length - 1);
  let frame = 0;
  while (
    frame < lastFrame &&
    Math.max(Math.abs(left[frame]), Math.abs(right[frame])) < SILENCE_LEVEL
  ) {
    frame += 1;
  }
  return { left: left.subarray(frame), right: right.subarray(frame) };
}
