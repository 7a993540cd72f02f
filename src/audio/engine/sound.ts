import type { Sample } from '@/src/storage/records/sample';
import { countSampleFrames } from '@/src/synth/resample/resampleSpecs';
import { SAMPLE_RATE_HZ, type StereoAudio } from '@/src/synth/stereoAudio';

/** A longer sample is played in chunks, because a source node copies its whole buffer. */
const MAX_UNCHUNKED_FRAMES = 15 * SAMPLE_RATE_HZ;

/** Whole seconds, so that a chunk has a whole number of frames at every output rate. */
export const CHUNK_SECONDS = 2;

/** Audio that exists only in memory. As with a sample, `id` must always mean the same audio. */
export type RenderedSound = { id: string; audio: StereoAudio };

export type Sound = Sample | RenderedSound;

export function isRenderedSound(sound: Sound): sound is RenderedSound {
  return 'audio' in sound;
}

/** Returns the length in frames at `SAMPLE_RATE_HZ`, whatever the rate of the file. */
export function getSoundFrameCount(sound: Sound): number {
  return isRenderedSound(sound) ? sound.audio.left.length : countSampleFrames(sound);
}

export function isChunkedSound(sound: Sound): boolean {
  return isRenderedSound(sound) || getSoundFrameCount(sound) > MAX_UNCHUNKED_FRAMES;
}

/** Returns the length of every chunk but the last. A short sample is a single chunk. */
export function getChunkFrameCount(sound: Sound): number {
  return isChunkedSound(sound) ? CHUNK_SECONDS * SAMPLE_RATE_HZ : getSoundFrameCount(sound);
}

export function getChunkIndex(sound: Sound, sampleFrame: number): number {
  return Math.floor(sampleFrame / getChunkFrameCount(sound));
}
