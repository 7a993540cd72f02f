import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { DropScreen } from '@/src/components/drop/DropScreen';
import { useCloseModal } from '@/src/hooks/useCloseModal';

export default function DropRoute(): ReactElement {
  const { sequenceId } = useLocalSearchParams<{ sequenceId: string }>();

  return (
    <DropScreen
      sequenceId={sequenceId}
      onClose={useCloseModal()}
      // This reuses the loop's editor if it is open below, and otherwise replaces this route.
      onSaved={(trackId) => router.dismissTo(`/editor/${trackId}`)}
    />
  );
}
