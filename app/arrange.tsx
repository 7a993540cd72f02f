import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { ArrangeScreen } from '@/src/components/arrange/ArrangeScreen';
import { useCloseModal } from '@/src/hooks/useCloseModal';

export default function ArrangeRoute(): ReactElement {
  return (
    <ArrangeScreen
      onClose={useCloseModal()}
      onSaved={(trackId) => router.replace(`/editor/${trackId}`)}
    />
  );
}
