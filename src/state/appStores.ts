import type { z } from 'zod';

import type { Services } from '@/src/services/services';
import { BUILT_IN_PACKS, BUILT_IN_SAMPLES } from '@/src/storage/builtInLibrary';
import {
  EXPORTS_DIRECTORY,
  PACKS_DIRECTORY,
  PADS_DIRECTORY,
  SAMPLES_DIRECTORY,
  SEQUENCES_DIRECTORY,
} from '@/src/storage/paths';
import type { StoredRecord } from '@/src/storage/recordFormat';
import { createRecordRepository } from '@/src/storage/recordRepository';
import { exportRecordSchema, type ExportRecord } from '@/src/storage/records/exportRecord';
import { packSchema, padLayoutSchema, type Pack, type PadLayout } from '@/src/storage/records/pack';
import { sampleSchema, type Sample } from '@/src/storage/records/sample';
import type { Sequence } from '@/src/storage/records/sequence';
import { storedSequenceSchema } from '@/src/storage/records/storedSequence';

import { createCatalogueStore, type CatalogueStore } from './catalogueStore';
import { createCollectionStore, type CollectionStore } from './collectionStore';
import { createDialogStore, type DialogStore } from './dialogStore';
import { createFeedbackHostStore, type FeedbackHostStore } from './feedbackHostStore';
import { createHistoryStore, type HistoryStore } from './historyStore';
import { createLaunchStore, type LaunchStore } from './launchStore';
import { createLibraryWriter, type LibraryWriter } from './libraryWriter';
import { createSettingsStore, type SettingsStore } from './settingsStore';
import { createTaskStore, type TaskStore } from './taskStore';
import { createToastStore, type ToastStore } from './toastStore';

export type AppStores = {
  services: Services;
  launch: LaunchStore;
  settings: SettingsStore;
  writer: LibraryWriter;
  samples: CollectionStore<Sample>;
  packs: CollectionStore<Pack>;
  /** Holds one record; use the functions of `currentPads.ts`. */
  padLayouts: CollectionStore<PadLayout>;
  /** Includes the sequences in Recently Deleted. */
  sequences: CollectionStore<Sequence>;
  exports: CollectionStore<ExportRecord>;
  catalogue: CatalogueStore;
  history: HistoryStore;
  dialogs: DialogStore;
  toasts: ToastStore;
  tasks: TaskStore;
  feedbackHosts: FeedbackHostStore;
};

export function createAppStores(services: Services): AppStores {
  const toasts = createToastStore();
  const writer = createLibraryWriter(services.files);

  function createCollection<Item extends StoredRecord>(
    directory: string,
    schema: z.ZodType<Item>,
    builtInRecords?: Item[],
  ): CollectionStore<Item> {
    const repository = createRecordRepository(services.files, directory, schema);
    return createCollectionStore(writer, repository, builtInRecords);
  }

  return {
    services,
    launch: createLaunchStore(),
    settings: createSettingsStore(services.keyValueStorage, () =>
      toasts.showToast('Your settings couldn’t be saved. Free up some storage.'),
    ),
    writer,
    samples: createCollection(SAMPLES_DIRECTORY, sampleSchema, BUILT_IN_SAMPLES),
    packs: createCollection(PACKS_DIRECTORY, packSchema, BUILT_IN_PACKS),
    padLayouts: createCollection(PADS_DIRECTORY, padLayoutSchema),
    sequences: createCollection(SEQUENCES_DIRECTORY, storedSequenceSchema),
    exports: createCollection(EXPORTS_DIRECTORY, exportRecordSchema),
    catalogue: createCatalogueStore(),
    history: createHistoryStore(),
    dialogs: createDialogStore(),
    toasts,
    tasks: createTaskStore(),
    feedbackHosts: createFeedbackHostStore(),
  };
}
