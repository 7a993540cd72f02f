import type { ReactElement } from 'react';

import { ShapeScreen } from '@/src/components/shape/ShapeScreen';
import { useCloseModal } from '@/src/hooks/useCloseModal';
import { usePadIndexParam } from '@/src/hooks/usePadIndexParam';

export default function ShapeRoute(): ReactElement {
  return <ShapeScreen padIndex={usePadIndexParam()} onClose={useCloseModal()} />;
}
