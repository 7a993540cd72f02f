import { deburr } from 'es-toolkit';

/** Counts code points, so that a surrogate pair is one character. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}

/** Keeps the first `maxLength` code points, and never splits a surrogate pair. */
export function truncateText(text: string, maxLength: number): string {
  return Array.from(text).slice(0, maxLength).join('');
}

/** Collapses white space and control characters into single spaces, then trims and truncates. */
export function cleanName(text: string, maxLength: number): string {
  const singleLine = text.replace(/[\s\u0000-\u001f]+/g, ' ').trim();
  return truncateText(singleLine, maxLength).trimEnd();
}

/** Removes case, accents and extra white space, for comparing a query with a name. */
export function normalizeSearchText(text: string): string {
  // `deburr` loops over characters, which is slow on Hermes, so ASCII text bypasses it.
  const unaccented = text.normalize('NFKD').replace(/[\u0080-\uffff]+/g, deburr);
  return unaccented.toLowerCase().replaceAll('ς', 'σ').replace(/\s+/g, ' ').trim();
}

/** Shortens `name` if need be, so that the result fits in `maxLength` with `suffix` whole. */
export function appendSuffix(name: string, suffix: string, maxLength: number): string {
  return cleanName(name, maxLength - suffix.length) + suffix;
}

/** Returns `baseName`, or the first of "baseName 2", "baseName 3"… that is not in `takenNames`. */
export function createUniqueName(
  baseName: string,
  takenNames: Iterable<string>,
  maxLength: number,
): string {
  const taken = new Set(takenNames);
  let name = cleanName(baseName, maxLength);
  for (let ordinal = 2; taken.has(name); ordinal += 1) {
    name = appendSuffix(baseName, ` ${ordinal}`, maxLength);
  }
  return name;
}

/** Parses a non-negative decimal typed with a point or a comma. Returns null for other text. */
export function parseDecimal(text: string): number | null {
  const normalized = text.normalize('NFKC').trim().replace(',', '.');
  return /^(\d+\.?\d*|\.\d+)$/.test(normalized) ? Number(normalized) : null;
}
