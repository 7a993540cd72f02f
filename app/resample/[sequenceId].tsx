import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ResampleScreen } from '@/src/components/chop/ResampleScreen';
import { useCloseModal } from '@/src/hooks/useCloseModal';

type Params = { sequenceId: string; startMs: string; endMs: string };

export default function ResampleRoute(): ReactElement {
  const { sequenceId, startMs, endMs } = useLocalSearchParams<Params>();
  const closeModal = useCloseModal();

  return (
    <ResampleScreen
      sequenceId={sequenceId}
      startMs={Number(startMs)}
      endMs={Number(endMs)}
      onClose={closeModal}
    />
  );
}
