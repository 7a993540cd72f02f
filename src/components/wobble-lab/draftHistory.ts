import { isEqual } from 'es-toolkit';

import type { BassRecipe } from '@/src/storage/records/bassRecipe';

/** `text` is the content of the bassline field. */
type LabDraft = { recipe: BassRecipe; text: string };

type DraftHistory = { drafts: LabDraft[]; index: number; mergeKey?: string };

type DraftAction =
  /** Consecutive edits with one `mergeKey`, such as the steps of a drag, are undone together. */
  | { type: 'edit'; changes: Partial<LabDraft>; mergeKey?: string }
  | { type: 'undo' }
  | { type: 'redo' };

export function createDraftHistory(recipe: BassRecipe): DraftHistory {
  return { drafts: [{ recipe, text: '' }], index: 0 };
}

export function reduceDraftHistory(history: DraftHistory, action: DraftAction): DraftHistory {
  const { drafts, index } = history;
  if (action.type === 'undo') {
    return { drafts, index: Math.max(0, index - 1) };
  }
  if (action.type === 'redo') {
    return { drafts, index: Math.min(drafts.length - 1, index + 1) };
  }

  const { changes, mergeKey } = action;
  const draft = { ...drafts[index], ...changes };
  if (isEqual(draft, drafts[index])) {
    return history;
  }
  const isMerged = mergeKey !== undefined && mergeKey === history.mergeKey;
  const nextIndex = isMerged ? index : index + 1;
  return { drafts: [...drafts.slice(0, nextIndex), draft], index: nextIndex, mergeKey };
}
