import type { ReactElement } from 'react';

import { setHitLength, setHitLevel } from '@/src/actions/editSteps';
import { PanelRow } from '@/src/components/editor-shared/ToolPanel';
import { useApp } from '@/src/hooks/useApp';
import type { StepSequence } from '@/src/recording/steps/stepGrid';
import type { StepHit } from '@/src/recording/steps/stepHits';
import type { StepSound } from '@/src/recording/steps/stepSounds';
import type { Grid } from '@/src/storage/records/sequence';
import { formatCount } from '@/src/utils/formatters';

import { countHeldSteps, listHitLengths } from './hitLengths';
import { LiveSlider } from '../panels/LiveSlider';

type Props = { sequence: StepSequence; grid: Grid; sound: StepSound; hit: StepHit };

export function HitSliders({ sequence, grid, sound, hit }: Props): ReactElement {
  const app = useApp();
  const { event, stepIndex } = hit;
  const address = { sampleId: event.sampleId, grid, stepIndex };
  const lengths = listHitLengths(sound, event, grid, sequence.bpm);

  return (
    <PanelRow>
      <LiveSlider
        label="Level"
        sequence={sequence}
        value={event.velocity}
        onEdit={(velocity) => setHitLevel(app, sequence.id, address, velocity)}
      />
      <LiveSlider
        label="Length"
        sequence={sequence}
        value={lengths.indexOf(countHeldSteps(event, grid, sequence.bpm))}
        max={lengths.length - 1}
        step={1}
        disabled={lengths.length === 1}
        formatValue={(index) => formatHitLength(lengths[index])}
        onEdit={(index) => setHitLength(app, sequence.id, address, lengths[index])}
      />
    </PanelRow>
  );
}

function formatHitLength(stepCount: number | null): string {
  return stepCount ? formatCount(stepCount, 'step') : 'Full';
}
