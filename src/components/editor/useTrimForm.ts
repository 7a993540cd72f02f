import { useState } from 'react';

import type { Selection } from '@/src/audio/plan/selection';

import {
  applyTypedTime,
  createSelectionDraft,
  type SelectionDraft,
  type SelectionEdge,
} from './selectionDraft';
import type { SnapUnit } from './timeline/snapping';

const INITIAL_REPEAT_COUNT = 2;

/** What Preview plays and Export renders. */
export type TrimForm = SelectionDraft & {
  snapUnit: SnapUnit;
  isLoopOn: boolean;
  /** 1 while Loop is off. */
  loopCount: number;
  /** False while a field holds text that is not a valid value. */
  isValid: boolean;
  setSelection(selection: Selection): void;
  setTimeText(edge: SelectionEdge, text: string): void;
  setSnapUnit(snapUnit: SnapUnit): void;
  setIsLoopOn(isLoopOn: boolean): void;
  /** A count above 1 turns Loop on. */
  setLoopCount(loopCount: number): void;
  setIsLoopCountValid(isValid: boolean): void;
};

/** A change of `lengthMs` selects the whole sequence again. */
export function useTrimForm(lengthMs: number): TrimForm {
  const [draft, setDraft] = useState(() => createSelectionDraft(lengthMs));
  const [snapUnit, setSnapUnit] = useState<SnapUnit>('off');
  const [isLoopOn, setIsLoopOn] = useState(false);
  const [repeatCount, setRepeatCount] = useState(INITIAL_REPEAT_COUNT);
  const [isLoopCountValid, setIsLoopCountValid] = useState(true);

  if (draft.lengthMs !== lengthMs) {
    setDraft(createSelectionDraft(lengthMs));
  }

  return {
    ...draft,
    snapUnit,
    isLoopOn,
    loopCount: isLoopOn ? repeatCount : 1,
    isValid: draft.error === null && isLoopCountValid,
    setSelection: (selection) => setDraft(createSelectionDraft(lengthMs, selection)),
    setTimeText: (edge, text) => setDraft((current) => applyTypedTime(current, edge, text)),
    setSnapUnit,
    setIsLoopOn,
    setLoopCount(loopCount) {
      setRepeatCount(loopCount);
      setIsLoopOn(isLoopOn || loopCount > 1);
    },
    setIsLoopCountValid,
  };
}
