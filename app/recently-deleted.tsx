import type { ReactElement } from 'react';

import { DeletedSequencesScreen } from '@/src/components/sequences/DeletedSequencesScreen';
import { useCloseModal } from '@/src/hooks/useCloseModal';

export default function DeletedSequencesRoute(): ReactElement {
  return <DeletedSequencesScreen onClose={useCloseModal()} />;
}
