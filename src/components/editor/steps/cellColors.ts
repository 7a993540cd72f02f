import type { ColorTokens } from '@/constants/colorTokens';
import type { Grid } from '@/src/storage/records/sequence';
import { GRID_STEPS_PER_BEAT } from '@/src/synth/musicalTime';
import { applyOpacity } from '@/src/theme/applyOpacity';

import type { StepCell } from './stepCells';

/** Empty steps alternate between two greys from beat to beat. */
export function getCellColor(
  { state, stepIndex }: StepCell,
  grid: Grid,
  soundColor: string,
  colors: ColorTokens,
): string {
  const isEvenBeat = Math.floor(stepIndex / GRID_STEPS_PER_BEAT[grid]) % 2 === 0;
  switch (state) {
    case 'hit':
      return soundColor;
    case 'mutedHit':
      return colors.secondaryText;
    case 'sustain':
      return applyOpacity(soundColor, 0.3);
    case 'empty':
      return applyOpacity(colors.track, isEvenBeat ? 0.75 : 0.4);
    case 'outside':
      return 'transparent';
  }
}
