import { useEffect, type ReactElement } from 'react';

import { ModalScreen } from '@/src/components/frames/ModalScreen';
import { EmptyState } from '@/src/components/primitives/EmptyState';
import { LoadingState } from '@/src/components/primitives/LoadingState';
import { useApp } from '@/src/hooks/useApp';
import { useIsLibraryLoading, useSequence } from '@/src/hooks/useLibrary';

import { DropBuilder } from './DropBuilder';

type Props = { sequenceId: string; onClose(): void; onSaved(trackId: string): void };

export function DropScreen({ sequenceId, onClose, onSaved }: Props): ReactElement {
  const { transport } = useApp();
  const loop = useSequence(sequenceId);
  const isLoading = useIsLibraryLoading();

  // Stopping commits a take in progress, so that it is part of the loop.
  useEffect(() => transport.stop(), [transport]);

  if (loop && !isLoading) {
    return <DropBuilder loop={loop} onClose={onClose} onSaved={onSaved} />;
  }
  return (
    <ModalScreen title="Build my drop" background="canvas" onDone={onClose}>
      {isLoading ? (
        <LoadingState label="Loading the loop" />
      ) : (
        <EmptyState
          icon="drop"
          title="This loop is gone"
          message="Choose another one on the Sequences tab."
        />
      )}
    </ModalScreen>
  );
}
