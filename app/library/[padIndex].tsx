import type { ReactElement } from 'react';

import { SampleLibraryScreen } from '@/src/components/sample-library/SampleLibraryScreen';
import { useCloseModal } from '@/src/hooks/useCloseModal';
import { usePadIndexParam } from '@/src/hooks/usePadIndexParam';

export default function SampleLibraryRoute(): ReactElement {
  return <SampleLibraryScreen padIndex={usePadIndexParam()} onClose={useCloseModal()} />;
}
