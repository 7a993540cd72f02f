import type { SampleFiles } from '@/src/storage/sampleFiles';

/** Silent recordable samples of any length, which take no memory. */
export const SILENT_SAMPLE_FILES: SampleFiles = {
  readBytes: ({ id }) => Promise.reject(new Error(`Sample ${id} must be read through openReader`)),
  openReader: async () => ({
    byteCount: Infinity,
    readBytes: async (_, length) => new Uint8Array(length),
    close: async () => {},
  }),
};
