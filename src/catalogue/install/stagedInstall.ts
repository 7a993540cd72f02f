import type { LibraryRecords } from './libraryRecords';

/** The validated contents of a store pack or a project file, still in a temporary directory. */
export type StagedInstall = {
  /** Also lists audio that the library already has, which is restored if its file is missing. */
  audioMoves: { extractedPath: string; filePath: string }[];
  /** The library has none of them, except for the previous version of a store pack. */
  newRecords: LibraryRecords;
};
