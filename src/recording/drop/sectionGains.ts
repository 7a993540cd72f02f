import type { MixRequest } from '@/src/audio/mixer/mixRequest';
import type { MixSource } from '@/src/audio/mixer/mixSource';
import { streamMix } from '@/src/audio/mixer/streamMix';
import type { Pcm } from '@/src/audio/pcm';
import { planSequence } from '@/src/audio/plan/planSequence';
import { convertDbToGain } from '@/src/synth/blocks/decibels';
import { convertBeatsToFrames } from '@/src/synth/musicalTime';
import { createSubtaskOptions, type TaskOptions } from '@/src/utils/job';

import type { BarLoop } from './readLoop';
import { BUILD, DROP, INTRO, type BeatRange } from './trackForm';

/** The highest RMS levels relative to the drop, whose sub-bass a phone's speaker does not play. */
const MAX_INTRO_LEVEL_DB = -8;
const MAX_BUILD_LEVEL_DB = -4.5;

/** Low enough that clipping does not distort the measurement. */
const MEASUREMENT_VOLUME = 1 / 8;

/** Odd, so that the values read alternate between the two channels. */
const VALUE_STRIDE = 31;

/** Returns the gains, at most 1, that keep the intro and the build of `track` below its drop. */
export async function measureSectionGains(
  track: BarLoop,
  source: MixSource,
  options: TaskOptions,
): Promise<{ introGain: number; buildGain: number }> {
  const plan = planSequence({ ...track, volume: MEASUREMENT_VOLUME }, source.samples);

  function measureSection({ startBeat, endBeat }: BeatRange): Promise<number> {
    const range = {
      startFrame: convertBeatsToFrames(startBeat, track.bpm),
      endFrame: convertBeatsToFrames(endBeat, track.bpm),
    };
    return measureRms(
      { plan, range, source, loopCount: 1 },
      createSubtaskOptions(options, startBeat / DROP.endBeat, endBeat / DROP.endBeat),
    );
  }

  const introRms = await measureSection(INTRO);
  const buildRms = await measureSection(BUILD);
  const dropRms = await measureSection(DROP);
  return {
    introGain: getLimitingGain(introRms, dropRms * convertDbToGain(MAX_INTRO_LEVEL_DB)),
    buildGain: getLimitingGain(buildRms, dropRms * convertDbToGain(MAX_BUILD_LEVEL_DB)),
  };
}

function getLimitingGain(rms: number, maxRms: number): number {
  return rms > maxRms ? maxRms / rms : 1;
}

async function measureRms(request: MixRequest, options: TaskOptions): Promise<number> {
  let squareSum = 0;
  let valueCount = 0;
  function addBlock(block: Pcm): void {
    for (let index = 0; index < block.length; index += VALUE_STRIDE) {
      squareSum += block[index] * block[index];
      valueCount += 1;
    }
  }
  await streamMix(request, addBlock, options);
  return Math.sqrt(squareSum / valueCount);
}
