import type { PadAssignment } from '@/src/storage/records/pack';
import { formatList } from '@/src/utils/formatters';

/** Explains what the choke setting of `pad` does, naming the other pads of its group. */
export function describeChoke(
  { padIndex, choke }: PadAssignment,
  pads: readonly PadAssignment[],
): string {
  if (choke === undefined) {
    return 'Hits on this pad overlap.';
  }
  if (choke === 'self') {
    return 'Each hit cuts off the one before it.';
  }

  const otherPadNumbers = pads
    .filter((pad) => pad.choke === choke && pad.padIndex !== padIndex && pad.sampleId !== null)
    .map((pad) => pad.padIndex + 1);
  if (otherPadNumbers.length === 0) {
    return `Put another pad in group ${choke}, and they cut each other off.`;
  }
  const noun = otherPadNumbers.length === 1 ? 'pad' : 'pads';
  return `This pad and ${noun} ${formatList(otherPadNumbers)} cut each other off.`;
}
