import { isEqual } from 'es-toolkit';

import type { SampleTags } from '@/src/audio/describeSample';
import type { AppRuntime } from '@/src/state/appRuntime';
import type { Sample } from '@/src/storage/records/sample';

import { runAction, type ActionResult } from './runAction';

/** Imports and their copies have only the tags that the user gives them. */
export function canTagSample({ source, recipe }: Sample): boolean {
  return source === 'imported' || (source === 'made' && recipe === undefined);
}

/** Replaces the family, the key and the tempo of `sample`. An undefined tag is removed. */
export function tagSample(
  app: AppRuntime,
  sample: Sample,
  { family, key, bpm }: SampleTags,
): Promise<ActionResult> {
  return runAction(app, async () => {
    if (!isEqual([family, key, bpm], [sample.family, sample.key, sample.bpm])) {
      await app.samples.saveRecords([{ ...sample, family, key, bpm }]);
    }
  });
}
