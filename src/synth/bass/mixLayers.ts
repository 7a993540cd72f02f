import type { Job } from '@/src/utils/job';

import { createBiquadFilter } from '../blocks/biquadFilter';
import { applyFadeOut } from '../blocks/fades';
import { processInSlices } from '../blocks/processor';
import { convertMsToFrames } from '../musicalTime';
import { createStereoAudio, SAMPLE_RATE_HZ, type StereoAudio } from '../stereoAudio';
import { readInterpolated } from './combFilter';
import type { BassLayers } from './renderVoice';

const CHORUS_DELAY_FRAMES = convertMsToFrames(8);
const CHORUS_DEPTH_FRAMES = convertMsToFrames(1.5);
const CHORUS_RATE_HZ = 0.7;
const SIDE_LOW_CUT_HZ = 300;
const END_FADE_FRAMES = convertMsToFrames(4);

/** The clipper is linear up to the knee, and approaches the ceiling (-0.5 dBFS) above it. */
const CLIP_KNEE = 0.7;
const CLIP_CEILING = 0.944;

/**
 * Sums the layers in the centre, with a chorus of the mid layer as the side signal. The side
 * cancels in mono, so a phone's speaker plays the bass without comb filtering.
 */
export function* mixLayers(layers: BassLayers, width: number): Job<StereoAudio> {
  const audio = createStereoAudio(layers.mid.length);
  const side = new Float32Array(layers.mid.length);
  const applyLowCut = createBiquadFilter({ type: 'highpass', frequencyHz: SIDE_LOW_CUT_HZ });

  yield* processInSlices(audio, ({ left, right }, startFrame, endFrame) => {
    const { mid, sub } = layers;
    writeChorus(side, mid, startFrame, endFrame);
    applyLowCut(side, startFrame, endFrame);
    for (let frame = startFrame; frame < endFrame; frame += 1) {
      const centre = mid[frame] + sub[frame];
      const difference = width * side[frame];
      left[frame] = clipSoftly(centre + difference);
      right[frame] = clipSoftly(centre - difference);
    }
  });
  applyFadeOut(audio, END_FADE_FRAMES);
  return audio;
}

function writeChorus(
  output: Float32Array,
  input: Float32Array,
  startFrame: number,
  endFrame: number,
): void {
  const { sin } = Math;
  const radiansPerFrame = (2 * Math.PI * CHORUS_RATE_HZ) / SAMPLE_RATE_HZ;
  for (let frame = startFrame; frame < endFrame; frame += 1) {
    const delayFrames = CHORUS_DELAY_FRAMES + CHORUS_DEPTH_FRAMES * sin(radiansPerFrame * frame);
    output[frame] = readInterpolated(input, frame - delayFrames);
  }
}

function clipSoftly(value: number): number {
  if (value <= CLIP_KNEE && value >= -CLIP_KNEE) {
    return value;
  }
  const knee = value > 0 ? CLIP_KNEE : -CLIP_KNEE;
  const headroom = CLIP_CEILING - CLIP_KNEE;
  return knee + headroom * Math.tanh((value - knee) / headroom);
}
