import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { PadEditorScreen } from '@/src/components/pad-editor/PadEditorScreen';
import { useCloseModal } from '@/src/hooks/useCloseModal';
import { usePadIndexParam } from '@/src/hooks/usePadIndexParam';

export default function PadEditorRoute(): ReactElement {
  const padIndex = usePadIndexParam();
  const closeModal = useCloseModal();
  return (
    <PadEditorScreen
      padIndex={padIndex}
      onOpenLibrary={() => router.navigate(`/library/${padIndex}`)}
      onOpenWobbleLab={() => router.navigate(`/wobble-lab/${padIndex}`)}
      onOpenShape={() => router.navigate(`/shape/${padIndex}`)}
      onOpenChop={(sampleId) => router.navigate(`/chop/${sampleId}`)}
      onClose={closeModal}
    />
  );
}
