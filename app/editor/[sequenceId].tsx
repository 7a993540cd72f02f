import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { EditorScreen } from '@/src/components/editor/EditorScreen';
import { useCloseModal } from '@/src/hooks/useCloseModal';

export default function EditorRoute(): ReactElement {
  const { sequenceId } = useLocalSearchParams<{ sequenceId: string }>();
  const closeModal = useCloseModal();

  return (
    <EditorScreen
      sequenceId={sequenceId}
      onClose={closeModal}
      onBuildDrop={() => router.navigate(`/drop/${sequenceId}`)}
      onOpenExports={() => router.navigate('/exports')}
      onResample={(selection) =>
        router.navigate({
          pathname: '/resample/[sequenceId]',
          params: { sequenceId, ...selection },
        })
      }
    />
  );
}
