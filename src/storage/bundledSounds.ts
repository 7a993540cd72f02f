/** Read access to the audio files that ship with the app. */
export type BundledSounds = {
  /** `filePath` is relative to `assets/sounds`. Each call returns a new array. */
  readBytes(filePath: string): Promise<Uint8Array<ArrayBuffer>>;
};
