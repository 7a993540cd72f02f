import { format } from 'date-fns/format';
import { range, round, zip } from 'es-toolkit';

const BYTE_UNITS = ['KB', 'MB', 'GB'];

/** "01:03.28": minutes, seconds and hundredths, for a running clock. */
export function formatClock(milliseconds: number): string {
  const hundredths = Math.floor(Math.max(0, milliseconds) / 10);
  const minutes = Math.floor(hundredths / 6000);
  const seconds = Math.floor(hundredths / 100) % 60;
  return `${padTwoDigits(minutes)}:${padTwoDigits(seconds)}.${padTwoDigits(hundredths % 100)}`;
}

/** "0.25 s" under a second, "8.0 s" under a minute, and "3:05" from there. */
export function formatLength(milliseconds: number): string {
  const seconds = Math.round(milliseconds / 1000);
  if (seconds >= 60) {
    return `${Math.floor(seconds / 60)}:${padTwoDigits(seconds % 60)}`;
  }
  const needsHundredths = milliseconds > 0 && milliseconds < 995;
  return `${(milliseconds / 1000).toFixed(needsHundredths ? 2 : 1)} s`;
}

/** "8 Jan 2027 at 14:05", in local time. */
export function formatTimestamp(isoTimestamp: string): string {
  return format(isoTimestamp, "d MMM yyyy 'at' HH:mm");
}

/** "8.4 MB", in the decimal units that phones use for storage. */
export function formatByteCount(byteCount: number): string {
  let value = Math.ceil(byteCount / 1000);
  let unitIndex = 0;
  while (value >= 1000 && unitIndex < BYTE_UNITS.length - 1) {
    value /= 1000;
    unitIndex += 1;
  }
  return `${Number(value.toFixed(1))} ${BYTE_UNITS[unitIndex]}`;
}

/** "44,100". */
export function formatInteger(value: number): string {
  return value.toLocaleString('en-US');
}

/** "1 layer" or "2 layers". */
export function formatCount(count: number, singularNoun: string): string {
  return `${formatInteger(count)} ${singularNoun}${count === 1 ? '' : 's'}`;
}

/** "75%" for 0.75. */
export function formatPercent(fraction: number): string {
  return `${Math.round(fraction * 100)}%`;
}

/** "a", "a and b" or "a, b and c". */
export function formatList(items: readonly (string | number)[]): string {
  return items.length < 2 ? items.join('') : `${items.slice(0, -1).join(', ')} and ${items.at(-1)}`;
}

/** "pad 5", "pads 5 and 6" or "pads 1 to 8 and 12". */
export function formatPads(padIndexes: readonly number[]): string {
  const padNumbers = padIndexes.map((padIndex) => padIndex + 1).sort((a, b) => a - b);
  const runStarts = padNumbers.filter((padNumber) => !padNumbers.includes(padNumber - 1));
  const runEnds = padNumbers.filter((padNumber) => !padNumbers.includes(padNumber + 1));
  const items = zip(runStarts, runEnds).flatMap<string | number>(([start, end]) =>
    end - start > 1 ? `${start} to ${end}` : range(start, end + 1),
  );
  return `${padNumbers.length === 1 ? 'pad' : 'pads'} ${formatList(items)}`;
}

/** "140 BPM" or "92.5 BPM". */
export function formatBpm(bpm: number): string {
  return `${round(bpm, 1)} BPM`;
}

function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}
