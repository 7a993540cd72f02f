import { useCallback, type ReactElement } from 'react';

import { openShapeSession, type ShapeSession } from '@/src/actions/openShapeSession';
import { SoundLoader } from '@/src/components/sound/SoundLoader';
import { useApp } from '@/src/hooks/useApp';
import type { Task } from '@/src/hooks/useTaskResult';

import { ShapeEditor } from './ShapeEditor';

type Props = { padIndex: number; onClose(): void };

export function ShapeScreen({ padIndex, onClose }: Props): ReactElement {
  const app = useApp();
  const openSession = useCallback<Task<ShapeSession>>(
    ({ signal }) => openShapeSession(app, padIndex, signal),
    [app, padIndex],
  );

  return (
    <SoundLoader
      title="Shape"
      task={openSession}
      renderEditor={(session) => <ShapeEditor session={session} onClose={onClose} />}
      onClose={onClose}
    />
  );
}
