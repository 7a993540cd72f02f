import type { ReactElement } from 'react';

import { PillGroup } from '@/src/components/primitives/PillGroup';
import { NOTE_NAMES, type NoteName } from '@/src/storage/records/musicalKey';

type Props = {
  label: string;
  value: NoteName;
  suggestedNames?: readonly NoteName[];
  onChange(noteName: NoteName): void;
};

/** The twelve note names, in two rows. */
export function NotePills({ suggestedNames = [], ...groupProps }: Props): ReactElement {
  const options = NOTE_NAMES.map((noteName) => ({
    value: noteName,
    label: noteName,
    accessibilityLabel: noteName.replace('#', ' sharp'),
    isSuggested: suggestedNames.includes(noteName),
  }));
  return <PillGroup columnCount={NOTE_NAMES.length / 2} options={options} {...groupProps} />;
}
