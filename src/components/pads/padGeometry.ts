import { PADS_PER_ROW } from '@/src/storage/records/fields';

/** The gap between pads belongs to the pads, so the grid has no dead zones. */
export const PAD_MARGIN_PT = 3;
export const LABEL_STRIP_PT = 22;
/** Fills are rounded to end under the pad's border, which is cheaper than clipping them. */
export const FILL_RADIUS_PT = 8;

export type GridSize = { width: number; height: number };
export type GridPoint = { x: number; y: number };

/** Returns the pad under `point`. A point outside the grid belongs to the nearest pad. */
export function findPadIndex({ x, y }: GridPoint, { width, height }: GridSize): number {
  return findCellIndex(y, height) * PADS_PER_ROW + findCellIndex(x, width);
}

export function isOnLabelStrip({ y }: GridPoint, { height }: GridSize): boolean {
  return y % (height / PADS_PER_ROW) <= PAD_MARGIN_PT + LABEL_STRIP_PT;
}

function findCellIndex(position: number, gridLength: number): number {
  return Math.max(
    0,
    Math.min(PADS_PER_ROW - 1, Math.floor((position * PADS_PER_ROW) / gridLength)),
  );
}
