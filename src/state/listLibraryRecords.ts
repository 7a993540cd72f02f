import type { LibraryRecords } from '@/src/catalogue/install/libraryRecords';

import type { AppStores } from './appStores';

export function listLibraryRecords({ samples, packs, sequences }: AppStores): LibraryRecords {
  return {
    samples: samples.listRecords(),
    packs: packs.listRecords(),
    sequences: sequences.listRecords(),
  };
}
