import { useState } from 'react';

import type { Selection } from '@/src/audio/plan/selection';
import { convertMsToSteps } from '@/src/recording/steps/stepGrid';
import type { Grid, Sequence } from '@/src/storage/records/sequence';
import { BEATS_PER_BAR, FALLBACK_BPM } from '@/src/synth/musicalTime';

type FocusState = {
  grid: Grid;
  barIndex: number;
  /** The sound of the open row. Null opens the first row. */
  sampleId: string | null;
  /** The step of that row whose level and length the panel shows. */
  stepIndex: number | null;
};

export type StepFocus = FocusState & {
  /** Deselects the step, unless `changes` names one. */
  moveFocus(changes: Partial<FocusState>): void;
};

const INITIAL_STATE: FocusState = { grid: '1/16', barIndex: 0, sampleId: null, stepIndex: null };

/** Where the user is working in the step editor. A selection that moves takes it to its first bar. */
export function useStepFocus(sequence: Sequence, selection: Selection): StepFocus {
  const [state, setState] = useState(INITIAL_STATE);
  const beatIndex = Math.round(
    convertMsToSteps(selection.startMs, '1/4', sequence.bpm ?? FALLBACK_BPM),
  );
  const selectedBarIndex = Math.floor(beatIndex / BEATS_PER_BAR);
  const [previousBarIndex, setPreviousBarIndex] = useState(selectedBarIndex);

  if (selectedBarIndex !== previousBarIndex) {
    setPreviousBarIndex(selectedBarIndex);
    // Adding a bar selects the whole sequence, which must not move the focus off the new bar.
    if (selectedBarIndex > 0) {
      setState({ ...state, barIndex: selectedBarIndex, stepIndex: null });
    }
  }

  return {
    ...state,
    moveFocus: (changes) => setState((current) => ({ ...current, stepIndex: null, ...changes })),
  };
}
