/** At least one breakpoint, in ascending order of position. The caller chooses the units. */
export type Envelope = readonly (readonly [position: number, value: number])[];

/** Interpolates linearly, and holds the first and last values outside the breakpoints. */
export function getEnvelopeValue(envelope: Envelope, position: number): number {
  let previous = envelope[0];
  if (position <= previous[0]) {
    return previous[1];
  }
  for (let index = 1; index < envelope.length; index += 1) {
    const next = envelope[index];
    if (position < next[0]) {
      const fraction = (position - previous[0]) / (next[0] - previous[0]);
      return previous[1] + fraction * (next[1] - previous[1]);
    }
    previous = next;
  }
  return previous[1];
}
