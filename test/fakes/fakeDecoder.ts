import { PCM_FULL_SCALE } from '@/src/audio/pcm';
import { probeAudio } from '@/src/audio/probeAudio';
import { WAV_HEADER_BYTES } from '@/src/audio/wav';

const MP3_LEAD_IN_FRAMES = 1105;
const TONE_HZ = 440;

export function createFakeBuffer(channels: Float32Array[]) {
  return {
    length: channels[0].length,
    numberOfChannels: channels.length,
    getChannelData: (channelIndex: number) => channels[channelIndex],
  };
}

/**
 * Decodes 16-bit WAV. Any other valid file becomes a tone of its length, which for an MP3 follows a
 * silent lead-in. It resamples linearly, as a phone does, and detaches `file`, as a browser does.
 */
export async function decodeWithFakeDecoder(file: ArrayBuffer, outputRate: number) {
  const bytes = new Uint8Array(structuredClone(file, { transfer: [file] }));
  const { format, bitDepth, channels, frameCount, sampleRate, dataOffset } = probeAudio(bytes);
  const pcm =
    format === 'wav' && bitDepth === 16
      ? new Int16Array(bytes.buffer.slice(dataOffset ?? WAV_HEADER_BYTES), 0, frameCount * channels)
      : null;

  function getValue(frame: number, channelIndex: number) {
    if (pcm) {
      return pcm[Math.min(frame, frameCount - 1) * channels + channelIndex] / PCM_FULL_SCALE;
    }
    const toneFrame = format === 'mp3' ? frame - MP3_LEAD_IN_FRAMES : frame;
    return toneFrame < 0 ? 0 : 0.5 * Math.cos((2 * Math.PI * TONE_HZ * toneFrame) / sampleRate);
  }

  function resampleChannel(channelIndex: number) {
    const values = new Float32Array(Math.floor((frameCount * outputRate) / sampleRate));
    for (let outputFrame = 0; outputFrame < values.length; outputFrame += 1) {
      const position = (outputFrame * sampleRate) / outputRate;
      const frame = Math.floor(position);
      const value = getValue(frame, channelIndex);
      values[outputFrame] =
        value + (position - frame) * (getValue(frame + 1, channelIndex) - value);
    }
    return values;
  }

  return createFakeBuffer(Array.from({ length: channels }, (_, index) => resampleChannel(index)));
}
