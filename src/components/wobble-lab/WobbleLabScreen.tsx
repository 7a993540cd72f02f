import { useCallback, type ReactElement } from 'react';

import { openLabSession } from '@/src/actions/openLabSession';
import { SoundLoader } from '@/src/components/sound/SoundLoader';
import { useApp } from '@/src/hooks/useApp';

import { LabEditor } from './LabEditor';

type Props = { padIndex: number; onClose(): void };

export function WobbleLabScreen({ padIndex, onClose }: Props): ReactElement {
  const app = useApp();
  const openSession = useCallback(() => openLabSession(app, padIndex), [app, padIndex]);

  return (
    <SoundLoader
      title="Wobble Lab"
      task={openSession}
      renderEditor={(session) => <LabEditor session={session} onClose={onClose} />}
      onClose={onClose}
    />
  );
}
