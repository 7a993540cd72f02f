import type { ReactElement } from 'react';

import { ModalScreen } from '@/src/components/frames/ModalScreen';
import { EmptyState } from '@/src/components/primitives/EmptyState';
import { LoadingState } from '@/src/components/primitives/LoadingState';
import { useIsLibraryLoading, useSequence } from '@/src/hooks/useLibrary';
import type { Sequence } from '@/src/storage/records/sequence';

type Props = {
  title: string;
  sequenceId: string;
  renderEditor(sequence: Sequence): ReactElement;
  onClose(): void;
};

/** Renders the editor once the library has loaded, or says that the sequence does not exist. */
export function SequenceLoader({ title, sequenceId, renderEditor, onClose }: Props): ReactElement {
  const sequence = useSequence(sequenceId);
  const isLoading = useIsLibraryLoading();

  if (sequence && !isLoading) {
    return renderEditor(sequence);
  }
  return (
    <ModalScreen title={title} onDone={onClose}>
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
