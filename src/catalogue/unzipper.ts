export type ZipEntry = {
  /** As stored in the archive, so it is not yet known to be safe. */
  path: string;
  /** Uncompressed size. */
  byteCount: number;
  isDirectory: boolean;
};

/** Reads zip archives. Paths are relative to the document directory. It enforces no size limit. */
export type Unzipper = {
  /** Reads only the central directory, so it is quick for an archive of any size. */
  listEntries(archivePath: string): Promise<ZipEntry[]>;
  /** Creates `outputDirectory`. A failure may leave partial files in it. */
  extractAll(
    archivePath: string,
    outputDirectory: string,
    onProgress?: (fraction: number) => void,
  ): Promise<void>;
};
