import { getMixFrameCount, type MixSettings } from '@/src/audio/mixer/mixRequest';
import { createStemZipSources, listStems } from '@/src/audio/mixer/stems';
import { MAX_WAV_FRAMES } from '@/src/audio/wav';
import type { AppRuntime } from '@/src/state/appRuntime';
import { createSharedFileName } from '@/src/storage/sharedFileName';
import { writeZip } from '@/src/storage/zipWriter';
import { UserFacingError } from '@/src/utils/errors';

import { prepareExport, requireExportSpace } from './prepareExport';
import { runAction, type ActionResult } from './runAction';
import { shareTemporaryZip } from './shareTemporaryZip';

/** A zip has the same 32-bit sizes as a WAV, and the headers of a stem take at most 1 KB. */
const STEM_OVERHEAD_FRAMES = 256;

/** Shares a zip with a WAV file for each audible layer, all as long as the export would be. */
export function exportStems(
  app: AppRuntime,
  sequenceId: string,
  settings: MixSettings,
): Promise<ActionResult> {
  return runAction(app, async () => {
    const { files } = app.services;
    const { sequence, request } = prepareExport(app, sequenceId, settings);
    const stems = listStems(request, sequence.layers);
    if (stems.length === 0) {
      throw new UserFacingError('There are no stems to export', {
        detail: 'Record some hits, or unmute a layer.',
      });
    }
    const maxFrameCount = MAX_WAV_FRAMES - stems.length * STEM_OVERHEAD_FRAMES;
    await requireExportSpace(files, stems.length * getMixFrameCount(request), maxFrameCount);

    const fileName = createSharedFileName(`${sequence.name} stems`, 'zip');
    await shareTemporaryZip(app.services, fileName, (path) =>
      app.tasks.runTask('Exporting stems', (options) =>
        writeZip(files, path, createStemZipSources(stems, options)),
      ),
    );
  });
}
