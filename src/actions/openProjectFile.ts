import { extractArchive } from '@/src/catalogue/archive/extractArchive';
import type { LibraryRecords } from '@/src/catalogue/install/libraryRecords';
import { PROJECT_FILE_FORMAT } from '@/src/catalogue/project/projectFormat';
import { readProject } from '@/src/catalogue/project/readProject';
import { stageProject } from '@/src/catalogue/project/stageProject';
import type { AppRuntime } from '@/src/state/appRuntime';
import { listLibraryRecords } from '@/src/state/listLibraryRecords';
import { runInTemporaryDirectory } from '@/src/storage/fileOperations';
import { formatCount, formatList } from '@/src/utils/formatters';
import { createSubtaskOptions, runJob, type TaskOptions } from '@/src/utils/job';

import { checkLibrary } from './checkLibrary';
import { commitInstall } from './commitInstall';
import { CANCELLED, runAction, type ActionResult } from './runAction';

/** Mail and chat apps often give an attachment the generic type. */
const ZIP_MIME_TYPES = [
  'application/zip',
  'application/x-zip-compressed',
  'application/octet-stream',
];

/** Asks for a project file and adds its contents to the library. Resolves with what it added. */
export function openProjectFile(app: AppRuntime): Promise<ActionResult<LibraryRecords>> {
  return runAction(app, () =>
    runInTemporaryDirectory(app.services.files, async (directory) => {
      const archivePath = `${directory}/project.zip`;
      if (!(await app.services.pickFile(ZIP_MIME_TYPES, archivePath))) {
        return CANCELLED;
      }
      const added = await app.tasks.runTask('Opening project file', (options) =>
        installProject(app, archivePath, options),
      );
      const restoredCount = await countRestoredSamples(app);
      app.toasts.showToast(describeAdditions(added, restoredCount));
      return added;
    }),
  );
}

async function installProject(
  app: AppRuntime,
  archivePath: string,
  options: TaskOptions,
): Promise<LibraryRecords> {
  const { onProgress } = createSubtaskOptions(options, 0, 0.4);
  const archive = await extractArchive(app.services, PROJECT_FILE_FORMAT, archivePath, onProgress);
  const project = await readProject(archive, createSubtaskOptions(options, 0.4, 0.6));

  return app.catalogue.enqueueLibraryChange(async () => {
    const staging = stageProject(project, listLibraryRecords(app), archive.getExtractedPath);
    const install = await runJob(staging, { signal: options.signal });
    await commitInstall(app, install, createSubtaskOptions(options, 0.6, 1));
    return install.newRecords;
  });
}

/** Counts the samples whose audio was missing and has come back with the project file. */
async function countRestoredSamples(app: AppRuntime): Promise<number> {
  const previousMissingCount = app.launch.getState().missingAudioIds.length;
  if (previousMissingCount > 0) {
    await checkLibrary(app);
  }
  return previousMissingCount - app.launch.getState().missingAudioIds.length;
}

function describeAdditions(added: LibraryRecords, restoredSampleCount: number): string {
  const countsByNoun = {
    sequence: added.sequences.length,
    pack: added.packs.length,
    sample: added.samples.length + restoredSampleCount,
  };
  const phrases = Object.entries(countsByNoun)
    .filter(([, count]) => count > 0)
    .map(([noun, count]) => formatCount(count, noun));
  return phrases.length > 0
    ? `Added ${formatList(phrases)}`
    : 'You already have everything in this file';
}
