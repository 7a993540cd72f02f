import type { ShapeRecipe } from '@/src/storage/records/shapeRecipe';

export type ShapePanelProps = {
  recipe: ShapeRecipe;
  onChange(changes: Partial<ShapeRecipe>): void;
};
