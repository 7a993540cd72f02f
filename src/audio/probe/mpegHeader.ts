export const MPEG_SYNC_BYTE = 0xff;
export const MPEG_HEADER_BYTES = 4;

const MPEG_1 = 0b11;
const MPEG_2 = 0b10;
const MPEG_2_5 = 0b00;
const LAYER_2 = 0b10;
const LAYER_3 = 0b01;
const MONO_CHANNEL_MODE = 0b11;

const SAMPLE_RATES_HZ: Partial<Record<number, number[]>> = {
  [MPEG_1]: [44100, 48000, 32000],
  [MPEG_2]: [22050, 24000, 16000],
  [MPEG_2_5]: [11025, 12000, 8000],
};

// Index 0 is the free format, whose header does not give the packet length.
const MPEG_1_LAYER_2_KBPS = [0, 32, 48, 56, 64, 80, 96, 112, 128, 160, 192, 224, 256, 320, 384];
const MPEG_1_LAYER_3_KBPS = [0, 32, 40, 48, 56, 64, 80, 96, 112, 128, 160, 192, 224, 256, 320];
const MPEG_2_KBPS = [0, 8, 16, 24, 32, 40, 48, 56, 64, 80, 96, 112, 128, 144, 160];

/** The header of an MPEG frame, called a packet here because a frame means a PCM frame. */
export type MpegHeader = {
  sampleRate: number;
  channels: number;
  /** PCM frames that the packet decodes to. */
  frameCount: number;
  /** Length of the packet, including its header. */
  byteCount: number;
};

/** Returns null unless a valid Layer II or Layer III header is at `offset`. */
export function readMpegHeader(bytes: Uint8Array, offset: number): MpegHeader | null {
  if (offset + MPEG_HEADER_BYTES > bytes.length) {
    return null;
  }
  if (bytes[offset] !== MPEG_SYNC_BYTE || bytes[offset + 1] >> 5 !== 0b111) {
    return null;
  }

  const version = (bytes[offset + 1] >> 3) & 0b11;
  const layer = (bytes[offset + 1] >> 1) & 0b11;
  const bitRateKbps = getBitRates(version, layer)[bytes[offset + 2] >> 4];
  const sampleRate = SAMPLE_RATES_HZ[version]?.[(bytes[offset + 2] >> 2) & 0b11];
  if (!bitRateKbps || !sampleRate || (layer !== LAYER_2 && layer !== LAYER_3)) {
    return null;
  }

  const frameCount = layer === LAYER_3 && version !== MPEG_1 ? 576 : 1152;
  const bytesPerSecond = (bitRateKbps * 1000) / 8;
  const padByteCount = (bytes[offset + 2] >> 1) & 1;
  return {
    sampleRate,
    channels: bytes[offset + 3] >> 6 === MONO_CHANNEL_MODE ? 1 : 2,
    frameCount,
    byteCount: Math.floor((frameCount * bytesPerSecond) / sampleRate) + padByteCount,
  };
}

function getBitRates(version: number, layer: number): number[] {
  if (version !== MPEG_1) {
    return MPEG_2_KBPS;
  }
  return layer === LAYER_2 ? MPEG_1_LAYER_2_KBPS : MPEG_1_LAYER_3_KBPS;
}
