import { range } from 'es-toolkit';

import { createRandomSource } from '@/src/synth/blocks/random';

import { drawTitle } from './lettering';
import { CANVAS_SIZE, drawCanvas, drawCircle, drawPolygon, type Point } from './svg';

const SONAR_CENTER: Point = [300, 300];
const SONAR_COLOR = '#B8FFF4';
const RIDGE_COLORS = ['#0B6C86', '#095270', '#073B59', '#052742', '#03172C', '#010A18'];

/** A sonar ping sinking between the walls of an ocean trench. */
export function drawTrenchCover(title: string): string {
  const rings = range(1, 8).map((ringIndex) =>
    drawCircle(SONAR_CENTER, 14 + ringIndex ** 1.5 * 16, {
      fill: 'none',
      stroke: SONAR_COLOR,
      strokeWidth: 3,
      opacity: (0.9 / ringIndex).toFixed(2),
    }),
  );
  return drawCanvas('#04304F', '#19E0CF', [
    ...rings,
    drawCircle(SONAR_CENTER, 15, { fill: '#FFFFFF' }),
    ...RIDGE_COLORS.map(drawRidge),
    drawTitle(
      title,
      { top: 64, gridStep: 10, letterGap: 3.6 },
      { stroke: '#FFFFFF', strokeWidth: 9, strokeLinecap: 'round', strokeLinejoin: 'round' },
    ),
  ]);
}

function drawRidge(color: string, ridgeIndex: number): string {
  const random = createRandomSource(ridgeIndex + 1);
  const crest = range(0, CANVAS_SIZE + 1, 20).map((x): Point => {
    const depth = 250 * Math.exp(-(((x - SONAR_CENTER[0]) / (150 - ridgeIndex * 8)) ** 2));
    return [x, 180 + ridgeIndex * 48 + depth + random() * 22];
  });
  return drawPolygon([...crest, [CANVAS_SIZE, 800], [0, 800]], { fill: color });
}
