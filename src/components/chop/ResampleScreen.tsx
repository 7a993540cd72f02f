import { useCallback, type ReactElement } from 'react';

import { resampleSelection } from '@/src/actions/resampleSelection';
import type { Selection } from '@/src/audio/plan/selection';
import { useApp } from '@/src/hooks/useApp';
import { SLICE_COUNTS } from '@/src/synth/shape/chop';
import type { TaskOptions } from '@/src/utils/job';

import { ChopLoader } from './ChopLoader';

const RESAMPLE_SLICE_COUNTS = [1, ...SLICE_COUNTS];

type Props = Selection & { sequenceId: string; onClose(): void };

export function ResampleScreen({ sequenceId, startMs, endMs, onClose }: Props): ReactElement {
  const app = useApp();
  const loadSound = useCallback(
    (options: TaskOptions) => resampleSelection(app, sequenceId, { startMs, endMs }, options),
    [app, sequenceId, startMs, endMs],
  );

  return (
    <ChopLoader
      title="Resample"
      loadSound={loadSound}
      sliceCounts={RESAMPLE_SLICE_COUNTS}
      onSaved={onClose}
      onClose={onClose}
    />
  );
}
