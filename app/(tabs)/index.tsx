import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { PadsScreen } from '@/src/components/pads/PadsScreen';

export default function PadsRoute(): ReactElement {
  return (
    <PadsScreen
      onEditPad={openPadEditor}
      onOpenEditor={(sequenceId) => router.navigate(`/editor/${sequenceId}`)}
      onOpenSettings={() => router.navigate('/settings')}
    />
  );
}

function openPadEditor(padIndex: number): void {
  router.navigate(`/pad/${padIndex}`);
}
