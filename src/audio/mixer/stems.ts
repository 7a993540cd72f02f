import { groupBy } from 'es-toolkit';

import type { Layer } from '@/src/storage/records/sequence';
import { sanitizeFileName } from '@/src/storage/sharedFileName';
import type { ZipSource } from '@/src/storage/zipWriter';
import { createSubtaskOptions, type TaskOptions } from '@/src/utils/job';

import type { MixRequest } from './mixRequest';
import { writeMixWav } from './writeMixWav';

type Stem = { fileName: string; request: MixRequest };

/**
 * Splits `request` into a stem for each of `layers` that has voices in its plan. The voices are
 * those of the whole mix, so other layers still choke and duck them.
 */
export function listStems(request: MixRequest, layers: readonly Layer[]): Stem[] {
  const voiceLists = new Map(
    Object.entries(groupBy(request.plan.voices, ({ layerId }) => layerId)),
  );
  return layers.flatMap((layer, layerIndex) => {
    const voices = voiceLists.get(layer.id);
    const fileName = createStemFileName(layer, layerIndex);
    return voices ? [{ fileName, request: { ...request, plan: { ...request.plan, voices } } }] : [];
  });
}

export function createStemZipSources(stems: Stem[], options: TaskOptions): ZipSource[] {
  return stems.map(({ fileName, request }, index) => {
    const stemOptions = createSubtaskOptions(
      options,
      index / stems.length,
      (index + 1) / stems.length,
    );
    return { path: fileName, writeContent: (entry) => writeMixWav(request, entry, stemOptions) };
  });
}

/** "02 Bass.wav". The number keeps the files in order, and apart when layers share a name. */
function createStemFileName({ name = 'Layer' }: Layer, layerIndex: number): string {
  return `${String(layerIndex + 1).padStart(2, '0')} ${sanitizeFileName(name)}.wav`;
}
