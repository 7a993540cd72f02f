import { isEqual } from 'es-toolkit';
import type { ReactElement } from 'react';

import { PillGroup, type PillOption } from '@/src/components/primitives/PillGroup';
import type { ShapeRecipe } from '@/src/storage/records/shapeRecipe';

import type { ShapePanelProps } from './panelProps';

type Props = ShapePanelProps & {
  label: string;
  presets: readonly PillOption<Partial<ShapeRecipe>>[];
};

/** Pills that each apply some changes. The one that the recipe already matches is selected. */
export function RecipePills({ label, presets, recipe, onChange }: Props): ReactElement {
  const current = presets.find(({ value }) => isEqual(recipe, { ...recipe, ...value }));
  return (
    <PillGroup label={label} options={presets} value={current?.value ?? {}} onChange={onChange} />
  );
}
