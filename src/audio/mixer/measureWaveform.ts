import { clamp, maxBy } from 'es-toolkit';

import type { Sample, SampleMap } from '@/src/storage/records/sample';
import type { FrameRange } from '@/src/synth/frameRange';
import { createCheckpoint, type TaskOptions } from '@/src/utils/job';

import type { MixSource } from './mixSource';
import { createSegmentMixer } from './segmentMixer';
import { iterateSegments } from './segments';
import { getGainAt } from '../plan/envelope';
import { listVoicesInRange } from '../plan/passes';
import { getSampleFrame, getVoiceSample, type Voice, type VoicePlan } from '../plan/voice';

/** The most audio that is mixed for one peak, so the cost does not grow with the range. */
const PROBE_FRAMES = 4096;

type WaveformRequest = {
  plan: VoicePlan;
  /** Frames of the first pass, from 0 up. Frames past the plan's end are silent. */
  range: FrameRange;
  peakCount: number;
  source: MixSource;
};

type LevelEstimate = { frame: number; level: number };

/**
 * Returns the peak, from 0 to 1, of each of `peakCount` equal parts of `range`. A part longer than
 * `PROBE_FRAMES` is measured where its loudest voice is loudest.
 */
export async function measureWaveform(
  { plan, range, peakCount, source }: WaveformRequest,
  options?: TaskOptions,
): Promise<number[]> {
  const peaks: number[] = [];
  const passCheckpoint = createCheckpoint(options);
  const mixer = createSegmentMixer(source, () => passCheckpoint(peaks.length / peakCount));
  const framesPerPeak = (range.endFrame - range.startFrame) / peakCount;

  for (let peakIndex = 0; peakIndex < peakCount; peakIndex += 1) {
    const startFrame = Math.floor(range.startFrame + peakIndex * framesPerPeak);
    const endFrame = Math.ceil(range.startFrame + (peakIndex + 1) * framesPerPeak);
    const probe = chooseProbeRange(plan, { startFrame, endFrame }, source.samples);
    let peak = 0;
    for (const segment of iterateSegments({ plan, range: probe, passCount: 1 }, source.samples)) {
      await mixer.prepareSegment(segment);
      peak = Math.max(peak, mixer.measurePeak(segment, peak));
    }
    peaks.push(Math.min(1, peak));
  }
  return peaks;
}

function chooseProbeRange(plan: VoicePlan, range: FrameRange, samples: SampleMap): FrameRange {
  if (range.endFrame - range.startFrame <= PROBE_FRAMES) {
    return range;
  }
  const estimates = listVoicesInRange(plan, range, 1).map((voice) =>
    estimateLoudestFrame(voice, getVoiceSample(voice, samples), range),
  );
  const loudestFrame = maxBy(estimates, ({ level }) => level)?.frame ?? range.startFrame;
  const startFrame = clamp(loudestFrame, range.startFrame, range.endFrame - PROBE_FRAMES);
  return { startFrame, endFrame: startFrame + PROBE_FRAMES };
}

/** Goes by the thumbnail peaks of `sample`, so it reads no audio. */
function estimateLoudestFrame(voice: Voice, sample: Sample, range: FrameRange): LevelEstimate {
  const { peaks, frameCount } = sample;
  const startFrame = Math.max(voice.startFrame, range.startFrame);
  const endFrame = Math.min(voice.endFrame, range.endFrame);
  let loudest = { frame: startFrame, level: 0 };

  for (let frame = startFrame; frame < endFrame; frame += PROBE_FRAMES) {
    const position = getSampleFrame(voice, frame, frameCount) / frameCount;
    const gain = getGainAt(voice.envelope, frame - voice.startFrame);
    const level = gain * (peaks[Math.floor(position * peaks.length)] ?? 0);
    if (level > loudest.level) {
      loudest = { frame, level };
    }
  }
  return loudest;
}
