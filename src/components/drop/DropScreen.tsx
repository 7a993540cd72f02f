import { useEffect, type ReactElement } from 'react';

import { SequenceLoader } from '@/src/components/editor-shared/SequenceLoader';
import { useApp } from '@/src/hooks/useApp';

import { DropBuilder } from './DropBuilder';

type Props = { sequenceId: string; onClose(): void; onSaved(trackId: string): void };

export function DropScreen({ sequenceId, onClose, onSaved }: Props): ReactElement {
  const { transport } = useApp();

  // Stopping commits a take in progress, so that it is part of the loop.
  useEffect(() => transport.stop(), [transport]);

  return (
    <SequenceLoader
      title="Build my drop"
      sequenceId={sequenceId}
      renderEditor={(loop) => <DropBuilder loop={loop} onClose={onClose} onSaved={onSaved} />}
      onClose={onClose}
    />
  );
}
