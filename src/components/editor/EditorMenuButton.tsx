import type { ReactElement } from 'react';

import { cropSequence } from '@/src/actions/cropSequence';
import { doubleSequence } from '@/src/actions/doubleSequence';
import { exportStems } from '@/src/actions/exportStems';
import type { Selection } from '@/src/audio/plan/selection';
import { IconButton } from '@/src/components/primitives/IconButton';
import { useApp } from '@/src/hooks/useApp';
import type { MenuItem } from '@/src/state/dialogStore';
import type { Sequence } from '@/src/storage/records/sequence';

import type { TrimForm } from './useTrimForm';

export type EditorLinks = {
  onBuildDrop(): void;
  onOpenExports(): void;
  onResample(selection: Selection): void;
};

type Props = EditorLinks & {
  sequence: Sequence;
  trimForm: TrimForm;
  /** Returns whether `trimForm` is valid. */
  submitTrimForm(): boolean;
};

export function EditorMenuButton({
  sequence,
  trimForm: { selection, loopCount },
  submitTrimForm,
  onBuildDrop,
  onOpenExports,
  onResample,
}: Props): ReactElement {
  const app = useApp();

  const editItems: MenuItem[] = [
    {
      label: 'Build my drop',
      description: 'An intro, a build and a drop from this loop',
      icon: 'drop',
      onSelect: onBuildDrop,
    },
    {
      label: 'Double',
      description: 'Twice as long, with a copy of every hit',
      icon: 'double',
      onSelect: () => doubleSequence(app, sequence.id),
    },
    {
      label: 'Crop to selection',
      description: 'Keep only the selected part',
      icon: 'crop',
      onSelect: () => submitTrimForm() && cropSequence(app, sequence.id, selection),
    },
    {
      label: 'Resample',
      description: 'Put the selection on a pad, or chop it',
      icon: 'pads',
      onSelect: () => submitTrimForm() && onResample(selection),
    },
    {
      label: 'Share stems',
      description: 'A WAV of each layer, in one zip',
      icon: 'layers',
      onSelect: () =>
        submitTrimForm() && exportStems(app, sequence.id, { ...selection, loopCount }),
    },
  ];
  const items: MenuItem[] = [
    ...(sequence.layers.length > 0 ? editItems : []),
    {
      label: 'Exports',
      description: 'Share or delete earlier files',
      icon: 'file',
      onSelect: onOpenExports,
    },
  ];

  return (
    <IconButton
      label="More tools"
      icon="more"
      onPress={() => void app.dialogs.showMenu(sequence.name, items)}
    />
  );
}
