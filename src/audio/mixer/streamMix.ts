import { SAMPLE_RATE_HZ } from '@/src/synth/stereoAudio';
import { createCheckpoint, type TaskOptions } from '@/src/utils/job';

import { CHANNEL_COUNT, type Pcm } from '../pcm';
import { getMixFrameCount, requireAllSamples, type MixRequest } from './mixRequest';
import { createPassMixer, type BlockWriter } from './passMixer';
import { cutPlan } from '../plan/cutPlan';
import { isSteadyPass } from '../plan/passes';

/** 10.6 MB. A longer pass is mixed each time, so that memory stays bounded. */
const MAX_REUSED_PASS_FRAMES = 60 * SAMPLE_RATE_HZ;

/** Passes the clipped mix to `writeBlock` in order. */
export async function streamMix(
  request: MixRequest,
  writeBlock: BlockWriter,
  options?: TaskOptions,
): Promise<void> {
  const { source, loopCount: passCount } = request;
  requireAllSamples(request.plan);
  const plan = cutPlan(request.plan, request.range, source.samples);
  const totalValueCount = getMixFrameCount(request) * CHANNEL_COUNT;
  let writtenValueCount = 0;

  const passCheckpoint = createCheckpoint(options);
  const reportProgress = (): Promise<void> => passCheckpoint(writtenValueCount / totalValueCount);
  const mixPass = createPassMixer({ plan, passCount, source }, reportProgress);
  const steadyBlocks: Pcm[] = [];

  async function emitBlock(block: Pcm): Promise<void> {
    await reportProgress();
    await writeBlock(block);
    writtenValueCount += block.length;
  }

  async function emitSteadyPass(passIndex: number): Promise<void> {
    if (steadyBlocks.length === 0) {
      await mixPass(passIndex, (block) => void steadyBlocks.push(block.slice()));
    }
    for (const block of steadyBlocks) {
      await emitBlock(block);
    }
  }

  for (let passIndex = 0; passIndex < passCount; passIndex += 1) {
    if (plan.lengthFrames <= MAX_REUSED_PASS_FRAMES && isSteadyPass(plan, passIndex, passCount)) {
      await emitSteadyPass(passIndex);
    } else {
      await mixPass(passIndex, emitBlock);
    }
  }
}

/** Holds the whole mix, at 10.6 MB a minute, so limit the range first. */
export async function mixToMemory(request: MixRequest, options?: TaskOptions): Promise<Pcm> {
  const pcm = new Int16Array(getMixFrameCount(request) * CHANNEL_COUNT);
  let valueCount = 0;
  const appendBlock = (block: Pcm): void => {
    pcm.set(block, valueCount);
    valueCount += block.length;
  };
  await streamMix(request, appendBlock, options);
  return pcm;
}
