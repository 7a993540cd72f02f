import type { ByteWriter } from '@/src/storage/fileStore';
import type { TaskOptions } from '@/src/utils/job';

import { getPcmBytes } from '../pcm';
import { createWavHeader } from '../wav';
import { getMixFrameCount, type MixRequest } from './mixRequest';
import { streamMix } from './streamMix';

/** The caller closes `output`, and deletes what was written if this rejects. */
export async function writeMixWav(
  request: MixRequest,
  output: Pick<ByteWriter, 'writeBytes'>,
  options?: TaskOptions,
): Promise<void> {
  await output.writeBytes(createWavHeader(getMixFrameCount(request)));
  await streamMix(request, (block) => output.writeBytes(getPcmBytes(block)), options);
}
