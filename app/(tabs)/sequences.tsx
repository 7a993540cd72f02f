import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { SequencesScreen } from '@/src/components/sequences/SequencesScreen';

export default function SequencesRoute(): ReactElement {
  return (
    <SequencesScreen
      onOpenPads={() => router.navigate('/')}
      onOpenEditor={(sequenceId) => router.navigate(`/editor/${sequenceId}`)}
      onBuildDrop={(sequenceId) => router.navigate(`/drop/${sequenceId}`)}
      onOpenArrange={() => router.navigate('/arrange')}
      onOpenExports={() => router.navigate('/exports')}
      onOpenRecentlyDeleted={() => router.navigate('/recently-deleted')}
      onResample={(sequenceId, selection) =>
        router.navigate({
          pathname: '/resample/[sequenceId]',
          params: { sequenceId, ...selection },
        })
      }
    />
  );
}
