import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ChopScreen } from '@/src/components/chop/ChopScreen';
import { useCloseModal } from '@/src/hooks/useCloseModal';

export default function ChopRoute(): ReactElement {
  const { sampleId } = useLocalSearchParams<{ sampleId: string }>();
  const closeModal = useCloseModal();
  return (
    <ChopScreen sampleId={sampleId} onSaved={() => router.dismissTo('/')} onClose={closeModal} />
  );
}
