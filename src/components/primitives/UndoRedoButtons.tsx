import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { useApp } from '@/src/hooks/useApp';
import { redoEdit, undoEdit } from '@/src/state/sequenceHistory';

import { IconButton } from './IconButton';

type Props = { sequenceId: string | null };

export function UndoRedoButtons({ sequenceId }: Props): ReactElement {
  const app = useApp();
  const history = useStore(app.history, (state) => (sequenceId ? state[sequenceId] : undefined));

  function stepHistory(step: typeof undoEdit, toastPrefix: string): void {
    const label = sequenceId && step(app, sequenceId);
    if (label) {
      app.toasts.showToast(`${toastPrefix}: ${label}`);
    }
  }

  return (
    <>
      <IconButton
        label="Undo"
        icon="undo"
        variant="plain"
        disabled={!history?.past.length}
        onPress={() => stepHistory(undoEdit, 'Undone')}
      />
      <IconButton
        label="Redo"
        icon="redo"
        variant="plain"
        disabled={!history?.future.length}
        onPress={() => stepHistory(redoEdit, 'Redone')}
      />
    </>
  );
}
