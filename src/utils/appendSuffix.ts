import { cleanName } from './text';

/** Shortens `name` if need be, so that the result fits in `maxLength` with `suffix` whole. */
export function appendSuffix(name: string, suffix: string, maxLength: number): string {
  return cleanName(name, maxLength - suffix.length) + suffix;
}
