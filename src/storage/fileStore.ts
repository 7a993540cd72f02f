export type DirectoryEntry = { name: string; isDirectory: boolean };

export type ByteReader = {
  byteCount: number;
  /** Returns fewer than `length` bytes only at the end of the file. */
  readBytes(offset: number, length: number): Promise<Uint8Array<ArrayBuffer>>;
  close(): Promise<void>;
};

export type ByteWriter = {
  /** Appends `bytes`. The caller may reuse the array once the promise resolves. */
  writeBytes(bytes: Uint8Array): Promise<void>;
  close(): Promise<void>;
};

export type DownloadOptions = {
  signal: AbortSignal;
  /** `totalBytes` is null when the server sends no length. */
  onProgress(receivedBytes: number, totalBytes: number | null): void;
};

/**
 * The app's document directory. Paths are relative to it and use `/`. A write is not atomic and
 * needs an existing parent directory.
 */
export type FileStore = {
  exists(path: string): Promise<boolean>;
  getByteCount(path: string): Promise<number>;
  /** Null when the platform does not report it. */
  getFreeByteCount(): Promise<number | null>;
  listDirectory(path: string): Promise<DirectoryEntry[]>;
  /** Creates missing parents too, and accepts an existing directory. */
  createDirectory(path: string): Promise<void>;
  readText(path: string): Promise<string>;
  writeText(path: string, text: string): Promise<void>;
  readBytes(path: string): Promise<Uint8Array<ArrayBuffer>>;
  writeBytes(path: string, bytes: Uint8Array): Promise<void>;
  openReader(path: string): Promise<ByteReader>;
  /** Creates the file, or truncates an existing one. */
  openWriter(path: string): Promise<ByteWriter>;
  /** Moves a file or directory. Rejects if `destinationPath` exists. */
  movePath(sourcePath: string, destinationPath: string): Promise<void>;
  /** Deletes a file, or a directory with its contents. Rejects if `path` is missing. */
  deletePath(path: string): Promise<void>;
  /** Rejects on a non-2xx status. It has no timeout and may leave a partial file. */
  downloadFile(url: string, path: string, options: DownloadOptions): Promise<void>;
};
