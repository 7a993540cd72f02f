/** The rate of every recordable sample, of the voice plan and of every export. */
export const SAMPLE_RATE_HZ = 44100;

/** Two channels of equal length at `SAMPLE_RATE_HZ`, with full scale at ±1. */
export type StereoAudio = { left: Float32Array; right: Float32Array };

export function createStereoAudio(frameCount: number): StereoAudio {
  return { left: new Float32Array(frameCount), right: new Float32Array(frameCount) };
}
