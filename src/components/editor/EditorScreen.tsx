import type { ReactElement } from 'react';

import { ModalScreen } from '@/src/components/frames/ModalScreen';
import { EmptyState } from '@/src/components/primitives/EmptyState';
import { LoadingState } from '@/src/components/primitives/LoadingState';
import { useIsLibraryLoading, useSequence } from '@/src/hooks/useLibrary';

import type { EditorLinks } from './EditorMenuButton';
import { SequenceEditor } from './SequenceEditor';

type Props = EditorLinks & { sequenceId: string; onClose(): void };

export function EditorScreen({ sequenceId, onClose, ...links }: Props): ReactElement {
  const sequence = useSequence(sequenceId);
  const isLoading = useIsLibraryLoading();

  if (sequence) {
    return <SequenceEditor key={sequence.id} {...links} sequence={sequence} onClose={onClose} />;
  }
  return (
    <ModalScreen title="Editor" onDone={onClose}>
      {isLoading ? (
        <LoadingState label="Loading the sequence" />
      ) : (
        <EmptyState
          icon="sequences"
          title="This sequence is gone"
          message="Choose another one on the Sequences tab."
        />
      )}
    </ModalScreen>
  );
}
