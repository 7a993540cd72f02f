import { range } from 'es-toolkit';

import { createRandomSource } from '@/src/synth/blocks/random';

import { drawTitle } from './lettering';
import {
  drawCanvas,
  drawCircle,
  drawElement,
  drawPolygon,
  drawPolyline,
  drawRectangle,
  getPolarPoint,
  type Point,
} from './svg';

const BLACK = '#14100E';
const ORANGE = '#FF6A00';
const YELLOW = '#FFC400';
const BLADE_CENTER: Point = [350, 265];
const TOOTH_COUNT = 18;

/** A saw blade throwing sparks behind hazard tape. */
export function drawScrapyardCover(title: string): string {
  return drawCanvas('#FF8A00', '#F02800', [...drawSparks(), ...drawBlade(), drawTape(title)]);
}

function drawBlade(): string[] {
  const outline = range(TOOTH_COUNT).flatMap((toothIndex) => [
    getPolarPoint(BLADE_CENTER, 196, toothIndex / TOOTH_COUNT),
    getPolarPoint(BLADE_CENTER, 246, (toothIndex - 0.15) / TOOTH_COUNT),
    getPolarPoint(BLADE_CENTER, 224, (toothIndex + 0.5) / TOOTH_COUNT),
  ]);
  return [
    drawPolygon(outline, { fill: BLACK }),
    ...[176, 164, 152].map((radius) =>
      drawCircle(BLADE_CENTER, radius, { fill: 'none', stroke: '#40352E', strokeWidth: 3 }),
    ),
    ...range(6).map((holeIndex) =>
      drawCircle(getPolarPoint(BLADE_CENTER, 104, holeIndex / 6 + 0.04), 22, { fill: ORANGE }),
    ),
    drawCircle(BLADE_CENTER, 54, { fill: YELLOW }),
    drawPolygon(
      range(6).map((cornerIndex) => getPolarPoint(BLADE_CENTER, 28, cornerIndex / 6 + 0.04)),
      { fill: BLACK },
    ),
  ];
}

function drawSparks(): string[] {
  const random = createRandomSource(7);
  const origin: Point = [190, 440];
  return range(70).map(() => {
    const turns = 0.5 + random() * 0.24;
    const startRadius = 20 + random() * 330;
    const endRadius = startRadius + 20 + random() * 70;
    return drawPolyline(
      [getPolarPoint(origin, startRadius, turns), getPolarPoint(origin, endRadius, turns)],
      { stroke: '#FFF3B0', strokeWidth: Math.ceil(random() * 4), strokeLinecap: 'round' },
    );
  });
}

function drawTape(title: string): string {
  const stripes = range(0, 1400, 80).map((x) =>
    drawRectangle([x, 546], [40, 120], { fill: BLACK, transform: 'skewX(-45)' }),
  );
  return drawElement('g', { transform: 'rotate(-6 300 480)' }, [
    drawRectangle([-60, 410], [720, 260], { fill: YELLOW }),
    ...stripes,
    drawTitle(title, { top: 452, gridStep: 9, letterGap: 2.5 }, { stroke: BLACK, strokeWidth: 15 }),
  ]);
}
