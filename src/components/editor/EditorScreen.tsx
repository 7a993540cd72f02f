import type { ReactElement } from 'react';

import { SequenceLoader } from '@/src/components/editor-shared/SequenceLoader';

import type { EditorLinks } from './EditorMenuButton';
import { SequenceEditor } from './SequenceEditor';

type Props = EditorLinks & { sequenceId: string; onClose(): void };

export function EditorScreen({ sequenceId, onClose, ...links }: Props): ReactElement {
  return (
    <SequenceLoader
      title="Editor"
      sequenceId={sequenceId}
      renderEditor={(sequence) => (
        <SequenceEditor key={sequence.id} {...links} sequence={sequence} onClose={onClose} />
      )}
      onClose={onClose}
    />
  );
}
