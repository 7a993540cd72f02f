import { useCallback, type ReactElement } from 'react';

import { loadChopSound } from '@/src/actions/loadChopSound';
import { useApp } from '@/src/hooks/useApp';
import { SLICE_COUNTS } from '@/src/synth/shape/chop';
import type { TaskOptions } from '@/src/utils/job';

import { ChopLoader } from './ChopLoader';

type Props = { sampleId: string; onSaved(): void; onClose(): void };

export function ChopScreen({ sampleId, ...callbacks }: Props): ReactElement {
  const app = useApp();
  const loadSound = useCallback(
    (options: TaskOptions) => loadChopSound(app, sampleId, options),
    [app, sampleId],
  );
  return (
    <ChopLoader title="Chop" loadSound={loadSound} sliceCounts={SLICE_COUNTS} {...callbacks} />
  );
}
