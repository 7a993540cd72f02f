import type { ReactElement } from 'react';

import { cropSequence } from '@/src/actions/cropSequence';
import { doubleSequence } from '@/src/actions/doubleSequence';
import { exportStems } from '@/src/actions/exportStems';
import type { Selection } from '@/src/audio/plan/selection';
import { IconButton } from '@/src/components/primitives/IconButton';
import { useApp } from '@/src/hooks/useApp';
import type { Sequence } from '@/src/storage/records/sequence';

import type { TrimForm } from './useTrimForm';

const EXPORTS_CHOICE = {
  value: 'exports',
  label: 'Exports',
  description: 'Share or delete earlier files',
  icon: 'file',
} as const;

const MENU_CHOICES = [
  {
    value: 'drop',
    label: 'Build my drop',
    description: 'An intro, a build and a drop from this loop',
    icon: 'drop',
  },
  {
    value: 'double',
    label: 'Double',
    description: 'Twice as long, with a copy of every hit',
    icon: 'double',
  },
  {
    value: 'crop',
    label: 'Crop to selection',
    description: 'Keep only the selected part',
    icon: 'crop',
  },
  {
    value: 'resample',
    label: 'Resample',
    description: 'Put the selection on a pad, or chop it',
    icon: 'pads',
  },
  {
    value: 'stems',
    label: 'Share stems',
    description: 'A WAV of each layer, in one zip',
    icon: 'layers',
  },
  EXPORTS_CHOICE,
] as const;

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

  async function openMenu(): Promise<void> {
    const choices = sequence.layers.length === 0 ? [EXPORTS_CHOICE] : MENU_CHOICES;
    const choice = await app.dialogs.askChoice({ title: sequence.name, choices });
    if (choice === 'exports') {
      onOpenExports();
    } else if (choice === 'drop') {
      onBuildDrop();
    } else if (choice === 'double') {
      await doubleSequence(app, sequence.id);
    } else if (choice === 'crop' && submitTrimForm()) {
      await cropSequence(app, sequence.id, selection);
    } else if (choice === 'resample' && submitTrimForm()) {
      onResample(selection);
    } else if (choice === 'stems' && submitTrimForm()) {
      await exportStems(app, sequence.id, { ...selection, loopCount });
    }
  }

  return <IconButton label="More tools" icon="more" onPress={() => void openMenu()} />;
}
