export type OutputBuffer = {
  readonly length: number;
  readonly numberOfChannels: number;
  getChannelData(channelIndex: number): Float32Array;
};

export type OutputNode = {
  connect(destination: OutputNode): unknown;
  disconnect(): void;
};

export type OutputParam = {
  setValueAtTime(value: number, seconds: number): unknown;
  linearRampToValueAtTime(value: number, seconds: number): unknown;
  cancelScheduledValues(seconds: number): unknown;
};

export type OutputGain = OutputNode & { readonly gain: OutputParam };

export type OutputSource = OutputNode & {
  buffer: OutputBuffer | null;
  loop: boolean;
  loopEnd: number;
  start(seconds: number, offsetSeconds: number): void;
  stop(seconds: number): void;
};

/** The part of react-native-audio-api's `AudioContext` that the engine uses. */
export type OutputContext = {
  readonly sampleRate: number;
  readonly currentTime: number;
  readonly state: 'running' | 'suspended' | 'closed';
  readonly destination: OutputNode;
  createBuffer(channelCount: number, frameCount: number, sampleRate: number): OutputBuffer;
  createBufferSource(): OutputSource;
  createGain(): OutputGain;
  createWaveShaper(): OutputNode & { curve: Float32Array | null };
  resume(): Promise<void>;
  suspend(): Promise<void>;
};

/** The platform's audio: one context at the device's rate, its decoder and its session. */
export type AudioOutput = {
  context: OutputContext;
  /** `file` must hold exactly the bytes of the file. It may be detached. */
  decodeAudioData(file: ArrayBuffer, sampleRate: number): Promise<OutputBuffer>;
  /** Takes or gives up the iOS audio session and the Android audio focus. */
  setSessionActive(isActive: boolean): Promise<void>;
  /** Reports a call, an alarm, lost audio focus and unplugged headphones. */
  addInterruptionListener(listener: () => void): void;
};
