import { format } from 'date-fns/format';

/** Windows refuses most of these; Java's URI parser refuses the rest, and a leading dot hides a file. */
const UNSAFE_CHARACTER_PATTERN = /[\u0000-\u001f\\/:*?"<>|[\]{}^`#%]|^\./g;

export function sanitizeFileName(name: string): string {
  return name.replace(UNSAFE_CHARACTER_PATTERN, '-');
}

/** "Drop-20270108-1405.wav", in local time. */
export function createSharedFileName(name: string, extension: string, date = new Date()): string {
  return `${sanitizeFileName(name)}-${format(date, 'yyyyMMdd-HHmm')}.${extension}`;
}
