import type { ReactElement } from 'react';

import { WobbleLabScreen } from '@/src/components/wobble-lab/WobbleLabScreen';
import { useCloseModal } from '@/src/hooks/useCloseModal';
import { usePadIndexParam } from '@/src/hooks/usePadIndexParam';

export default function WobbleLabRoute(): ReactElement {
  return <WobbleLabScreen padIndex={usePadIndexParam()} onClose={useCloseModal()} />;
}
