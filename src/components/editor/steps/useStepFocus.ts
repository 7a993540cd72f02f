import { useState } from 'react';

import type { Grid } from '@/src/storage/records/sequence';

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

/** Where the user is working in the step editor. It is kept while another tool is open. */
export function useStepFocus(): StepFocus {
  const [state, setState] = useState(INITIAL_STATE);
  return {
    ...state,
    moveFocus: (changes) => setState((current) => ({ ...current, stepIndex: null, ...changes })),
  };
}
