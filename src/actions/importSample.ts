import { describeAudioFile, describeCompatibility } from '@/src/audio/describeSample';
import type { AppRuntime } from '@/src/state/appRuntime';
import { runInTemporaryDirectory } from '@/src/storage/fileOperations';
import type { Sample } from '@/src/storage/records/sample';

import { addImportedSample } from './addImportedSample';
import { assignSample } from './assignSample';
import { CANCELLED, runAction, type ActionResult } from './runAction';

/** File providers use different names for the same format. */
const SAMPLE_MIME_TYPES = [
  'audio/wav',
  'audio/x-wav',
  'audio/wave',
  'audio/vnd.wave',
  'audio/x-pn-wav',
  'audio/mpeg',
  'audio/x-mpeg',
  'audio/mp3',
  'audio/x-mp3',
  'audio/mpeg3',
  'audio/x-mpeg-3',
  'audio/ogg',
  'audio/x-ogg',
  'audio/vorbis',
  'audio/x-vorbis+ogg',
  'application/ogg',
  'application/x-ogg',
];
const ALL_AUDIO_MIME_TYPES = ['audio/*'];
const PLAY_ONLY_ADVICE =
  'It plays live but isn’t recorded. To record it, use Make recordable copy.';

/** Opens the system picker, adds the file to the library, shows the result and assigns it. */
export function importSample(
  app: AppRuntime,
  padIndex: number,
  mimeTypes = SAMPLE_MIME_TYPES,
): Promise<ActionResult<Sample>> {
  return runAction(app, async () => {
    const sample = await pickSample(app, mimeTypes);
    if (!sample) {
      if (mimeTypes === SAMPLE_MIME_TYPES) {
        offerAllAudioFiles(app, padIndex);
      }
      return CANCELLED;
    }

    const summary = `${sample.name}\n${describeAudioFile(sample)}`;
    await app.dialogs.showAlert({
      title: describeCompatibility(sample),
      message: sample.recordable ? summary : `${summary}\n\n${PLAY_ONLY_ADVICE}`,
    });
    assignSample(app, padIndex, sample);
    return sample;
  });
}

/** Resolves with null if the picker is cancelled. */
function pickSample(app: AppRuntime, mimeTypes: string[]): Promise<Sample | null> {
  return runInTemporaryDirectory(app.services.files, async (directory) => {
    const path = `${directory}/audio`;
    const selection = await app.services.pickFile(mimeTypes, path);
    if (!selection) {
      return null;
    }
    return app.tasks.runTask('Importing', (options) =>
      addImportedSample(app, { path, fileName: selection.fileName }, options),
    );
  });
}

/** Some file providers hide valid files from any list of exact types. */
function offerAllAudioFiles(app: AppRuntime, padIndex: number): void {
  app.toasts.showToast('Can’t find your file?', {
    label: 'Browse all audio',
    onPress: () => void importSample(app, padIndex, ALL_AUDIO_MIME_TYPES),
  });
}
