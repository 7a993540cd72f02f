import manifest from '@/assets/sounds/manifest.json';

import type { Pack } from './records/pack';
import type { Sample } from './records/sample';

// A test validates the manifest against the schemas, so that launch does not have to.
export const BUILT_IN_SAMPLES = manifest.samples as Sample[];
export const BUILT_IN_PACKS = manifest.packs as Pack[];
export const DEFAULT_PACK = BUILT_IN_PACKS[0];
