import { parseDecimal } from '@/src/utils/text';

/** "1.250" for 1,250 ms. */
export function formatSeconds(timeMs: number): string {
  return (timeMs / 1000).toFixed(3);
}

/** Returns whole milliseconds, or null if `text` is not a number. */
export function parseSecondsAsMs(text: string): number | null {
  // Some keyboards insert a space after a comma or a point.
  const seconds = parseDecimal(text.replace(/\s*([.,])\s*/, '$1'));
  return seconds === null ? null : Math.round(seconds * 1000);
}
