import { getFittingVolume, measureLevels } from '@/src/audio/mixer/measureLevels';
import { createMixRequest, getMixFrameCount, type MixSettings } from '@/src/audio/mixer/mixRequest';
import { createStemZipSources, listStems } from '@/src/audio/mixer/stems';
import { MAX_WAV_FRAMES } from '@/src/audio/wav';
import type { AppRuntime } from '@/src/state/appRuntime';
import { createSharedFileName } from '@/src/storage/sharedFileName';
import { writeZip } from '@/src/storage/zipWriter';
import { UserFacingError } from '@/src/utils/errors';
import { formatCount } from '@/src/utils/formatters';
import { createSubtaskOptions, type TaskOptions } from '@/src/utils/job';

import { prepareExport, requireExportSpace } from './prepareExport';
import { CANCELLED, runAction, type ActionResult } from './runAction';
import { shareTemporaryZip } from './shareTemporaryZip';

/** A zip has the same 32-bit sizes as a WAV, and the headers of a stem take at most 1 KB. */
const STEM_OVERHEAD_FRAMES = 256;

type Stems = ReturnType<typeof listStems>;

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

    const volume = await chooseStemVolume(app, stems, sequence.volume ?? 1);
    if (volume === null) {
      return CANCELLED;
    }
    const finalRequest = createMixRequest({ ...sequence, volume }, settings, request.source);
    const finalStems = listStems(finalRequest, sequence.layers);
    const fileName = createSharedFileName(`${sequence.name} stems`, 'zip');
    return shareTemporaryZip(app.services, fileName, (path) =>
      app.tasks.runTask('Exporting stems', (options) =>
        writeZip(files, path, createStemZipSources(finalStems, options)),
      ),
    );
  });
}

/** Offers a lower sequence volume if a stem clips at `volume`. Returns null if the user cancels. */
async function chooseStemVolume(
  app: AppRuntime,
  stems: Stems,
  volume: number,
): Promise<number | null> {
  const peaks = await app.tasks.runTask('Checking the levels', (options) =>
    measureStemPeaks(stems, options),
  );
  const clippedNames = stems.filter((_, index) => peaks[index] > 1).map(({ fileName }) => fileName);
  if (clippedNames.length === 0) {
    return volume;
  }
  const subject =
    clippedNames.length === 1 ? `“${clippedNames[0]}”` : formatCount(clippedNames.length, 'stem');
  const choice = await app.dialogs.askChoice({
    title: 'Too loud for clean stems',
    message: `${subject} would clip, so the stems wouldn’t add up to your mix.`,
    choices: [
      {
        value: 'lower',
        label: 'Lower to fit',
        description: 'Turn all stems down together. Your sequence doesn’t change',
      },
      { value: 'keep', label: 'Share as they are' },
    ],
  });
  return choice && { lower: getFittingVolume(volume, Math.max(...peaks)), keep: volume }[choice];
}

async function measureStemPeaks(stems: Stems, options: TaskOptions): Promise<number[]> {
  const peaks: number[] = [];
  for (const [index, { request }] of stems.entries()) {
    const stemOptions = createSubtaskOptions(
      options,
      index / stems.length,
      (index + 1) / stems.length,
    );
    peaks.push((await measureLevels(request, stemOptions)).peak);
  }
  return peaks;
}
