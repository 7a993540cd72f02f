import type { ReactElement } from 'react';

import { Slider } from '@/src/components/primitives/Slider';
import { Toggle } from '@/src/components/primitives/Toggle';
import { MAX_PITCH_SEMITONES } from '@/src/storage/records/shapeRecipe';

import { formatSemitones, formatSignedNumber } from './describeShape';
import type { ShapePanelProps } from './panelProps';
import { RecipePills } from './RecipePills';

const PITCH_PRESETS = [-12, -5, 0, 7, 12].map((semitones) => ({
  value: { semitones },
  label: formatSignedNumber(semitones),
  accessibilityLabel: formatSemitones(semitones),
}));

export function PitchPanel({ recipe, onChange }: ShapePanelProps): ReactElement {
  return (
    <>
      <RecipePills
        label="Pitch presets"
        presets={PITCH_PRESETS}
        recipe={recipe}
        onChange={onChange}
      />
      <Slider
        label="Pitch"
        value={recipe.semitones}
        min={-MAX_PITCH_SEMITONES}
        max={MAX_PITCH_SEMITONES}
        step={1}
        formatValue={formatSemitones}
        onCommit={(semitones) => onChange({ semitones })}
      />
      <Toggle
        label="Reverse"
        isOn={recipe.isReversed}
        onChange={(isReversed) => onChange({ isReversed })}
      />
    </>
  );
}
