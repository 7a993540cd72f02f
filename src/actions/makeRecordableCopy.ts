import { BYTES_PER_FRAME } from '@/src/audio/pcm';
import { runWithSampleSource } from '@/src/audio/source/sampleSource';
import { writeSourceAsWav } from '@/src/audio/source/writeSourceAsWav';
import type { AppRuntime } from '@/src/state/appRuntime';
import { updatePad } from '@/src/state/currentPads';
import { requireFreeSpace } from '@/src/storage/freeSpace';
import type { Sample } from '@/src/storage/records/sample';
import { countSampleFrames } from '@/src/synth/resample/resampleSpecs';
import type { TaskOptions } from '@/src/utils/job';

import { addMadeSamples, createDerivedName } from './addMadeSamples';
import { runAction, type ActionResult } from './runAction';

/** Converts `sample` to a new 44,100 Hz 16-bit stereo sample, and puts that on the pad. */
export function makeRecordableCopy(
  app: AppRuntime,
  padIndex: number,
  sample: Sample,
): Promise<ActionResult<Sample>> {
  const { files } = app.services;
  const { family, key, bpm } = sample;

  async function writeFile(filePath: string, options: TaskOptions): Promise<Sample['peaks']> {
    await requireFreeSpace(files, countSampleFrames(sample) * BYTES_PER_FRAME);
    await runWithSampleSource(app.services, sample, async (source) =>
      writeSourceAsWav(source, await files.openWriter(filePath), options),
    );
    return sample.peaks;
  }

  return runAction(app, async () => {
    const draft = { name: createDerivedName(sample.name, 'copy'), family, key, bpm, writeFile };
    const [copy] = await app.tasks.runTask('Making a recordable copy', (options) =>
      addMadeSamples(app, [draft], options),
    );
    updatePad(app, padIndex, { sampleId: copy.id });
    return copy;
  });
}
