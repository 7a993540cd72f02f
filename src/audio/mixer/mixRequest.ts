import { MAX_LOOP_COUNT } from '@/src/storage/records/exportRecord';
import type { Sequence } from '@/src/storage/records/sequence';
import type { FrameRange } from '@/src/synth/frameRange';
import { UserFacingError } from '@/src/utils/errors';
import { formatCount } from '@/src/utils/formatters';

import type { MixSource } from './mixSource';
import { planSequence } from '../plan/planSequence';
import { resolveSelection, validateSelection, type Selection } from '../plan/selection';
import type { VoicePlan } from '../plan/voice';

export type MixSettings = Selection & { loopCount: number };

export type MixRequest = {
  plan: VoicePlan;
  /** A non-empty range within the plan's length. */
  range: FrameRange;
  loopCount: number;
  source: MixSource;
};

/** Throws `UserFacingError` if `settings` do not suit `sequence`. */
export function createMixRequest(
  sequence: Sequence,
  settings: MixSettings,
  source: MixSource,
): MixRequest {
  const { loopCount } = settings;
  const problem = validateSelection(settings, sequence.lengthMs) ?? validateLoopCount(loopCount);
  if (problem !== null) {
    throw new UserFacingError('This selection can’t be used', { detail: `${problem}.` });
  }
  const plan = planSequence(sequence, source.samples);
  return { plan, range: resolveSelection(settings, sequence), loopCount, source };
}

export function getMixFrameCount({
  range,
  loopCount,
}: Pick<MixRequest, 'range' | 'loopCount'>): number {
  return (range.endFrame - range.startFrame) * loopCount;
}

export function requireAllSamples({ missingSampleIds }: VoicePlan): void {
  if (missingSampleIds.length > 0) {
    const soundCount = formatCount(missingSampleIds.length, 'sound');
    throw new UserFacingError(`This sequence is missing ${soundCount}`, {
      detail: 'Mute or delete the layers whose sounds are no longer in the library.',
      cause: new Error(`Missing sample ids: ${missingSampleIds.join(', ')}`),
    });
  }
}

function validateLoopCount(loopCount: number): string | null {
  const isValid = Number.isInteger(loopCount) && loopCount >= 1 && loopCount <= MAX_LOOP_COUNT;
  return isValid ? null : `Choose from 1 to ${MAX_LOOP_COUNT} repeats`;
}
