import { createHash } from 'node:crypto';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

/** The files of a pack: `manifest.json`, and the audio and cover that it names. */
export type PackFiles = ReadonlyMap<string, Uint8Array>;

export type PackSource = {
  /** The pack's id, which is also the name of its directory. */
  storeId: string;
  /** Changes whenever `loadFiles` could return something else, and is much cheaper to compute. */
  fingerprint: string;
  loadFiles(): PackFiles;
};

/** A refused pack. `filePath` is relative to the pack's directory. */
export class InvalidPackError extends Error {
  override readonly name = 'InvalidPackError';

  constructor(filePath: string, cause: string) {
    super(`${filePath}: ${cause}`);
  }
}

export function computeSha256(content: Uint8Array | string): string {
  return createHash('sha256').update(content).digest('hex');
}

export function fingerprintDirectories(directories: readonly string[]): string {
  const fileHashes = directories.flatMap((directory) =>
    [...readDirectoryFiles(directory)].map(([name, bytes]) => `${name} ${computeSha256(bytes)}`),
  );
  return computeSha256(fileHashes.join('\n'));
}

/** Returns a source for each subdirectory of `packsDirectory`. */
export function listDirectorySources(packsDirectory: string): PackSource[] {
  const entries = readdirSync(packsDirectory, { withFileTypes: true });
  return entries
    .filter((entry) => entry.isDirectory())
    .map(({ name }) => ({
      storeId: name,
      fingerprint: fingerprintDirectories([path.join(packsDirectory, name)]),
      loadFiles: () => readDirectoryFiles(path.join(packsDirectory, name)),
    }));
}

/** Gives a path one spelling, whichever system wrote it: `/` separators and composed accents. */
function normalizePackPath(filePath: string): string {
  return path.posix.normalize(filePath.replaceAll('\\', '/')).normalize('NFC');
}

export function getPackFile(packFiles: PackFiles, filePath: string): Uint8Array {
  const bytes = packFiles.get(normalizePackPath(filePath));
  if (!bytes) {
    throw new InvalidPackError(filePath, 'no such file inside the pack directory');
  }
  return bytes;
}

function readDirectoryFiles(directory: string): PackFiles {
  const filePaths = readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter((filePath) => statSync(path.join(directory, filePath)).isFile())
    .sort();
  return new Map(
    filePaths.map((filePath) => [
      normalizePackPath(filePath),
      readFileSync(path.join(directory, filePath)),
    ]),
  );
}
