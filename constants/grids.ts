/** Note values for quantising and rolls, slowest first. `T` marks a triplet. */
export const GRIDS = ['1/4', '1/8', '1/8T', '1/16', '1/16T', '1/32'] as const;
