import { range } from 'es-toolkit';

import { drawTitle } from './lettering';
import {
  CANVAS_SIZE,
  drawCanvas,
  drawElement,
  drawPolygon,
  getPolarPoint,
  type Point,
} from './svg';

const ACID_GREEN = '#B6FF1A';
const LOBE_CENTER: Point = [375, 250];
const CONTOUR_COUNT = 9;
const POINTS_PER_CONTOUR = 240;

/** A brain scan: two mirrored hemispheres of folded contour lines. */
export function drawCortexCover(title: string): string {
  const hemisphere = range(CONTOUR_COUNT).map(drawContour);
  return drawCanvas('#050805', '#10240A', [
    ...hemisphere,
    drawElement('g', { transform: `translate(${CANVAS_SIZE} 0) scale(-1 1)` }, hemisphere),
    drawTitle(
      title,
      { top: 496, gridStep: 10, letterGap: 3 },
      { stroke: '#FFFFFF', strokeWidth: 13, transform: 'translate(112 0) skewX(-12)' },
    ),
  ]);
}

function drawContour(contourIndex: number): string {
  const scale = (contourIndex + 0.6) / (CONTOUR_COUNT - 0.4);
  const points = range(POINTS_PER_CONTOUR).map((pointIndex): Point => {
    const turns = pointIndex / POINTS_PER_CONTOUR;
    const fold = 0.13 * Math.abs(Math.sin(turns * Math.PI * 11 + scale * 2.4));
    const [x, y] = getPolarPoint([0, 0], scale * (0.87 + fold), turns);
    // The side that faces the other hemisphere is flattened.
    const horizontalOffset = x < 0 ? 68 * Math.tanh((x * 2.4) / scale) * scale : 140 * x;
    return [LOBE_CENTER[0] + horizontalOffset, LOBE_CENTER[1] + 208 * y];
  });
  const isOutline = contourIndex === CONTOUR_COUNT - 1;
  return drawPolygon(points, {
    fill: contourIndex === 0 ? '#FFFFFF' : 'none',
    stroke: ACID_GREEN,
    strokeWidth: isOutline ? 8 : 4,
    strokeLinejoin: 'round',
  });
}
