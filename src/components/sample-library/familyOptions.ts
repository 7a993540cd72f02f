import { FAMILY_STYLES } from '@/constants/sampleFamilies';
import type { PillOption } from '@/src/components/primitives/PillGroup';
import { SAMPLE_FAMILIES, type SampleFamily } from '@/src/storage/records/sample';

/** The first option, named `noFamilyLabel`, has the value undefined. */
export function listFamilyOptions(noFamilyLabel: string): PillOption<SampleFamily | undefined>[] {
  return [
    { value: undefined, label: noFamilyLabel },
    ...SAMPLE_FAMILIES.map((family) => ({ value: family, label: FAMILY_STYLES[family].label })),
  ];
}
