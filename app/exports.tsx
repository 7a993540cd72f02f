import type { ReactElement } from 'react';

import { ExportsScreen } from '@/src/components/exports/ExportsScreen';
import { useCloseModal } from '@/src/hooks/useCloseModal';

export default function ExportsRoute(): ReactElement {
  return <ExportsScreen onClose={useCloseModal()} />;
}
