import { UserFacingError } from '@/src/utils/errors';

import { SAMPLE_RATE_HZ } from '../stereoAudio';

const MAX_IN_MEMORY_MINUTES = 2;

/** One copy of this much audio takes 42 MB, and a tool holds up to three. */
export const MAX_IN_MEMORY_FRAMES = MAX_IN_MEMORY_MINUTES * 60 * SAMPLE_RATE_HZ;

/** Call it before allocating. `advice` tells the user how to get under the limit. */
export function assertFitsInMemory(frameCount: number, advice: string): void {
  if (frameCount > MAX_IN_MEMORY_FRAMES) {
    throw new UserFacingError('This sound is too long', {
      detail: `The limit is ${MAX_IN_MEMORY_MINUTES} minutes. ${advice}`,
    });
  }
}
