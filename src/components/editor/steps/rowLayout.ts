import { countStepsPerBar } from '@/src/recording/steps/stepGrid';
import type { Grid } from '@/src/storage/records/sequence';
import { BEATS_PER_BAR } from '@/src/synth/musicalTime';

/** The height of a row's header and of a step, and the least width of a step. */
export const STEP_SIZE_PT = 44;
export const NAME_WIDTH_PT = 112;

/** With this much padding, eight steps fit a window 360 points wide. */
export const ROW_PADDING_PT = 4;

type RowLayout = {
  /** True if a whole bar fits beside the name, so that every row shows its steps. */
  isInline: boolean;
  columnCount: number;
  openRowHeight: number;
};

/** Wraps a bar onto one, two or four lines, so that no beat is split. */
export function getRowLayout(grid: Grid, listWidth: number): RowLayout {
  const stepCount = countStepsPerBar(grid);
  const barWidth = stepCount * STEP_SIZE_PT;
  const rowWidth = listWidth - 2 * ROW_PADDING_PT;
  if (NAME_WIDTH_PT + barWidth <= rowWidth) {
    return { isInline: true, columnCount: stepCount, openRowHeight: STEP_SIZE_PT };
  }
  const lineCount = [1, 2].find((count) => barWidth / count <= rowWidth) ?? BEATS_PER_BAR;
  return {
    isInline: false,
    columnCount: stepCount / lineCount,
    openRowHeight: (1 + lineCount) * STEP_SIZE_PT + ROW_PADDING_PT,
  };
}
