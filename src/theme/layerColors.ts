import { PAD_COLORS } from '@/constants/padColors';

const { blue, pink, teal, orange, purple, green, cyan, red } = PAD_COLORS;

/** Neighbours differ in hue, and yellow is left to the selection. */
const LAYER_COLORS = [blue, pink, teal, orange, purple, green, cyan, red];

export function getLayerColor(layerIndex: number): string {
  return LAYER_COLORS[layerIndex % LAYER_COLORS.length];
}
