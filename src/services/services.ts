import type { AudioEngine } from '@/src/audio/engine/audioEngine';
import type { CatalogueClient } from '@/src/catalogue/catalogueClient';
import type { Unzipper } from '@/src/catalogue/unzipper';
import type { Theme } from '@/src/settings/settingsSchema';
import type { KeyValueStorage } from '@/src/settings/settingsStorage';
import type { ContentHasher } from '@/src/storage/contentHasher';
import type { FileStore } from '@/src/storage/fileStore';
import type { SampleFiles } from '@/src/storage/sampleFiles';

/** `tick` is for a choice, `light` for a snap, and `medium` for Record and a long-press. */
export type HapticKind = 'tick' | 'light' | 'medium';

/**
 * Opens the system picker and copies the chosen file to `destinationPath`. Resolves with null when
 * the user cancels, or when a picker is already open.
 */
export type FilePicker = (
  mimeTypes: readonly string[],
  destinationPath: string,
) => Promise<{ fileName: string } | null>;

/** Everything that the app needs from its platform. Each entry point builds one. */
export type Services = {
  engine: AudioEngine;
  files: FileStore;
  sampleFiles: SampleFiles;
  keyValueStorage: KeyValueStorage;
  catalogue: CatalogueClient;
  unzipper: Unzipper;
  hashContent: ContentHasher;
  pickFile: FilePicker;
  /**
   * Opens the share sheet. Sharing and cancelling resolve alike, and the target may read the file
   * later, so announce no success and leave the file in place.
   */
  shareFile(path: string, mimeType: 'audio/wav' | 'application/zip'): Promise<void>;
  playHaptic(kind: HapticKind): void;
  setKeepAwake(isEnabled: boolean): void;
  /** Applies the theme to system views, such as the keyboard. */
  setSystemTheme(theme: Theme): void;
  /** Returns the function that unsubscribes. */
  subscribeToAppState(listener: (state: 'active' | 'background') => void): () => void;
  /** Receives the errors that the app did not expect. */
  logError(error: unknown): void;
};
