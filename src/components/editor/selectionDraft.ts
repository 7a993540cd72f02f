import { validateSelection, type Selection } from '@/src/audio/plan/selection';
import { formatSeconds, parseSecondsAsMs } from '@/src/components/editor-shared/secondsText';

export type SelectionEdge = keyof Selection;

/** The two time fields, with the last valid selection that they held. */
export type SelectionDraft = {
  lengthMs: number;
  texts: Record<SelectionEdge, string>;
  selection: Selection;
  error: { edge: SelectionEdge; message: string } | null;
};

/** Selects the whole sequence unless `selection` is given. */
export function createSelectionDraft(
  lengthMs: number,
  { startMs, endMs }: Selection = { startMs: 0, endMs: lengthMs },
): SelectionDraft {
  const texts = { startMs: formatSeconds(startMs), endMs: formatSeconds(endMs) };
  return { lengthMs, texts, selection: { startMs, endMs }, error: null };
}

/** Reads both fields together, so a start typed past the old end counts once the end follows. */
export function applyTypedTime(
  draft: SelectionDraft,
  typedEdge: SelectionEdge,
  text: string,
): SelectionDraft {
  const texts = { ...draft.texts, [typedEdge]: text };
  const startMs = parseSecondsAsMs(texts.startMs);
  const endMs = parseSecondsAsMs(texts.endMs);
  if (startMs === null || endMs === null) {
    const edge = startMs === null ? 'startMs' : 'endMs';
    return { ...draft, texts, error: { edge, message: 'Enter seconds, such as 1.5' } };
  }

  const message = validateSelection({ startMs, endMs }, draft.lengthMs);
  if (message !== null) {
    const edge = endMs > draft.lengthMs ? 'endMs' : typedEdge;
    return { ...draft, texts, error: { edge, message } };
  }
  return { ...draft, texts, selection: { startMs, endMs }, error: null };
}
