import type { Sample } from './records/sample';

export const SAMPLES_DIRECTORY = 'samples';
export const PACKS_DIRECTORY = 'packs';
export const PADS_DIRECTORY = 'pads';
export const SEQUENCES_DIRECTORY = 'sequences';
export const EXPORTS_DIRECTORY = 'exports';

/** Work in progress. Launch deletes it. */
export const TEMPORARY_DIRECTORY = 'temp';

export function getSampleAudioPath(sampleId: string, format: Sample['format']): string {
  return `${SAMPLES_DIRECTORY}/${sampleId}.${format}`;
}

export function getExportDirectory(exportId: string): string {
  return `${EXPORTS_DIRECTORY}/${exportId}`;
}

export function getParentDirectory(path: string): string {
  return path.slice(0, path.lastIndexOf('/'));
}

export function getFileName(path: string): string {
  return path.slice(path.lastIndexOf('/') + 1);
}

/** Every entry of a record directory is named `<id>` or `<id>.<suffix>`. */
export function getEntryId(entryName: string): string {
  return entryName.split('.')[0];
}
